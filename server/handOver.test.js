// Hand-over's rules, held against both the real server and the tests' stand-in.
import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { CODE, SNAPSHOT, TOKEN, codeNumber, onDisk, serveFor } from "../testing/liveServer.js";
import { createStandIn } from "../testing/standIn.js";

const [KEY, NEXT_KEY, SECOND, THIRD] = [..."kn23"].map((letter) => letter.repeat(32));

const at = (seq, fields) => ({ ...SNAPSHOT, seq, ...fields });
const offerAt = (seq, fields) => ({ snapshot: at(seq), key: KEY, match: `log ${seq}`, ...fields });
const take = (api, publishToken, key = KEY) => api.takeOver(CODE, { publishToken }, key);
const statusOf = async (reply) => (await reply).status;

const CONTRACT = {
  async "an offer publishes its snapshot, and looking at it changes nothing"(api) {
    assert.deepEqual((await api.read(CODE)).body, at(2));
    assert.deepEqual((await api.readOffer(CODE, KEY)).body, { match: "log 2" });
    assert.equal(await statusOf(api.check(CODE, TOKEN)), 200);
  },

  async "the log is always the one of the snapshot that viewers have"(api) {
    await api.offer(CODE, offerAt(4), TOKEN);
    await api.offer(CODE, offerAt(3), TOKEN);
    await api.offer(CODE, offerAt(5, { snapshot: at(4, { target: 1 }) }), TOKEN);
    assert.deepEqual((await take(api, SECOND)).body, { match: "log 4" });
  },

  async "after a take-over only the new token writes, and the old one is told why"(api) {
    await take(api, SECOND);
    assert.equal((await api.update(CODE, at(3), SECOND)).stored, true);
    for (const { status, body } of [
      await api.update(CODE, at(9), TOKEN),
      await api.create(at(9), TOKEN),
      await api.offer(CODE, offerAt(9), TOKEN),
      await api.check(CODE, TOKEN),
      await api.remove(CODE, TOKEN),
    ]) {
      assert.deepEqual([status, body.movedAtSeq], [403, 2]);
    }
    assert.deepEqual((await api.read(CODE)).body, at(3));
    await api.remove(CODE, SECOND);
    assert.equal((await api.check(CODE, TOKEN)).body.movedAtSeq, 2);
  },

  async "a key works once, though its taker can ask again until it publishes"(api) {
    await take(api, SECOND);
    assert.deepEqual((await take(api, SECOND)).body, { match: "log 2" });
    assert.equal(await statusOf(take(api, THIRD)), 410);
    assert.equal(await statusOf(api.readOffer(CODE, KEY)), 410);
    await api.offer(CODE, offerAt(3, { key: NEXT_KEY }), SECOND);
    assert.equal(await statusOf(take(api, SECOND)), 410);
    assert.equal(await statusOf(take(api, THIRD, NEXT_KEY)), 200);
  },

  async "a plain PUT withdraws the offer, and a late one does not bring it back"(api) {
    await api.update(CODE, at(4), TOKEN);
    await api.offer(CODE, offerAt(3), TOKEN);
    assert.equal(await statusOf(take(api, SECOND)), 404);
  },

  async "a DELETE withdraws the offer"(api) {
    await api.remove(CODE, TOKEN);
    assert.equal(await statusOf(take(api, SECOND)), 404);
    assert.equal(await statusOf(api.offer(CODE, offerAt(9), TOKEN)), 410);
  },

  async "nothing that a viewer knows is a key, and a key is no token"(api) {
    for (const key of [undefined, CODE, SNAPSHOT.publisherId, SNAPSHOT.matchId, NEXT_KEY]) {
      assert.deepEqual(await api.readOffer(CODE, key), await api.readOffer("ZZZZZZ", key));
      assert.equal(await statusOf(api.takeOver(CODE, { publishToken: SECOND }, key)), 404);
    }
    assert.equal(await statusOf(api.offer(CODE, offerAt(3))), 401);
    assert.equal(await statusOf(api.offer(CODE, offerAt(3), SECOND)), 403);
    assert.equal(await statusOf(api.update(CODE, at(3), KEY)), 403);
  },

  async "a malformed body is refused with its cause, and spends no key"(api) {
    for (const [body, cause] of [
      [undefined, /^key/],
      [offerAt(3, { key: "short" }), /^key/],
      [offerAt(3, { key: TOKEN }), /^key/],
      [offerAt(3, { match: {} }), /^match/],
      [offerAt(3, { snapshot: null }), /^body/],
    ]) {
      const reply = await api.offer(CODE, body, TOKEN);
      assert.equal(reply.status, 400);
      assert.match(reply.body.error, cause);
    }
    for (const token of ["short", [SECOND]]) assert.equal(await statusOf(take(api, token)), 400);
    assert.equal(await statusOf(take(api, SECOND)), 200);
  },
};

async function withOffer(server) {
  await server.api.create(SNAPSHOT, TOKEN);
  await server.api.offer(CODE, offerAt(2), TOKEN);
  return server;
}

for (const [name, start] of [
  ["hand-over on the server", serveFor],
  ["hand-over on the stand-in", createStandIn],
]) {
  describe(name, () => {
    for (const [claim, check] of Object.entries(CONTRACT)) {
      test(claim, async (t) => check((await withOffer(await start(t))).api));
    }
  });
}

test("no file holds a key, or the log of a deleted match", async (t) => {
  const { api, dataDir } = await withOffer(await serveFor(t));
  const held = () => [KEY, SECOND, "log 2"].filter((text) => onDisk(dataDir).includes(text));
  await take(api, SECOND);
  assert.deepEqual(held(), ["log 2"]);
  await api.remove(CODE, SECOND);
  assert.deepEqual(held(), []);
});

test("wrong links count as guesses, and an offered log as bytes stored", async (t) => {
  const { api, records } = await withOffer(await serveFor(t, { guessLimit: 2 }));
  await api.offer(CODE, offerAt(3, { match: "x".repeat(100_000) }), TOKEN);
  assert.ok(records.bytes() > 100_000);
  await api.readOffer(codeNumber(1), KEY);
  await api.takeOver(codeNumber(2), { publishToken: SECOND }, KEY);
  assert.equal(await statusOf(api.readOffer(codeNumber(3), KEY)), 429);
});
