import pLimit from "p-limit";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { LIMITS } from "../../../core/cricket/index.js";
import { newId } from "../identity.js";

// public/index.html reads the theme from this key before the first paint.
const KEY = "settings";
const FORMAT = 1;

const numberOr = ({ min, max }, fallback) => z.int().min(min).max(max).catch(fallback);

const storedSettings = z.object({
  theme: z.enum(["system", "light", "dark"]).catch("system"),
  defaultOvers: numberOr(LIMITS.overs, 10),
  defaultPlayers: numberOr(LIMITS.players, 11),
  deviceId: z.string().catch(newId),
});

function fieldsIn(text) {
  try {
    return { ...JSON.parse(text) };
  } catch {
    return {};
  }
}

/** `view` holds the settings, `loaded`, and `unsaved` while a change could not be written. */
export function createSettingsStore(storage) {
  const view = createStore(() => ({ ...storedSettings.parse({}), loaded: false, unsaved: false }));
  const inTurn = pLimit(1);
  let changes = {};

  // Always reads first, so that a failed read or another tab's change is never written over.
  const sync = () =>
    inTurn(async () => {
      try {
        const text = await storage.read(KEY);
        const stored = fieldsIn(text);
        const saving = changes;
        const settings = storedSettings.parse({ ...stored, ...saving });
        view.setState(settings);
        if (text === null || Object.keys(saving).length > 0) {
          if (stored.format > FORMAT) throw new Error("The settings are from a newer release.");
          await storage.write(KEY, JSON.stringify({ format: FORMAT, ...settings }));
          if (changes === saving) changes = {};
        }
        view.setState({ loaded: true, unsaved: false });
      } catch {
        view.setState({ loaded: true, unsaved: Object.keys(changes).length > 0 });
      }
    });

  return {
    view,
    sync,
    change(fields) {
      changes = { ...changes, ...fields };
      view.setState(fields);
      return sync();
    },
    otherTabWrote: ({ key }) => key === KEY && sync(),
  };
}
