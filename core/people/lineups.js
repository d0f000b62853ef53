// Changes to the lineups before a match starts. Each gives what the `setup` action takes.
import { lineupsOf } from "../cricket/details.js";
import { LIMITS } from "../cricket/limits.js";
import { byTeam, freshPlace, isNamed, teamOf } from "../cricket/sides.js";
import { digestOf } from "../digest/digest.js";
import { rosterOf } from "./roster.js";
import { isCalled, typedOver } from "./whoIsWho.js";

export const padded = (lineup, size) => [
  ...lineup,
  ...Array(Math.max(size - lineup.length, 0)).fill({}),
];

/** Gives a function from a place in this match to whoever the `edits` (edits.js) say had it. */
export function holdersIn(digest, edits) {
  const roster = rosterOf([digest], { edits });
  return (place) => {
    const { name, id: person } = roster.personAt(digest, place) ?? { name: place.name, id: null };
    return freshPlace({ name, person });
  };
}

/** A match's sides for the next one. */
export function lineupsAgain(match, edits) {
  const digest = digestOf(match);
  const holder = holdersIn(digest, edits);
  const lineups = lineupsOf(match);
  const isIn = (team) => (place) => lineups[team].some(({ id }) => id === place.id);
  return byTeam((team) => digest.places.filter(isIn(team)).map(holder));
}

export const withAdded = (lineups, team, place = {}) => ({
  ...lineups,
  [team]: [...lineups[team], place],
});

/** Puts a place in, over the one with its id if there is such. */
export function withPlace(lineups, place) {
  const team = teamOf(place.id);
  if (!lineups[team].some(({ id }) => id === place.id)) return withAdded(lineups, team, place);
  return { ...lineups, [team]: lineups[team].map((each) => (each.id === place.id ? place : each)) };
}

export const withDropped = (lineups, team, index) => ({
  ...lineups,
  [team]: lineups[team].filter((_place, at) => at !== index),
});

export function withMovedUp(lineups, team, index) {
  const lineup = [...lineups[team]];
  lineup.splice(index - 1, 2, lineup[index], lineup[index - 1]);
  return { ...lineups, [team]: lineup };
}

/** Unnamed places come and go at the end. Named players go only where they `mayGo`. */
export function resized(lineup, size, { mayGo }) {
  const kept = [...lineup];
  while (kept.length > size && !kept.every(isNamed)) {
    kept.splice(kept.map(isNamed).lastIndexOf(false), 1);
  }
  return padded(mayGo ? kept.slice(0, size) : kept, size);
}

/**
 * Puts pasted names into a side. From the top they become the whole of it. Lower down they take
 * that place and the unnamed ones after it. Returns the `lineups` and the named places that are
 * `replaced`, or `{ error }`.
 */
export function withList(lineups, team, from, names) {
  const later = from === 0 ? [] : lineups[team].slice(from + 1).filter(isNamed);
  const side = lineups[team].slice(0, from);
  let replaced = lineups[team].slice(from).filter((each) => isNamed(each) && !later.includes(each));
  const size = side.length + names.length + later.length;
  if (size > LIMITS.side.max)
    return { error: `That makes ${size} players. The most is ${LIMITS.side.max}.` };

  for (const name of names) {
    const held = replaced.find(isCalled(name));
    replaced = replaced.filter((place) => place !== held);
    side.push(isNamed({ name }) ? { ...held, ...typedOver(held, name) } : {});
  }
  const lineup = padded([...side, ...later], LIMITS.side.min);
  return { lineups: { ...lineups, [team]: lineup }, replaced };
}
