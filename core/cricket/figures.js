// Arithmetic on a Scoreboard. Viewers use it too.

export const oversText = (legalBalls, ballsPerOver) =>
  `${Math.floor(legalBalls / ballsPerOver)}.${legalBalls % ballsPerOver}`;

/** Of an innings' card. */
export const oversBowled = ({ legalBalls, ballsPerOver }) => oversText(legalBalls, ballsPerOver);

export const countText = (count, noun) => `${count} ${noun}${Math.abs(count) === 1 ? "" : "s"}`;

/** Rounds half away from zero in whole numbers, because toFixed alone turns 1.005 into 1.00. */
export function rate(amount, balls) {
  if (balls <= 0) return null;
  const hundredths = Math.floor((Math.abs(amount) * 200 + balls) / (balls * 2));
  return ((Math.sign(amount) * hundredths) / 100).toFixed(2);
}

export const runsPerOver = (runs, balls, ballsPerOver) => rate(runs * ballsPerOver, balls);
export const strikeRate = (runs, balls) => rate(runs * 100, balls);
export const runRateOf = (card) => runsPerOver(card.runs, card.legalBalls, card.ballsPerOver);

export const totalExtras = (extras) => Object.values(extras).reduce((sum, runs) => sum + runs, 0);

/** Every innings' card in the order played, Super Overs included. */
export const cardsOf = (board) => [...board.innings, ...board.superOvers];

export const latestCard = (board) => board.superOvers.at(-1) ?? board.innings.at(-1);

/** The target of the innings that is being played or is awaited, or null. */
export const targetInForce = (board) => (board.coming ?? latestCard(board))?.target ?? null;

/** What the chasing side still has to do, or null outside a chase. */
export function chaseOf(board) {
  if (board.coming || targetInForce(board) === null) return null;
  const { target, runs, overs, legalBalls, ballsPerOver, closed } = latestCard(board);
  const needed = Math.max(target - runs, 0);
  const ballsLeft = overs * ballsPerOver - legalBalls;
  const isOn = board.state === "live" && !closed;
  return {
    needed,
    lead: Math.max(runs - target + 1, 0),
    ballsLeft,
    requiredRate: isOn ? runsPerOver(needed, ballsLeft, ballsPerOver) : null,
  };
}

/** The target of a chase of so many overs, at the 1st innings' run rate. */
export const runRateTarget = ({ innings: [first] }, overs) =>
  Math.floor((first.runs * overs) / first.overs) + 1;

/** The first ball of each bowler's part of an over. */
export const spellsOf = ({ marks }) =>
  marks
    .filter(({ bowler }) => bowler)
    .filter((ball, at, balls) => ball.bowler !== balls[at - 1]?.bowler);

export const isClosed = (state) => state === "completed" || state === "abandoned";
