import { getRandomBytes } from "expo-crypto";
import { v4, v7 } from "uuid";
import { CODE_LENGTH, codeFromBytes } from "../../core/live/code.js";
import { publisherIdOf } from "../../core/live/publisherId.js";

// All from getRandomBytes, because browsers withhold randomUUID from plain http pages.

const randomHex = (bytes) =>
  Array.from(getRandomBytes(bytes), (byte) => byte.toString(16).padStart(2, "0")).join("");

export const newId = () => v4({ random: getRandomBytes(16) });

/** Sorts by time, so the list of matches is ordered by its keys without reading any match. */
export const newMatchId = (msecs) => v7({ msecs, random: getRandomBytes(16) });

/** The name of a line in a history (core/record/history.js). */
export const newLine = () => randomHex(6);

/** 128 random bits, for a token, a key or a publisher's secret. */
export const newSecret = () => randomHex(16);

/** A code, its token, and who publishes under it. */
export function newChannel() {
  const secret = newSecret();
  return {
    code: codeFromBytes(getRandomBytes(CODE_LENGTH)),
    publishToken: newSecret(),
    publisher: { id: publisherIdOf(secret), secret },
  };
}
