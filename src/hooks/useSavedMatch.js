import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext.js";

/** A match's `view` (see savedMatch.js), with `saved`, through which it is changed. */
export function useSavedMatch(id) {
  const saved = useServices().matches.open(id);
  return { ...useStore(saved.view), saved };
}
