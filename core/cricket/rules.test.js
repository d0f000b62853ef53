import assert from "node:assert/strict";
import { test } from "node:test";
import { DOTS, play, testCases } from "../../testing/cases.js";
import {
  PRESETS,
  ballsLeftFor,
  dismissalText,
  dueToRetire,
  headlineOf,
  needText,
  positionOf,
  presetOf,
  ruleTexts,
  runRateTarget,
  scoreboardOf,
  targetText,
} from "./index.js";

const START = "start A1 A2 B1";
const QUICK = { mode: "quick" };
const PAIRS = { pairOvers: 1, wicketRuns: 5 };

// prettier-ignore
testCases([
  ["what a call is worth never changes the strike", `${START}, wd, nb+2b`,
    { striker: "A1", "first.extras.wides": 3, "first.bowling.B1.runs": 3, "first.runs": 5 }, { wideRuns: 3, noBallRuns: 0 }],
  ["a no-ball that is not bowled again still gives a free hit", "start, 0, 0, 0, 0, 0, nb", { "first.overs": "1.0", freeHit: true }, { ...QUICK, rebowl: "never" }],
  ["a wide counted before the overs were cut stands", "start, wd, overs 1, wd, edit 1 wd+1", { "first.overs": "0.1" }, { ...QUICK, rebowl: "last-over" }],
  ["rates count in the match's overs", "start, 1, 1, 1, 1, 1", { "first.overs": "1.1", runRate: "4.00" }, { ...QUICK, ballsPerOver: 4 }],
  ["runs lost touch no player's figures", `${START}, 1, 0 lbw`,
    { "first.fall": [-4], "first.deducted": 5, "first.bowling.B1.runs": 1, runRate: "-12.00" }, { wicketRuns: 5 }],
  ["a chase that can lose runs goes its length", "start, 1, end, start, 6, 0 lbw, 0 lbw, end", { result: "A won by 5 runs" }, { ...QUICK, wicketRuns: 5 }],
  ["in pairs the other batter faces, in the next over too", `${START}, 0, 0, 0, 0, 0, 0 bowled, bowler B2`,
    { striker: "A2", "first.batting.A1.outs": 1, "first.batting.A1.out": null }, { ...PAIRS, pairOvers: 2 }],
  ["the next pair is asked for before the bowler, and may bat again", `${START}, 4, 0, 0, 0, 0, 0, bowler B2 !awaits-batter, batter A1, batter A3, bowler B2, 2`,
    { "first.batting.A1.runs": 6, nonStriker: "A3" }, PAIRS],
  ["One more ball brings the pair back", `${START}, ${DOTS}, batter A3, batter A4, one-more`, { striker: "A1", "first.batting.A3": undefined }, PAIRS],
  ["a retirement in pairs leaves the crease", `${START}, retire A1 out`, { next: "batter", "first.runs": -5 }, PAIRS],
  ["the Super Over after pairs is an ordinary one", "start, end, start, end, super-over, start, 0 lbw, 0 lbw", { target: -9 }, { ...QUICK, ...PAIRS }],
  ["one batter at a time, until all are out", "start A1 A2 B1 !no-partner, start A1 - B1, 1, 0 lbw, batter A2, 0 runout A2",
    { state: "break", "first.batting.A1.out": "lbw" }, { oneBatter: true, players: 2 }],
  ["each side has its own wicket limit", "start, 0 lbw, start, 0 lbw, 1", { result: "B won by 14 wickets" }, { ...QUICK, players: [2, 16] }],
  ["a late player reopens the innings at the vacated end", `${START}, 0 lbw, players A 3, batter A3`, { striker: "A3", nonStriker: "A2" }, { players: 2 }],
  ["and gives a lone batter a partner", `${START}, 0 lbw, 1, players A 3, batter A3`, { striker: "A2", nonStriker: "A3" }, { players: 2, lastBatterAlone: true }],
  ["but not once a Super Over is due", "start, 0 lbw, start, 0 lbw, super-over, players B 3", { state: "break" }, { ...QUICK, players: 2 }],
  ["nobody who took part is dropped", `${START}, 0 caught B5, batter A5, players A 4 !has-played, players B 4 !has-played, players B 17 !side-range`, { next: "ball" }],
  ["Quick mode drops down to the wickets lost + 1", "start, 0 lbw, 0 lbw, players A 2 !wickets-lost, players A 3", { state: "break" }, QUICK],
  ["a rule holds from the first ball, until Undo", "start, wd, set wideRuns 2, wd, set wideRuns 5, undo, set pairOvers 1 !rule-fixed", { "first.runs": 4 }, QUICK],
  ["going back to the toss keeps the sides and rules", "start, players A 3, set wideRuns 2, retoss, start, wd, 0 lbw", { state: "live", "first.runs": 2 }, { ...QUICK, players: 2 }],
]);

