import * as v from "valibot";
import { CHANNELS, MATCH, UNSENT } from "./keys.js";
import { versionedJson } from "./versionedJson.js";

const storedChannels = versionedJson({
  format: 1,
  schema: v.array(v.object({ code: v.string(), publishToken: v.string() })),
  initial: [],
});

/**
 * What the server lacks. On disk, a mark for each match with an unsent change, and
 * each match's channels (a code and its token) until they are erased. It holds no snapshots,
 * since the latest one can always be made from the match.
 */
export function createOutbox({ storage, saver }) {
  const marked = new Set();
  const channelLists = new Map();

  /** Apart from the match, so that they outlast its deletion or damage with no further write. */
  async function channelList(id) {
    if (!channelLists.has(id)) {
      channelLists.set(id, saver.keep({ key: CHANNELS + id, ...storedChannels }));
    }
    const list = channelLists.get(id);
    if (!list.stored()) await list.sync();
    return list;
  }

  async function changeChannels(id, channelsFor) {
    const list = await channelList(id);
    list.change(channelsFor);
    await list.flush();
  }

  return {
    /** From earlier runs too: the ids of the matches that are `deleted`, `unsent` and `shared`. */
    async list() {
      const [unsent, withChannels, matches] = await Promise.all(
        [UNSENT, CHANNELS, MATCH].map(async (prefix) =>
          (await storage.namesUnder(prefix)).sort().reverse()
        )
      );
      unsent.forEach((id) => marked.add(id));
      const stored = new Set(matches);
      return {
        unsent,
        deleted: withChannels.filter((id) => !stored.has(id)),
        shared: withChannels.filter((id) => stored.has(id)),
      };
    },

    isUnsent: (id) => marked.has(id),

    /** Call before the match is written, so that a crash in between loses no update. */
    async markUnsent(id) {
      if (marked.has(id)) return;
      await storage.write(UNSENT + id, "1");
      marked.add(id);
    },

    async markSent(id) {
      // A mark that stays behind costs one resend.
      if (marked.delete(id)) await storage.remove(UNSENT + id).catch(() => {});
    },

    async channelsOf(id) {
      const { status, value } = (await channelList(id)).view.getState();
      if (status === "failed") throw new Error("The match's channels could not be read.");
      return value;
    },

    noteChannel: (id, { code, publishToken }) =>
      changeChannels(
        id,
        (channels) =>
          channels.every((known) => known.publishToken !== publishToken) && [
            ...channels,
            { code, publishToken },
          ]
      ),

    forgetChannel: (id, { publishToken }) =>
      changeChannels(id, (channels) =>
        channels.filter((known) => known.publishToken !== publishToken)
      ),
  };
}
