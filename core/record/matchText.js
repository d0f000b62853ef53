// A match as the text that is stored on the device.
import { z } from "zod";
import { CORRECTION_TYPES } from "../cricket/corrections.js";
import { isPlayable } from "../cricket/legality.js";
import { LIMITS } from "../cricket/limits.js";
import { DEFAULT_RULES, areRules } from "../cricket/rules.js";
import { MODES, TOSS_CHOICES } from "../cricket/setup.js";
import { PLACE_ID, TEAMS, byTeam } from "../cricket/sides.js";
import { beforeCorrection } from "../cricket/undo.js";
import { filingFields } from "../series/filing.js";
import { packEntry, unpackEntry } from "./entryRows.js";
import { fromFormat1 } from "./format1.js";
import { fromFormat2 } from "./format2.js";
import { sharingFields } from "./sharingFields.js";

const FORMAT = 3;

const count = z.int().min(0);
const place = z.string().regex(PLACE_ID);
const entries = z.array(z.array(z.int())).transform((rows) => rows.map(unpackEntry));
const someRules = z.record(z.string(), z.unknown()).refine(areRules);
const toss = { tossWinner: z.enum(TEAMS), tossChoice: z.enum(TOSS_CHOICES) };

const side = (team) =>
  z
    .array(place.startsWith(team))
    .min(LIMITS.side.min)
    .max(LIMITS.side.max)
    .refine((ids) => new Set(ids).size === ids.length);

// A note is `[type, length, changes, setup]`, and a change `[at, count, overwritten]`.
const change = z
  .tuple([count, count, entries])
  .transform(([at, added, overwritten]) => ({ at, count: added, overwritten }));
const note = z
  .tuple([
    z.enum(CORRECTION_TYPES),
    count,
    z.array(change),
    z
      .strictObject({ ...toss, rules: someRules })
      .partial()
      .optional(),
  ])
  .transform(([type, length, changes, setup = null]) => ({ type, length, changes, setup }));

const packNote = ({ type, length, changes, setup }) => [
  type,
  length,
  changes.map((each) => [each.at, each.count, each.overwritten.map(packEntry)]),
  ...(setup ? [setup] : []),
];

const storedMatch = z.object({
  id: z.string(),
  createdAt: count,
  updatedAt: count,
  seq: count,
  ...sharingFields,
  setup: z.object({
    teams: z.object(byTeam(() => z.string())),
    mode: z.enum(MODES),
    ...toss,
    rules: someRules.transform((rules) => ({ ...DEFAULT_RULES, ...rules })),
    overs: z.int().min(LIMITS.overs.min).max(LIMITS.overs.max),
    sides: z.object(byTeam(side)),
  }),
  players: z.record(place, z.object({ name: z.string(), person: z.string().nullable() })),
  openers: z.partialRecord(
    z.enum(TEAMS),
    z.object({ striker: place, nonStriker: place.nullable(), bowler: place })
  ),
  ...filingFields,
  playerOfTheMatch: place.nullable().default(null),
  lineupSet: z.boolean(),
  follows: z.object({ id: z.string(), shares: z.boolean() }).optional(),
  reopened: z.boolean(),
  abandoned: z.boolean(),
  entries,
  corrections: z.array(note),
});

const packMatch = (match) => ({
  format: FORMAT,
  ...match,
  entries: match.entries.map(packEntry),
  corrections: match.corrections.map(packNote),
});

export const writeMatch = (match) => JSON.stringify(packMatch(match));

function knowsItsPlayers({ setup, entries: log, players }) {
  const added = log.filter(({ type }) => type === "addPlayer").map(({ player }) => player);
  return [...setup.sides.A, ...setup.sides.B, ...added].every((id) => id in players);
}

const liesWithin = ({ length, changes }, log) =>
  length <= log.length &&
  changes.every((each, index) => each.at + each.count <= (changes[index + 1]?.at ?? length));

/** Whether the match can be played, and so can every match that Undo leads back to. */
function isSound(match) {
  let version = match;
  while (knowsItsPlayers(version) && isPlayable(version.setup, version.entries)) {
    if (version.corrections.length === 0) return true;
    if (!liesWithin(version.corrections.at(-1), version.entries)) return false;
    version = beforeCorrection(version);
  }
  return false;
}

/** Returns `{ match }`, or `{ problem }`: "newer" for a later release's format, else "damaged". */
export function readMatch(text) {
  try {
    const parsed = JSON.parse(text);
    if (parsed.format > FORMAT) return { problem: "newer" };
    const stored =
      parsed.format === 2
        ? fromFormat2(parsed)
        : parsed.format === 1
          ? packMatch(fromFormat1(parsed))
          : parsed;
    const match = storedMatch.parse(stored);
    return stored.format === FORMAT && isSound(match) ? { match } : { problem: "damaged" };
  } catch {
    return { problem: "damaged" };
  }
}
