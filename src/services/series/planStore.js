import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { isShared, revised } from "../../../core/live/sharing.js";
import { createStepper } from "../../../core/record/history.js";
import { accessOf } from "../../../core/series/links.js";
import { isSameName } from "../../../core/series/membership.js";
import {
  copySchema,
  firstKept,
  keeping,
  meetPlan,
  readKept,
  writeKept,
} from "../../../core/series/planCopies.js";
import { newLine } from "../randomIds.js";

const PLAN = "plan:";
const JOB = "series:";

/** A series' name in the outbox and the send queue, beside the matches' ids. */
export const jobOf = (id) => JOB + id;
export const idOfJob = (job) => job.slice(JOB.length);
export const isSeriesJob = (name) => name.startsWith(JOB);

function verdictOn(before, after) {
  if (after.rivals.length > 0) return after.plan ? "rival" : "deleted";
  if (!before) return "new";
  return after.plan === before.plan ? null : "newer";
}

/**
 * The plans of this device's series, each under a key of its own. `view` holds `status` ("loading",
 * "ready" or "failed"), the `plans`, the ids of `deleted` ones, and `states`, a Map from each id to
 * `{ rivals, unsaved, problem, access, wasStopped }`. `access` is its part in a shared series, or null.
 */
export function createPlanStore({ storage, saver, outbox }) {
  const view = createStore(() => ({
    status: "loading",
    plans: [],
    deleted: [],
    states: new Map(),
  }));
  const held = new Map();
  const listeners = new Set();
  const accesses = new WeakMap();
  let firstSync;

  /** The same object for as long as the plan is, since it takes a hash to make. */
  function accessIn(kept) {
    if (!kept) return null;
    if (!accesses.has(kept)) accesses.set(kept, accessOf(kept));
    return accesses.get(kept);
  }

  function show(status = view.getState().status) {
    const all = [...held].sort(([one], [other]) => (one < other ? -1 : 1));
    const shown = all.map(([id, { saved }]) => ({ id, ...saved.view.getState() }));
    const stateOf = ({ value, unsaved, status: how }) => ({
      rivals: value?.rivals.map(({ plan }) => plan) ?? [],
      unsaved,
      access: accessIn(value),
      wasStopped: Boolean(value?.wasStopped && !value.link),
      problem: ["damaged", "newer", "failed"].includes(how) ? how : null,
    });
    view.setState({
      status,
      plans: shown.flatMap(({ value }) => value?.plan ?? []),
      deleted: shown.filter(({ value }) => value && !value.plan).map(({ id }) => id),
      states: new Map(shown.map((each) => [each.id, stateOf(each)])),
    });
  }

  function open(id) {
    if (!held.has(id)) {
      const isNews = (replaced, kept) => replaced?.device.seq !== kept.device.seq;
      const { change, ...value } = saver.keep({
        key: PLAN + id,
        read: readKept,
        write: writeKept,
        beforeSave: (replaced, kept) =>
          isNews(replaced, kept) && [replaced, kept].some(isShared) && outbox.markUnsent(jobOf(id)),
        afterSave(replaced, kept) {
          const isLinked = replaced?.link || kept.link;
          if (isLinked && isNews(replaced, kept)) listeners.forEach((listener) => listener(id));
        },
      });
      const revise = (keptFor) =>
        change((old) => {
          const kept = keptFor(old);
          return kept && kept !== old && (old ? revised(old, kept) : kept);
        });
      const apply = (transition, ...more) => revise((kept) => kept && transition(kept, ...more));
      const saved = { ...value, change: revise, apply };
      held.set(id, { saved, step: createStepper(newLine) });
      saved.view.subscribe(() => show());
    }
    return held.get(id);
  }

  async function sync() {
    try {
      const ids = await storage.namesUnder(PLAN);
      await Promise.all(ids.map((id) => open(id).saved.sync()));
      show("ready");
    } catch {
      show("failed");
    }
  }

  /** `keptFor(kept)` gives what to keep as a new state, or nothing. It may be called again. */
  function advance(id, keptFor) {
    const { saved, step } = open(id);
    saved.change((old) => {
      const kept = keptFor(old);
      return kept && { ...kept, history: step(kept.history) };
    });
  }

  const problemOf = (id) => view.getState().states.get(id)?.problem;

  /** Resolves to `{ name, verdict }` for each plan that was news. Rejects if it cannot be saved. */
  async function adopt(copies) {
    await sync();
    const { plans } = view.getState();
    const news = new Map();
    for (const copy of copies) {
      const { id, seq, name } = copy.plan;
      // A series that is only a name is this device's series of that name.
      const isNamesake = (plan) => plan.id !== id && isSameName(plan, copy.plan);
      if ((seq === 0 && plans.some(isNamesake)) || problemOf(id) === "newer") continue;
      const { saved } = open(id);
      if (problemOf(id) === "damaged") await saved.erase();
      const before = saved.view.getState().value;
      saved.change((own) => meetPlan(own, copy));
      await saved.flush();
      if (saved.hasUnsavedChanges()) throw new Error("The plan could not be saved.");
      const verdict = verdictOn(before, saved.view.getState().value);
      if (verdict && (seq > 0 || verdict === "deleted")) news.set(id, { name, verdict });
    }
    return [...news.values()];
  }

  /** Takes in the server's copy of a plan. Returns whether the device now has two versions. */
  function meet({ plan, history }) {
    const { saved } = open(plan.id);
    saved.change((own) => meetPlan(own, { plan, history }));
    return saved.current().rivals.length > 0;
  }

  async function choose(id, plan) {
    if (problemOf(id)) await open(id).saved.erase();
    advance(id, (own) => keeping(own ?? firstKept(null), plan));
  }

  return {
    view,
    sync,
    meet,
    loaded: () => (firstSync ??= sync()),
    saved: (id) => open(id).saved,

    /** A series' `plan`, and the device's `access` to it if it is shared (core/series/links.js). */
    sharingOf(id) {
      const kept = held.get(id)?.saved.current();
      return { plan: kept?.plan, access: accessIn(kept) };
    },
    sharedIds: () => [...held.keys()].filter((id) => held.get(id).saved.current()?.link),

    /** Calls back with a series' id once a change to it is saved, while it is shared. */
    onSharedChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** As `meet` for a series that the user joins, even one deleted here. False if it cannot be kept. */
    async welcome({ plan, history }) {
      const { saved } = open(plan.id);
      if (["newer", "failed"].includes(problemOf(plan.id))) return false;
      if (problemOf(plan.id)) await saved.erase();
      saved.change((own) => meetPlan(own?.plan ? own : null, { plan, history }));
      return true;
    },

    otherTabWrote: (key) => key.startsWith(PLAN) && sync(),

    /** Stores a series that so far only its matches tell of. */
    keepBlank: (plan) => open(plan.id).saved.change((own) => (own ? null : firstKept(plan))),

    /** `planFor(plan)` gives the changed plan, or nothing. It may be called again on a newer one. */
    change(plan, planFor) {
      advance(plan.id, (own) => {
        const kept = own ?? firstKept(plan);
        const changed = kept.plan && planFor(kept.plan);
        return changed && { ...kept, plan: changed };
      });
    },

    /** Settles on one of a series' versions, or with null on none, which deletes it. */
    choose,

    /** How plans travel in a backup. Versions that are still to be chosen between go too. */
    companion: {
      schema: v.array(copySchema),
      async value() {
        await sync();
        const kept = [...held.values()].map(({ saved }) => saved.view.getState().value);
        return kept
          .filter((each) => each?.plan)
          .flatMap(({ plan, history, rivals }) => [{ plan, history }, ...rivals]);
      },
      adopt,
    },
  };
}
