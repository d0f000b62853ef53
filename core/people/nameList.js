// Reads a list of names as people send them in chats, or copy them from a spreadsheet.
import { nameKey, readName } from "../cricket/fields.js";
import { TEAMS, otherTeam } from "../cricket/sides.js";
import { BETWEEN_NAMES, readLine } from "./nameLine.js";

const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
// Chat apps wrap mentions and numbers in direction marks. Joiners belong to words, and stay.
const UNSEEN = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const NAME_COLUMN = /^[\s"]*(?:players?|(?:(?:player|full)[ _])?names?)[\s"]*$/i;
const MOST_LIST_CHARACTERS = 4000;

export const hasLineEnd = (text) => LINE_END.test(text);
export const hasSeparator = (text) => hasLineEnd(text) || BETWEEN_NAMES.test(text);

const hasLetter = (text) => /\p{L}/u.test(text);
const hasNames = ({ names }) => names.length > 0;

/** Of a table, only the column headed Name, or else the first with words. Other rows pass whole. */
function nameColumnOf(all) {
  const rows = all.filter((row) => !NAME_COLUMN.test(row));
  const header = rows.find((row) =>
    row.split(BETWEEN_NAMES).some((cell) => NAME_COLUMN.test(cell))
  );
  if (header) {
    const [between] = BETWEEN_NAMES.exec(header);
    const column = header.split(between).findIndex((cell) => NAME_COLUMN.test(cell));
    return rows.slice(rows.indexOf(header) + 1).map((row) => row.split(between)[column] ?? "");
  }
  const filled = rows.filter(hasLetter);
  const isTable = filled.length > 1 && filled.every((row) => row.trim().includes("\t"));
  return isTable ? rows.map((row) => row.split("\t").find(hasLetter) ?? "") : rows;
}

/** Splits lines into `{ title, lines }` at each heading, and where the numbers start again. */
function sectionsOf(lines, isTeam) {
  const named = lines.filter(hasNames);
  const isMarked = (line) => line.isNumbered || (line.isBulleted && !line.isFramed);
  function isHeading(line, at) {
    const next = named[named.indexOf(line) + 1];
    if (!hasNames(line) || !next || isMarked(line)) return false;
    if (isTeam(line.names.join()) || next.isFirst) return true;
    const standsOut = line.isFramed ? !next.isFramed && named.length > 2 : isMarked(next);
    return standsOut && (at === 0 || !hasNames(lines[at - 1]));
  }

  const sections = [{ title: "", lines: [] }];
  lines.forEach((line, at) => {
    const open = sections.at(-1);
    const startsAgain = line.isFirst && open.lines.some(({ isFirst }) => isFirst);
    const isTitled = line.leadIn && (!hasNames(line) || isTeam(line.leadIn));
    if (isHeading(line, at)) sections.push({ title: line.names.join(), lines: [] });
    else if (isTitled || startsAgain) sections.push({ title: line.leadIn, lines: [line] });
    else open.lines.push(line);
  });
  return sections;
}

/** Leaves out the chat before a section's `marked` lines, and after a gap below them. */
function withoutChat(lines, marked) {
  const own = lines.filter((line) => marked.includes(line));
  if (own.length === 0) return [];
  const last = lines.indexOf(own.at(-1));
  const gap = lines.findIndex((line, at) => at > last && !hasNames(line));
  return lines.slice(lines.indexOf(own[0]), gap === -1 ? undefined : gap);
}

/** The lines that are numbered or else bulleted. */
function markedAmong(lines) {
  const numbered = lines.filter(({ isNumbered }) => isNumbered);
  // A date or a time above the list begins with a number too.
  const first = numbered.findIndex(({ isFirst }, at) => isFirst && !numbered[at + 1]?.isFirst);
  return numbered.length > 1
    ? numbered.slice(Math.max(first, 0))
    : lines.filter(({ isBulleted }) => isBulleted);
}

/** One message often holds both sides: under their names, or else as two lists of like length. */
function sideLines(lines, { team, teams }) {
  const isOf = (side, title) => nameKey(title) === nameKey(teams[side]);
  const sections = sectionsOf(lines, (title) => TEAMS.some((side) => isOf(side, title)));
  const marked = markedAmong(sections.flatMap((section) => section.lines));
  const lists = sections
    .map(({ title, lines: all }) => ({
      title,
      lines: (marked.length > 1 ? withoutChat(all, marked) : all).filter(hasNames),
    }))
    .filter((list) => list.lines.length > 0);
  if (lists.length < 2) return lists[0]?.lines ?? [];

  const own = lists.find(({ title }) => isOf(team, title));
  const unclaimed = lists.filter(({ title }) => !isOf(otherTeam(team), title));
  const sizes = unclaimed.map((list) => list.lines.flatMap(({ names }) => names).length);
  const areSides = sizes.length === 2 && sizes[1] > 1 && Math.abs(sizes[0] - sizes[1]) <= 1;
  const chosen = own ?? (areSides && unclaimed[TEAMS.indexOf(team)]);
  if (chosen) return chosen.lines;
  // Headings may divide one side, but a list numbered afresh, such as a waiting list, is another.
  return unclaimed.flatMap((list, at) => (at > 0 && list.lines[0].isFirst ? [] : list.lines));
}

/**
 * Reads a list for one `side`: `{ team, teams }`, its letter and both teams' names. Returns the
 * `names` in order and what was `leftOut` as not being one of them, or `{ error }`.
 */
export function readNameList(text, side) {
  if (text.length > MOST_LIST_CHARACTERS)
    return { error: "That is too long for a list of players. Paste only the names." };
  const rows = nameColumnOf(text.replace(UNSEEN, "").split(LINE_END));
  const lines = rows.map((row) => readLine(row.trim()));
  const listed = sideLines(lines, side);
  const names = listed.flatMap((line) => line.names);
  const leftOut = lines.flatMap((line) => [
    ...line.struckOut,
    ...(listed.includes(line) ? [] : line.names),
  ]);
  const tooLong = names.find((name) => readName(name).error);
  if (tooLong) return { error: `“${tooLong}” is too long for a name: ${readName(tooLong).error}` };
  if (names.length === 0) return { error: "There are no names in this list." };
  return { names: names.map((name) => readName(name).value), leftOut };
}
