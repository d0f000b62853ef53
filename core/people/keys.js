// When two names are the same name.
import { nameKey } from "../cricket/fields.js";
import { DEFAULT_SETUP } from "../cricket/setup.js";

const NO_TEAM = Object.values(DEFAULT_SETUP.teams).map(nameKey);

/** Letter case, spaces and full stops do not count. */
export const personKey = (name) => nameKey(name.replaceAll(".", ""));

/** Null for "Team A" and "Team B", which are no team. */
export function teamKey(name) {
  const key = nameKey(name);
  return NO_TEAM.includes(key) ? null : key;
}

const withoutAccents = (text) => personKey(text.normalize("NFD").replace(/[\u0300-\u036f]/g, ""));

/** Whether any word of the name begins with what was typed, accents aside. */
export function nameMatches(name, typed) {
  const words = name.split(" ");
  const start = withoutAccents(typed);
  return words.some((_word, at) => withoutAccents(words.slice(at).join("")).startsWith(start));
}
