import AsyncStorage from "@react-native-async-storage/async-storage";
import { awaited } from "../../../core/cricket/index.js";
import { writeFeed } from "../../../core/live/feed.js";
import { setAppState } from "../../../testing/app/appState.js";
import { disk } from "../../../testing/app/asyncStorage.js";
import { breakStorage, healStorage, kill, launch, wait } from "../../../testing/app/phone.js";
import { openDeviceStorage } from "./deviceStorage.js";

const WHOLE_MATCH =
  "start A1 A2 B1, 1, nb+4, 0, wd+1, 0 caught, batter A3, swap, 2lb, edit 6 4, 4, 1 runout A3 keepers-end, " +
  "batter A4, bowler B2, retire A4 hurt, batter A5, 6, undo, end, start B1 B2 A1, 6, 6, 6, reopen, finish";

async function relaunched(id) {
  const phone = await launch();
  await phone.open(id);
  return phone;
}
const feedOf = (phone, id) =>
  writeFeed(phone.boardOf(id).innings[0].overByOver).feed.flat().join(", ");

test("a restart after every entry resumes at the same state and prompt", async () => {
  let phone = await launch();
  const id = phone.create({ mode: "detailed" });
  for (const text of WHOLE_MATCH.split(", ")) {
    expect(phone.enter(id, text)[0].refusal).toBeUndefined();
    await wait();
    const { match } = phone.viewOf(id);
    phone = await relaunched(id);
    expect(phone.viewOf(id).match).toEqual(match);
    expect(awaited(phone.viewOf(id).match)).toBe(awaited(match));
  }
  expect(phone.boardOf(id).result).toBe("Team B won by 4 wickets");
});

test("slow writes land in order", async () => {
  const phone = await launch();
  const id = phone.create();
  const landed = [];
  let delay = 900;
  breakStorage("setItem", async (write, key, text) => {
    await new Promise((resolve) => setTimeout(resolve, (delay = Math.max(delay - 200, 0))));
    if (key.startsWith("match:")) landed.push(JSON.parse(text).device.seq);
    return write(key, text);
  });
  for (const text of ["start", "1", "2", "3", "4", "6"]) {
    phone.enter(id, text);
    await wait(400);
  }
  await wait(5000);
  expect(landed.length).toBeGreaterThan(2);
  expect(landed).toEqual([...landed].sort((a, b) => a - b));
  expect(feedOf(await relaunched(id), id)).toBe("1, 2, 3, 4, 6");
});

test.each(["setItem", "getItem"])(
  "while %s fails the match is kept, flagged and retried",
  async (call) => {
    const phone = await launch();
    breakStorage(call);
    const id = phone.create();
    phone.enter(id, "start, 4, 6");
    await wait(20_000);
    await phone.matches.refresh();
    expect(phone.matches.view.getState().ids).toEqual([id]);
    expect(phone.viewOf(id).unsaved).toBe(true);

    healStorage();
    await wait(5000);
    expect(phone.viewOf(id).unsaved).toBe(false);
    expect(feedOf(await relaunched(id), id)).toBe("4, 6");
  }
);

test("a write that lands but reports failure records no ball twice", async () => {
  const phone = await launch();
  const id = phone.create();
  phone.enter(id, "start");
  await wait();
  breakStorage("setItem", async (write, key, text) => {
    await write(key, text);
    if (key.startsWith("match:")) throw new Error("I/O error");
  });
  phone.enter(id, "4");
  await wait();
  phone.enter(id, "6");
  await wait();
  healStorage();
  await wait(5000);
  expect(feedOf(await relaunched(id), id)).toBe("4, 6");
  expect(phone.viewOf(id).clash).toBeNull();
});

test("unreadable matches are left as they are, and the others open", async () => {
  const first = await launch();
  const id = first.create();
  await wait();
  const unreadable = [
    ["match:damaged", '{"format":1,"entr'],
    ["match:newer", '{"format":99}'],
  ];
  for (const [key, text] of unreadable) await AsyncStorage.setItem(key, text);

  const phone = await launch();
  const statuses = [];
  for (const each of phone.matches.view.getState().ids)
    statuses.push((await phone.open(each)).status);
  expect(statuses).toEqual(["newer", "damaged", "ready"]);
  [id, "damaged", "newer"].forEach((each) => phone.enter(each, "start"));
  await wait();
  for (const [key, text] of unreadable) expect(await AsyncStorage.getItem(key)).toBe(text);
});

