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
    assert.deepEqual(created, { status: 201, body: { code: CODE, publishToken: TOKEN } });
    assert.deepEqual(await api.read(CODE), { status: 200, body: SNAPSHOT });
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
    assert.deepEqual(await api.update(CODE, at(5), TOKEN), { status: 200, body: { seq: 5 } });
    for (const seq of [5, 4]) {
      assert.deepEqual((await api.update(CODE, at(seq, { target: 1 }), TOKEN)).body, { seq: 5 });
    }
    assert.deepEqual((await api.read(CODE)).body, at(5));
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
    assert.deepEqual((await watch(api, "ZZZZZZ")).messages, [
      { type: "error", reason: "unknown-code" },
    ]);
  },

  async "a malformed body is refused with its cause"(api) {
    const causes = {
      "^teams": { teams: 1 },
      "^code: differs": { code: "ZZZZZZ" },
      deviceId: { deviceId: "d" },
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
