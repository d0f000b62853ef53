import { availableBatters, obstacleTo, positionOf } from "../../../core/cricket/index.js";

/** Who could have come in after a wicket at this moment, late arrivals included. */
export const incomingAt = (match, { innings }) =>
  availableBatters({ ...innings, batters: positionOf(match).sides[innings.team] });

/** Why a wicket cannot be put in at this moment, whoever is then named as coming in. */
export function obstacleToWicket(match, moment, action) {
  const obstacleWith = (incoming) => obstacleTo(match, { ...action, incoming });
  // Each try reworks the match, and the last in the order is the likeliest to be free.
  const ids = incomingAt(match, moment).reverse();
  return ids.every(obstacleWith) ? obstacleWith(ids[0]) : null;
}
