import assert from "node:assert/strict";
import { test } from "node:test";
import { digestWithPeople } from "../../testing/digests.js";
import { joining, mergeEdits, renaming, splitting, tellingApart, withTakenBack } from "./edits.js";
import { rosterOf } from "./roster.js";

const match = (A, people, B = "Others") => digestWithPeople("", { A, B, people });
const one = (A, person) => match(A, { A1: person });
const idsOf = (people) => people.map(({ ids }) => ids.join("+")).join(" ");
const who = (digests, options) => idsOf(rosterOf(digests, options).people);
const doubles = (digests, options) => rosterOf(digests, options).doubles.map(idsOf);
const MIXED = { mixedSeriesOf: () => "sundays" };

test("ids with one name and one team are one person, under their latest name", () => {
  const digests = [one("Lions", "K. Ravi#1"), one("LIONS", "k ravi#2"), one("Lions", "K Ravu")];
  const { people, byId } = rosterOf(digests);
  assert.equal(idsOf(people), "K. Ravi#1+k ravi#2 K Ravu");
  assert.equal(byId.get("K. Ravi#1").name, "k ravi");
  assert.deepEqual(doubles(digests), []);
});

test("a name alone joins people only where sides change, and is otherwise pointed out", () => {
  for (const teams of ["Lions/Bears", "Team A/team a"]) {
    const digests = teams.split("/").map((team, at) => one(team, `Zoya#${at}`));
    assert.equal(who(digests), "Zoya#0 Zoya#1");
    assert.deepEqual(doubles(digests), ["Zoya#0 Zoya#1"]);
    assert.equal(who(digests, MIXED), "Zoya#0+Zoya#1");
    assert.equal(who(digests, { mixedSeriesOf: ({ id }) => id }), "Zoya#0 Zoya#1");
  }
});

test("once two namesakes have met, none is joined, and all are pointed out", () => {
  const digests = [match("Lions", { A1: "Ravi#1", A2: "Ravi#2" }), one("Lions", "Ravi#3")];
  assert.equal(who(digests), "Ravi#1 Ravi#2 Ravi#3");
  assert.deepEqual(doubles(digests), ["Ravi#1 Ravi#2 Ravi#3"]);
});

test("two teams' namesakes who have met are plainly two, and each gathers their own ids", () => {
  const digests = [match("Lions", { A1: "Ravi#1", B1: "Ravi#2" }, "Bears"), one("Bears", "Ravi#3")];
  assert.equal(who(digests), "Ravi#1 Ravi#2+Ravi#3");
  assert.deepEqual(doubles(digests), []);
  // Someone who has played for both would link the two.
  const linked = [...digests, one("Lions", "Ravi#3")];
  assert.equal(who(linked), "Ravi#1 Ravi#2 Ravi#3");
});

/** Makes each edit on the roster that those before it gave. */
function edited(digests, ...makers) {
  const edits = [];
  for (const make of makers) {
    edits.push({ id: String(edits.length), ...make(rosterOf(digests, { edits }).people) });
  }
  return { edits };
}

test("people joined by hand are one, even if they have met, until it is taken back", () => {
  const digests = [match("Lions", { A1: "Chotu", B1: "Suresh#1" }), one("Others", "Suresh#2")];
  const { edits } = edited(digests, joining);
  assert.equal(who(digests, { edits }), "Chotu+Suresh#1+Suresh#2");
  assert.equal(who(digests, { edits: withTakenBack(edits, "0") }), "Chotu Suresh#1+Suresh#2");
});

test("people told apart keep their own ids, and are not pointed out again", () => {
  const digests = [one("Lions", "Ravi#1"), one("Lions", "Ravi#2"), one("Bears", "Ravi#3")];
  const byHand = edited(digests, tellingApart);
  assert.deepEqual(doubles(digests, byHand), []);
  const later = [...digests, one("Lions", "Ravi#3")];
  assert.equal(who(later, byHand), "Ravi#1+Ravi#2 Ravi#3");
  assert.equal(who(digests, edited(digests, tellingApart, joining)), "Ravi#1+Ravi#2+Ravi#3");
});

test("a split moves only the chosen places, and no rule joins them again", () => {
  const digests = [
    match("Lions", { A1: "Rahul#1", B1: "Rahul#1" }, "Bears"),
    one("Lions", "Rahul#2"),
    one("Bears", "Rahul#1"),
  ];
  const byHand = edited(digests, ([rahul]) =>
    splitting(
      rahul,
      rahul.appearances.filter(({ team }) => team === "Bears"),
      { id: "new", name: "Rahul" }
    )
  );
  const { people, doubles: open } = rosterOf(digests, byHand);
  assert.equal(idsOf(people), "Rahul#1+Rahul#2 new");
  assert.deepEqual(
    people.map(({ appearances }) => appearances.map(({ team }) => team).join()),
    ["Lions,Lions", "Bears,Bears"]
  );
  assert.deepEqual(open, []);
});

test("matches split off to someone known go by that person's name", () => {
  const digests = [one("Lions", "Irfan"), one("Lions", "Imran"), one("Lions", "Imran")];
  const byHand = edited(digests, ([irfan, imran]) =>
    splitting(imran, imran.appearances.slice(1), irfan)
  );
  const { people } = rosterOf([...digests, one("Lions", "Imran#2")], byHand);
  assert.deepEqual(
    people.map(({ name, appearances }) => `${name} ${appearances.length}`),
    ["Irfan 2", "Imran 2"]
  );
});

test("a rename joins by both spellings, and gives way to a later match's new name", () => {
  const digests = [one("Lions", "Rvai#1")];
  const byHand = edited(digests, ([person]) => renaming(person, "Ravi"));
  const nameAfter = (...more) => rosterOf([...digests, ...more], byHand).people[0].name;
  assert.equal(nameAfter(), "Ravi");
  assert.equal(
    who([...digests, one("Lions", "Rvai#2"), one("Lions", "Ravi#3")], byHand),
    "Rvai#1+Rvai#2+Ravi#3"
  );
  const later = one("Lions", "Rvai#1");
  later.places[0].name = "Ravi Kumar";
  assert.equal(nameAfter(later), "Ravi Kumar");
});

test("an older backup cannot bring back an edit that was taken back", () => {
  const [first, second] = ["1", "2"].map((id) => ({ id, takenBack: false }));
  const undone = withTakenBack([first], "1");
  assert.deepEqual(mergeEdits(undone, [first, second]), [...undone, second]);
  assert.deepEqual(mergeEdits([first, second], undone), [...undone, second]);
});
