import assert from "node:assert/strict";
import { test } from "node:test";
import { A_WINS, B_WINS, IN_PLAY, RAIN, cupOf } from "../../testing/cups.js";
import { pairText } from "./wording.js";

const pairsOf = (cup) => cup.standings().fixtures.map(pairText);
const adding = (...names) => ({ type: "addTeams", teams: names.map((name) => ({ name })) });

test("a renamed team keeps its results, and its old name is not given to another", () => {
  const cup = cupOf("Ants Bats", { meetings: 2 });
  cup.playFixture("Match 1", A_WINS);
  cup.change({ type: "team", team: "ants", name: "Kings" });
  cup.playFixture("Match 2", B_WINS);
  assert.deepEqual(cup.points(), ["Kings 4, Bats 0"]);
  assert.equal(cup.refusalOf(adding("ants")), "Kings played as ants. Use another name.");
  assert.match(cup.refusalOf({ type: "team", team: "bats", name: "KINGS" }), /already a team/);
});

test("a name that no match used is free again", () => {
  const cup = cupOf("Ants Bats", {});
  cup.change({ type: "team", team: "ants", name: "Kings" });
  cup.change(adding("Ants"));
  cup.playFixture(
    cup.standings().fixtures.find((each) => pairText(each) === "Kings v Ants").name,
    B_WINS
  );
  assert.deepEqual(cup.points(), ["Ants 2, Bats 0, Kings 0"]);
  assert.equal(new Set(cup.plan.teams.map(({ id }) => id)).size, 3);
});

test("a team that has only played can be renamed too", () => {
  const cup = cupOf();
  cup.play(A_WINS);
  cup.change({ type: "team", team: "tigers", name: "Bears" });
  cup.play(B_WINS, { B: "Bears" });
  assert.deepEqual(cup.points(), ["Bears 2, Lions 2"]);
});

test("32 teams have 32 colours, and a 33rd is refused", () => {
  const names = Array.from({ length: 32 }, (_, index) => `T${index}`);
  const cup = cupOf(names.join(" "), { meetings: 2, qualifiers: 32 });
  assert.equal(new Set(cup.plan.teams.map(({ colour }) => colour)).size, 32);
  assert.equal(cup.plan.fixtures.length, 992 + 31);
  assert.match(cup.refusalOf(adding("One more")), /32 teams at most/);
});

test("drawing fixtures for a series under way keeps its points", () => {
  const cup = cupOf("Cats");
  [RAIN, A_WINS].forEach((script) => cup.play(script));
  cup.change({ type: "draw", groups: 1, meetings: 1, qualifiers: 2 });
  assert.deepEqual(cup.points(), ["Lions 2, Cats 0, Tigers 0"]);
  assert.equal(cup.standings().fixtures.filter(({ state }) => state === "ready").length, 2);
});

test("so does its first fixture added by hand", () => {
  const cup = cupOf();
  [A_WINS, A_WINS, RAIN].forEach((script) => cup.play(script));
  cup.change({ type: "addFixture", id: "x", sides: [{ team: "lions" }, { team: "tigers" }] });
  assert.deepEqual(cup.points(), ["Lions 5, Tigers 1"]);
  cup.playFixture("Match 4", B_WINS);
  assert.deepEqual(cup.points(), ["Lions 5, Tigers 3"]);
});

test("moves, notes, removals and added fixtures outlast other changes to the plan", () => {
  const cup = cupOf("a b c d", { qualifiers: 2 });
  const [first, second] = cup.plan.fixtures;
  cup.change({ type: "fixture", fixture: first.id, number: 4, note: " Pitch 2,  10:30" });
  cup.change({ type: "removeFixture", fixture: second.id });
  cup.change({ type: "addFixture", id: "x", label: "Friendly", sides: [{ team: "a" }, {}] });
  const before = cup.plan.fixtures;
  assert.deepEqual([before[2].note, before.at(-2).id], ["Pitch 2, 10:30", "x"]);
  cup.change({ type: "team", team: "a", name: "Ants" });
  assert.deepEqual(cup.plan.fixtures, before);

  cup.change({ type: "draw", groups: 1, meetings: 1, qualifiers: 4 });
  assert.deepEqual(cup.plan.fixtures.slice(0, 5), before.slice(0, 5));
  cup.change(adding("e"));
  const byId = (id) => cup.plan.fixtures.find((fixture) => fixture.id === id);
  assert.deepEqual(
    [byId(first.id).note, byId(second.id), byId("x").label],
    ["Pitch 2, 10:30", undefined, "Friendly"]
  );
  assert.deepEqual(
    [cup.plan.fixtures.length, cup.plan.fixtures.at(-1).id],
    [9 + 1 + 3, cup.plan.final]
  );
});

test("a late team joins the smallest group, and one that leaves takes its points away", () => {
  const cup = cupOf("a b c x y", { groups: 2, qualifiers: 2 });
  cup.playFixture("Match 2", A_WINS);
  cup.change(adding("z"));
  assert.equal(cup.points()[1], "x 2, z 0, y 0");
  cup.change({ type: "removeTeam", team: "y" });
  assert.equal(cup.points()[1], "x 0, z 0");
});

test("the draw cannot change under a knockout that has started", () => {
  const cup = cupOf("a b c d", { groups: 0, qualifiers: 4 });
  cup.playFixture("Semi-final 1", IN_PLAY);
  for (const change of [
    adding("e"),
    { type: "removeTeam", team: "b" },
    { type: "draw", groups: 1, meetings: 1, qualifiers: 2 },
  ]) {
    assert.match(cup.refusalOf(change), /knockouts have started/);
  }
  cup.change({ type: "team", team: "b", name: "Bats" });
  assert.equal(pairsOf(cup)[1], "Bats v c");
});

test("bad changes are refused in words", () => {
  const cup = cupOf("a b", {});
  const add = (fields) => ({
    type: "addFixture",
    id: "x",
    sides: [{ team: "a" }, { team: "b" }],
    ...fields,
  });
  for (const [change, refusal] of [
    [add({ sides: [{ team: "a" }, { team: "a" }] }), /two different/],
    [add({ sides: [{ team: "a" }, {}] }), /both teams/],
    [add({ note: "x".repeat(61) }), /note is too long/],
    [adding("c", " C"), /already a team/],
    [{ type: "rename", name: " " }, /1–30/],
    [{ type: "set", sidesChange: true }, /Remove the fixtures/],
    [{ type: "draw", groups: 3, meetings: 1, qualifiers: 0 }, /more teams/],
  ]) {
    assert.match(cup.refusalOf(change), refusal);
  }
});
