import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { LIMITS } from "../../../core/cricket/reading.js";
import { integer } from "../../../core/schemas.js";

// public/index.html reads the theme from this key before the first paint.
const KEY = "settings";
const FORMAT = 1;

const numberOr = (limit, fallback) => v.fallback(integer(limit), fallback);

const storedSettings = v.object({
  theme: v.fallback(v.picklist(["system", "light", "dark"]), "system"),
  defaultOvers: numberOr(LIMITS.overs, 10),
  defaultPlayers: numberOr(LIMITS.players, 11),
  deviceId: v.fallback(v.nullable(v.string()), null),
});

function fieldsIn(text) {
  try {
    return { ...JSON.parse(text) };
  } catch {
    return {};
  }
}

function read(text) {
  const fields = fieldsIn(text);
  return fields.format > FORMAT ? { problem: "newer" } : { value: v.parse(storedSettings, fields) };
}

/** `view` holds the settings, `loaded`, and `unsaved` while a change could not be written. */
export function createSettingsStore(saver) {
  const initial = v.parse(storedSettings, {});
  const view = createStore(() => ({ ...initial, loaded: false, unsaved: false }));
  const write = (settings) => JSON.stringify({ format: FORMAT, ...settings });
  const saved = saver.keep({ key: KEY, initial, read, write });
  saved.view.subscribe(({ status, value, unsaved }) =>
    view.setState({ ...value, loaded: status !== "loading", unsaved })
  );

  return {
    view,
    sync: saved.sync,
    /** Gives the device its id, unless it has one. */
    async identify(newId) {
      await saved.sync();
      if (saved.stored()) saved.change((old) => !old.deviceId && { ...old, deviceId: newId() });
    },
    change(fields) {
      saved.change((old) => v.parse(storedSettings, { ...old, ...fields }));
      return saved.flush();
    },
  };
}
