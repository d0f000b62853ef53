import assert from "node:assert/strict";
import { test } from "node:test";
import { playScript } from "../../tools/script.js";
import { firstDifference } from "./difference.js";

const played = (script) =>
  playScript({ overs: 2, players: 4 }, `start A1 A2 B1, 4, ${script}`.split(", ").filter(Boolean))
    .match;

// prettier-ignore
const CASES = [
  ["1, 6", "2, 6", "A 4/0 (0.1)", "0.2 B1 to A1, 1 run", "0.2 B1 to A1, 2 runs"],
  ["", "wd", "A 4/0 (0.1)", "Nothing more", "0.2 B1 to A1, wide"],
  ["abandon", "6", "A 4/0 (0.1)", "Abandoned", "0.2 B1 to A1, six"],
  ["0 bowled, batter A3", "0 bowled, batter A4", "A 4/1 (0.2)", "A3 comes in", "A4 comes in"],
  ["abandon", "", null, "Abandoned", "Not abandoned"],
  ["set wideRuns 2", "", null, "A wide is worth 2", "A wide is worth 1"],
];

for (const [one, other, after, ...texts] of CASES) {
  test(`"${one}" and "${other}" first differ in: ${texts.join(" / ")}`, () =>
    assert.deepEqual(firstDifference([one, other].map(played)), { after, texts }));
}

test("versions that have come to the same score have no first difference", () =>
  assert.equal(firstDifference([played("6"), played("1, undo, 6")]), null));
