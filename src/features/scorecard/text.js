import {
  doubleText,
  latestCard,
  occasionText,
  oversBowled,
  oversText,
  resultMessage,
} from "../../../core/cricket/reading.js";
import { dayOf } from "../../utils/dates.js";

export const orDash = (rate) => rate ?? "–";

// A scorer on release 2.0.0 or earlier sends no date.
const dayIn = ({ createdAt }) => createdAt && dayOf(createdAt);

export const occasionOf = (board) => occasionText(board, dayIn(board));
export const resultPost = (board) => resultMessage(board, dayIn(board));

export const bowlingText = ({ legalBalls, maidens, runs, wickets }, ballsPerOver) =>
  [oversText(legalBalls, ballsPerOver), maidens, runs, wickets].join("-");

export function spokenScore(board) {
  const card = latestCard(board);
  if (!card) return "";
  const score = `${card.runs} for ${card.wickets} after ${oversBowled(card)} overs`;
  return [score, board.freeHit && "Free hit", doubleText(board), board.result]
    .filter(Boolean)
    .join(". ");
}
