// A shared series' rules, held against both the real server and the tests' stand-in.
import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { SNAPSHOT, codeNumber, onDisk, serveFor, until, watch } from "../testing/liveServer.js";
import { createStandIn } from "../testing/standIn.js";

const SERIES = "SERES2";
const [ORGANISER, KEY, NEXT_KEY, SCORER, STRANGER] = [..."okns7"].map((each) => each.repeat(32));
const DAY = 86_400_000;
const FIRST = codeNumber(1);

const plan = (seq, series) => ({
  ...{ matchId: "cup", code: SERIES, seq, publisherId: "organiser", plan: { name: "Diwali Cup" } },
  scorer: { history: [["o", seq]], series: { key: KEY, link: 1, takenOut: [], ...series } },
});

/** The write of match number `n`. */
const ball = (n, seq, member, fields) => ({
  ...{ ...SNAPSHOT, matchId: `match ${n}`, code: codeNumber(n), seq },
  scorer: {
    history: [
      [`made ${n}`, 1],
      ["s", seq],
    ],
    match: `log ${seq}`,
    member: {
      ...{ series: SERIES, key: KEY, digest: { teams: "Lions v Tigers", runs: seq } },
      ...{ ended: false, hasBall: true, isSpare: false, ...member },
    },
  },
  ...fields,
});

const statusOf = async (reply) => (await reply).status;
const rowsOf = async (api) => (await api.read(SERIES)).body.rows;
const take = (api, key, publishToken = STRANGER) => api.takeOver(FIRST, { publishToken }, key);

const CONTRACT = {
  async "a viewer gets the plan and the rows, and no log, key or figures"(api) {
    await api.update(FIRST, ball(1, 2, { ended: true, figures: ["Ravi"] }), SCORER);
    const { body } = await api.read(SERIES);
    assert.deepEqual([body.kind, body.series.plan.name], ["series", "Diwali Cup"]);
    assert.deepEqual(body.rows[0].digest, { teams: "Lions v Tigers", runs: 2 });
    assert.doesNotMatch(JSON.stringify(body), RegExp(`log|made|Ravi|${KEY}`));
    const [{ rev, places }] = (await api.figures(SERIES, 0)).body;
    assert.deepEqual([places, (await api.figures(SERIES, rev)).body], [["Ravi"], []]);
  },

  async "a viewer's code gives no right"(api) {
    for (const key of [SERIES, FIRST, "organiser", STRANGER]) {
      const replies = [api.readOffer(FIRST, key), api.readOffer(SERIES, key), take(api, key)];
      replies.push(api.members(SERIES, key));
      assert.deepEqual(await Promise.all(replies.map(statusOf)), [404, 404, 404, 404]);
    }
    const { status, body } = await api.create(ball(2, 1, { key: STRANGER }), STRANGER);
    assert.deepEqual([status, body.membership], [422, "oldLink"]);
  },

  async "the scorers' key neither writes the plan nor gets the organiser's rights"(api) {
    const replies = [
      api.update(SERIES, plan(2), KEY),
      api.remove(SERIES, KEY),
      api.remove(FIRST, KEY),
      api.members(SERIES, KEY),
      api.takeOver(SERIES, { publishToken: STRANGER }, KEY),
    ];
    assert.deepEqual(await Promise.all(replies.map(statusOf)), [403, 403, 403, 404, 404]);
    assert.deepEqual((await api.readOffer(SERIES, KEY)).body, { role: "scorer", link: 1 });
  },

  async "a stale plan is refused, and an old link does not come back with a later one"(api) {
    await api.update(SERIES, plan(3, { key: NEXT_KEY, link: 2 }), ORGANISER);
    assert.equal(await statusOf(api.update(SERIES, { ...plan(2), seq: 9 }, ORGANISER)), 412);
    await api.update(SERIES, plan(4), ORGANISER);
    assert.deepEqual(
      [await statusOf(take(api, KEY)), await statusOf(take(api, NEXT_KEY))],
      [404, 200]
    );
  },

  async "a ball sends a viewer only what changed in its row"(api) {
    const { socket, messages } = await watch(api, SERIES);
    await api.update(FIRST, ball(1, 2), SCORER);
    await until(() => messages.length === 2);
    socket.close();
    const [{ data }, { type, after, settled, row }] = messages;
    assert.deepEqual(
      [type, after, settled, row.digest],
      ["row", data.seq, data.settled, { runs: 2 }]
    );
  },

  async "one match has one row, whoever else claims its id"(api) {
    await api.create(ball(2, 1, { isSpare: true }), ORGANISER);
    for (const matchId of ["match 1", "match 2"]) {
      const { status, body } = await api.create(ball(3, 9, {}, { matchId }), STRANGER);
      assert.deepEqual([status, body.membership, body.match], [422, "duplicate", undefined]);
    }
  },

  async "a row that is too long or too deep is refused, and spoils no other"(api) {
    const deep = [...Array(8)].reduce((inner) => ({ inner }), {});
    for (const digest of [deep, { long: "x".repeat(5000) }, []]) {
      const { status, body } = await api.update(FIRST, ball(1, 2, { digest }), SCORER);
      assert.equal(status, 400);
      assert.match(body.error, /^scorer\.member\.digest/);
    }
    assert.equal((await rowsOf(api))[0].digest.runs, 1);
  },

  async "however often a match is taken over, the organiser can get its log as it was"(api) {
    const statuses = [];
    for (let turn = 1; turn <= 10; turn++) {
      const token = String(turn).padStart(32, "x");
      statuses.push(await statusOf(take(api, KEY, token)));
      await api.update(FIRST, ball(1, turn + 1, { hasBall: false }), token);
    }
    assert.deepEqual(statuses, [...Array(8).fill(200), 409, 409]);
    const last = "8".padStart(32, "x");
    assert.equal(await statusOf(api.update(FIRST, ball(1, 2 ** 52), last)), 400);
    await api.remove(FIRST, last);
    assert.deepEqual((await take(api, ORGANISER)).body.kept[0], { link: 1, log: "log 1" });
  },

  async "a match that is taken out is erased, and cannot come back"(api) {
    await api.update(SERIES, plan(2, { takenOut: ["match 1"] }), ORGANISER);
    assert.equal(await statusOf(api.update(FIRST, ball(1, 2), SCORER)), 410);
    const { body } = await api.create(ball(2, 1, {}, { matchId: "match 1" }), SCORER);
    assert.deepEqual([body.membership, await rowsOf(api)], ["takenOut", []]);
  },
};

