import * as v from "valibot";
import { integer } from "../../../core/schemas.js";
import { versionedJson } from "../storage/versionedJson.js";

// As long as the server keeps a record.
const KEPT_MS = 30 * 24 * 60 * 60 * 1000;
const CHECK_MS = 30 * 60 * 1000;
const JOB = "retired:";
const ANSWERS = [204, 401, 403, 404, 410];

const stored = versionedJson({
  format: 1,
  schema: v.array(v.object({ code: v.string(), publishToken: v.string(), at: integer() })),
  initial: [],
});

const isKept = ({ at }) => Date.now() - at < KEPT_MS;
const jobOf = ({ publishToken }) => JOB + publishToken;

/**
 * The codes that this device has deleted or handed over. A server that is restored from a backup can
 * show such a record again, and then only its old token can erase it.
 */
export function createRetiredChannels({ api, saver }) {
  const saved = saver.keep({ key: "retired", ...stored });
  const checkedAt = new Map();
  const channels = () => saved.view.getState().value;

  return {
    async sync() {
      await saved.sync();
      saved.change((all) => !all.every(isKept) && all.filter(isKept));
    },

    /** `isSettled` says that the server has just been seen to hold nothing under its token. */
    async add({ code, publishToken }, { isSettled }) {
      const channel = { code, publishToken, at: Date.now() };
      if (isSettled) checkedAt.set(jobOf(channel), channel.at);
      saved.change((all) => [...all.filter((each) => jobOf(each) !== jobOf(channel)), channel]);
      await saved.flush();
    },

    /** A job for the send queue for each channel that is due a check. */
    due: () =>
      channels()
        .filter(isKept)
        .map(jobOf)
        .filter((job) => !(Math.abs(Date.now() - checkedAt.get(job)) < CHECK_MS)),

    isJob: (id) => id.startsWith(JOB),

    /** Resolves to an outcome for the send queue. */
    async attempt(job) {
      const channel = channels().find((each) => jobOf(each) === job);
      if (!channel) return {};
      const { code, publishToken } = channel;
      const found = await api.check(code, publishToken);
      const reply = found.status === 200 ? await api.remove(code, publishToken) : found;
      if (!ANSWERS.includes(reply.status))
        return { state: "busy", retryAfterMs: reply.retryAfterMs };
      checkedAt.set(job, Date.now());
      return { counted: [403, 404].includes(reply.status) };
    },
  };
}
