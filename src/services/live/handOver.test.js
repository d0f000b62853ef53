import { carriedOn } from "../../../core/live/sharing.js";
import { filingIn } from "../../../core/series/filing.js";
import { finished, newDevice } from "../../../testing/app/devices.js";
import { wait } from "../../../testing/app/phone.js";
import { createStandIn } from "../../../testing/standIn.js";
import { readAction } from "../../../tools/script.js";

const CHECK_MS = 15_000;
const ALL_SENT = { balls: 0, undone: 0, others: false };
const FILING = { type: "series", filing: filingIn({ id: "cup", name: "Cup" }) };
const FINISH = ["end", "start", "2", "end"];

const stateOn = async (device, id) => (await device.match(id)).device;
const unsentOn = async (device, id) => (await stateOn(device, id)).handedOver?.unsent;

/** The first phone has a link out at 5/0. */
async function offered() {
  const server = createStandIn();
  const [first, second] = [await newDevice({ server }), await newDevice({ server })];
  const id = await first.begin("4");
  const link = await first.offer(id);
  await first.play(id, "1");
  const runs = () => server.snapshotAt(link.code).innings[0].runs;
  return { server, first, second, id, link, runs };
}

/** The second phone takes over, while the first does this with no signal. */
async function takenDuring(offline) {
  const world = await offered();
  world.first.signal.lost = true;
  await offline(world);
  await world.second.takeOver(world.link);
  return world;
}

async function reconnect(device) {
  device.signal.lost = false;
  await wait(CHECK_MS);
}

test("the second phone gets the whole log and the code, and no token or key", async () => {
  const { server, first, second, id, link, runs } = await offered();
  const { entries, device } = await first.match(id);
  const { code, publishToken } = device.channel;
  expect(server.records.get(code).log).not.toMatch(RegExp(`${publishToken}|${link.key}`));
  expect(await second.takeOver(link)).toEqual({ id });
  expect(await second.match(id)).toMatchObject({
    entries,
    device: { publisher: device.publisher, channel: { code, handOverKey: null } },
  });
  await second.play(id, "edit 1 6", "2");
  await wait(CHECK_MS);
  expect([runs(), await unsentOn(first, id)]).toEqual([9, ALL_SENT]);
  expect(first.matches.open(id).dispatch(readAction("4")).refusal.code).toBe("scoring-moved");
});

test.each([
  ["6, wd, 2", { balls: 3 }],
  ["6, 2, undo", { balls: 1 }],
  ["undo", { undone: 1 }],
  ["undo, undo, 6", { balls: 1, undone: 2 }],
  ["edit 1 6", { others: true }],
  ["2, remove 1, 3", { balls: 2, others: true }],
  ["6, end", { balls: 1, others: true }],
])("after %s offline, the first phone counts %j unsent", async (script, unsent) => {
  const { first, id, runs } = await takenDuring((at) =>
    at.first.play(at.id, ...script.split(", "))
  );
  const { entries } = await first.match(id);
  await reconnect(first);
  expect([(await first.match(id)).entries, await unsentOn(first, id), runs()]).toEqual([
    entries,
    { ...ALL_SENT, ...unsent },
    5,
  ]);
});

test.each([
  ["Withdraw", (phone, id) => phone.handOver.withdraw(id)],
  ["Stop sharing", (phone, id) => phone.publisher.stopSharing(id)],
])("%s that reaches the server too late learns of the move", async (_name, end) => {
  const { first, id, runs } = await takenDuring((at) => {
    end(at.first, at.id);
    return at.first.play(at.id, "6");
  });
  await reconnect(first);
  expect([await unsentOn(first, id), runs()]).toEqual([{ ...ALL_SENT, balls: 1 }, 5]);
});

test.each([0, CHECK_MS])("deleting the first copy %i ms later erases nothing", async (ms) => {
  const { first, second, id, link, runs } = await offered();
  await second.takeOver(link);
  await wait(ms);
  await finished(first.matches.remove(id));
  await wait(3_600_000);
  expect([runs(), await first.storage.namesUnder("channels:")]).toEqual([5, []]);
});

test("a hand back to a phone with unsent balls goes on from the server's, and keeps them", async () => {
  const { first, second, id, runs } = await takenDuring((at) => at.first.play(at.id, "6", "6"));
  await second.play(id, "2");
  const back = await second.offer(id);
  first.signal.lost = false;
  expect((await first.handOver.look(back)).isRival).toBe(true);
  expect(await first.takeOver(back)).toEqual({ id });
  await first.play(id, "1");
  await wait(CHECK_MS);
  expect([runs(), await first.scores()]).toEqual([8, ["8/0 (0.4) or 17/0 (0.4)"]]);
  expect([await unsentOn(first, id), await unsentOn(second, id)]).toEqual([undefined, ALL_SENT]);
  await first.keep(id, "17/0 (0.4)");
  expect(runs()).toBe(17);
});

