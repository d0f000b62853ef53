import assert from "node:assert/strict";
import { test } from "node:test";
import { blankMatch } from "../cricket/index.js";
import { digestOf } from "../digest/digest.js";
import {
  identityText,
  isRespelling,
  personFor,
  resized,
  suggestionsFor,
  withList,
} from "./index.js";
import { rememberedFrom } from "./remembered.js";
import { rosterOf } from "./roster.js";

/** "Ravi#2" is a second person called Ravi, and "-" an unnamed place. */
const side = (text) =>
  text.split(" ").map((person) => (person === "-" ? {} : { name: person.split("#")[0], person }));
const persons = (lineup) => lineup.map(({ person }) => person ?? "-").join(" ");

function matchOf(createdAt, sides, choices) {
  const [[A, first], [B, second]] = Object.entries(sides);
  const lineups = { A: side(first), B: side(second) };
  return { createdAt, ...blankMatch({ overs: 5, teams: { A, B }, lineups, ...choices }) };
}
function remember(matches) {
  const digests = matches.map(digestOf);
  return rememberedFrom(digests, rosterOf(digests), {});
}

const LAST_WEEK = matchOf(1, { Tigers: "Ravi Amit José", Lions: "Ravi#2 Dev" });
const company = (team, A = "-", B = "-") => ({
  team,
  teams: { A: "tigers", B: "Lions" },
  lineups: { A: side(A), B: side(B) },
  known: remember([LAST_WEEK]).people,
});

test("a typed name is the person who played under it for that team", () => {
  assert.equal(personFor("ravi", company("A"), "new"), "Ravi");
  assert.equal(personFor("Ravi", company("B"), "new"), "Ravi#2");
  assert.equal(personFor("Dev", company("A"), "new"), "Dev");
  assert.equal(personFor("Amit", company("A", "Amit"), "new"), "new");
  assert.equal(personFor("Player 3", company("A"), "new"), null);
});

test("a spelling fix keeps the person, and another name does not", () => {
  const [held] = side("Amit");
  assert.equal(personFor("Amith", company("A"), "new", held), "Amit");
  assert.equal(personFor("Sumit", company("A"), "new", held), "new");
  for (const pair of ["Rvai/Ravi", "Ravi/Ravi Kumar", "Sunil/K. Sunil", "सुनिल/सुनील"])
    assert.ok(isRespelling(...pair.split("/")), pair);
  for (const pair of ["Rohit/Mohit", "Ravi K/Ravi S", "Raj/Rajendra", "Ravi/Rahul"])
    assert.ok(!isRespelling(...pair.split("/")), pair);
});

test("a guess at who is meant is said, and a plain case is not", () => {
  const text = (place, ...where) => identityText(side(place)[0], company(...where));
  assert.equal(text("Amit", "A"), null);
  assert.equal(text("Zed", "A"), null);
  assert.equal(text("Dev", "A"), "Last played for Lions, at no. 2");
  assert.equal(text("Zed", "A", "-", "Zed"), "Plays for both sides");
  assert.equal(text("Zed", "A", "-", "Zed#2"), "Not the other Zed");
});

test("names are offered by any word's start, the team's own first", () => {
  assert.equal(persons(suggestionsFor("r", company("B"))), "Ravi#2 Ravi");
  assert.equal(persons(suggestionsFor("JOSE", company("B"))), "José");
  assert.equal(
    persons(suggestionsFor("", company("B", "Zed", "Dev"))),
    "Ravi#2 Zed Ravi Amit José Dev"
  );
});

const pasted = (names, from, ...where) =>
  withList(company(...where), names.split(" "), from, () => "new");

test("next week's list is the same people, whichever side they are on", () => {
  assert.equal(
    persons(pasted("José Ravi Zed Ravi", 0, "A", "- - - - - -").lineups.A),
    "José Ravi new Ravi#2"
  );
  assert.equal(
    persons(pasted("Dev Amit", 0, "A", "Ravi Amit José", "Ravi#2 Dev").lineups.A),
    "Dev Amit"
  );
});

test("a list lower down keeps the other names, and too long a list is refused", () => {
  assert.equal(persons(pasted("Dev Zed", 1, "A", "Ravi - Amit -").lineups.A), "Ravi Dev new Amit");
  assert.match(pasted("a b c d e f g h i j k l m n o p", 1, "A", "Ravi -").error, /17 players/);
});

test("a smaller side loses its unnamed places first", () => {
  const lineup = side("Ravi - Amit Dev");
  assert.equal(persons(resized(lineup, 2, { mayGo: false })), "Ravi Amit Dev");
  assert.equal(persons(resized(lineup, 2, { mayGo: true })), "Ravi Amit");
  assert.equal(persons(resized(lineup, 5, { mayGo: false })), "Ravi - Amit Dev -");
});
