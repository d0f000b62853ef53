import { useDeferredValue } from "react";
import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext.js";

/**
 * A match's `view` (see savedMatch.js), with `saved`, through which it is changed. A change
 * arrives a frame late, so that drawing a whole screen never holds up LatestScore.
 */
export function useSavedMatch(id) {
  const saved = useServices().matches.open(id);
  return useDeferredValue({ ...useStore(saved.view), saved });
}
