// Who a name means. Each function takes the place's `company`: `{ team, teams, lineups, known }`,
// which are its team's letter, the teams' names, both sides without it, and the people remembered
// from other matches.
import { diffArrays } from "diff/lib/diff/array.js";
import { nameKey } from "../cricket/fields.js";
import { byTeam, isNamed, otherTeam } from "../cricket/sides.js";
import { nameMatches } from "./keys.js";

export { nameMatches };

/** The company of the place `id`, or of a place that is yet to be added. */
export const companyOf = ({ teams, lineups, known }, team, id) => ({
  team,
  teams,
  known,
  lineups: byTeam((side) => lineups[side].filter((place) => !id || place.id !== id)),
});

const holds = (lineup, person) => lineup.some((place) => place.person === person);
const playedFor = ({ teams, team }, { teamKeys }) => teamKeys.has(nameKey(teams[team]));
// Initials come with full stops and without.
const keyOf = (name) => nameKey(name.replaceAll(".", ""));

export const isCalled = (name) => (other) => isNamed(other) && keyOf(other.name) === keyOf(name);

/** A letter or two mended, or a word added or dropped, as against another name altogether. */
export function isRespelling(old, name) {
  const [fewer, more] = [old, name]
    .map((each) => each.split(" ").map(keyOf))
    .sort((one, other) => one.length - other.length);
  if (fewer.every((word) => more.includes(word))) return true;
  // "Ravi K" and "Ravi S" are how two people are told apart.
  if (fewer.some((word) => word.length === 1 && !more.some((other) => other.startsWith(word))))
    return false;
  const [before, after] = [old, name].map((each) => [...keyOf(each)]);
  return before[0] === after[0] && Boolean(diffArrays(before, after, { maxEditLength: 2 }));
}

/** The remembered person whom a name most likely means, or null. */
function knownAs(name, company) {
  const { known, lineups, team } = company;
  const namesakes = known.filter(isCalled(name)).filter((one) => !holds(lineups[team], one.person));
  const absent = namesakes.filter(({ person }) => !holds(lineups[otherTeam(team)], person));
  const isTeammate = (one) => playedFor(company, one);
  // Last comes one who is in the other side, as happens while both are being picked afresh.
  const likeliest =
    absent.find(isTeammate) ?? namesakes.find(isTeammate) ?? absent[0] ?? namesakes[0];
  return likeliest?.person ?? null;
}

/** The person for a name typed over the place `held`, if any. `newId` serves for someone new. */
export function personFor(name, company, newId, held) {
  if (!isNamed({ name })) return null;
  if (held?.person && isCalled(name)(held)) return held.person;
  const respelt = held?.person && isRespelling(held.name, name) ? held.person : null;
  return knownAs(name, company) ?? respelt ?? newId;
}

/**
 * Whom to offer for what is typed so far, likeliest first. Each is a remembered person, or
 * `{ person, name, side }` for one who is in this match and would get a second place.
 */
export function suggestionsFor(typed, company) {
  const { known, lineups, team } = company;
  const playing = [otherTeam(team), team]
    .flatMap((side) => lineups[side].map(({ name, person }) => ({ name, person, side })))
    .filter(({ person }, at, all) => person && !holds(all.slice(at + 1), person));
  const absent = known.filter(({ person }) => !holds(playing, person));
  const offered = [
    ...absent.filter((one) => playedFor(company, one)),
    ...playing.filter(({ side }) => side !== team),
    ...absent.filter((one) => !playedFor(company, one)),
    ...playing.filter(({ side }) => side === team),
  ].filter(({ name }) => nameMatches(name, typed));
  return [...new Set([...offered.filter(isCalled(typed)), ...offered])];
}

/** What the scorer should know of whom a name was taken to mean, or null when it is plain. */
export function identityText({ name, person }, company) {
  if (!person) return null;
  const { known, lineups, team } = company;
  if (holds(lineups[otherTeam(team)], person)) return "Plays for both sides";
  if (holds(lineups[team], person)) return "Has two places in this side";
  const remembered = known.find((one) => one.person === person);
  if (remembered && !isCalled(name)(remembered)) return `Same person as ${remembered.name}`;
  const isNamesake = (one) => one.person !== person && isCalled(name)(one);
  const hasNamesake = [...lineups.A, ...lineups.B, ...known].some(isNamesake);
  if (!remembered) return hasNamesake ? `Not the other ${name}` : null;
  return hasNamesake || !playedFor(company, remembered)
    ? `Last played for ${remembered.team}, at no. ${remembered.order}`
    : null;
}
