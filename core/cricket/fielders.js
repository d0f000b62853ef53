import { DISMISSALS, SUBSTITUTE } from "./dismissals.js";
import { positionOf } from "./replay.js";
import { otherTeam, teamOf } from "./sides.js";

/** Who could have fielded the ball, or null if it names no fielder. A common player who was in could not. */
export function fieldersFor(match, ball) {
  if (!ball?.striker || !DISMISSALS[ball.dismissal]?.fielded) return null;
  const personOf = (id) => match.players[id]?.person;
  const batting = [ball.striker, ball.nonStriker].map(personOf).filter(Boolean);
  const side = positionOf(match).sides[otherTeam(teamOf(ball.striker))];
  return [...side.filter((id) => !batting.includes(personOf(id))), SUBSTITUTE];
}
