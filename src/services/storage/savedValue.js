import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { backoffMs } from "../../utils/backoff.js";

/**
 * A value in memory and under one storage key. A change shows at once, and is then saved on top of
 * whatever another tab has written. A failed save is retried.
 *
 * - read(text): `{ value }`, or `{ problem }`. The text is null when there is none. Any problem but
 *   "missing" keeps the text from being written over
 * - write(value): its text, or null for none
 * - initial: the value until the first read
 * - beforeSave(stored, value, storedText), afterSave(stored, value): around each write, with the
 *   value that it replaces
 * - onRedone({ kept, lost }): the notes of the changes that were made again on a newer value
 *
 * `view` holds `value`, `unsaved` while a save is failing, and `status`: "loading", "ready",
 * "failed" (the read did) or the problem.
 */
export function createSavedValue({ storage, key, read, write, initial = null, ...hooks }) {
  const view = createStore(() => ({ status: "loading", value: initial, unsaved: false }));
  const inTurn = pLimit(1);
  let stored = { text: undefined, value: null };
  let pending = [];
  let failures = 0;
  let timer;

  function redoOn(base) {
    const redone = { kept: [], lost: [] };
    let value = base;
    pending = pending.filter(({ valueFor, note }) => {
      const next = valueFor(value);
      if (note) redone[next ? "kept" : "lost"].push(note);
      value = next || value;
      return next;
    });
    hooks.onRedone?.(redone);
    return value;
  }

  function adopt(text) {
    if (text === stored.text) return;
    const { value = null, problem } = read(text);
    stored = { text, value, problem };
    if (!problem) view.setState({ status: "ready", value: redoOn(value) });
    else if (pending.length === 0) view.setState({ status: problem, value: initial });
  }

  async function save() {
    await hooks.beforeSave?.(stored.value, view.getState().value, stored.text);
    let written;
    let changesWritten;
    await storage.update(key, (text) => {
      adopt(text);
      if (text !== null && stored.problem) throw new Error(`${key} is ${stored.problem}.`);
      const { value } = view.getState();
      written = { text: write(value), value };
      changesWritten = pending.length;
      return written.text;
    });
    const replaced = stored.value;
    stored = written;
    pending = pending.slice(changesWritten);
    hooks.afterSave?.(replaced, written.value);
  }

  /** Brings memory and storage together. It never rejects: `view` tells how it went. */
  const sync = ({ onlyToSave = false } = {}) =>
    inTurn(async () => {
      clearTimeout(timer);
      try {
        if (pending.length > 0) await save();
        else if (!onlyToSave) adopt(await storage.read(key));
        failures = 0;
        if (view.getState().unsaved) view.setState({ unsaved: false });
      } catch {
        if (view.getState().status === "loading") view.setState({ status: "failed" });
        if (pending.length === 0) return;
        if (!view.getState().unsaved) view.setState({ unsaved: true });
        timer = setTimeout(flush, backoffMs(failures++));
      }
    });
  const flush = () => sync({ onlyToSave: true });

  return {
    view,
    sync: () => sync(),
    flush,

    current: () => view.getState().value,

    /** The value as storage holds it, or null. */
    stored: () => stored.value,
    hasUnsavedChanges: () => pending.length > 0,

    /** `valueFor(value)` gives the new value, or nothing to leave it. It may be called again. */
    change(valueFor, note) {
      const { value: old, status } = view.getState();
      const value = valueFor(old);
      if (!value) return;
      pending.push({ valueFor, note });
      view.setState({ value, status: old ? status : "ready" });
      // With no timer, since Android fires none once the phone is locked.
      flush();
    },

    /** Rejects, and keeps the value, if storage will not let it go. */
    erase: () =>
      inTurn(async () => {
        await storage.remove(key);
        clearTimeout(timer);
        pending = [];
        stored = { text: undefined, value: null };
        view.setState({ unsaved: false });
        adopt(null);
      }),
  };
}
