import assert from "node:assert/strict";
import { test } from "node:test";
import { A_WINS, B_WINS, IN_PLAY, RAIN, TIE, cupOf } from "../../testing/cups.js";
import { filingFromFormat2 } from "./filing.js";
import { seriesAmong } from "./membership.js";
import { knockoutsOf, scheduleOf } from "./schedule.js";
import { canStart, clashesIn, nextFixture } from "./standings.js";
import { formatOf, mixedStartOf, startOf } from "./starting.js";
import { pairText } from "./wording.js";

const listOf = (cup) => cup.standings().fixtures.map((each) => `${each.name}: ${pairText(each)}`);
const championsOf = (cup) => cup.standings().champions.map(({ name }) => name);
const pairOf = (cup, name) => pairText(cup.fixture(name));

/** Ants and Cats have won their groups, and Bats and Dogs are second. */
function afterTheGroups(qualifiers = 4) {
  const cup = cupOf("Ants Bats Cats Dogs", { groups: 2, qualifiers });
  cup.first = cup.playFixture("Match 1", A_WINS);
  cup.playFixture("Match 2", A_WINS);
  return cup;
}

test("fixtures go round by round, with the groups taking turns", () => {
  const cup = cupOf("a b c d w x y z", { groups: 2, qualifiers: 4 });
  const { fixtures } = cup.standings();
  assert.equal(fixtures.map(({ group }) => group ?? "").join(""), "ABABABABABAB");
  for (const start of [0, 4, 8]) {
    assert.equal(new Set(fixtures.slice(start, start + 4).flatMap(({ teams }) => teams)).size, 8);
  }
  assert.deepEqual(listOf(cup).slice(12), [
    "Semi-final 1: Winner of Group A v Runner-up of Group B",
    "Semi-final 2: Winner of Group B v Runner-up of Group A",
    "Final: Winner of Semi-final 1 v Winner of Semi-final 2",
  ]);
});

test("a straight knockout has the usual draw, with byes for the top seeds", () => {
  assert.deepEqual(listOf(cupOf("1 2 3 4 5 6 7", { groups: 0, qualifiers: 7 })).slice(0, 5), [
    "Quarter-final 1: 4 v 5",
    "Quarter-final 2: 2 v 7",
    "Quarter-final 3: 3 v 6",
    "Semi-final 1: 1 v Winner of Quarter-final 1",
    "Semi-final 2: Winner of Quarter-final 2 v Winner of Quarter-final 3",
  ]);
});

test("the last place goes by points a match when groups differ in size", () => {
  const cup = cupOf("a b c d p q r x y z", { groups: 3, qualifiers: 4 });
  assert.equal(pairOf(cup, "Semi-final 1"), "Winner of Group A v Best runner-up");
  for (const { name, teams } of cup.standings().fixtures.filter(({ label }) => !label)) {
    const names = teams.map((team) => team.name).sort();
    // b gets 4 points from three matches, and q 3 from two.
    const isShared = names.join("") === "pq";
    cup.playFixture(name, isShared ? TIE : names[0] === teams[0].name ? A_WINS : B_WINS);
  }
  assert.deepEqual(cup.standings().seeds, ["a", "p", "x", "q"]);
});

test("a correction changes who goes through only until the first knockout starts", () => {
  const cup = afterTheGroups();
  cup.playFixture("Semi-final 1", "");
  cup.correct(cup.first, B_WINS);
  assert.equal(pairOf(cup, "Semi-final 1"), "Bats v Dogs");
  assert.deepEqual(cup.fixture("Semi-final 1").games, []);

  cup.playFixture("Semi-final 1", IN_PLAY);
  cup.correct(cup.first, A_WINS);
  assert.deepEqual(cup.points()[0], "Ants 2, Bats 0");
  assert.equal(pairOf(cup, "Semi-final 2"), "Cats v Ants");
  cup.correct(cup.first, IN_PLAY);
  assert.equal(pairOf(cup, "Semi-final 2"), "Cats v Ants");
});

test("the organiser can put any team in a place, and no team is then in two", () => {
  const cup = afterTheGroups();
  const put = (team) =>
    cup.change({ type: "place", fixture: cup.fixture("Semi-final 1").id, side: 1, team });
  put("bats");
  assert.deepEqual(
    [pairOf(cup, "Semi-final 1"), pairOf(cup, "Semi-final 2")],
    ["Ants v Bats", "Cats v Dogs"]
  );
  put(null);
  assert.equal(pairOf(cup, "Semi-final 1"), "Ants v Dogs");
  cup.playFixture("Semi-final 1", A_WINS);
  assert.match(
    cup.refusalOf({ type: "place", fixture: "final", side: 1, team: "ants" }),
    /different/
  );
  cup.change({ type: "place", fixture: "final", side: 1, team: "dogs" });
  assert.equal(pairOf(cup, "Final"), "Ants v Dogs");
});

