import { useMemo } from "react";
import { useStore } from "zustand";
import { rosterOf } from "../../core/people/roster.js";
import { useServices } from "../context/ServicesContext.js";

/** Who is who in these digests, with all that this device has been told by hand. */
export function useRoster(digests) {
  const edits = useStore(useServices().people.view, (state) => state.edits);
  return useMemo(() => rosterOf(digests, { edits }), [digests, edits]);
}
