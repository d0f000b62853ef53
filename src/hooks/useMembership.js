import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext.js";

/**
 * For a match in a shared series, else null: the series' `id` and `name`, this device's `role` in
 * it, and the match's `row` once the server lists it.
 */
export function useMembership(match) {
  const services = useServices();
  const id = match?.filing?.series;
  const { plans, states } = useStore(services.plans.view);
  const view = useStore(services.sharedSeries.view, (views) => views[id]);
  const plan = plans.find((each) => each.id === id);
  const { access } = states.get(id) ?? {};
  if (!plan || !access || plan.takenOut.includes(match.id)) return null;
  return {
    id,
    name: plan.name,
    role: access.role,
    row: view?.rows.find((row) => row.id === match.id),
  };
}
