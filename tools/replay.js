// Reads one scripted match a line on standard input and prints its scorecard, or with --snapshot
// the LiveSnapshot that the app would publish. A line with `series`, a list of matches, gets
// their table.
import { createInterface } from "node:readline";
import { parseArgs } from "node:util";
import { snapshotOf } from "../core/live/snapshot.js";
import { readMatch } from "../core/record/matchText.js";
import { summaryOf } from "../core/series/summary.js";
import { tableOf } from "../core/series/table.js";
import { answerOf } from "./answer.js";
import { asStored } from "./asStored.js";
import { playOn, playScript, scriptedMatch } from "./script.js";

const { values: options } = parseArgs({ options: { snapshot: { type: "boolean" } } });

function openStored(text) {
  const { match, problem } = readMatch(text);
  if (problem) throw new Error(`the stored match is ${problem}`);
  return match;
}

const summarise = ({ teams, setup, entries }) =>
  summaryOf(playScript({ ...setup, teams }, entries).match);

function answer(line) {
  const { id, setup, stored, entries, series } = JSON.parse(line);
  if (series) return { id, table: tableOf(series.map(summarise)) };
  const played = playOn(stored ? openStored(stored) : scriptedMatch(setup), entries);
  if (!options.snapshot) return { id, ...answerOf(played) };
  return snapshotOf(asStored(played.match, { seq: entries.length - played.refused.size + 1 }));
}

let lineNumber = 0;
for await (const line of createInterface({ input: process.stdin })) {
  lineNumber += 1;
  try {
    if (line.trim()) console.log(JSON.stringify(answer(line.trim())));
  } catch (error) {
    console.error(`line ${lineNumber}: ${error.message}`);
    process.exitCode = 1;
  }
}
