import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { asStored } from "../../tools/asStored.js";
import { playScript, readAction } from "../../tools/script.js";
import { snapshotOf } from "../live/snapshot.js";
import { publishedSnapshot } from "../live/snapshotSchema.js";
import { readMatch, writeMatch } from "../record/matchText.js";
import {
  act,
  ballsInMarks,
  comingInnings,
  nextStep,
  positionOf,
  refusalOf,
  runsInMarks,
  scoreboardOf,
  sidesOf,
  totalExtras,
} from "./index.js";
import { isPlayable } from "./legality.js";
import { replay } from "./replay.js";
import { isAnswer } from "./undo.js";

const RUNS = { seed: Number(process.env.SEED ?? 2027), numRuns: Number(process.env.RUNS ?? 250) };

const setups = fc.record({
  overs: fc.integer({ min: 1, max: 4 }),
  players: fc.integer({ min: 2, max: 5 }),
  mode: fc.constantFrom("detailed", "detailed", "quick"),
  lastBatterAlone: fc.boolean(),
  freeHit: fc.boolean(),
  batFirst: fc.constantFrom("A", "B"),
});

// In these, BATTER, PLAYER and N stand for a batter who is in, any player and a ball's number.
const balls = fc.constantFrom(
  ..."0,0,0,1,1,1,2,3,4,4r,6,7,1b,2lb,wd,wd+1,nb,nb+4,nb+1b,0 bowled,0 caught,wd stumped".split(
    ","
  ),
  "1 runout BATTER keepers-end",
  "nb+2 runout BATTER bowlers-end"
);
const others = fc.constantFrom(
  ..."swap,undo,undo,early-runout,penalty 5,alone,end,overs 1,overs 3,target 9,reopen,finish".split(
    ","
  ),
  ..."retire BATTER hurt,retire BATTER out,bowler PLAYER,batter PLAYER,abandon".split(","),
  ..."remove N,swap-from N,replace BATTER PLAYER,replace PLAYER PLAYER".split(",")
);
const edits = fc
  .tuple(fc.constantFrom("edit N", "insert N"), balls)
  .map((words) => words.join(" "));
const texts = fc.oneof({ weight: 6, arbitrary: balls }, { weight: 3, arbitrary: others }, edits);
const moves = fc.array(fc.tuple(texts, fc.nat()), { maxLength: 120, size: "max" });

/** Every action that could answer what the match waits for. */
function answersTo(match) {
  const position = positionOf(match);
  const { batters, bowlers } = position.current ?? {};
  const step = nextStep(match);
  if (step === "batter") return batters.map((player) => ({ type: "batter", player }));
  if (step === "bowler") return bowlers.map((player) => ({ type: "bowler", player }));
  if (step !== "start") return [{ type: step ?? "reopen" }];
  const sides = sidesOf(match.setup, comingInnings(position).team);
  const [striker, nonStriker] = sides.batters;
  return [{ type: "start", striker, nonStriker, bowler: sides.bowlers[0] }];
}

function actionFor(match, text, dice) {
  const pick = (list, salt = 1) => list[Math.floor(dice / salt) % list.length];
  if (nextStep(match) !== "ball" && dice % 4 > 0) return pick(answersTo(match), 4);
  const { current, deliveries } = positionOf(match);
  const batter = pick([current?.striker, current?.nonStriker], 4) ?? current?.striker;
  const named = batter ? text.replace("BATTER", batter) : text.replace(/ BATTER( \S+-end)?/, "");
  const filled = named
    .replace(/PLAYER/g, (_word, at) => pick(Object.keys(match.names), at) ?? "A1")
    .replace("N", deliveries.length - pick([0, 0, 1, 2, 3, 9], 8));
  return readAction(filled);
}

/** Checks `claim({ before, action, match, refusal })` at every step of random matches. */
function atEveryStep(claim) {
  const played = fc.property(setups, moves, (setup, steps) => {
    let before = playScript(setup, []).match;
    for (const [text, dice] of steps) {
      const action = actionFor(before, text, dice);
      const boardBefore = JSON.stringify([before, scoreboardOf(before)]);
      const { match = before, refusal } = act(before, action, { pickSoleBowler: false });
      claim({ before, boardBefore, action, match, refusal });
      before = match;
    }
  });
  fc.assert(played, RUNS);
}

const sum = (lines, figure) => lines.reduce((total, line) => total + line[figure], 0);

test("the total adds up by batters, by bowlers and by the feed", () =>
  atEveryStep(({ match }) => {
    for (const { runs, extras, batting, bowling, feed, legalBalls, fall, wickets } of scoreboardOf(
      match
    ).innings) {
      assert.equal(runs, runsInMarks(feed.flat()));
      assert.equal(fall.length, wickets);
      if (match.setup.mode === "quick") continue;
      assert.equal(runs, sum(batting, "runs") + totalExtras(extras));
      assert.equal(runs, sum(bowling, "runs") + extras.byes + extras.legByes + extras.penalty);
      assert.equal(legalBalls, sum(bowling, "legalBalls"));
    }
  }));

test("the feed holds each delivery once", () =>
  atEveryStep(({ match }) => {
    const marks = scoreboardOf(match).innings.flatMap(({ feed }) => feed.flat());
    assert.equal(ballsInMarks(marks), positionOf(match).deliveries.length);
  }));

test("Undo restores the state before any ball, event or correction", () =>
  atEveryStep(({ before, action, match, refusal }) => {
    const isCommand = ["undo", "reopen", "finish", "abandon"].includes(action.type);
    const isCorrection = match.corrections.length > before.corrections.length;
    if (refusal || isCommand || (!isCorrection && isAnswer(match.entries.at(-1)))) return;
    const open = nextStep(match) ? match : act(match, { type: "reopen" }).match;
    const undone = act(open, { type: "undo" }, { pickSoleBowler: false }).match;
    assert.deepEqual({ ...undone, reopened: before.reopened }, before);
    assert.deepEqual(positionOf(undone), positionOf(before));
  }));

test("no action changes the match it was given, and a refusal says why", () =>
  atEveryStep(({ before, boardBefore, refusal }) => {
    assert.equal(JSON.stringify([before, scoreboardOf(before)]), boardBefore);
    if (refusal) assert.match(refusal.message, /\w.+\.$/);
  }));

test("every match has a way forward", () =>
  atEveryStep(({ match }) => {
    assert.ok(answersTo(match).some((answer) => !refusalOf(match, answer)));
  }));

test("playing on from a position equals a replay from the start", () =>
  atEveryStep(({ match }) => {
    assert.ok(isPlayable(match.setup, match.entries));
    assert.deepEqual(positionOf(match), replay(match.setup, match.entries));
  }));

test("no result is won by nothing", () =>
  atEveryStep(({ match }) => assert.doesNotMatch(scoreboardOf(match).result ?? "", /by (0|-)/)));

test("saving and loading gives the same match", () =>
  atEveryStep(({ match }) => {
    const stored = asStored(match);
    assert.deepEqual(readMatch(writeMatch(stored)), { match: stored });
  }));

test("the server takes every snapshot that a match can give", () =>
  atEveryStep(({ match }) => {
    const snapshot = JSON.parse(JSON.stringify(snapshotOf(asStored(match))));
    assert.deepEqual(publishedSnapshot.parse(snapshot), snapshot);
  }));
