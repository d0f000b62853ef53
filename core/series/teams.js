import { nameKey } from "../cricket/fields.js";
import { byTeam } from "../cricket/sides.js";

/** A team that joins the `others`, with a colour that none of them has. */
export function newTeam(name, others) {
  let id = nameKey(name);
  while (others.some((other) => other.id === id)) id += "+";
  const taken = new Set(others.map(({ colour }) => colour));
  let colour = 0;
  while (taken.has(colour)) colour += 1;
  return { id, name, formerNames: [], colour, group: null, squad: [] };
}

/**
 * A series' `teams`: the plan's, then any others that have played, under their first spelling.
 * `teamsOf(digest)` gives a match's as `{ A, B }`, and `named(name)` one or undefined.
 */
export function teamsIn(plan, digests) {
  const teams = [...plan.teams];
  const byKey = new Map([
    ...teams.flatMap((team) => team.formerNames.map((name) => [nameKey(name), team])),
    ...teams.map((team) => [nameKey(team.name), team]),
  ]);
  const bySpelling = new Map();
  for (const name of digests.flatMap(({ teams: names }) => [names.A, names.B])) {
    if (bySpelling.has(name)) continue;
    const key = nameKey(name);
    if (!byKey.has(key)) {
      teams.push(newTeam(name, teams));
      byKey.set(key, teams.at(-1));
    }
    bySpelling.set(name, byKey.get(key));
  }
  return {
    teams,
    teamsOf: (digest) => byTeam((side) => bySpelling.get(digest.teams[side])),
    named: (name) => byKey.get(nameKey(name)),
  };
}
