// The fixtures that a plan's teams, groups, meetings and qualifiers make.
import { FINAL } from "./filing.js";
import { GROUP_LETTERS } from "./plan.js";

const range = (length) => Array.from({ length }, (_, index) => index);

export const newFixture = (id, sides, fields) => ({
  id,
  sides,
  label: null,
  stage: null,
  note: null,
  ...fields,
});

/** Each group as `{ letter, teams }`. */
export const groupsOf = ({ teams, groups }) =>
  GROUP_LETTERS.slice(0, groups).map((letter) => ({
    letter,
    teams: teams.filter(({ group }) => group === letter),
  }));

/** Deals the teams out in the order listed, the first few to Group A. */
export function dealtInto(teams, groups) {
  const sizes = range(groups).map((index) => Math.ceil((teams.length - index) / groups));
  const letters = sizes.flatMap((size, index) => Array(size).fill(GROUP_LETTERS[index]));
  return teams.map((team, index) => ({ ...team, group: letters[index] ?? null }));
}

/** Rounds of pairs, by the circle method: the first stays put and the rest move round it. */
function roundsAmong(ids) {
  const [fixed, ...turning] = ids.length % 2 === 0 ? ids : [...ids, null];
  return range(turning.length).map((round) => {
    const line = [...turning.slice(round), ...turning.slice(0, round)];
    const rest = range((line.length - 1) / 2).map((index) => [
      line[1 + index],
      line.at(-1 - index),
    ]);
    return [[fixed, line[0]], ...rest].filter((pair) => !pair.includes(null));
  });
}

/** The first of each list, then the second of each, and so on. */
const inTurns = (lists) =>
  range(Math.max(0, ...lists.map(({ length }) => length))).map((index) =>
    lists.filter(({ length }) => index < length).map((list) => list[index])
  );

/** An id comes from the two teams, so a new draw keeps what was played. */
function groupFixtures(plan) {
  const roundsByGroup = groupsOf(plan).map(({ teams }) =>
    range(plan.meetings).flatMap((meeting) =>
      roundsAmong(teams.map(({ id }) => id)).map((pairs) =>
        pairs.map((pair) => {
          const sides = (meeting === 0 ? pair : [pair[1], pair[0]]).map((team) => ({ team }));
          return newFixture([...[...pair].sort(), meeting + 1].join(" "), sides);
        })
      )
    )
  );
  return inTurns(roundsByGroup).flatMap((round) => inTurns(round).flat());
}

/** 1, 8, 4, 5, 2, 7, 3, 6: the best seeds meet last. */
const seedOrder = (size) =>
  size === 1 ? [1] : seedOrder(size / 2).flatMap((seed) => [seed, size + 1 - seed]);

const ROUND_NAMES = { 2: "Final", 4: "Semi-final", 8: "Quarter-final" };

function namesOf(size, number, count) {
  const name = ROUND_NAMES[size];
  if (!name) return { stage: `Last ${size}`, label: `Last ${size}, match ${number}` };
  return count === 1
    ? { stage: name, label: name }
    : { stage: `${name}s`, label: `${name} ${number}` };
}

/** A round and all after it. A side that is paired with null has a bye. */
function roundsFrom(sides) {
  const size = sides.length;
  if (size < 2) return [];
  const pairs = range(size / 2).map((index) => sides.slice(2 * index, 2 * index + 2));
  const played = pairs.filter(([, other]) => other);
  const fixtures = played.map((pair, index) => {
    const id = size === 2 ? FINAL : `last-${size}-${pairs.indexOf(pair) + 1}`;
    return newFixture(id, pair, namesOf(size, index + 1, played.length));
  });
  const through = pairs.map((pair) =>
    pair[1] ? { winner: fixtures[played.indexOf(pair)].id } : pair[0]
  );
  return [...fixtures, ...roundsFrom(through)];
}

function knockoutFixtures({ qualifiers }) {
  if (qualifiers < 2) return [];
  const order = seedOrder(2 ** Math.ceil(Math.log2(qualifiers)));
  return roundsFrom(order.map((seed) => (seed <= qualifiers ? { seed } : null)));
}

export const drawOf = (plan) => [...groupFixtures(plan), ...knockoutFixtures(plan)];
