import assert from "node:assert/strict";
import { test } from "node:test";
import { DOTS, play, testCases } from "../../testing/cases.js";
import { readAction } from "../../tools/script.js";
import { obstacleTo, questionFor } from "./index.js";
import { writeMark } from "./notation.js";

const START = "start A1 A2 B1";
const QUICK = { mode: "quick" };
const THREES = { overs: 5, players: 8, ballsPerOver: 3 };
const PAIRS = { ...THREES, pairOvers: 1 };

// prettier-ignore
testCases([
  ["a single tapped twice", `start, 9, 8, end, start, ${Array(15).fill(1).join(", ")}, remove 3 along`,
    { "chase.runs": 14, "chase.overs": "2.2" }, { ...QUICK, overs: 3 }],
  ["each bowler keeps the over", `${START}, 1, 0, 2, bowler B2, 0, 0, 4, bowler B3, 6, insert 1 0 along`,
    { "first.bowling.B1.runs": 1, "first.bowling.B2.runs": 2, "first.bowling.B3.runs": 10 }, THREES],
  ["the latest over reopens, and the next pick is dropped", `${START}, 0, 0, 0, bowler B2, 0, 0, 0, bowler B3, remove 1 along`,
    { "first.overs": "1.2", bowler: "B2" }, THREES],
  ["the next pick stays when its over only loses its ball", `${START}, 0, 0, 0, bowler B2, 4, remove 1 along`, { "first.overs": "1.0", bowler: "B2" }, THREES],
  ["a new over needs its bowler, and no bowling rule binds", `${START}, 0, 0, 4, insert 1 0 along !needs-pick, insert 1 0 along by A1 !not-in-side, insert 1 0 along by B1`,
    { "first.bowling.B1.overs": "1.1" }, THREES],
  ["a trailing wide opens the new over", `${START}, 0, 0, wd, insert 1 0 along by B2`, { "first.bowling.B2.runs": 1, "first.overs": "1.0" }, THREES],
  ["no bowler is asked for balls that fall away", `${START}, 3, end, start B1 B2 A1, 0, 0, 0, insert 2 4 along`, { result: "B won by 7 wickets" }, THREES],
  ["a change of bowler stays between its two balls", `${START}, 0, 0, 0, bowler B2, 1, bowler B3, 2, 4, insert 1 0 along by B4`,
    { "first.bowling.B2.runs": 1, "first.bowling.B3.runs": 2, "first.bowling.B4.runs": 4 }, THREES],
  ["a change that now opens an over names its bowler", `${START}, 0, 0, bowler B2, 4, insert 1 0 along`,
    { "first.bowling.B1.overs": "1.0", "first.bowling.B2.overs": "0.1" }, THREES],
  ["it stops at an over ended by hand", `${START}, 0, 0, 0, bowler B2, 1, 1, end-over, bowler B3, 4, insert 1 0 along`,
    { "first.overs": "2.1", "first.bowling.B3.runs": 4 }, THREES],
  ["and at one that was given one more ball", `${START}, 0, 0, 0, bowler B2, 2, 0, 0, one-more, 0, bowler B3, 4, remove 1 along`,
    { "first.overs": "2.1", "first.bowling.B1.runs": 2, "first.bowling.B3.runs": 4 }, THREES],
  ["the last over takes what is left", "start, 1, 1, 1, 1, 1, 1, insert 1 4 along", { "first.overs": "2.0", target: 11 }, { ...THREES, ...QUICK, overs: 2 }],
  ["a 1st innings stays ended during the chase", "start, 1, 1, 1, 1, 1, 1, start, 0, remove 1 along", { "first.overs": "2.0", target: 6 }, { ...THREES, ...QUICK, overs: 2 }],
  ["but a side that was all out faced one ball fewer", "start, 1, 1, 1, 1, 1, 0 lbw, start, 0, remove 1 along", { "first.overs": "1.2" }, { ...THREES, ...QUICK, overs: 2, players: 2 }],
  ["an over with no ball left is gone", `${START}, 0, 0, 0, bowler B2, 4, end-over, bowler B3, 1, remove 1 along`,
    { "first.overs": "1.1", "first.bowling.B2": undefined }, THREES],
  ["more overs, given just in time, still count", "start, 1, 1, overs 2, 1, 1, insert 1 1 along", { "first.overs": "1.2", state: "live" }, { ...THREES, ...QUICK, overs: 1 }],
  ["a wide that moves into the last over is bowled again", "start, 0, 0, wd, insert 1 0 along", { "first.overs": "1.0", "first.runs": 1 }, { ...THREES, ...QUICK, overs: 2, rebowl: "last-over" }],
  ["a rule that makes wides count moves balls too", `${START}, wd, wd, wd, wd, 0, 0, 4, set rebowl never along by B2 B3`,
    { "first.overs": "2.1", "first.bowling.B3.runs": 4 }, THREES],
  ["double runs stay with their over", "start, 1, 1, 6, double-over, 1, 1, 4, insert 1 0 along", { "first.bonus": 8 }, { ...THREES, ...QUICK }],
  ["a pair stays with its over", `${START}, 0, 0, 6, batter A3, batter A4, bowler B2, 4, insert 1 0 along`, { "first.batting.A3.runs": 10 }, PAIRS],
  ["a new over needs its pair", `${START}, 0, 0, 6, batter A3, insert 1 0 along by B2 !needs-pick, insert 1 0 along then A5 by B2`,
    { "first.batting.A3.runs": 6, nonStriker: "A5" }, PAIRS],
  ["a run out that moves to another pair stays at its end", `${START}, 0, 0, 0, batter A3, batter A4, bowler B2, 0 runout A4, remove 1 along`,
    { "first.batting.A2.outs": 1 }, PAIRS],
  ["a retirement stays with its pair", `${START}, 0, 0, retire A1 hurt, batter A5, 4, batter A3, batter A4, bowler B2, insert 1 0 along`,
    { "first.batting.A3.runs": 4, "first.batting.A5.balls": 0 }, PAIRS],
  ["Undo puts every end back", `${START}, ${DOTS}, bowler B2, 4, remove 1 along, undo`, { "first.overs": "1.1", "first.bowling.B2.runs": 4 }],
]);

