// What a match holds outside its log. Each action returns `{ match }` or `{ refusal }`.
import { filingSchema, readFiling } from "../series/filing.js";
import { comingInnings } from "./effects.js";
import { readName, readTeamNames } from "./fields.js";
import { LIMITS, isWithin } from "./limits.js";
import { refuse } from "./refusals.js";
import { positionOf } from "./replay.js";
import { areRules } from "./rules.js";
import { MODES, TOSS_CHOICES, changedSetup } from "./setup.js";
import { TEAMS, byTeam, otherTeam, placesFrom } from "./sides.js";

const readText = (text) => readName(typeof text === "string" ? text : "");

/** `{ player }` with its name tidied, or `{ refusal }`. */
export function readPlayer({ name, person = null }) {
  const { value, error } = readText(name);
  if (error) return refuse("bad-name", error);
  return person === null || typeof person === "string"
    ? { player: { name: value, person } }
    : refuse("unknown-value");
}

/** Each side as it is now, in the form that `blankMatch` and the `setup` action take. */
export const lineupsOf = (match) =>
  byTeam((team) => positionOf(match).sides[team].map((id) => ({ id, ...match.players[id] })));

/** Those `picked` who are still in their sides, else the first names. */
function openersAmong(sides, team, { oneBatter }, picked = {}) {
  const choose = (side, id, other) =>
    side.includes(id) && id !== other ? id : side.find((each) => each !== other);
  const striker = choose(sides[team], picked.striker, !oneBatter && picked.nonStriker);
  return {
    striker,
    nonStriker: oneBatter ? null : choose(sides[team], picked.nonStriker, striker),
    bowler: choose(sides[otherTeam(team)], picked.bowler),
  };
}

/** Who opens the coming innings. */
export function openersOf(match) {
  if (match.setup.mode === "quick") return { striker: null, nonStriker: null, bowler: null };
  const position = positionOf(match);
  const { team } = comingInnings(position);
  return openersAmong(position.sides, team, match.setup.rules, match.openers[team]);
}

/** Picks the `player` for one `part`. Picking the other opener exchanges the two. */
function opener(match, { part, player }) {
  const position = positionOf(match);
  const { team } = comingInnings(position);
  const openers = openersOf(match);
  if (!Object.hasOwn(openers, part) || !openers[part]) return refuse("unknown-value");
  if (!position.sides[part === "bowler" ? otherTeam(team) : team].includes(player))
    return refuse("not-in-side");
  const holder = Object.keys(openers).find((other) => openers[other] === player) ?? part;
  const picked = { ...openers, [holder]: openers[part], [part]: player };
  return { match: { ...match, openers: { ...match.openers, [team]: picked } } };
}

/** The place keeps its `person` unless another is given. */
function rename(match, { player: id, name, person }) {
  if (!Object.hasOwn(match.players, id)) return refuse("not-in-side");
  const { player, refusal } = readPlayer({
    name,
    person: person === undefined ? match.players[id].person : person,
  });
  return refusal
    ? { refusal }
    : { match: { ...match, players: { ...match.players, [id]: player } } };
}

function teams(match, action) {
  const { A, B } = readTeamNames(String(action.teams?.A ?? ""), String(action.teams?.B ?? ""));
  if (A.error || B.error) return refuse("bad-name", A.error ?? B.error);
  return { match: { ...match, setup: { ...match.setup, teams: { A: A.value, B: B.value } } } };
}

/** A null `filing` takes the match out of its series. */
function series(match, action) {
  const typed = filingSchema.nullable().safeParse(action.filing);
  if (!typed.success) return refuse("unknown-value");
  const { value: filing, error } = readFiling(typed.data);
  return error ? refuse("bad-name", error) : { match: { ...match, filing } };
}

/** Any of `teams`, `mode`, `overs`, `rules`, `lineups` and the toss, before the match starts. */
function setup(match, action) {
  if (positionOf(match).current) return refuse("match-started");
  const {
    mode,
    overs,
    tossWinner,
    tossChoice,
    rules,
    teams: names,
  } = changedSetup(match.setup, action);
  const lineups = action.lineups ?? lineupsOf(match);
  const isKnown =
    MODES.includes(mode) && TEAMS.includes(tossWinner) && TOSS_CHOICES.includes(tossChoice);
  if (!isKnown) return refuse("unknown-value");
  if (!isWithin(overs, LIMITS.overs)) return refuse("overs-range");
  if (!areRules(rules)) return refuse("unknown-rule");
  if (!TEAMS.every((team) => isWithin(lineups[team]?.length, LIMITS.side)))
    return refuse("side-range");
  const { sides, players } = placesFrom(lineups);
  for (const id of Object.keys(players)) {
    const { player, refusal } = readPlayer(players[id]);
    if (refusal) return { refusal };
    players[id] = player;
  }
  const changed = { ...match.setup, mode, overs, tossWinner, tossChoice, rules, sides };
  // A dropped opener's id may go to a newcomer, who must not inherit the pick.
  const openers = Object.fromEntries(
    Object.entries(match.openers).map(([team, picked]) => [
      team,
      openersAmong(sides, team, rules, picked),
    ])
  );
  return teams(
    { ...match, setup: changed, players, openers, entries: [], corrections: [] },
    { teams: names }
  );
}

export const DETAILS = { opener, rename, teams, series, setup };
