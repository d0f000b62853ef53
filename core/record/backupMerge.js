// Whether a match from a file is old news, a later version or a rival of the device's own.
//
// A copy is `{ match, origin, versions }`. Its lineage is the last two:
// - origin: the id that the match was created with. Rival copies have their own ids and one origin
// - versions: the `updatedAt` of each state of it that went into a file or came out of one
// Versions are compared as names, since two devices' clocks cannot say which state grew from which.
import { dequal } from "dequal";
import { sharingFields } from "./sharingFields.js";

const OWN_FIELDS = ["id", "seq", ...Object.keys(sharingFields)];

/** What was scored, less the fields that belong to one device. */
export const contentOf = (match) =>
  Object.fromEntries(Object.entries(match).filter(([field]) => !OWN_FIELDS.includes(field)));

const isSame = (one, other) =>
  dequal({ ...contentOf(one), updatedAt: 0 }, { ...contentOf(other), updatedAt: 0 });

const onlyAddsTo = (later, earlier) =>
  isSame(earlier, {
    ...later,
    openers: earlier.openers,
    entries: later.entries.slice(0, earlier.entries.length),
  });

function grewFrom(later, earlier) {
  const { updatedAt, moved } = earlier.match;
  if (later.match.updatedAt === updatedAt) return false;
  if (later.versions.includes(updatedAt)) return true;
  // A hand-over copies a match with no file, so no version tells of it.
  if (later.match.updatedAt < updatedAt) return false;
  if (moved && !moved.unsentChanges) return true;
  const metInFile = later.versions.some((version) => earlier.versions.includes(version));
  return !metInFile && onlyAddsTo(later.match, earlier.match);
}

/** A hand-over leaves the series behind, and the match goes back into it when it comes home. */
const inPlaceOf = ({ moved, filing }, match) =>
  moved && !match.filing ? { ...match, filing } : match;

/**
 * What to do with the `offered` copy, given those `held` with the same origin. Returns `verdict`:
 * - "same", "older" or "newer" than the held `copy`, with the `match` that would take its place
 * - "rival" when both sides have changed it, or "new" when none is held
 */
export function compareCopies(offered, held) {
  const tests = {
    same: ({ match }) => isSame(match, inPlaceOf(match, offered.match)),
    older: (copy) => grewFrom(copy, offered),
    newer: (copy) => grewFrom(offered, copy),
  };
  for (const [verdict, holds] of Object.entries(tests)) {
    const copy = held.find(holds);
    if (copy) return { verdict, copy, match: inPlaceOf(copy.match, offered.match) };
  }
  return { verdict: held.length > 0 ? "rival" : "new" };
}

/** The lineage of a copy that has been through every state of all these. */
export const joinedLineage = (...copies) => ({
  origin: copies[0].origin,
  versions: [...new Set(copies.flatMap(({ versions, match }) => [...versions, match.updatedAt]))],
});