const asked = (script, correction, setup = THREES) =>
  questionFor(play(script, setup).match, readAction(correction));

test("the question draws that over and the next under each answer", () => {
  const { about, over, answers } = asked(`${START}, 1, 2, 3`, "insert 1 4");
  const drawn = answers.map(({ along, legalBalls, overs }) => [
    along,
    legalBalls,
    ...overs.map(({ bowlers, marks }) => `${bowlers[0]}: ${marks.map(writeMark).join(" ")}`),
  ]);
  assert.deepEqual([about, over], ["overs", 1]);
  assert.deepEqual(drawn, [
    [true, 4, "B1: 4 1 2", "null: 3"],
    [false, 3, "B1: 4 1 2 3"],
  ]);
});

test("nothing is asked where both answers give one card", () => {
  const over = `${START}, 1, 2, 3, bowler B2`;
  const corrections = [
    [over, "remove 1"],
    [`${over}, 4`, "insert 1 wd"],
    [`${over}, 4`, "edit 1 2lb"],
    [`${START}, 1, 2, end-over, bowler B2, 4`, "insert 1 0"],
  ];
  for (const [script, correction] of corrections) assert.equal(asked(script, correction), null);
});

test("who came in is asked before the overs, and a new over's bowler after", () => {
  const script = `${START}, 1, 0 lbw, batter A3, 3`;
  const questions = [
    "",
    " in A3",
    " in A3 then A4",
    " in A3 then A4 along",
    " in A3 then A4 along by B2",
  ]
    .map((answers) => asked(script, `insert 1 0 bowled${answers}`))
    .map((question) => question && (question.ask?.list ?? question.about));
  assert.deepEqual(questions, ["incoming", "batters", "overs", "bowlers", null]);
});

test("an answer that cannot work says why, and leaves the other", () => {
  const script = `${START}, 0, 0, 0, batter A3, batter A4, bowler B2, retire A3 hurt, batter A5, 4`;
  const { answers } = asked(script, "remove 1", PAIRS);
  assert.deepEqual(
    answers.map(({ refusal }) => refusal?.code),
    ["in-the-way", undefined]
  );
  assert.equal(obstacleTo(play(script, PAIRS).match, readAction("remove 1")), null);
});
