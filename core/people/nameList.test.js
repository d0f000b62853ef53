import assert from "node:assert/strict";
import { test } from "node:test";
import { readNameList } from "./nameList.js";

const read = (text, team = "A") => readNameList(text, { team, teams: { A: "Reds", B: "Blues" } });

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
  "the team's name on top": "REDS\nRavi\nAmit Shah\nK. Sunil",
  "the other team's name on top": "Blues\nRavi\nAmit Shah\nK. Sunil",
  "one name in bold": "Ravi\n*Amit Shah*\nK. Sunil",
  "a date like a first number": "1 Feb\n\n1. Ravi\n2. Amit Shah\n3. K. Sunil",
  "a heading halfway": "1. Ravi\n2. Amit Shah\n\nSubs\n3. K. Sunil",
  "a heading for each role": "Batters:\nRavi\nKeeper:\nAmit Shah\nBowlers:\nK. Sunil",
  "a waiting list": "1. Ravi\n2. Amit Shah\n3. K. Sunil\n\nWaiting\n1. Dev",
  letters: "a) Ravi\nb) Amit Shah\nc) K. Sunil",
  "roles in words": "1. Ravi - Captain\n2. Amit Shah, wk\n3. K. Sunil (All-rounder)",
  "phone numbers": "Ravi - 9876543210\nAmit Shah +91 98765 43210\nK. Sunil: 98765-43210",
  "someone struck out": "1. Ravi\n2. ~Dev~ Amit Shah\n~3. Gita~\n4. K. Sunil",
  "a chat's mark for strangers": "~Ravi, ~Amit Shah,~K. Sunil",
  "a sender who is only a number": "[06/01, 9:14 am] +91 98765 43210: Ravi, Amit Shah, K. Sunil",
  "a column's heading": "Name\nRavi\nAmit Shah\nK. Sunil",
  "more columns": "1\tRavi\tPaid\n2\tAmit Shah\tDue\n3\tK. Sunil\tPaid",
  "a table": '"Flat","Player name"\n"A 12","Ravi"\n"B 3","Amit Shah"\n"B 4","K. Sunil"',
  "copied messages": "[06/01, 9:14 am] Asha: Ravi, Amit Shah\n[06/01, 9:15 am] Dev: K. Sunil",
};
for (const [form, text] of Object.entries(FORMS)) {
  test(`a list with ${form}`, () => assert.deepEqual(read(text).names, THREE));
}

const BOTH_SIDES = {
  "under their names": "*Blues*\n1. Dev\n2. Gita\n\n*Reds*\n1. Ravi\n2. Amit",
  "under their names, unmarked": "Reds\nRavi\nAmit\nBlues\nDev\nGita",
  "on a line each": "Reds: Ravi, Amit\nBlues: Dev, Gita",
  "with a third": "Greens:\nAsha\nBina\nBlues:\nDev\nGita\nReds:\nRavi\nAmit",
  "under one name": "Blues\n- Dev\n- Gita\n\nThe rest\n- Ravi\n- Amit",
  "under other names": "Sunday!\n\nTigers\n1. Ravi\n2. Amit\nLions\n1. Dev\n2. Gita\n\nBring water",
  "under bold names": "*Tigers*\nRavi\nAmit\n\n*Lions*\nDev\nGita",
  "under no names": "1. Ravi\n2. Amit\n1. Dev\n2. Gita",
};
for (const [form, text] of Object.entries(BOTH_SIDES)) {
  test(`each side takes its own from a message with both ${form}`, () => {
    assert.deepEqual(read(text, "A").names, ["Ravi", "Amit"]);
    assert.deepEqual(read(text, "B").names, ["Dev", "Gita"]);
    assert.ok(read(text, "A").leftOut.includes("Gita"));
  });
}

test("names keep their script, their punctuation and their repeats", () => {
  const names = [
    "रवि",
    "علی",
    "முருகன்",
    "李明",
    "ശ്രീജിത്ത്\u200d",
    "O'Neil-Roy",
    "Ravi 2",
    "Ravi 2",
    "C",
  ];
  for (const between of ["\n", "، ", "、", "; "]) {
    assert.deepEqual(read(names.join(between)).names, names);
  }
});

test("lines taken for chat are reported", () => {
  assert.deepEqual(read("*Tigers*\n- Ravi\n- Amit\n\nBring water").leftOut, [
    "Tigers",
    "Bring water",
  ]);
});

test("what cannot be read is refused with the cause", () => {
  const sentence = "Whoever has the stumps please bring them";
  assert.match(read(`Ravi\n${sentence}`).error, /^“Whoever has .* too long for a name/);
  assert.match(read("1.\n2.\n---").error, /no names/);
  assert.match(read("Ravi\n".repeat(1000)).error, /too long for a list/);
});
