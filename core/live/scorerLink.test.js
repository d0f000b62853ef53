import assert from "node:assert/strict";
import { test } from "node:test";
import { readScorerLink, scorerPath } from "./scorerLink.js";

const LINK = { code: "ABC234", key: "0123456789abcdef".repeat(2) };
const ADDRESS = `https://example.com${scorerPath(LINK)}`;

test("a scorer's link is read as chats and keyboards pass it on", () => {
  for (const text of [
    ADDRESS,
    ADDRESS.toUpperCase(),
    `Take over scoring A v B.\n(${ADDRESS}).`,
    `_${ADDRESS}_`,
    ADDRESS.replace("#", "%23"),
    ADDRESS.replace("#", "/?from=chat#"),
  ]) {
    assert.deepEqual(readScorerLink(text), LINK, text);
  }
});

test("a code, a viewer's link or a link cut short is none", () => {
  for (const text of ["ABC234", ADDRESS.replace("score", "watch"), ADDRESS.slice(0, -1)]) {
    assert.equal(readScorerLink(text), null, text);
  }
});
