// Teams, and the places in their sides.

export const TEAMS = ["A", "B"];
export const PLACE_ID = /^[AB][1-9]\d{0,3}$/;

export const otherTeam = (team) => (team === "A" ? "B" : "A");
export const byTeam = (valueFor) => ({ A: valueFor("A"), B: valueFor("B") });

export const teamOf = (id) => id[0];
export const serialOf = (id) => Number(id.slice(1));

/** One person can hold two places, on one side or on both. */
export function isSamePerson(players, one, other) {
  const person = players[one]?.person;
  return one === other || (Boolean(person) && person === players[other]?.person);
}

/** The lowest id of the team that is not among `taken`. */
export function freePlace(team, taken) {
  let serial = 1;
  while (taken.includes(team + serial)) serial += 1;
  return team + serial;
}

const numberedName = (serial) => `Player ${serial}`;

export const unnamedPlayer = (id) => ({ name: numberedName(serialOf(id)), person: null });

/**
 * Whoever has a person is named. A place with none may hold a name that is still being typed, which
 * counts unless it is one that the app gives to unnamed places.
 */
export function isNamed({ name, person }) {
  if (name === undefined) return false;
  if (person) return true;
  const serial = /\d+/.exec(name)?.[0];
  return !serial || name.toLowerCase() !== numberedName(serial).toLowerCase();
}

/** A place as another side or match takes it: with no id, and numbered afresh if it is unnamed. */
export const freshPlace = ({ name, person }) => (isNamed({ name, person }) ? { name, person } : {});

/**
 * Turns each team's lineup, a list of `{ id, name, person }`, into `{ sides, players }`. All three
 * fields are optional. A place keeps its id for as long as it stays in its team.
 */
export function placesFrom(lineups) {
  const players = {};
  const sides = byTeam((team) => {
    const kept = lineups[team]
      .map(({ id }) => id)
      .filter((id) => PLACE_ID.test(id) && teamOf(id) === team);
    return lineups[team].map(({ id: given, name, person }) => {
      const keeps = kept.includes(given) && !players[given];
      const id = keeps ? given : freePlace(team, [...kept, ...Object.keys(players)]);
      players[id] = name === undefined ? unnamedPlayer(id) : { name, person: person ?? null };
      return id;
    });
  });
  return { sides, players };
}
