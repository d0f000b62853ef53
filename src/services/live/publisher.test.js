import AsyncStorage from "@react-native-async-storage/async-storage";
import { snapshotOf } from "../../../core/live/snapshotOf.js";
import { setAppState } from "../../../testing/app/appState.js";
import { disk } from "../../../testing/app/asyncStorage.js";
import { kill, launch, wait } from "../../../testing/app/phone.js";
import { outboxKeys, scoring } from "../../../testing/app/sharing.js";
import { createStandIn } from "../../../testing/standIn.js";

const RETRY_MS = 6000;
const MINUTE = 60_000;

const snapshotsSent = ({ calls }) => calls.filter((name) => name !== "check").length;

test("nothing leaves the device until the match is shared", async () => {
  const server = createStandIn();
  const phone = await launch(server.api);
  const [id, deleted] = [phone.create(), phone.create()];
  [id, deleted].forEach((each) => phone.enter(each, "start, 4"));
  await wait(MINUTE);
  await phone.matches.remove(deleted);
  kill();
  const next = await launch(server.api);
  await next.open(id);
  await wait(MINUTE);
  expect([server.calls, await outboxKeys()]).toEqual([[], []]);

  const code = next.publisher.share(id);
  await wait();
  expect([server.snapshotAt(code).innings[0].runs, next.publisher.share(id)]).toEqual([4, code]);
});

test("every change is published, with a rising seq", async () => {
  const { server, id, match, enter, published, status } = await scoring();
  const script = "4, 1, undo, edit 1 6, end, start, end, reopen, abandon".split(", ");
  for (const text of script) {
    await enter(text);
    expect(published()).toEqual(snapshotOf(match()));
  }
  expect(server.calls).toEqual(["create", ...script.map(() => "update")]);
  expect([status(), await outboxKeys()]).toEqual(["active", [`channels:${id}`]]);
});

test("a ball is not published before it is saved", async () => {
  const { phone, id, enter, published } = await scoring();
  disk.room = 0;
  await enter("4");
  phone.publisher.sendAgain(id);
  await wait(RETRY_MS);
  expect(published().innings[0].runs).toBe(0);
  disk.room = Infinity;
  await wait(RETRY_MS);
  expect(published().innings[0].runs).toBe(4);
});

test("a ball tapped as the phone locks is published, and so is one that was waiting", async () => {
  const { server, enter, published } = await scoring();
  server.faults.offline = true;
  await enter("4");
  server.faults.offline = false;
  setAppState("background");
  await wait(0);
  expect(published().innings[0].runs).toBe(4);
  await enter("6");
  expect(published().innings[0].runs).toBe(10);
});

describe("the server's answers", () => {
  test("a lost reply to the first POST keeps the code", async () => {
    const { server, channel, status } = await scoring({ loseReplies: true });
    const { code } = channel();
    server.faults.loseReplies = false;
    await wait(RETRY_MS);
    expect([channel().code, [...server.records.keys()], status()]).toEqual([
      code,
      [code],
      "active",
    ]);
  });

  test("a true collision makes a new code", async () => {
    const { server, match, channel, enter, published } = await scoring({ offline: true });
    const { code } = channel();
    server.faults.offline = false;
    await server.api.create({ ...snapshotOf(match()), publisherId: "a stranger" });
    await enter("4");
    expect(channel().code).not.toBe(code);
    expect(published().innings[0].runs).toBe(4);
    expect(server.records.get(code)).toMatchObject({ publisherId: "a stranger", deleted: false });
  });

  test.each([401, 403, 410])("a %i stops publishing until a new code is taken", async (status) => {
    const { server, phone, id, channel, enter, published } = await scoring({ refuseWith: status });
    server.faults.refuseWith = null;
    await enter("4");
    await wait(MINUTE);
    expect([channel().refused, server.calls]).toEqual([true, ["create"]]);

    phone.publisher.changeCode(id);
    await wait();
    expect(published().innings[0].runs).toBe(4);
  });

  test.each([400, 413])("a %i is reported, and only a new change is sent", async (refuseWith) => {
    const { server, phone, id, enter, status } = await scoring({ refuseWith });
    await wait(10 * MINUTE);
    expect(phone.publisher.view.getState()[id]).toEqual({
      state: "unacceptable",
      cause: "Refused.",
    });
    // What is too large is tried once more, without the log.
    expect(server.calls).toEqual(refuseWith === 413 ? ["create", "create"] : ["create"]);
    server.faults.refuseWith = null;
    await enter("4");
    expect(status()).toBe("active");
  });

  test.each([429, 500])("a %i is retried", async (refuseWith) => {
    const { server, status } = await scoring({ refuseWith });
    expect(status()).toBe("busy");
    server.faults.refuseWith = null;
    await wait(RETRY_MS);
    expect(status()).toBe("active");
  });

  test("Retry-After is obeyed, whatever the scorer does meanwhile", async () => {
    const { server, enter, published } = await scoring({ refuseWith: 429, retryAfterMs: MINUTE });
    server.faults.refuseWith = null;
    await enter("4");
    setAppState("active");
    await wait(MINUTE - 1000);
    expect(server.calls).toEqual(["create"]);
    await wait(1000);
    expect(published().innings[0].runs).toBe(4);
  });
});

