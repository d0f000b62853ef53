// A pasted message as lines to tick. No rule reads every message, so this only says which lines
// start ticked, and the scorer has the last word.
import { nameKey, readName } from "../cricket/fields.js";
import { TEAMS } from "../cricket/sides.js";
import { bareName, hasLetter, isTime, readLine } from "./listLine.js";

const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const BETWEEN = /[,;|\t،؛、，；]/;
const NEXT_NUMBER = /\s(?=\p{Nd}{1,2}[.)]\s*\p{L})/u;
// Chat apps wrap mentions and numbers in direction marks. Joiners belong to words, and stay.
const UNSEEN = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const NAME_COLUMN = {
  people: /^[\s"]*(?:players?|(?:(?:player|full)[ _]?)?names?)[\s"]*$/i,
  teams: /^[\s"]*(?:teams?|(?:team[ _]?)?names?)[\s"]*$/i,
};
const NOT_PLAYING =
  /^(?:outs?|reserves?|wait(?:ing)?(?: ?list)?|stand ?by|maybe|not (?:playing|coming|available))(?: players)?$/i;
const HEADING_WORDS = {
  people:
    /\b(?:team|xi|11|squad|side|playing|players|list|in|batters|bowlers|subs|match|total)\b/gi,
  teams: /^(?:group|pool)\b/gi,
};
const MOST_WORDS = 5;
const MOST_CHARACTERS = 4000;
const LIKE_LENGTH = 2 / 3;

/** Whether a field's text gained a list at a stroke. Typing adds a comma alone, or a word alone. */
export function gainedList(before, after) {
  let start = 0;
  while (start < before.length && before[start] === after[start]) start += 1;
  let end = 0;
  while (end < before.length - start && before.at(-1 - end) === after.at(-1 - end)) end += 1;
  const [, ...later] = after.slice(start, after.length - end).split(BETWEEN);
  return LINE_END.test(after.trim()) || later.some(hasLetter);
}

/** Of a spreadsheet, only the column headed Name, or else the first with words. */
function rowsOf(text, of) {
  const rows = text.replace(UNSEEN, "").split(LINE_END);
  for (const [at, row] of rows.entries()) {
    const cellsOf = (each) => each.split(BETWEEN.exec(row)?.[0] ?? "\t");
    const column = cellsOf(row).findIndex((cell) => NAME_COLUMN[of].test(cell));
    const below = rows
      .slice(at + 1)
      .filter(hasLetter)
      .map(cellsOf);
    // "Players" over a chat's list is only a heading, and "Players, be on time" only chat.
    const isTable = BETWEEN.test(row) ? below[0]?.length > 1 : /name/i.test(row);
    if (column >= 0 && isTable) return below.map((cells) => cells[column] ?? "");
  }
  const filled = rows.filter(hasLetter);
  if (filled.length > 1 && filled.every((row) => row.trim().includes("\t")))
    return rows.map((row) => row.split("\t").find(hasLetter) ?? "");
  return rows.flatMap((row) => (readLine(row).isNumbered ? row.split(NEXT_NUMBER) : row));
}

/** Each line with words, and whether it `isItem`: numbered, or bulleted where none is numbered. */
function linesOf(text, of) {
  const all = rowsOf(text, of).map(readLine);
  const isCounted = ({ isNumbered, isLoose, number }) =>
    isNumbered && (!isLoose || all.some((other) => Math.abs(other.number - number) === 1));
  const hasNumbers = all.some(isCounted);
  return all
    .map((line, at) => ({
      ...line,
      isItem: hasNumbers ? isCounted(line) : line.isBulleted,
      opens: !hasLetter(all[at - 1]?.text ?? ""),
    }))
    .filter((line) => hasLetter(line.text));
}

const wordsOf = (text) =>
  ` ${bareName(text)
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .map(nameKey)
    .join(" ")} `;

/** The one team whose name the text holds, or null. */
function teamIn(text, teams) {
  const held = TEAMS.filter((team) => teams[team] && wordsOf(text).includes(wordsOf(teams[team])));
  // "Lions B" holds "Lions" too.
  const [first, ...others] = held.sort((one, other) => teams[other].length - teams[one].length);
  const isAlone = others.every((team) => wordsOf(teams[first]).includes(wordsOf(teams[team])));
  return first && isAlone ? first : null;
}