test("a failed read is not taken for an empty store", async () => {
  const first = await launch();
  const id = first.create();
  first.enter(id, "start, 4");
  await first.settings.change({ defaultOvers: 7 });
  await wait();
  const { deviceId } = first.settings.view.getState();

  ["getItem", "getAllKeys"].forEach((call) => breakStorage(call));
  AsyncStorage.setItem.mockClear();
  const phone = await relaunched(id);
  await phone.settings.change({ theme: "dark" });
  expect([phone.matches.view.getState().status, phone.viewOf(id).status]).toEqual([
    "failed",
    "failed",
  ]);
  expect(phone.settings.view.getState().unsaved).toBe(true);
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();

  healStorage();
  await Promise.all([phone.matches.open(id).sync(), phone.settings.sync()]);
  expect(feedOf(phone, id)).toBe("4");
  expect((await launch()).settings.view.getState()).toMatchObject({
    deviceId,
    defaultOvers: 7,
    theme: "dark",
  });
});

describe("with the disk full", () => {
  // iOS keeps a short text in its index of keys, and a long one in a file of its own.
  test.each([
    ["short", 1],
    ["long", 200],
  ])("a %s match says Not saved until it is on the disk", async (_name, wides) => {
    const phone = await launch();
    const id = phone.create();
    phone.enter(id, `start${", wd".repeat(wides)}`);
    await wait();
    disk.room = 0;
    phone.enter(id, "4, 6");
    await wait(30_000);
    expect(phone.viewOf(id).unsaved).toBe(true);

    disk.room = Infinity;
    await wait(5000);
    expect(phone.viewOf(id)).toMatchObject({ unsaved: false, clash: null });
    kill();
    expect((await relaunched(id)).boardOf(id).innings[0].runs).toBe(wides + 10);
  });

  test("a text that outgrows iOS's index just as room runs out is saved by the retry", async () => {
    const storage = openDeviceStorage();
    const long = "x".repeat(2000);
    await storage.write("key", "short");
    disk.room = 1;
    await storage.write("key", long).catch(() => {});
    disk.room = Infinity;
    await storage.write("key", long);
    kill();
    expect(await AsyncStorage.getItem("key")).toBe(long);
  });

  test.each([
    ["deleting a match", (phone, old) => phone.matches.remove(old)],
    ["coming back from another app", () => setAppState("active")],
    ["leaving the app", () => setAppState("background")],
  ])("%s saves balls and settings at once if there is room", async (_name, makeRoom) => {
    const phone = await launch();
    const [old, id] = [phone.create(), phone.create()];
    await wait();
    disk.room = 0;
    phone.enter(id, "start, 4");
    phone.settings.change({ theme: "dark" });
    await wait(30_000);
    disk.room = Infinity;
    await makeRoom(phone, old);
    await wait(0);
    kill();
    const next = await relaunched(id);
    expect([feedOf(next, id), next.settings.view.getState().theme]).toEqual(["4", "dark"]);
  });

  test("the settings are retried", async () => {
    const phone = await launch();
    disk.room = 0;
    await phone.settings.change({ defaultOvers: 7 });
    expect(phone.settings.view.getState().unsaved).toBe(true);
    disk.room = Infinity;
    await wait(5000);
    kill();
    expect((await launch()).settings.view.getState().defaultOvers).toBe(7);
  });
});

test("a ball tapped as the phone locks is saved", async () => {
  const phone = await launch();
  const id = phone.create();
  phone.enter(id, "start, 4");
  setAppState("background");
  await wait();
  phone.enter(id, "6");
  await wait();
  kill();
  expect(feedOf(await relaunched(id), id)).toBe("4, 6");
});

describe("two tabs that have not heard of each other's writes", () => {
  async function twoTabs(setup) {
    const one = await launch();
    const id = one.create(setup);
    one.enter(id, "start, 1");
    await wait();
    return { id, one, two: await relaunched(id) };
  }

  test("keep both tabs' balls, and say so", async () => {
    const { id, one, two } = await twoTabs();
    one.enter(id, "4");
    await wait();
    two.enter(id, "6");
    await wait();
    expect(feedOf(await relaunched(id), id)).toBe("1, 4, 6");
    expect(two.viewOf(id).clash).toEqual({ lost: [] });
  });

  test.each([
    ["an Undo of a ball it never saw", "4", "undo", "1, 4"],
    ["a ball after the innings ended", "end", "6", "1"],
  ])("name what no longer fits: %s", async (_name, first, second, feed) => {
    const { id, one, two } = await twoTabs();
    one.enter(id, first);
    await wait();
    two.enter(id, second);
    await wait();
    expect(feedOf(two, id)).toBe(feed);
    expect(two.viewOf(id).clash.lost).toHaveLength(1);
  });
});
