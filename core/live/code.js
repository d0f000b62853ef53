import { isolateRtl } from "../text/bidi.js";

/** A–Z and 2–9 without O and I: 32 symbols, so a random byte picks one evenly. */
const ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789";

export const CODE_LENGTH = 6;
export const CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${CODE_LENGTH}}$`);

export const codeFromBytes = (bytes) =>
  Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join("");

export const watchPath = (code) => `/watch/${code}`;

/** The message that passes a match on. `result` is its resultMessage, once it is over. */
export function invitation({ teams, code, link, result }) {
  const lead = result
    ? `${result}\n\nSee the full scorecard.`
    : `Follow ${teams.A} v ${teams.B} live.`;
  return [isolateRtl(lead), `Match code: ${code}`, link].filter(Boolean).join("\n");
}

// Team names come first in an invitation and could hold anything, so the last mention wins.
const MENTION = /(?:\/WATCH\/|CODE:[\s*_~`"“]*)([A-Z0-9]{3}-?[A-Z0-9]{3})(?![A-Z0-9])/g;
// Without what a chat puts around a code: quotes, brackets, a full stop or marks for bold.
const UNWRAPPED = /[\p{L}\p{N}](?:.*[\p{L}\p{N}])?/u;

/** Reads a typed code, or a pasted link or invitation, into `{ value }` or `{ error }`. */
export function readCode(text) {
  const upper = text.normalize("NFKC").toUpperCase();
  const mentioned = [...upper.matchAll(MENTION)].at(-1)?.[1];
  const value = (mentioned ?? upper).replace(/[\s\p{Pd}\p{Cf}]/gu, "").match(UNWRAPPED)?.[0] ?? "";
  if (CODE_PATTERN.test(value)) return { value };
  if (value.length <= CODE_LENGTH && /[OI01]/.test(value)) {
    return { error: "Codes never hold O, I, 0 or 1." };
  }
  return { error: "A code is six characters from A–Z and 2–9." };
}
