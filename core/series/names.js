import { nameKey } from "../cricket/fields.js";

/**
 * Each series as `{ key, name, ids }`, under its first spelling. `ids` are matches, newest first,
 * and `names` gives the series of each. The series with the newest match comes first.
 */
export function groupBySeries(ids, names) {
  const groups = new Map();
  for (const id of ids.filter((each) => names.get(each))) {
    const key = nameKey(names.get(id));
    if (!groups.has(key)) groups.set(key, { key, ids: [] });
    groups.get(key).name = names.get(id);
    groups.get(key).ids.push(id);
  }
  return [...groups.values()];
}

/** Returns a function from any spelling of a team in these matches to its first. */
export function firstSpellings(summaries) {
  const names = summaries.flatMap(({ teams }) => [teams.A, teams.B]).reverse();
  const spellings = new Map(names.map((name) => [nameKey(name), name]));
  return (name) => spellings.get(nameKey(name));
}
