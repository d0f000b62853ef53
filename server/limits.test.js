// Each limit, with an honest client beside the one that meets it.
import assert from "node:assert/strict";
import { once } from "node:events";
import { connect } from "node:net";
import { test } from "node:test";
import {
  CODE,
  SNAPSHOT,
  TOKEN,
  codeNumber,
  serveFor,
  until,
  watch,
} from "../testing/liveServer.js";

const statusOf = async (reply) => (await reply).status;
const large = (fields) => ({ ...SNAPSHOT, padding: "x".repeat(200_000), ...fields });

/** Calls `call(0)`, `call(1)`… and returns the first reply with the status. */
async function firstWith(status, call) {
  for (let n = 0; n < 100; n++) {
    const reply = await call(n);
    if (reply.status === status) return { ...reply, after: n };
  }
  assert.fail(`No ${status} in 100 calls`);
}

const postFrom = async (app, address, code) => {
  const headers = { "x-forwarded-for": address };
  const payload = { ...SNAPSHOT, code };
  return (await app.inject({ method: "POST", url: "/matches", headers, payload })).statusCode;
};

const headOfPost = (bytes) =>
  `POST /matches HTTP/1.1\r\nHost: x\r\nContent-Type: application/json\r\nContent-Length: ${bytes}\r\n\r\n`;

const connectTo = (app) =>
  connect(app.server.address().port, "127.0.0.1")
    .on("error", () => {})
    .resume();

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

test("a proxy that is not trusted is named in the log, once", async (t) => {
  for (const [trustProxy, count] of [
    [[], 1],
    [["loopback"], 0],
  ]) {
    const lines = [];
    const { app } = await serveFor(t, {
      trustProxy,
      logStream: { write: (line) => lines.push(line) },
    });
    for (const n of [1, 2]) await postFrom(app, "192.0.2.1", codeNumber(n));
    assert.equal(lines.filter((line) => line.includes("set TRUST_PROXY=127.0.0.1")).length, count);
  }
});

test("a POST tells a known code from an unknown one only at the price of a guess", async (t) => {
  const { api, app } = await serveFor(t, { guessLimit: 1, trustProxy: ["loopback"] });
  for (const n of [1, 2]) await postFrom(app, "192.0.2.1", codeNumber(n));
  const probe = (n, token) => api.create({ ...SNAPSHOT, code: codeNumber(n) }, token);
  assert.deepEqual(await probe(1, "x"), await probe(3, "x"));
  assert.deepEqual([await statusOf(probe(1, TOKEN)), await statusOf(probe(2, TOKEN))], [409, 429]);
  const { status, retryAfterMs } = await api.check(codeNumber(3), TOKEN);
  assert.equal(status, 429);
  assert.ok(retryAfterMs > 0 && retryAfterMs <= 600_000);
});

test("a match that writes too much is stopped, but not its neighbour or its DELETE", async (t) => {
  const { api } = await serveFor(t, { writeLimit: 100 });
  await api.create(SNAPSHOT, TOKEN);
  const { after } = await firstWith(429, (seq) =>
    api.create(large({ code: "ZZZZZZ", seq }), TOKEN)
  );
  assert.equal(after, 3);
  assert.equal(await statusOf(api.update("ZZZZZZ", large({ code: "ZZZZZZ", seq: 9 }), TOKEN)), 429);
  assert.equal(await statusOf(api.update(CODE, { ...SNAPSHOT, seq: 2 }, TOKEN)), 200);
  assert.equal(await statusOf(api.remove("ZZZZZZ", TOKEN)), 204);
});

test("spreading writes over many matches meets the address's limit", async (t) => {
  const { api } = await serveFor(t, { writeLimit: 20 });
  const { body } = await firstWith(429, (seq) =>
    api.create({ ...SNAPSHOT, code: codeNumber(seq % 10), seq }, TOKEN)
  );
  assert.match(body.error, /writes from this address/);
});

test("malformed bodies are limited, and good ones from their address still pass", async (t) => {
  const { api } = await serveFor(t);
  assert.equal((await firstWith(429, () => api.create({ seq: "first" }))).after, 60);
  assert.equal(await statusOf(api.create(large(), TOKEN)), 429);
  assert.equal(await statusOf(api.create(SNAPSHOT, TOKEN)), 201);
  assert.equal(await statusOf(api.update(CODE, { ...SNAPSHOT, seq: 2 }, TOKEN)), 200);
});

