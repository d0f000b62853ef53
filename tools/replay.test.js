import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { join } from "node:path";
import { test } from "node:test";
import { readSnapshot } from "../core/live/snapshotSchema.js";

const CASE = JSON.stringify({
  id: 7,
  setup: { overs: 2, players: 5 },
  entries: ["start A1 A2 B1", "4", "nb caught"],
});
const run = (input, ...args) =>
  spawnSync(process.execPath, [join(import.meta.dirname, "replay.js"), ...args], {
    input,
    encoding: "utf8",
  });

test("it answers each line, and names one that it cannot read", () => {
  const { stdout, stderr, status } = run(`${CASE.replace('"4"', '"four"')}\r\n\r\n${CASE}\r\n`);
  const { id, refused, innings } = JSON.parse(stdout);
  assert.deepEqual([id, refused, innings[0].runs], [7, [2], 4]);
  assert.deepEqual([status, stderr], [1, 'line 1: entry 1 is not understood: "four"\n']);
});

test("--snapshot prints what a viewer takes", () => {
  assert.equal(readSnapshot(JSON.parse(run(CASE, "--snapshot").stdout)).innings[0].runs, 4);
});
