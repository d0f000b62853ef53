import { ballsInMarks } from "../../../core/cricket/index.js";

/** Each innings' overs, with `ballsBefore`: how many deliveries the match had seen by then. */
export function oversOfBoard(board) {
  let ballsBefore = 0;
  return board.innings.map(({ feed }) =>
    feed.map((marks, index) => {
      const over = { number: index + 1, marks, ballsBefore };
      ballsBefore += ballsInMarks(marks);
      return over;
    })
  );
}
