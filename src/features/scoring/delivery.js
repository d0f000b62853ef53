import { positionOf } from "../../../core/cricket/index.js";

/**
 * The delivery that the sheets are describing: the next ball, or the one that `correction`
 * (`{ type: "edit" or "insert", number }`) names. `actionFor(outcome)` records it.
 */
export function deliveryFor(match, correction) {
  const { current, deliveries } = positionOf(match);
  const recorded = correction && deliveries[correction.number - 1];
  const { striker, nonStriker } = recorded?.entry ?? current ?? {};
  return {
    isNext: !correction,
    striker,
    nonStriker,
    freeHit: (recorded ?? current)?.freeHit,
    actionFor: (outcome) =>
      correction ? { ...correction, outcome } : { type: "ball", ...outcome },
  };
}
