// What the app relies on, held against both the real server and the tests' stand-in.
import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { CODE, SNAPSHOT, TOKEN, serveFor, until, watch } from "../testing/liveServer.js";
import { createStandIn } from "../testing/standIn.js";

const at = (seq, fields) => ({ ...SNAPSHOT, seq, ...fields });
const statusOf = async (reply) => (await reply).status;
const OTHER_TOKEN = "x".repeat(32);

const CONTRACT = {
  async "a new match is created with the phone's token and read back"(api, created) {
    assert.deepEqual(created, {
      status: 201,
      body: { code: CODE, publishToken: TOKEN },
      seq: 1,
      stored: true,
    });
    assert.deepEqual((await api.read(CODE)).body, SNAPSHOT);
  },

  async "the server makes a token when given none, and refuses a weak one"(api) {
    const { status, body } = await api.create(at(1, { code: "ZZZZZZ" }));
    assert.equal(status, 201);
    assert.equal(await statusOf(api.remove("ZZZZZZ", body.publishToken)), 204);
    assert.equal(await statusOf(api.create(at(1, { code: "YYYYYY" }), "short")), 400);
  },

  async "a repeated POST is an update, and anyone else's is a collision"(api) {
    assert.equal(await statusOf(api.create(at(2), TOKEN)), 200);
    assert.equal(await statusOf(api.create(at(3), OTHER_TOKEN)), 409);
    assert.equal(await statusOf(api.create(at(3))), 409);
    assert.equal((await api.read(CODE)).body.seq, 2);
  },

  async "only a higher seq is stored"(api) {
    assert.deepEqual((await api.update(CODE, at(5), TOKEN)).body, { seq: 5 });
    for (const seq of [5, 4]) {
      assert.deepEqual((await api.update(CODE, at(seq, { target: 1 }), TOKEN)).body, { seq: 5 });
    }
    assert.deepEqual((await api.read(CODE)).body, at(5));
  },

  async "a write says whether the server now holds that very snapshot"(api) {
    const outcome = ({ status, seq, stored }) => [status, seq, stored];
    assert.deepEqual(outcome(await api.update(CODE, at(5), TOKEN)), [200, 5, true]);
    for (const send of [
      (body) => api.update(CODE, body, TOKEN),
      (body) => api.create(body, TOKEN),
    ]) {
      assert.deepEqual(outcome(await send(at(5))), [200, 5, true]);
      assert.deepEqual(outcome(await send(at(5, { target: 1 }))), [200, 5, false]);
      assert.deepEqual(outcome(await send(at(4))), [200, 5, false]);
    }
  },

  async "a publisher can ask for its record's seq alone"(api) {
    assert.deepEqual(await api.check(CODE, TOKEN), { status: 200, body: { seq: 1 } });
    const refused = [api.check(CODE), api.check(CODE, OTHER_TOKEN), api.check("ZZZZZZ", TOKEN)];
    assert.deepEqual(await Promise.all(refused.map(statusOf)), [401, 403, 404]);
    await api.remove(CODE, TOKEN);
    assert.equal(await statusOf(api.check(CODE, TOKEN)), 410);
  },

  async "a later release's snapshot is relayed whole"(api) {
    const later = at(2, { format: 7, state: "tea", innings: { first: [["?"]] } });
    await api.update(CODE, later, TOKEN);
    assert.deepEqual((await api.read(CODE)).body, later);
  },

  async "a score's age counts its wait on the phone, and never the phone's clock"(api) {
    const minutesOld = async () => Math.floor((await api.read(CODE)).ageMs / 60_000);
    await api.update(CODE, at(2, { updatedAt: "2001-01-01T00:00:00.000Z" }), TOKEN);
    assert.equal(await minutesOld(), 0);
    await api.update(CODE, at(3), TOKEN, { ageMs: 600_000 });
    assert.equal(await minutesOld(), 10);
  },

  async "a DELETE that overtakes the first POST bars it, and nobody else's"(api) {
    const late = at(1, { code: "ZZZZZZ" });
    assert.equal(await statusOf(api.remove("ZZZZZZ", TOKEN)), 404);
    assert.equal(await statusOf(api.create(late, TOKEN)), 410);
    assert.equal(await statusOf(api.read("ZZZZZZ")), 404);
    assert.equal(await statusOf(api.create(late, OTHER_TOKEN)), 201);
  },

  async "a viewer who waits on an unknown code hears of its DELETE, or of its match"(api) {
    const early = await watch(api, "ZZZZZZ");
    await api.remove("ZZZZZZ", TOKEN);
    const late = await watch(api, "ZZZZZZ", { byAddress: true });
    assert.equal((await api.read("ZZZZZZ")).body.deleted, true);
    await api.create(at(1, { code: "ZZZZZZ" }), OTHER_TOKEN);
    await until(() => early.messages.length === 3 && late.messages.length === 2);
    const expected = [
      { type: "error", reason: "unknown-code", deleted: true },
      { type: "snapshot", data: at(1, { code: "ZZZZZZ" }) },
    ];
    assert.deepEqual([early.messages.slice(1), late.messages], [expected, expected]);
  },

  async "a viewer can neither change nor delete"(api) {
    const replies = [
      api.update(CODE, at(9)),
      api.remove(CODE),
      api.update(CODE, at(9), SNAPSHOT.publisherId),
      api.remove(CODE, OTHER_TOKEN),
      api.update(CODE, at(9, { publisherId: "someone else" }), TOKEN),
    ];
    assert.deepEqual(await Promise.all(replies.map(statusOf)), [401, 401, 403, 403, 403]);
    assert.deepEqual((await api.read(CODE)).body, SNAPSHOT);
  },

  async "an unknown code is unknown to every call"(api) {
    const replies = [
      api.read("ZZZZZZ"),
      api.update("ZZZZZZ", at(1, { code: "ZZZZZZ" }), TOKEN),
      api.remove("ZZZZZZ", TOKEN),
    ];
    assert.deepEqual(await Promise.all(replies.map(statusOf)), [404, 404, 404]);
    assert.deepEqual((await watch(api, "YYYYYY")).messages, [
      { type: "error", reason: "unknown-code" },
    ]);
  },

  async "a malformed body is refused with its cause"(api) {
    const causes = {
      "^seq": { seq: 1.5 },
      "^matchId": { matchId: null },
      "^code: differs": { code: "ZZZZZZ" },
      "16 levels": { teams: JSON.parse("[".repeat(16) + "]".repeat(16)) },
    };
    for (const [cause, fields] of Object.entries(causes)) {
      const { status, body } = await api.update(CODE, at(2, fields), TOKEN);
      assert.equal(status, 400);
      assert.match(body.error, new RegExp(cause));
    }
  },

  async "deleting erases names and scores, for good"(api) {
    assert.equal(await statusOf(api.remove(CODE, TOKEN)), 204);
    assert.equal(await statusOf(api.remove(CODE, TOKEN)), 204);
    const { matchId, publisherId } = SNAPSHOT;
    assert.deepEqual((await api.read(CODE)).body, {
      matchId,
      code: CODE,
      seq: 2,
      publisherId,
      state: "abandoned",
    });
    assert.equal(await statusOf(api.update(CODE, at(9), TOKEN)), 410);
    assert.equal(await statusOf(api.create(at(9), TOKEN)), 410);
  },

  async "a subscriber gets the snapshot, then each accepted change"(api) {
    const { messages } = await watch(api, CODE);
    for (const seq of [3, 2, 4]) await api.update(CODE, at(seq), TOKEN);
    await api.remove(CODE, TOKEN);
    await until(() => messages.at(-1).data.state === "abandoned");
    assert.deepEqual(messages[0], { type: "snapshot", data: SNAPSHOT });
    assert.deepEqual(
      messages.map(({ data }) => data.seq),
      [1, 3, 4, 5]
    );
  },
};

for (const [name, start] of Object.entries({
  "the server": serveFor,
  "the stand-in": createStandIn,
})) {
  describe(name, () => {
    for (const [claim, check] of Object.entries(CONTRACT)) {
      test(claim, async (t) => {
        const { api } = await start(t);
        await check(api, await api.create(SNAPSHOT, TOKEN));
      });
    }
  });
}
