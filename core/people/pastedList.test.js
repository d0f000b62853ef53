import assert from "node:assert/strict";
import { test } from "node:test";
import { gainedList, readList, tickedNames } from "./pastedList.js";

const read = (text, team = "A", teams = { A: "Reds", B: "Blues" }) =>
  readList(text, { team, teams });
const ticked = (...args) => tickedNames(read(...args).lines);

const THREE = ["Ravi", "Amit Shah", "K. Sunil"];
const FORMS = {
  "one a line": "Ravi\nAmit Shah\nK. Sunil\n",
  "Windows line ends and a byte-order mark": "\ufeffRavi\r\nAmit Shah\r\nK. Sunil\r\n",
  "blank lines and stray spaces": "\n  Ravi \n\n\nAmit\u00a0 Shah\n \nK. Sunil",
  commas: "Ravi,Amit Shah , K. Sunil,",
  "a sentence": "Playing XI: Ravi, Amit Shah and K. Sunil.",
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
  "a venue and a time below": "1. Ravi\n2. Amit Shah\n3. K. Sunil\nVenue: Azad Maidan\nTime: 7 am",
  "a venue, a link and a time above":
    "Venue: Oval, Fort\nhttps://maps.example/x\n📍 Gate 2\n7.30 am\n11 needed\nRavi\nAmit Shah\nK. Sunil",
  "a question above": "Who is coming?\nRavi\nAmit Shah\nK. Sunil",
  "bulleted notes below": "1. Ravi\n2. Amit Shah\n3. K. Sunil\n- Bring water",
  "emoji for bullets": "✅ Ravi\n✅ Amit Shah\n❌ Dev\n✅ K. Sunil",
  "emoji before the numbers": "🏏 1. Ravi\n🏏 2. Amit Shah\n🏏 3. K. Sunil\n🏏 4. Dev ❌",
  "reserves who carry on the numbers": "1. Ravi\n2. Amit Shah\n3. K. Sunil\nReserves\n4. Dev",
  "those who are out on one line": "In: Ravi, Amit Shah, K. Sunil\nOut: Dev, Gita",
  "an exported chat":
    "06/01/27, 9:14 pm - Asha: Ravi\n06/01/27, 9:15 pm - Dev: Amit Shah\nK. Sunil",
  "the team's name on top": "REDS\nRavi\nAmit Shah\nK. Sunil",
  "both teams' names on top": "Reds v Blues\n1. Ravi\n2. Amit Shah\n3. K. Sunil",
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
  "a title over its column, and a total": "Sunday sheet\n\nName\nRavi\nAmit Shah\nK. Sunil\nTotal",
  "a column of teams": "Team\tName\nReds\tRavi\nReds\tAmit Shah\nReds\tK. Sunil",
  "chat that looks like a table's head": "1. Ravi\n2. Amit Shah\n3. K. Sunil\nPlayers, be on time",
  "more columns": "1\tRavi\tPaid\n2\tAmit Shah\tDue\n3\tK. Sunil\tPaid",
  "a table": '"Flat","Player name"\n"A 12","Ravi"\n"B 3","Amit Shah"\n"B 4","K. Sunil"',
  "copied messages": "[06/01, 9:14 am] Asha: Ravi, Amit Shah\n[06/01, 9:15 am] Dev: K. Sunil",
};
for (const [form, text] of Object.entries(FORMS)) {
  test(`a list with ${form}`, () => assert.deepEqual(ticked(text), THREE));
}