test("a knockout with no winner sends nobody through, and such a final is shared", () => {
  const cup = afterTheGroups();
  const semi = cup.playFixture("Semi-final 1", TIE);
  cup.playFixture("Semi-final 2", B_WINS);
  assert.equal(pairOf(cup, "Final"), "Winner of Semi-final 1 v Bats");
  assert.match(knockoutsOf(cup.standings())[0].entries[0].remark, /until it is awarded/);
  cup.correct(semi, `${TIE}, award B`);
  cup.playFixture("Final", RAIN);
  assert.deepEqual(championsOf(cup), ["Dogs", "Bats"]);

  const replay = cup.playFixture("Final", IN_PLAY);
  assert.deepEqual(championsOf(cup), []);
  cup.correct(replay, B_WINS);
  assert.deepEqual(championsOf(cup), ["Bats"]);
  cup.correct(semi, A_WINS);
  assert.equal(pairOf(cup, "Final"), "Dogs v Bats");
});

test("one match counts for a fixture: a result, then the lowest id, or the organiser's choice", () => {
  const cup = cupOf("Ants Bats", {});
  cup.playFixture("Match 1", RAIN);
  assert.deepEqual([cup.points(), canStart(cup.fixture("Match 1"))], [["Ants 1, Bats 1"], true]);
  cup.playFixture("Match 1", B_WINS);
  assert.deepEqual([cup.points(), clashesIn(cup.standings())], [["Bats 2, Ants 0"], []]);

  const second = cup.playFixture("Match 1", A_WINS);
  assert.deepEqual([cup.points(), clashesIn(cup.standings()).length], [["Bats 2, Ants 0"], 1]);
  assert.equal(cup.standings().digests.length, 2);
  cup.change({ type: "choose", match: second });
  assert.deepEqual([cup.points(), clashesIn(cup.standings())], [["Ants 2, Bats 0"], []]);
});

test("a match with no fixture earns nothing until it is given one", () => {
  const cup = cupOf("Ants Bats", {});
  const match = cup.play(A_WINS, { A: "bats", B: "ANTS" });
  assert.deepEqual(
    [cup.points(), cup.standings().matches[0].amiss],
    [["Ants 0, Bats 0"], "noFixture"]
  );
  cup.change({ type: "join", match, fixture: cup.fixture("Match 1").id });
  assert.deepEqual(cup.points(), ["Bats 2, Ants 0"]);
  cup.digests[0].filing.label = "Friendly";
  assert.deepEqual(cup.points(), ["Ants 0, Bats 0"]);
});

test("a name respelt in the match keeps its fixture, and another of the teams does not", () => {
  const cup = cupOf("Ants Bats Cats", {});
  cup.playFixture("Match 1", A_WINS, { A: "Ants XI" });
  cup.playFixture("Match 2", A_WINS, { B: "Bats", A: "Ants" });
  assert.deepEqual(
    cup.standings().matches.map(({ amiss }) => amiss),
    [null, "noFixture"]
  );
  assert.match(cup.points()[0], /^Ants 2/);
});

test("removing the last fixture of the groups lets the knockouts begin", () => {
  const cup = cupOf("Ants Bats Cats Dogs", { groups: 2, qualifiers: 2 });
  cup.playFixture("Match 1", B_WINS);
  assert.equal(cup.fixture("Final").state, "waiting");
  cup.change({ type: "removeFixture", fixture: cup.fixture("Match 2").id });
  assert.equal(pairOf(cup, "Final"), "Bats v Cats");
});

test("play-offs built by hand, with a final that is not called Final", () => {
  const cup = cupOf("Ants Bats Cats");
  const add = (id, sides, more) =>
    cup.change({ type: "addFixture", id, label: id, sides, ...more });
  add("Qualifier", [{ team: "ants" }, { team: "bats" }]);
  add("Eliminator", [{ loser: "Qualifier" }, { team: "cats" }]);
  add("Grand Final", [{ winner: "Qualifier" }, { winner: "Eliminator" }], { isFinal: true });
  assert.equal(pairOf(cup, "Eliminator"), "Loser of Qualifier v Cats");
  ["Qualifier", "Eliminator"].forEach((name) => cup.playFixture(name, A_WINS));
  cup.playFixture("Grand Final", B_WINS);
  assert.deepEqual(championsOf(cup), ["Bats"]);
});

test("fixtures that wait on each other never start, and hang nothing", () => {
  const cup = cupOf("Ants Bats");
  cup.change({
    type: "addFixture",
    id: "x",
    label: "X",
    sides: [{ winner: "y" }, { team: "ants" }],
  });
  cup.change({
    type: "addFixture",
    id: "y",
    label: "Y",
    sides: [{ winner: "x" }, { team: "bats" }],
  });
  assert.equal(nextFixture(cup.standings()), null);
});

