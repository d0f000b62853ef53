// Guards against damage in a match's notes of its corrections. Only the note that Undo would use
// next is ever replayed, so reading stays linear, and damage there costs Undo and never a ball.
import { isPlayable } from "../cricket/legality.js";
import { beforeCorrection } from "../cricket/undo.js";

function knowsItsPlayers({ setup, entries, players }) {
  const added = entries.filter(({ type }) => type === "addPlayer").map(({ player }) => player);
  return [...setup.sides.A, ...setup.sides.B, ...added].every((id) => id in players);
}

export const isSound = (match) => knowsItsPlayers(match) && isPlayable(match.setup, match.entries);

const liesWithin = ({ length, changes }, entries) =>
  length <= entries.length &&
  changes.every((each, index) => each.at + each.count <= (changes[index + 1]?.at ?? length));

/** The match, less its notes if the latest one does not lead back to a match that can be played. */
export function withSoundUndo(match) {
  const note = match.corrections.at(-1);
  const leadsBack = !note || (liesWithin(note, match.entries) && isSound(beforeCorrection(match)));
  return leadsBack ? match : { ...match, corrections: [] };
}
