import { z } from "zod";
import { fixtureText, headlineOf } from "../../../core/cricket/index.js";
import { CODE_PATTERN } from "../../../core/live/code.js";
import { isErased, supersedes } from "../../../core/live/snapshot.js";
import { receivedSnapshot } from "../../../core/live/snapshotSchema.js";
import { totalsText } from "../../../core/live/totals.js";
import { createSavedValue } from "../storage/savedValue.js";
import { versionedJson } from "../storage/versionedJson.js";

const KEY = "followed";
const MOST = 20;
// A match that has stood still for longer is asked after only when it is opened.
const IN_PLAY_MS = 24 * 60 * 60 * 1000;

const summaries = z.array(
  z.object({
    code: z.string().regex(CODE_PATTERN),
    // Null for a deleted match, whose names and scores are kept nowhere.
    seen: z
      .object({
        publisherId: z.string(),
        seq: z.int(),
        changedAt: z.number(),
        fixture: z.string(),
        headline: z.string(),
      })
      .nullable(),
  })
);

const stored = versionedJson({ format: 1, schema: summaries, initial: [] });

function summaryOf(code, { snapshot: board, changedAt, deleted }) {
  if (deleted || isErased(board)) return { code, seen: null };
  const { publisherId, seq } = board;
  const fixture = board.result ? totalsText(board) : fixtureText(board.teams);
  return { code, seen: { publisherId, seq, changedAt, fixture, headline: headlineOf(board) } };
}

/** The matches that this device has followed. `view.value` lists them, the last one watched first. */
export function createFollowedMatches({ api, storage }) {
  // Not through the saver: a viewer has nothing to lose, and must not be asked before leaving.
  const saved = createSavedValue({ storage, key: KEY, ...stored });
  const without = (code, list) => list.filter((each) => each.code !== code);

  async function update({ code, seen }) {
    const { body, ageMs = 0 } = await api.read(code).catch(() => ({}));
    const snapshot = receivedSnapshot.safeParse(body).data;
    if (!snapshot || !supersedes(snapshot, seen)) return;
    const summary = summaryOf(code, { snapshot, changedAt: Date.now() - ageMs });
    const isOlder = (each) => each.code === code && each.seen?.seq < snapshot.seq;
    saved.change((list) => list.map((each) => (isOlder(each) ? summary : each)));
  }

  return {
    view: saved.view,
    otherTabWrote: (key) => key === KEY && saved.sync(),
    remove: (code) => saved.change((list) => without(code, list)),

    /** Takes a follower's view. */
    note(code, view) {
      if (!view.snapshot) return;
      const summary = summaryOf(code, view);
      saved.change((list) => [summary, ...without(code, list)].slice(0, MOST));
    },

    /** Reads the list, and asks the server for the scores that may have moved on. */
    async refresh() {
      await saved.sync();
      const mayHaveMoved = ({ seen }) => api && seen && Date.now() - seen.changedAt < IN_PLAY_MS;
      await Promise.all(saved.view.getState().value.filter(mayHaveMoved).map(update));
    },
  };
}
