import * as v from "valibot";
import { countText, fixtureText, headlineOf, isClosed } from "../../../core/cricket/reading.js";
import { CODE_PATTERN } from "../../../core/live/code.js";
import { cutShort } from "../../../core/live/drawable.js";
import { isErased, isSeries, supersedes } from "../../../core/live/snapshot.js";
import { readSnapshot } from "../../../core/live/snapshotSchema.js";
import { totalsText } from "../../../core/live/totals.js";
import { integer } from "../../../core/schemas.js";
import { onWake } from "../hostEvents";
import { createSavedValue } from "../storage/savedValue.js";
import { versionedJson } from "../storage/versionedJson.js";

const KEY = "followed";
const MOST = 20;
const HOUR_MS = 60 * 60 * 1000;
const POLL_MS = 30_000;
// A result is seldom corrected after a day, and the server keeps a match for 30.
const mayHaveMoved = ({ finished, changedAt }) =>
  Date.now() - changedAt < (finished ? 24 : 30 * 24) * HOUR_MS;
const isInPlay = ({ finished, changedAt }) => !finished && Date.now() - changedAt < HOUR_MS;

const summaries = v.array(
  v.object({
    code: v.pipe(v.string(), v.regex(CODE_PATTERN)),
    // Null for a deleted match, whose names and scores are kept nowhere.
    seen: v.nullable(
      v.object({
        publisherId: v.string(),
        seq: integer(),
        changedAt: v.number(),
        fixture: v.string(),
        headline: v.string(),
        finished: v.optional(v.boolean()),
        kind: v.optional(v.literal("series")),
      })
    ),
  })
);

const stored = versionedJson({ format: 1, schema: summaries, initial: [] });

const matchSeen = (board) => ({
  fixture: board.result ? totalsText(board) : fixtureText(board.teams),
  headline: headlineOf(board),
  finished: isClosed(board.state),
});

/** From the series as it came, since checking it would add to every viewer's download. */
function seriesSeen({ kind, series, rows }) {
  const countIn = (...states) => rows.filter((row) => states.includes(row?.digest?.state)).length;
  const [inPlay, played] = [countIn("live", "break"), countIn("completed", "abandoned")];
  const name = series?.plan?.name;
  const parts = ["Series", inPlay > 0 && `${inPlay} in play`, countText(played, "result")];
  return {
    kind,
    fixture: parts.filter(Boolean).join(" · "),
    headline: typeof name === "string" ? cutShort(name) : "Series",
    finished: false,
  };
}

function summaryOf(code, { snapshot, series, changedAt, deleted }) {
  if (deleted || (!series && isErased(snapshot))) return { code, seen: null };
  const { publisherId, seq } = series ?? snapshot;
  const seen = series ? seriesSeen(series) : matchSeen(snapshot);
  return { code, seen: { publisherId, seq, changedAt, ...seen } };
}

/** The matches and series that this device has followed. `view.value` lists them, the last one watched first. */
export function createFollowedMatches({ api, storage }) {
  // Not through the saver: a viewer has nothing to lose, and must not be asked before leaving.
  const saved = createSavedValue({ storage, key: KEY, ...stored });
  const isIn = (list, code) => list.some((each) => each.code === code);
  const without = (code, list) => list.filter((each) => each.code !== code);

  async function update({ code, seen }) {
    const { body, ageMs = 0 } = await api.read(code).catch(() => ({}));
    const series = isSeries(body) ? body : null;
    const snapshot = series ? null : readSnapshot(body);
    const latest = series ?? snapshot;
    const deleted = !latest && body?.deleted;
    if (!deleted && !(latest && supersedes(latest, seen))) return;
    const summary = summaryOf(code, { snapshot, series, deleted, changedAt: Date.now() - ageMs });
    const isOlder = (each) =>
      each.code === code && (deleted || (each.seen && supersedes(latest, each.seen)));
    saved.change((list) => list.map((each) => (isOlder(each) ? summary : each)));
  }

  async function refresh(isDue) {
    await saved.sync();
    const { value: list } = saved.view.getState();
    if (api) await Promise.all(list.filter(({ seen }) => seen && isDue(seen)).map(update));
  }

  return {
    view: saved.view,
    otherTabWrote: (key) => key === KEY && saved.sync(),
    remove: (code) => saved.change((list) => without(code, list)),

    /** Takes a follower's view. */
    note(code, view) {
      if (!view.snapshot && !view.series) return;
      const summary = summaryOf(code, view);
      // A cup's matches are found through it, and would push all else off the list.
      const isInListedSeries = (list) => !isIn(list, code) && isIn(list, view.snapshot?.seriesCode);
      saved.change((list) =>
        isInListedSeries(list) ? list : [summary, ...without(code, list)].slice(0, MOST)
      );
    },

    /** Reads the list, and keeps its scores fresh until the function that it returns is called. */
    keepFresh() {
      refresh(mayHaveMoved);
      const stopWaking = onWake(() => refresh(mayHaveMoved));
      const poller = setInterval(refresh, POLL_MS, isInPlay);
      return () => {
        stopWaking();
        clearInterval(poller);
      };
    },
  };
}
