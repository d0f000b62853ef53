// All that a series shows, worked out from its plan and its matches' digests.
import { byTeam } from "../cricket/sides.js";
import { hasEnded } from "../digest/digest.js";
import { groupsOf } from "./draw.js";
import {
  claimsOn,
  fixtureState,
  fixturesOf,
  hasStarted,
  isInTable,
  playingIn,
} from "./fixtures.js";
import { holderOf, seedPlaceText, seedPlacesOf, withPlaced } from "./seeds.js";
import { tableOf } from "./table.js";
import { teamsIn } from "./teams.js";

/** Whether a match must have a fixture to earn points. Labelled ones alone do not make it so. */
export const needsFixtures = (plan) =>
  plan.groups > 0 || plan.qualifiers > 0 || plan.fixtures.some(isInTable);

/** Each as `{ group, rows }`. */
function tablesOf(plan, { teams, games, leagueFixtures }) {
  if (plan.sidesChange) return [];
  const league = games.filter(({ digest }) => digest.filing.label === null);
  const counted = needsFixtures(plan)
    ? leagueFixtures.flatMap((fixture) => fixture.counted ?? [])
    : league.filter(({ digest }) => hasEnded(digest));
  const table = (group, listed) => ({ group, rows: tableOf(listed, counted, plan) });
  if (plan.groups > 0)
    return groupsOf(plan)
      .filter((group) => group.teams.length > 0)
      .map((group) => table(group.letter, group.teams));
  if (needsFixtures(plan)) return leagueFixtures.length > 0 ? [table(null, plan.teams)] : [];
  const entered = new Set([...plan.teams, ...league.flatMap(playingIn)]);
  const listed = teams.filter((team) => entered.has(team));
  return listed.length > 0 ? [table(null, listed)] : [];
}

/** The ids of the `seeds`, null while unknown, and of the teams to mark as going `through`. */
function seedsOf(plan, { tables, leagueFixtures, claims }) {
  const [recorded] = plan.fixtures
    .flatMap((fixture) => (isInTable(fixture) ? [] : claims.get(fixture.id)))
    .filter((game) => hasStarted(game) && game.digest.filing.seeds?.length === plan.qualifiers)
    .sort((one, other) => (one.digest.id < other.digest.id ? -1 : 1));
  const places = seedPlacesOf(plan);
  const leading =
    plan.groups > 0
      ? places.map((place) => holderOf(place, tables).id)
      : plan.teams.slice(0, plan.qualifiers).map(({ id }) => id);
  const isSettled = plan.groups === 0 || leagueFixtures.every(({ state }) => state === "over");
  // A knockout that the organiser filled early recorded only the seeds that were known.
  const fixed = recorded?.digest.filing.seeds ?? [];
  const recordedPlaces = fixed.map((team, index) => ({ seed: index + 1, team }));
  const placed = (ids) => withPlaced(ids, [{ sides: recordedPlaces }, ...plan.fixtures]);
  const hasResults = leagueFixtures.some(({ counted }) => counted);
  const isMarked = (_id, index) => isSettled || hasResults || places[index].group;
  return {
    seeds: placed(isSettled ? leading : leading.map(() => null)),
    through: placed(leading).filter(isMarked),
    places,
  };
}

/** Every fixture by its id. One that waits on itself, however indirectly, waits for good. */
function allFixtures(plan, { fixtures, leagueFixtures, claims, seeds, teamById }) {
  const states = new Map(leagueFixtures.map((fixture) => [fixture.id, fixture]));
  const planned = new Map(fixtures.map((fixture) => [fixture.id, fixture]));
  function teamIn({ team, seed, winner, loser }) {
    if (seed || team) return teamById(seed ? seeds[seed - 1] : team);
    return (winner ? stateOf(winner)?.winner : stateOf(loser)?.loser) ?? null;
  }
  function stateOf(id) {
    if (!states.has(id) && planned.has(id)) {
      const fixture = planned.get(id);
      states.set(id, null);
      states.set(id, fixtureState(fixture, fixture.sides.map(teamIn), claims.get(id), plan));
    }
    return states.get(id);
  }
  return fixtures.map(({ id }) => stateOf(id));
}

/** Gives each its `number`, `name` and `group`, and says in words what fills its two `places`. */
function described(fixtures, plan, seedPlaces) {
  const nameOf = ({ label }, index) => label ?? `Match ${index + 1}`;
  const names = new Map(fixtures.map((fixture, index) => [fixture.id, nameOf(fixture, index)]));
  function placeText({ seed, winner, loser }) {
    if (seedPlaces[seed - 1]) return seedPlaceText(seedPlaces[seed - 1], plan);
    if (!names.has(winner ?? loser)) return "Not known yet";
    return `${winner ? "Winner" : "Loser"} of ${names.get(winner ?? loser)}`;
  }
  return fixtures.map((fixture, index) => {
    const [one, other] = fixture.teams.map((team) => team?.group);
    return {
      ...fixture,
      number: index + 1,
      name: names.get(fixture.id),
      group: (isInTable(fixture) && plan.groups > 1 && one === other && one) || null,
      places: fixture.sides.map(placeText),
    };
  });
}