/** `[heading, rest]` of a line that starts a new list, else null. */
function headingOf(line, next, { teams, of }) {
  if (line.isItem) return null;
  const [, label, rest = ""] = /^(.*?)(?:[:：](?!\d|\/)(.*))?$/s.exec(line.text);
  const title = bareName(label);
  const isNamedSo =
    title.search(HEADING_WORDS[of]) >= 0 ||
    NOT_PLAYING.test(title) ||
    NAME_COLUMN[of].test(title) ||
    Object.values(teams).some((name) => nameKey(name) === nameKey(title));
  if (label !== line.text) return isNamedSo || !hasLetter(rest) ? [title, rest] : null;
  const standsOver = next?.isItem
    ? !(next.number > 1)
    : line.isSetOff && line.opens && next && !next.isSetOff;
  return (isNamedSo || standsOver) && !BETWEEN.test(title) ? [title, ""] : null;
}

/** Splits the lines at each heading, and where the numbers start again. */
function listsOf(lines, reading) {
  const lists = [{ heading: null, team: null, lines: [] }];
  // A team's heading with nothing under it also covers the "Batters" and "Bowlers" that follow.
  let covering = null;
  lines.forEach((line, at) => {
    const open = lists.at(-1);
    const [heading, rest] = headingOf(line, lines[at + 1], reading) ?? [];
    if (heading !== undefined) {
      if (open.team && open.lines.length === 0) covering = open.team;
      const own = teamIn(heading, reading.teams);
      if (own) covering = null;
      const under = hasLetter(rest) ? [{ ...line, text: rest }] : [];
      lists.push({ heading, team: own ?? covering, lines: under });
    } else if (line.isItem && line.number === 1 && open.lines.some(({ isItem }) => isItem))
      lists.push({ heading: null, team: null, lines: [line] });
    else open.lines.push(line);
  });
  return lists;
}

/** The lists that are this team's. One message often holds both sides, and those not playing. */
function ownLists(lists, items, team) {
  const playing = lists.filter((list) => items(list).length > 0 && !NOT_PLAYING.test(list.heading));
  if (playing.some((list) => list.team === team)) return playing.filter((it) => it.team === team);
  const unclaimed = playing.filter((list) => !list.team);
  const sizes = unclaimed.map((list) => items(list).length);
  const areSides =
    unclaimed.length === 2 &&
    Math.min(...sizes) >= LIKE_LENGTH * Math.max(...sizes) &&
    unclaimed.every((list) => items(list)[0].number === 1 || /^team\b/i.test(list.heading));
  return team && areSides ? [unclaimed[TEAMS.indexOf(team)]] : unclaimed;
}

function partsOf({ text, isItem }) {
  const parts = isItem ? [text] : text.split(BETWEEN);
  if (parts.length > 1)
    parts.push(
      ...parts
        .pop()
        .replace(/\.$/, "")
        .split(/\s(?:and|&)\s/i)
    );
  return parts.map(bareName).filter(hasLetter);
}

function looksLikeName(name, line, { of }) {
  if (line.isCrossedOff || line.isAside || /[:：]\s*\S/.test(line.text)) return false;
  if (line.isItem) return true;
  const isChat = isTime(name) || /[?!]/.test(name) || name.split(" ").length > MOST_WORDS;
  return !isChat && (of === "teams" || (!line.isNumbered && name.search(HEADING_WORDS[of]) < 0));
}

/**
 * Reads a list `of` "people" or "teams". For one side, give its letter as `team` and the `teams`'
 * names. Returns `{ error }`, or `lines`, each `{ name, heading, isTicked }`, with an `error` if it
 * cannot be a name.
 */
export function readList(text, { of = "people", team, teams = {} } = {}) {
  if (text.length > MOST_CHARACTERS) return { error: "That is too long. Paste only the names." };
  const reading = { of, teams };
  const all = linesOf(text, of);
  const hasItems = all.some(({ isItem }) => isItem);
  const isListed = (line) => line.isItem || !hasItems;
  const lists = listsOf(all, reading);
  const items = (list) =>
    list.lines.filter((line) => isListed(line) && looksLikeName(partsOf(line)[0], line, reading));
  const own = ownLists(lists, items, team);

  function offer(words, heading, isWanted) {
    const { value: name = words, error } = readName(words);
    return { name, heading, isTicked: isWanted && !error, ...(error && { error }) };
  }
  const lines = lists.flatMap((list) => [
    ...(list.heading ? [offer(list.heading, null, false)] : []),
    ...list.lines.flatMap((line) =>
      partsOf(line).map((name) => {
        const isWanted = own.includes(list) && isListed(line) && looksLikeName(name, line, reading);
        // "11 players" is no numbering, and "11 Stars" may be a team.
        const whole = line.isLoose && !line.isItem ? `${line.number} ${name}` : name;
        return offer(whole, list.heading, isWanted);
      })
    ),
  ]);
  return lines.length > 0 ? { lines } : { error: "There are no names here." };
}

export const tickedNames = (lines = []) =>
  lines.filter(({ isTicked }) => isTicked).map(({ name }) => name);
