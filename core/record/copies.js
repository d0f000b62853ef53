// What happens when two copies of a match meet. One replaces another only if it provably grew from
// it. Files, hand-over and the server all go by this, and no clock is consulted.
import { dequal } from "dequal";
import { filingFields, filingOf, isFiled } from "../series/filing.js";
import { hasPassed, joined, latestState } from "./history.js";
import { readMatch, writeCopy } from "./matchText.js";

const NO_FILING = Object.fromEntries(Object.keys(filingFields).map((field) => [field, null]));

/** When a ball was tapped makes no difference to it. */
export const isSameEntry = (one, other) =>
  one === other || dequal({ ...one, at: 0 }, { ...other, at: 0 });

/** All that was scored beside the log. Any new field of a match counts, unless it is named here. */
function detailsOf(match) {
  const { id, updatedAt, history, device, entries, corrections, ...rest } = match;
  const { reopened, openers, lineupSet, players, ...details } = rest;
  const names = Object.entries(players).map(([place, { name }]) => [place, name]);
  return { ...details, ...NO_FILING, names: Object.fromEntries(names) };
}

export const hasSameDetails = (one, other) => dequal(detailsOf(one), detailsOf(other));

export const isSameScore = (one, other) =>
  one.entries.length === other.entries.length &&
  one.entries.every((entry, index) => isSameEntry(entry, other.entries[index])) &&
  hasSameDetails(one, other);

/** How `other` stands to `own`: "same", "older", "newer", or "rival" for two versions. */
export function compareCopies(own, other) {
  if (isSameScore(own, other)) return "same";
  const isOlder = hasPassed(own.history, latestState(other.history));
  const isNewer = hasPassed(other.history, latestState(own.history));
  if (isOlder === isNewer) return "rival";
  return isOlder ? "older" : "newer";
}

export const hasRivals = ({ device }) => device.rivals.length > 0;

/** The other versions that the device keeps of the match until its user chooses. */
export const rivalsOf = ({ device }) =>
  device.rivals.flatMap((text) => readMatch(text).match ?? []);

// In a fixed order, so that meeting the same copy again changes nothing.
const withRivals = (match, rivals) => ({
  ...match,
  device: { ...match.device, rivals: rivals.map((rival) => writeCopy(rival)).sort() },
});

/** `other` in the place of `own`: under its id, with its device's state, and filed where it was. */
export const inPlaceOf = (own, other) => ({
  ...other,
  id: own.id,
  device: own.device,
  ...filingOf(isFiled(own) ? own : other),
});

const filedLike = (match, other) => (isFiled(match) ? match : { ...match, ...filingOf(other) });

const havingPassed = (match, other) => ({
  ...match,
  history: joined(match.history, other.history),
});

/** What `held` becomes on meeting a copy that is no rival of it. */
function folded(held, other, verdict) {
  const hasMovedOn = !hasPassed(held.history, latestState(other.history));
  const isNext = hasMovedOn && hasPassed(other.history, latestState(held.history));
  if (isNext) return havingPassed(inPlaceOf(held, other), held);
  return verdict === "same" ? havingPassed(held, other) : held;
}

/** One version of all that are no rivals of the first, followed by those that are. */
function gathered(first, others) {
  const verdicts = others.map((other) => compareCopies(first, other));
  const at = verdicts.findIndex((verdict) => verdict !== "rival");
  if (at < 0) return [first, ...others];
  const rest = others.filter((_other, index) => index !== at);
  return gathered(folded(first, others[at], verdicts[at]), rest);
}

/** Returns the `verdict` on `other`, and the `match` that the device then holds. */
export function meet(own, other) {
  const [standing, ...apart] = gathered(own, [other, ...rivalsOf(own)]);
  const rivals = apart.reduce((kept, version) => gathered(version, kept), []);
  const match = withRivals(filedLike(standing, other), rivals);
  return { verdict: compareCopies(own, other), match: dequal(match, own) ? own : match };
}

/**
 * The match with one of its versions kept, 0 being its own, and the others passed through. It needs
 * a new state of its own before it is stored.
 */
export function chosen(match, index) {
  const versions = [match, ...rivalsOf(match)];
  return withRivals(versions.reduce(havingPassed, inPlaceOf(match, versions[index])), []);
}
