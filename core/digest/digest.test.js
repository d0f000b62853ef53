import assert from "node:assert/strict";
import { test } from "node:test";
import { digestWithPeople, matchWithPeople } from "../../testing/digests.js";
import { digestOf, hasEnded } from "./digest.js";

const A_WINS =
  "start A1 A2 B1, 6, 4, 0 caught B2, end, start B1 B2 A3, 4, 0 bowled, batter B3, 0 lbw";
const TIE = "start A1 A2 B1, 4, end, start B1 B2 A1, 4, end";
const pointsIn = ({ places }) => places.map(({ points }) => points);

test("a digest is plain data, with each innings and each place's lines", () => {
  const digest = digestWithPeople(A_WINS, { people: { A1: "Ravi" }, freeHit: false });
  assert.deepEqual(JSON.parse(JSON.stringify(digest)), digest);
  assert.deepEqual(digest.rules, { freeHit: false });
  assert.deepEqual(digest.result, { kind: "runs", winner: "A", margin: 6 });
  assert.deepEqual(
    digest.innings.map((one) => [one.runs, one.target, one.allOut, one.endedByHand]),
    [
      [10, null, false, true],
      [4, 11, true, false],
    ]
  );
  const [ravi, , bowler, , catcher] = digest.places;
  assert.deepEqual(ravi.batting, { runs: 10, balls: 3, fours: 1, sixes: 1, outs: 1 });
  assert.deepEqual([ravi.name, ravi.person, ravi.bowling], ["Ravi", "Ravi", null]);
  assert.deepEqual(bowler.bowling, { legalBalls: 3, runs: 4, wickets: 2 });
  assert.deepEqual(catcher.fielding, { catches: 1, stumpings: 0, runOuts: 0 });
});

test("a reopened match has ended for as long as it is decided", () => {
  const ended = (more) => hasEnded(digestWithPeople(`${A_WINS}, ${more}`));
  assert.deepEqual(["reopen", "reopen, undo", "reopen, abandon"].map(ended), [true, false, true]);
  assert.equal(digestWithPeople(`${A_WINS}, reopen, abandon`).result, null);
});

test("points: 14 runs off 6 balls make a par of 2⅓ and a wicket worth 4", () => {
  assert.deepEqual(pointsIn(digestWithPeople(A_WINS)), [11.5, 0, 9.5, 6.167, 1, -1.167]);
});

test("a dismissal costs a batter the runs that it cost the side, and penalties change no par", () => {
  const script = "start A1 A2 B1, 6, 0 bowled, penalty 5, end, start B1 B2 A3, 3, end";
  // The par is 3, and a wicket is worth 3.
  assert.deepEqual(pointsIn(digestWithPeople(script, { wicketRuns: 5 })), [1, 0, 0, 6, 0, 0]);
});

for (const [name, script, player, setup] of [
  ["most points on the winning side", A_WINS, "A1"],
  ["however it won", `${A_WINS}, reopen, award B`, "B1"],
  ["Team A's, when points are level after a tie", TIE, "A1"],
  ["either side's after a tie", "start A1 A2 B1, 1, 3, end, start B2 B1 A1, 4, end", "B2"],
  [
    "nobody for a Super Over",
    `${TIE}, super-over, start B3 B2 A1, 6, end, start A1 A2 B3, end`,
    "B1",
  ],
  ["nobody without points", "award A", null],
  ["nobody when abandoned", `${A_WINS}, reopen, abandon`, null],
  ["nobody in Quick mode", "start, 4, end, start, 6", null, { mode: "quick" }],
  ["it follows a correction", `${A_WINS}, reopen, replace A1 A3 innings 1, finish`, "A3"],
]) {
  test(`player of the match: ${name}`, () =>
    assert.equal(digestWithPeople(script, setup).playerOfTheMatch, player));
}

test("the scorer's choice stands while that place is in the match", () => {
  const chosen = (playerOfTheMatch) =>
    digestOf({ ...matchWithPeople(A_WINS), playerOfTheMatch }).playerOfTheMatch;
  assert.deepEqual(["B3", "B9"].map(chosen), ["B3", "A1"]);
});
