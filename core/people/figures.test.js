import assert from "node:assert/strict";
import { test } from "node:test";
import { digestWithPeople as played } from "../../testing/digests.js";
import { awardsOf, playersOf, ranked } from "./figures.js";
import { rosterOf } from "./roster.js";

const playersIn = (...digests) => playersOf(rosterOf(digests));

function assertFigures(players, id, expected) {
  const { figures } = players.find(({ ids }) => ids.includes(id));
  assert.deepEqual(figures, { ...figures, ...expected });
}

const SERIES = playersIn(
  played(
    "start A1 A2 B1, 4, 0 caught B2, batter A3, 6, 0 stumped B2, start B3 B2 A1, 4, 6, end, " +
      "super-over, start B1 B2 A1, 6, 0 caught A1, end, start A1 A2 B1, 6, 6",
    { people: { A1: "Ravi", B1: "Amit", B2: "Dev" } }
  ),
  played("start A1 A2 B1, 2, 0 caught sub, end, start B1 B2 A2, 0, 4", {
    ballsPerOver: 5,
    people: { A1: "Dev", A2: "Amit", B1: "Ravi" },
  }),
  played("start A1 A2 B1, 6", { people: { A1: "Ravi", B1: "Waiting" } }),
  played("award A", { people: { A1: "Ravi" } }),
  played("start, 4, end, start, end", { mode: "quick", people: { A1: "Ravi", A2: "Quick" } })
);

test("figures come from Detailed matches that ended with a ball, less their Super Overs", () => {
  assertFigures(SERIES, "Ravi", { matches: 2, wins: 2, innings: 2, runs: 8, balls: 4 });
  assertFigures(SERIES, "Ravi", { best: "4*", average: "8.00", strikeRate: "200.00", catches: 0 });
  assertFigures(SERIES, "Dev", { catches: 1, stumpings: 1, dismissals: 2, overs: null });
  assertFigures(SERIES, "Waiting", { matches: 0, best: null, economy: null });
  assert.equal(SERIES.map(({ name }) => name).join(), "Ravi,Amit,Dev,Waiting");
});

test("overs of different lengths add up as overs", () => {
  assertFigures(SERIES, "Amit", { overs: "1.0", conceded: 14, economy: "13.13" });
  assertFigures(SERIES, "Amit", { wickets: 2, bestBowling: "2/10" });
});

test("a common player has one match and no win, and in pairs every dismissal counts", () => {
  const players = playersIn(
    played("start A1 A2 B1, 6, 0 runout A1 B2, 1, 0 caught B2, end, start B2 B1 A2, 4, end", {
      pairOvers: 2,
      people: { A1: "Common", B2: "Common" },
    })
  );
  assertFigures(players, "Common", { matches: 1, wins: 0, runs: 10, innings: 2, average: "5.00" });
  assertFigures(players, "Common", { catches: 1, runOuts: 1 });
});

test("an abandoned match counts, and retired hurt is not out", () => {
  const script = "start A1 A2 B1, 4, retire A1 hurt, abandon";
  const players = playersIn(played(script, { people: { A1: "Asha" } }));
  assertFigures(players, "Asha", { matches: 1, wins: 0, outs: 0, best: "4*", average: null });
});

test("each list has everyone, the best first", () => {
  const order = (list) => ranked(SERIES, list).map(({ name }) => name[0]);
  assert.deepEqual(
    ["batting", "bowling", "fielding", "wins"].map((list) => order(list).join("")),
    ["RDAW", "ARDW", "DARW", "RADW"]
  );
});

test("awards go to those who head the lists, unless someone else is named", () => {
  const names = (players, chosen) => awardsOf(players, chosen).map(({ player }) => player?.name);
  assert.deepEqual(names(SERIES).slice(1), ["Ravi", "Amit", "Dev"]);
  assert.deepEqual(names(SERIES, { player: "Dev", batter: "gone" }).slice(0, 2), ["Dev", "Ravi"]);
  assert.deepEqual(names(SERIES.slice(3)), Array(4).fill(undefined));
});
