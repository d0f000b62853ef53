import { withLatinDigits } from "../cricket/fields.js";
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

export const seriesInvitation = ({ name, code, link }) =>
  [isolateRtl(`Follow ${name} live.`), `Code: ${code}`, link].filter(Boolean).join("\n");

const SIX = "([A-Z\\d]{3}[ -]?[A-Z\\d]{3})(?![A-Z\\d])";
const WORD = "(?:^|[^A-Z\\d])";
const AFTER_CODE = `${WORD}CODE(?: IS| HAI)?`;

/** Where a message may have its code, the surest first. A word such as "please" would pass as one. */
const MENTIONS = [
  new RegExp(`(?:/WATCH/|${AFTER_CODE}:[^A-Z\\d]*)${SIX}`, "gi"),
  new RegExp(`${WORD}(?=[A-Z]*\\d)([A-Z\\d]{6})(?![A-Z\\d])`, "gi"),
  new RegExp(`${AFTER_CODE}[^A-Z\\d]+((?:[A-Z\\d][ .-]*){6})(?![A-Z\\d])`, "gi"),
  /(?:^|[^A-Za-z\d])([A-Z\d]{3}[ -]?[A-Z\d]{3})(?![A-Za-z\d])/g,
];

const bare = (text) => text.replace(/[^\p{L}\p{N}]/gu, "").toUpperCase();

/** Reads a typed code, or a link or message with one in it, into `{ value }` or `{ error }`. */
export function readCode(typed) {
  const text = withLatinDigits(typed.normalize("NFKC"))
    .replace(/\p{Cf}/gu, "")
    .replace(/\p{Pd}/gu, "-");
  // Team names come first in an invitation and could hold anything, so the last mention wins.
  const mentioned = MENTIONS.flatMap((mention) =>
    [...text.matchAll(mention)].reverse().map(([, code]) => code)
  );
  const candidates = [text, ...mentioned].map(bare).filter(({ length }) => length <= CODE_LENGTH);
  const value = candidates.find((candidate) => CODE_PATTERN.test(candidate));
  if (value) return { value };
  if (/[OI01]/.test(candidates.join(""))) return { error: "A code never has O, I, 0 or 1." };
  return { error: "A code is 6 letters or numbers, like KQ7M2X." };
}
