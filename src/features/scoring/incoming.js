import { availableBatters, positionOf, refusalOf } from "../../../core/cricket/index.js";

/** Who could be named as coming in after a missed wicket, each with a `refusal` if they cannot. */
export function incomingChoices(match, moment, action) {
  const { innings } = moment;
  const batters = positionOf(match).sides[innings.team];
  return availableBatters({ ...innings, batters }).map((id) => ({
    id,
    refusal: refusalOf(match, { ...action, incoming: id }),
  }));
}

/** Why the action cannot be done, whoever is then named as coming in. */
export function refusalWhoeverCameIn(match, moment, action) {
  const refusal = refusalOf(match, action);
  if (refusal?.code !== "needs-incoming") return refusal;
  const choices = incomingChoices(match, moment, action);
  return choices.every((choice) => choice.refusal) ? (choices.at(-1)?.refusal ?? refusal) : null;
}
