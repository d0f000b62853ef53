import { BALLS_PER_OVER } from "./setup.js";

export const completedOvers = (legalBalls) => Math.floor(legalBalls / BALLS_PER_OVER);

export const oversText = (legalBalls) =>
  `${completedOvers(legalBalls)}.${legalBalls % BALLS_PER_OVER}`;

export const countText = (count, noun) => `${count} ${noun}${count === 1 ? "" : "s"}`;

/** Rounds half up in whole numbers, because toFixed alone turns 1.005 into 1.00. */
function rate(amount, balls) {
  if (balls <= 0) return null;
  return (Math.floor((amount * 200 + balls) / (balls * 2)) / 100).toFixed(2);
}

export const runsPerOver = (runs, balls) => rate(runs * BALLS_PER_OVER, balls);
export const strikeRate = (runs, balls) => rate(runs * 100, balls);

export const totalExtras = (extras) => Object.values(extras).reduce((sum, runs) => sum + runs, 0);

/** What the side batting second still has to do, or null before the chase starts. */
export function chaseOf({ innings: [, chase], target }) {
  if (!chase) return null;
  const needed = Math.max(target - chase.runs, 0);
  const ballsLeft = chase.overs * BALLS_PER_OVER - chase.legalBalls;
  return { needed, ballsLeft, requiredRate: chase.closed ? null : runsPerOver(needed, ballsLeft) };
}
