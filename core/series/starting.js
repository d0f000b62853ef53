// What a series gives a match that starts in it. `edits` say who is who (people/edits.js).
import { LIMITS } from "../cricket/limits.js";
import { DEFAULT_RULES } from "../cricket/rules.js";
import { TEAMS, byTeam, isNamed, teamOf } from "../cricket/sides.js";
import { joinedWith } from "../people/edits.js";
import { personKey } from "../people/keys.js";
import { holdersIn } from "../people/lineups.js";
import { filingIn, isFromRelease2 } from "./filing.js";
import { hasStarted, isInTable } from "./fixtures.js";

const sideOf = (digest, side) => digest.places.filter(({ id }) => teamOf(id) === side);

/**
 * `{ mode, overs, players, rules }`, or null for a series with neither a format nor a match. Without
 * one of its own it follows its first match, or its latest if release 2.0.0 began it.
 */
export function formatOf({ plan, matches }) {
  if (plan.format) return { ...plan.format, rules: { ...DEFAULT_RULES, ...plan.format.rules } };
  const started = matches.filter(hasStarted);
  const digest = (started.at(isFromRelease2(plan.id) ? -1 : 0) ?? matches[0])?.digest;
  if (!digest) return null;
  const largest = Math.max(...TEAMS.map((side) => sideOf(digest, side).length));
  return {
    mode: digest.mode,
    overs: digest.overs,
    players: Math.min(largest, LIMITS.players.max),
    rules: { ...DEFAULT_RULES, ...digest.rules },
  };
}

/** The people whom the team last named in this series, in their order. */
export function latestSideOf({ matches }, team, edits) {
  for (const { digest, teams } of matches.filter(hasStarted).reverse()) {
    const side = TEAMS.find((each) => teams[each] === team);
    const named = side ? sideOf(digest, side).filter(isNamed) : [];
    if (named.length > 0) return named.map(holdersIn(digest, edits));
  }
  return [];
}

/** `{ lineup, isKnown }`. It is not known while places are unnamed or some must be left out. */
function lineupOf(standings, team, size, edits) {
  const latest = latestSideOf(standings, team, edits);
  const inSquad = (place) =>
    team.squad.find(({ person }) => joinedWith(edits, place.person).includes(person)) ??
    team.squad.find(({ name }) => personKey(name) === personKey(place.name));
  const playedBefore = latest.flatMap((place) => inSquad(place) ?? []);
  const people = team.squad.length > 0 ? [...new Set([...playedBefore, ...team.squad])] : latest;
  const isSameAgain = latest.length === size && playedBefore.length === size;
  return {
    lineup: Array.from({ length: size }, (_, index) => people[index] ?? {}),
    isKnown: people.length === size || isSameAgain,
  };
}

export const filingFor = ({ plan, seeds }, fixture) =>
  filingIn(plan, {
    fixture: fixture.id,
    label: fixture.label,
    group: fixture.group,
    seeds: !isInTable(fixture) && seeds.length > 0 ? seeds : null,
  });

/**
 * The `choices` that make a match in this `format`, and whether the scorer first `picksSides`. It
 * takes a fixture, or just the two `{ teams }`.
 */
export function startOf(standings, fixture, format, edits = standings.plan.edits) {
  const teams = byTeam((side) => fixture.teams[TEAMS.indexOf(side)]);
  const sides = byTeam((side) => lineupOf(standings, teams[side], format.players, edits));
  const { mode, overs, rules } = format;
  return {
    choices: {
      mode,
      overs,
      rules,
      teams: byTeam((side) => teams[side].name),
      lineups: byTeam((side) => sides[side].lineup),
      filing: fixture.id ? filingFor(standings, fixture) : filingIn(standings.plan),
    },
    picksSides: mode === "detailed" && !(sides.A.isKnown && sides.B.isKnown),
  };
}

/** The same for a series whose sides change: the last match's people, to be picked afresh. */
export function mixedStartOf(standings, { mode, overs, rules, players }, edits) {
  const latest = standings.matches.findLast(hasStarted)?.digest;
  const lineups = byTeam((side) =>
    latest ? sideOf(latest, side).map(holdersIn(latest, edits)) : Array(players).fill({})
  );
  const filing = filingIn(standings.plan);
  return {
    choices: { mode, overs, rules, lineups, filing, ...(latest && { teams: latest.teams }) },
    picksSides: mode === "detailed",
  };
}
