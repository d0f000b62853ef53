import assert from "node:assert/strict";
import { test } from "node:test";
import { digestWithPeople } from "../../testing/digests.js";
import { PRESETS } from "../cricket/index.js";
import { mergeForgotten, rememberedFrom } from "./remembered.js";
import { rosterOf } from "./roster.js";

/** "Ravi#2" is a second person called Ravi, and "-" an unnamed place. */
function match(sides, choices) {
  const [[A, first], [B, second]] = Object.entries(sides);
  const lineups = [first, second].map((side) => side.split(" "));
  const places = lineups.flatMap((side, team) =>
    side.map((person, at) => ["AB"[team] + (at + 1), person])
  );
  const people = Object.fromEntries(places.filter(([, person]) => person !== "-"));
  const players = lineups.map(({ length }) => length);
  return digestWithPeople("", { A, B, people, players, ...choices });
}
const remember = (digests, forgotten = {}) => rememberedFrom(digests, rosterOf(digests), forgotten);
const persons = (lineup) => lineup.map(({ person }) => person ?? "-").join(" ");
const squads = (...given) =>
  remember(...given).teams.map(({ name, lineup }) => `${name}: ${persons(lineup)}`);

const LAST_WEEK = match({ Tigers: "Ravi Amit José", Lions: "Ravi#2 Dev" });

test("a team is remembered as it last played", () => {
  assert.deepEqual(squads([LAST_WEEK, match({ TIGERS: "Amit Ravi", Bears: "- -" })]), [
    "TIGERS: Amit Ravi",
    "Bears: - -",
    "Lions: Ravi#2 Dev",
  ]);
});

test("a match with no names costs a team none, and the default teams are not remembered", () => {
  assert.deepEqual(squads([LAST_WEEK, match({ Tigers: "- -", "Team B": "- -" })]), [
    "Tigers: Ravi Amit José",
    "Lions: Ravi#2 Dev",
  ]);
});

test("a smaller Quick match does not shrink a squad", () => {
  const quick = match({ Tigers: "Ravi Amit", Bears: "- -" }, { mode: "quick" });
  const [tigers] = remember([LAST_WEEK, quick]).teams;
  assert.deepEqual(
    [persons(tigers.lineup), tigers.mode, tigers.players],
    ["Ravi Amit José", "quick", 2]
  );
});

test("one person from two phones is remembered once, under their latest id", () => {
  const later = match({ Lions: "Dev#2 -", "Team B": "- -" });
  const { people } = remember([LAST_WEEK, later, match({ Tigers: "Ravi -", Bears: "- -" })]);
  assert.equal(persons(people), "Ravi Dev#2 Amit José Ravi#2");
  assert.deepEqual(people[1].ids, ["Dev", "Dev#2"]);
  assert.deepEqual([...people[1].matchIds], [LAST_WEEK.id, later.id]);
  assert.deepEqual([...people[1].teamKeys], ["lions"]);
});

test("the last rules outlast a match by the book", () => {
  const box = match({ A: "- -", B: "- -" }, PRESETS.Box);
  assert.equal(remember([LAST_WEEK]).lastRules, null);
  assert.deepEqual(remember([box, LAST_WEEK]).lastRules, PRESETS.Box);
});

test("what is forgotten stays so until it plays again", () => {
  const at = LAST_WEEK.createdAt;
  const forgotten = mergeForgotten({ "team:lions": at }, { "team:lions": 0, "person:Amit": at });
  assert.deepEqual(squads([LAST_WEEK], forgotten), ["Tigers: Ravi José -"]);
  assert.equal(persons(remember([LAST_WEEK], forgotten).people), "Ravi José Ravi#2 Dev");
  assert.equal(squads([{ ...LAST_WEEK, createdAt: at + 1 }], forgotten).length, 2);
});

test("a team whose people are all forgotten keeps its size", () => {
  const all = ["Ravi", "Amit", "José"].map((id) => [`person:${id}`, LAST_WEEK.createdAt]);
  assert.equal(squads([LAST_WEEK], Object.fromEntries(all))[0], "Tigers: - - -");
});
