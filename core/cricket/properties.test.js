import assert from "node:assert/strict";
import { test } from "node:test";
import { dequal } from "dequal";
import * as fc from "fast-check";
import { BALLS, RUNS, answersTo, setups, withBatter } from "../../testing/randomMatches.js";
import { cardOf } from "../../testing/cases.js";
import { asStored } from "../../tools/asStored.js";
import { readAction, scriptedMatch } from "../../tools/script.js";
import { snapshotOf } from "../live/snapshotOf.js";
import { readSnapshot } from "../live/snapshotSchema.js";
import { readMatch, writeMatch } from "../record/matchText.js";
import {
  act,
  awaited,
  battersIn,
  cardsOf,
  consequencesText,
  describe,
  describeBriefly,
  headlineOf,
  positionOf,
  questionFor,
  refusalOf,
  scoreboardOf,
  totalExtras,
  undoTarget,
  withPick,
} from "./index.js";
import { isPlayable } from "./legality.js";
import { replay } from "./replay.js";

// PLAYER stands for any player, TEAM for either, and N and E for a ball's and an event's number.
const balls = fc.constantFrom(...BALLS);
const events = fc.constantFrom(
  ..."early-runout,timed-out PLAYER,penalty 5,penalty -3,penalty 2 fielding".split(","),
  ..."retire BATTER hurt,retire BATTER out,retire BATTER notout".split(",")
);
const others = fc.constantFrom(
  ..."swap,undo,undo,alone,end,overs 1,overs 3,target 9,reopen,finish,abandon,retoss".split(","),
  ..."bowler PLAYER,batter PLAYER,end-over,one-more,no-free-hit,super-over,award TEAM".split(","),
  ..."remove N,swap-from N,replace BATTER PLAYER,replace PLAYER PLAYER innings 1".split(","),
  ..."remove-event E,bowler-of N PLAYER,fielder N PLAYER,toss TEAM bat,ADD,DROP".split(","),
  ..."set wideRuns 2,set lastBatterAlone true,set rebowl never,set wickets 2".split(","),
  ..."remove N along,remove N along,set rebowl never along,set rebowl always along,bat-on".split(
    ","
  ),
  ..."double-next,double-next off,double-over,undouble-over,double-ball N,undouble-ball N".split(
    ","
  ),
  ..."double-over N,undouble-over N,0 stumped PLAYER".split(",")
);
const sentence = (...parts) => fc.tuple(...parts).map((words) => words.join(" "));
const incoming = fc.constantFrom("", "in PLAYER");
const along = fc.constantFrom("", "along");
const texts = fc.oneof(
  { weight: 10, arbitrary: balls },
  { weight: 5, arbitrary: others },
  {
    weight: 4,
    arbitrary: sentence(
      fc.constantFrom("edit N", "insert N", "insert-after N"),
      balls,
      incoming,
      along
    ),
  },
  events,
  sentence(fc.constantFrom("edit-event E", "insert N"), events, incoming)
);
const moves = fc.array(fc.tuple(texts, fc.noBias(fc.nat())), { maxLength: 120, size: "max" });

function actionFor(match, text, dice) {
  const pick = (list, salt = 1) => list[Math.floor(dice / salt) % list.length];
  const { current, deliveries, events: marks } = positionOf(match);
  if (!refusalOf(match, { type: "superOver" })) return { type: "superOver" };
  if (awaited(match) !== "ball" && dice % 4 > 0) return pick(answersTo(match), 4);
  const anyone = (salt) => pick(Object.keys(match.players), salt);
  if (text === "ADD") return { type: "addPlayer", team: pick(["A", "B"], 4) };
  if (text === "DROP") return { type: "dropPlayer", player: anyone(4) };
  return readAction(
    withBatter(text, current && pick(battersIn(current), 4))
      .replace(/PLAYER/g, (_word, at) => anyone(at))
      .replace("TEAM", pick(["A", "B"], 4))
      .replace("N", deliveries.length - pick([0, 0, 1, 2, 3, 5, 9, 17], 8))
      .replace("E", marks.length - pick([0, 1], 8))
  );
}

const perform = (match, action) =>
  act(match, action, { pickSoleBowler: match.setup.overs % 2 === 0 });

/** Most of a correction's questions get an answer. */
function withAnswers(match, action, dice) {
  const ask = perform(match, action).refusal?.ask;
  if (!ask?.ids.length || dice % 9 === 0) return action;
  return withAnswers(match, withPick(action, ask, ask.ids[dice % ask.ids.length]), dice >> 2);
}

/** Any write to it then throws. */
function frozen(value) {
  if (typeof value !== "object" || value === null || Object.isFrozen(value)) return value;
  Object.values(value).forEach(frozen);
  return Object.freeze(value);
}

/** Checks `claim({ before, action, match, refusal, done })` after every action of random matches. */
function afterEveryAction(claim) {
  const played = fc.property(setups(2, 5), moves, (setup, list) => {
    let before = scriptedMatch(setup);
    for (const [text, dice] of list) {
      const action = withAnswers(before, actionFor(before, text, dice), dice);
      frozen(before);
      const done = perform(before, action);
      claim({ before, action, match: before, ...done, done });
      before = done.match ?? before;
    }
  });
  fc.assert(played, RUNS);
}

