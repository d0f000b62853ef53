import AsyncStorage from "@react-native-async-storage/async-storage";
import FORMAT_1 from "../../../core/record/fixtures/format-1.json";
import { breakStorage, healStorage, kill, launch, wait } from "../../../testing/app/phone.js";
import { outboxKeys, scoring } from "../../../testing/app/sharing.js";
import { createStandIn } from "../../../testing/standIn.js";

const CHECK_MS = 15_000;

const publicCodes = ({ records }) =>
  [...records.keys()].filter((code) => !records.get(code).deleted);

const ENDINGS = [
  ["Delete", (phone, id) => phone.matches.remove(id)],
  ["Stop sharing", (phone, id) => phone.publisher.stopSharing(id)],
];

describe.each(ENDINGS)("%s erases the server's record", (_name, end) => {
  test("after a restart, if it was done offline", async () => {
    const { server, phone, id } = await scoring();
    server.faults.offline = true;
    await end(phone, id);
    await wait();
    kill();
    expect(publicCodes(server)).toHaveLength(1);
    server.faults.offline = false;
    await launch(server.api);
    expect([publicCodes(server), await outboxKeys()]).toEqual([[], []]);
  });

  test.each([1000, 30_000])("when the first POST takes %i ms", async (delayMs) => {
    const { server, phone, id } = await scoring({ delayMs });
    server.faults.delayMs = 0;
    await end(phone, id);
    await wait(60_000);
    expect([server.calls, publicCodes(server)]).toEqual([["create", "remove"], []]);
  });

  test("under every code that the match has had", async () => {
    const { server, phone, id, enter } = await scoring();
    server.faults.refuseWith = 401;
    await enter("4");
    phone.publisher.changeCode(id);
    await wait();
    server.faults.refuseWith = null;
    phone.publisher.changeCode(id);
    await wait();
    expect(publicCodes(server)).toHaveLength(2);
    await end(phone, id);
    await wait(CHECK_MS);
    expect([publicCodes(server), await outboxKeys()]).toEqual([[], []]);
  });

  test("at once, on a device that is full", async () => {
    const { server, phone, id } = await scoring();
    breakStorage("setItem");
    await end(phone, id);
    await wait();
    expect(publicCodes(server)).toEqual([]);
    kill();
    await launch(server.api);
    expect(publicCodes(server)).toEqual([]);
  });

  test.each([
    [29, 0],
    [31, 1],
  ])("again, if a restored server shows it %i days later", async (days, left) => {
    const { server, phone, id } = await scoring();
    const backup = new Map(server.records);
    await end(phone, id);
    await wait();
    kill();
    jest.setSystemTime(Date.now() + days * 86_400_000);
    backup.forEach((record, code) => server.records.set(code, record));
    await launch(server.api);
    expect(publicCodes(server)).toHaveLength(left);
  });

  test("and tells viewers, when the server had lost it", async () => {
    const { server, phone, id, channel } = await scoring();
    const { code } = channel();
    server.records.clear();
    await end(phone, id);
    await wait();
    expect(await server.api.read(code)).toMatchObject({ status: 404, body: { deleted: true } });
  });
});

test("a new code erases the old one at once", async () => {
  const { server, phone, id, channel } = await scoring();
  phone.publisher.changeCode(id);
  await wait();
  expect([server.records.size, publicCodes(server)]).toEqual([2, [channel().code]]);
});

test("after Stop sharing the match goes on in private, and can be shared under a new code", async () => {
  const { server, phone, id, enter, published } = await scoring();
  phone.publisher.stopSharing(id);
  await enter("4");
  await enter("6");
  await wait(60_000);
  expect(server.calls).toEqual(["create", "remove"]);
  phone.publisher.share(id);
  await wait();
  expect([server.records.size, published().innings[0].runs]).toEqual([2, 10]);
});

test("a match too damaged to show its code is erased when deleted, and not before", async () => {
  const { server, id } = await scoring();
  kill();
  await AsyncStorage.setItem(`match:${id}`, '{"form');
  await AsyncStorage.setItem(`unsent:${id}`, "1");
  const phone = await launch(server.api);
  expect(publicCodes(server)).toHaveLength(1);
  await phone.matches.remove(id);
  await wait();
  expect([publicCodes(server), await outboxKeys()]).toEqual([[], []]);
});

test("a match deleted offline with storage full is erased after a restart", async () => {
  const { server, phone, id } = await scoring();
  server.faults.offline = true;
  breakStorage("setItem");
  await phone.matches.remove(id);
  await wait();
  kill();
  healStorage();
  server.faults.offline = false;
  const next = await launch(server.api);
  expect([next.matches.view.getState().ids, publicCodes(server)]).toEqual([[], []]);
});

test("of what release 1 published, only a match whose code was shown stays public", async () => {
  const server = createStandIn();
  const { publisherId, publishToken } = FORMAT_1;
  const matchText = (id, code, sharedCode) => JSON.stringify({ ...FORMAT_1, id, code, sharedCode });
  const stored = {
    SHARED: ["match:1", matchText("1", "SHARED", "SHARED")],
    UNSEEN: ["match:2", matchText("2", "UNSEEN", null)],
    DAMAGE: ["match:3", matchText("3", "DAMAGE", "DAMAGE").slice(0, 400)],
    ERASED: ["deleted:4", JSON.stringify({ format: 1, code: "ERASED", publishToken })],
  };
  for (const [code, [key, text]] of Object.entries(stored)) {
    await server.api.create({ matchId: key, code, seq: 1, publisherId }, publishToken);
    await AsyncStorage.setItem(key, text);
  }
  const phone = await launch(server.api);
  expect(publicCodes(server)).toEqual(["SHARED", "DAMAGE"]);
  expect((await phone.open("2")).match.device.channel).toBeNull();
  await phone.matches.remove("3");
  await wait();
  expect([publicCodes(server), await outboxKeys()]).toEqual([["SHARED"], ["channels:1"]]);
});

test("a match that release 1 published unasked is erased though it is scored on at once", async () => {
  const server = createStandIn();
  const { id, code, publisherId, publishToken } = FORMAT_1;
  await server.api.create({ matchId: id, code, seq: 1, publisherId }, publishToken);
  await AsyncStorage.setItem(`match:${id}`, JSON.stringify(FORMAT_1));
  // As when the app is closed before it has been through hundreds of matches.
  breakStorage("getAllKeys");
  const phone = await launch();
  await phone.open(id);
  phone.enter(id, "undo");
  await wait();
  kill();
  healStorage();
  await launch(server.api);
  expect([publicCodes(server), await outboxKeys()]).toEqual([[], []]);
});
