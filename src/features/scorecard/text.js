import { latestCard, oversText } from "../../../core/cricket/index.js";

export const orDash = (rate) => rate ?? "–";

export const bowlingText = ({ legalBalls, maidens, runs, wickets }, ballsPerOver) =>
  [oversText(legalBalls, ballsPerOver), maidens, runs, wickets].join("-");

export function spokenScore(board) {
  const card = latestCard(board);
  if (!card) return "";
  const score = `${card.runs} for ${card.wickets} after ${oversText(card.legalBalls, card.ballsPerOver)} overs`;
  return [score, board.freeHit && "Free hit", board.result].filter(Boolean).join(". ");
}

const EXTRA_NAMES = {
  wides: "Wides",
  noBalls: "No-balls",
  byes: "Byes",
  legByes: "Leg-byes",
  penalty: "Penalty",
};

export const extrasText = (extras) =>
  Object.entries(EXTRA_NAMES)
    .filter(([kind]) => kind !== "penalty" || extras.penalty !== 0)
    .map(([kind, name]) => `${name}\u00a0${extras[kind]}`)
    .join(" · ");
