import { snapshotOf } from "../../../core/live/snapshot.js";
import { wait } from "../../../testing/app/phone.js";
import { generatedMatch } from "../../../testing/generatedMatch.js";
import { createStandIn } from "../../../testing/standIn.js";
import { createFollower } from "./follower.js";

const SNAPSHOT = snapshotOf(generatedMatch({ overs: 2 }));
const { code } = SNAPSHOT;
const at = (seq, fields) => ({ ...SNAPSHOT, seq, ...fields });

async function following() {
  const server = createStandIn();
  const publish = (seq) => server.api.create(at(seq), "t".repeat(32));
  await publish(5);
  const follower = createFollower({ api: server.api, code });
  follower.start();
  await wait();
  const seen = () => [follower.view.getState().snapshot.seq, follower.view.getState().link];
  return { server, follower, publish, seen };
}

test("it takes only a well-formed, newer snapshot from the first publisher", async () => {
  const { server, publish, seen } = await following();
  const ignored = [
    at(4),
    at(9, { publisherId: "other" }),
    at(9, { code: "ZZZZZZ" }),
    at(9, { innings: [null] }),
    null,
  ];
  ignored.forEach((data) => server.push(code, JSON.stringify({ type: "snapshot", data })));
  ["{", "null"].forEach((text) => server.push(code, text));
  expect(seen()).toEqual([5, "live"]);
  await publish(6);
  expect(seen()).toEqual([6, "live"]);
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
  await wait(36_000);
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
