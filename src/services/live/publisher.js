import { createStore } from "zustand/vanilla";
import { snapshotOf } from "../../../core/live/snapshot.js";
import { backoffMs } from "../../utils/backoff.js";
import { newChannel } from "../identity.js";

const REFUSED = [401, 403, 410];
const RETRIED = ["offline", "busy"];

/**
 * Sends each saved change to the server, the latest match first, and never holds up a tap.
 * `view` maps a match's id to how its last try went: "active", "offline" or "busy".
 */
export function createPublisher({ api, matches, outbox }) {
  const view = createStore(() => ({}));
  const wanted = new Set();
  let draining = false;
  let stopped = false;
  let failures = 0;
  let timer;

  /** Changes nothing if the match has moved to another code meanwhile. */
  function updateChannel({ id, code }, fields) {
    matches.open(id).update((match) => (match.code === code ? fields : null));
  }
  const changeCode = (match) => updateChannel(match, newChannel());

  async function withdraw(id, { code, publishToken }) {
    const { status } = await api.remove(code, publishToken);
    if (![204, 404, ...REFUSED].includes(status)) return "busy";
    await outbox.settle(id, { withdrawn: true });
  }

  async function send(match) {
    const { code, publishToken, publishedSeq } = match;
    const snapshot = snapshotOf(match);
    const reply = publishedSeq > 0 && (await api.update(code, snapshot, publishToken));
    return reply && reply.status !== 404 ? reply : api.create(snapshot, publishToken);
  }

  async function publish(id) {
    const saved = matches.open(id);
    if (!saved.saved()) await saved.sync();
    const match = saved.saved();
    const settle = () => {
      const unchanged = !saved.hasUnsavedChanges() && saved.saved()?.seq === match?.seq;
      return unchanged && outbox.settle(id);
    };
    if (!match) {
      const { status } = saved.view.getState();
      if (status === "missing") await settle();
      return status === "failed" ? "busy" : undefined;
    }
    const begun = match.entries.length > 0 || match.publishedSeq > 0;
    if (!begun || match.publishRefused) return void (await settle());

    const { status } = await send(match);
    if (status === 409) return changeCode(match);
    if (REFUSED.includes(status)) return updateChannel(match, { publishRefused: true });
    if (status !== 200 && status !== 201) return "busy";
    saved.acknowledge(match);
    await settle();
    return "active";
  }

  async function attempt(id) {
    try {
      const withdrawal = outbox.withdrawalOf(id);
      return await (withdrawal ? withdraw(id, withdrawal) : publish(id));
    } catch {
      return "offline";
    }
  }

  async function drain() {
    if (draining || stopped) return;
    draining = true;
    clearTimeout(timer);
    const failed = [];
    while (wanted.size > 0 && !stopped) {
      const id = [...wanted].at(-1);
      wanted.delete(id);
      const outcome = await attempt(id);
      if (view.getState()[id] !== outcome) view.setState({ [id]: outcome });
      if (RETRIED.includes(outcome)) failed.push(id);
      // With no network the rest would fail the same way, and only drain the battery.
      if (outcome === "offline") break;
    }
    draining = false;
    // What failed goes to the back, so that one stuck match cannot starve the others.
    const rest = [...wanted];
    wanted.clear();
    [...failed, ...rest].forEach((id) => wanted.add(id));
    if (wanted.size === 0) failures = 0;
    else if (!stopped) timer = setTimeout(drain, backoffMs(failures++));
  }

  /** Sends the match again even if nothing changed, which also mends a record that was lost. */
  function request(id) {
    if (!api) return;
    wanted.delete(id);
    wanted.add(id);
    clearTimeout(timer);
    timer = setTimeout(drain, 0);
  }

  outbox.onNews(request);

  return {
    view,
    request,
    changeCode,

    /** Drains the queue that is on disk: on launch, and when the network may be back. */
    async resume() {
      stopped = false;
      failures = 0;
      const waiting = await outbox.waiting().catch(() => []);
      [...waiting, ...wanted].forEach(request);
    },

    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
