// Reads one line of a list of names.
import { readNumber } from "../cricket/fields.js";

export const BETWEEN_NAMES = /[,;|\t،؛、，；]/;
const NUMBER =
  /^(?:[([#]?\p{Nd}{1,2}(?:\ufe0f?\u20e3|\s*[.)\]:\-–—।۔．、）]+|(?=[\s,;]|\p{Lu}\p{Ll}|$))|[🔟\p{No}]|\(?[a-z]\))/u;
const NEXT_NUMBER = /\s(?=\p{Nd}{1,2}[.)]\s*\p{L})/u;
const BULLET = /^(?:\*(?!.*\*)|\*\s|[-–—•·◦‣⁃>+\p{So}])/u;
const FRAMED = /^[*_\p{So}].*[*_\p{So}\ufe0f]$/u;
// "Playing XI:", "Tigers: Ravi, Amit" or "[6/1, 9:14] Asha: Ravi".
const LEAD_IN = /^.*[:：](?!\p{Nd}{2})-?/u;
const ROLES = String.raw`(?:(?:c|vc|wk|capt|captain|(?:wicket[ -]?)?keeper|batter|batsman|bowler|all[ -]?rounder)[\s.&/,+]*)+`;
const ROLE_IN_BRACKETS = new RegExp(String.raw`[([]${ROLES}[)\]]`, "gi");
const ROLE_AT_THE_END = new RegExp(
  String.raw`(?<=\p{L}\p{M}*)(?:,(?! ?c$)|:| [-–—])\s*${ROLES}$`,
  "iu"
);
const PHONE_NUMBER = /(?:: ?)?\(?\+?\p{Nd}(?:[ -]?\p{Nd}){8,}\)?/gu;
const STRUCK_OUT = /~[^\s~](?:[^~]*[^\s~,])?~/g;
const ORNAMENT = /[\s"“”@\-–—•·◦‣⁃>+†:\p{So}\p{Sk}\ufe0f]/u;
const LAST_PAIR = /(?:^|\s)(?:and|&)\s/i;
const LAST_STOP = /(?<=\p{L}{3})\.$/u;
const WORDY = /[\p{L}\p{N}]/u;
const ONE = { min: 1, max: 1 };

const withoutEmphasis = (text) => text.replace(/[*~`]|(?<![\p{L}\p{N}])_|_(?![\p{L}\p{N}])/gu, "");

function bareName(text) {
  const letters = [...text.replace(/\u200d(?=\p{So})/gu, "")];
  while (ORNAMENT.test(letters[0] ?? "")) letters.shift();
  while (ORNAMENT.test(letters.at(-1) ?? "")) letters.pop();
  const name = letters.join("");
  return NUMBER.test(name) ? bareName(name.replace(NUMBER, "")) : name;
}

function namesIn(text) {
  const parts = text.split(BETWEEN_NAMES).flatMap((part) => part.split(NEXT_NUMBER));
  if (parts.length > 1) parts.push(...parts.pop().replace(LAST_STOP, "").split(LAST_PAIR));
  return parts.map(bareName).filter((name) => WORDY.test(name));
}

/**
 * - names, struckOut: its names, and those between tildes, as a chat marks who has dropped out
 * - leadIn: what comes before a colon
 * - isNumbered, isFirst, isBulleted, isFramed: whether it is set off by a number, by the number
 *   one, by a bullet or by ornament all round
 */
export function readLine(line) {
  const plain = withoutEmphasis(line.replace(STRUCK_OUT, ""))
    .replace(ROLE_IN_BRACKETS, "")
    .replace(PHONE_NUMBER, "")
    .trim()
    .replace(ROLE_AT_THE_END, "");
  const number = NUMBER.exec(plain)?.[0] ?? "";
  const isBulleted = BULLET.test(line);
  const isItem = (number || isBulleted) && !/[:：]-?[*_]*$/.test(line);
  const leadIn = isItem ? "" : (LEAD_IN.exec(plain)?.[0] ?? "");
  return {
    names: namesIn(plain.slice(leadIn.length)),
    struckOut: (line.match(STRUCK_OUT) ?? []).map(withoutEmphasis).flatMap(namesIn),
    leadIn: bareName(leadIn),
    isNumbered: Boolean(number),
    isFirst: !readNumber(number.replace(/\P{Nd}/gu, ""), ONE).error,
    isBulleted,
    isFramed: !number && FRAMED.test(line),
  };
}
