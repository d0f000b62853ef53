import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { blankMatch } from "../../../core/cricket/index.js";
import { isShared } from "../../../core/live/sharing.js";
import { NEW_DEVICE_STATE, channelIn } from "../../../core/record/deviceState.js";
import { readMatch, writeCopy } from "../../../core/record/matchText.js";
import { newLine, newMatchId } from "../randomIds.js";
import { MATCH } from "./keys.js";
import { noteRelease1Match } from "./outboxFromRelease1.js";
import { createSavedMatch } from "./savedMatch.js";
import { versionedJson } from "./versionedJson.js";

const newestFirst = (ids) => [...new Set(ids)].sort().reverse();

/**
 * This device's matches. `view` holds `status` ("loading", "ready" or "failed") and the `ids`,
 * newest first. A match is read only when it is opened or scrolls into sight.
 */
export function createMatchLibrary({ storage, saver, outbox }) {
  const view = createStore(() => ({ status: "loading", ids: [] }));
  const opened = new Map();
  const listeners = new Set();
  const deletions = saver.keep({
    key: "deleted-matches",
    ...versionedJson({ format: 1, schema: v.array(v.string()), initial: [] }),
  });

  const list = (added) => view.setState(({ ids }) => ({ ids: newestFirst([...added, ...ids]) }));
  const announce = (news) => listeners.forEach((listener) => listener(news));
  const matchIn = (id) => opened.get(id)?.view.getState().match;

  function handle(id) {
    const saved = createSavedMatch({
      key: MATCH + id,
      saver,
      async beforeSave(replaced, match, replacedText) {
        await noteRelease1Match(outbox, id, replacedText);
        const isNews = replaced?.device.seq !== match?.device.seq;
        if (isNews && [replaced, match].some(isShared)) await outbox.markUnsent(id);
      },
      afterSave: (replaced, match) => announce({ id, match, replaced }),
    });
    opened.set(id, saved);
    return saved;
  }

  const unsavedIds = () => [...opened.keys()].filter((id) => opened.get(id).hasUnsavedChanges());

  /** Every match's id as it is now, newest first. Rejects if storage fails. */
  const allIds = async () => newestFirst([...(await storage.namesUnder(MATCH)), ...unsavedIds()]);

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

  /** What `readMatch` gives for a match's stored text, unless the match is open. */
  function readFrom(id, text) {
    const match = matchIn(id);
    if (match) return { match, copyText: () => writeCopy(match) };
    return text === null ? { problem: "missing" } : readMatch(text);
  }

  /** `{ match }` or `{ problem }`, without keeping the match open. Rejects if storage fails. */
  const read = async (id) => readFrom(id, matchIn(id) ? null : await storage.read(MATCH + id));

  /** Shows `matchFor(match or null)` at once and saves it. A match that is stored must be open. */
  function put(id, matchFor) {
    (opened.get(id) ?? handle(id)).put(matchFor);
    if (!view.getState().ids.includes(id)) list([id]);
    return id;
  }

  /** Rejects, and keeps the match, if storage will not let it go. */
  async function discard(id) {
    const channel = await storage.read(MATCH + id).then(channelIn, () => null);
    if (channel) await outbox.noteChannel(id, channel);
    await open(id).sync();
    const replaced = matchIn(id);
    await open(id).erase();
    view.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    announce({ id, match: null, replaced, deleted: true });
    // There may be room now for what could not be saved.
    saver.flush();
  }

  return {
    view,
    refresh,
    allIds,
    open,
    read,
    put,
    discard,

    /** The open matches whose latest changes are not stored yet. */
    unsaved: () => unsavedIds().map(matchIn),

    /** Fetches many at once. Gives a function for each that returns what `read` would. */
    async readers(ids) {
      const texts = await storage.readMany(ids.map((id) => MATCH + id));
      return ids.map((id, index) => () => readFrom(id, texts[index]));
    },

    /** Stores `textFor(text or null, index)` for matches that need not be open or be published. */
    async rewrite(ids, textFor) {
      await storage.updateMany(
        ids.map((id) => MATCH + id),
        textFor
      );
      await Promise.all(ids.map((id) => opened.get(id)?.sync()));
      list(ids);
      ids.forEach((id) => announce({ id }));
    },

    /**
     * Calls back with `{ id }` once a match is saved or deleted, here or in another tab. For an open
     * one, the `match` and the one that it `replaced` come too. Returns a function that stops it.
     */
    onSaved(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    create(choices) {
      const now = Date.now();
      const match = {
        id: newMatchId(now),
        createdAt: now,
        updatedAt: now,
        history: [[newLine(), 1]],
        lineupSet: false,
        ...blankMatch(choices),
        device: NEW_DEVICE_STATE,
      };
      return put(match.id, () => match);
    },

    /** As `discard`, and no file brings the match back unasked. */
    async remove(id) {
      deletions.change((ids) => !ids.includes(id) && [...ids, id]);
      await deletions.flush();
      await discard(id);
    },

    /** The ids of the matches that were ever deleted here. Rejects if storage fails. */
    async deletedIds() {
      await deletions.sync();
      const { status, value } = deletions.view.getState();
      if (status === "failed") throw new Error("The deleted matches could not be listed.");
      return value;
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
