// The match in a scorer's words.
import { DISMISSALS, SUBSTITUTE } from "./dismissals.js";
import { chaseOf, countText, latestCard, oversBowled, targetInForce } from "./figures.js";
import { BYE_NAMES, CALL_NAMES, boundaryOf } from "./outcome.js";
import { isSuperOver } from "./rules.js";
import { otherTeam } from "./sides.js";

function runsText(ball) {
  if (ball.byes) return countText(ball.runs, BYE_NAMES[ball.byes].toLowerCase());
  if (ball.declared) return countText(ball.runs, "declared run");
  return { 4: "Four", 6: "Six" }[boundaryOf(ball)] ?? countText(ball.runs, "run");
}

function ballText(ball) {
  const scored = [CALL_NAMES[ball.call], ball.runs > 0 && runsText(ball)].filter(Boolean);
  const parts = [scored.join(" + "), DISMISSALS[ball.dismissal]?.name].filter(Boolean);
  return (parts.join(", ") || "Dot ball") + (ball.doubled ? " ×2" : "");
}

function penaltyText({ runs, toFielding }) {
  if (runs < 0)
    return `${countText(-runs, "run")} taken ${toFielding ? "from the fielding side" : "away"}`;
  return countText(runs, "penalty run") + (toFielding ? " to the fielding side" : "");
}

/** Each in full, then in a word that fits on a key. */
const NAMES = {
  batter: ["New batter"],
  swap: ["Strike swap", "Swap"],
  bowler: ["Bowler change", "Bowler"],
  retire: [null, "Retired"],
  penalty: [null, "Penalty"],
  earlyRunOut: ["Run out before the ball", "Run out"],
  timedOut: ["Timed out"],
  noFreeHit: ["Not a free hit", "Free hit"],
  doubleBall: ["Double runs", "×2"],
  doubleOver: ["Double runs", "×2"],
  double: ["Double runs", "×2"],
  batOn: ["Bat on"],
  overEnd: ["End over"],
  revise: ["New overs or target", "Revise"],
  end: ["End Innings", "End"],
  addPlayer: ["Added player", "Player"],
  dropPlayer: ["Dropped player", "Player"],
  superOver: ["Super Over", "Super"],
  award: ["Award"],
  edit: ["Ball edit", "Edit"],
  insert: ["Inserted ball", "Insert"],
  remove: ["Removed ball", "Remove"],
  swapFrom: ["Batter swap", "Swap"],
  replace: ["Player correction", "Player"],
  bowlerOf: ["Bowler correction", "Bowler"],
  insertEvent: ["Missed entry", "Insert"],
  editEvent: ["Edit"],
  removeEvent: ["Removed entry", "Remove"],
  fielder: ["Fielder"],
  oneMore: ["One more ball", "One more"],
  rules: ["Rule change", "Rules"],
  toss: ["Toss correction", "Toss"],
};

/** Names a mark, or anything that Undo can take back. */
export function describe(entry) {
  if (entry.type === "ball") return ballText(entry);
  if (entry.type === "retire") return DISMISSALS[entry.dismissal].name;
  if (entry.type === "penalty") return penaltyText(entry);
  return NAMES[entry.type]?.[0] ?? entry.text;
}

export function describeBriefly(entry) {
  if (entry.type !== "ball") return NAMES[entry.type].at(-1);
  if (entry.dismissal) return "Wicket";
  if (entry.call) return CALL_NAMES[entry.call] + (entry.runs ? `+${entry.runs}` : "");
  if (entry.byes) return `${BYE_NAMES[entry.byes]} ${entry.runs}`;
  return entry.declared ? `${entry.runs}D` : describe(entry);
}

export function inningsName(number) {
  if (number <= 2) return number === 1 ? "1st innings" : "2nd innings";
  return number <= 4 ? "Super Over" : `Super Over ${Math.ceil(number / 2) - 1}`;
}

/** "2.4" is the fourth ball of the third over. A wide or no-ball shares the next ball's number. */
export const ballNumber = ({ over, ballInOver }) => `${over}.${ballInOver}`;

export const fielderName = (id, names) => (id === SUBSTITUTE ? "sub" : names[id]);

