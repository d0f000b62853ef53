import { z } from "zod";
import { versionedJson } from "../storage/versionedJson.js";

const schema = z.record(z.string(), z.object({ origin: z.string(), versions: z.array(z.int()) }));

/** Each match's lineage (core/record/backupMerge.js), by its id. It is read only for a backup. */
export function createLineages(saver) {
  const saved = saver.keep({
    key: "lineages",
    ...versionedJson({ format: 1, schema, initial: {} }),
  });
  let noted = {};

  async function change(lineagesFor) {
    saved.change(lineagesFor);
    await saved.flush();
  }

  return {
    async load() {
      await saved.sync();
      if (saved.view.getState().status === "failed") throw new Error("No lineage could be read.");
    },
    of: (id) => noted[id] ?? saved.view.getState().value[id] ?? { origin: id, versions: [] },

    /** Held until `save`, so that a whole backup costs one write. */
    note: (id, lineage) => void (noted[id] = lineage),
    async save() {
      const batch = noted;
      noted = {};
      await change((old) => ({ ...old, ...batch }));
    },

    /** Drops the lineage of deleted matches, which would not fit one that an older file brings back. */
    keepOnly: (ids) =>
      change((old) => {
        const kept = ids.filter((id) => old[id]).map((id) => [id, old[id]]);
        return kept.length < Object.keys(old).length && Object.fromEntries(kept);
      }),
  };
}
