import {
  awaited,
  fieldersFor,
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

/** An edit does not ask again about double runs, or about the fielder of the same way out. */
function withWhatStays(match, { type, number }, outcome) {
  if (type !== "edit") return outcome;
  const was = positionOf(match).deliveries[number - 1];
  const keepsFielder =
    was.dismissal === outcome.dismissal && fieldersFor(match, was)?.includes(was.fielder);
  const { doubled } = match.entries[was.index];
  return { ...outcome, doubled, fielder: keepsFielder ? was.fielder : null };
}

const eventCorrection = (correction, event) => ({
  ...correction,
  type: correction.type === "insert" ? "insertEvent" : correction.type,
  event,
});

/**
 * The point of the match that the sheet is describing: now, or where a `correction` goes, which is
 * an edit, insert or editEvent action that still lacks what happened. `refusal` says why no ball
 * can be bowled there. `ballAction(outcome)` gives the action to take, and so does
 * `eventAction(event)` where the moment `takesEvents`.
 */
export function momentOf(match, correction) {
  const innings = positionThen(match, correction).current;
  const isReady = Boolean(correction) || awaited(match) === "ball";
  return {
    isNow: !correction,
    takesEvents: correction?.type !== "edit" && !correction?.after,
    innings,
    striker: innings && strikerOf(innings),
    nonStriker: innings && nonStrikerOf(innings),
    refusal: isReady ? null : refusalOf(match, { type: "ball" }),
    ballAction: (outcome) =>
      correction
        ? { ...correction, outcome: withWhatStays(match, correction, outcome) }
        : { type: "ball", ...outcome },
    eventAction: (event) => (correction ? eventCorrection(correction, event) : event),
  };
}
