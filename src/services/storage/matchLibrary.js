import { createStore } from "zustand/vanilla";
import { blankMatch } from "../../../core/cricket/index.js";
import { readMatch, writeMatch } from "../../../core/record/matchText.js";
import { channelIn, isShared, UNSHARED } from "../../../core/record/sharingFields.js";
import { newId, newMatchId } from "../identity.js";
import { MATCH } from "./keys.js";
import { noteRelease1Match } from "./outboxFromRelease1.js";
import { createSavedMatch } from "./savedMatch.js";

const newestFirst = (ids) => [...new Set(ids)].sort().reverse();

/**
 * This device's matches. `view` holds `status` ("loading", "ready" or "failed") and the `ids`,
 * newest first. A match is read only when it is opened or scrolls into sight.
 */
export function createMatchLibrary({ storage, saver, outbox }) {
  const view = createStore(() => ({ status: "loading", ids: [] }));
  const opened = new Map();
  const listeners = new Set();

  const list = (id) => view.setState(({ ids }) => ({ ids: newestFirst([id, ...ids]) }));
  const announce = (news) => listeners.forEach((listener) => listener(news));

  function handle(id) {
    const saved = createSavedMatch({
      key: MATCH + id,
      saver,
      revised: outbox.revised,
      async beforeSave(replaced, match, replacedText) {
        await noteRelease1Match(outbox, id, replacedText);
        if ([replaced, match].some(isShared)) await outbox.markUnsent(id);
      },
      afterSave: (replaced, match) => announce({ id, match, replaced }),
    });
    opened.set(id, saved);
    return saved;
  }

  async function allIds() {
    const storedIds = await storage.namesUnder(MATCH);
    const inMemory = [...opened.keys()].filter((id) => opened.get(id).hasUnsavedChanges());
    return newestFirst([...storedIds, ...inMemory]);
  }

  async function refresh() {
    try {
      view.setState({ status: "ready", ids: await allIds() });
    } catch {
      view.setState({ status: "failed" });
    }
  }

  function open(id) {
    if (!opened.has(id)) handle(id).sync();
    return opened.get(id);
  }

  /** `{ match }` or `{ problem }`, without keeping the match open. Rejects if storage fails. */
  async function read(id) {
    const match = opened.get(id)?.view.getState().match;
    if (match) return { match };
    const text = await storage.read(MATCH + id);
    return text === null ? { problem: "missing" } : readMatch(text);
  }

  /** Shows a whole match at once and saves it, in place of any with its id. */
  function put(match) {
    (opened.get(match.id) ?? handle(match.id)).put(match);
    list(match.id);
    return match.id;
  }

  return {
    view,
    refresh,
    open,
    read,
    put,

    /** The open matches whose latest changes are not stored yet. */
    unsaved: () =>
      [...opened.values()]
        .filter((saved) => saved.hasUnsavedChanges())
        .map((saved) => saved.view.getState().match),

    /** Awaits `visit({ id, match, problem }, index, count)` for each match, newest first. */
    async readEach(visit) {
      const ids = await allIds();
      for (const [index, id] of ids.entries()) {
        await visit({ id, ...(await read(id)) }, index, ids.length);
      }
    },

    /**
     * Calls back with `{ id, match }` once a match is saved or deleted, here or in another tab. The
     * match is null if it is gone or unreadable. Returns a function that stops it.
     */
    onSaved(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    create(choices) {
      const now = Date.now();
      return put({
        id: newMatchId(now),
        createdAt: now,
        updatedAt: now,
        seq: 0,
        publisherId: newId(),
        ...UNSHARED,
        lineupSet: false,
        ...blankMatch(choices),
      });
    },

    /**
     * Stores a match from elsewhere, unshared, and resolves to its id: a new one if its own is
     * taken. Rejects, having changed nothing, if it cannot be saved.
     */
    async add(given) {
      const isFree = (await read(given.id)).problem === "missing";
      const id = isFree ? given.id : newMatchId(given.createdAt);
      const match = { seq: 0, ...given, id, publisherId: newId(), ...UNSHARED };
      await storage.update(MATCH + id, (text) => text ?? writeMatch(match));
      await opened.get(id)?.sync();
      list(id);
      announce({ id, match });
      return id;
    },

    /** Rejects, and keeps the match, if storage will not let it go. */
    async remove(id) {
      const channel = await storage.read(MATCH + id).then(channelIn, () => null);
      if (channel) await outbox.noteChannel(id, channel);
      await open(id).erase();
      view.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
      announce({ id, match: null, deleted: true });
      // There may be room now for what could not be saved.
      saver.flush();
    },

    async otherTabWrote(key) {
      if (!key.startsWith(MATCH)) return;
      const id = key.slice(MATCH.length);
      await opened.get(id)?.sync();
      const { match = null } = await read(id).catch(() => ({}));
      if (!match || !view.getState().ids.includes(id)) refresh();
      announce({ id, match, inOtherTab: true });
    },
  };
}
