// Entries in a scorer's words, for refusals, Undo and screen readers.
import { countText } from "./figures.js";
import { boundaryOf } from "./outcome.js";

export const DISMISSAL_NAMES = {
  bowled: "Bowled",
  caught: "Caught",
  lbw: "LBW",
  stumped: "Stumped",
  hitwicket: "Hit wicket",
  runout: "Run out",
};
export const CALL_NAMES = { wide: "Wide", noball: "No-ball" };
export const BYE_NAMES = { bye: "Bye", legbye: "Leg-bye" };

function runsText(ball) {
  if (ball.byes) return countText(ball.runs, BYE_NAMES[ball.byes].toLowerCase());
  return { 4: "Four", 6: "Six" }[boundaryOf(ball)] ?? countText(ball.runs, "run");
}

function ballText(ball) {
  const scored = [CALL_NAMES[ball.call], ball.runs > 0 && runsText(ball)].filter(Boolean);
  const parts = [scored.join(" + "), DISMISSAL_NAMES[ball.dismissal]].filter(Boolean);
  return parts.join(", ") || "Dot ball";
}

const NAMES = {
  swap: "Strike swap",
  bowlerChange: "Bowler change",
  earlyRunOut: "Run out before the ball",
  revise: "Revision",
  end: "End Innings",
  edit: "Ball edit",
  insert: "Inserted ball",
  remove: "Ball removal",
  swapFrom: "Batter swap",
  replace: "Replacement",
};

/** Names anything that Undo can take back. */
export function describe(entry) {
  if (entry.type === "ball") return ballText(entry);
  if (entry.type === "retire") return entry.hurt ? "Retired hurt" : "Retired out";
  if (entry.type === "penalty") return countText(entry.runs, "penalty run");
  return NAMES[entry.type];
}

const BRIEF_NAMES = {
  swap: "Swap",
  bowlerChange: "Bowler",
  earlyRunOut: "Run out",
  retire: "Retired",
  penalty: "Penalty",
  end: "End",
  edit: "Edit",
  insert: "Insert",
  remove: "Remove",
  swapFrom: "Swap",
  replace: "Replace",
};

/** The same in a word or two, to fit on a key. */
export function describeBriefly(entry) {
  if (entry.dismissal) return "Wicket";
  if (entry.call) return CALL_NAMES[entry.call] + (entry.runs ? `+${entry.runs}` : "");
  if (entry.byes) return `${BYE_NAMES[entry.byes]} ${entry.runs}`;
  return BRIEF_NAMES[entry.type] ?? describe(entry);
}

export const inningsName = (number) => (number === 1 ? "1st innings" : "2nd innings");

/** "2.4" is the fourth ball of the third over. A wide or no-ball shares the next ball's number. */
export const ballNumber = ({ over, ballInOver }) => `${over}.${ballInOver}`;
