// The part of a stored match that says whether and where it is published. See docs/storage.md.
import { z } from "zod";

const count = z.int().min(0);
const textOrNull = z.string().nullable();

export const sharingFields = {
  publisherId: z.string(),
  code: textOrNull,
  publishToken: textOrNull,
  publishedSeq: count,
  publishRefused: z.boolean(),
  shownCode: textOrNull,
  nextCode: textOrNull,
  handOverKey: textOrNull,
  unsentBallSeqs: z.array(count).nullable(),
  lastActionSeq: count.default(0),
  moved: z.object({ unsentBalls: count, unsentChanges: z.boolean().default(false) }).nullable(),
};

/** All of those but `publisherId`, for a match that stays on the device. */
export const UNSHARED = {
  code: null,
  publishToken: null,
  publishedSeq: 0,
  publishRefused: false,
  shownCode: null,
  nextCode: null,
  handOverKey: null,
  unsentBallSeqs: null,
  lastActionSeq: 0,
  moved: null,
};

/** Whether this device publishes the match. */
export const isShared = (match) => Boolean(match?.publishToken);

/** Format 1 gave every match a code. Only one whose Share screen was opened stays shared. */
export function sharingFromFormat1(stored) {
  const { publisherId, code, publishToken, publishedSeq, publishRefused, sharedCode } = stored;
  const published = { code, publishToken, publishedSeq, publishRefused, shownCode: sharedCode };
  return { publisherId, ...UNSHARED, ...(sharedCode && published) };
}

/** The `{ code, publishToken }` in a match's stored text, however damaged the rest, or null. */
export function channelIn(text) {
  const [code, publishToken] = ["code", "publishToken"].map(
    (field) => new RegExp(`"${field}"\\s*:\\s*"(\\w+)"`).exec(text)?.[1]
  );
  return code && publishToken ? { code, publishToken } : null;
}
