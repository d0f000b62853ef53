// The log holds entries as corrected. Each correction leaves a note of what it overwrote, so a
// replay never pays for corrections and Undo can still take them back, newest first.
import { diffArrays } from "diff/lib/diff/array.js";
import { PLACE_FIELDS } from "./entries.js";
import { changedSetup, firstToBat } from "./setup.js";
import { PLACE_ID, otherTeam, serialOf, teamOf } from "./sides.js";

/** An answer to a prompt is not undone by itself: it goes with the entry before it. */
function isAnswer({ type, why, byHand }) {
  if (type === "bowler") return why !== "change";
  return type === "overEnd" ? !byHand : ["start", "batter", "alone", "batOn"].includes(type);
}

const sameEntry = (one, other) =>
  one === other || Object.keys(one).every((field) => one[field] === other[field]);

/** Each change says that the `count` entries from `at` in `after` took the place of `overwritten`. */
function changesBetween(before, after) {
  const changes = [];
  let at = 0;
  for (const { added, removed, value } of diffArrays(before, after, { comparator: sameEntry })) {
    const last = changes.at(-1);
    const continues = last && last.at + last.count === at;
    if ((added || removed) && !continues) changes.push({ at, count: 0, overwritten: [] });
    if (removed) changes.at(-1).overwritten.push(...value);
    else at += value.length;
    if (added) changes.at(-1).count += value.length;
  }
  return changes;
}

function mirrored(entry) {
  const opposite = (id) => otherTeam(teamOf(id)) + serialOf(id);
  const fields = PLACE_FIELDS.filter((field) => PLACE_ID.test(entry[field]));
  return {
    ...entry,
    ...Object.fromEntries(fields.map((field) => [field, opposite(entry[field])])),
  };
}

/**
 * A toss that changes who bats first changes every pick. Its note stays small by comparing with the
 * old log in mirror image, A3 for B3 and so on. Mirroring again gives the old log back.
 */
export const mirroredIfSidesChange = (entries, setup, otherSetup) =>
  firstToBat(setup) === firstToBat(otherSetup) ? entries : entries.map(mirrored);

/** `setup` holds the fields and rules of the setup that the correction overwrote, or null. */
export const correctionNote = (type, before, after, setup = null) => ({
  type,
  length: after.length,
  changes: changesBetween(before, after),
  setup,
});

/** The match as it was just before its latest correction. */
export function beforeCorrection(match) {
  const { length, changes, setup } = match.corrections.at(-1);
  const entries = match.entries.slice(0, length);
  for (const { at, count, overwritten } of [...changes].reverse())
    entries.splice(at, count, ...overwritten);
  const earlierSetup = setup ? changedSetup(match.setup, setup) : match.setup;
  return {
    ...match,
    setup: earlierSetup,
    entries: mirroredIfSidesChange(entries, earlierSetup, match.setup),
    corrections: match.corrections.slice(0, -1),
  };
}

/** The index of the entry that Undo would take back, or -1 when it is a correction or nothing. */
export function undoIndex({ entries, corrections }) {
  const index = entries.findLastIndex((entry) => !isAnswer(entry));
  return index < (corrections.at(-1)?.length ?? 0) ? -1 : index;
}

/** The entry or the correction's note that Undo would take back, or null. */
export const undoTarget = (match) =>
  match.entries[undoIndex(match)] ?? match.corrections.at(-1) ?? null;

export function undo(match) {
  const index = undoIndex(match);
  if (index < 0) return beforeCorrection(match);
  const { type, player, joined } = match.entries[index];
  const { [player]: _added, ...others } = match.players;
  const earlier = match.entries.slice(0, index);
  return {
    ...match,
    players: type === "addPlayer" ? others : match.players,
    entries: joined
      ? earlier.slice(
          0,
          earlier.findLastIndex((entry) => !isAnswer(entry))
        )
      : earlier,
  };
}
