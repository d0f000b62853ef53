// The part of a stored match that is this device's alone, and never travels.
// See docs/developers/storage.md.
import * as v from "valibot";
import { count } from "../schemas.js";
import { stateSchema } from "./history.js";

const textOrNull = v.nullable(v.string());

const channel = v.object({
  code: v.string(),
  publishToken: v.string(),
  posted: v.boolean(),
  refused: v.boolean(),
  handOverKey: textOrNull,
  wasOffered: v.boolean(),
  cameBack: v.boolean(),
  isMember: v.boolean(),
  spareAt: v.nullable(stateSchema),
});

const unsent = v.object({ balls: count, undone: count, others: v.boolean() });

export const deviceStateSchema = v.object({
  seq: count,
  channel: v.nullable(channel),
  publisher: v.nullable(v.object({ id: v.string(), secret: textOrNull })),
  shownCode: textOrNull,
  handedOver: v.nullable(v.object({ lastCode: textOrNull, unsent: v.nullable(unsent) })),
  follows: v.nullable(v.object({ id: v.string(), shares: v.nullable(v.boolean()) })),
  nextCode: textOrNull,
  rivals: v.array(v.string()),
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