const BOTH_SIDES = {
  "under their names": "*Blues*\n1. Dev\n2. Gita\n\n*Reds*\n1. Ravi\n2. Amit",
  "under their names, unmarked": "Reds\nRavi\nAmit\nBlues\nDev\nGita",
  "on a line each": "Reds: Ravi, Amit\nBlues: Dev, Gita",
  "with a third": "Greens:\nAsha\nBina\nBlues:\nDev\nGita\nReds:\nRavi\nAmit",
  "under one name": "Blues\n- Dev\n- Gita\n\nThe rest\n- Ravi\n- Amit",
  "under other names": "Sunday!\n\nTigers\n1. Ravi\n2. Amit\nLions\n1. Dev\n2. Gita\n\nBring water",
  "as Team 1 and Team 2": "Team 1\nRavi\nAmit\n\nTeam 2\nDev\nGita",
  "under their names and roles": "Blues\nBatters:\nDev\nBowlers:\nGita\nReds XI\nRavi\nAmit",
  "under no names": "1. Ravi\n2. Amit\n1. Dev\n2. Gita",
};
for (const [form, text] of Object.entries(BOTH_SIDES)) {
  test(`each side takes its own from a message with both ${form}`, () => {
    assert.deepEqual(ticked(text, "A"), ["Ravi", "Amit"]);
    assert.deepEqual(ticked(text, "B"), ["Dev", "Gita"]);
    assert.ok(read(text, "A").lines.some(({ name }) => name === "Gita"));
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
    assert.deepEqual(ticked(names.join(between)), names);
  }
});

test("a team's name inside another's, or inside a player's, misleads nothing", () => {
  const text = "Lions B\n1. Dev\n2. Gita\nLions\n1. Ravi\n2. Amit";
  assert.deepEqual(ticked(text, "A", { A: "Lions", B: "Lions B" }), ["Ravi", "Amit"]);
  assert.deepEqual(ticked("Amit\nRavi Shah", "B", { A: "Ravi", B: "Dev" }), ["Amit", "Ravi Shah"]);
});

test("a numbered line is one name, and the other team's list is not this one's", () => {
  assert.deepEqual(ticked("1. Smith, J\n2. Rahul 2\n1️⃣1️⃣ May"), ["Smith, J", "Rahul 2", "May"]);
  assert.deepEqual(ticked("Blues\nDev\nGita"), []);
});

test("every line is shown, so that it can be ticked by hand", () => {
  const { lines } = read("*Tigers*\n1. Ravi\n2. ~Dev~\nAmit\nVenue: Oval");
  assert.deepEqual(
    lines.map(({ name, isTicked }) => `${isTicked ? "+" : "-"}${name}`),
    ["-Tigers", "+Ravi", "-Dev", "-Amit", "-Venue: Oval"]
  );
});

test("a list of teams keeps their words and numbers, and tells their groups", () => {
  const text = "Group A\nTeam Rocket\n11 Stars\n\nGroup B\nKings XI";
  const lines = readList(text, { of: "teams" }).lines.filter(({ isTicked }) => isTicked);
  assert.deepEqual(
    lines.map(({ name, heading }) => `${heading}: ${name}`),
    ["Group A: Team Rocket", "Group A: 11 Stars", "Group B: Kings XI"]
  );
});

test("what cannot be a name or a list says why", () => {
  const [, long] = read("1. Ravi\n2. Whoever has the stumps please bring them").lines;
  assert.deepEqual([long.isTicked, long.error], [false, "1–30 characters."]);
  assert.match(read("1.\n2.\n---").error, /no names/);
  assert.match(read("Ravi\n".repeat(1000)).error, /too long/);
});

test("typing is never a paste", () => {
  const typed = ["Player 1", "S", "Smith", "Smith,", "Smith, ", "Smith, J", "Smith, John "];
  typed.slice(1).forEach((text, at) => assert.ok(!gainedList(typed[at], text), text));
  assert.ok(!gainedList("Smith J", "Smith, J"));
  assert.ok(!gainedList("Smith, J", "Smth, J"));
  assert.ok(!gainedList("Player 1", "Ravi\n"));
  for (const before of ["Player 1", "Ravi", ""]) {
    for (const text of ["Ravi, Amit", "Ravi\nAmit"]) assert.ok(gainedList(before, text), text);
  }
});
