// The rules for logs, histories and publishers' secrets, on the real server and the stand-in.
import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { publisherIdOf } from "../core/live/publisherId.js";
import { CODE, SNAPSHOT, TOKEN, onDisk, serveFor, watch } from "../testing/liveServer.js";
import { createStandIn } from "../testing/standIn.js";

const [SECRET, OTHER_TOKEN, KEY] = [..."sxk"].map((letter) => letter.repeat(32));

const snapshotAt = (seq, fields) => ({
  ...SNAPSHOT,
  publisherId: publisherIdOf(SECRET),
  seq,
  ...fields,
});
const write = (seq, history, fields) => ({
  ...snapshotAt(seq, fields),
  scorer: { history, match: `log ${seq}`, secret: SECRET },
});
const statusOf = async (reply) => (await reply).status;

const CONTRACT = {
  async "no viewer gets the log, the history or the secret"(api) {
    assert.deepEqual((await api.read(CODE)).body, snapshotAt(5));
    const { socket, messages } = await watch(api, CODE, { byAddress: true });
    socket.close();
    assert.deepEqual(messages[0].data, snapshotAt(5));
    const stranger = await api.update(CODE, write(9, [["b", 1]]), OTHER_TOKEN);
    assert.deepEqual([stranger.status, Object.keys(stranger.body)], [403, ["error"]]);
  },

  async "a write that has not passed through the record's state gets its log, whatever its seq"(
    api
  ) {
    for (const body of [
      write(4, [["a", 2]]),
      write(99, [
        ["a", 2],
        ["b", 97],
      ]),
    ]) {
      for (const reply of [await api.update(CODE, body, TOKEN), await api.create(body, TOKEN)])
        assert.deepEqual(
          [reply.status, reply.body.match, reply.body.state],
          [412, "log 5", ["a", 3]]
        );
    }
    assert.equal((await api.read(CODE)).body.seq, 5);
  },

  async "one that has is stored"(api) {
    assert.equal(
      (
        await api.update(
          CODE,
          write(6, [
            ["a", 3],
            ["b", 1],
          ]),
          TOKEN
        )
      ).stored,
      true
    );
    assert.deepEqual((await api.check(CODE, TOKEN)).body, { seq: 6, state: ["b", 1] });
  },

  async "a plain snapshot still goes by its seq, and leaves no stale log"(api) {
    assert.equal((await api.update(CODE, snapshotAt(7), TOKEN)).stored, true);
    const { status, body } = await api.update(CODE, write(6, [["a", 4]]), TOKEN);
    assert.deepEqual([status, Object.keys(body)], [412, ["error"]]);
  },

  async "only the secret puts a record under its publisherId, on a free code or a taken one"(api) {
    for (const code of ["ZZZZZZ", CODE]) {
      const invented = snapshotAt(9, { code, result: "Invented" });
      for (const scorer of [undefined, { secret: invented.publisherId }])
        assert.equal(await statusOf(api.create({ ...invented, scorer }, OTHER_TOKEN)), 403);
    }
    assert.equal(await statusOf(api.create(write(9, [["a", 9]], { code: "ZZZZZZ" }), TOKEN)), 201);
  },

  async "a second scorer who puts it back is refused, and not told to take a new code"(api) {
    assert.equal(await statusOf(api.create(write(9, [["a", 9]]), OTHER_TOKEN)), 403);
  },

  async "a replaced token gets the log that it last wrote, until the match is deleted"(api) {
    await api.offer(CODE, { snapshot: snapshotAt(6), key: KEY, match: "log 6" }, TOKEN);
    await api.takeOver(CODE, { publishToken: OTHER_TOKEN }, KEY);
    await api.update(CODE, write(7, [["b", 1]]), OTHER_TOKEN);
    assert.equal((await api.check(CODE, TOKEN)).body.match, "log 6");
    await api.remove(CODE, OTHER_TOKEN);
    assert.equal((await api.check(CODE, TOKEN)).body.match, undefined);
  },

  async "a malformed scorer's part is refused with its cause"(api) {
    for (const [scorer, cause] of [
      [null, /^scorer:/],
      [{ history: [] }, /^scorer\.history/],
      [{ history: [["a"]] }, /^scorer\.history/],
      [{ match: {} }, /^scorer\.match/],
    ]) {
      const { status, body } = await api.update(CODE, { ...snapshotAt(6), scorer }, TOKEN);
      assert.equal(status, 400);
      assert.match(body.error, cause);
    }
  },
};

for (const [name, start] of [
  ["histories on the server", serveFor],
  ["histories on the stand-in", createStandIn],
]) {
  describe(name, () => {
    for (const [claim, check] of Object.entries(CONTRACT)) {
      test(claim, async (t) => {
        const { api } = await start(t);
        await api.create(write(5, [["a", 3]]), TOKEN);
        await check(api);
      });
    }
  });
}

test("no file holds the secret, or the log of a deleted match", async (t) => {
  const { api, dataDir } = await serveFor(t);
  const held = () => [SECRET, "log 5"].filter((text) => onDisk(dataDir).includes(text));
  await api.create(write(5, [["a", 3]]), TOKEN);
  assert.deepEqual(held(), ["log 5"]);
  await api.remove(CODE, TOKEN);
  assert.deepEqual(held(), []);
});
