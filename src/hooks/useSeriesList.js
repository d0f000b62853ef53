import { useMemo } from "react";
import { groupBySeries } from "../../core/series/names.js";
import { useServices } from "../context/ServicesContext.js";
import { useDigests } from "./useDigests.js";
import { useShownStore } from "./useShownStore.js";

/** This device's series, as `groupBySeries` gives them. */
export function useSeriesList() {
  const { matches } = useServices();
  const { ids } = useShownStore(matches.view);
  const { digests } = useDigests();
  return useMemo(
    () => groupBySeries(ids, new Map(digests.map(({ id, filing }) => [id, filing?.name]))),
    [ids, digests]
  );
}
