// The one way to change a plan.
import { readName } from "../cricket/fields.js";
import { checked } from "../schemas.js";
import { FIXTURE_CHANGES } from "./planningFixtures.js";
import { TEAM_CHANGES } from "./planningTeams.js";
import { planSchema } from "./plan.js";
import { standingsOf } from "./standings.js";

function rename({ plan }, { name }) {
  const { value, error } = readName(name);
  return error ? { error } : { plan: { ...plan, name: value } };
}

/** Any of `format`, `points`, `tieBreak`, `sidesChange`, `edits` and `awards`. */
function set({ plan }, { type, ...fields }) {
  return fields.sidesChange && plan.fixtures.length > 0
    ? { error: "A series with fixtures has fixed teams. Remove the fixtures first." }
    : { plan: { ...plan, ...fields } };
}

const CHANGES = { rename, set, ...TEAM_CHANGES, ...FIXTURE_CHANGES };

/**
 * Returns `{ plan }` with the change made, or `{ error }` in the organiser's words. A change is
 * `{ type, …fields }`, and `digests` are the series' matches, oldest first.
 */
export function replan(plan, digests, change) {
  const done = CHANGES[change.type](standingsOf(plan, digests), change);
  if (done.error) return done;
  // What could not be read back must never be stored.
  const { value } = checked(planSchema, { ...done.plan, seq: plan.seq + 1 });
  return value ? { plan: value } : { error: "That is more than a series can hold." };
}

/** Makes all of the changes, or none. */
export const replanAll = (plan, digests, changes) =>
  changes.reduce((done, change) => (done.error ? done : replan(done.plan, digests, change)), {
    plan,
  });
