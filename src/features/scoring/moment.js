import {
  awaited,
  nonStrikerOf,
  positionAt,
  positionFor,
  positionOf,
  refusalOf,
  strikerOf,
} from "../../../core/cricket/index.js";

function positionThen(match, correction) {
  if (!correction) return positionOf(match);
  if (correction.type !== "editEvent") return positionFor(match, correction);
  return positionAt(match, positionOf(match).events[correction.number - 1].index);
}

/** An edit does not ask for the fielder again, so the same way out keeps its own. */
function withFielder(match, { type, number }, outcome) {
  const was = type === "edit" && positionOf(match).deliveries[number - 1];
  return was && was.dismissal === outcome.dismissal
    ? { ...outcome, fielder: was.fielder }
    : outcome;
}

/**
 * The point of the match that the sheet is describing: now, or where a `correction` goes, which is
 * an edit, insert or editEvent action that still lacks what happened. `refusal` says why no ball
 * can be bowled there. `ballAction(outcome)` and `eventAction(event)` give the action to take.
 */
export function momentOf(match, correction) {
  const innings = positionThen(match, correction).current;
  const isReady = Boolean(correction) || awaited(match) === "ball";
  return {
    isNow: !correction,
    innings,
    striker: innings && strikerOf(innings),
    nonStriker: innings && nonStrikerOf(innings),
    refusal: isReady ? null : refusalOf(match, { type: "ball" }),
    ballAction: (outcome) =>
      correction
        ? { ...correction, outcome: withFielder(match, correction, outcome) }
        : { type: "ball", ...outcome },
    eventAction: (event) => (correction ? { ...correction, event } : event),
  };
}
