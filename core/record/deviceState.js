// The part of a stored match that is this device's alone, and never travels. See docs/storage.md.
import { z } from "zod";
import { historySchema } from "./history.js";

const count = z.int().min(0);
const textOrNull = z.string().nullable();

const channel = z.object({
  code: z.string(),
  publishToken: z.string(),
  posted: z.boolean(),
  refused: z.boolean(),
  handOverKey: textOrNull,
  wasOffered: z.boolean(),
  cameBack: z.boolean(),
  isMember: z.boolean(),
  spareAt: historySchema.element.nullable(),
});

const unsent = z.object({ balls: count, undone: count, others: z.boolean() });

export const deviceStateSchema = z.object({
  seq: count,
  channel: channel.nullable(),
  publisher: z.object({ id: z.string(), secret: textOrNull }).nullable(),
  shownCode: textOrNull,
  handedOver: z.object({ lastCode: textOrNull, unsent: unsent.nullable() }).nullable(),
  follows: z.object({ id: z.string(), shares: z.boolean().nullable() }).nullable(),
  nextCode: textOrNull,
  rivals: z.array(z.string()),
});

/** Of a match that has just been made here, or has just arrived. */
export const NEW_DEVICE_STATE = {
  seq: 0,
  channel: null,
  publisher: null,
  shownCode: null,
  handedOver: null,
  follows: null,
  nextCode: null,
  rivals: [],
};

/** A code and its token, with nothing published under them yet. */
export const blankChannel = ({ code, publishToken }) => ({
  code,
  publishToken,
  posted: false,
  refused: false,
  handOverKey: null,
  wasOffered: false,
  cameBack: false,
  isMember: false,
  spareAt: null,
});

/** The `{ code, publishToken }` in a match's stored text, however damaged the rest, or null. */
export function channelIn(text) {
  const [code, publishToken] = ["code", "publishToken"].map(
    (field) => new RegExp(`"${field}"\\s*:\\s*"(\\w+)"`).exec(text)?.[1]
  );
  return code && publishToken ? { code, publishToken } : null;
}
