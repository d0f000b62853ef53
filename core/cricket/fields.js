// Each reader turns what was typed into `{ value }` or `{ error }`.
import { countGraphemes } from "unicode-segmenter/grapheme";
import { LIMITS, isWithin, limitText } from "./limits.js";

const DIGIT = /\p{Nd}/u;
const VISIBLE = /[\p{L}\p{N}\p{P}\p{S}]/u;
// A letter can carry any number of marks, so a name also has a limit in UTF-16 units.
const MOST_NAME_UNITS = 400;

/** Unicode lays each script's digits out in a run from zero to nine. */
function digitValue(digit) {
  const point = digit.codePointAt(0);
  let zero = point;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return (point - zero) % 10;
}

export const withLatinDigits = (text) => text.replace(/\p{Nd}/gu, digitValue);

export function readNumber(text, limit) {
  const digits = withLatinDigits(text.trim());
  const value = /^\d+$/.test(digits) ? Number(digits) : NaN;
  return isWithin(value, limit) ? { value } : { error: limitText(limit) };
}

/** A name's length is in letters as a reader sees them, whatever the script. */
export function readName(text) {
  const value = text
    .normalize("NFC")
    .replace(/[\s\p{Cc}\u200b]+/gu, " ")
    .trim();
  const fits =
    value.length <= MOST_NAME_UNITS &&
    VISIBLE.test(value) &&
    isWithin(countGraphemes(value), LIMITS.name);
  return fits ? { value } : { error: limitText(LIMITS.name) };
}

/** The same for names that differ only in letter case or spaces. */
export const nameKey = (name) => name.replace(/\s/g, "").toUpperCase().toLowerCase();

export function readTeamNames(textA, textB) {
  const A = readName(textA);
  const B = readName(textB);
  const same = A.value && B.value && nameKey(A.value) === nameKey(B.value);
  return { A, B: same ? { error: "The two teams need different names." } : B };
}
