// Replays a match's entries into its position: everything that is shown, and never stored.
import { needsBatter, needsBowler } from "./crease.js";
import { advance } from "./effects.js";
import { isClosed } from "./figures.js";
import { copyInnings } from "./inningsState.js";
import { isDecided } from "./result.js";

export const openingPosition = (setup) => ({
  setup,
  sides: setup.sides,
  innings: [],
  current: null,
  deliveries: [],
  events: [],
  inningsDue: 2,
  chaseTerms: { overs: null, target: null },
  headStart: 0,
  award: null,
});

export function replay(setup, entries) {
  const position = openingPosition(setup);
  for (let index = 0; index < entries.length; index++) advance(position, entries[index], index);
  return position;
}

// A log is never changed in place, so each is replayed once. Callers only read the position. It is
// a hidden field of its log, because a WeakMap keeps every old position until a full collection.
const POSITION = Symbol("position");
const remember = (entries, position) =>
  Object.defineProperty(entries, POSITION, { value: position, writable: true });

export function positionOf({ setup, entries }) {
  if (entries[POSITION]?.setup !== setup) remember(entries, replay(setup, entries));
  return entries[POSITION];
}

/** The position just before the entry at `index`. */
export const positionAt = ({ setup, entries }, index) => replay(setup, entries.slice(0, index));

/** Appends an allowed entry. It plays on from a copy, so the last over costs what the first did. */
export function withEntry(match, entry) {
  const before = positionOf(match);
  const current = before.current && copyInnings(before.current);
  const position = Object.assign(openingPosition(before.setup), before, {
    innings: before.innings.map((each) => (each === before.current ? current : each)),
    current,
    deliveries: before.deliveries.slice(),
    events: before.events.slice(),
  });
  advance(position, entry, match.entries.length);
  return { ...match, entries: remember(match.entries.concat(entry), position) };
}

/** What the log waits for: start, batter, bowler, ball or, once decided, finish. */
export function awaitedAt(position) {
  const innings = position.current;
  if (isDecided(position)) return "finish";
  if (!innings || innings.closed) return "start";
  if (needsBatter(innings)) return "batter";
  return needsBowler(innings) ? "bowler" : "ball";
}

export function stateOf(match) {
  const position = positionOf(match);
  if (match.abandoned) return "abandoned";
  if (isDecided(position)) return match.reopened ? "live" : "completed";
  if (!position.current) return "setup";
  return position.current.closed ? "break" : "live";
}

/** What the scorer is asked for, or null when the match takes nothing until it is reopened. */
export const awaited = (match) => (isClosed(stateOf(match)) ? null : awaitedAt(positionOf(match)));
