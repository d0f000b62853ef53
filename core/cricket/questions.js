// What the scorer must be asked before a correction can be made.
import { act } from "./act.js";
import { CORRECTION_TYPES } from "./corrections.js";
import { positionOf } from "./replay.js";

const CAN_CHANGE_OVERS = ["edit", "insert", "remove", "rules"];

/** The action with `player` as the answer to what a "needs-pick" refusal would `ask`. */
export const withPick = (action, { list }, player) => ({
  ...action,
  [list]: [...(action[list] ?? []), player],
});

/** What `act` gives once anyone at all is picked where a pick is needed, and what was `guessed`. */
function tried(match, action, guessed = []) {
  const done = act(match, action);
  const ask = done.refusal?.ask;
  if (!ask?.ids.length) return { ...done, guessed };
  return tried(match, withPick(action, ask, ask.ids.at(-1)), [...guessed, ask]);
}

/** Why the action cannot be done however its questions are answered, or null. */
export function obstacleTo(match, action) {
  const blocks = ({ refusal }) => (refusal && refusal.code !== "needs-incoming" ? refusal : null);
  const refusal = blocks(tried(match, action));
  if (!refusal || !CAN_CHANGE_OVERS.includes(action.type)) return refusal;
  return blocks(tried(match, { along: true, ...action })) && refusal;
}

const shapeOf = (over) =>
  over?.deliveries ? `${over.deliveries} ${over.legalBalls} ${over.finished}` : null;

/** The first over, as `{ innings, over }`, whose balls or end are not the same in both. */
function firstDifference(one, other) {
  for (const { number, overByOver } of positionOf(one).innings) {
    const others = positionOf(other).innings[number - 1]?.overByOver ?? [];
    const over = overByOver.find((each, at) => shapeOf(each) !== shapeOf(others[at]));
    if (over) return { innings: number, over: over.number };
  }
  return null;
}

function answerAt(place, { along, match, refusal, guessed }) {
  if (refusal) return { along, refusal };
  const innings = positionOf(match).innings[place.innings - 1];
  const isGuess = (over) =>
    guessed.some(
      (ask) => ask.list === "bowlers" && ask.innings === place.innings && ask.over === over
    );
  const overs = (innings?.overByOver ?? [])
    .slice(place.over - 1, place.over + 1)
    .map((over) => ({ ...over, bowlers: isGuess(over.number) ? [null] : over.bowlers }));
  return { along, overs, legalBalls: innings?.legalBalls ?? 0 };
}

/**
 * What to ask next, or null when the action is complete. It is one of:
 * - `{ about: "incoming" }`: who came in after a missed wicket
 * - `{ about: "pick", ask }`: a player, as missingPicks.js describes
 * - `{ about: "overs", innings, over, answers }`: whether the later balls move along, where the two
 *   cards part at that over. Each answer has `along`, and either a `refusal`, or the innings'
 *   `legalBalls` and that over and the next as `overs`. A bowler who is yet to be named is null.
 */
export function questionFor(match, action) {
  if (!CORRECTION_TYPES.includes(action.type)) return null;
  const isOpen = action.along === undefined && CAN_CHANGE_OVERS.includes(action.type);
  const ways = (isOpen ? [true, false] : [action.along]).map((along) => ({
    along,
    ...tried(match, { ...action, along }),
  }));
  if (ways.some(({ refusal }) => refusal?.code === "needs-incoming")) return { about: "incoming" };
  // Who came in must be known before the cards are drawn, and who began a new over only after.
  const ask = ways.map(({ guessed }) => guessed[0]).find((first) => !isOpen || first?.instead);
  if (ask) return { about: "pick", ask };
  const [moved, left] = ways;
  if (!isOpen || !(moved.match ?? left.match)) return null;
  const place =
    moved.match && left.match
      ? firstDifference(moved.match, left.match)
      : firstDifference(moved.match ?? left.match, match);
  return place && { about: "overs", ...place, answers: ways.map((way) => answerAt(place, way)) };
}
