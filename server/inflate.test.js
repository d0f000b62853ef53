import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { test } from "node:test";
import { gzipSync } from "node:zlib";
import { MAX_SNAPSHOT_BYTES } from "../core/live/envelope.js";
import { CODE, SNAPSHOT, TOKEN, codeNumber, serveFor } from "../testing/liveServer.js";

const padded = (padding, fields) => JSON.stringify({ ...SNAPSHOT, ...fields, padding });

const post = (url, body, encoding) =>
  fetch(`${url}/matches`, {
    method: "POST",
    headers: {
      "content-type": "application/json",
      authorization: `Bearer ${TOKEN}`,
      ...(encoding && { "content-encoding": encoding }),
    },
    body,
  });
const statusOf = async (...request) => (await post(...request)).status;

test("the app sends a third of the bytes or less, and viewers get the same snapshot", async (t) => {
  const { api, app } = await serveFor(t);
  const sizes = [];
  app.server.on("request", ({ headers }) => sizes.push(Number(headers["content-length"])));
  const snapshot = { ...SNAPSHOT, teams: { A: "गली टाइगर्स", B: "شیر 🦁" } };
  await api.create(snapshot, TOKEN);
  assert.ok(sizes[0] < JSON.stringify(snapshot).length / 3, `${sizes}`);
  assert.deepEqual((await api.read(CODE)).body, snapshot);
});

test("the size limit is the same for a plain body and for what one inflates to", async (t) => {
  const { url } = await serveFor(t);
  const room = MAX_SNAPSHOT_BYTES - padded("").length;
  const statuses = [];
  for (const body of [room, room + 1].map((length) => padded("x".repeat(length)))) {
    statuses.push(await statusOf(url, body), await statusOf(url, gzipSync(body), "GZIP"));
  }
  assert.deepEqual(statuses, [201, 200, 413, 413]);
});

test("a bomb, a broken stream and another encoding are refused with the cause", async (t) => {
  const { url } = await serveFor(t);
  const good = gzipSync(padded(""));
  const refusals = [
    [gzipSync(Buffer.alloc(20e6)), "gzip", 413, /too large/],
    [gzipSync(Buffer.alloc(100e6)), "gzip", 413, /too large/],
    [Buffer.concat(Array(100).fill(good)), "gzip", 413, /too large/],
    [good.subarray(0, -20), "gzip", 400, /not valid gzip/],
    [Buffer.concat([good.subarray(0, -8), Buffer.alloc(8)]), "gzip", 400, /not valid gzip/],
    [randomBytes(100_000), "gzip", 400, /not valid gzip/],
    [padded(""), "gzip", 400, /not valid gzip/],
    [gzipSync("{"), "gzip", 400, /JSON/],
    [good, "br", 415, /Content-Encoding/],
  ];
  for (const [body, encoding, status, cause] of refusals) {
    const reply = await post(url, body, encoding);
    assert.equal(reply.status, status);
    assert.match((await reply.json()).error, cause);
  }
  assert.equal(await statusOf(url, good, "gzip"), 201);
});

test("broken streams count as malformed bodies", async (t) => {
  const { url } = await serveFor(t);
  for (let sent = 0; sent < 60; sent++) assert.equal(await statusOf(url, "{}", "gzip"), 400);
  assert.equal(await statusOf(url, "{}", "gzip"), 429);
});

test("small bodies that inflate to large ones are held to the limit on those", async (t) => {
  const { url } = await serveFor(t);
  const bodies = Array.from({ length: 80 }, (_, n) =>
    gzipSync(padded("x".repeat(200_000), { code: codeNumber(n) }))
  );
  const replies = await Promise.all(bodies.map((body) => post(url, body, "gzip")));
  const { error } = await replies.find(({ status }) => status === 429).json();
  assert.match(error, /large requests at once/);
});

test("a page from another origin may send gzip", async (t) => {
  const { app } = await serveFor(t);
  const { headers } = await app.inject({
    method: "OPTIONS",
    url: `/matches/${CODE}`,
    headers: {
      origin: "https://example.com",
      "access-control-request-method": "PUT",
      "access-control-request-headers": "authorization,content-encoding,content-type",
    },
  });
  assert.match(headers["access-control-allow-headers"], /content-encoding/);
});
