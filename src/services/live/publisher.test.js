import AsyncStorage from "@react-native-async-storage/async-storage";
import { snapshotOf } from "../../../core/live/snapshot.js";
import { breakStorage, healStorage, launch, wait } from "../../../testing/app/phone.js";
import { createStandIn } from "../../../testing/standIn.js";

const RETRY_MS = 6000;

async function scoring(faults) {
  const server = createStandIn();
  Object.assign(server.faults, faults);
  const phone = await launch(server.api);
  const id = phone.create();
  const match = () => phone.viewOf(id).match;
  async function enter(script) {
    phone.enter(id, script);
    await wait();
  }
  const published = () => server.snapshotAt(match().code);
  const status = () => phone.publisher.view.getState()[id];
  return { server, phone, id, match, enter, published, status };
}
const queueKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => /^(unsent|deleted):/.test(key));

test("every change is published, with a rising seq", async () => {
  const { server, match, enter, published, status } = await scoring();
  const script = [
    "start",
    "4",
    "1",
    "undo",
    "edit 1 6",
    "end",
    "start",
    "end",
    "reopen",
    "abandon",
  ];
  for (const text of script) {
    await enter(text);
    expect(published()).toEqual(snapshotOf(match()));
  }
  expect(server.calls).toEqual(["create", ...script.slice(1).map(() => "update")]);
  expect([status(), await queueKeys()]).toEqual(["active", []]);
});

test("only the latest snapshot is sent on reconnect", async () => {
  const { server, enter, published, status } = await scoring();
  await enter("start");
  server.faults.offline = true;
  for (const text of ["1", "2", "3"]) await enter(text);
  await wait(60_000);
  expect(status()).toBe("offline");
  expect(server.calls.length).toBeLessThan(30);

  server.faults.offline = false;
  server.calls.length = 0;
  await wait(RETRY_MS);
  expect([server.calls, published().innings[0].feed]).toEqual([["update"], [["1", "2", "3"]]]);
});

test("a lost reply to the first POST keeps the code", async () => {
  const { server, match, enter, status } = await scoring({ loseReplies: true });
  const { code } = match();
  await enter("start");
  server.faults.loseReplies = false;
  await wait(RETRY_MS);
  expect([match().code, [...server.records.keys()], status()]).toEqual([code, [code], "active"]);
});

test("a true collision makes a new code", async () => {
  const { server, match, enter, published } = await scoring();
  const { code } = match();
  await server.api.create({ ...snapshotOf(match()), publisherId: "a stranger" });
  await enter("start, 4");
  expect(match().code).not.toBe(code);
  expect([published().innings[0].runs, server.snapshotAt(code).publisherId]).toEqual([
    4,
    "a stranger",
  ]);
});

test("a record that the server lost is posted again under the same code", async () => {
  const { server, match, enter, published } = await scoring();
  await enter("start");
  const { code } = match();
  server.records.clear();
  await enter("6");
  expect(published()).toMatchObject({ code, innings: [{ runs: 6 }] });
});

test.each([401, 403, 410])(
  "a %i stops publishing until a new code is taken",
  async (refuseWith) => {
    const { server, phone, match, enter, published } = await scoring({ refuseWith });
    await enter("start");
    server.faults.refuseWith = null;
    await enter("4");
    await wait(60_000);
    expect([match().publishRefused, server.calls]).toEqual([true, ["create"]]);

    phone.publisher.changeCode(match());
    await wait();
    expect(published().innings[0].runs).toBe(4);
  }
);

test.each([429, 500])("a %i is retried", async (refuseWith) => {
  const { server, enter, status } = await scoring({ refuseWith });
  await enter("start");
  expect(status()).toBe("busy");
  server.faults.refuseWith = null;
  await wait(RETRY_MS);
  expect(status()).toBe("active");
});

test("a hanging server delays neither a ball nor its saving", async () => {
  const { id, enter, published } = await scoring({ delayMs: 7000 });
  for (const text of ["start", "4", "6"]) await enter(text);
  expect(JSON.parse(await AsyncStorage.getItem(`match:${id}`)).entries).toHaveLength(3);
  await wait(15_000);
  expect(published().innings[0].runs).toBe(10);
});

test("a ball is not published before it is saved", async () => {
  const { phone, id, enter, published } = await scoring();
  await enter("start");
  breakStorage("setItem");
  await enter("4");
  phone.publisher.request(id);
  await wait(RETRY_MS);
  expect(published().innings[0].runs).toBe(0);
  healStorage();
  await wait(RETRY_MS);
  expect(published().innings[0].runs).toBe(4);
});

test("three matches scored offline, one deleted, all come right after a restart", async () => {
  const { server, phone, id: doomed, enter, match } = await scoring();
  await enter("start");
  const { code } = match();
  server.faults.offline = true;
  const kept = [phone.create(), phone.create()];
  kept.forEach((id, index) => phone.enter(id, `start, ${index + 1}`));
  await enter("6");
  await phone.matches.remove(doomed);
  await wait();
  phone.quit();

  await launch(server.api);
  server.faults.offline = false;
  await wait(RETRY_MS);
  kept.forEach((id) => {
    const snapshot = snapshotOf(phone.viewOf(id).match);
    expect(server.snapshotAt(snapshot.code)).toEqual(snapshot);
  });
  expect(server.records.get(code).deleted).toBe(true);
  expect(await queueKeys()).toEqual([]);
});

test("a match deleted while its first POST is under way is deleted on the server too", async () => {
  const { server, phone, id, enter, match } = await scoring({ delayMs: 1000 });
  await enter("start");
  const { code } = match();
  await phone.matches.remove(id);
  await wait(RETRY_MS);
  expect(server.records.get(code).deleted).toBe(true);
});
