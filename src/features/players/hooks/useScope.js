import { countedAmong } from "../../../../core/people/counted.js";
import { useDigests } from "../../../hooks/useDigests.js";
import { useSeriesList } from "../../../hooks/useSeriesList.js";
import { keepingLatest } from "../../../utils/keepingLatest.js";

const NONE = { digests: [] };

const countedFor = keepingLatest((digests, list, byId, byMatch) => {
  const counted = countedAmong(digests, { list, byId, byMatch });
  const everyMatch = [...counted.all, ...digests].map((digest) => [digest.id, digest]);
  // The counted version of a match stands over the device's own copy.
  return { ...counted, byId: new Map(everyMatch.reverse()) };
});

/**
 * As `useDigests`, with only the `digests` that count: the device's and its shared series', or with
 * an id those of one series, and its `plan`. There are none until all are checked.
 */
export function useScope(seriesId) {
  const { status, retry, ...series } = useSeriesList();
  const state = useDigests();
  if (status !== "ready") return { ...state, ...NONE, status, retry };
  const { all, bySeries, byId } = countedFor(
    state.digests,
    series.list,
    series.byId,
    series.byMatch
  );
  const shown = seriesId ? (bySeries.get(seriesId) ?? NONE) : { digests: all };
  return { ...state, ...shown, byId, retry };
}
