// Changes to the lineups before a match starts. Each gives what the `setup` action takes.
import { LIMITS } from "../cricket/limits.js";
import { freshPlace, isNamed, otherTeam } from "../cricket/sides.js";
import { isCalled, personFor } from "./identity.js";

const padded = (lineup, size) => [...lineup, ...Array(Math.max(size - lineup.length, 0)).fill({})];

export const withAdded = (lineups, team, place = {}) => ({
  ...lineups,
  [team]: [...lineups[team], place],
});

export const withDropped = (lineups, team, index) => ({
  ...lineups,
  [team]: lineups[team].filter((_place, at) => at !== index),
});

export function withMovedUp(lineups, team, index) {
  const lineup = [...lineups[team]];
  lineup.splice(index - 1, 2, lineup[index], lineup[index - 1]);
  return { ...lineups, [team]: lineup };
}

export function withMovedAcross(lineups, team, index) {
  const place = freshPlace(lineups[team][index]);
  return withAdded(withDropped(lineups, team, index), otherTeam(team), place);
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
 * Puts a list of names into the company's team (see identity.js). From the top it becomes the whole
 * side. Lower down it takes that place and the unnamed ones after it. Returns `{ lineups }` or
 * `{ error }`.
 */
export function withList(company, names, from, newId) {
  const { lineups, team } = company;
  const later = from === 0 ? [] : lineups[team].slice(from + 1).filter(isNamed);
  const side = lineups[team].slice(0, from);
  let replaced = lineups[team].slice(from).filter((each) => isNamed(each) && !later.includes(each));
  const size = side.length + names.length + later.length;
  if (size > LIMITS.side.max)
    return { error: `That makes ${size} players, and a side has at most ${LIMITS.side.max}.` };

  for (const name of names) {
    const held = replaced.find(isCalled(name));
    replaced = replaced.filter((place) => place !== held);
    const soFar = { ...company, lineups: { ...lineups, [team]: [...side, ...later] } };
    side.push(
      !isNamed({ name }) ? {} : { ...held, name, person: personFor(name, soFar, newId(), held) }
    );
  }
  return { lineups: { ...lineups, [team]: padded([...side, ...later], LIMITS.side.min) } };
}
