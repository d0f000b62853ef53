import assert from "node:assert/strict";
import { test } from "node:test";
import { choicesFor, contextAfter, sideText } from "../../testing/people.js";
import { namesToPick, nextSide, shorterSide, withPicked } from "./index.js";

const EARLIER = [
  choicesFor({ Bears: "Uma Vik", Wolves: "Wasim Yash" }),
  choicesFor({ Reds: "Dev Amit", Blues: "Chitra Bina" }),
];
const contextOf = (Reds, Blues) => contextAfter(EARLIER, { Reds, Blues });

function tapped(name, ...sides) {
  const context = contextOf(...sides);
  const pick = namesToPick(context).names.find((one) => one.name === name);
  const { A, B } = withPicked(context.lineups, pick, nextSide(context.lineups, pick));
  return [A, B].map(sideText).join(" v ");
}

test("the regulars are offered in the order of the alphabet, and the rest when asked for", () => {
  const context = contextOf("Dev Zed?", "bina? -");
  const { names, more } = namesToPick(context, { putAway: [{ name: "Eve", person: null }] });
  assert.deepEqual([sideText(names), more], ["Amit bina? Chitra Dev Eve? Zed?", true]);
  const all = namesToPick(context, { asks: 1 });
  assert.deepEqual([all.names.length, all.more], [9, false]);
});

test("new teams are offered whoever played last", () => {
  assert.equal(namesToPick(contextAfter(EARLIER, { X: "- -", Y: "- -" })).names.length, 8);
});

test("a tap goes from away to A, to B and away, and a side never has under two places", () => {
  assert.equal(tapped("Amit", "Dev Uma", "Bina Vik"), "Dev Uma Amit v Bina Vik");
  assert.equal(tapped("Amit", "Dev Amit", "Bina Vik"), "Dev - v Bina Vik Amit");
  assert.equal(tapped("Amit", "Dev Uma", "Bina Vik Amit"), "Dev Uma v Bina Vik");
});

test("picking makes a blank side the size of its names, and leaves a part-named one its places", () => {
  assert.equal(tapped("Amit", "- - - - -", "- - -"), "Amit - v - - -");
  assert.equal(tapped("Amit", "Dev -", "- - -"), "Dev Amit v - - -");
  assert.equal(tapped("Amit", "Dev Uma -", "- - -"), "Dev Uma - Amit v - - -");
});

test("a full side is passed over", () => {
  const full = "a b c d e f g h i j k l m n o p";
  assert.equal(tapped("Amit", full, "Bina Vik"), `${full} v Bina Vik Amit`);
  assert.equal(shorterSide(contextOf("a b c", "d e - -").lineups), "B");
  assert.equal(shorterSide(contextOf(full, full).lineups), null);
});
