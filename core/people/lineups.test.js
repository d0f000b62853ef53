import assert from "node:assert/strict";
import { test } from "node:test";
import { choicesFor, side, sideText } from "../../testing/people.js";
import { blankMatch } from "../cricket/index.js";
import { lineupsAgain, resized, withList } from "./index.js";

const pasted = (lineup, from, names) => withList({ A: side(lineup) }, "A", from, names.split(" "));

test("a list becomes the whole side, keeps those who were in it and names those who go", () => {
  const { lineups, replaced } = pasted("Ravi Amit - -", 0, "Zed ravi");
  assert.deepEqual([lineups.A, replaced].map(sideText), ["Zed? Ravi", "Amit"]);
});

test("a list lower down keeps the other names, and too long a list is refused", () => {
  assert.equal(sideText(pasted("Ravi - Amit -", 1, "Dev Zed").lineups.A), "Ravi Dev? Zed? Amit");
  assert.match(pasted("Ravi -", 1, "a b c d e f g h i j k l m n o p").error, /17 players/);
});

test("a smaller side loses its unnamed places first", () => {
  const lineup = side("Ravi - Amit Dev");
  assert.equal(sideText(resized(lineup, 2, { mayGo: false })), "Ravi Amit Dev");
  assert.equal(sideText(resized(lineup, 2, { mayGo: true })), "Ravi Amit");
  assert.equal(sideText(resized(lineup, 5, { mayGo: false })), "Ravi - Amit Dev -");
});

test("the next match has the person whom a place was split off to", () => {
  const match = {
    id: "m",
    createdAt: 1,
    ...blankMatch(choicesFor({ X: "Rahul -", Y: "Zed? Dev" })),
  };
  const split = {
    kind: "split",
    names: ["Rahul", "Rahul"],
    kept: ["Rahul"],
    to: "other",
    places: [["m", "A1", "Rahul"]],
  };
  const again = (edits) => Object.values(lineupsAgain(match, edits)).map(sideText);
  assert.deepEqual(again([]), ["Rahul -", "Zed? Dev"]);
  assert.deepEqual(again([split]), ["other -", "Zed? Dev"]);
});
