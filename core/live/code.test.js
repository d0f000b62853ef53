import assert from "node:assert/strict";
import { test } from "node:test";
import { codeFromBytes, invitation, readCode } from "./code.js";

test("codes use 32 symbols evenly, and never O, I, 0 or 1", () => {
  const all = codeFromBytes([...Array(256).keys()]);
  assert.equal(new Set(all).size, 32);
  assert.equal(all, all.slice(0, 32).repeat(8));
  assert.doesNotMatch(all, /[^A-Z2-9]|[OI]/);
});

test("a code is found however it is typed or pasted", () => {
  const link = "https://example.com/watch/KQ7M2X";
  const teams = { A: "Code: ZZZZZZ", B: "/watch/YYYYYY" };
  const pasted = [
    link,
    `(${link}).`,
    `_${link}_`,
    "https://example.com/watch/kq7-m2x?from=chat",
    "*KQ7M2X*",
    "“kq7 m2x”!",
    "KQ7M2X).",
    "Match code: *KQ7M2X*",
    `${link}/balls`,
    invitation({ teams, code: "KQ7M2X", link }),
    invitation({ teams, code: "KQ7M2X" }),
  ];
  for (const text of ["KQ7M2X", " kq7 m2x\n", "kq7-m2x", "KQ7–M2X", "ＫＱ７Ｍ２Ｘ", ...pasted]) {
    assert.deepEqual(readCode(text), { value: "KQ7M2X" }, text);
  }
});

test("a wrong code says what is wrong", () => {
  ["", "ABC", "ABCDEFG", "ABC?EF"].forEach((text) =>
    assert.match(readCode(text).error, /six characters/)
  );
  ["ABCDE0", "oBCDEF"].forEach((text) =>
    assert.match(readCode(text).error, /never hold O, I, 0 or 1/)
  );
});
