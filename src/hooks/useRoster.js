import { useStore } from "zustand";
import { mergeEdits } from "../../core/people/edits.js";
import { rosterOf } from "../../core/people/roster.js";
import { seriesAmong } from "../../core/series/membership.js";
import { useServices } from "../context/ServicesContext.js";
import { keepingLatest } from "../utils/keepingLatest.js";
import { useShownStore } from "./useShownStore.js";

const NO_EDITS = [];

const rosterFor = keepingLatest((digests, ownEdits, planOrPlans) => {
  const plans = [planOrPlans].flat();
  const { byMatch } = seriesAmong(plans, digests);
  return rosterOf(digests, {
    edits: mergeEdits(
      plans.flatMap(({ edits }) => edits),
      ownEdits
    ),
    mixedSeriesOf({ id }) {
      const plan = byMatch.get(id)?.plan;
      return plan?.sidesChange ? plan.id : null;
    },
  });
});

/** Whether the user's joins and splits count in a series. In a shared one, only the organiser's do. */
function mayEditPeople(plan, { plans, states }) {
  if (!plan) return true;
  const state = states.get(plan.id);
  // A series that is only watched has a plan that is not among the device's.
  return state?.access?.role !== "scorer" && (plans.includes(plan) || (!state && plan.seq === 0));
}

export const useMayEditPeople = (plan) =>
  mayEditPeople(plan, useShownStore(useServices().plans.view));

/** Gives `editsIn(plan)`: what was said by hand about who is who, as it counts in that series. */
export function useEditsIn() {
  const { people, plans } = useServices();
  const own = useStore(people.view, (state) => state.edits);
  const stored = useShownStore(plans.view);
  return (plan) => mergeEdits(plan?.edits ?? [], mayEditPeople(plan, stored) ? own : NO_EDITS);
}

/** Who is who in these digests: those of the series with this `plan`, or else any of the device's. */
export function useRoster(digests, plan) {
  const services = useServices();
  const edits = useStore(services.people.view, (state) => state.edits);
  const { plans } = useShownStore(services.plans.view);
  return rosterFor(digests, useMayEditPeople(plan) ? edits : NO_EDITS, plan ?? plans);
}
