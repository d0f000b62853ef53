// A match as the text that is stored on the device.
import * as v from "valibot";
import { CORRECTION_TYPES } from "../cricket/corrections.js";
import { LIMITS } from "../cricket/limits.js";
import { DEFAULT_RULES, areRules } from "../cricket/rules.js";
import { MODES, TOSS_CHOICES } from "../cricket/setup.js";
import { PLACE_ID, TEAMS, byTeam } from "../cricket/sides.js";
import { count, integer } from "../schemas.js";
import { filingFields } from "../series/filing.js";
import { NEW_DEVICE_STATE, deviceStateSchema } from "./deviceState.js";
import { packEntry, unpackEntry } from "./entryRows.js";
import { fromFormat1 } from "./format1.js";
import { fromFormat2 } from "./format2.js";
import { historySchema } from "./history.js";
import { isSound, withSoundUndo } from "./undoHistory.js";

const FORMAT = 3;

const place = v.pipe(v.string(), v.regex(PLACE_ID));
// Checked by hand, since a schema for each cell took half the time of reading a match.
const isRow = (row) => Array.isArray(row) && row.every(Number.isSafeInteger);
const entries = v.pipe(
  v.custom((rows) => Array.isArray(rows) && rows.every(isRow)),
  v.transform((rows) => rows.map(unpackEntry))
);
const someRules = v.pipe(v.record(v.string(), v.unknown()), v.check(areRules));
const toss = { tossWinner: v.picklist(TEAMS), tossChoice: v.picklist(TOSS_CHOICES) };

const side = (team) =>
  v.pipe(
    v.array(v.pipe(place, v.startsWith(team))),
    v.minLength(LIMITS.side.min),
    v.maxLength(LIMITS.side.max),
    v.check((ids) => new Set(ids).size === ids.length)
  );

// A note is `[type, length, changes, setup]`, and a change `[at, count, overwritten]`.
const change = v.pipe(
  v.strictTuple([count, count, entries]),
  v.transform(([at, added, overwritten]) => ({ at, count: added, overwritten }))
);
const note = v.pipe(
  v.strictTuple([
    v.picklist(CORRECTION_TYPES),
    count,
    v.array(change),
    v.optional(v.partial(v.strictObject({ ...toss, rules: someRules }))),
  ]),
  v.transform(([type, length, changes, setup = null]) => ({ type, length, changes, setup }))
);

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
    for (let index = stored.length - 1; index >= 0; index--)
      notes.push(v.parse(note, stored[index]));
  } catch {
    // Undo then stops short of that correction.
  }
  return notes.reverse();
}

const storedMatch = v.object({
  id: v.string(),
  createdAt: count,
  updatedAt: count,
  history: historySchema,
  setup: v.object({
    teams: v.object(byTeam(() => v.string())),
    mode: v.picklist(MODES),
    ...toss,
    rules: v.pipe(
      someRules,
      v.transform((rules) => ({ ...DEFAULT_RULES, ...rules }))
    ),
    overs: integer(LIMITS.overs),
    sides: v.object(byTeam(side)),
  }),
  players: v.record(place, v.object({ name: v.string(), person: v.nullable(v.string()) })),
  openers: v.record(
    v.picklist(TEAMS),
    v.object({ striker: place, nonStriker: v.nullable(place), bowler: place })
  ),
  ...filingFields,
  playerOfTheMatch: v.nullable(place),
  lineupSet: v.boolean(),
  reopened: v.boolean(),
  abandoned: v.boolean(),
  entries,
  corrections: v.pipe(v.optional(v.unknown(), []), v.transform(readableNotes)),
  // A copy that travels has none, and damage here must not cost the match.
  device: v.fallback(deviceStateSchema, NEW_DEVICE_STATE),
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
    const match = v.parse(storedMatch, stored);
    if (stored.format !== FORMAT || !isSound(match)) return { problem: "damaged" };
    return { match: withSoundUndo(match), copyText: () => travelling(stored) };
  } catch {
    return { problem: "damaged" };
  }
}
