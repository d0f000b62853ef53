import { useMemo } from "react";
import { groupBySeries } from "../../core/series/names.js";
import { useServices } from "../context/ServicesContext.js";
import { useShownStore } from "./useShownStore.js";

/** This device's series, as `groupBySeries` gives them. */
export function useSeriesList() {
  const { matches, seriesIndex } = useServices();
  const { ids } = useShownStore(matches.view);
  const { names } = useShownStore(seriesIndex.view);
  return useMemo(() => groupBySeries(ids, names), [ids, names]);
}
