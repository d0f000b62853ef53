import assert from "node:assert/strict";
import { test } from "node:test";
import { withAdded, withDropped, withMovedUp, withPicked } from "../people/index.js";
import { act, blankMatch, lineupsOf, openersOf, refusalOf } from "./index.js";

const BLANK = blankMatch({ overs: 2, playersPerSide: 4, mode: "detailed" });
const after = (match, ...actions) => actions.reduce((last, each) => act(last, each).match, match);
const arranged = (match, change, ...args) =>
  after(match, { type: "setup", lineups: change(lineupsOf(match), ...args) });
const pick = (part, player) => ({ type: "opener", part, player });
const PICKED = after(BLANK, pick("striker", "A3"), pick("bowler", "B4"));
const OPENERS = { striker: "A3", nonStriker: "A2", bowler: "B4" };

test("openers outlast a new order, and a toss or a mode that is changed and changed back", () => {
  assert.deepEqual(openersOf(arranged(PICKED, withMovedUp, "A", 2)), OPENERS);
  const changes = [{ tossWinner: "B" }, { mode: "quick" }, { tossWinner: "A", mode: "detailed" }];
  const match = after(PICKED, ...changes.map((change) => ({ type: "setup", ...change })));
  assert.deepEqual(openersOf(match), OPENERS);
});

test("picking the other opener exchanges the two", () => {
  const { striker, nonStriker } = openersOf(after(PICKED, pick("striker", "A2")));
  assert.deepEqual([striker, nonStriker], ["A2", "A3"]);
});

test("a newcomer does not open in place of an opener who was dropped", () => {
  const match = arranged(arranged(PICKED, withDropped, "A", 2), withAdded, "A");
  assert.deepEqual(openersOf(match), { ...OPENERS, striker: "A1" });
});

test("a player takes name and person to the other side, and a rename keeps the person", () => {
  const rename = { type: "rename", player: "A1" };
  const named = after(BLANK, { ...rename, name: "Rvai", person: "r" }, { ...rename, name: "Ravi" });
  const moved = arranged(named, withPicked, lineupsOf(named).A[0], "B");
  assert.deepEqual(lineupsOf(moved).B[0], { id: "B1", name: "Ravi", person: "r" });
});

test("a name's 30 characters are the letters that a reader sees", () => {
  const teams = { A: "திருவல்லிக்கேணி கிரிக்கெட் கிளப்", B: "Lions" };
  assert.deepEqual(after(BLANK, { type: "teams", teams }).setup.teams, teams);
});

test("the setup can be changed until the first ball", () => {
  const quick = { type: "setup", mode: "quick" };
  const started = after(PICKED, { type: "start", ...OPENERS });
  assert.equal(refusalOf(started, quick).code, "match-started");
  assert.equal(after(started, { type: "retoss" }, quick).setup.mode, "quick");
  const scored = after(started, { type: "ball", runs: 0 });
  assert.equal(refusalOf(scored, { type: "retoss" }).code, "scoring-begun");
});

test("a setup outside the limits is refused", () => {
  const sides = (size) => ({ lineups: { A: Array(size).fill({}), B: [{}, {}] } });
  const codeFor = (change) => refusalOf(BLANK, { type: "setup", ...change })?.code;
  assert.deepEqual([1, 16, 17].map(sides).map(codeFor), ["side-range", undefined, "side-range"]);
  assert.equal(codeFor({ overs: 51 }), "overs-range");
  assert.equal(codeFor({ rules: { wideRuns: 6 } }), "unknown-rule");
  assert.equal(codeFor({ teams: { A: "Wing A", B: "winga" } }), "bad-name");
});