async function withSeries(server) {
  await server.api.create(plan(1), ORGANISER);
  await server.api.create(ball(1, 1), SCORER);
  return server;
}

for (const [name, start] of [
  ["a series on the server", serveFor],
  ["a series on the stand-in", createStandIn],
]) {
  describe(name, () => {
    for (const [claim, check] of Object.entries(CONTRACT)) {
      test(claim, async (t) => check((await withSeries(await start(t))).api));
    }
  });
}

test("no file holds a key, and none a name once the series is stopped", async (t) => {
  const { api, dataDir } = await withSeries(await serveFor(t));
  await take(api, KEY);
  await api.update(FIRST, ball(1, 2, { ended: true, figures: ["Ravi"] }), STRANGER);
  const names = ["Diwali", "Lions v", "Ravi", "Park Rangers", "log 1"];
  const held = () => [KEY, ORGANISER, ...names].filter((text) => onDisk(dataDir).includes(text));
  assert.deepEqual(held(), names);
  await api.remove(SERIES, ORGANISER);
  assert.deepEqual(held(), []);
  assert.equal((await api.create(ball(2, 1), SCORER)).body.membership, "stopped");
});

test("one address can share a whole series of 300 matches, and no more", async (t) => {
  const { api } = await withSeries(await serveFor(t, { createLimit: 2 }));
  for (let n = 2; n <= 300; n++) assert.equal(await statusOf(api.create(ball(n, 1), SCORER)), 201);
  assert.equal((await api.create(ball(301, 1), SCORER)).body.membership, "full");
  assert.equal((await rowsOf(api)).length, 300);
});

test("asking to join a series with a wrong key counts as a guess at its code", async (t) => {
  const { api } = await withSeries(await serveFor(t, { guessLimit: 2 }));
  const join = (n) => statusOf(api.create(ball(n, 1, { series: codeNumber(n + 100) }), SCORER));
  assert.deepEqual([await join(2), await join(3), await join(4)], [201, 201, 429]);
  assert.equal(await statusOf(api.update(FIRST, ball(1, 2), SCORER)), 200);
});

test("a series and its matches last 400 days from the last write to any of them", async (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
  const { api, records, dataDir } = await withSeries(await serveFor(t));
  t.mock.timers.tick(399 * DAY);
  records.sweep();
  assert.equal(await statusOf(api.create(ball(2, 1), SCORER)), 201);
  t.mock.timers.tick(399 * DAY);
  assert.deepEqual([records.sweep(), await statusOf(api.read(FIRST))], [0, 200]);
  t.mock.timers.tick(DAY);
  assert.deepEqual([records.sweep(), await statusOf(api.read(SERIES))], [3, 404]);
  assert.ok(!onDisk(dataDir).includes("Lions v"));
});
