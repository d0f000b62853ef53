import { useEffect } from "react";
import { seriesAmong } from "../../core/series/membership.js";
import { withSharedMatches } from "../../core/series/sharedView.js";
import { useServices } from "../context/ServicesContext.js";
import { keepingLatest } from "../utils/keepingLatest.js";
import { useDigests } from "./useDigests.js";
import { useShownStore } from "./useShownStore.js";

const ownFor = keepingLatest(seriesAmong);
const mergedFor = keepingLatest(withSharedMatches);

/**
 * This device's series, as `withSharedMatches` gives them, with the plans' `states`, and the `status`,
 * `progress`, `unreadable` and `retry` of plans and digests together. With `settles`, series that
 * only their matches tell of are stored. A form must not, since its name may be half typed.
 */
export function useSeriesList({ settles = false } = {}) {
  const { plans: store, seriesMatches, sharedSeries } = useServices();
  const views = useShownStore(sharedSeries.view);
  const { status: planStatus, plans, deleted, states } = useShownStore(store.view);
  const { status: digestStatus, digests, progress, unreadable, retry } = useDigests();
  const own = ownFor(plans, digests, deleted);
  const series = mergedFor(own, views, states);
  const status = planStatus === "ready" ? digestStatus : planStatus;
  useEffect(() => {
    if (settles && status === "ready") seriesMatches.settle(own.list);
  }, [settles, status, own, seriesMatches]);
  return {
    ...series,
    deleted,
    states,
    status,
    progress,
    unreadable,
    retry: () => Promise.all([store.sync(), retry()]),
  };
}
