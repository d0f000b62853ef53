// What each place did in a match, from its Scoreboard, and who did most. Super Overs do not count.
import { SUBSTITUTE } from "./dismissals.js";
import { totalExtras } from "./figures.js";
import { TEAMS, teamOf } from "./sides.js";

const FIELDING = { caught: "catches", stumped: "stumpings", runout: "runOuts" };

const sum = (list, valueOf) => list.reduce((total, item) => total + valueOf(item), 0);

/** From the balls, because in pairs a batter's line names no fielder. */
function fieldingIn(innings) {
  const lines = new Map();
  for (const { marks } of innings.flatMap(({ overByOver }) => overByOver)) {
    for (const { fielder, dismissal } of marks) {
      if (!fielder || fielder === SUBSTITUTE) continue;
      if (!lines.has(fielder)) lines.set(fielder, { catches: 0, stumpings: 0, runOuts: 0 });
      lines.get(fielder)[FIELDING[dismissal]] += 1;
    }
  }
  return lines;
}

/** Before doubling, penalties and runs lost. */
const runsEarned = ({ batting, extras }) =>
  sum(batting, ({ runs }) => runs) + totalExtras(extras) - extras.penalty;

/** Points are in runs. A ball's par and a wicket's worth both follow from how freely runs came. */
function pointsScale({ innings, rules }) {
  const runs = sum(innings, runsEarned);
  const balls = sum(innings, ({ legalBalls }) => legalBalls);
  const par = balls > 0 ? runs / balls : 0;
  const wicket = Math.round(Math.sqrt(runs));
  const forBatting = (line) =>
    line.runs + (line.runs - par * line.balls) / 2 - line.outs * rules.wicketRuns;
  const forBowling = (line) => line.wickets * wicket + (par * line.legalBalls - line.runs) / 2;
  const forFielding = (line) => ((line.catches + line.stumpings + line.runOuts) * wicket) / 4;

  return ({ batting, bowling, fielding }) => {
    const points =
      (batting ? forBatting(batting) : 0) +
      (bowling ? forBowling(bowling) : 0) +
      (fielding ? forFielding(fielding) : 0);
    // Rounded, so that points which are level are also equal as floats.
    return Math.round(points * 1000) / 1000 || 0;
  };
}

/**
 * `{ id, batting, bowling, fielding, points }` for each place, Team A's first. A line is null for
 * what the place did not do.
 */
export function contributionsOf(board) {
  const batting = new Map();
  const bowling = new Map();
  for (const card of board.innings) {
    for (const { id, runs, balls, fours, sixes, outs } of card.batting)
      batting.set(id, { runs, balls, fours, sixes, outs });
    for (const { id, legalBalls, runs, wickets } of card.bowling)
      if (legalBalls + runs + wickets > 0) bowling.set(id, { legalBalls, runs, wickets });
  }
  const fielding = fieldingIn(board.innings);
  const pointsOf = pointsScale(board);
  return TEAMS.flatMap((team) => board.sides[team]).map((id) => {
    const lines = {
      batting: batting.get(id) ?? null,
      bowling: bowling.get(id) ?? null,
      fielding: fielding.get(id) ?? null,
    };
    return { id, ...lines, points: pointsOf(lines) };
  });
}

/** The place with most points on the winning side, or on either after a tie. It may be null. */
export function suggestedPlayer(contributions, winner) {
  const best = contributions
    .filter(({ id, points }) => points > 0 && (!winner || teamOf(id) === winner))
    .reduce((most, one) => (most && most.points >= one.points ? most : one), null);
  return best?.id ?? null;
}

/** The scorer's choice, for as long as that place is in the match, or else the suggestion. */
export const awardedPlayer = (contributions, winner, chosen) =>
  contributions.some(({ id }) => id === chosen) ? chosen : suggestedPlayer(contributions, winner);
