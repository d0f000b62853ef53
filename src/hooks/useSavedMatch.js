import { useSyncExternalStore } from "react";
import { useServices } from "../context/ServicesContext.js";

const ignoreChanges = () => () => {};

/**
 * A match's `view` (see savedMatch.js), with `saved`, through which it is changed. While `hidden`,
 * a change draws nothing.
 */
export function useSavedMatch(id, { hidden = false } = {}) {
  const saved = useServices().matches.open(id);
  const { subscribe, getState } = saved.view;
  return { ...useSyncExternalStore(hidden ? ignoreChanges : subscribe, getState), saved };
}
