// Whom a typed name means. Figures follow the person, so nobody is ever taken on a likeness.
//
// A typed name is unsettled, with no person, until these rules or the scorer give it one. Each
// function takes a match's `context`:
// - teams, lineups: the teams' names, and their places, each `{ id, name, person }`
// - known: the people remembered from other matches (remembered.js), and `withSquads`
// - mixedSeries: the id of its series if that one's sides change every match, else null
import { TEAMS, byTeam, isNamed, teamOf } from "../cricket/sides.js";
import { personKey, teamKey } from "./keys.js";

export const SOMEONE_NEW = "new";

export const isUnsettled = (place) => isNamed(place) && !place.person;
export const isSettled = (match) => !Object.values(match.players).some(isUnsettled);
export function isCalled(name) {
  const key = personKey(name);
  return (other) => isNamed(other) && personKey(other.name) === key;
}
export const placesIn = (lineups) => TEAMS.flatMap((team) => lineups[team]);

/** The remembered person who has this id, or who was joined with it. */
export const rememberedAs = ({ known }, person) => known.find(({ ids }) => ids.includes(person));

export function playedFor({ teams }, team, { teamKeys }) {
  const key = teamKey(teams[team]);
  return key !== null && teamKeys.has(key);
}

/**
 * The `known` people with those in the squads of a series' `teams`, each `{ name, squad }`. One who
 * has yet to play counts as having played for that team, and has no `at`.
 */
export function withSquads(known, teams) {
  const all = [...known];
  for (const { name: team, squad } of teams) {
    const key = teamKey(team);
    const inSquad = ({ ids }) => squad.some(({ person }) => ids.includes(person));
    for (const { name, person } of squad) {
      // Adding up will join them to the team's one player of that name.
      const twins = all.filter(
        (one) => one.teamKeys.has(key) && !inSquad(one) && isCalled(name)(one)
      );
      const none = {
        person,
        name,
        team,
        ids: [],
        teamKeys: [],
        seriesIds: new Set(),
        matchIds: new Set(),
      };
      const one =
        all.find(({ ids }) => ids.includes(person)) ?? (twins.length === 1 ? twins[0] : none);
      const member = {
        ...one,
        ids: [...new Set([...one.ids, person])],
        teamKeys: new Set([...one.teamKeys, key]),
        isInSquad: true,
      };
      all[one === none ? all.length : all.indexOf(one)] = member;
    }
  }
  return all;
}

/** Whether one match of theirs also had most of the others in this side. */
function playedWithMost(context, place, { matchIds }) {
  const others = context.lineups[teamOf(place.id)].filter(({ id }) => id !== place.id);
  const mayBe = others
    .filter(isNamed)
    .map(({ name, person }) =>
      person ? [rememberedAs(context, person) ?? []].flat() : context.known.filter(isCalled(name))
    );
  const countIn = (id) => mayBe.filter((some) => some.some((one) => one.matchIds.has(id))).length;
  return [...matchIds].some((id) => countIn(id) > others.length / 2);
}

const belongs = (context, place, one) =>
  playedFor(context, teamOf(place.id), one) ||
  one.seriesIds.has(context.mixedSeries) ||
  playedWithMost(context, place, one);

/**
 * Whom an unsettled place may mean. It has an `answer` where the rules leave no doubt.
 * - options: each has a `key`, which answers with it, and is `{ remembered }`, or `{ place }` for
 *   whoever has another place in this match. SOMEONE_NEW is always an answer too
 * - likely: the key of the one option who has played for this team, if there is such
 */
export function meaningOf(context, place) {
  const places = placesIn(context.lineups);
  const twins = places.filter(({ id }) => id !== place.id).filter(isCalled(place.name));
  const namesakes = context.known.filter(isCalled(place.name));
  const isFree = ({ ids }) => !twins.some(({ person }) => ids.includes(person));
  const isEarlier = (twin) => places.indexOf(twin) < places.indexOf(place);
  const options = [
    ...namesakes.filter(isFree).map((one) => ({ key: one.person, remembered: one })),
    ...twins
      .filter((twin) => twin.person || isEarlier(twin))
      .map((twin) => ({ key: twin.id, place: twin })),
  ];
  if (options.length === 0) return { place, options, answer: SOMEONE_NEW };
  const isPlain = twins.length === 0 && namesakes.length === 1;
  if (isPlain && belongs(context, place, namesakes[0]))
    return { place, options, answer: options[0].key };
  const team = teamOf(place.id);
  const own = options.filter(({ remembered: one }) => one && playedFor(context, team, one));
  // Of two places with one name in a side, only the first is likely to be the team's own.
  const isSecond = twins.some((twin) => teamOf(twin.id) === team && isEarlier(twin));
  return { place, options, likely: own.length === 1 && !isSecond ? own[0].key : undefined };
}

export const meaningsIn = (context) =>
  placesIn(context.lineups)
    .filter(isUnsettled)
    .map((place) => meaningOf(context, place));

/**
 * Gives a person to each of the `meanings`, by its own answer or by the scorer's `answers`, which
 * are by place. Returns the `lineups`, and the pairs of namesakes who were told `apart`: adding up
 * would otherwise join them by their name and team.
 */
export function settled({ lineups }, meanings, answers, newId) {
  const persons = new Map(placesIn(lineups).map(({ id, person }) => [id, person]));
  const apart = [];
  for (const { place, options, answer = answers[place.id] } of meanings) {
    const chosen = options.find(({ key }) => key === answer);
    const person = chosen ? (chosen.remembered?.person ?? persons.get(chosen.place.id)) : newId();
    persons.set(place.id, person);
    for (const { remembered } of chosen ? [] : options)
      if (remembered) apart.push([remembered, { name: place.name, ids: [person] }]);
  }
  const withPerson = (place) => ({ ...place, person: persons.get(place.id) });
  return { lineups: byTeam((team) => lineups[team].map(withPerson)), apart };
}

/** A name typed over the place `held`, if any. Only the same name is still the same person. */
export const typedOver = (held, name) => ({
  name,
  person: held && isCalled(name)(held) ? held.person : null,
});

/** Whether the person in a place has another match or another place, which a new name could join. */
export const playsElsewhere = (context, { id, person }) =>
  Boolean(person) &&
  (Boolean(rememberedAs(context, person)) ||
    placesIn(context.lineups).some((other) => other.id !== id && other.person === person));
