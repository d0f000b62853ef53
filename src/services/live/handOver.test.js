import { anotherPhone, launch, wait } from "../../../testing/app/phone.js";
import { scoring } from "../../../testing/app/sharing.js";

const CHECK_MS = 15_000;
const ALL_SENT = { unsentBalls: 0, unsentChanges: false };

async function linkFrom(phone, id) {
  phone.handOver.offer(id);
  await wait();
  const { code, handOverKey: key } = phone.viewOf(id).match;
  return { code, key };
}

/** The first phone has a link out at 5/0, and a connection of its own that can be cut. */
async function offered() {
  const { server, phone, id, published } = await scoring();
  phone.quit();
  const signal = { lost: false };
  const api = new Proxy(server.api, {
    get: (calls, name) => (signal.lost ? () => Promise.reject(new Error("Offline")) : calls[name]),
  });
  const first = await launch(api);
  await first.open(id);
  first.enter(id, "4");
  const link = await linkFrom(first, id);
  first.enter(id, "1");
  await wait();
  const second = await anotherPhone(server.api);
  return { server, first, second, signal, id, link, runs: () => published().innings[0].runs };
}

test("the second phone gets the whole log, the code and none of the first one's secrets", async () => {
  const { server, first, second, id, link, runs } = await offered();
  const { entries, code, publisherId, publishToken } = first.viewOf(id).match;
  expect(server.records.get(code).offeredMatch).not.toMatch(RegExp(`${publishToken}|${link.key}`));
  expect(await second.handOver.takeOver(link)).toEqual({ id });
  expect(second.viewOf(id).match).toMatchObject({ entries, code, publisherId, handOverKey: null });
  second.enter(id, "edit 1 6, 2");
  await wait(CHECK_MS);
  expect([runs(), first.viewOf(id).match.moved]).toEqual([9, ALL_SENT]);
  expect(first.enter(id, "4")[0].refusal.code).toBe("scoring-moved");
});

test.each([
  ["6, wd, 2", 3],
  ["6, 2, undo", 1],
  ["undo, undo, 6", 1],
  ["edit 1 6", 0],
])("after %s offline, the first phone counts %i unsent", async (script, unsentBalls) => {
  const { first, second, signal, id, link, runs } = await offered();
  signal.lost = true;
  first.enter(id, script);
  const { entries } = first.viewOf(id).match;
  await second.handOver.takeOver(link);
  signal.lost = false;
  await wait(CHECK_MS);
  expect(first.viewOf(id).match).toMatchObject({ entries, moved: { unsentBalls } });
  expect(runs()).toBe(5);
});

test.each([
  ["Withdraw", (phone, id) => phone.handOver.withdraw(id)],
  ["Stop sharing", (phone, id) => phone.publisher.stopSharing(id)],
])("%s that reaches the server too late learns of the move", async (_name, end) => {
  const { first, second, signal, id, link, runs } = await offered();
  signal.lost = true;
  end(first, id);
  first.enter(id, "6");
  await second.handOver.takeOver(link);
  signal.lost = false;
  await wait(CHECK_MS);
  expect([first.viewOf(id).match.moved, runs()]).toEqual([
    { unsentBalls: 1, unsentChanges: true },
    5,
  ]);
});

test.each([0, CHECK_MS])("deleting the first copy %i ms later erases nothing", async (ms) => {
  const { first, second, id, link, runs } = await offered();
  await second.handOver.takeOver(link);
  await wait(ms);
  await first.matches.remove(id);
  await wait(CHECK_MS);
  expect([runs(), await first.storage.namesUnder("channels:")]).toEqual([5, []]);
});

test("a hand back to a phone that never heard of the move keeps its unsent balls apart", async () => {
  const { first, second, signal, id, link, runs } = await offered();
  signal.lost = true;
  first.enter(id, "6, 6");
  await second.handOver.takeOver(link);
  second.enter(id, "2");
  const back = await linkFrom(second, id);
  signal.lost = false;
  expect((await first.handOver.look(back)).moved.unsentBalls).toBe(2);
  expect(await first.handOver.takeOver(back)).toEqual({ id });
  first.enter(id, "1");
  await wait(CHECK_MS);
  const scores = first.matches.view
    .getState()
    .ids.map((each) => first.boardOf(each).innings[0].runs);
  expect([runs(), scores.sort((a, b) => a - b)]).toEqual([8, [8, 17]]);
  expect([first, second].map((phone) => phone.viewOf(id).match.moved)).toEqual([null, ALL_SENT]);
});

test.each(["edit 1 6", "undo", "end"])("an unsent %s outlasts a hand back", async (script) => {
  const { first, second, signal, id, link } = await offered();
  signal.lost = true;
  first.enter(id, script);
  const { entries } = first.viewOf(id).match;
  await second.handOver.takeOver(link);
  signal.lost = false;
  await wait(CHECK_MS);
  await first.handOver.takeOver(await linkFrom(second, id));
  const copies = first.matches.view.getState().ids.filter((each) => each !== id);
  expect(copies.map((each) => first.viewOf(each).match)).toMatchObject([
    { entries, moved: { unsentBalls: 0, unsentChanges: true } },
  ]);
});

test("a take-over whose reply was lost ends when the link is opened again", async () => {
  const { server, second, id, link } = await offered();
  server.faults.loseReplies = true;
  expect(await second.handOver.takeOver(link)).toEqual({ problem: "unreachable" });
  server.faults.loseReplies = false;
  expect(await (await anotherPhone(server.api)).handOver.look(link)).toEqual({ problem: "used" });
  expect(await second.handOver.look(link)).toEqual({ id });
  second.enter(id, "4");
  await wait();
  expect(await second.handOver.look(link)).toEqual({ id });
  expect(second.boardOf(id).innings[0].runs).toBe(9);
});

test("a link never replaces another match with the same id, or works on its own phone", async () => {
  const { first, second, id, link } = await offered();
  expect(await first.handOver.look(link)).toEqual({ problem: "own" });
  await second.matches.add({ ...first.viewOf(id).match, entries: [] });
  expect((await second.handOver.takeOver(link)).id).toEqual(expect.not.stringMatching(id));
  expect((await second.open(id)).match.entries).toEqual([]);
});

test("a link outlives the server's loss of the record", async () => {
  const { server, second, id, link } = await offered();
  server.records.clear();
  await wait(CHECK_MS);
  expect(await second.handOver.takeOver(link)).toEqual({ id });
});

test("a server with no room for the log still gets the score, and the phone knows", async () => {
  const { server, phone, id, enter, published } = await scoring();
  server.api.offer = async () => ({ status: 507, body: {} });
  const { key } = await linkFrom(phone, id);
  await enter("4");
  expect(published().innings[0].runs).toBe(4);
  expect(phone.publisher.view.getState()[id]).toEqual({ state: "active", refusedKey: key });
});
