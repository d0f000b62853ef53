// Words that Live View and the served page share.
import { fixtureText, inningsName, scoreLine } from "../cricket/index.js";

export const sideText = ({ teams }, { number, team }) =>
  number > 2 ? `${inningsName(number)} · ${teams[team]}` : teams[team];

/** "Tigers 96/4 (10.0) v Lions 80/9 (10.0)" */
export const totalsText = (board) =>
  board.innings.length < 2
    ? fixtureText(board.teams)
    : board.innings.map((card) => `${sideText(board, card)} ${scoreLine(card)}`).join(" v ");
