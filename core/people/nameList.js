// Reads a list of names as people send them in chats.
import { readName, readNumber } from "../cricket/fields.js";

const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const BETWEEN_NAMES = /[,;|\t،؛、，；]/;
// Chat apps wrap mentions and numbers in direction marks. Joiners belong to words, and stay.
const UNSEEN = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const NUMBER =
  /^(?:[([#]?\p{Nd}{1,2}(?:\ufe0f?\u20e3|\s*[.)\]:\-–—।۔．、）]+|(?=[\s,;]|\p{Lu}\p{Ll}|$))|[🔟\p{No}])/u;
const NEXT_NUMBER = /\s(?=\p{Nd}{1,2}[.)]\s*\p{L})/u;
const BULLET = /^(?:\*(?!.*\*)|\*\s|[-–—•·◦‣⁃>+\p{So}])/u;
const FRAMED = /^[*_\p{So}].*[*_\p{So}\ufe0f]$/u;
// "Playing XI:", "Tigers: Ravi, Amit" or "[6/1, 9:14] Asha: Ravi".
const LEAD_IN = /^.*[:：](?!\p{Nd}{2})-?/u;
const ROLE = /\s*[([](?:(?:c|vc|wk|capt|captain|keeper)[\s.&/,+]*)+[)\]]/gi;
const ORNAMENT = /[\s"“”@\-–—•·◦‣⁃>+†:\p{So}\p{Sk}\ufe0f]/u;
const LAST_PAIR = /(?:^|\s)(?:and|&)\s/i;
const WORDY = /[\p{L}\p{N}]/u;

const ONE = { min: 1, max: 1 };
const MOST_LIST_CHARACTERS = 4000;

export const hasLineEnd = (text) => LINE_END.test(text);
export const hasSeparator = (text) => hasLineEnd(text) || BETWEEN_NAMES.test(text);

const withoutEmphasis = (text) => text.replace(/[*~`]|(?<![\p{L}\p{N}])_|_(?![\p{L}\p{N}])/gu, "");

function bareName(text) {
  const letters = [...text.replace(/\u200d(?=\p{So})/gu, "")];
  while (ORNAMENT.test(letters[0] ?? "")) letters.shift();
  while (ORNAMENT.test(letters.at(-1) ?? "")) letters.pop();
  const name = letters.join("");
  return NUMBER.test(name) ? bareName(name.replace(NUMBER, "")) : name;
}

/** A line's `names`, and how it is set off: by a `number`, by a bullet or by ornament all round. */
function readLine(line) {
  const plain = withoutEmphasis(line).replace(ROLE, "").trim();
  const number = NUMBER.exec(plain)?.[0];
  const isBulleted = BULLET.test(line);
  const listed =
    (number || isBulleted) && !/[:：]$/.test(plain) ? plain : plain.replace(LEAD_IN, "");
  const parts = listed.split(BETWEEN_NAMES).flatMap((part) => part.split(NEXT_NUMBER));
  if (parts.length > 1)
    parts.push(
      ...parts
        .pop()
        .replace(/(?<=\p{L}{3})\.$/u, "")
        .split(LAST_PAIR)
    );
  const names = parts.map(bareName).filter((name) => WORDY.test(name));
  return { names, number, isBulleted, isFramed: !number && FRAMED.test(line) };
}

const isFirst = ({ number }) => readNumber(/\p{Nd}+/u.exec(number)?.[0] ?? "", ONE).value;

/** Leaves out a heading, and the chat before numbered or bulleted lines or after a gap below them. */
function listedLines(all) {
  const [top, ...rest] = all.filter(({ names }) => names.length > 0);
  const hasHeading = top?.isFramed && rest.length > 1 && !rest.some(({ isFramed }) => isFramed);
  const lines = all.filter((line) => !hasHeading || line !== top);

  const numbered = lines.filter(({ number }) => number);
  const marked = numbered.length > 1 ? numbered : lines.filter(({ isBulleted }) => isBulleted);
  if (marked.length < 2) return lines;
  // A date or a time above the list begins with a number too.
  const from = lines.indexOf(marked.find(isFirst) ?? marked[0]);
  const last = lines.indexOf(marked.at(-1));
  const gap = lines.findIndex(({ names }, at) => at > last && names.length === 0);
  return lines.slice(from, gap === -1 ? undefined : gap);
}

/** Returns the `names` in order and what was `leftOut` as not being one, or `{ error }`. */
export function readNameList(text) {
  if (text.length > MOST_LIST_CHARACTERS)
    return { error: "That is too long for a list of players. Paste only the names." };
  const lines = text
    .replace(UNSEEN, "")
    .split(LINE_END)
    .map((line) => readLine(line.trim()));
  const listed = listedLines(lines);
  const names = listed.flatMap((line) => line.names);
  const leftOut = lines.flatMap((line) => (listed.includes(line) ? [] : line.names));
  const tooLong = names.find((name) => readName(name).error);
  if (tooLong) return { error: `“${tooLong}” is too long for a name: ${readName(tooLong).error}` };
  if (names.length === 0) return { error: "There are no names in this list." };
  return { names: names.map((name) => readName(name).value), leftOut };
}