test("an ordinary write overtakes large ones", async (t) => {
  const { api } = await serveFor(t);
  const order = [];
  const send = (snapshot) => api.create(snapshot, TOKEN).then(() => order.push(snapshot.code));
  const flood = Array.from({ length: 20 }, (_, n) => send(large({ code: codeNumber(n) })));
  await Promise.race(flood);
  await Promise.all([send(SNAPSHOT), ...flood]);
  assert.ok(order.indexOf(CODE) < 15, `${order}`);
});

test("an address has only so many large bodies on the way, and ordinary ones pass", async (t) => {
  const { api, app } = await serveFor(t, { patienceMs: 60_000 });
  const replies = [];
  app.server.on("request", (_request, reply) => replies.push(reply));
  const senders = Array.from({ length: 20 }, () => connectTo(app));
  senders.forEach((sender) => sender.write(headOfPost(200_000)));
  await until(() => replies.length === 20);
  assert.equal(await statusOf(api.create(SNAPSHOT, TOKEN)), 201);
  assert.match((await api.update(CODE, large({ seq: 2 }), TOKEN)).body.error, /large requests/);
  senders[0].destroy();
  await until(() => replies.slice(0, 20).some(({ closed }) => closed));
  assert.equal(await statusOf(api.update(CODE, large({ seq: 2 }), TOKEN)), 200);
});

test("an address that has stored its share adds no more, while its matches play on", async (t) => {
  const { api, app } = await serveFor(t, { uploadMb: 1, trustProxy: ["loopback"] });
  await api.create(SNAPSHOT, TOKEN);
  const { after, body } = await firstWith(429, (n) =>
    api.create(large({ code: codeNumber(n) }), TOKEN)
  );
  assert.deepEqual([after, /bytes stored/.test(body.error)], [5, true]);
  assert.equal(await statusOf(api.update(CODE, large({ seq: 2 }), TOKEN)), 429);
  assert.equal(await statusOf(api.remove("ZZZZZZ", TOKEN)), 429);
  assert.equal(await statusOf(api.update(CODE, { ...SNAPSHOT, seq: 2 }, TOKEN)), 200);
  assert.equal(await postFrom(app, "192.0.2.1", "ZZZZZZ"), 201);
});

test("a full server takes no new match and says so, until one is deleted", async (t) => {
  const { api, app } = await serveFor(t, { storageMb: 1 });
  await api.create(SNAPSHOT, TOKEN);
  const create = (n) => api.create({ ...SNAPSHOT, code: codeNumber(n) }, TOKEN);
  const { after, retryAfterMs } = await firstWith(507, create);
  assert.deepEqual([after, retryAfterMs], [21, 600_000]);
  assert.equal((await app.inject("/health")).statusCode, 503);
  assert.equal(await statusOf(api.update(CODE, { ...SNAPSHOT, seq: 2 }, TOKEN)), 200);
  await api.remove(CODE, TOKEN);
  assert.equal(await statusOf(create(99)), 201);
});

test("an address has only so many sockets, and a closed one makes room", async (t) => {
  const { api, app } = await serveFor(t, { socketLimit: 2 });
  const accepted = [];
  app.server.on("upgrade", (_request, connection) => accepted.push(connection));
  await api.create(SNAPSHOT, TOKEN);
  const [first, second] = [await watch(api, CODE), await watch(api, CODE)];
  assert.match((await once(api.openSocket(), "error"))[0].message, /429/);
  await api.update(CODE, { ...SNAPSHOT, seq: 2 }, TOKEN);
  await until(() => second.messages.length === 2);
  first.socket.close();
  await until(() => accepted[0].closed);
  assert.equal((await watch(api, CODE)).messages[0].data.seq, 2);
});

test("an address has only so many connections", async (t) => {
  const { app } = await serveFor(t, { socketLimit: 1, patienceMs: 60_000 });
  const connections = Array.from({ length: 5 }, () => connectTo(app));
  await until(() => connections.filter(({ closed }) => closed).length === 2);
});

test("silent connections, slow bodies and sockets that follow nothing are dropped", async (t) => {
  const { api, app } = await serveFor(t, { patienceMs: 1500 });
  await api.create(SNAPSHOT, TOKEN);
  const [viewer, waiting, lost] = await Promise.all(
    [CODE, "ZZZZZZ", "?"].map((code) => watch(api, code))
  );
  const [silent, slow, idle] = [connectTo(app), connectTo(app), api.openSocket()];
  slow.write(headOfPost(9000));
  const drip = setInterval(() => slow.write(" "), 100);
  t.after(() => clearInterval(drip));
  await until(() => silent.closed && slow.closed);
  await until(() => [idle, lost.socket].every(({ readyState }) => readyState === WebSocket.CLOSED));
  assert.ok([viewer, waiting].every(({ socket }) => socket.readyState === WebSocket.OPEN));
});
