import { getRandomBytes } from "expo-crypto";
import { v4, v7 } from "uuid";
import { CODE_LENGTH, codeFromBytes } from "../../core/live/code.js";

// All from getRandomBytes, because browsers withhold randomUUID from plain http pages.

export const newId = () => v4({ random: getRandomBytes(16) });

/** Sorts by time, so the list of matches is ordered by its keys without reading any match. */
export const newMatchId = (msecs) => v7({ msecs, random: getRandomBytes(16) });

/** 128 random bits, for a publish token or a hand-over key. */
export const newSecret = () =>
  Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, "0")).join("");

/** A code and its token, with nothing published under them yet. */
export const newChannel = () => ({
  code: codeFromBytes(getRandomBytes(CODE_LENGTH)),
  publishToken: newSecret(),
  publishedSeq: 0,
  publishRefused: false,
  handOverKey: null,
});
