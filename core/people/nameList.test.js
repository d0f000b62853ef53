import assert from "node:assert/strict";
import { test } from "node:test";
import { readNameList } from "./nameList.js";

const THREE = ["Ravi", "Amit Shah", "K. Sunil"];
const FORMS = {
  "one a line": "Ravi\nAmit Shah\nK. Sunil\n",
  "Windows line ends and a byte-order mark": "\ufeffRavi\r\nAmit Shah\r\nK. Sunil\r\n",
  "blank lines and stray spaces": "\n  Ravi \n\n\nAmit\u00a0 Shah\n \nK. Sunil",
  commas: "Ravi,Amit Shah , K. Sunil,",
  "a sentence": "Tigers: Ravi, Amit Shah and K. Sunil.",
  "a spreadsheet's cells": '1\t"Ravi"\n2\t"Amit Shah"\n3\t"K. Sunil"',
  "numbers of every kind": "1. Ravi\n2)Amit Shah\n(03) - K. Sunil",
  "bare numbers": "1 Ravi\n2 Amit Shah\n3 K. Sunil",
  "numbers with no space": "1Ravi\n2Amit Shah\n3.K. Sunil",
  "numbers on one line": "1. Ravi 2. Amit Shah 3. K. Sunil",
  "other scripts' numbers": "१. Ravi\n٢- Amit Shah\n③ K. Sunil",
  "keycap numbers": "1\ufe0f\u20e3 Ravi\n2\ufe0f\u20e3Amit Shah\n🔟 K. Sunil",
  "a chat's own numbering": "1.\u2060 \u2060Ravi\n2.\u2060 @\u2068Amit Shah\u2069\n3. K. Sunil",
  bullets: "• Ravi\n- Amit Shah\n* K. Sunil",
  "mixed bullets": "• Ravi\n- Amit Shah\n- K. Sunil",
  emphasis: "*Ravi*\n_Amit Shah_\n**K. Sunil**",
  "bold numbers": "*1. Ravi*\n*2.* Amit Shah\n3. *K. Sunil*",
  "roles and ticks": "Ravi (C) ✅\nAmit Shah (c & wk)\nK. Sunil 🙋🏽‍♂️",
  "a heading": "*Playing XI:*\nRavi\nAmit Shah\nK. Sunil",
  "a bold heading": "*Tigers*\nRavi\nAmit Shah\nK. Sunil",
  "a decorated heading": "🏏 Tigers 🏏\n\nRavi\nAmit Shah\nK. Sunil",
  "chat around it": "10 Jan\n7:30 am\n\n1. Ravi\n2. Amit Shah\n3. K. Sunil\n4.\n5.\n\nBring water",
  "a latecomer with no number": "1. Ravi\n2. Amit Shah\nK. Sunil",
  "copied messages": "[06/01, 9:14 am] Asha: Ravi, Amit Shah\n[06/01, 9:15 am] Dev: K. Sunil",
};
for (const [form, text] of Object.entries(FORMS)) {
  test(`a list with ${form}`, () => assert.deepEqual(readNameList(text).names, THREE));
}

test("names keep their script, their punctuation and their repeats", () => {
  const names = ["रवि", "علی", "முருகன்", "李明", "ശ്രീജിത്ത്\u200d", "O'Neil-Roy", "Ravi 2", "Ravi 2"];
  for (const between of ["\n", "، ", "、", "; "]) {
    assert.deepEqual(readNameList(names.join(between)).names, names);
  }
});

test("lines taken for chat are reported", () => {
  assert.deepEqual(readNameList("*Tigers*\n- Ravi\n- Amit\n\nBring water").leftOut, [
    "Tigers",
    "Bring water",
  ]);
});

test("what cannot be read is refused with the cause", () => {
  const sentence = "Whoever has the stumps please bring them";
  assert.match(readNameList(`Ravi\n${sentence}`).error, /^“Whoever has .* too long for a name/);
  assert.match(readNameList("1.\n2.\n---").error, /no names/);
  assert.match(readNameList("Ravi\n".repeat(1000)).error, /too long for a list/);
});
