import { dequal } from "dequal";
import pLimit from "p-limit";
import { digestOf } from "../../../core/digest/digest.js";
import { channelOf, isHandedOver } from "../../../core/live/sharing.js";
import { readMatch } from "../../../core/record/matchText.js";
import { inSlices } from "../../utils/inSlices.js";
import { MATCH } from "../storage/keys.js";
import { createDigestPages, stampOf } from "./digestPages.js";

const BATCH_SIZE = 100;
const PROGRESS_EVERY_MS = 400;

/** With `copy`, which tells a shared series how this device holds the match, and never travels. */
const keptDigestOf = (match) => ({
  ...digestOf(match),
  copy: {
    history: match.history,
    code: channelOf(match)?.code ?? null,
    isHandedOver: isHandedOver(match),
  },
});

const NOTHING = { status: "loading", digests: [], byId: new Map(), unreadable: [], progress: null };

/**
 * The digest of every match on this device. They are a cache: each bears a stamp of the stored text
 * that it was made from, and is checked against that text once in every launch and after any save.
 * Nothing is read or worked out unless someone is subscribed, so scoring pays nothing for it.
 *
 * `view` holds `digests`, oldest first, `byId`, the ids of the `unreadable` matches, and `status`:
 * "loading", "checking" (some digests may be stale or missing; `progress` says how far it is),
 * "ready" or "failed".
 */
export function createDigestStore({ storage, matches }) {
  const pages = createDigestPages(storage);
  const inTurn = pLimit(1);
  const listeners = new Set();
  // By match id: `{ stamp, digest }`, with no digest for a match that cannot be read.
  let entries = null;
  const checked = new Set();
  // Matches that are newer than their entries. They count at once, even if they cannot be saved.
  const inMemory = new Map();
  let hasFailed = false;
  let shown = NOTHING;
  let isOutdated = false;
  let toldAt = 0;

  const ids = () => matches.view.getState().ids;
  const isWanted = () => listeners.size > 0;

  /** A digest that says the same stays the same object, so that nothing is added up again. */
  function digestNow(id) {
    const held = inMemory.get(id);
    const digest = held ? (held.digest ??= keptDigestOf(held.match)) : entries.get(id)?.digest;
    return dequal(digest, shown.byId.get(id)) ? shown.byId.get(id) : digest;
  }

  function stateNow() {
    const listed = matches.view.getState().status;
    if (hasFailed || listed === "failed") return { ...shown, status: "failed" };
    if (!entries || listed === "loading") return NOTHING;
    const all = ids().map(digestNow).filter(Boolean).reverse();
    all.sort((one, other) => one.createdAt - other.createdAt);
    const isSame =
      all.length === shown.digests.length && all.every((one, at) => one === shown.digests[at]);
    const byId = isSame ? shown.byId : new Map(all.map((digest) => [digest.id, digest]));
    const done = ids().filter((id) => checked.has(id) || inMemory.has(id)).length;
    const isReady = done === ids().length;
    return {
      status: isReady ? "ready" : "checking",
      digests: isSame ? shown.digests : all,
      byId,
      unreadable: ids().filter((id) => checked.has(id) && !byId.has(id) && entries.has(id)),
      progress: isReady ? null : { done, total: ids().length },
    };
  }

  function getState() {
    for (const match of matches.unsaved()) {
      if (inMemory.get(match.id)?.match === match) continue;
      inMemory.set(match.id, { match });
      isOutdated = true;
    }
    if (isOutdated) {
      const state = stateNow();
      if (!dequal({ ...state, byId: null }, { ...shown, byId: null })) shown = state;
      isOutdated = false;
    }
    return shown;
  }

  function tell() {
    isOutdated = true;
    toldAt = performance.now();
    listeners.forEach((listener) => listener());
  }
  const tellProgress = () => performance.now() - toldAt > PROGRESS_EVERY_MS && tell();

  // An id leaves this when its match changes, so that a text read before then is not believed.
  let beingChecked = new Set();

  function passed(id) {
    if (!beingChecked.has(id)) return;
    checked.add(id);
    inMemory.delete(id);
  }

  function makeAgain({ id, text, stamp }) {
    if (!isWanted()) return;
    const { match } = readMatch(text);
    entries.set(id, { stamp, digest: match && { ...keptDigestOf(match), id } });
    passed(id);
  }

  /** Resolves to whether any digest had to be made. */
  async function check(batch) {
    beingChecked = new Set(batch);
    const texts = await storage.readMany(batch.map((id) => MATCH + id));
    const stale = [];
    for (const [at, id] of batch.entries()) {
      const stamp = texts[at] === null ? null : stampOf(texts[at]);
      if (stamp === null) entries.delete(id);
      if (stamp === null || entries.get(id)?.stamp === stamp) passed(id);
      else stale.push({ id, text: texts[at], stamp });
    }
    await inSlices(stale, makeAgain, tellProgress);
    return stale.length > 0;
  }

  const save = () =>
    pages.write(
      ids()
        .map((id) => entries.get(id))
        .reverse()
    );
  const unchecked = () => ids().filter((id) => !checked.has(id));

  async function catchUp() {
    if (!isWanted() || matches.view.getState().status !== "ready") return;
    hasFailed = false;
    if (!entries) {
      entries = new Map((await pages.read()).map((entry) => [entry.digest.id, entry]));
      tell();
    }
    try {
      while (isWanted() && unchecked().length > 0) {
        const madeAny = await check(unchecked().slice(0, BATCH_SIZE));
        if (madeAny && unchecked().length > 0) await save();
        tellProgress();
      }
    } catch {
      hasFailed = true;
    }
    tell();
    await save();
  }

  const wake = () => isWanted() && inTurn.pendingCount === 0 && inTurn(catchUp);

  function subscribe(listener) {
    listeners.add(listener);
    wake();
    return () => listeners.delete(listener);
  }

  function changed() {
    isOutdated = true;
    wake();
  }

  matches.view.subscribe(changed);
  matches.onSaved(({ id, match }) => {
    checked.delete(id);
    beingChecked.delete(id);
    if (match) inMemory.set(id, { match });
    else inMemory.delete(id);
    changed();
  });

  /** Resolves to the view's state once every digest is checked, or that has failed. */
  async function load() {
    const stop = subscribe(() => {});
    if (matches.view.getState().status !== "ready") await matches.refresh();
    await inTurn(catchUp);
    stop();
    isOutdated = true;
    return getState();
  }

  return { view: { subscribe, getState }, load };
}