const sum = (lines, figure) => lines.reduce((total, line) => total + line[figure], 0);
const marksOf = (board) =>
  cardsOf(board).flatMap(({ overByOver }) => overByOver.flatMap(({ marks }) => marks));

const shownOf = (board) => [
  [headlineOf(board), board.striker, board.bowler, board.freeHit, board.double],
  cardsOf(board).map(({ overByOver, ...card }) => [
    card,
    overByOver.map(({ runs, total, marks }) => [runs, total, marks.length]),
  ]),
  marksOf(board).map((mark) => [
    describe(mark),
    mark.striker ?? null,
    mark.bowler ?? null,
    mark.out,
  ]),
];

test("the total adds up by batters and by bowlers", () =>
  afterEveryAction(({ match }) => {
    for (const card of cardsOf(scoreboardOf(match))) {
      const { extras, batting, bowling } = card;
      const scored = card.runs + card.deducted - card.bonus;
      assert.equal(card.fall.length, card.wickets);
      if (match.setup.mode === "quick") continue;
      assert.equal(scored, sum(batting, "runs") + totalExtras(extras));
      assert.equal(scored, sum(bowling, "runs") + extras.byes + extras.legByes + extras.penalty);
      assert.equal(card.legalBalls, sum(bowling, "legalBalls"));
      assert.equal(card.wickets, sum(batting, "outs"));
    }
  }));

test("the overs hold each delivery once, and a correction loses none unsaid", () =>
  afterEveryAction(({ before, action, match, fallen }) => {
    const ballsIn = (marks) => marks.filter(({ type }) => type === "ball");
    const { deliveries } = positionOf(match);
    assert.deepEqual(ballsIn(marksOf(scoreboardOf(match))), deliveries);
    if (!fallen) return;
    const added = { insert: 1, remove: -1 }[action.type] ?? 0;
    assert.equal(
      deliveries.length + ballsIn(fallen).length,
      positionOf(before).deliveries.length + added
    );
  }));

test("Undo restores the state exactly after any ball, event or correction", () =>
  afterEveryAction(({ before, action, match }) => {
    const isAmendment = action.type === "fielder" && match.corrections === before.corrections;
    const isUndoable = undoTarget(match) !== undoTarget(before) && !isAmendment;
    if (!isUndoable || ["undo", "retoss"].includes(action.type)) return;
    const open = awaited(match) ? match : perform(match, { type: "reopen" }).match;
    const undone = perform(open, { type: "undo" }).match;
    assert.deepEqual({ ...undone, reopened: before.reopened }, before);
    assert.deepEqual(positionOf(undone), positionOf(before));
  }));

test("no action changes the match it was given", () =>
  afterEveryAction(({ before }) =>
    assert.deepEqual(positionOf(before), replay(before.setup, before.entries))
  ));

test("editing a ball to itself changes nothing", () =>
  afterEveryAction(({ match }) => {
    const { deliveries } = positionOf(match);
    const ball = deliveries[match.entries.length % deliveries.length];
    if (!ball || !awaited(match)) return;
    const edit = { type: "edit", number: ball.number, outcome: match.entries[ball.index] };
    for (const along of [false, true]) {
      const done = act(match, { ...edit, along }, { pickSoleBowler: false });
      assert.equal(done.refusal, undefined);
      assert.deepEqual(shownOf(scoreboardOf(done.match)), shownOf(scoreboardOf(match)));
    }
    assert.equal(questionFor(match, edit), null);
  }));

test("a correction asks about the overs exactly when the two cards differ", () =>
  afterEveryAction(({ before, action }) => {
    const open = { ...action, along: undefined };
    const [moved, left] = [true, false].map((along) => act(before, { ...open, along }).match);
    if (!moved || !left) return;
    const differ = !dequal(cardOf(moved), cardOf(left));
    assert.equal(questionFor(before, open)?.about === "overs", differ);
  }));

test("partnerships hold every run made at the crease", () =>
  afterEveryAction(({ match }) => {
    for (const { partnerships, overByOver, runsBetween } of positionOf(match).innings)
      assert.equal(sum(partnerships, "runs") + runsBetween, sum(overByOver, "runs"));
  }));

test("every refusal, correction and Undo has its words", () =>
  afterEveryAction(({ before, match, refusal, done }) => {
    const target = undoTarget(match);
    const words = [
      headlineOf(scoreboardOf(match)),
      ...(refusal ? [refusal.message] : []),
      ...(done.replayed ? [consequencesText(before, done)] : []),
      ...(target ? [describe(target), describeBriefly(target)] : []),
    ];
    for (const text of words) assert.doesNotMatch(text, /^$|undefined|null|NaN|by (0|-)/);
  }));

test("every match can be played again, and has a way forward", () =>
  afterEveryAction(({ match }) => {
    assert.ok(isPlayable(match.setup, match.entries));
    assert.ok(answersTo(match).some((answer) => !refusalOf(match, answer)));
  }));

test("saving and loading gives the same match", () =>
  afterEveryAction(({ match }) => {
    const stored = asStored(match);
    assert.deepEqual(readMatch(writeMatch(stored)).match, stored);
  }));

test("a viewer reads the scorer's board from every snapshot", () =>
  afterEveryAction(({ match }) => {
    const sent = JSON.parse(JSON.stringify(snapshotOf(asStored(match))));
    assert.deepEqual(shownOf(readSnapshot(sent)), shownOf(scoreboardOf(match)));
  }));
