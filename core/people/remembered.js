// The teams, people and last rules that a device knows. They are worked out from its matches, so a
// corrected, deleted or imported match changes them. Only what was forgotten is stored.
import * as v from "valibot";
import { nameKey } from "../cricket/fields.js";
import { DEFAULT_RULES } from "../cricket/rules.js";
import { TEAMS, teamOf } from "../cricket/sides.js";
import { count } from "../schemas.js";
import { teamKey } from "./keys.js";

/** When each was forgotten, by its `key`. A match made after that brings it back. */
export const forgottenSchema = v.record(v.pipe(v.string(), v.regex(/^(team|person):/)), count);

export const mergeForgotten = (one, other) => ({
  ...one,
  ...Object.fromEntries(
    Object.entries(other).map(([key, at]) => [key, Math.max(at, one[key] ?? 0)])
  ),
});

function rememberedPerson({ id, ids, name, team, appearances }) {
  const { digest, place } = appearances.at(-1);
  const side = digest.places.filter((other) => teamOf(other.id) === teamOf(place.id));
  const all = (valueOf) => new Set(appearances.map(valueOf).filter(Boolean));
  return {
    key: `person:${id}`,
    at: digest.createdAt,
    person: id,
    ids,
    name,
    team,
    order: side.indexOf(place) + 1,
    teamKeys: new Set([...all((one) => one.team)].map(teamKey)),
    seriesIds: all((one) => one.digest.filing?.series),
    matchIds: all((one) => one.digest.id),
  };
}

/** Each team's sides, the latest first, as `{ digest, name, places }`. */
function sidesByTeam(digests) {
  const teams = new Map();
  for (const digest of [...digests].reverse()) {
    for (const team of TEAMS) {
      const name = digest.teams[team];
      const key = nameKey(name);
      if (!teams.has(key)) teams.set(key, []);
      const places = digest.places.filter(({ id }) => teamOf(id) === team);
      teams.get(key).push({ digest, name, places });
    }
  }
  return teams;
}

const namesAnyone = ({ places }) => places.some(({ person }) => person);

/** A Quick match may hold only the first few of a squad, so a Detailed one comes before it. */
const squadAmong = (sides) =>
  sides.find((side) => side.digest.mode === "detailed" && namesAnyone(side)) ??
  sides.find(namesAnyone) ??
  sides[0];

/**
 * What is remembered of some digests, oldest first, and their `roster`. Each list has the latest to
 * play first.
 * - teams: `{ key, at, name, lineup, mode, overs, players }`. The lineup is the latest that named
 *   anyone, and one who is forgotten leaves an unnamed place at its end
 * - people: `{ key, at, person, ids, name, team, order }` as of their latest match, with Sets of all
 *   their `teamKeys` (keys.js), `seriesIds` and `matchIds`
 * - lastRules: the latest that were not the standard ones, or null
 */
export function rememberedFrom(digests, roster, forgotten) {
  const isKept = (key, at) => !(forgotten[key] >= at);
  const people = roster.people
    .map(rememberedPerson)
    .filter(({ ids, at }) => ids.every((id) => isKept(`person:${id}`, at)))
    .sort((one, other) => other.at - one.at);
  const kept = new Set(people.map(({ person }) => person));

  function lineupOf({ digest, places }) {
    const held = places.map((place) => roster.personAt(digest, place));
    const staying = held.filter((one) => !one || kept.has(one.id));
    return places.map((_place, at) =>
      staying[at] ? { name: staying[at].name, person: staying[at].id } : {}
    );
  }

  const teams = [...sidesByTeam(digests)].flatMap(([nameAsKey, all]) => {
    const key = `team:${nameAsKey}`;
    const sides = all.filter(({ digest }) => isKept(key, digest.createdAt));
    if (sides.length === 0) return [];
    const [{ digest, name, places }] = sides;
    const { createdAt: at, mode, overs } = digest;
    const lineup = lineupOf(squadAmong(sides));
    if (!teamKey(name) && !lineup.some(({ person }) => person)) return [];
    return { key, at, name, lineup, mode, overs, players: places.length };
  });

  const rules = digests.findLast((digest) => Object.keys(digest.rules).length > 0)?.rules;
  return { teams, people, lastRules: rules ? { ...DEFAULT_RULES, ...rules } : null };
}