test("the list leads with what is in play, then a fixture whose teams are free", () => {
  const cup = cupOf("a b c d", { qualifiers: 2 });
  cup.playFixture("Match 1", A_WINS);
  cup.playFixture("Match 3", IN_PLAY);
  const titles = scheduleOf(cup.standings()).map(({ title, entries }) => [
    title,
    ...entries.map((each) => each.title),
  ]);
  assert.deepEqual(titles, [
    ["In play", "Match 3"],
    ["Next", "Match 4"],
    ["To come", "Match 2", "Match 5", "Match 6", "Final"],
    ["Results", "Match 1"],
  ]);
});

test("a fixture starts with the format and each team's squad, or its last side", () => {
  const cup = cupOf("Ants Bats", { meetings: 2 });
  const format = { mode: "detailed", overs: 3, players: 2, rules: { wideRuns: 2 } };
  cup.change({ type: "set", format });
  const squad = ["Ravi", "Amit", "Dev"].map((name) => ({ name, person: name }));
  cup.change({ type: "team", team: "ants", squad });
  const start = (name) => startOf(cup.standings(), cup.fixture(name), formatOf(cup.standings()));
  const first = start("Match 1");
  assert.deepEqual(
    [first.picksSides, first.choices.lineups],
    [true, { A: squad.slice(0, 2), B: [{}, {}] }]
  );
  assert.deepEqual([first.choices.overs, first.choices.rules.wideRuns], [3, 2]);

  const people = { A1: "Dev", A2: "Ravi", B1: "Zoë", B2: "Asha" };
  cup.playFixture("Match 1", "award A", { mode: "detailed", players: 2, people });
  const { picksSides, choices } = start("Match 2");
  const names = Object.values(choices.lineups).map((side) => side.map(({ name }) => name).join());
  assert.deepEqual([picksSides, names], [false, ["Zoë,Asha", "Dev,Ravi"]]);
});

test("the next sides follow the splits and joins that were made by hand", () => {
  const cup = cupOf("Ants Bats", { meetings: 2 });
  const format = { mode: "detailed", overs: 3, players: 2, rules: {} };
  const squad = ["Ravi", "Sameer", "Dev"].map((name) => ({ name, person: name }));
  cup.change({ type: "team", team: "ants", squad });
  const people = { A1: "Dev", A2: "Samir", B1: "Rahul", B2: "Asha" };
  const id = cup.playFixture("Match 1", "award A", { mode: "detailed", players: 2, people });
  const places = [[id, "B1", "Rahul"]];
  const edits = [
    { kind: "join", names: ["Sameer", "Samir"], ids: ["Sameer", "Samir"] },
    { kind: "split", names: ["Rahul", "Rahul K"], kept: ["Rahul"], to: "other", places },
  ];
  const peopleIn = ({ choices }) =>
    Object.values(choices.lineups).map((side) => side.map(({ person }) => person).join());

  const next = startOf(cup.standings(), cup.fixture("Match 2"), format, edits);
  assert.deepEqual([next.picksSides, peopleIn(next)], [false, ["other,Asha", "Dev,Sameer"]]);
  const mixed = mixedStartOf(cup.standings(), format, edits);
  assert.deepEqual(peopleIn(mixed), ["Dev,Samir", "other,Asha"]);
});

test("a series of release 2.0.0 keeps wins first and its latest Final, on any device", () => {
  const cup = cupOf();
  const playOld = (script, series, knockout = null) =>
    cup.play(script, filingFromFormat2({ series, knockout }));
  playOld(A_WINS, "Diwali Cup");
  playOld(A_WINS, "diwalicup", "Final");
  playOld(B_WINS, "DIWALI CUP", "final");
  playOld(A_WINS, "Diwali Cup", "Semi-final");
  const [here, ...others] = seriesAmong([], cup.digests).list;
  const [there] = seriesAmong([], cup.digests.slice(1)).list;
  assert.deepEqual([others, there.plan.id], [[], here.plan.id]);
  assert.deepEqual([here.plan.name, here.plan.tieBreak], ["Diwali Cup", "wins"]);
  cup.plan = here.plan;
  assert.deepEqual([cup.points(), championsOf(cup)], [["Lions 2, Tigers 0"], ["Tigers"]]);
});

test("a match finds its series by id, else by name, and never a deleted one", () => {
  const { plan, play, digests } = cupOf();
  play(A_WINS, { filing: { name: "Its old name" } });
  play(A_WINS, { filing: { series: "typed elsewhere", name: " CUP" } });
  play(A_WINS, { filing: { series: "gone", name: "Cup" } });
  const { list, byMatch } = seriesAmong([plan], digests, ["gone"]);
  assert.deepEqual(list, [{ plan, digests: digests.slice(0, 2) }]);
  assert.equal(byMatch.has(digests[2].id), false);
});
