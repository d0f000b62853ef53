const UNSENT = "unsent:";
const DELETED = "deleted:";

/**
 * The publish queue on disk: a mark for each match with a change that the server lacks, and the
 * code and token of each deleted match until the server has been told. It holds no snapshots,
 * since the latest one can always be made from the match.
 */
export function createOutbox(storage) {
  const marked = new Set();
  const withdrawals = new Map();
  let listener = () => {};

  return {
    onNews: (callback) => (listener = callback),
    announce: (id) => listener(id),

    /** The ids of all that waits, from earlier runs too. */
    async waiting() {
      const ids = await Promise.all([storage.namesUnder(UNSENT), storage.namesUnder(DELETED)]);
      for (const id of ids[1]) {
        const text = await storage.read(DELETED + id);
        if (text) withdrawals.set(id, text);
      }
      return ids.flat().sort();
    },

    /** Call before the match is written, so that a crash in between loses no update. */
    async markUnsent(id) {
      if (marked.has(id)) return;
      await storage.write(UNSENT + id, "1");
      marked.add(id);
    },

    /** `{ code, publishToken }` if the match was deleted, else undefined. */
    withdrawalOf: (id) => withdrawals.has(id) && JSON.parse(withdrawals.get(id)),

    async withdraw({ id, code, publishToken }, erase) {
      const text = JSON.stringify({ format: 1, code, publishToken });
      const note = () => storage.write(DELETED + id, text);
      // The note goes first, unless storage is so full that the match must make room for it.
      const noted = await note().then(
        () => true,
        () => false
      );
      try {
        await erase();
      } catch (error) {
        await storage.remove(DELETED + id);
        throw error;
      }
      withdrawals.set(id, text);
      listener(id);
      if (!noted) await note().catch(() => {});
    },

    async settle(id, { withdrawn = false } = {}) {
      marked.delete(id);
      await storage.remove(UNSENT + id);
      if (!withdrawn) return;
      await storage.remove(DELETED + id);
      withdrawals.delete(id);
    },
  };
}
