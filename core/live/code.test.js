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

test("a code is found among other words", () => {
  const messages = [
    "Match code NK788M",
    "match code nk788m",
    "Code - NK788M",
    "code=nk7 88m",
    "The code is N K 7 8 8 M.",
    "code please? nk788m",
    "nk788m is the code, please join",
    "[10/01, 09:15] Ravi: NK788M",
    "Join NK7 88M now 🏏",
    "मैच कोड NK788M है",
    "کوڈ \u200eNK۷۸۸M",
    "NK7.88M",
    "Code NK788M\nLive View",
    "Follow Team22 v Street live.\nMatch code NK788M",
    "https://example.com/score/NK788M",
  ];
  for (const text of messages) assert.deepEqual(readCode(text), { value: "NK788M" }, text);
  for (const text of ["Match code kqwmzx", "Use KQWMZX please", "Team22 v Street. Code: KQWMZX"]) {
    assert.deepEqual(readCode(text), { value: "KQWMZX" }, text);
  }
});

test("a wrong code says what is wrong", () => {
  ["", "ABC", "ABCDEFG", "ABC?EF", "please send the street match", "Match code NK788"].forEach(
    (text) => assert.match(readCode(text).error, /6 letters or numbers/)
  );
  ["ABCDE0", "oBCDEF", "Match code NK78OM"].forEach((text) =>
    assert.match(readCode(text).error, /never has O, I, 0 or 1/)
  );
});
