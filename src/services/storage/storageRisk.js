import { createStore } from "zustand/vanilla";
import { integer } from "../../../core/schemas.js";
import { createSavedValue } from "./savedValue.js";
import { versionedJson } from "./versionedJson.js";

// About a month of weekends.
const MATCHES_BETWEEN_NOTICES = 10;

/**
 * Whether the device may delete its matches by itself, as browsers do, and when to say so.
 * `view` holds:
 * - atRisk: it may, and there are matches to lose
 * - isDue: Home should say so
 * - isNew: there are no matches, and no notice has ever been closed
 */
export function createStorageRisk({ storage, matches }) {
  const view = createStore(() => ({ atRisk: false, isDue: false, isNew: false }));
  const dueAt = createSavedValue({
    storage,
    key: "risk-notice",
    ...versionedJson({ format: 1, schema: integer(), initial: 0 }),
  });
  const count = () => matches.view.getState().ids.length;

  async function update() {
    // Some browsers put the question to the user, so only those who score are asked.
    const isSafe = count() === 0 || (await storage.askToKeep());
    const { status, value: due } = dueAt.view.getState();
    if (status === "loading" || matches.view.getState().status !== "ready") return;
    const atRisk = !isSafe && count() > 0;
    view.setState({ atRisk, isDue: atRisk && count() >= due, isNew: count() === 0 && due === 0 });
  }

  return {
    view,

    /** The user has saved a backup or closed the notice, so it waits for more to lose. */
    putOff: () => dueAt.change(() => (count() > 0 ? count() + MATCHES_BETWEEN_NOTICES : 1)),

    /** Keeps `view` true until the function that it returns is called. */
    run() {
      dueAt.sync();
      const stops = [matches.view, dueAt.view].map((store) => store.subscribe(update));
      return () => stops.forEach((stop) => stop());
    },
  };
}
