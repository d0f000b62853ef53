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
