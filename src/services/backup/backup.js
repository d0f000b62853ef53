import pLimit from "p-limit";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import {
  MOST_BACKUP_BYTES,
  readBackup,
  readCopy,
  writeBackup,
} from "../../../core/record/backupText.js";
import { batchesOf, inSlices } from "../../utils/inSlices.js";
import { checked } from "../../../core/schemas.js";
import { createMerger, factsOf } from "./merger.js";

const BATCH = 100;

/** A match's own version, and then any that its user has yet to choose between. */
const copiesOf = ({ match, copyText }) => (match ? [copyText(), ...match.device.rivals] : null);

/**
 * Makes and opens backup files, one at a time. `companions` is all else that a whole backup holds,
 * by name: each has a `schema`, its `value()`, and `adopt(value)` to take in another's.
 * `upgraded()` resolves once what an earlier release stored is ready.
 *
 * The work outlasts the screen that began it, so `view` holds its `progress`,
 * `{ stage, done, total }`, and then its `report`, with any of:
 * - problem: that of a file that was refused, or "storage" when the device's failed
 * - merged: what merger.js says of each match of a file, as far as it was opened
 * - adopted: what each companion's `adopt` resolved to
 * - packed, unreadable: how many matches a backup holds, and how many it had to leave out
 */
export function createBackup({ matches, inbox, companions, upgraded }) {
  const view = createStore(() => ({ progress: null, report: null }));
  const mergeAll = createMerger({ matches, inbox });
  const inTurn = pLimit(1);
  const named = Object.entries(companions);
  const companionsSchema = v.partial(
    v.object(Object.fromEntries(named.map(([name, { schema }]) => [name, schema])))
  );

  const showing = (stage) => (count) => view.setState({ progress: { stage, ...count } });
  const reported = (work) =>
    inTurn(async () => {
      view.setState({ report: null });
      await upgraded();
      return work().finally(() => view.setState({ progress: null }));
    });

  async function readersOfAll() {
    const readers = [];
    for (const ids of batchesOf(await matches.allIds(), BATCH)) {
      // One text that the device cannot give must not cost the others in its batch.
      const singly = () => ids.map((id) => () => matches.read(id).catch(() => ({})));
      readers.push(...(await matches.readers(ids).catch(singly)));
    }
    return readers;
  }

  async function textOfAll() {
    const pack = async (read) => copiesOf(await read());
    const all = await inSlices(await readersOfAll(), pack, showing("packing"));
    const packed = all.filter(Boolean);
    const values = await Promise.all(named.map(async ([name, each]) => [name, await each.value()]));
    const text = writeBackup({ copies: packed.flat(), companions: Object.fromEntries(values) });
    if (text.length > MOST_BACKUP_BYTES) {
      view.setState({ report: { problem: "overfull" } });
      throw new RangeError("No device would open this backup.");
    }
    view.setState({ report: { packed: packed.length, unreadable: all.length - packed.length } });
    return text;
  }

  async function textOfMatch(id) {
    await upgraded();
    const copies = copiesOf(await matches.read(id));
    if (!copies) throw new Error("The match could not be read.");
    return writeBackup({ copies });
  }

  /** Resolves to a report. What is merged before the device's storage fails stays. */
  async function merge(arrivals, { before = async () => {}, ...options } = {}) {
    const merged = new Map();
    try {
      await before();
      await mergeAll(arrivals, merged, { ...options, onProgress: showing("merging") });
      return { merged: [...merged.values()] };
    } catch {
      return { merged: [...merged.values()], problem: "storage" };
    }
  }

  async function open({ size, text }) {
    if (size > MOST_BACKUP_BYTES) return { problem: "oversized" };
    const backup = await text().then(readBackup, () => ({ problem: "unopened" }));
    if (backup.problem) return backup;
    const theirs = checked(companionsSchema, backup.companions).value;
    if (!theirs) return { problem: "damaged" };
    const check = (packed) => factsOf(readCopy(packed));
    const arrivals = await inSlices(backup.copies, check, showing("checking"));
    const refused = arrivals.find(({ problem }) => problem);
    if (refused) return refused;

    const adopted = {};
    async function adoptCompanions() {
      for (const [name, value] of Object.entries(theirs))
        adopted[name] = await companions[name].adopt(value);
    }
    return { ...(await merge(arrivals, { before: adoptCompanions })), adopted };
  }

  return {
    view,
    textOfAll: () => reported(textOfAll),
    textOfMatch: (id) => inTurn(textOfMatch, id),

    /** Takes `{ size, text() }`, and never rejects. Nothing is stored until all of it is checked. */
    open: (file) => reported(async () => view.setState({ report: await open(file) })),

    /** Adds these matches of the last report, which were left out as they had been deleted here. */
    bringBack(ids) {
      const { merged = [] } = view.getState().report ?? {};
      const wanted = merged.filter(({ id, left }) => left && ids.includes(id));
      return reported(async () => {
        const report = await merge(
          wanted.flatMap(({ left }) => left),
          { evenIfDeleted: true }
        );
        const others = merged.filter(({ id }) => !report.merged.some((each) => each.id === id));
        view.setState({ report: { ...report, merged: [...others, ...report.merged] } });
      });
    },

    dismissReport: () => view.setState({ report: null }),
  };
}
