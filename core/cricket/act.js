// The one way to change a match.
import { CORRECTION_TYPES, correct } from "./corrections.js";
import { eligibleBowlers, isAtCrease, soleBowler } from "./crease.js";
import { DETAILS, lineupsOf, readPlayer } from "./details.js";
import { ENTRY_TYPES, OVER_END, entryFor } from "./entries.js";
import { whyRefused } from "./legality.js";
import { refuse } from "./refusals.js";
import { awaited, positionOf, stateOf, withEntry } from "./replay.js";
import { isClosed } from "./figures.js";
import { isDecided, resultOf } from "./result.js";
import { TEAMS, freePlace, unnamedPlayer } from "./sides.js";
import { undo, undoIndex, undoTarget } from "./undo.js";

/** A bowler may carry on when all the others are common players who are batting. */
const mustCarryOn = ({ players }, { current }) =>
  eligibleBowlers(current).every((id) => isAtCrease(current, players, id));

function append(match, action) {
  const position = positionOf(match);
  const entry = entryFor(action, position);
  const code = whyRefused(position, entry);
  const isWaived = code === "bowled-last-over" && mustCarryOn(match, position);
  return code && !isWaived ? refuse(code) : { match: withEntry(match, entry) };
}

function ball(match, action) {
  const done = append(match, action);
  if (done.refusal) return done;
  const { current, deliveries } = positionOf(done.match);
  const endsOver = deliveries.at(-1).legal && current.over.legalBalls >= current.rules.ballsPerOver;
  return endsOver ? { match: withEntry(done.match, OVER_END) } : done;
}

/** With a `delivery`, that comes first, and it is kept even if it leaves nobody to retire. */
function retire(match, action) {
  const alone = append(match, action);
  if (alone.refusal || !action.delivery) return alone;
  const bowled = ball(match, { ...action.delivery, type: "ball", at: action.at });
  const both = bowled.match && append(bowled.match, action);
  return both?.match ? both : bowled;
}

function addPlayer(match, { team, name, person }) {
  if (!TEAMS.includes(team)) return refuse("unknown-value");
  const id = freePlace(team, Object.keys(match.players));
  const { player, refusal } = readPlayer(name === undefined ? unnamedPlayer(id) : { name, person });
  if (refusal) return { refusal };
  return append(
    { ...match, players: { ...match.players, [id]: player } },
    { type: "addPlayer", player: id }
  );
}

/** Named while its wicket is the last thing done, a fielder is part of that ball. */
function fielder(match, action) {
  const done = correct(match, action);
  const index = done.match && positionOf(match).deliveries[action.number - 1].index;
  if (index !== undoIndex(match)) return done;
  const entries = match.entries.slice();
  entries[index] = { ...entries[index], fielder: action.fielder ?? null };
  return { match: { ...match, entries } };
}

/** Back to before Start, keeping the sides, overs and rules as they now are. */
function retoss(match) {
  const { deliveries, events, innings } = positionOf(match);
  if (deliveries.length + events.length > 0) return refuse("scoring-begun");
  const overs = innings[0]?.overs ?? match.setup.overs;
  return DETAILS.setup({ ...match, entries: [] }, { overs, lineups: lineupsOf(match) });
}

const eachWith = (types, perform) => Object.fromEntries(types.map((type) => [type, perform]));

const ACTIONS = {
  ...eachWith(ENTRY_TYPES, append),
  ...eachWith(CORRECTION_TYPES, correct),
  ...DETAILS,
  ball,
  retire,
  addPlayer,
  fielder,
  retoss,
  award: (match, action) => append({ ...match, reopened: false }, action),
  undo: (match) => (undoTarget(match) ? { match: undo(match) } : refuse("nothing-to-undo")),
  abandon: (match) => ({ match: { ...match, abandoned: true } }),
  finish: (match) =>
    match.reopened ? { match: { ...match, reopened: false } } : refuse("match-undecided"),
  reopen: (match) =>
    isClosed(stateOf(match))
      ? { match: { ...match, abandoned: false, reopened: true } }
      : refuse("match-open"),
};

/** These change no score, so a finished match takes them as it is. */
const HARMLESS = ["reopen", "rename", "teams", "series", "fielder", "playerOfTheMatch"];

function needsReopening(match, { type }) {
  if (!isClosed(stateOf(match)) || HARMLESS.includes(type)) return false;
  const isTied = !match.abandoned && resultOf(positionOf(match)).kind === "tie";
  return !(isTied && ["superOver", "award"].includes(type));
}

function withSoleBowler(match) {
  const player =
    awaited(match) === "bowler" && soleBowler(positionOf(match).current, match.players);
  return player ? withEntry(match, { type: "bowler", player, why: "sole" }) : match;
}

function attempt(match, action) {
  if (!Object.hasOwn(ACTIONS, action.type)) return refuse("unknown-action");
  if (needsReopening(match, action)) return refuse("match-closed");
  return ACTIONS[action.type](match, action);
}

/**
 * Returns `{ match }`, a new one with the action done, or `{ refusal }`. A correction also returns
 * what it moved (see rework.js). A script that answers every prompt turns `pickSoleBowler` off.
 */
export function act(match, action, { pickSoleBowler = true } = {}) {
  const done = attempt(match, action);
  if (done.refusal) return done;
  // Once it is undecided, a reopened match completes by itself again.
  const isUndecided = done.match.reopened && !isDecided(positionOf(done.match));
  const after = isUndecided ? { ...done.match, reopened: false } : done.match;
  return { ...done, match: pickSoleBowler ? withSoleBowler(after) : after };
}

/** Whether the action means the same after other entries, as a correction or an Undo does not. */
export const isAddition = ({ type }) => ENTRY_TYPES.includes(type) || Object.hasOwn(DETAILS, type);

export const refusalOf = (match, action) => attempt(match, action).refusal ?? null;
