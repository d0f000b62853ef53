import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { MATCH } from "../storage/keys.js";

const KEY = "series-index";
const FORMAT = 1;
const SAVE_DELAY_MS = 1000;

const seriesName = z.string().nullable();
const storedIndex = z.object({
  format: z.literal(FORMAT),
  names: z.array(z.tuple([z.string(), seriesName])),
});
const storedMatch = z
  .object({ series: seriesName.optional(), filing: z.any().optional() })
  .transform(({ series, filing }) => ({ series: filing?.name ?? series }));

function parsed(schema, text) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/**
 * Which series each match is in, so that Home can group matches without reading them. It is only a
 * copy of what the matches say: whatever it lacks is read from them again.
 *
 * `view` holds `names`, a Map of match id to series name or null, and `status`: "loading",
 * "partial" while matches are being read, then "ready" or "failed".
 */
export function createSeriesIndex(storage) {
  const view = createStore(() => ({ status: "loading", names: new Map() }));
  const names = () => view.getState().names;
  let timer;

  async function save() {
    clearTimeout(timer);
    const text = names().size > 0 ? JSON.stringify({ format: FORMAT, names: [...names()] }) : null;
    // A copy that is out of date is worse than none.
    await storage.write(KEY, text).catch(() => storage.remove(KEY).catch(() => {}));
  }

  /** Takes in what a match says, whenever one is saved or read. */
  function note({ id, match, deleted }) {
    const old = names().get(id);
    if (!deleted && (!match || (match.filing?.name ?? null) === old)) return;
    const changed = new Map(names());
    if (deleted) changed.delete(id);
    else changed.set(id, match.filing?.name ?? null);
    view.setState({ names: changed });
    if (!old && !match?.filing) return;
    clearTimeout(timer);
    // A new match would be found at the next launch anyway, so a run of them shares one write.
    if (old === undefined) timer = setTimeout(save, SAVE_DELAY_MS);
    else save();
  }

  /** What was noted meanwhile is newer than what was `found`. */
  const adopt = (found, status) =>
    view.setState({ status, names: new Map([...found, ...names()]) });

  async function sync() {
    try {
      const [text, ids] = await Promise.all([storage.read(KEY), storage.namesUnder(MATCH)]);
      const stored = new Map(parsed(storedIndex, text)?.names);
      const kept = ids.filter((id) => stored.has(id)).map((id) => [id, stored.get(id)]);
      adopt(kept, kept.length < ids.length ? "partial" : "ready");
      const found = [];
      for (const id of ids.filter((each) => !stored.has(each))) {
        found.push([id, parsed(storedMatch, await storage.read(MATCH + id))?.series ?? null]);
      }
      if (found.length > 0) adopt(found, "ready");
      if (found.length > 0 || kept.length < stored.size) await save();
    } catch {
      view.setState({ status: "failed" });
    }
  }

  return { view, note, sync };
}
