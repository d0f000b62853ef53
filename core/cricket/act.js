// The one way to change a match.
import { CORRECTIONS } from "./corrections.js";
import { eligibleBowlers } from "./crease.js";
import { entryRefusal } from "./legality.js";
import { ballEntry } from "./outcome.js";
import { refuse } from "./refusals.js";
import { isClosed, isDecided, nextStep, positionOf, stateOf, withEntry } from "./replay.js";
import { undo, undoTarget, withCorrection } from "./undo.js";

const NOBODY = { striker: null, nonStriker: null, bowler: null, thisOver: [] };

/** The entry for each action, with whatever the position adds to it. */
const ENTRIES = {
  start: ({ striker = null, nonStriker = null, bowler = null }) => ({
    striker,
    nonStriker,
    bowler,
  }),
  ball: (action, innings) => ballEntry(action, innings, action.at),
  batter: ({ player }) => ({ player }),
  bowler: ({ player }, { thisOver }) => ({
    type: thisOver.length > 0 ? "bowlerChange" : "bowler",
    player,
  }),
  alone: () => ({}),
  swap: (_action, { nonStriker }) => ({ player: nonStriker }),
  retire: ({ player = null, hurt = false }) => ({ player, hurt }),
  earlyRunOut: (_action, { nonStriker }) => ({ player: nonStriker }),
  penalty: ({ runs }) => ({ runs }),
  revise: ({ overs = null, target = null }) => ({ overs, target }),
  end: () => ({}),
};

function append(match, action) {
  const position = positionOf(match);
  const entry = { type: action.type, ...ENTRIES[action.type](action, position.current ?? NOBODY) };
  const refused = entryRefusal(position, entry);
  return refused ? { refusal: refused } : { match: withEntry(match, entry) };
}

function correct(match, action) {
  const { entries, refusal: refused } = CORRECTIONS[action.type](match, action);
  return refused ? { refusal: refused } : { match: withCorrection(match, action.type, entries) };
}

const COMMANDS = {
  undo: (match) => (undoTarget(match) ? { match: undo(match) } : refuse("nothing-to-undo")),
  abandon: (match) => ({ match: { ...match, abandoned: true } }),
  finish: (match) =>
    match.reopened ? { match: { ...match, reopened: false } } : refuse("match-undecided"),
  retoss: (match) =>
    undoTarget(match) ? refuse("scoring-begun") : { match: { ...match, entries: [] } },
  reopen: () => refuse("match-open"),
};

/** Returns `{ match }`, a new one with the action done, or `{ refusal }`. */
export function act(match, action, { pickSoleBowler = true } = {}) {
  const done = perform(match, action);
  return done.match && pickSoleBowler ? { match: withSoleBowler(done.match) } : done;
}

function perform(match, action) {
  if (action.type === "rename") {
    return { match: { ...match, names: { ...match.names, [action.player]: action.name } } };
  }
  if (isClosed(stateOf(match))) {
    if (action.type !== "reopen") return refuse("match-closed");
    return { match: { ...match, abandoned: false, reopened: isDecided(positionOf(match)) } };
  }
  const run = COMMANDS[action.type] ?? (action.type in CORRECTIONS ? correct : append);
  const done = run(match, action);
  // Once a correction undecides a reopened match, it completes by itself again.
  const undecided = done.match?.reopened && !isDecided(positionOf(done.match));
  return undecided ? { match: { ...done.match, reopened: false } } : done;
}

/** Whether the action only adds to the log, and so means the same after other entries. */
export const isAddition = (action) => action.type in ENTRIES || action.type === "rename";

export const refusalOf = (match, action) => act(match, action).refusal ?? null;

/** Answers the bowler prompt when only one bowler is eligible. */
export function withSoleBowler(match) {
  if (nextStep(match) !== "bowler") return match;
  const [player, other] = eligibleBowlers(positionOf(match).current);
  return other ? match : act(match, { type: "bowler", player }).match;
}
