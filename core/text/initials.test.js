import assert from "node:assert/strict";
import { test } from "node:test";
import { initialsOf } from "./initials.js";

test("initials are of the first and last words, in any script", () => {
  const names = [
    "lions",
    "Shivaji Park Wing A",
    "Team 12",
    "St. Mary's",
    "गली टाइगर्स",
    "🔥🔥",
    "(Old) Boys!",
  ];
  assert.deepEqual(names.map(initialsOf), ["L", "SA", "T12", "SM", "गटा", "🔥", "OB"]);
});
