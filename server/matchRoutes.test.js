import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";
import Database from "better-sqlite3";
import { CODE, SNAPSHOT, TOKEN, onDisk, serveFor, until } from "../testing/liveServer.js";

const post = (app, payload, url = "/matches") =>
  app.inject({
    method: "POST",
    url,
    headers: { "content-type": "application/json" },
    payload,
  });

test("bad bodies get a clear refusal, and the server goes on", async (t) => {
  const { app } = await serveFor(t);
  const deep = "[".repeat(100_000) + "]".repeat(100_000);
  const bodies = [
    [400, ""],
    [400, "{"],
    [400, "null"],
    [400, deep],
    [400, JSON.stringify(SNAPSHOT).replace("{", `{"extra":${deep},`)],
    [400, '{"__proto__":{}}'],
    [400, '{"code":{"a":1}}'],
    [413, JSON.stringify(SNAPSHOT).replace("{", `{"grows":[${Array(20_000).fill("1e20")}],`)],
    [413, JSON.stringify("x".repeat(256 * 1024))],
  ];
  for (const [status, payload] of bodies) {
    const reply = await post(app, payload);
    assert.equal(reply.statusCode, status, payload.slice(0, 40));
    assert.match(reply.json().error, /^.{10,200}$/);
    assert.equal(reply.headers["cache-control"], "no-store");
  }
  assert.deepEqual((await app.inject("/health")).json(), { status: "ok" });
});

test("names stay text, and the token is not on disk", async (t) => {
  const { api, dataDir } = await serveFor(t);
  const teams = { A: "<script>", B: "'); DROP TABLE records;--" };
  await api.create({ ...SNAPSHOT, teams }, TOKEN);
  assert.deepEqual((await api.read(CODE)).body.teams, teams);
  const disk = onDisk(dataDir);
  assert.ok(disk.includes("<script>") && !disk.includes(TOKEN));
});

async function withNamesOnDisk(t) {
  const server = await serveFor(t);
  for (let seq = 1; seq <= 30; seq++) await server.api.create({ ...SNAPSHOT, seq }, TOKEN);
  const hasNames = () => onDisk(server.dataDir).includes(SNAPSHOT.teams.A);
  assert.ok(hasNames());
  return { ...server, hasNames };
}

test("a DELETE leaves no name in any file", async (t) => {
  const { api, hasNames } = await withNamesOnDisk(t);
  await api.remove(CODE, TOKEN);
  assert.ok(!hasNames());
});

test("a DELETE during a backup erases the names when the backup ends", async (t) => {
  const { api, dataDir, hasNames } = await withNamesOnDisk(t);
  const backup = new Database(join(dataDir, "matches.sqlite"), { readonly: true });
  backup.exec("BEGIN; SELECT count(*) FROM records");
  assert.equal((await api.remove(CODE, TOKEN)).status, 204);
  backup.close();
  await until(() => !hasNames());
});

test("another origin may read what travels in headers", async (t) => {
  const { app } = await serveFor(t);
  const { headers } = await app.inject({
    url: `/matches/${CODE}`,
    headers: { origin: "http://localhost:8081" },
  });
  assert.match(headers["access-control-expose-headers"], /snapshot-stored.*retry-after/);
});

test("a body sent to no route is never parsed, since no limit would count it", async (t) => {
  const { app } = await serveFor(t);
  assert.equal((await post(app, "{", "/nowhere")).statusCode, 404);
});
