import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { act, isAddition } from "../../../core/cricket/index.js";
import { readMatch, writeMatch } from "../../../core/record/matchText.js";
import { backoffMs } from "../../utils/backoff.js";

/**
 * One match, in memory and under one storage key. A change shows at once and is then saved.
 *
 * `view` holds:
 * - status: "loading", "ready", "failed" (the read did), "missing", "damaged" or "newer"
 * - match, when ready
 * - unsaved: the last write failed, and is being retried
 * - clash: null, or `{ lost }`, the actions that did not fit after another tab's
 */
export function createSavedMatch({ key, storage, beforeSave, afterSave }) {
  const view = createStore(() => ({ status: "loading", match: null, unsaved: false, clash: null }));
  const inTurn = pLimit(1);
  let stored = { text: undefined, match: null };
  let pending = [];
  let lastWrite = null;
  let failures = 0;
  let timer;
  let acknowledged = null;

  const revised = (match) => ({ ...match, seq: match.seq + 1 });
  const withPublishedSeq = (match) =>
    match.code === acknowledged?.code ? { ...match, publishedSeq: acknowledged.seq } : match;

  /** Takes over what storage holds, and makes this tab's unsaved changes again on top of it. */
  function adopt(text) {
    const { match, problem } = text === null ? { problem: "missing" } : readMatch(text);
    if (problem && pending.length > 0) {
      if (problem !== "missing") throw new Error(`The stored match is ${problem}.`);
      return;
    }
    stored = { text, match: match ?? null };
    if (pending.length === 0) {
      view.setState({ status: problem ?? "ready", match: stored.match });
      return;
    }
    const lost = [];
    let merged = match;
    for (const { change, action } of pending) {
      const changed = change(merged).match;
      if (changed) merged = revised(changed);
      else if (action) lost.push(action);
    }
    view.setState({
      match: merged,
      ...(pending.some(({ action }) => action) && { clash: { lost } }),
    });
  }

  function noteLanded() {
    const { text, match, changes } = lastWrite;
    lastWrite.landed = true;
    stored = { text, match };
    pending = pending.slice(changes.length);
    afterSave();
  }

  async function readAndSave() {
    const text = await storage.read(key);
    // A write can land and still report failure, and its balls must not be added twice.
    if (lastWrite?.text === text && !lastWrite.landed) noteLanded();
    if (text !== stored.text) {
      if (lastWrite?.raced) pending = [...lastWrite.changes, ...pending];
      lastWrite = null;
      adopt(text);
    }
    if (lastWrite) lastWrite.raced = false;
    if (pending.length === 0) return;

    await beforeSave();
    const { match } = view.getState();
    const written = writeMatch(withPublishedSeq(match));
    lastWrite = { text: written, match, changes: pending.slice(), landed: false, raced: false };
    await storage.write(key, written);
    noteLanded();
  }

  /** Brings memory and storage into step. It never rejects: `view` tells how it went. */
  const sync = () =>
    inTurn(async () => {
      clearTimeout(timer);
      try {
        await readAndSave();
        failures = 0;
        if (view.getState().unsaved) view.setState({ unsaved: false });
      } catch {
        if (pending.length > 0) {
          view.setState({ unsaved: true });
          syncAfter(backoffMs(failures++));
        } else if (stored.text === undefined) {
          view.setState({ status: "failed" });
        }
      }
    });

  function syncAfter(ms) {
    clearTimeout(timer);
    timer = setTimeout(sync, ms);
  }

  function apply(change, action) {
    const current = view.getState().match;
    const done = current ? change(current) : {};
    if (!done.match) return done;
    pending.push({ change, action });
    view.setState({ match: revised(done.match) });
    // In the next task, so that the score is painted first.
    syncAfter(0);
    return done;
  }

  /** Changes fields outside the log. `fieldsFor(match)` gives them, or null to do nothing. */
  const update = (fieldsFor) =>
    apply((match) => {
      const fields = fieldsFor(match);
      return fields ? { match: { ...match, ...fields } } : {};
    });

  return {
    view,
    sync,

    /** The match as storage holds it: the only form that may be published. */
    saved: () => stored.match && withPublishedSeq(stored.match),
    hasUnsavedChanges: () => pending.length > 0,

    create(match) {
      view.setState({ status: "ready", match });
      apply((same) => ({ match: same }));
    },

    /** Does a scorer's action. Returns `{ match }` or `{ refusal }`. */
    dispatch(action) {
      const now = Date.now();
      const seen = view.getState().match?.entries.length;
      return apply((match) => {
        // An Undo or an edit must not land on a ball that its scorer has not seen.
        if (!isAddition(action) && match.entries.length !== seen) return {};
        const at = Math.max(Math.round((now - match.createdAt) / 1000), 0);
        const done = act(match, { ...action, at });
        return done.match ? { match: { ...done.match, updatedAt: now } } : done;
      }, action);
    },

    update,

    /** Notes what the server has. It is saved with the next change: losing it costs one resend. */
    acknowledge({ code, seq }) {
      acknowledged = { code, seq };
    },

    /**
     * Browsers do not lock storage, so a write in the same instant can replace this tab's. Both
     * tabs hear of the other's write, and only the one that was replaced makes its changes again.
     */
    otherTabWrote(replaced, text) {
      const theirs =
        text && lastWrite?.landed && replaced === lastWrite.text && readMatch(text).match;
      if (theirs) {
        const stepsBack = lastWrite.match.seq - theirs.seq;
        lastWrite.raced ||= stepsBack >= 0 && stepsBack < lastWrite.changes.length;
      }
      sync();
    },

    dismissClash: () => view.setState({ clash: null }),

    erase: () =>
      inTurn(async () => {
        await storage.remove(key);
        clearTimeout(timer);
        pending = [];
        stored = { text: null, match: null };
        view.setState({ status: "missing", match: null, unsaved: false });
      }),
  };
}
