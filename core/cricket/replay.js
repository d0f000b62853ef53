// Replays a match's entries into its position: everything that is shown, and never stored.
import { needsBatter, needsBowler } from "./crease.js";
import { completedOvers, countText } from "./figures.js";
import { EFFECTS, bowl, hasReachedTarget, isOver, openInnings } from "./innings.js";
import { copyInnings } from "./inningsState.js";
import { BALLS_PER_OVER, firstToBat, otherTeam } from "./setup.js";

export const openingPosition = (setup) => ({ setup, innings: [], current: null, deliveries: [] });

/** The terms of the innings that starts next. */
export function comingInnings({ setup, innings: [first] }) {
  if (!first) return { team: firstToBat(setup), overs: setup.overs, target: null };
  return { team: otherTeam(first.team), overs: first.overs, target: first.runs + 1 };
}

/** Plays one allowed entry, in place. */
export function advance(position, entry) {
  const { type } = entry;
  if (type === "start") {
    position.current = openInnings(position.setup, comingInnings(position), entry);
    position.innings.push(position.current);
    return;
  }
  const innings = position.current;
  if (type === "ball") {
    const { legalBalls, freeHit } = innings;
    position.deliveries.push({
      entry,
      innings: position.innings.length,
      over: completedOvers(legalBalls),
      ballInOver: (legalBalls % BALLS_PER_OVER) + 1,
      freeHit,
      counted: bowl(innings, entry),
    });
  } else {
    EFFECTS[type](innings, entry);
  }
  innings.closed ||= isOver(innings);
}

export function replay(setup, entries) {
  const position = openingPosition(setup);
  for (const entry of entries) advance(position, entry);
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

/** Appends an allowed entry. It plays on from a copy, so the last over costs what the first did. */
export function withEntry(match, entry) {
  const { setup, innings, current, deliveries } = positionOf(match);
  const copy = current && copyInnings(current);
  const position = {
    setup,
    innings: innings.map((each) => (each === current ? copy : each)),
    current: copy,
    deliveries: deliveries.slice(),
  };
  advance(position, entry);
  return { ...match, entries: remember(match.entries.concat(entry), position) };
}

export const isDecided = ({ innings }) => innings.length === 2 && innings[1].closed;

/** What the log waits for: start, batter, bowler, ball or, once decided, finish. */
export function awaited(position) {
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

export const isClosed = (state) => state === "completed" || state === "abandoned";

/** What the scorer is asked for, or null when the match takes nothing until it is reopened. */
export const nextStep = (match) => (isClosed(stateOf(match)) ? null : awaited(positionOf(match)));

export function targetOf(position) {
  const [first, chase] = position.innings;
  if (chase) return chase.target;
  return first?.closed ? comingInnings(position).target : null;
}

/** The result that the entries give, or null while the match is undecided. */
export function resultOf(position) {
  if (!isDecided(position)) return null;
  const { teams } = position.setup;
  const [first, chase] = position.innings;
  if (hasReachedTarget(chase)) {
    return `${teams[chase.team]} won by ${countText(chase.wicketLimit - chase.wickets, "wicket")}`;
  }
  const margin = chase.target - 1 - chase.runs;
  return margin === 0 ? "Match tied" : `${teams[first.team]} won by ${countText(margin, "run")}`;
}
