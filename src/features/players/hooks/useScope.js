import { useMemo } from "react";
import { useDigests } from "../../../hooks/useDigests.js";

const NONE = [];

/** As `useDigests`, for one series if its id is given. There are no `digests` until all are checked. */
export function useScope(seriesId) {
  const state = useDigests();
  const all = state.status === "ready" ? state.digests : NONE;
  const digests = useMemo(
    () => (seriesId ? all.filter(({ filing }) => filing?.series === seriesId) : all),
    [all, seriesId]
  );
  return { ...state, digests };
}
