import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { play } from "../../testing/cases.js";
import { generatedMatch } from "../../testing/generatedMatch.js";
import { asStored } from "../../tools/asStored.js";
import { describe, headlineOf } from "../cricket/index.js";
import { readMatch } from "../record/matchText.js";
import { erased } from "./snapshot.js";
import { snapshotOf } from "./snapshotOf.js";
import { readSnapshot } from "./snapshotSchema.js";

const match = generatedMatch({ overs: 20 });
const snapshot = snapshotOf(match);

test("a whole 20-over match with 15 wickets fits 16 KB, and holds no token", () => {
  const text = JSON.stringify(snapshot);
  assert.deepEqual(
    snapshot.innings.map(({ wickets }) => wickets),
    [8, 7]
  );
  assert.equal(snapshot.balls.length, 12);
  assert.ok(Buffer.byteLength(text) <= 16_000);
  assert.ok(!text.includes(match.device.channel.publishToken));
});

test("a Ball record tells the delivery in full", () => {
  const { balls } = snapshotOf(
    asStored(play("start A1 A2 B1, 0, nb, nb+2lb runout A2 bowlers-end").match)
  );
  assert.deepEqual(balls.at(-1), {
    id: "b3",
    inningsId: "i1",
    seq: 3,
    over: 0,
    ballInOver: 2,
    batterId: "A1",
    nonStrikerId: "A2",
    bowlerId: "B1",
    batRuns: 0,
    extraType: "noball",
    extraRuns: 2,
    byes: "legbye",
    allRun: false,
    legal: false,
    wicket: true,
    dismissal: "runout",
    outPlayerId: "A2",
    end: "bowlers-end",
    freeHit: true,
    createdAt: "2027-01-01T00:00:00.000Z",
  });
});

test("a viewer takes a deleted match and a later release's fields, but nothing malformed", () => {
  const takes = (data) => Boolean(readSnapshot(data));
  assert.ok(takes(erased(snapshot)));
  assert.ok(takes({ ...snapshot, weather: "fine" }));
  const [first] = snapshot.innings;
  for (const fields of [
    { teams: null },
    { innings: [{}] },
    { innings: [{ ...first, feed: [[7]] }] },
    { seq: -1 },
    { format: 2 },
  ]) {
    assert.ok(!takes({ ...snapshot, ...fields }));
  }
});

const fixture = (path) => readFileSync(new URL(path, import.meta.url), "utf8");
const FIRST_RELEASE = JSON.parse(fixture("fixtures/snapshot-1.0.0.json"));
const SAME_MATCH_TODAY = snapshotOf(
  readMatch(
    fixture("../record/fixtures/format-1.json").replace(
      /"sharedCode":null/,
      '"sharedCode":"ABC234"'
    )
  ).match
);

test("every field of release 1.0.0 keeps its value", () => {
  const cutTo = (shape, value) => {
    if (Array.isArray(shape)) return value.map((item, index) => cutTo(shape[index], item));
    if (typeof shape !== "object" || shape === null) return value;
    return Object.fromEntries(
      Object.keys(shape).map((key) => [key, cutTo(shape[key], value[key])])
    );
  };
  assert.deepEqual(cutTo(FIRST_RELEASE, SAME_MATCH_TODAY), FIRST_RELEASE);
});

test("a snapshot of release 1.0.0 still shows, with its overs' scores", () => {
  const shown = (data) => {
    const board = readSnapshot(data);
    const overs = board.innings.flatMap(({ overByOver }) => overByOver);
    return [
      headlineOf(board),
      overs.map(({ runs, total, wickets, marks }) => [runs, total, wickets, marks.map(describe)]),
    ];
  };
  assert.equal(shown(FIRST_RELEASE)[0], "Park Rangers 5/2, need 15 off 10");
  assert.deepEqual(shown(FIRST_RELEASE), shown(SAME_MATCH_TODAY));
});

test("a later release's marks and rules reach the viewer as plain text", () => {
  const [first] = snapshot.innings;
  const innings = [{ ...first, feed: [["drinks"]], feedDetail: [[0, 0, 0, "", "more"]] }];
  const board = readSnapshot({ ...snapshot, innings, rules: { powerplay: 2 } });
  assert.deepEqual(
    [describe(board.innings[0].overByOver[0].marks[0]), board.unknownRules],
    ["drinks", ["powerplay: 2"]]
  );
});
