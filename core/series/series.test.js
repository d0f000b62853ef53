import assert from "node:assert/strict";
import { test } from "node:test";
import { playScript } from "../../tools/script.js";
import { leadersOf } from "./leaders.js";
import { summaryOf } from "./summary.js";
import { championOf, tableOf } from "./table.js";

/** `people` gives places their `[name, person]`, and makes it a Detailed match. */
function played(script, { A = "Lions", B = "Tigers", knockout = null, people, ...setup } = {}) {
  const { match, refused } = playScript(
    { overs: 2, players: 3, mode: people ? "detailed" : "quick", teams: { A, B }, ...setup },
    script.split(", ")
  );
  assert.deepEqual([...refused], []);
  const named = Object.entries(people ?? {}).map(([id, [name, person]]) => [id, { name, person }]);
  const players = { ...match.players, ...Object.fromEntries(named) };
  return summaryOf({ ...match, filing: { label: knockout }, players });
}

const rowsOf = (...summaries) => tableOf(summaries).map((row) => Object.values(row).join(" "));
const TIE = "start, 4, end, start, 4, end";
const A_WINS = "start, 4, end, start, end";

// Played, won, lost, tied, no result, points and net run rate.
for (const [name, script, lions, setup] of [
  ["a chase counts the balls that it took", "start, 2, end, start, 1, 1, 1", "1 0 1 0 0 0 -5.000"],
  ["all out uses every over", "start, 6, end, start, 1, 0 lbw, 0 lbw", "1 1 0 0 0 2 +2.500"],
  ["a tie", TIE, "1 0 0 1 0 1 0.000"],
  ["a Super Over", `${TIE}, super-over, start, end, start, 6`, "1 1 0 0 0 2 0.000"],
  ["a tie-break", `${TIE}, award A`, "1 1 0 0 0 2 0.000"],
  ["an award during the chase", "start, 4, end, start, 1, award A", "1 1 0 0 0 2 "],
  ["an award after both innings", `${A_WINS}, reopen, award B`, "1 0 1 0 0 0 +2.000"],
  ["an abandoned match", `${A_WINS}, reopen, abandon`, "1 0 0 0 1 1 "],
  ["a match in progress", "start, 4, end, start, 1", "0 0 0 0 0 0 "],
  ["a reopened match", `${A_WINS}, reopen`, "0 0 0 0 0 0 "],
  ["a corrected ball", `${A_WINS}, reopen, edit 1 6, finish`, "1 1 0 0 0 2 +3.000"],
  ["a revised target", "start, 4, end, target 11, start, 2, end", "1 1 0 0 0 2 +4.000"],
  ["a shortened chase", "start, 6, end, start, 2, overs 1, end", "1 1 0 0 0 2 +4.000"],
  ["a match cut short for both", "start, 6, overs 1, end, start, 2, end", "1 1 0 0 0 2 +4.000"],
  ["a chase with no legal ball", "start, end, start, wd", "1 0 1 0 0 0 "],
  [
    "a half rounds away from zero",
    "start, 1, end, start, end",
    "1 1 0 0 0 2 +0.063",
    { overs: 16 },
  ],
  ["a total below zero", "start, 0 lbw, end, start, end", "1 0 1 0 0 0 -2.500", { wicketRuns: 5 }],
]) {
  test(`the table: ${name}`, () => {
    const rows = rowsOf(played(script, setup));
    assert.ok(rows.includes(`Lions ${lions}`), rows.join("\n"));
  });
}

test("overs of different lengths add up as overs", () => {
  const script = "start, 2, end, start, 1, 1, 1";
  // 6 off 0.5 + 0.6 overs, less 4 off 4.
  const [tigers] = rowsOf(played(script), played(script, { ballsPerOver: 5 }));
  assert.equal(tigers, "Tigers 2 2 0 0 0 4 +4.455");
});

test("teams go by points, wins, net run rate and then name", () => {
  const table = tableOf([
    played("start, 6, 6, end, start, end", { A: "Big win", B: "Poor rate" }),
    played("start, 1, end, start, end", { A: "Poor rate", B: "Loser" }),
    played(TIE, { A: "Zebras", B: "ants" }),
    played(TIE, { A: "Zebras", B: "ants" }),
  ]);
  assert.deepEqual(
    table.map(({ team }) => team),
    ["Big win", "Poor rate", "ants", "Zebras", "Loser"]
  );
});

test("a team keeps its first spelling, and the latest Final gives the champion", () => {
  const matches = [
    played(A_WINS, { A: "Wing A" }),
    played(A_WINS, { A: "WINGA", B: "tigers" }),
    played("award B", { A: "Wing A", knockout: "Final" }),
    played(A_WINS, { A: "wing a", knockout: "FINAL" }),
    played(A_WINS, { A: "Guests", knockout: "Semi-final" }),
  ];
  assert.deepEqual(rowsOf(...matches), ["Wing A 2 2 0 0 0 4 +2.000", "Tigers 2 0 2 0 0 0 -2.000"]);
  assert.equal(championOf(matches), "Wing A");
  assert.equal(championOf([...matches, played(TIE, { knockout: "Final" })]), null);
});

test("leaders follow the person, and leave out Super Overs and unnamed places", () => {
  const leaders = leadersOf([
    played(
      "start A1 A2 B1, 4, 0 caught B2, batter A3, 6, 0 stumped B2, start B3 B2 A1, 4, 6, end, " +
        "super-over, start B1 B2 A1, 6, 0 caught A1, end, start A1 A2 B1, 6, 6",
      { people: { A1: ["Ravi", "r1"], B1: ["Amit", "a"], B2: ["Ravi", "r2"] } }
    ),
    played("start A1 A2 B1, 2, 0 caught sub, end, start B1 B2 A2, 0, 4", {
      knockout: "Final",
      ballsPerOver: 5,
      people: { A1: ["Ravi", "r2"], A2: ["Amit", "a"], B1: ["Ravi K", "r1"] },
    }),
    played("start A1 A2 B1, 6", { people: { A1: ["Still playing", "s"] } }),
  ]);
  const lines = (list) => leaders[list].map((line) => Object.values(line).join("|"));
  assert.deepEqual(lines("batting"), [
    "r1|Ravi K|Tigers|8|4|2|4*|8.00|200.00",
    "r2|Ravi|Lions|2|2|2|2|2.00|100.00",
  ]);
  assert.deepEqual(lines("bowling"), [
    "a|Amit|Lions|2|14|2/10|13.13",
    "r1|Ravi K|Tigers|1|12|1/2|16.36",
  ]);
  assert.deepEqual(lines("fielding"), ["r2|Ravi|Lions|2|1|1|0"]);
});

test("a person's two places add up, and so do dismissals in pairs", () => {
  const { batting, fielding } = leadersOf([
    played("start A1 A2 B1, 6, 0 runout A1 B2, 1, 0 caught B2, end, start B2 B1 A2, 4, abandon", {
      pairOvers: 2,
      people: { A1: ["Common", "c"], B2: ["Common", "c"] },
    }),
  ]);
  assert.deepEqual([batting[0].runs, batting[0].innings, batting[0].average], [10, 2, "5.00"]);
  assert.deepEqual([fielding[0].catches, fielding[0].runOuts], [1, 1]);
});
