// A match as the text that is stored on the device.
import { z } from "zod";
import { CORRECTION_TYPES } from "../cricket/corrections.js";
import { LIMITS } from "../cricket/limits.js";
import { DEFAULT_RULES, areRules } from "../cricket/rules.js";
import { MODES, TOSS_CHOICES } from "../cricket/setup.js";
import { PLACE_ID, TEAMS, byTeam } from "../cricket/sides.js";
import { filingFields } from "../series/filing.js";
import { NEW_DEVICE_STATE, deviceStateSchema } from "./deviceState.js";
import { packEntry, unpackEntry } from "./entryRows.js";
import { fromFormat1 } from "./format1.js";
import { fromFormat2 } from "./format2.js";
import { historySchema } from "./history.js";
import { isSound, withSoundUndo } from "./undoHistory.js";

const FORMAT = 3;

const count = z.int().min(0);
const place = z.string().regex(PLACE_ID);
// Checked by hand, since a schema for each cell took half the time of reading a match.
const isRow = (row) => Array.isArray(row) && row.every(Number.isSafeInteger);
const entries = z
  .custom((rows) => Array.isArray(rows) && rows.every(isRow))
  .transform((rows) => rows.map(unpackEntry));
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

/** The notes after the last one that cannot be read. */
function readableNotes(stored) {
  const notes = [];
  try {
    for (let index = stored.length - 1; index >= 0; index--) notes.push(note.parse(stored[index]));
  } catch {
    // Undo then stops short of that correction.
  }
  return notes.reverse();
}

const storedMatch = z.object({
  id: z.string(),
  createdAt: count,
  updatedAt: count,
  history: historySchema,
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
  playerOfTheMatch: place.nullable(),
  lineupSet: z.boolean(),
  reopened: z.boolean(),
  abandoned: z.boolean(),
  entries,
  corrections: z.unknown().transform(readableNotes),
  // A copy that travels has none, and damage here must not cost the match.
  device: deviceStateSchema.catch(NEW_DEVICE_STATE),
});

const packMatch = (match) => ({
  format: FORMAT,
  ...match,
  entries: match.entries.map(packEntry),
  corrections: match.corrections.map(packNote),
});

export const writeMatch = (match) => JSON.stringify(packMatch(match));

/** A copy arrives finished, as a Reopen is no change to what was scored. */
const travelling = (stored, device) => JSON.stringify({ ...stored, reopened: false, device });

/** The match as it travels: what was scored, and of this device's state only what is `passedOn`. */
export const writeCopy = (match, passedOn) => travelling(packMatch(match), passedOn);

function upgraded(parsed) {
  if (parsed.format === 1) return packMatch(fromFormat1(parsed));
  return parsed.format === 2 ? fromFormat2(parsed) : parsed;
}

/**
 * Returns `{ match }`, or `{ problem }`: "newer" for a later release's format, else "damaged".
 * Beside a match, `copyText()` is a quicker `writeCopy` of it.
 */
export function readMatch(text) {
  try {
    const stored = upgraded(JSON.parse(text));
    if (stored.format > FORMAT) return { problem: "newer" };
    const match = storedMatch.parse(stored);
    if (stored.format !== FORMAT || !isSound(match)) return { problem: "damaged" };
    return { match: withSoundUndo(match), copyText: () => travelling(stored) };
  } catch {
    return { problem: "damaged" };
  }
}
