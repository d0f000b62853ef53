import { useStore } from "zustand";
import { mergeEdits } from "../../core/people/edits.js";
import { rosterOf } from "../../core/people/roster.js";
import { seriesAmong } from "../../core/series/membership.js";
import { useServices } from "../context/ServicesContext.js";
import { keepingLatest } from "../utils/keepingLatest.js";
import { useShownStore } from "./useShownStore.js";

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

/** Who is who in these digests: those of the series with this `plan`, or else any of the device's. */
export function useRoster(digests, plan) {
  const services = useServices();
  const edits = useStore(services.people.view, (state) => state.edits);
  const { plans } = useShownStore(services.plans.view);
  return rosterFor(digests, edits, plan ?? plans);
}
