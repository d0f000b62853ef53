// A correction edits a draft of the log, which rework.js then plays again.
import { isAlone } from "./crease.js";
import { advance } from "./effects.js";
import { openingPosition } from "./replay.js";

/** The batter whom the mark's dismissal took out of play. In pairs a dismissed batter stays. */
export const leaverOf = (innings, mark) =>
  mark?.out && !innings.crease.includes(mark.out) ? mark.out : null;

/** The delivery that the item now holds, or null. */
export function ballOf({ entry, action }) {
  const held = action ?? entry;
  return held?.type === "ball" ? held : null;
}

/**
 * The log as a list of items, each an `entry` with what it meant when it was entered:
 * - innings: its number, its limit of `overs`, and `mark` and `over` for a ball or event
 * - alone: a batter was alone before it
 * - late, closed: the innings had ended before it, and after it
 * - leaver: the batter who left by it
 * - replaces: for a new batter, the one whose place they took
 *
 * A correction can empty an item's `entry`, or give it:
 * - action: what the scorer enters there now, and `incoming`, who came in after it
 * - exchange: two batters who exchange names from there on
 */
export function draftOf({ setup, entries }) {
  const position = openingPosition(setup);
  const vacatedBy = [null, null];
  return entries.map((entry, index) => {
    const before = position.current?.crease.slice();
    const alone = Boolean(before) && isAlone(position.current);
    const late = Boolean(before) && position.current.closed;
    const mark = advance(position, entry, index);
    const { current } = position;
    const leaver = leaverOf(current, mark);
    if (leaver && before.includes(leaver)) vacatedBy[before.indexOf(leaver)] = leaver;
    const replaces =
      entry.type === "batter" ? vacatedBy[current.crease.indexOf(entry.player)] : null;
    return {
      entry,
      innings: position.innings.length,
      overs: current?.overs,
      mark,
      over: current?.over,
      alone,
      late,
      closed: current?.closed,
      leaver,
      replaces,
    };
  });
}
