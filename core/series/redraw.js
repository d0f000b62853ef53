// Brings a plan's fixtures into line with its teams and groups, keeping the organiser's own work.
import { drawOf } from "./draw.js";
import { FINAL } from "./filing.js";
import { hasStarted, isInTable } from "./fixtures.js";

const idsOf = (fixtures) => new Set(fixtures.map(({ id }) => id));

function mergedFixtures(before, after) {
  const [oldDraw, newDraw] = [drawOf(before), drawOf(after)];
  const [wasDrawn, isDrawn] = [idsOf(oldDraw), idsOf(newDraw)];
  const own = new Map(before.fixtures.map((fixture) => [fixture.id, fixture]));
  const hasTeam = (id) => after.teams.some((team) => team.id === id);
  const keepsBracket = before.qualifiers === after.qualifiers;

  function carriedOver(drawn) {
    const old = own.get(drawn.id);
    if (!old) return wasDrawn.has(drawn.id) && (isInTable(drawn) || keepsBracket) ? [] : drawn;
    return keepsBracket && wasDrawn.has(drawn.id) ? old : { ...drawn, note: old.note };
  }
  const fixtures = [
    ...newDraw.flatMap(carriedOver),
    ...before.fixtures.filter(({ id }) => !wasDrawn.has(id) && !isDrawn.has(id)),
  ]
    .filter((fixture) => !isInTable(fixture) || fixture.sides.every(({ team }) => hasTeam(team)))
    .map((fixture) => ({
      ...fixture,
      sides: fixture.sides.map(({ team, ...side }) => (hasTeam(team) ? { ...side, team } : side)),
    }));

  // The organiser's order stands, unless there are new league fixtures to fit into the rounds.
  const keepsOrder = fixtures.every((fixture) => !isInTable(fixture) || own.has(fixture.id));
  const oldPlaces = new Map(before.fixtures.map(({ id }, index) => [id, index]));
  function rank(fixture) {
    if (keepsOrder && (keepsBracket || isInTable(fixture))) return oldPlaces.get(fixture.id);
    const stage = isInTable(fixture) ? 0 : fixture.id === FINAL ? 2 : 1;
    return before.fixtures.length + stage;
  }
  return fixtures.sort((one, other) => rank(one) - rank(other));
}

function qualifiersIn({ teams, groups, qualifiers }) {
  if (teams.length < 2 || qualifiers === 0) return 0;
  return groups === 0 ? teams.length : Math.min(qualifiers, teams.length);
}

/** `{ plan }` from the standings' plan with these `fields` changed, or `{ error }`. */
export function redrawn({ plan: before, fixtures: standing, seeds }, fields) {
  const after = { ...before, ...fields };
  after.qualifiers = qualifiersIn(after);
  const drawn = idsOf(drawOf(before));
  const hasBegun = standing.some(
    (fixture) => !isInTable(fixture) && drawn.has(fixture.id) && fixture.games.some(hasStarted)
  );
  const losesSeed = seeds.some((seed) => seed && !after.teams.some(({ id }) => id === seed));
  if (hasBegun && (after.qualifiers !== before.qualifiers || losesSeed))
    return { error: "The knockouts have started. To change a team there, open its fixture." };
  const fixtures = mergedFixtures(before, after);
  const final = [before.final, after.qualifiers !== before.qualifiers && FINAL].find((id) =>
    idsOf(fixtures).has(id)
  );
  return { plan: { ...after, fixtures, final: final ?? null } };
}
