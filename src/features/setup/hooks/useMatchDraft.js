import { useStore } from "zustand";
import { TEAMS } from "../../../../core/cricket/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { withChanges } from "../matchForm.js";

const MOST_MATCHES_KEPT = 5;

/** New Match's `draft` (matchForm.js), and the names that Quick matches left out. */
export function useMatchDraft() {
  const { matchDraft } = useServices();
  const { leftOut = [], ...draft } = useStore(matchDraft.view, ({ value }) => value);
  return {
    draft,
    change: (changes) => matchDraft.change((old) => withChanges(old, changes)),
    clear: () => matchDraft.change((old) => ({ leftOut: old.leftOut })),

    /** A default that is set later wins over a number left in the draft, or brought by its teams. */
    followDefault: (field, value) =>
      matchDraft.change(
        (old) => (old[field] !== undefined || old.picked) && { ...old, [field]: String(value) }
      ),

    leftOutOf: (id) => leftOut.find(({ match }) => match === id),
    keepLeftOut: (id, names) =>
      matchDraft.change((old) => {
        const others = (old.leftOut ?? []).filter(({ match }) => match !== id);
        const own = TEAMS.some((team) => names[team].length > 0) ? [{ match: id, ...names }] : [];
        const all = [...own, ...others].slice(0, MOST_MATCHES_KEPT);
        return { ...old, leftOut: all.length > 0 ? all : undefined };
      }),
  };
}
