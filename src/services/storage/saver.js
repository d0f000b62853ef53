import { createSavedValue } from "./savedValue.js";

/** Makes every saved value, so that all of them can be flushed and told of another tab's writes. */
export function createSaver(storage) {
  const values = new Map();
  const unsaved = () => [...values.values()].filter((value) => value.hasUnsavedChanges());

  return {
    /** Takes the options of `createSavedValue`. Call the value's `sync` to read it. */
    keep(options) {
      values.set(options.key, createSavedValue({ storage, ...options }));
      return values.get(options.key);
    },
    hasUnsavedChanges: () => unsaved().length > 0,
    flush: () => Promise.all(unsaved().map((value) => value.flush())),
    otherTabWrote: (key) => values.get(key)?.sync(),
  };
}