test("retiring is offered once, on reaching the score", () => {
  const dueAfter = (script, retireAt) =>
    dueToRetire(positionOf(play(`${START}, ${script}`, { retireAt }).match));
  const scripts = ["4", "4, 3", "4, 4, 0", "4, 4, 2", "6, retire A1 notout, batter A1"];
  assert.deepEqual(
    scripts.map((script) => dueAfter(script, { runs: 6 })),
    [null, "A1", null, null, null]
  );
  assert.deepEqual(
    ["0, nb", "0, 0, wd"].map((script) => dueAfter(script, { balls: 2 })),
    ["A1", null]
  );
});

test("a bowler's limit is shown, and refuses nothing", () => {
  const { match } = play(`${START}, ${DOTS}, bowler B1, 0`, {
    bowlerOvers: 1,
    consecutiveOvers: true,
  });
  assert.deepEqual(
    ["B1", "B2"].map((id) => ballsLeftFor(positionOf(match).current, id)),
    [0, 6]
  );
});

test("a side past its target in a full-length chase leads, and needs nothing", () => {
  const { match } = play("start, 1, end, start, 6", { ...QUICK, wicketRuns: 5 });
  assert.equal(needText(scoreboardOf(match)), "5 ahead, 11 balls left");
});

test("rules are named by their preset, or by what differs", () => {
  assert.deepEqual([presetOf(PRESETS.Box), presetOf({ ...PRESETS.Box, lbw: true })], ["Box", null]);
  assert.deepEqual(ruleTexts(PRESETS.Box), ["2 overs a bowler", "No LBW"]);
});

test("a chase that is ahead shows no required rate", () => {
  const texts = ["1", "6"].map((runs) =>
    targetText(
      scoreboardOf(play(`start, 4, end, start, ${runs}`, { ...QUICK, wicketRuns: 5 }).match)
    )
  );
  assert.deepEqual(texts, ["Target 5 · Req. 2.18", "Target 5"]);
});

test("nobody is said to need fewer than no runs", () => {
  const { match } = play("start, 0 lbw, 0 lbw, end", { ...QUICK, wicketRuns: 5 });
  assert.equal(headlineOf(scoreboardOf(match)), "A -10/2, B must finish on -9 or more");
});

test("the target by run rate goes by the overs that the 1st innings had", () => {
  const { match } = play("start, 6, 6, 7, overs 4, end", { ...QUICK, overs: 6 });
  assert.equal(runRateTarget(scoreboardOf(match), 3), 15);
});

test("in pairs, a batter who retired hurt reads so until coming back", () => {
  const readingAfter = (script) =>
    dismissalText(
      scoreboardOf(play(`start A1 A2 B1, ${script}`, { pairOvers: 2 }).match).innings[0].batting[0],
      {}
    );
  const scripts = ["retire A1 hurt", "0 lbw, retire A1 hurt", "retire A1 hurt, batter A1"];
  assert.deepEqual(scripts.map(readingAfter), [
    "retired hurt",
    "out once, retired hurt",
    "not out",
  ]);
});

test("the offer to retire stands until it is answered, and Undo takes the answer with its ball", () => {
  const dueAfter = (script) =>
    dueToRetire(positionOf(play(`start A1 A2 B1, ${script}`, { retireAt: { runs: 6 } }).match));
  assert.deepEqual(["6", "6, bat-on", "6, bat-on, undo, 6"].map(dueAfter), ["A1", null, "A1"]);
});
