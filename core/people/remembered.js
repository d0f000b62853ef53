// The teams, people and last rules that a device knows. They are worked out from its matches, so a
// corrected, deleted or imported match changes them. Only what was forgotten is stored.
import { z } from "zod";
import { lineupsOf } from "../cricket/details.js";
import { nameKey } from "../cricket/fields.js";
import { differingRules } from "../cricket/rules.js";
import { DEFAULT_SETUP } from "../cricket/setup.js";
import { TEAMS, byTeam, freshPlace, isNamed } from "../cricket/sides.js";

/** When each was forgotten, by its `key`. A match made after that brings it back. */
export const forgottenSchema = z.record(z.string().regex(/^(team|person):/), z.int().min(0));

export const mergeForgotten = (one, other) => ({
  ...one,
  ...Object.fromEntries(
    Object.entries(other).map(([key, at]) => [key, Math.max(at, one[key] ?? 0)])
  ),
});

/** Each side as a new match takes it. */
export function freshLineupsOf(match) {
  const lineups = lineupsOf(match);
  return byTeam((team) => lineups[team].map(freshPlace));
}

/** All that is remembered of one match. */
export function teamSheetOf(match) {
  const { teams, mode, overs, rules } = match.setup;
  return { at: match.createdAt, teams, mode, overs, rules, lineups: freshLineupsOf(match) };
}

/**
 * Each list has the latest to play first.
 * - teams: `{ key, at, name, lineup, mode, overs }`. The lineup is the latest that named anyone
 * - people: `{ key, at, person, name, team, order, teamKeys }`, as of their latest match, with the
 *   name keys of all the teams that they have played for
 * - lastRules: the latest that were not the standard ones, or null
 */
export function rememberedFrom(teamSheets, forgotten) {
  const sheets = [...teamSheets].sort((one, other) => other.at - one.at);
  const teams = new Map();
  const people = new Map();

  function addSide({ at, teams: names, lineups, mode, overs }, side) {
    const isKept = (key) => !(forgotten[key] >= at);
    const team = names[side];
    const lineup = lineups[side].filter(({ person }) => !person || isKept(`person:${person}`));
    lineup.forEach(({ name, person }, index) => {
      if (!person) return;
      const key = `person:${person}`;
      if (!people.has(key))
        people.set(key, { key, at, person, name, team, order: index + 1, teamKeys: new Set() });
      people.get(key).teamKeys.add(nameKey(team));
    });

    const key = `team:${nameKey(team)}`;
    const hasPeople = lineup.some(isNamed);
    if (!isKept(key) || (!hasPeople && team === DEFAULT_SETUP.teams[side])) return;
    if (!teams.has(key)) teams.set(key, { key, at, name: team, lineup, mode, overs });
    else if (hasPeople && !teams.get(key).lineup.some(isNamed)) teams.get(key).lineup = lineup;
  }

  sheets.forEach((sheet) => TEAMS.forEach((side) => addSide(sheet, side)));
  return {
    teams: [...teams.values()],
    people: [...people.values()],
    lastRules: sheets.find(({ rules }) => differingRules(rules).length > 0)?.rules ?? null,
  };
}
