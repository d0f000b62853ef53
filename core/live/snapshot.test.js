import assert from "node:assert/strict";
import { test } from "node:test";
import { play } from "../../testing/cases.js";
import { generatedMatch } from "../../testing/generatedMatch.js";
import { asStored } from "../../tools/asStored.js";
import { erased, snapshotOf } from "./snapshot.js";
import { receivedSnapshot } from "./snapshotSchema.js";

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
  assert.ok(!text.includes(match.publishToken));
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
  const takes = (data) => receivedSnapshot.safeParse(data).success;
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
