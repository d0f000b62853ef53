import assert from "node:assert/strict";
import { test } from "node:test";
import { A_WINS, RAIN, TIE, cupOf } from "../../testing/cups.js";
import { tablesText } from "./wording.js";

const COLUMNS = ["played", "won", "lost", "tied", "noResult", "points", "netRunRate"];

function rowOf(cup, name) {
  const row = cup.standings().tables[0].rows.find(({ team }) => team.name === name);
  return COLUMNS.map((column) => row[column] ?? "–").join(" ");
}

const SIX = "1, 1, 1, 1, 1, 1";

for (const [name, script, lions, setup] of [
  ["a chase counts the balls that it took", "start, 2, end, start, 1, 1, 1", "1 0 1 0 0 0 -5.000"],
  ["all out uses every over", "start, 6, end, start, 1, 0 lbw, 0 lbw", "1 1 0 0 0 2 +2.500"],
  ["a tie", TIE, "1 0 0 1 0 1 0.000"],
  ["a Super Over", `${TIE}, super-over, start, end, start, 6`, "1 1 0 0 0 2 0.000"],
  ["a Super Over in play", `${TIE}, super-over, start, 6`, "0 0 0 0 0 0 –"],
  ["a tie-break", `${TIE}, award A`, "1 1 0 0 0 2 0.000"],
  ["an award during the chase", "start, 4, end, start, 1, award A", "1 1 0 0 0 2 –"],
  ["an award after both innings", `${A_WINS}, reopen, award B`, "1 0 1 0 0 0 +2.000"],
  ["an abandoned match", `${A_WINS}, reopen, abandon`, "1 0 0 0 1 1 –"],
  ["a match in progress", "start, 4, end, start, 1", "0 0 0 0 0 0 –"],
  ["a reopened match that is still decided", `${A_WINS}, reopen`, "1 1 0 0 0 2 +2.000"],
  ["a reopened match that no longer is", `${A_WINS}, reopen, undo`, "0 0 0 0 0 0 –"],
  ["a corrected ball", `${A_WINS}, reopen, edit 1 6, finish`, "1 1 0 0 0 2 +3.000"],
  ["a revised target", "start, 4, end, target 11, start, 2, end", "1 1 0 0 0 2 +4.000"],
  [
    "with only the overs cut, each side counts its own",
    `start, ${SIX}, ${SIX}, overs 1, start, ${SIX}`,
    "1 1 0 0 0 2 0.000",
  ],
  [
    "an innings ended by hand counts the chase's overs",
    "start, 6, end, start, 2, overs 1, end",
    "1 1 0 0 0 2 +4.000",
  ],
  [
    "or those it faced, if more",
    `start, ${SIX}, 1, 1, 1, end, overs 1, start, 2, end`,
    "1 1 0 0 0 2 +4.000",
  ],
  ["a chase with no legal ball", "start, end, start, wd", "1 0 1 0 0 0 –"],
  [
    "a half rounds away from zero",
    "start, 1, end, start, end",
    "1 1 0 0 0 2 +0.063",
    { overs: 16 },
  ],
  ["a total below zero", "start, 0 lbw, end, start, end", "1 0 1 0 0 0 -2.500", { wicketRuns: 5 }],
]) {
  test(`the table: ${name}`, () => {
    const cup = cupOf();
    cup.play(script, setup);
    assert.equal(rowOf(cup, "Lions"), lions);
  });
}

test("overs of different lengths add up as overs", () => {
  const cup = cupOf();
  cup.play("start, 2, end, start, 1, 1, 1");
  cup.play("start, 2, end, start, 1, 1, 1", { ballsPerOver: 5 });
  // 6 off 0.5 + 0.6 overs, less 4 off 4.
  assert.equal(rowOf(cup, "Tigers"), "2 2 0 0 0 4 +4.455");
});

test("level points go to the run rate, or first to wins if the organiser says so", () => {
  const cup = cupOf();
  cup.play("start, 6, 6, end, start, end", { A: "Big", B: "Poor" });
  cup.play("start, 1, end, start, end", { A: "Poor", B: "Loser" });
  cup.play(TIE, { A: "Zebras", B: "ants" });
  cup.play(TIE, { A: "Zebras", B: "ants" });
  assert.deepEqual(cup.points(), ["Big 2, ants 2, Zebras 2, Poor 2, Loser 0"]);
  cup.change({ type: "set", tieBreak: "wins" });
  assert.deepEqual(cup.points(), ["Big 2, Poor 2, ants 2, Zebras 2, Loser 0"]);
});

test("teams level on run rate go by their own matches, and a circle of wins by name", () => {
  const cup = cupOf();
  const wins = (A, B) => cup.play(A_WINS, { A, B });
  wins("Zebras", "Ants");
  wins("Ants", "Bats");
  wins("Cats", "Zebras");
  assert.deepEqual(cup.points(), ["Cats 2, Zebras 2, Ants 2, Bats 0"]);
  wins("Bats", "Cats");
  assert.deepEqual(cup.points(), ["Ants 2, Bats 2, Cats 2, Zebras 2"]);
});

test("spellings are one team, and labelled matches stay out of the table", () => {
  const cup = cupOf();
  cup.play(A_WINS, { A: "Wing A" });
  cup.play(A_WINS, { A: "WINGA", B: "tigers" });
  cup.play(A_WINS, { A: "Guests", filing: { label: "Friendly" } });
  assert.deepEqual(cup.points(), ["Wing A 4, Tigers 0"]);
  assert.equal(cup.standings().digests.length, 3);
});

test("the organiser's points, and a deduction with its reason", () => {
  const cup = cupOf();
  [A_WINS, TIE, RAIN].forEach((script) => cup.play(script));
  cup.change({ type: "set", points: { win: 4, tie: 2, noResult: 0 } });
  cup.change({ type: "adjust", team: "lions", points: -5, reason: " Came  late" });
  assert.equal(
    tablesText(cup.standings()),
    "Points table\n" +
      "1. Tigers: 2 pts, NRR -1.000 (0 won, 1 lost, 1 tied, 1 abandoned)\n" +
      "2. Lions: 1 pt, NRR +1.000 (1 won, 0 lost, 1 tied, 1 abandoned, -5 points: Came late)"
  );
  assert.match(cup.refusalOf({ type: "adjust", team: "lions", points: 1, reason: " " }), /Say why/);
  cup.change({ type: "removeAdjustment", index: 0 });
  assert.deepEqual(cup.points(), ["Lions 6, Tigers 2"]);
});

test("where sides change there is no table", () => {
  const cup = cupOf();
  cup.play(A_WINS);
  cup.change({ type: "set", sidesChange: true });
  assert.deepEqual(cup.points(), []);
});
