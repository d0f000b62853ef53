import assert from "node:assert/strict";
import { test } from "node:test";
import { LIMITS, readName, readNumber, readTeamNames, runsPerOver, strikeRate } from "./index.js";

test("numbers may be spaced, and in any script", () => {
  for (const text of ["12", " 12 ", "012", "१२", "١٢", "১২", "１２", "𝟙𝟚"]) {
    assert.deepEqual(readNumber(text, LIMITS.overs), { value: 12 }, text);
  }
});

test("anything else gets the limit", () => {
  for (const text of ["", "0", "51", "-1", "2.5", "1e1", "0x5", "five", "1 2"]) {
    assert.deepEqual(readNumber(text, LIMITS.overs), { error: "1–50 overs." }, text);
  }
});

test("names are tidied and kept in their script", () => {
  const names = { "  Lane \t Lions\n": "Lane Lions", "गली XI": "गली XI", "Jose\u0301": "José" };
  Object.entries(names).forEach(([text, value]) => assert.deepEqual(readName(text), { value }));
  assert.equal(readName("🏏".repeat(30)).error, undefined);
});

test("blank, invisible and long names are refused", () => {
  for (const text of ["", "   ", "\u200b\u200d", "x".repeat(31)]) {
    assert.deepEqual(readName(text), { error: "1–30 characters." });
  }
});

test("the teams may not share a name", () => {
  assert.match(readTeamNames("Lions", " LIONS ").B.error, /different names/);
});

test("rates round half up, and need a ball", () => {
  assert.deepEqual(
    [runsPerOver(67, 400, 6), strikeRate(1, 32), strikeRate(0, 0)],
    ["1.01", "3.13", null]
  );
});
