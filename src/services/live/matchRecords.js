import { channelOf, isSpare, logFor } from "../../../core/live/sharing.js";
import { snapshotOf } from "../../../core/live/snapshotOf.js";
import { readCopy } from "../../../core/record/backupText.js";
import { rowPartOf } from "../../../core/series/sharedView.js";
import { receiving } from "../copies/inbox.js";

/** `{ match }` from a reply's body, with its time by this device's clock, or `{ problem }`. */
export function matchIn({ body, ageMs = 0 }) {
  const { match, problem } = readCopy({ text: body?.match });
  return { match: match && { ...match, updatedAt: Date.now() - ageMs }, problem };
}

/** A match as the subject of a live record. See recordSync.js. */
export function matchRecords({ matches, plans }) {
  /** The device's access to the shared series that the match is in, or null. */
  function seriesOf(match) {
    const { plan, access } = plans.sharingOf(match.filing?.series);
    const isOut = plan?.takenOut.includes(match.id) && !channelOf(match).isMember;
    return isOut ? null : access;
  }

  return {
    open: matches.open,

    async writeOf(match) {
      await plans.loaded();
      const series = seriesOf(match);
      const member = series && {
        series: series.code,
        key: series.key,
        isSpare: isSpare(match),
        ...rowPartOf(match),
      };
      return {
        snapshot: { ...snapshotOf(match), ...(series && { seriesCode: series.code }) },
        log: logFor(match, { isInSeries: Boolean(series) }),
        more: member ? { member } : {},
        ageMs: Math.max(Date.now() - match.updatedAt, 0),
      };
    },

    meet(id, reply, apply) {
      const { match: theirs } = matchIn(reply);
      let verdict;
      if (theirs) apply((now) => ({ verdict } = receiving(now, theirs)).match);
      if (verdict === "newer") matches.open(id).noteCaughtUp(true);
      return theirs && (verdict ?? "same");
    },
  };
}
