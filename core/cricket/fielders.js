import { DISMISSALS, SUBSTITUTE, isOwnStumping } from "./dismissals.js";
import { positionOf } from "./replay.js";
import { isSamePerson, otherTeam, teamOf } from "./sides.js";

/** Who could have fielded the ball, or null if it names no fielder. A common player who was in could not. */
export function fieldersFor(match, ball) {
  if (!ball?.striker || !DISMISSALS[ball.dismissal]?.fielded) return null;
  const { striker, nonStriker, bowler } = ball;
  const busy = [striker, nonStriker, isOwnStumping({ ...ball, fielder: bowler }) && bowler];
  const isFree = (id) => !busy.some((other) => isSamePerson(match.players, id, other));
  return [...positionOf(match).sides[otherTeam(teamOf(striker))].filter(isFree), SUBSTITUTE];
}
