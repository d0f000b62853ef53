// The log holds entries as corrected. Each correction leaves a note of what it overwrote, so a
// replay never pays for corrections and Undo can still take them back, newest first.

const ANSWERS = ["start", "batter", "bowler", "alone"];

/** An answer to a prompt is not undone by itself: it goes with the entry before it. */
export const isAnswer = (entry) => ANSWERS.includes(entry.type);

/** Gives the match the corrected entries, and notes the stretch that changed. */
export function withCorrection(match, type, entries) {
  const before = match.entries;
  const shorter = Math.min(before.length, entries.length);
  let from = 0;
  while (from < shorter && before[from] === entries[from]) from++;
  let kept = 0;
  while (kept < shorter - from && before.at(-1 - kept) === entries.at(-1 - kept)) kept++;

  const overwritten = before.slice(from, before.length - kept);
  const note = { type, from, to: entries.length - kept, length: entries.length, overwritten };
  return { ...match, entries, corrections: [...match.corrections, note] };
}

function lastUndoable({ entries, corrections }) {
  const index = entries.findLastIndex((entry) => !isAnswer(entry));
  const correction = corrections.at(-1);
  return correction && correction.length > index ? { correction } : { index };
}

/** The entry or correction that Undo would take back, or null. */
export function undoTarget(match) {
  const { correction, index } = lastUndoable(match);
  return correction ?? match.entries[index] ?? null;
}

export function undo(match) {
  const { entries, corrections } = match;
  const { correction, index } = lastUndoable(match);
  if (!correction) return { ...match, entries: entries.slice(0, index) };
  const { from, to, length, overwritten } = correction;
  return {
    ...match,
    entries: [...entries.slice(0, from), ...overwritten, ...entries.slice(to, length)],
    corrections: corrections.slice(0, -1),
  };
}
