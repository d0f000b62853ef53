import { availableBatters, positionOf, refusalOf } from "../../../core/cricket/index.js";

const candidates = (match, { innings }) =>
  availableBatters({ ...innings, batters: positionOf(match).sides[innings.team] });

/** Who could be named as coming in after a missed wicket, each with a `refusal` if they cannot. */
export const incomingChoices = (match, moment, action) =>
  candidates(match, moment).map((id) => ({
    id,
    refusal: refusalOf(match, { ...action, incoming: id }),
  }));

/** Why the action cannot be done, whoever is then named as coming in. */
export function refusalWhoeverCameIn(match, moment, action) {
  const refusal = refusalOf(match, action);
  if (refusal?.code !== "needs-incoming") return refusal;
  const refusalWith = (incoming) => refusalOf(match, { ...action, incoming });
  // Each try reworks the match, and the last in the order is the likeliest to be free.
  const ids = candidates(match, moment).reverse();
  return ids.every(refusalWith) ? refusalWith(ids[0]) : null;
}
