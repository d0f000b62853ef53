import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { compareCopies, contentOf, joinedLineage } from "../../../core/record/backupMerge.js";
import {
  MOST_BACKUP_BYTES,
  packCopy,
  readBackup,
  unpackCopy,
  writeBackup,
} from "../../../core/record/backupText.js";
import { inSlices } from "../../utils/inSlices.js";
import { newMatchId } from "../identity.js";
import { createLineages } from "./lineages.js";

/**
 * Makes and opens backup files, one at a time. The work outlasts the screen that began it, so
 * `view` holds its `progress`, `{ stage, done, total }`, and then its `report`, with any of:
 * - problem: that of a file that was refused, or "storage" when the device's failed
 * - merged: `{ verdict, teams }` for each match of a file, as far as it was opened
 * - packed, unreadable: how many matches a backup holds, and how many it had to leave out
 */
export function createBackup({ saver, matches, people }) {
  const view = createStore(() => ({ progress: null, report: null }));
  const lineages = createLineages(saver);
  const inTurn = pLimit(1);

  const showing = (stage) => (count) => view.setState({ progress: { stage, ...count } });
  const reported = (work) =>
    inTurn(() => {
      view.setState({ report: null });
      return work().finally(() => view.setState({ progress: null }));
    });

  async function listMatches() {
    await Promise.all([matches.refresh(), lineages.load()]);
    const { status, ids } = matches.view.getState();
    if (status !== "ready") throw new Error("The matches could not be listed.");
    return ids;
  }

  /** Null for a match that cannot be read. */
  async function readCopy(id) {
    const { match } = await matches.read(id);
    return match ? { match, ...lineages.of(id) } : null;
  }

  async function pack(id) {
    const copy = await readCopy(id).catch(() => null);
    if (!copy) return null;
    lineages.note(id, joinedLineage(copy));
    return packCopy({ ...copy, ...lineages.of(id) });
  }

  async function textOfAll() {
    const ids = await listMatches();
    const copies = (await inSlices(ids, pack, showing("packing"))).filter(Boolean);
    const text = writeBackup({ copies, forgotten: people.forgotten() });
    if (text.length > MOST_BACKUP_BYTES) {
      view.setState({ report: { problem: "overfull" } });
      throw new RangeError("No device would open this backup.");
    }
    await lineages.save();
    view.setState({ report: { packed: copies.length, unreadable: ids.length - copies.length } });
    return text;
  }

  async function textOfMatch(id) {
    await lineages.load();
    const copy = await pack(id);
    if (!copy) throw new Error("The match could not be read.");
    await lineages.save();
    return writeBackup({ copies: [copy] });
  }

  /** It keeps its code, so its viewers see the change. False if it has just been changed here. */
  async function replace(held, offered) {
    const saved = matches.open(held.id);
    await saved.sync();
    saved.update(({ updatedAt }) => updatedAt === held.updatedAt && contentOf(offered));
    await saved.flush();
    const { match, unsaved } = saved.view.getState();
    if (unsaved) throw new Error("The match could not be saved.");
    return match?.updatedAt === offered.updatedAt;
  }

  /** `kin` lists the ids of the device's matches with the same origin, and gains any that is added. */
  async function merge(offered, kin) {
    const held = (await Promise.all(kin.map(readCopy))).filter(Boolean);
    const { verdict, copy, match = offered.match } = compareCopies(offered, held);
    if (verdict === "newer" && !(await replace(copy.match, match))) return merge(offered, kin);
    if (copy) {
      lineages.note(copy.match.id, joinedLineage(copy, offered));
    } else {
      const id = kin.includes(match.id) ? newMatchId(match.createdAt) : match.id;
      lineages.note(id, joinedLineage(offered));
      // Only its lineage ties such a copy to its origin, so that has to reach the disk first.
      if (id !== offered.origin) await lineages.save();
      kin.push(await matches.add({ ...match, id }));
      lineages.note(kin.at(-1), joinedLineage(offered));
    }
    return { verdict, teams: match.setup.teams };
  }

  async function mergeAll(copies, onMerged) {
    const ids = await listMatches();
    await lineages.keepOnly(ids);
    const kinByOrigin = {};
    const kinOf = ({ origin }) => (kinByOrigin[origin] ??= []);
    ids.forEach((id) => kinOf(lineages.of(id)).push(id));
    const heldBefore = new Set(Object.keys(kinByOrigin));
    async function mergeOne(packed) {
      const merged = await merge(unpackCopy(packed), kinOf(packed));
      // Two rivals in one file are both simply new to a device that had neither.
      onMerged(heldBefore.has(packed.origin) ? merged : { ...merged, verdict: "new" });
    }
    await inSlices(copies, mergeOne, showing("merging")).finally(lineages.save);
  }

  async function open({ size, text }) {
    if (size > MOST_BACKUP_BYTES) return { problem: "oversized" };
    const backup = await text().then(readBackup, () => ({ problem: "unopened" }));
    if (backup.problem) return backup;
    const check = (packed) => unpackCopy(packed).problem;
    const problem = (await inSlices(backup.copies, check, showing("checking"))).find(Boolean);
    if (problem) return { problem };

    const merged = [];
    await people.adoptForgotten(backup.forgotten);
    return mergeAll(backup.copies, (one) => merged.push(one)).then(
      () => ({ merged }),
      () => ({ merged, problem: "storage" })
    );
  }

  return {
    view,
    textOfAll: () => reported(textOfAll),
    textOfMatch: (id) => inTurn(textOfMatch, id),

    /** Takes `{ size, text() }`, and never rejects. Nothing is stored until all of it is checked. */
    open: (file) => reported(async () => view.setState({ report: await open(file) })),
    dismissReport: () => view.setState({ report: null }),
  };
}
