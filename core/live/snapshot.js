// What every reader of a snapshot needs. snapshotOf.js makes one, and snapshotSchema.js checks one.

/** Rises only if a field ever has to change its meaning. A snapshot without one is format 1. */
export const SNAPSHOT_FORMAT = 1;

/** What is left of a match that its scorer deleted. */
export const erased = ({ matchId, code, seq, publisherId }) => ({
  matchId,
  code,
  seq: seq + 1,
  publisherId,
  state: "abandoned",
});

export const isErased = (snapshot) => !snapshot.innings;

/** A shared series, which a read gives in place of a snapshot. core/series/sharedView.js reads it. */
export const isSeries = (data) => data?.kind === "series" && Array.isArray(data.rows);

// What is left of a series goes on from its plan's seq, which is far below the one that viewers saw.
function isLater(snapshot, shown) {
  if (shown.kind === "series" && snapshot.state === "abandoned") return true;
  return snapshot.seq > shown.seq && !(isSeries(snapshot) && shown.state === "abandoned");
}

/** A viewer stays with the first publisher that it saw, and only ever moves forward. */
export const supersedes = (snapshot, shown) =>
  !shown || (snapshot.publisherId === shown.publisherId && isLater(snapshot, shown));
