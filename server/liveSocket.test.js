import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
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

test("a socket is pinged with every third heartbeat, and stays open while it answers", async (t) => {
  const { api } = await liveMatch(t, { heartbeatMs: 300 });
  const { socket } = await watch(api, CODE);
  const heard = [];
  socket.on("ping", () => heard.push("ping"));
  socket.on("message", (message) => heard.push(JSON.parse(message).type));
  await until(() => heard.filter((type) => type === "ping").length >= 2);
  const round = ["ping", "heartbeat", "heartbeat", "heartbeat", "ping"];
  assert.deepEqual(heard.slice(heard.indexOf("ping")).slice(0, round.length), round);
});

test("ten stalled viewers get no backlog of 1,000 updates, and end on the last", async (t) => {
  const { api, app } = await liveMatch(t, { heartbeatMs: 3_600_000, writeLimit: 100_000 });
  const connections = [];
  app.server.on("upgrade", (_request, connection) => connections.push(connection));
  const viewers = await Promise.all(Array.from({ length: 10 }, () => watch(api, CODE)));
  viewers.forEach(({ socket }) => socket.pause());

  let last;
  for (let seq = 2; seq <= 1001; seq++) {
    // Noise does not compress, so it fills the system's buffers.
    last = { ...SNAPSHOT, seq, noise: randomBytes(12_000).toString("base64") };
    await api.update(CODE, last, TOKEN);
  }
  const queued = connections.map(({ writableLength }) => writableLength);
  assert.ok(
    queued.every((bytes) => bytes > 0 && bytes < 100_000),
    `queued: ${queued}`
  );

  viewers.forEach(({ socket }) => socket.resume());
  await until(() => viewers.every(({ messages }) => messages.at(-1).data.seq === 1001));
  viewers.forEach(({ messages }) => assert.deepEqual(messages.at(-1).data, last));
  assert.ok(viewers.every(({ messages }) => messages.length < 1000));
});

test("a socket that floods is dropped", async (t) => {
  const { api } = await liveMatch(t);
  const [bystander, { socket }] = [await watch(api, CODE), await watch(api, CODE)];
  for (let n = 0; n < 500; n++) socket.send(JSON.stringify({ type: "subscribe", code: CODE }));
  await once(socket, "close");
  assert.equal(bystander.socket.readyState, WebSocket.OPEN);
});

test("every kind of client reads every snapshot, in the smallest frame that it can", async (t) => {
  const { api, url } = await liveMatch(t, { heartbeatMs: 3_600_000 });
  const offers = [true, { serverNoContextTakeover: true }, false, { serverMaxWindowBits: 9 }, true];
  const viewers = [];
  let snapshot = SNAPSHOT;
  async function publish(fields) {
    viewers.forEach((viewer) => (viewer.before = viewer.connection.bytesRead));
    snapshot = { ...SNAPSHOT, seq: snapshot.seq + 1, teams: { A: "गली XI", B: "🏏" }, ...fields };
    await api.update(CODE, snapshot, TOKEN);
    await until(() => viewers.every(({ seen }) => seen.seq === snapshot.seq));
    viewers.forEach(({ seen }) => assert.deepEqual(seen, snapshot));
  }
  for (const perMessageDeflate of offers) {
    const viewer = {};
    new WebSocket(`${url}/live?code=${CODE}`, { perMessageDeflate })
      .on("upgrade", ({ socket }) => (viewer.connection = socket))
      .on("message", (text) => (viewer.seen = JSON.parse(text).data ?? viewer.seen));
    await until(() => viewer.seen);
    viewers.push(viewer);
    await publish();
  }
  const whole = JSON.stringify(snapshot).length;
  const sizeOf = ({ connection, before }) => {
    const share = (connection.bytesRead - before) / whole;
    return share < 0.05 ? "tiny" : share < 0.5 ? "small" : "whole";
  };
  assert.deepEqual(viewers.map(sizeOf), ["tiny", "small", "whole", "whole", "tiny"]);

  const widerThanTheWindow = { copies: Array(5).fill(SNAPSHOT) };
  for (const fields of [widerThanTheWindow, widerThanTheWindow, {}]) await publish(fields);
});

test("a socket with the code in its address is told the age of an old score", async (t) => {
  const { api } = await serveFor(t);
  await api.create(SNAPSHOT, TOKEN, { ageMs: 600_000 });
  const messages = [];
  api.openSocket(CODE).on("message", (text) => messages.push(JSON.parse(text)));
  await until(() => messages.length >= 2);
  assert.deepEqual([messages[1].type, Math.floor(messages[1].ageMs / 60_000)], ["heartbeat", 10]);
});
