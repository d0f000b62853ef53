import { countedAmong } from "../../../../core/people/counted.js";
import { useServices } from "../../../context/ServicesContext.js";
import { useDigests } from "../../../hooks/useDigests.js";
import { useShownStore } from "../../../hooks/useShownStore.js";
import { keepingLatest } from "../../../utils/keepingLatest.js";

const NONE = { digests: [] };

const countedFor = keepingLatest((digests, plans, deleted) =>
  countedAmong(plans, digests, deleted)
);

/**
 * As `useDigests`, with only the `digests` that count: the device's, or with an id those of one
 * series, and its `plan`. There are none until all are checked.
 */
export function useScope(seriesId) {
  const store = useServices().plans;
  const { status: planStatus, plans, deleted } = useShownStore(store.view);
  const state = useDigests();
  const status = planStatus === "ready" ? state.status : planStatus;
  const retry = () => Promise.all([store.sync(), state.retry()]);
  if (status !== "ready") return { ...state, ...NONE, status, retry };
  const { all, bySeries } = countedFor(state.digests, plans, deleted);
  return { ...state, ...(seriesId ? (bySeries.get(seriesId) ?? NONE) : { digests: all }), retry };
}
