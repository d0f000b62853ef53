import { nameKey, readName } from "../cricket/fields.js";

const readOptional = (text) => (text?.trim() ? readName(text) : { value: null });

/**
 * Reads a typed `{ series, knockout }`, either of which may be blank. Returns `{ value }`, with
 * both as a match holds them, or `{ errors }` by field.
 */
export function readSeries(typed) {
  const series = readOptional(typed.series);
  const knockout = readOptional(series.value === null ? null : typed.knockout);
  return series.error || knockout.error
    ? { errors: { series: series.error, knockout: knockout.error } }
    : { value: { series: series.value, knockout: knockout.value } };
}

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
