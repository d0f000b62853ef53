import AsyncStorage from "@react-native-async-storage/async-storage";
import { digestOf } from "../../../core/digest/digest.js";
import { writeMatch } from "../../../core/record/matchText.js";
import { breakStorage, healStorage, kill, launch, wait } from "../../../testing/app/phone.js";
import { generatedSeries } from "../../../testing/generatedSeries.js";

const store = (matches) =>
  Promise.all(matches.map((match) => AsyncStorage.setItem(`match:${match.id}`, writeMatch(match))));
const pagesWritten = () =>
  AsyncStorage.setItem.mock.calls.map(([key]) => key).filter((key) => key.startsWith("digests:"));
const runsIn = ({ digests }) => digests.map(({ innings }) => innings[0]?.runs);

async function loaded({ digests }) {
  const [state] = await Promise.all([digests.load(), wait(1000)]);
  return state;
}

function relaunch() {
  kill();
  jest.clearAllMocks();
  return launch();
}

/** A phone with one match of 4 runs, whose digest is stored. */
async function phoneWithMatch() {
  const phone = await launch();
  const id = phone.create();
  phone.enter(id, "start, 4");
  await wait();
  await loaded(phone);
  return { phone, id };
}

test("digests are made once, kept in pages, and come back as they were", async () => {
  const matches = generatedSeries({ count: 101, overs: 2 });
  await store(matches);
  await AsyncStorage.setItem("series-index", "{}");
  expect((await loaded(await launch())).digests).toMatchObject(matches.map(digestOf));
  expect(await AsyncStorage.getItem("series-index")).toBeNull();

  const phone = await relaunch();
  expect((await loaded(phone)).digests).toMatchObject(matches.map(digestOf));
  expect(pagesWritten()).toEqual([]);
  phone.create();
  await wait();
  await loaded(phone);
  expect(pagesWritten()).toEqual(["digests:1"]);
});

test("a 20-over match's digest takes about a kilobyte", async () => {
  await store(generatedSeries({ count: 20, overs: 20 }));
  await loaded(await launch());
  expect((await AsyncStorage.getItem("digests:0")).length / 20).toBeLessThan(1400);
});

test("scoring touches no digest, and what was scored counts at the first look", async () => {
  const { phone, id } = await phoneWithMatch();
  jest.clearAllMocks();
  phone.enter(id, "6");
  await wait();
  expect(pagesWritten()).toEqual([]);
  expect(phone.digests.view.getState()).toMatchObject({ status: "ready" });
  expect(runsIn(phone.digests.view.getState())).toEqual([10]);
});

test("a digest that the app had no time to store again is never called ready", async () => {
  const { phone, id } = await phoneWithMatch();
  phone.enter(id, "6");
  await wait();
  const { view } = (await relaunch()).digests;
  const seen = [];
  view.subscribe(() => seen.push(`${view.getState().status} ${runsIn(view.getState())}`));
  await wait();
  expect([...new Set(seen)]).toEqual(["checking 4", "ready 10"]);
});

test.each([
  ["a changed digit", (text) => text.replace('["A",4,', '["A",5,')],
  ["half its text", (text) => text.slice(0, text.length / 2)],
  ["another version", (text) => text.replace(/^\d+/, "0")],
  ["no text", () => ""],
])("a page with %s is made again", async (_name, damage) => {
  await phoneWithMatch();
  const whole = await AsyncStorage.getItem("digests:0");
  expect(damage(whole)).not.toBe(whole);
  await AsyncStorage.setItem("digests:0", damage(whole));
  expect(runsIn(await loaded(await relaunch()))).toEqual([4]);
  expect(await AsyncStorage.getItem("digests:0")).toBe(whole);
});

test("a ball that cannot be saved counts until the app closes, and not after", async () => {
  const { phone, id } = await phoneWithMatch();
  breakStorage("setItem", (works, key, text) =>
    key.startsWith("match:") ? Promise.reject(new Error("full")) : works(key, text)
  );
  phone.enter(id, "6");
  expect(runsIn(await loaded(phone))).toEqual([10]);
  healStorage();
  expect(runsIn(await loaded(await relaunch()))).toEqual([4]);
});

test("with no room for the cache, the digests are still right", async () => {
  await store(generatedSeries({ count: 2, overs: 1 }));
  breakStorage("setItem");
  expect(await loaded(await launch())).toMatchObject({ status: "ready", digests: [{}, {}] });
});

test("another tab's ball reaches a screen that is watching", async () => {
  const { phone, id } = await phoneWithMatch();
  phone.digests.view.subscribe(() => {});
  const otherTab = await launch();
  await otherTab.open(id);
  otherTab.enter(id, "1");
  await wait();
  phone.matches.otherTabWrote(`match:${id}`);
  await wait();
  expect(runsIn(phone.digests.view.getState())).toEqual([5]);
});

test("a deleted match leaves nothing in the cache, and a damaged one is named", async () => {
  const { phone, id } = await phoneWithMatch();
  await phone.matches.remove(id);
  expect((await loaded(phone)).digests).toEqual([]);
  expect(await AsyncStorage.getItem("digests:0")).toBeNull();
  await AsyncStorage.setItem("match:broken", "{");
  expect(await loaded(await relaunch())).toMatchObject({ status: "ready", unreadable: ["broken"] });
});

test("a read that fails says so, and can be tried again", async () => {
  await phoneWithMatch();
  const phone = await relaunch();
  breakStorage("getItem");
  expect((await loaded(phone)).status).toBe("failed");
  healStorage();
  expect(runsIn(await loaded(phone))).toEqual([4]);
});
