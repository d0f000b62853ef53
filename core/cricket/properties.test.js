import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { BALLS, RUNS, answersTo, setups, withBatter } from "../../testing/randomMatches.js";
import { asStored } from "../../tools/asStored.js";
import { readAction, scriptedMatch } from "../../tools/script.js";
import { snapshotOf } from "../live/snapshot.js";
import { receivedSnapshot } from "../live/snapshotSchema.js";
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
  refusalOf,
  scoreboardOf,
  totalExtras,
  undoTarget,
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
  ..."set wideRuns 2,set lastBatterAlone true,set rebowl never,set wickets 2".split(",")
);
const sentence = (...parts) => fc.tuple(...parts).map((words) => words.join(" "));
const incoming = fc.constantFrom("", "in PLAYER");
const texts = fc.oneof(
  { weight: 10, arbitrary: balls },
  { weight: 5, arbitrary: others },
  {
    weight: 2,
    arbitrary: sentence(fc.constantFrom("edit N", "insert N", "insert-after N"), balls, incoming),
  },
  events,
  sentence(fc.constant("edit-event E"), events, incoming)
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

/** Checks `claim({ before, action, match, refusal, done })` after every action of random matches. */
function afterEveryAction(claim) {
  const played = fc.property(setups(2, 5), moves, (setup, list) => {
    let before = scriptedMatch(setup);
    for (const [text, dice] of list) {
      const action = actionFor(before, text, dice);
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

test("the total adds up by batters and by bowlers", () =>
  afterEveryAction(({ match }) => {
    for (const card of cardsOf(scoreboardOf(match))) {
      const { extras, batting, bowling } = card;
      const scored = card.runs + card.deducted;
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
    assert.deepEqual(readMatch(writeMatch(stored)), { match: stored });
  }));

test("a viewer reads the scorer's board from every snapshot", () =>
  afterEveryAction(({ match }) => {
    const shown = (board) => [
      headlineOf(board),
      cardsOf(board).map(({ overByOver, ...card }) => [
        card,
        overByOver.map(({ runs, total }) => [runs, total]),
      ]),
      marksOf(board).map((mark) => [
        describe(mark),
        mark.striker ?? null,
        mark.bowler ?? null,
        mark.out,
      ]),
    ];
    const sent = JSON.parse(JSON.stringify(snapshotOf(asStored(match))));
    assert.deepEqual(shown(receivedSnapshot.parse(sent)), shown(scoreboardOf(match)));
  }));
