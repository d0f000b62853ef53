import { doubleText, latestCard, oversText } from "../../../core/cricket/index.js";

export const orDash = (rate) => rate ?? "–";

export const bowlingText = ({ legalBalls, maidens, runs, wickets }, ballsPerOver) =>
  [oversText(legalBalls, ballsPerOver), maidens, runs, wickets].join("-");

export function spokenScore(board) {
  const card = latestCard(board);
  if (!card) return "";
  const score = `${card.runs} for ${card.wickets} after ${oversText(card.legalBalls, card.ballsPerOver)} overs`;
  return [score, board.freeHit && "Free hit", doubleText(board), board.result]
    .filter(Boolean)
    .join(". ");
}
