import { createStore } from "zustand/vanilla";
import { blankMatch } from "../../../core/cricket/index.js";
import { newChannel, newId, newMatchId } from "../identity.js";
import { createSavedMatch } from "./savedMatch.js";

const PREFIX = "match:";

/**
 * This device's matches. `view` holds `status` ("loading", "ready" or "failed") and the `ids`,
 * newest first. A match is read only when it is opened or scrolls into sight.
 */
export function createMatchLibrary({ storage, outbox }) {
  const view = createStore(() => ({ status: "loading", ids: [] }));
  const opened = new Map();

  function handle(id) {
    const saved = createSavedMatch({
      key: PREFIX + id,
      storage,
      beforeSave: () => outbox.markUnsent(id),
      afterSave: () => outbox.announce(id),
    });
    opened.set(id, saved);
    return saved;
  }

  async function refresh() {
    try {
      const storedIds = await storage.namesUnder(PREFIX);
      const inMemory = [...opened.keys()].filter((id) => opened.get(id).hasUnsavedChanges());
      const ids = [...new Set([...storedIds, ...inMemory])].sort().reverse();
      view.setState({ status: "ready", ids });
    } catch {
      view.setState({ status: "failed" });
    }
  }

  function open(id) {
    if (!opened.has(id)) handle(id).sync();
    return opened.get(id);
  }

  return {
    view,
    refresh,
    open,

    create(choices) {
      const now = Date.now();
      const id = newMatchId(now);
      handle(id).create({
        id,
        createdAt: now,
        updatedAt: now,
        seq: 0,
        publisherId: newId(),
        ...newChannel(),
        sharedCode: null,
        lineupSet: false,
        ...blankMatch(choices),
      });
      view.setState(({ ids }) => ({ ids: [id, ...ids] }));
      return id;
    },

    /** Rejects, and keeps the match, if storage will not let it go. */
    async remove(id) {
      const saved = open(id);
      await saved.sync();
      const match = saved.saved();
      await (match ? outbox.withdraw(match, saved.erase) : saved.erase());
      view.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    },

    otherTabWrote({ key, oldValue, newValue }) {
      if (!key.startsWith(PREFIX)) return;
      const id = key.slice(PREFIX.length);
      opened.get(id)?.otherTabWrote(oldValue, newValue);
      if (newValue === null || !view.getState().ids.includes(id)) refresh();
    },
  };
}
