// A plan's fixtures as they now stand: who plays in each, and which match counts for it.
import { TEAMS } from "../cricket/sides.js";
import { hasEnded } from "../digest/digest.js";
import { newFixture } from "./draw.js";
import { FINAL } from "./filing.js";

const UNPLANNED_FINAL = newFixture(FINAL, [{}, {}], { label: "Final", stage: "Final" });

export const isInTable = ({ label }) => label === null;
export const hasStarted = ({ digest }) => digest.state !== "setup";

/** A series with no final in its plan has one as soon as a match is filed as that. */
export function fixturesOf(plan, digests) {
  const hasUnplannedFinal =
    !plan.final &&
    plan.qualifiers === 0 &&
    !plan.fixtures.some(({ id }) => id === FINAL) &&
    digests.some(({ filing }) => filing.fixture === FINAL);
  return hasUnplannedFinal
    ? { fixtures: [...plan.fixtures, UNPLANNED_FINAL], final: FINAL }
    : { fixtures: plan.fixtures, final: plan.final };
}

/** By fixture id, the games that say they are that fixture, lowest id first. */
export function claimsOn(fixtures, games, plan) {
  const claims = new Map(fixtures.map(({ id }) => [id, []]));
  const joined = new Map(plan.joined);
  for (const game of games) {
    const { id, filing } = game.digest;
    const given = filing.label === null && claims.get(joined.get(id));
    (claims.get(filing.fixture) || given || []).push(game);
  }
  claims.forEach((list) => list.sort((one, other) => (one.digest.id < other.digest.id ? -1 : 1)));
  return claims;
}

/**
 * The game as one between the two `drawn` teams, or null if it is another. A name that the plan
 * does not know is taken as a respelling, so long as the other team is right.
 */
function between(drawn, game, plan) {
  if (drawn.includes(null)) return null;
  const strangers = TEAMS.filter((side) => !drawn.includes(game.teams[side]));
  if (strangers.length === 0) return game.teams.A === game.teams.B ? null : game;
  const [side] = strangers;
  if (strangers.length > 1 || plan.teams.includes(game.teams[side])) return null;
  const missing = drawn.find((team) => !playingIn(game).includes(team));
  return { ...game, teams: { ...game.teams, [side]: missing } };
}

export const playingIn = ({ teams }) => [teams.A, teams.B];

/** The game's two teams, each in the place that it was drawn in, if it was. */
function inDrawOrder([first, second], { teams: { A, B } }) {
  return B === first || A === second ? [B, A] : [A, B];
}

/**
 * One fixture, given the teams that are `drawn` in it (null while unknown) and its `claims`. Adds:
 * - teams: the two that play it
 * - games: its matches, and `counted`, the one that counts, or null
 * - winner, loser: once it is over, else null
 * - state: "waiting" for its teams, "ready", "playing" or "over"
 */
export function fixtureState(fixture, drawn, claims, plan) {
  // A correction can change who was due in a knockout, but not who played it.
  const stands = (game) =>
    hasStarted(game) &&
    !isInTable(fixture) &&
    fixture.sides.every(({ team }) => !team || playingIn(game).some(({ id }) => id === team));
  const games = claims.flatMap((game) => between(drawn, game, plan) ?? (stands(game) ? game : []));

  const ended = games.filter(({ digest }) => hasEnded(digest));
  // Where nobody planned a final, as in release 2.0.0, each one takes over from the one before.
  if (fixture === UNPLANNED_FINAL) ended.reverse();
  const counted =
    ended.find(({ digest }) => plan.chosen.includes(digest.id)) ??
    ended.find(({ digest }) => digest.result) ??
    ended[0] ??
    null;
  const playing = games.find((game) => hasStarted(game) && !hasEnded(game.digest));
  const isOver = Boolean(counted && (counted.digest.result || !playing));
  const shown = isOver ? counted : playing;
  const teams = shown ? inDrawOrder(drawn, shown) : drawn;
  const winner = (isOver && counted.teams[counted.digest.result?.winner]) || null;
  const isReady = !teams.includes(null) && teams[0] !== teams[1];
  return {
    ...fixture,
    teams,
    games,
    counted,
    winner,
    loser: winner && teams.find((team) => team !== winner),
    state: isOver ? "over" : playing ? "playing" : isReady ? "ready" : "waiting",
  };
}
