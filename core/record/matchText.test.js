import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { generatedMatch } from "../../testing/generatedMatch.js";
import { playOn, playScript } from "../../tools/script.js";
import { act, scoreboardOf, undoTarget } from "../cricket/index.js";
import { ENTRY_TYPES } from "../cricket/entries.js";
import { writeMark } from "../cricket/notation.js";
import { readMatch, writeMatch } from "./matchText.js";
import { isSound, withSoundUndo } from "./undoHistory.js";

// Holds every kind of entry. Every release must open it, so it is never rewritten.
const FORMAT_1 = readFileSync(new URL("fixtures/format-1.json", import.meta.url), "utf8");

const feedOf = ({ overByOver }) => overByOver.map(({ marks }) => marks.map(writeMark));

test("a match of format 1 opens whole", () => {
  const board = scoreboardOf(readMatch(FORMAT_1).match);
  const [first, chase] = board.innings;
  assert.deepEqual(board.teams, { A: "गली XI", B: "Park Rangers" });
  assert.deepEqual(feedOf(first), [
    [
      "4r",
      "wd+1",
      "nb+2lb",
      "6",
      "1b",
      "penalty 5",
      "0 caught",
      "1 runout",
      "retire hurt",
      "0 lbw",
    ],
    ["retire hurt", "4"],
  ]);
  assert.deepEqual(feedOf(chase), [["early-runout", "wd stumped", "3", "1"]]);
  assert.deepEqual(
    first.bowling.map(({ id, runs, wickets }) => [id, runs, wickets]),
    [
      ["B1", 13, 0],
      ["B2", 1, 2],
      ["B3", 4, 0],
    ]
  );
  assert.deepEqual([first.runs, first.wickets, chase.runs, chase.wickets], [26, 3, 5, 2]);
  assert.deepEqual(
    [board.overs, board.target, board.striker, board.nonStriker],
    [2, 20, "B3", "B5"]
  );
});

test("its corrections can still be undone", () => {
  const undo = (match) => act(match, { type: "undo" }).match;
  const board = scoreboardOf(undo(undo(undo(readMatch(FORMAT_1).match))));
  assert.deepEqual([board.innings[1].runs, board.nonStriker, board.target], [4, "B4", 27]);
});

test("a match of format 2 opens with every kind of entry, and its Undo history", () => {
  const text = readFileSync(new URL("fixtures/format-2.json", import.meta.url), "utf8");
  const script = `start A1 A2 B1, 4r, wd+1, nb+2lb, no-free-hit, 1d, 0 caught B3, timed-out A3,
    batter A4, bowler B4, swap, 1b runout A4 bowlers-end sub, batter A5, end-over, bowler B2,
    players A 7, players B 5, early-runout, batter A6, retire A6 notout, batter A7, 0 hitout, alone,
    penalty -2, edit 1 6, set noBallRuns 2, end, overs 1 target 5, start B1 B2 A1, 4, end,
    super-over, start B1 B2 A1, 1, end, start A1 A2 B1, 1, end, award B`.split(/,\s+/);
  const played = playScript({ overs: 3, players: 6, lastBatterAlone: true }, script).match;
  const { match } = readMatch(text);
  const unused = ENTRY_TYPES.filter((type) => !match.entries.some((entry) => entry.type === type));
  assert.deepEqual(unused, ["doubleBall", "doubleOver", "batOn"]);
  assert.deepEqual([match.entries, match.corrections], [played.entries, played.corrections]);
  const occasion = { createdAt: 1798761600000, series: "Sunday Cup", round: "Final" };
  assert.deepEqual(scoreboardOf(match), { ...scoreboardOf(played), ...occasion });
  assert.equal(scoreboardOf(match).result, "Match tied (B won the tie-break)");
});

test("what cannot be read says whether it is newer or damaged", () => {
  const stored = JSON.parse(FORMAT_1);
  const changed = (fields) => JSON.stringify({ ...stored, ...fields });
  assert.deepEqual(readMatch('{"format":4}'), { problem: "newer" });
  const damaged = [
    "",
    "null",
    FORMAT_1.slice(0, -40),
    changed({ format: undefined }),
    changed({ setup: { ...stored.setup, overs: 0 } }),
    changed({ entries: [[99]] }),
    changed({ entries: [[1, 99]] }),
    changed({ entries: stored.entries.slice(1) }),
  ];
  damaged.forEach((text) => assert.deepEqual(readMatch(text), { problem: "damaged" }, text));
});

test("a 20-over Detailed match with the longest names takes at most 10 KB", () => {
  const match = generatedMatch({ overs: 20 });
  const player = { name: "क".repeat(30), person: match.id };
  const players = Object.fromEntries(Object.keys(match.players).map((id) => [id, player]));
  assert.equal(scoreboardOf(match).innings[1].legalBalls, 120);
  assert.ok(Buffer.byteLength(writeMatch({ ...match, players })) <= 10_000);
});

test("a damaged Undo history costs no ball, in either format", () => {
  const first = JSON.parse(FORMAT_1);
  const [edit, replace] = first.corrections;
  const second = JSON.parse(writeMatch(readMatch(FORMAT_1).match));
  const [[type, length], later] = second.corrections;
  const strayBatter = [3, 4];
  const damaged = [
    { ...first, corrections: [{ ...edit, from: 0 }, replace] },
    { ...first, corrections: [edit, { ...replace, length: 99 }] },
    { ...first, corrections: [edit, { ...replace, overwritten: [[2, 1]] }] },
    { ...second, corrections: [[type, 999, []], later] },
    { ...second, corrections: [[type, length, [[length, 1, []]]], later] },
    { ...second, corrections: [[type, length, [[0, 1, [strayBatter]]]], later] },
    { ...second, corrections: [[type, length, [], { rules: { oneBatter: true } }], later] },
  ];
  const { entries } = readMatch(FORMAT_1).match;
  for (const stored of [...damaged, { ...second, corrections: [7, later] }]) {
    let { match } = readMatch(JSON.stringify(stored));
    assert.deepEqual(match.entries, entries);
    let corrections = 0;
    while (undoTarget(match)) {
      corrections += Number(match.corrections.includes(undoTarget(match)));
      match = withSoundUndo(act(match, { type: "undo" }).match);
      assert.ok(isSound(match));
    }
    assert.ok(corrections < 2);
  }
});

test("100 corrections, each moving the strike from the first overs on, add at most 20 KB", () => {
  const match = generatedMatch({ overs: 20 });
  const kinds = (n) => [
    `edit ${(n % 9) + 1} ${(n % 2) + 1}`,
    `swap-from ${(n % 7) + 1}`,
    "replace A1 A3 innings 1",
    "insert 2 1",
    "remove 2",
  ];
  const script = Array.from({ length: 20 }, (_, n) => kinds(n)).flat();
  const { match: corrected } = playOn(match, ["reopen", ...script]);
  assert.equal(corrected.corrections.length, 100);
  assert.ok(writeMatch(corrected).length - writeMatch(match).length <= 20_000);
});

test("so do 100 changes of who batted first, and Undo takes each back", () => {
  const { match } = playOn(generatedMatch({ overs: 20 }), ["reopen"]);
  const script = Array(50).fill(["toss A bowl", "toss A bat"]).flat();
  const text = writeMatch(playOn(match, script).match);
  assert.ok(text.length - writeMatch(match).length <= 20_000);
  const undone = playOn(readMatch(text).match, Array(99).fill("undo")).match;
  assert.deepEqual(undone, playOn(match, ["toss A bowl"]).match);
  assert.deepEqual(playOn(undone, ["undo"]).match, match);
});
