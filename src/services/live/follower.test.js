import { snapshotOf } from "../../../core/live/snapshotOf.js";
import { wait } from "../../../testing/app/phone.js";
import { generatedMatch } from "../../../testing/generatedMatch.js";
import { createStandIn } from "../../../testing/standIn.js";
import { createFollower } from "./follower.js";

const SNAPSHOT = snapshotOf(generatedMatch({ overs: 2 }));
const TOKEN = "t".repeat(32);
const { code } = SNAPSHOT;
const at = (seq, fields) => ({ ...SNAPSHOT, seq, ...fields });

async function following() {
  const server = createStandIn();
  const publish = (seq) => server.api.create(at(seq), TOKEN);
  await publish(5);
  const follower = createFollower({ api: server.api, code });
  follower.start();
  await wait();
  const seen = () => [follower.view.getState().snapshot.seq, follower.view.getState().connection];
  return { server, follower, publish, seen };
}

test("it takes only a newer snapshot from the first publisher", async () => {
  const { server, publish, seen } = await following();
  const ignored = [at(4), at(9, { publisherId: "other" }), at(9, { code: "ZZZZZZ" })];
  ignored.forEach((data) => server.push(code, JSON.stringify({ type: "snapshot", data })));
  server.push(code, '{"type":"from a later release"}');
  expect(seen()).toEqual([5, "live"]);
  await publish(6);
  expect(seen()).toEqual([6, "live"]);
});

const CUT_OFF = JSON.stringify({ type: "snapshot", data: at(6) }).slice(0, 900);

test.each([CUT_OFF, "", "null", "7", "{}", '{"type":"snapshot"}', new ArrayBuffer(2)])(
  "a message that cannot be parsed counts as a dropped socket (%#)",
  async (message) => {
    const { server, publish, seen } = await following();
    server.faults.noSockets = true;
    const [socket] = server.sockets;
    const { receive } = socket;
    socket.receive = () => receive(message);
    await publish(6);
    await wait();
    expect([...seen(), server.sockets.size]).toEqual([6, "down", 0]);
    await publish(7);
    await wait(5000);
    expect(seen()).toEqual([7, "down"]);
    server.faults.noSockets = false;
    await wait(5000);
    expect(seen()).toEqual([7, "live"]);
  }
);

test("sockets that only ever bring cut-off messages are tried ever more slowly", async () => {
  const { server, follower, publish, seen } = await following();
  const { openSocket } = server.api;
  const opening = jest.spyOn(server.api, "openSocket").mockImplementation((wanted) => {
    const socket = openSocket(wanted);
    return Object.assign(socket, { receive: () => socket.onmessage?.({ data: CUT_OFF }) });
  });
  follower.reconnect();
  await publish(6);
  await wait(60_000);
  expect(seen()).toEqual([6, "down"]);
  expect(opening.mock.calls.length).toBeLessThan(30);
});

test("it polls while the socket is down, and an equal seq shows that it is back", async () => {
  const { server, publish, seen } = await following();
  server.faults.noSockets = true;
  server.dropSockets();
  await wait(600_000);
  await publish(6);
  await wait(5000);
  expect(seen()).toEqual([6, "down"]);
  server.faults.noSockets = false;
  await wait(5000);
  expect(seen()).toEqual([6, "live"]);
});

test("a silent socket is given up, but not one with heartbeats", async () => {
  const { server, seen } = await following();
  server.faults.noSockets = true;
  for (let beat = 0; beat < 5; beat++) {
    await wait(15_000);
    server.push(code, '{"type":"heartbeat"}');
  }
  expect(seen()).toEqual([5, "live"]);
  await wait(20_000);
  expect(seen()).toEqual([5, "down"]);
});

test("it keeps the score of a lost record, and asks until it is back", async () => {
  const { server, publish, seen } = await following();
  server.records.clear();
  server.dropSockets();
  await wait(20_000);
  expect(seen()).toEqual([5, "unknown"]);
  await publish(6);
  await wait(5000);
  expect(seen()).toEqual([6, "live"]);
});

test("stopping leaves nothing running", async () => {
  const { follower, publish, seen } = await following();
  follower.stop();
  await publish(6);
  expect([seen()[0], jest.getTimerCount()]).toEqual([5, 0]);
});

test("a socket that is given up while it connects does not stay open", async () => {
  const { server, follower } = await following();
  follower.reconnect();
  follower.reconnect();
  await wait();
  expect(server.sockets.size).toBe(1);
  follower.reconnect();
  follower.stop();
  await wait();
  expect(server.sockets.size).toBe(0);
});

test("a snapshot that it cannot read is owned up to, until one that it can", async () => {
  const { server, follower, publish } = await following();
  await server.api.create(at(6, { format: 99 }), TOKEN);
  expect(follower.view.getState()).toMatchObject({ unreadable: true, snapshot: { seq: 5 } });
  await publish(7);
  expect(follower.view.getState()).toMatchObject({ unreadable: false, snapshot: { seq: 7 } });
});

test("the score's age comes from the server, by socket and by polling", async () => {
  const { server, follower } = await following();
  const minutesOld = () => Math.round((Date.now() - follower.view.getState().changedAt) / 60_000);
  await server.api.create(at(6, { updatedAt: "2001-01-01T00:00:00.000Z" }), TOKEN);
  expect(minutesOld()).toBe(0);
  await server.api.create(at(7), TOKEN, { ageMs: 600_000 });
  expect(minutesOld()).toBe(10);
  server.faults.noSockets = true;
  server.dropSockets();
  await server.api.create(at(8), TOKEN, { ageMs: 180_000 });
  await wait(60_000);
  expect(minutesOld()).toBe(4);
});

test.each([false, true])("a lost record's DELETE arrives (no sockets: %s)", async (noSockets) => {
  const { server, follower, publish } = await following();
  Object.assign(server.faults, { noSockets });
  server.records.clear();
  server.dropSockets();
  await server.api.remove(code, "x".repeat(32));
  await wait(6000);
  expect(follower.view.getState().deleted).toBe(true);
  // That DELETE was a stranger's.
  await publish(5);
  await wait(6000);
  expect(follower.view.getState().deleted).toBe(false);
});
