import { readMark, runsInMarks } from "../../../core/cricket/index.js";

// The scorer's unchanged overs keep their marks from tap to tap, so each is read only once.
const summaries = new WeakMap();

function summaryOf(marks) {
  if (!summaries.has(marks)) {
    const isBall = marks.map((mark) => readMark(mark).type === "ball");
    summaries.set(marks, {
      isBall,
      balls: isBall.filter(Boolean).length,
      runs: runsInMarks(marks),
    });
  }
  return summaries.get(marks);
}

/** Each innings' overs, with `ballsBefore`: how many deliveries the match had seen by then. */
export function oversOfBoard(board) {
  let ballsBefore = 0;
  return board.innings.map(({ feed }) =>
    feed.map((marks, index) => {
      const { isBall, balls, runs } = summaryOf(marks);
      const over = { number: index + 1, marks, isBall, runs, ballsBefore };
      ballsBefore += balls;
      return over;
    })
  );
}
