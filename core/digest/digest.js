// All that tables, figures and remembered sides need of one match, as small plain data.
import { awardedPlayer, contributionsOf } from "../cricket/contributions.js";
import { isAllOut } from "../cricket/crease.js";
import { positionOf } from "../cricket/replay.js";
import { resultOf } from "../cricket/result.js";
import { differingRules } from "../cricket/rules.js";
import { scoreboardOf } from "../cricket/scoreboard.js";

/**
 * Digest:
 * - id, createdAt, teams, mode, overs, and `filing`, its place in a series
 * - rules: those that are not the standard ones
 * - state, and `hasBall`, whether one was bowled
 * - result: as `resultOf` gives it, also while the match is reopened. Null once abandoned
 * - innings: the first two. One that an award cut short is not `closed`
 * - places: each as `contributionsOf` gives it, with its `name` and `person`
 * - playerOfTheMatch: a place's id, or null
 */
export function digestOf(match) {
  const { teams, mode, overs, rules } = match.setup;
  const position = positionOf(match);
  const board = scoreboardOf(match);
  const result = match.abandoned ? null : resultOf(position);
  const contributions = contributionsOf(board);
  const hasAward = result !== null && mode === "detailed";
  return {
    id: match.id,
    createdAt: match.createdAt,
    filing: match.filing,
    teams,
    mode,
    overs,
    rules: Object.fromEntries(differingRules(rules).map((name) => [name, rules[name]])),
    state: board.state,
    result,
    hasBall: position.deliveries.length > 0,
    innings: position.innings.slice(0, 2).map(inningsDigest),
    places: contributions.map((place) => ({ ...place, ...match.players[place.id] })),
    playerOfTheMatch: hasAward
      ? awardedPlayer(contributions, result.winner, match.playerOfTheMatch)
      : null,
  };
}

const inningsDigest = (innings) => ({
  team: innings.team,
  runs: innings.runs,
  wickets: innings.wickets,
  legalBalls: innings.legalBalls,
  ballsPerOver: innings.rules.ballsPerOver,
  overs: innings.overs,
  target: innings.target,
  closed: innings.closed,
  allOut: isAllOut(innings),
  endedByHand: innings.endedByHand,
});

/** A reopened match has ended for as long as it is still decided. */
export const hasEnded = ({ result, state }) => result !== null || state === "abandoned";

/** A ball of any over, from 3 to 10 balls long, is a whole number of these parts. */
export const PARTS_PER_OVER = 2520;

export const partsOf = (legalBalls, ballsPerOver) => (legalBalls * PARTS_PER_OVER) / ballsPerOver;
