import assert from "node:assert/strict";
import { copyFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import Database from "better-sqlite3";
import { readSnapshot } from "../core/live/snapshotSchema.js";
import { readMatch } from "../core/record/matchText.js";
import { readSeriesView } from "../core/series/sharedView.js";
import { TOKEN, onDisk, serveFor } from "../testing/liveServer.js";
import { scratchFolder } from "../testing/serverProcess.js";
import { openRecordStore } from "./recordStore.js";

const WRITTEN = Date.UTC(2027, 0, 1);
const DAY = 86_400_000;

// Every release must open these databases, so they are never rewritten.
function folderWithSchema(version) {
  const folder = scratchFolder();
  copyFileSync(
    join(import.meta.dirname, `fixtures/schema-${version}.sqlite`),
    join(folder, "matches.sqlite")
  );
  return folder;
}

test("a database of schema 1 opens whole", () => {
  const { json, changedAt } = openRecordStore(folderWithSchema(1), () => WRITTEN).get("ABC234");
  assert.equal(changedAt, WRITTEN);
  assert.deepEqual(
    readSnapshot(JSON.parse(json)).innings.map(({ runs }) => runs),
    [26, 5]
  );
});

test("a database of schema 2 opens whole, hand-overs and deletions included", async (t) => {
  const { api } = await serveFor(t, {
    records: openRecordStore(folderWithSchema(2), () => WRITTEN),
  });
  const { innings, seq } = (await api.read("ABC234")).body;
  assert.deepEqual(
    innings.map(({ runs }) => runs),
    [26, 5]
  );
  assert.equal((await api.check("ABC234", TOKEN)).body.movedAtSeq, seq - 1);
  assert.equal((await api.readOffer("ABC234", "k".repeat(32))).status, 410);
  const offer = await api.readOffer("ABC234", "n".repeat(32));
  assert.equal(readMatch(offer.body.match).match.device.seq, seq);
  assert.equal((await api.check("ERASED", TOKEN)).status, 410);
  assert.equal((await api.read("ZZZZZZ")).body.deleted, true);
});

test("a database of schema 3 opens whole, with its series", async (t) => {
  const { api } = await serveFor(t, {
    records: openRecordStore(folderWithSchema(3), () => WRITTEN),
  });
  const { plan, rows } = readSeriesView((await api.read("SERES2")).body);
  assert.deepEqual(
    [plan.name, plan.teams.map(({ name }) => name)],
    ["Diwali Cup", ["Ants", "Bats", "Cats"]]
  );
  const runsIn = async ({ code }) => (await api.read(code)).body.innings.map(({ runs }) => runs);
  assert.deepEqual(await Promise.all(rows.map(runsIn)), [
    [14, 6],
    [17, 6],
  ]);
});

test("a record lasts 30 days from its last write", () => {
  let now = WRITTEN + 29 * DAY;
  const folder = folderWithSchema(1);
  const records = openRecordStore(folder, () => now);
  records.deletions.add("ZZZZZZ", "hash");
  records.set("ABC234", records.get("ABC234"));
  now += 29 * DAY;
  assert.deepEqual([records.sweep(), records.get("ABC234").code], [0, "ABC234"]);
  now += DAY;
  assert.deepEqual([records.get("ABC234"), records.sweep()], [undefined, 1]);
  assert.deepEqual([records.deletions.has("ZZZZZZ"), records.bytes()], [false, 0]);
  assert.ok(!onDisk(folder).includes("Park Rangers"));
});

test("a newer database is refused", () => {
  const folder = folderWithSchema(1);
  new Database(join(folder, "matches.sqlite")).exec("PRAGMA user_version = 99").close();
  assert.throws(() => openRecordStore(folder), /newer release/);
});
