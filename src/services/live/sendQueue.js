import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { slowingBackoffMs } from "../../utils/backoff.js";

const STALL_MS = 2000;
// The server limits new and unknown codes by address, and a backlog must leave the ground its share.
const BACKLOG_BURST = 40;
const BACKLOG_PACE_MS = 30_000;
const RETRIED = ["offline", "busy"];

const emptyLane = () => ({ ids: new Set(), run: null, failures: 0, retryAt: 0 });

/**
 * Decides when each match talks to the server. The match in play has a lane of its own, and the
 * rest go one at a time while that lane is idle.
 *
 * `attempt(id)` resolves to `{ state, retryAfterMs, counted, ... }`, where `counted` says that the
 * server's limits counted the call. The states "offline" and "busy" are retried. `view` maps an id
 * to the rest of its last outcome, or to the state "slow" while a reply is overdue.
 */
export function createSendQueue(attempt) {
  const view = createStore(() => ({}));
  const backlog = { ...emptyLane(), heldUntil: 0, counted: 0 };
  const heldUntil = new Map();
  const latestRuns = new Map();
  let front = emptyLane();
  let inPlay = null;
  let stopped = true;
  let timer;

  function show(id, outcome) {
    if (!shallow(view.getState()[id], outcome)) view.setState({ [id]: outcome });
  }

  function holdBacklog(ms) {
    backlog.heldUntil = Math.max(backlog.heldUntil, Date.now() + ms);
  }

  async function start(lane) {
    const [id] = lane.ids;
    const run = { stalled: false };
    lane.ids.delete(id);
    lane.run = run;
    latestRuns.set(id, run);
    const stall = setTimeout(() => {
      run.stalled = true;
      if (latestRuns.get(id) === run) show(id, { state: "slow" });
      pump();
    }, STALL_MS);
    const { retryAfterMs, counted, ...outcome } = await attempt(id);
    clearTimeout(stall);
    if (lane.run === run) lane.run = null;

    if (retryAfterMs) {
      heldUntil.set(id, Date.now() + retryAfterMs);
      holdBacklog(retryAfterMs);
    }
    if (lane === backlog && counted && ++backlog.counted >= BACKLOG_BURST) {
      holdBacklog(BACKLOG_PACE_MS);
    }
    // A try that a later one has overtaken says nothing of how things stand now.
    if (latestRuns.get(id) === run) {
      show(id, outcome);
      if (RETRIED.includes(outcome.state)) {
        lane.retryAt = Date.now() + slowingBackoffMs(lane.failures++);
        laneOf(id).ids.add(id);
      } else lane.failures = 0;
    }
    if (backlog.ids.size === 0) backlog.counted = 0;
    pump();
  }

  const laneOf = (id) => (id === inPlay ? front : backlog);

  function dueAt(lane) {
    if (lane.ids.size === 0) return Infinity;
    if (lane === front) {
      const isBusy = front.run && !front.run.stalled;
      return isBusy ? Infinity : Math.max(front.retryAt, heldUntil.get(inPlay) ?? 0);
    }
    // With no network the rest would fail the same way, and only drain the battery.
    const isOffline = front.ids.size > 0 && view.getState()[inPlay]?.state === "offline";
    const isBusy = backlog.run || front.run || isOffline;
    return isBusy ? Infinity : Math.max(backlog.retryAt, backlog.heldUntil);
  }

  /** Starts what is due with no timer, since Android fires none once the phone is locked. */
  function pump() {
    clearTimeout(timer);
    if (stopped) return;
    for (const lane of [front, backlog]) if (dueAt(lane) <= Date.now()) start(lane);
    const next = Math.min(dueAt(front), dueAt(backlog));
    if (next < Infinity) timer = setTimeout(pump, Math.ceil(next - Date.now()));
  }

  return {
    view,
    inPlay: () => inPlay,

    /** Makes this the match in play, and tries it at once unless the server has asked for a wait. */
    sendFirst(id) {
      if (id !== inPlay) {
        backlog.ids = new Set([...front.ids, ...backlog.ids]);
        backlog.ids.delete(id);
        front = emptyLane();
        inPlay = id;
      }
      Object.assign(front, { failures: 0, retryAt: 0 }).ids.add(id);
      pump();
    },

    /** Tries these matches in their turn. */
    add(ids) {
      ids.forEach((id) => laneOf(id).ids.add(id));
      pump();
    },

    /** Ends the backoff, and the wait for a reply that may never come. */
    retryNow() {
      for (const lane of [front, backlog]) Object.assign(lane, { failures: 0, retryAt: 0 });
      if (front.run) front.run.stalled = true;
      pump();
    },

    /** Sends until the function that it returns is called. */
    run() {
      stopped = false;
      pump();
      return () => {
        stopped = true;
        clearTimeout(timer);
      };
    },
  };
}
