import { useStore } from "zustand";
import { groupBySeries } from "../../core/series/names.js";
import { useServices } from "../context/ServicesContext.js";

/** This device's series, as `groupBySeries` gives them. */
export function useSeriesList() {
  const { matches, seriesIndex } = useServices();
  const ids = useStore(matches.view, (view) => view.ids);
  const names = useStore(seriesIndex.view, (view) => view.names);
  return groupBySeries(ids, names);
}
