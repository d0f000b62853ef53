import assert from "node:assert/strict";
import { test } from "node:test";
import { DOTS } from "../../testing/cases.js";
import { readAction } from "../../tools/script.js";
import { act, awaited, blankMatch, openersOf, positionOf, refusalOf } from "./index.js";

/** Each letter is a person, and X is on both sides. */
function matchOf(A, B) {
  const lineup = (letters) => [...letters].map((name) => ({ name, person: name }));
  return blankMatch({ mode: "detailed", overs: 3, lineups: { A: lineup(A), B: lineup(B) } });
}
const openers = (match) =>
  Object.values(openersOf(match))
    .map((id) => match.players[id].name)
    .join("");
const picking = (match, part, player) => act(match, { type: "opener", part, player }).match;
const played = (start, script) =>
  script.split(", ").reduce((match, text) => act(match, readAction(text)).match, start);

test("the app opens with no person in two parts", () => {
  assert.equal(openers(matchOf("Xab", "Xcd")), "Xac");
  assert.equal(openers(matchOf("aab", "cde")), "abc");
});

test("the latest pick of the common player wins", () => {
  assert.equal(openers(picking(matchOf("abX", "Xcd"), "striker", "A3")), "Xbc");
  assert.equal(openers(picking(matchOf("Xab", "cdX"), "bowler", "B3")), "baX");
});

test("one who has to open the batting cannot open the bowling", () => {
  const pick = { type: "opener", part: "bowler", player: "B2" };
  assert.equal(refusalOf(matchOf("Xa", "cX"), pick).code, "must-bat");
});

test("a sole bowler who is batting is not picked, and the last bowler may carry on", () => {
  const match = played(matchOf("Xab", "cX"), `start A1 A2 B1, ${DOTS}`);
  assert.equal(awaited(match), "bowler");
  assert.equal(refusalOf(match, readAction("bowler B1")), null);
});

test("once out, they are picked as usual", () => {
  const match = played(matchOf("Xab", "cX"), "start A1 A2 B1, 0, 0, 0, 0, 0, 0 lbw, batter A3");
  assert.equal(positionOf(match).current.bowler, "B2");
});
