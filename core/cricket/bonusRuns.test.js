// Runs that belong to no player: double runs, and penalty runs at awkward moments.
import assert from "node:assert/strict";
import { test } from "node:test";
import { DOTS, play, testCases } from "../../testing/cases.js";
import { positionOf, scoreboardOf } from "./index.js";

const START = "start A1 A2 B1";
const QUICK = { mode: "quick" };
const TIE = "start, 1, end, start, 1, end";

// prettier-ignore
testCases([
  ["double runs are the side's alone", `${START}, double-next, 3`,
    { "first.runs": 6, "first.bonus": 3, "first.batting.A1.runs": 3, "first.bowling.B1.runs": 3, striker: "A2" }],
  ["the next ball stays doubled through a wide, and no further", "start, double-next, wd+1, 4, 1", { "first.bonus": 6, "first.extras.wides": 2 }, QUICK],
  ["unless that wide counts in the over", "start, double-next, wd, 4", { "first.bonus": 1 }, { ...QUICK, rebowl: "never" }],
  ["it can be turned off again", "start, double-next, wd, double-next off, 4", { "first.bonus": 1 }, QUICK],
  ["a wicket costs no more", "start, double-next, 1 runout", { "first.runs": -3 }, { ...QUICK, wicketRuns: 5 }],
  ["the whole over covers earlier balls, but no penalty and no later over", `start, 4, penalty 5, double-over, 1, 0, 0, 0, 0, 6`, { "first.bonus": 5 }, QUICK],
  ["and a ball that is put in, or one more", `start, double-over, ${DOTS}, one-more, 2, insert 1 4`, { "first.bonus": 6 }, QUICK],
  ["a ball in a double over is doubled once", "start, double-next, double-over, 4, undouble-ball 1 !over-is-doubled", { "first.runs": 8 }, QUICK],
  ["Undo takes back the double over alone", "start, 4, double-over, undo", { "first.runs": 4 }, QUICK],
  ["an over of the 1st innings is doubled during the chase", "start, 4, end, start, 1, double-over 1", { target: 9, "chase.bonus": 0 }, QUICK],
  ["and is taken off", "start, double-over, 4, 1, undouble-over 2, undouble-over 1 !double-unchanged", { "first.runs": 5 }, QUICK],
  ["one ball is taken off, and its wide stays doubled", "start, double-next, wd, 4, 1, undouble-ball 2", { "first.bonus": 1 }, QUICK],
  ["a doubled ball that was really a wide passes it on", "start, double-next, 1, 4, edit 1 wd", { "first.bonus": 5 }, QUICK],
  ["a missed ball does not take the double from the next", "start, double-next, 6, insert 1 1", { "first.bonus": 6 }, QUICK],
  ["doubling can end the chase sooner", "start, 6, end, start, 4, 1, double-ball 2", { "chase.overs": "0.1", state: "completed" }, QUICK],

  ["a penalty at the break raises the target", `start, ${DOTS}, penalty 5`, { state: "break", target: 6, "first.overs": "1.0" }, { ...QUICK, overs: 1 }],
  ["a revised one too", "start, 6, end, target 4, penalty 5, start", { target: 9 }, QUICK],
  ["the chasers start on theirs", "start, 6, end, penalty 5 fielding, start", { target: 7, "chase.runs": 5 }, QUICK],
  ["none before the first innings", "penalty 5 !awaits-start, award A, reopen, penalty 5 !awaits-start", { innings: [] }, QUICK],
  ["a bonus after the last ball needs Reopen, and changes the winner", "start, 4, end, start, 1, end, penalty 5 !match-closed, reopen, penalty 5, finish",
    { result: "B won by 4 wickets" }, QUICK],
  ["a late penalty can undecide the chase", "start, 4, end, start, 6, reopen, penalty 5 fielding", { next: "ball", target: 10 }, QUICK],
  ["and overrules a tie-break", `${TIE}, award A, reopen, penalty 1, finish`, { result: "B won by 4 wickets" }, QUICK],
  ["none while a Super Over is awaited", `${TIE}, super-over, penalty 1 !awaits-start`, { next: "start" }, QUICK],
  ["after a Super Over it is the Super Over's", `${TIE}, super-over, start, 2, end, penalty 1, start, 2, end, reopen, penalty 2, finish`,
    { result: "Match tied (A won the Super Over)", "first.runs": 1 }, QUICK],
  ["a late penalty is corrected like any other", "start, 6, end, penalty 5, start, 1, edit-event 1 penalty 2", { target: 9 }, QUICK],
  ["One more ball still works after one", `start, ${DOTS}, penalty 5, one-more, 4`, { target: 10 }, { ...QUICK, overs: 1 }],
]);

test("a late penalty opens no new over", () => {
  const { match } = play(`start, ${DOTS}, penalty 5`, { ...QUICK, overs: 1 });
  const [{ runs, marks }, other] = positionOf(match).current.overByOver;
  assert.deepEqual([runs, marks.length, other], [5, 7, undefined]);
});

test("a penalty before the new batter is in the new partnership", () => {
  const { match } = play(`${START}, 4, 0 lbw, penalty 5, batter A3`);
  const { partnerships } = scoreboardOf(match).innings[0];
  assert.deepEqual(
    partnerships.map(({ batters, runs }) => `${batters} ${runs}`),
    ["A1,A2 4", "A3,A2 5"]
  );
});

test("the board tells what is doubled for as long as it is", () => {
  const doubleAfter = (script) => scoreboardOf(play(`start, ${script}`, QUICK).match).double;
  const scripts = ["double-next, nb", "double-next, 0", "double-over, 0", `double-over, ${DOTS}`];
  assert.deepEqual(scripts.map(doubleAfter), ["ball", null, "over", null]);
});