test("a hand back from a phone that scored nothing publishes the unsent balls", async () => {
  const { first, second, id, runs } = await takenDuring((at) => at.first.play(at.id, "6"));
  await reconnect(first);
  await first.takeOver(await second.offer(id));
  expect([runs(), await first.scores()]).toEqual([11, ["11/0 (0.3)"]]);
});

test("a take-over whose reply was lost ends when the link is opened again", async () => {
  const { server, second, id, link } = await offered();
  server.faults.loseReplies = true;
  expect(await second.takeOver(link)).toEqual({ problem: "unreachable" });
  server.faults.loseReplies = false;
  expect(await (await newDevice({ server })).handOver.look(link)).toEqual({ problem: "used" });
  expect(await second.handOver.look(link)).toEqual({ id });
  await second.play(id, "4");
  expect([await second.handOver.look(link), await second.scores()]).toEqual([
    { id },
    ["9/0 (0.3)"],
  ]);
});

test("a link does not work on its own phone, and outlives the server's loss of the record", async () => {
  const { server, first, second, id, link } = await offered();
  expect(await first.handOver.look(link)).toEqual({ problem: "own" });
  server.records.clear();
  await wait(CHECK_MS);
  expect(await second.takeOver(link)).toEqual({ id });
});

test("a server with no room for the log still gets the score, and the phone knows", async () => {
  const { server, first, id, link, runs } = await offered();
  server.api.offer = async () => ({ status: 507, body: {} });
  await first.play(id, "4");
  expect(runs()).toBe(9);
  expect(first.publisher.view.getState()[id]).toEqual({ state: "active", refusedKey: link.key });
});

test("an old copy that was abandoned elsewhere erases no finished match", async () => {
  const server = createStandIn();
  const [a, b, c] = [await newDevice({ server }), await newDevice({ server }), await newDevice()];
  const id = await a.begin("4");
  await c.open(await a.save());
  const link = await a.offer(id);
  await b.takeOver(link);
  await b.play(id, ...FINISH);
  const good = await b.save();
  expect(await a.open(good)).toBe("newer");
  await c.play(id, "abandon");
  expect([await a.open(await c.save()), await a.open(good)]).toEqual(["rival", "same"]);
  await b.open(await a.save());
  await wait(CHECK_MS);
  for (const device of [a, b]) expect(await device.scores()).toEqual(["2/0 (0.1) or 4/0 (0.1)"]);
  expect(server.snapshotAt(link.code).result).toBe("Team A won by 2 runs");
});

describe("a result comes home to its series, free to be corrected", () => {
  async function expectHome({ first, second, id }) {
    await second.play(id, ...FINISH);
    expect(await first.open(await finished(second.backup.textOfMatch(id)))).toBe("newer");
    await reconnect(first);
    expect(await first.match(id)).toMatchObject({
      filing: FILING.filing,
      device: { handedOver: null, channel: null },
    });
    await first.play(id, "reopen", "edit 1 6", "finish");
    expect([await first.scores(), await second.scores()]).toEqual([["2/0 (0.1)"], ["2/0 (0.1)"]]);
  }

  test("when the taker already had it as a file", async () => {
    const world = await offered();
    await world.second.open(await world.first.save());
    await world.first.play(world.id, FILING);
    expect(await world.second.takeOver(world.link)).toEqual({ id: world.id });
    await wait(CHECK_MS);
    await expectHome(world);
  });

  test("when the organiser was offline since the hand-over", async () =>
    expectHome(await takenDuring((at) => at.first.play(at.id, FILING))));

  test("when the organiser filed the handed-over copy", async () => {
    const world = await takenDuring(() => {});
    await reconnect(world.first);
    await world.first.play(world.id, FILING);
    await expectHome(world);
  });
});

test("when the other phone dies, the first carries on under a new code", async () => {
  const { server, first, second, id, link, runs } = await takenDuring(() => {});
  await second.play(id, "2");
  second.quit();
  await reconnect(first);
  first.matches.open(id).apply(carriedOn);
  await first.play(id, "6");
  const code = await finished(first.publisher.share(id));
  expect(code).not.toBe(link.code);
  expect([server.snapshotAt(code).innings[0].runs, runs()]).toEqual([11, 7]);
});

test("after a loss the first scorer to publish keeps the code, and the other is stopped", async () => {
  const { server, first, second, id, link, runs } = await takenDuring(() => {});
  await second.play(id, "2");
  server.records.clear();
  await wait(CHECK_MS);
  await reconnect(first);
  expect(runs()).toBe(7);
  expect((await stateOn(first, id)).channel).toMatchObject({ code: link.code, refused: true });
});

test("a server restored to before the hand-over loses the names when the first phone sees it", async () => {
  const { server, first, second, id, link } = await offered();
  const backup = server.records.get(link.code);
  await second.takeOver(link);
  await wait(CHECK_MS);
  server.records.set(link.code, backup);
  await wait(CHECK_MS);
  expect((await stateOn(second, id)).channel.refused).toBe(true);
  await first.restarted();
  expect(JSON.stringify(server.records.get(link.code))).not.toContain("Team A");
});
