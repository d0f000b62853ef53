import { chaseOf, oversText } from "../../../core/cricket/index.js";

export const scoreText = ({ runs, wickets }) => `${runs}/${wickets}`;

export const scoreLine = (innings) => `${scoreText(innings)} (${oversText(innings.legalBalls)})`;

export const fixtureText = ({ A, B }) => `${A} v ${B}`;

export const orDash = (rate) => rate ?? "–";

export const bowlingText = ({ legalBalls, maidens, runs, wickets }) =>
  [oversText(legalBalls), maidens, runs, wickets].join("-");

/** "Need 14 off 9" while a chase is on, else null. */
export function needText(board) {
  const chase = chaseOf(board);
  return chase?.requiredRate ? `Need ${chase.needed} off ${chase.ballsLeft}` : null;
}

export function spokenScore(board) {
  const innings = board.innings.at(-1);
  if (!innings) return "";
  const score = `${innings.runs} for ${innings.wickets} after ${oversText(innings.legalBalls)} overs`;
  return [score, board.freeHit && "Free hit", board.result].filter(Boolean).join(". ");
}

const DISMISSAL_TEXTS = {
  bowled: "b",
  caught: "caught, b",
  lbw: "lbw b",
  stumped: "stumped, b",
  hitwicket: "hit wicket b",
  runout: "run out",
};

export const dismissalText = ({ out, by }, players) =>
  out ? [DISMISSAL_TEXTS[out] ?? out, players[by]].filter(Boolean).join(" ") : "not out";

const EXTRA_NAMES = {
  wides: "Wides",
  noBalls: "No-balls",
  byes: "Byes",
  legByes: "Leg-byes",
  penalty: "Penalty",
};

export const extrasText = (extras) =>
  Object.entries(EXTRA_NAMES)
    .filter(([kind]) => kind !== "penalty" || extras.penalty > 0)
    .map(([kind, name]) => `${name}\u00a0${extras[kind]}`)
    .join(" · ");