/** Each game with its `fixture`, its `name`, and what is `amiss` with it. */
function matchesOf(games, fixtures, plan) {
  const filed = new Map(
    fixtures.flatMap((fixture) => fixture.games.map((game) => [game.digest.id, { game, fixture }]))
  );
  function amissWith(game, fixture) {
    if (!fixture) return needsFixtures(plan) && game.digest.filing.label === null && "noFixture";
    return hasEnded(game.digest) && game !== fixture.counted && "passedOver";
  }
  return games.map((played, index) => {
    const { game = played, fixture = null } = filed.get(played.digest.id) ?? {};
    const { teams, digest } = game;
    const unplanned = needsFixtures(plan) ? "Extra match" : `Match ${index + 1}`;
    return {
      teams,
      digest: { ...digest, teams: byTeam((side) => teams[side].name) },
      fixture,
      name: fixture?.name ?? digest.filing.label ?? unplanned,
      amiss: amissWith(game, fixture) || null,
    };
  });
}

function championsOf(final) {
  if (final?.state !== "over") return [];
  return final.winner ? [final.winner] : final.teams;
}

/**
 * Standings, from a plan and its digests, oldest first:
 * - plan, and `teams`, with those that have played but are not in it
 * - playedNames: the teams' names as the matches have them
 * - tables: `{ group, rows }` (table.js). A row that `goesThrough` holds a place in the knockouts
 * - fixtures: in playing order (fixtures.js), and the `final` among them, or null
 * - seeds: team ids, null while unknown
 * - matches: oldest first, each `{ digest, teams, fixture, name, amiss }`, under the teams' present
 *   names. `amiss` is "noFixture", "passedOver" for another of its fixture, or null
 * - digests: those that count for players. A fixture that was scored twice is there once
 * - champions: one team, two that share it, or none yet
 */
export function standingsOf(plan, digests) {
  const { teams, teamsOf } = teamsIn(plan, digests);
  const teamById = (id) => teams.find((team) => team.id === id) ?? null;
  const games = digests.map((digest) => ({ digest, teams: teamsOf(digest) }));
  const { fixtures, final } = fixturesOf(plan, digests);
  const claims = claimsOn(fixtures, games, plan);
  const leagueFixtures = fixtures.filter(isInTable).map((fixture) => {
    const drawn = fixture.sides.map(({ team }) => teamById(team));
    return fixtureState(fixture, drawn, claims.get(fixture.id), plan);
  });
  const tables = tablesOf(plan, { teams, games, leagueFixtures });
  const { seeds, through, places } = seedsOf(plan, { tables, leagueFixtures, claims });
  const states = allFixtures(plan, { fixtures, leagueFixtures, claims, seeds, teamById });
  const listed = described(states, plan, places);
  const matches = matchesOf(games, listed, plan);
  const finalFixture = listed.find(({ id }) => id === final) ?? null;
  return {
    plan,
    teams,
    playedNames: [...new Set(digests.flatMap((digest) => Object.values(digest.teams)))],
    tables: tables.map(({ group, rows }) => ({
      group,
      rows: rows.map((row) => ({ ...row, goesThrough: through.includes(row.team.id) })),
    })),
    fixtures: listed,
    final: finalFixture,
    seeds,
    matches,
    digests: matches
      .filter(({ amiss, digest }) => amiss !== "passedOver" || !digest.result)
      .map(({ digest }) => digest),
    champions: championsOf(finalFixture),
  };
}

/** The fixtures with several results, among which the organiser has yet to choose. */
export const clashesIn = ({ fixtures, plan }) =>
  fixtures.filter(
    ({ games, counted }) =>
      games.filter(({ digest }) => digest.result).length > 1 &&
      !plan.chosen.includes(counted.digest.id)
  );

/** The first fixture that can start, and whose teams are not on another pitch if there is one. */
export function nextFixture({ fixtures }) {
  const busy = fixtures.filter(({ state }) => state === "playing").flatMap(({ teams }) => teams);
  const ready = fixtures.filter(({ state }) => state === "ready");
  return ready.find(({ teams }) => !teams.some((team) => busy.includes(team))) ?? ready[0] ?? null;
}

export const isPlayedOut = ({ fixtures }) =>
  fixtures.length > 0 && fixtures.every(({ state }) => state === "over");

/** An abandoned fixture can be played again. */
export const canStart = ({ state, counted }) =>
  state === "ready" || (state === "over" && !counted.digest.result);

/** The fixtures that a match between these two teams could be, those never played first. */
export const openFixturesFor = ({ fixtures }, pair) =>
  fixtures
    .filter((fixture) => canStart(fixture) && fixture.teams.every((team) => pair.includes(team)))
    .sort((one, other) => (one.state === "over") - (other.state === "over"));