/** How a batting line ended. A dismissal from a later release is shown as it came. */
export function dismissalText({ out, by, fielder, outs, retired }, names) {
  if (!out) {
    const times = outs > 0 && `out ${["once", "twice"][outs - 1] ?? `${outs} times`}`;
    return [times, retired].filter(Boolean).join(", ") || "not out";
  }
  if (!Object.hasOwn(DISMISSALS, out)) return out;
  const ownBowling = Boolean(by) && by === fielder;
  return DISMISSALS[out].card({
    bowler: names[by],
    fielder: fielderName(fielder, names),
    ownBowling,
  });
}

const RESULT_TEXTS = {
  runs: (winner, margin) => `${winner} won by ${countText(margin, "run")}`,
  wickets: (winner, margin) => `${winner} won by ${countText(margin, "wicket")}`,
  tie: () => "Match tied",
  superOver: (winner) => `Match tied (${winner} won the Super Over)`,
  tieBreak: (winner) => `Match tied (${winner} won the tie-break)`,
  awarded: (winner) => `Match awarded to ${winner}`,
};

export const resultText = ({ kind, winner, margin }, teams) =>
  RESULT_TEXTS[kind](teams[winner], margin);

/** "Need 14 off 9" while a chase is on, else null. */
export function needText(board) {
  const chase = chaseOf(board);
  if (!chase?.requiredRate) return null;
  const { needed, lead, ballsLeft } = chase;
  return lead > 0
    ? `${lead} ahead, ${countText(ballsLeft, "ball")} left`
    : `Need ${needed} off ${ballsLeft}`;
}

/** "Target 61 · Req. 7.50" while a chase is on. A side that is ahead needs no rate. */
export function targetText(board) {
  const { needed, requiredRate } = chaseOf(board) ?? {};
  const target = `Target ${targetInForce(board)}`;
  return requiredRate && needed > 0 ? `${target} · Req. ${requiredRate}` : target;
}

const DOUBLE_TEXTS = { ball: "Double runs: next ball", over: "Double runs: this over" };

/** What double runs are on for, or null. */
export const doubleText = (board) => DOUBLE_TEXTS[board.double] ?? null;

/** Where wickets cost runs, a target can be below 1. */
const lowTargetText = (target) => `must finish on ${target} or more`;

/** What the side that bats next must do. */
export function taskText({ teams, coming: { team, target, overs } }) {
  if (target === null) return `${teams[team]} bat first in the Super Over`;
  const length = countText(overs, "over");
  return target > 0
    ? `${teams[team]} need ${countText(target, "run")} from ${length}`
    : `${teams[team]} ${lowTargetText(target)} after ${length}`;
}

export const scoreText = ({ runs, wickets }) => `${runs}/${wickets}`;

export const scoreLine = (card) => `${scoreText(card)} (${oversBowled(card)})`;

/** Both teams in batting order, as `{ team, name, score }`. The score is null until it bats. */
export function scoresOf({ innings, teams }) {
  const first = innings[0]?.team ?? "A";
  return [first, otherTeam(first)].map((team, index) => ({
    team,
    name: teams[team],
    score: innings[index] ? scoreLine(innings[index]) : null,
  }));
}

export const fixtureText = ({ A, B }) => `${A} v ${B}`;

/** The match in one line, such as "Tigers 96/4, need 14 off 9". */
export function headlineOf(board) {
  const { teams, result, state, coming } = board;
  const card = latestCard(board);
  if (result) return result;
  if (state === "abandoned") return "Match abandoned";
  if (!card) return fixtureText(teams);
  if (coming && coming.target === null) return "Scores level, Super Over to come";
  const side = `${isSuperOver(card) ? "Super Over: " : ""}${teams[card.team]}`;
  if (coming) {
    const task = coming.target > 0 ? `need ${coming.target}` : lowTargetText(coming.target);
    return `${side} ${scoreText(card)}, ${teams[coming.team]} ${task}`;
  }
  const need = needText(board)?.toLowerCase();
  return need ? `${side} ${scoreText(card)}, ${need}` : `${side} ${scoreLine(card)}`;
}