describe("a poor connection", () => {
  test("slows to a try a minute, and only the latest snapshot is sent on reconnect", async () => {
    const { server, enter, published, status } = await scoring();
    server.faults.offline = true;
    for (const text of ["1", "2", "3"]) await enter(text);
    await wait(MINUTE);
    server.calls.length = 0;
    await wait(10 * MINUTE);
    expect(status()).toBe("offline");
    expect([9, 10]).toContain(server.calls.length);

    server.faults.offline = false;
    server.calls.length = 0;
    setAppState("active");
    await wait();
    expect([snapshotsSent(server), published().innings[0].runs]).toEqual([1, 6]);
  });

  test("a stalled PUT holds neither the next ball nor the truth for 3 seconds", async () => {
    const { server, id, enter, published, status } = await scoring();
    server.faults.delayMs = 30_000;
    await enter("4");
    await wait(2500);
    expect(status()).toBe("slow");
    await enter("1");
    server.faults.delayMs = 0;
    await enter("6");
    expect(JSON.parse(await AsyncStorage.getItem(`match:${id}`)).entries).toHaveLength(4);
    await wait(2500);
    const { seq } = published();
    expect([published().innings[0].runs, status()]).toEqual([11, "active"]);
    await wait(MINUTE);
    expect([published().innings[0].runs, published().seq, status()]).toEqual([11, seq, "active"]);
  });
});

describe("with nothing to send", () => {
  test("no snapshot is sent again", async () => {
    const { server } = await scoring();
    await wait(10 * MINUTE);
    expect([snapshotsSent(server), server.calls.length]).toEqual([1, 41]);
  });

  test("records that the server lost come back, with no match on screen", async () => {
    const { server, phone, channel } = await scoring();
    const others = [1, 2, 3].map(() => phone.publisher.share(phone.create()));
    await wait();
    kill();
    await launch(server.api);
    server.records.clear();
    server.calls.length = 0;
    await wait(15_000);
    expect([...server.records.keys()].sort()).toEqual([channel().code, ...others].sort());
    expect(snapshotsSent(server)).toBe(4);
  });
});

describe("a backlog of 400 matches", () => {
  async function backlog(faults) {
    const offline = await launch();
    for (let count = 0; count < 400; count++) offline.publisher.share(offline.create());
    await wait();
    kill();
    const server = createStandIn();
    Object.assign(server.faults, faults);
    return { server, phone: await launch(server.api) };
  }

  test("waits out Retry-After, while today's match goes through", async () => {
    const { server, phone } = await backlog({ refuseWith: 429, retryAfterMs: 60 * MINUTE });
    await wait(50 * MINUTE);
    expect(server.calls).toHaveLength(1);
    server.faults.refuseWith = null;
    const code = phone.publisher.share(phone.create());
    await wait();
    expect([...server.records.keys()]).toEqual([code]);
  });

  test("drains with each match sent once, well within the server's 300 an hour", async () => {
    const { server } = await backlog();
    await wait(60 * MINUTE);
    expect(server.records.size).toBeLessThan(200);
    await wait(150 * MINUTE);
    expect([server.records.size, snapshotsSent(server)]).toEqual([400, 400]);
  });
});
