// Puts double runs on, or takes them off, balls that are already in a draft (draftLog.js).
import { refuse } from "./refusals.js";
import { positionOf } from "./replay.js";

/** For the over that holds the item at `index`. Its entry comes before the over's first ball. */
function setOver(draft, index, on) {
  const opens = ({ entry }, at) => at < index && ["start", "overEnd"].includes(entry.type);
  const from = draft.findLastIndex(opens);
  const switched = draft.slice(from, index).find(({ entry }) => entry.type === "doubleOver");
  if (on === Boolean(switched)) return refuse("double-unchanged");
  const firstBall = draft.findIndex(({ entry }, at) => at > from && entry.type === "ball");
  const item = { innings: draft[from].innings, entry: { type: "doubleOver" } };
  if (switched) switched.entry = null;
  else draft.splice(firstBall < 0 ? index : firstBall, 0, item);
}

/** Takes out the "next ball" entry that covers the ball at `index`. Its other balls stay doubled. */
function release(draft, index) {
  const isLast = ({ entry, mark }) => mark?.legal || ["start", "doubleBall"].includes(entry.type);
  const from = draft.findLastIndex((item, at) => at < index && isLast(item));
  if (!draft[from].entry.on) return;
  for (const item of draft.slice(from + 1)) {
    if (item.entry.type === "ball") item.entry = { ...item.entry, doubled: true };
    if (isLast(item)) break;
  }
  draft[from].entry = null;
}

function setBall(draft, { index, doubled }, on) {
  if (draft[index].over.doubled) return refuse("over-is-doubled");
  if (on === doubled) return refuse("double-unchanged");
  release(draft, index);
  draft[index].entry = { ...draft[index].entry, doubled: on };
}

/** For the `number`th delivery or its whole `over`. With no number, for the over now being bowled. */
export function setDouble(draft, { number, over = false, on = true }, match) {
  const { deliveries, current, award } = positionOf(match);
  if (over && number === undefined) {
    if (!current) return refuse("awaits-start");
    return current.closed || award ? refuse("innings-ended") : setOver(draft, draft.length, on);
  }
  const ball = deliveries[number - 1];
  if (!ball) return refuse("no-such-ball");
  return over ? setOver(draft, ball.index, on) : setBall(draft, ball, on);
}
