import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { figuresFor } from "../../../core/series/rowFigures.js";
import { readSeriesView } from "../../../core/series/sharedView.js";
import { createSavedValue } from "../storage/savedValue.js";
import { versionedJson } from "../storage/versionedJson.js";

const KEY = "series-view:";

const stored = versionedJson({
  format: 1,
  schema: v.nullable(v.object({ raw: v.any(), figures: v.record(v.string(), v.any()) })),
  initial: null,
});

/**
 * The shared series that this device scores or organises, as the server last showed them, so that a
 * fixture can start offline. It is only a copy. `view` maps a series' id to what `readSeriesView` gives.
 */
export function createSeriesViews({ storage }) {
  const view = createStore(() => ({}));
  const saved = new Map();
  const held = new Map();

  function savedOf(id) {
    if (!saved.has(id)) saved.set(id, createSavedValue({ storage, key: KEY + id, ...stored }));
    return saved.get(id);
  }

  function show(id, value) {
    held.set(id, value);
    view.setState({ [id]: value && readSeriesView(value.raw, value.figures) });
  }

  function keep(id, value) {
    const old = held.get(id);
    show(id, value);
    // A ball is not worth a write.
    const isSettled = old?.raw.settled === value.raw.settled && old.figures === value.figures;
    if (!isSettled) savedOf(id).change(() => value);
  }

  return {
    view,
    of: (id) => view.getState()[id] ?? null,
    rawOf: (id) => held.get(id)?.raw,

    async load(id) {
      if (held.has(id)) return;
      await savedOf(id).sync();
      if (!held.has(id)) show(id, savedOf(id).view.getState().value);
    },

    /** Takes what the server says of the series. Returns whether that is now what is shown. */
    receive(id, raw) {
      const old = held.get(id);
      const isSameRecord = old?.raw.code === raw.code;
      if (readSeriesView(raw)?.plan.id !== id) return false;
      if (isSameRecord && old.raw.publisherId !== raw.publisherId) return false;
      // A restored server goes back, and then its `settled` differs.
      const isStale = isSameRecord && old.raw.settled === raw.settled && raw.seq <= old.raw.seq;
      if (!isStale) keep(id, { raw, figures: isSameRecord ? old.figures : {} });
      return true;
    },

    async fetchFigures(api, id) {
      const figures = await figuresFor(api, view.getState()[id], held.get(id).figures);
      if (held.get(id) && figures !== held.get(id).figures) keep(id, { ...held.get(id), figures });
    },

    /** Resolves to whether it is on the disk. */
    async flush(id) {
      await savedOf(id).flush();
      return !savedOf(id).hasUnsavedChanges();
    },

    forget(id) {
      if (held.get(id) === null) return;
      show(id, null);
      savedOf(id)
        .erase()
        .catch(() => {});
    },
  };
}
