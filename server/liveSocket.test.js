import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { CODE, SNAPSHOT, TOKEN, serveFor, until, watch } from "../testing/liveServer.js";

async function liveMatch(t, options) {
  const server = await serveFor(t, options);
  await server.api.create(SNAPSHOT, TOKEN);
  return server;
}

test("malformed and oversized messages harm nobody else", async (t) => {
  const { api } = await liveMatch(t);
  const [bystander, rude] = [await watch(api, CODE), await watch(api, CODE)];
  const malformed = [
    "{",
    "null",
    "[".repeat(1000),
    '{"type":"subscribe","code":{}}',
    Buffer.alloc(0),
  ];
  malformed.forEach((message) => rude.socket.send(message));
  await until(() => rude.messages.length > malformed.length);
  assert.deepEqual(
    rude.messages.slice(1),
    malformed.map(() => ({ type: "error", reason: "malformed" }))
  );

  rude.socket.send("x".repeat(1025));
  assert.equal((await once(rude.socket, "close"))[0], 1009);
  await api.update(CODE, { ...SNAPSHOT, seq: 2 }, TOKEN);
  await until(() => bystander.messages.length === 2);
  assert.equal(bystander.messages[1].data.seq, 2);
});

test("heartbeats reach a live socket, and a dead one is dropped", async (t) => {
  const { api, app } = await liveMatch(t, { heartbeatMs: 300 });
  const accepted = [];
  app.server.on("upgrade", (_request, connection) => accepted.push(connection));
  const [alive, dead] = [await watch(api, CODE), await watch(api, CODE)];
  dead.socket.pause();
  assert.equal(String((await once(alive.socket, "message"))[0]), '{"type":"heartbeat"}');
  await until(() => accepted[1].destroyed);
  assert.equal(accepted[0].destroyed, false);
  dead.socket.terminate();
});

test("ten stalled viewers get no backlog of 5,000 updates, and end on the last", async (t) => {
  const { api, app } = await liveMatch(t, { heartbeatMs: 3_600_000, writeLimit: 100_000 });
  const connections = [];
  app.server.on("upgrade", (_request, connection) => connections.push(connection));
  const viewers = await Promise.all(Array.from({ length: 10 }, () => watch(api, CODE)));
  viewers.forEach(({ socket }) => socket.pause());

  for (let seq = 2; seq <= 5001; seq++) await api.update(CODE, { ...SNAPSHOT, seq }, TOKEN);
  const queued = connections.map(({ writableLength }) => writableLength);
  assert.ok(
    queued.every((bytes) => bytes > 0 && bytes < 100_000),
    `queued: ${queued}`
  );

  viewers.forEach(({ socket }) => socket.resume());
  await until(() => viewers.every(({ messages }) => messages.at(-1).data.seq === 5001));
  assert.ok(viewers.every(({ messages }) => messages.length < 5000));
});

test("a socket that floods is dropped", async (t) => {
  const { api } = await liveMatch(t);
  const [bystander, { socket }] = [await watch(api, CODE), await watch(api, CODE)];
  for (let n = 0; n < 500; n++) socket.send(JSON.stringify({ type: "subscribe", code: CODE }));
  await once(socket, "close");
  assert.equal(bystander.socket.readyState, WebSocket.OPEN);
});

test("snapshots are deflated for those who can read the shared frame, and whole for all", async (t) => {
  const { api, url } = await liveMatch(t);
  const offers = [true, false, { serverMaxWindowBits: 9 }];
  const viewers = offers.map((perMessageDeflate) => {
    const viewer = { seen: [] };
    new WebSocket(`${url}/live?code=${CODE}`, { perMessageDeflate })
      .on("upgrade", ({ socket }) => (viewer.connection = socket))
      .on("message", (text) => JSON.parse(text).data && viewer.seen.push(JSON.parse(text).data));
    return viewer;
  });
  await until(() => viewers.every(({ seen }) => seen.length === 1));
  const next = { ...SNAPSHOT, seq: 2, teams: { A: "गली XI", B: "🏏" } };
  await api.update(CODE, next, TOKEN);
  await until(() => viewers.every(({ seen }) => seen.length === 2));
  viewers.forEach(({ seen }) => assert.deepEqual(seen, [SNAPSHOT, next]));
  const isSmall = ({ connection }) => connection.bytesRead < JSON.stringify(SNAPSHOT).length;
  assert.deepEqual(viewers.map(isSmall), [true, false, false]);
});

test("a socket with the code in its address is told the age of an old score", async (t) => {
  const { api } = await serveFor(t);
  await api.create(SNAPSHOT, TOKEN, { ageMs: 600_000 });
  const messages = [];
  api.openSocket(CODE).on("message", (text) => messages.push(JSON.parse(text)));
  await until(() => messages.length >= 2);
  assert.deepEqual([messages[1].type, Math.floor(messages[1].ageMs / 60_000)], ["heartbeat", 10]);
});
