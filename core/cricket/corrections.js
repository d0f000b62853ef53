// Each correction rewrites the entries and returns `{ entries }`, or `{ refusal }`.
import { battersIn, yetToBat } from "./crease.js";
import { completedOvers } from "./figures.js";
import { bowlerRefusal, entryRefusal } from "./legality.js";
import { ballEntry } from "./outcome.js";
import { refuse } from "./refusals.js";
import { advance, openingPosition, positionOf } from "./replay.js";
import { isAnswer } from "./undo.js";
import { ballNumber, describe, inningsName } from "./wording.js";

const CLASHES = {
  "other-over": "it would move into another over",
  "innings-ended": "the innings would end before it",
  "innings-reopened": "the 1st innings would not have ended",
  "free-hit": "it would be a free hit, when only a run out counts",
  "awaits-batter": "a new batter would be needed before it",
  "overs-bowled": "more overs would have been bowled than it allows",
};

/** These hold no runs or wickets, so one that has lost its place can go. */
const canBeDropped = (entry) => isAnswer(entry) || ["swap", "bowlerChange"].includes(entry.type);

function clashOf(position, entry, inningsNumber, delivery) {
  const innings = position.current;
  if (entry.type !== "start") {
    if (position.innings.length < inningsNumber) return "innings-reopened";
    if (innings.closed) return "innings-ended";
  }
  if (delivery && completedOvers(innings.legalBalls) !== delivery.over) return "other-over";
  return entryRefusal(position, entry)?.code;
}

function inTheWay(entry, inningsNumber, delivery, clash) {
  const what = delivery
    ? `Ball ${ballNumber(delivery)} of the ${inningsName(inningsNumber)} (${describe(entry)})`
    : `“${describe(entry)}” in the ${inningsName(inningsNumber)}`;
  const why = CLASHES[clash] ?? "it was recorded with other players on the field";
  return refuse("in-the-way", `${what} is in the way: ${why}. Undo back to the mistake instead.`);
}

/** Replays rewritten entries, of which `fresh` is the ball that the scorer has just entered. */
function settle(match, rewritten, fresh) {
  const recorded = new Map(positionOf(match).deliveries.map((ball) => [ball.entry, ball]));
  const position = openingPosition(match.setup);
  const entries = [];
  let inningsNumber = 0;
  for (const entry of rewritten) {
    if (entry.type === "start") inningsNumber += 1;
    const delivery = recorded.get(entry);
    const clash = clashOf(position, entry, inningsNumber, delivery);
    if (!clash) {
      advance(position, entry);
      entries.push(entry);
    } else if (entry === fresh) {
      return refuse(clash);
    } else if (!canBeDropped(entry) && !(entry.type === "end" && clash === "innings-ended")) {
      return inTheWay(entry, inningsNumber, delivery, clash);
    }
  }
  return { entries };
}

/** Wraps a correction that starts at the match's `number`th delivery, counted from 1. */
const atBall = (correct) => (match, action) => {
  const ball = positionOf(match).deliveries[action.number - 1]?.entry;
  if (!ball) return refuse("no-such-ball");
  const index = match.entries.indexOf(ball);
  const around = { before: match.entries.slice(0, index), after: match.entries.slice(index + 1) };
  return correct(match, action, { ball, ...around });
};

const edit = atBall((match, { outcome }, { before, ball, after }) => {
  const fresh = ballEntry(outcome, ball, ball.at);
  return settle(match, [...before, fresh, ...after], fresh);
});

const insert = atBall((match, { outcome }, { before, ball, after }) => {
  const fresh = ballEntry(outcome, ball, ball.at);
  return settle(match, [...before, fresh, ball, ...after], fresh);
});

const remove = atBall((match, _action, { before, after }) => settle(match, [...before, ...after]));

const swapFrom = atBall((match, { number }, { before, ball, after }) => {
  const { current, deliveries } = positionOf(match);
  if (!ball.striker) return refuse("no-players");
  if (!ball.nonStriker) return refuse("no-partner");
  if (deliveries.length - number >= current.ballsInPartnership)
    return refuse("earlier-partnership");
  const exchanged = [ball, ...after].map((entry) =>
    entry.type === "ball"
      ? { ...entry, striker: entry.nonStriker, nonStriker: entry.striker }
      : entry
  );
  return settle(match, [...before, ...exchanged]);
});

const PLAYER_FIELDS = ["striker", "nonStriker", "bowler", "out", "player"];

function handOver(match, since, { player, by }) {
  const first = match.entries.findLastIndex((entry) => since.includes(entry.type));
  const rewritten = match.entries.map((entry, index) => {
    const fields = index < first ? [] : PLAYER_FIELDS.filter((field) => entry[field] === player);
    return fields.reduce((changed, field) => ({ ...changed, [field]: by }), entry);
  });
  return settle(match, rewritten);
}

function replace(match, action) {
  const innings = positionOf(match).current;
  if (!innings || innings.closed || !action.player) return refuse("not-on-field");
  if (action.player === innings.bowler) {
    const barred = bowlerRefusal(innings, action.by);
    return barred
      ? { refusal: barred }
      : handOver(match, ["start", "bowler", "bowlerChange"], action);
  }
  if (!battersIn(innings).includes(action.player)) return refuse("not-on-field");
  if (!innings.batters.includes(action.by)) return refuse("not-in-side");
  if (!yetToBat(innings).includes(action.by)) return refuse("has-batted");
  return handOver(match, ["start"], action);
}

export const CORRECTIONS = { edit, insert, remove, swapFrom, replace };
