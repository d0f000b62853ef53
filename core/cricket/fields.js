// Each reader turns what was typed into `{ value }` or `{ error }`.
import { LIMITS, isWithin, limitText } from "./setup.js";

const DIGIT = /\p{Nd}/u;
const VISIBLE = /[\p{L}\p{N}\p{P}\p{S}]/u;

/** Unicode lays each script's digits out in a run from zero to nine. */
function digitValue(digit) {
  const point = digit.codePointAt(0);
  let zero = point;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return (point - zero) % 10;
}

export function readNumber(text, limit) {
  const digits = text.trim().replace(/\p{Nd}/gu, digitValue);
  const value = /^\d+$/.test(digits) ? Number(digits) : NaN;
  return isWithin(value, limit) ? { value } : { error: limitText(limit) };
}

export function readName(text) {
  const value = text
    .normalize("NFC")
    .replace(/[\s\p{Cc}\u200b]+/gu, " ")
    .trim();
  const fits = VISIBLE.test(value) && isWithin([...value].length, LIMITS.name);
  return fits ? { value } : { error: limitText(LIMITS.name) };
}

export function readTeamNames(textA, textB) {
  const A = readName(textA);
  const B = readName(textB);
  const same = A.value && A.value.toLowerCase() === B.value?.toLowerCase();
  return { A, B: same ? { error: "The two teams need different names." } : B };
}
