// Reads one case a line on standard input and prints its answer: a scripted match's scorecard, or
// with --snapshot the LiveSnapshot that the app would publish.
import { createInterface } from "node:readline";
import { parseArgs } from "node:util";
import { listAnswer } from "./adapters/list.js";
import { matchAnswer, snapshotAnswer } from "./adapters/match.js";
import { seriesAnswer } from "./adapters/series.js";

const { values: options } = parseArgs({ options: { snapshot: { type: "boolean" } } });

/** By the field that marks a case as of that kind. */
const ADAPTERS = {
  series: seriesAnswer,
  entries: matchAnswer,
  list: listAnswer,
};

function answer(line) {
  const given = JSON.parse(line);
  const kind = Object.keys(ADAPTERS).find((field) => field in given);
  if (!kind) throw new Error(`a case needs one of: ${Object.keys(ADAPTERS).join(", ")}`);
  if (kind === "entries" && options.snapshot) return snapshotAnswer(given);
  return { id: given.id, ...ADAPTERS[kind](given) };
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
