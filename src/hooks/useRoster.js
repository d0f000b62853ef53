import { useStore } from "zustand";
import { rosterOf } from "../../core/people/roster.js";
import { useServices } from "../context/ServicesContext.js";

// By list of digests, so that one screen's work serves the next.
const latest = new WeakMap();

function rosterFor(digests, edits) {
  if (latest.get(digests)?.edits !== edits)
    latest.set(digests, { edits, roster: rosterOf(digests, { edits }) });
  return latest.get(digests).roster;
}

/** Who is who in these digests, with all that this device has been told by hand. */
export function useRoster(digests) {
  const edits = useStore(useServices().people.view, (state) => state.edits);
  return rosterFor(digests, edits);
}
