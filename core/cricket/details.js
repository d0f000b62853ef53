// What a match holds outside its log. Each action returns `{ match }` or `{ refusal }`.
import { filingFields, readFiling } from "../series/filing.js";
import { checked } from "../schemas.js";
import { comingInnings } from "./effects.js";
import { readName, readTeamNames } from "./fields.js";
import { LIMITS, isWithin } from "./limits.js";
import { refuse } from "./refusals.js";
import { positionOf } from "./replay.js";
import { areRules } from "./rules.js";
import { MODES, TOSS_CHOICES, changedSetup } from "./setup.js";
import { TEAMS, byTeam, isSamePerson, otherTeam, placesFrom } from "./sides.js";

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

const OPENERS = ["striker", "nonStriker", "bowler"];

/**
 * Those `picked` who are still in their sides, else the first names, with no person in two parts
 * where that can be helped. The part named `first` keeps its pick.
 */
function openersAmong({ sides, players, rules }, team, picked = {}, first = "striker") {
  const openers = { striker: null, nonStriker: null, bowler: null };
  const parts = new Set([first, ...OPENERS]);
  if (rules.oneBatter) parts.delete("nonStriker");
  for (const part of parts) {
    const taken = Object.values(openers);
    const side = sides[part === "bowler" ? otherTeam(team) : team];
    const isWanted = (id) => Object.values(picked).includes(id);
    const choices = [
      ...side.filter((id) => id === picked[part]),
      ...side.filter((id) => !isWanted(id)),
      ...side,
    ].filter((id) => !taken.includes(id));
    const isFree = (id) => !taken.some((other) => isSamePerson(players, id, other));
    openers[part] = choices.find(isFree) ?? choices[0];
  }
  return openers;
}

const fieldOf = (match) => ({
  sides: positionOf(match).sides,
  players: match.players,
  rules: match.setup.rules,
});

/** Who opens the coming innings. */
export function openersOf(match) {
  if (match.setup.mode === "quick") return { striker: null, nonStriker: null, bowler: null };
  const { team } = comingInnings(positionOf(match));
  return openersAmong(fieldOf(match), team, match.openers[team]);
}

/**
 * Picks the `player` for one `part`. Picking the other opener exchanges the two, and a common
 * player gives up any other part.
 */
function opener(match, { part, player }) {
  const field = fieldOf(match);
  const { team } = comingInnings(positionOf(match));
  const openers = openersOf(match);
  if (!Object.hasOwn(openers, part) || !openers[part]) return refuse("unknown-value");
  if (!field.sides[part === "bowler" ? otherTeam(team) : team].includes(player))
    return refuse("not-in-side");
  const holder = OPENERS.find((other) => openers[other] === player) ?? part;
  const wanted = { ...openers, [holder]: openers[part], [part]: player };
  const picked = openersAmong(field, team, wanted, part);
  if (openersAmong(field, team, picked)[part] !== player) return refuse("must-bat");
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
  const typed = checked(filingFields.filing, action.filing);
  if (typed.issue) return refuse("unknown-value");
  const { value: filing, error } = readFiling(typed.value);
  return error ? refuse("bad-name", error) : { match: { ...match, filing } };
}

/** A null `player` goes back to the suggestion. */
function playerOfTheMatch(match, { player = null }) {
  const { A, B } = positionOf(match).sides;
  if (player !== null && ![...A, ...B].includes(player)) return refuse("not-in-side");
  return { match: { ...match, playerOfTheMatch: player } };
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
      openersAmong({ sides, players, rules }, team, picked),
    ])
  );
  return teams(
    { ...match, setup: changed, players, openers, entries: [], corrections: [] },
    { teams: names }
  );
}

export const DETAILS = { opener, rename, teams, series, playerOfTheMatch, setup };
