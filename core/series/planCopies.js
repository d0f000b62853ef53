// A plan as a device keeps it, and what happens when two copies meet. As with matches, one replaces
// another only if it provably grew from it.
import { dequal } from "dequal";
import * as v from "valibot";
import { NEW_DEVICE_STATE, deviceStateSchema } from "../record/deviceState.js";
import { hasPassed, historySchema, joined, latestState } from "../record/history.js";
import { linkSchema } from "./links.js";
import { planSchema } from "./plan.js";

const FORMAT = 1;

export const copySchema = v.object({ plan: planSchema, history: historySchema });

/**
 * The `plan` is null once it is deleted. `rivals` are copies that neither grew from this one nor
 * led to it, kept until the organiser chooses. The rest is this device's alone (links.js).
 */
const keptSchema = v.object({
  plan: v.nullable(planSchema),
  history: historySchema,
  rivals: v.array(copySchema),
  device: deviceStateSchema,
  link: v.nullable(linkSchema),
  wasStopped: v.optional(v.boolean()),
});

/** Stored text, or null for none, as `{ value }` or `{ problem }`: "missing", "newer" or "damaged". */
export function readKept(text) {
  if (text === null) return { problem: "missing" };
  try {
    const { format, ...kept } = JSON.parse(text);
    return format > FORMAT ? { problem: "newer" } : { value: v.parse(keptSchema, kept) };
  } catch {
    return { problem: "damaged" };
  }
}

export const writeKept = (kept) => JSON.stringify({ format: FORMAT, ...kept });

const UNSHARED = { device: NEW_DEVICE_STATE, link: null };

/** Every plan grows from this state, so one that was never changed gives way to any other. */
export const firstKept = (plan) => ({ ...UNSHARED, plan, history: [["blank", 1]], rivals: [] });

const hasSeen = (one, other) => hasPassed(one.history, latestState(other.history));
const isSamePlan = (one, other) => dequal({ ...one, seq: 0 }, { ...other, seq: 0 });

/** What the device keeps after meeting a `copy`. A plan that it deleted returns only if asked. */
export function meetPlan(own, copy) {
  if (!own) return { ...UNSHARED, ...copy, rivals: [] };
  const unrelated = own.rivals.filter((rival) => !hasSeen(copy, rival));
  if (own.plan && hasSeen(own, copy)) return own;
  if (own.plan && hasSeen(copy, own)) return { ...own, ...copy, rivals: unrelated };
  if (own.plan && isSamePlan(own.plan, copy.plan))
    return { ...own, history: joined(own.history, copy.history), rivals: unrelated };
  if (own.rivals.some((rival) => hasSeen(rival, copy))) return own;
  return { ...own, rivals: [...unrelated, copy] };
}

/** With this `plan`, its own or a rival's, having passed through them all. It needs a new state. */
export function keeping(own, plan) {
  const seq = Math.max(...[own, ...own.rivals].map((copy) => copy.plan?.seq ?? 0)) + 1;
  return {
    ...own,
    plan: plan && { ...plan, seq },
    history: own.rivals.reduce((history, rival) => joined(history, rival.history), own.history),
    rivals: [],
  };
}
