// Words that the app and the served page share.
import { fixtureText, inningsName, isSuperOver, scoreLine } from "../cricket/reading.js";

export const sideText = ({ teams }, card) =>
  isSuperOver(card) ? `${inningsName(card.number)} · ${teams[card.team]}` : teams[card.team];

/** "Tigers 96/4 (10.0) v Lions 80/9 (10.0)" */
export const totalsText = (board) =>
  board.innings.length < 2
    ? fixtureText(board.teams)
    : board.innings.map((card) => `${sideText(board, card)} ${scoreLine(card)}`).join(" v ");
