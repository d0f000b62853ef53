import assert from "node:assert/strict";
import { test } from "node:test";
import { play } from "../../testing/cases.js";
import { playScript } from "../../tools/script.js";
import { fieldersFor, positionOf } from "./index.js";

function offeredAfter(ball, commonPlaces = []) {
  const { match } = playScript({ overs: 2, players: 3 }, ["start A1 A2 B1", ball]);
  const common = commonPlaces.map((id) => [id, { name: "Ravi", person: "ravi" }]);
  const players = { ...match.players, ...Object.fromEntries(common) };
  return fieldersFor({ ...match, players }, positionOf(match).deliveries[0]);
}

test("a catch may name anyone in the field, and a bowled nobody", () => {
  assert.deepEqual(offeredAfter("0 caught"), ["B1", "B2", "B3", "sub"]);
  assert.equal(offeredAfter("0 bowled"), null);
});

test("a common player fields only while not at the crease", () => {
  assert.deepEqual(offeredAfter("0 caught", ["A2", "B3"]), ["B1", "B2", "sub"]);
  assert.deepEqual(offeredAfter("0 caught", ["A3", "B3"]), ["B1", "B2", "B3", "sub"]);
});

test("the bowler stumps nobody", () => {
  const { match } = play("start A1 A2 B1, 0 stumped B1 !bowler-stumps, 0 stumped", { players: 3 });
  assert.deepEqual(fieldersFor(match, positionOf(match).deliveries[0]), ["B2", "B3", "sub"]);
});
