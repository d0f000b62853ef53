import assert from "node:assert/strict";
import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { codeFromBytes } from "../core/live/code.js";
import { CODE, SNAPSHOT, TOKEN, serveFor, watch } from "../testing/liveServer.js";

const codeNumber = (n) => codeFromBytes([n, n >> 5, 0, 0, 0, 0]);
const post = (app, payload) =>
  app.inject({
    method: "POST",
    url: "/matches",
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
  const disk = readdirSync(dataDir)
    .map((file) => readFileSync(join(dataDir, file), "latin1"))
    .join("");
  assert.ok(disk.includes("<script>") && !disk.includes(TOKEN));
});

test("guessing is limited over HTTP and the socket, but never the ground's own match", async (t) => {
  const { api } = await serveFor(t, { guessLimit: 3 });
  await api.create(SNAPSHOT, TOKEN);
  await api.create({ ...SNAPSHOT, code: "SECRET" }, TOKEN);
  await api.read(CODE);
  for (let again = 0; again < 10; again++)
    assert.equal((await api.read(codeNumber(1))).status, 404);
  assert.equal((await api.remove(codeNumber(2), TOKEN)).status, 404);
  assert.equal((await watch(api, codeNumber(3))).messages[0].reason, "unknown-code");

  assert.equal((await api.read(codeNumber(4))).status, 429);
  assert.equal((await watch(api, codeNumber(5))).messages[0].reason, "rate-limited");
  assert.equal((await api.read("SECRET")).status, 429);
  assert.equal((await api.read(CODE)).status, 200);
  assert.equal((await api.update(CODE, { ...SNAPSHOT, seq: 2 }, TOKEN)).status, 200);
});

test("a request with no token buys no free guess", async (t) => {
  const { api } = await serveFor(t, { guessLimit: 1 });
  for (const n of [1, 2]) assert.equal((await api.remove(codeNumber(n))).status, 401);
  assert.deepEqual(
    [(await api.read(codeNumber(1))).status, (await api.read(codeNumber(2))).status],
    [404, 429]
  );
});

test("creating is limited, but not a retry", async (t) => {
  const { api } = await serveFor(t, { createLimit: 2 });
  const statuses = [];
  for (const n of [1, 2, 3, 1])
    statuses.push((await api.create({ ...SNAPSHOT, code: codeNumber(n) }, TOKEN)).status);
  assert.deepEqual(statuses, [201, 201, 429, 200]);
});

test("the default limits hold 20 scorers and 200 polling viewers behind one address", async (t) => {
  const { api } = await serveFor(t);
  for (let n = 0; n < 20; n++)
    assert.equal((await api.create({ ...SNAPSHOT, code: codeNumber(n) }, TOKEN)).status, 201);
  for (let poll = 0; poll < 200 * 12; poll++)
    assert.equal((await api.read(codeNumber(poll % 20))).status, 200);
});

test("X-Forwarded-For counts only from a trusted proxy", async (t) => {
  for (const [trustProxy, second] of [
    [[], 429],
    [["loopback"], 404],
  ]) {
    const { app } = await serveFor(t, { guessLimit: 1, trustProxy });
    const guess = (n) =>
      app.inject({
        url: `/matches/${codeNumber(n)}`,
        headers: { "x-forwarded-for": `192.0.2.${n}` },
      });
    assert.deepEqual([(await guess(1)).statusCode, (await guess(2)).statusCode], [404, second]);
  }
});
