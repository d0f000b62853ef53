// Three devices and a server pass one match around, under every mishap. SEED and RUNS vary it.
import * as fc from "fast-check";
import { writeMark } from "../../../core/cricket/notation.js";
import { carriedOn } from "../../../core/live/sharing.js";
import { rivalsOf } from "../../../core/record/copies.js";
import { readMatch } from "../../../core/record/matchText.js";
import { finished, newDevice } from "../../../testing/app/devices.js";
import { wait } from "../../../testing/app/phone.js";
import { createStandIn } from "../../../testing/standIn.js";
import { readAction } from "../../../tools/script.js";

const CLOCK_ERRORS = [0, 300_000, -86_400_000];
// No two are alike, so each can be traced, and none ends an over.
const BALLS = [1, 2, 3, 4, 5, 6, 7, 8, 9].flatMap((runs) => [
  `wd+${runs}`,
  `nb+${runs}`,
  `nb+${runs}b`,
  `nb+${runs}lb`,
]);

const ballsOf = ({ entries }) => entries.filter(({ type }) => type === "ball").map(writeMark);
const versionsOf = (match) => (match ? [match, ...rivalsOf(match)] : []);
const heldOn = async (device, id) => versionsOf(await device.match(id)).flatMap(ballsOf);
const without = (balls, ...others) => balls.filter((ball) => !others.flat().includes(ball));

async function act({ device, id, at }, text) {
  await finished(device.matches.open(id).sync());
  jest.setSystemTime(Date.now() + CLOCK_ERRORS[at]);
  const { match } = device.matches.open(id).dispatch(readAction(text));
  jest.setSystemTime(Date.now() - CLOCK_ERRORS[at]);
  return match;
}

/** The device starts again from these texts. What it alone held is gone with its data. */
async function loseData(world, texts) {
  const { devices, device, id, at } = world;
  const before = await heldOn(device, id);
  devices[at] = await device.restarted(texts);
  const after = await Promise.all(devices.map((each) => heldOn(each, id)));
  world.lostWithData.push(...without(before, ...after));
  world.held[at] = after[at];
}

const EVENTS = {
  async ball(world) {
    const ball = BALLS[world.scored.length];
    if (ball && (await act(world, ball))) world.scored.push(ball);
  },
  async undo(world) {
    const before = await world.device.match(world.id);
    const after = await act(world, "undo");
    if (after) world.givenUp.push(...without(ballsOf(before), ballsOf(after)));
  },
  async choose({ device, id, givenUp }, pick) {
    await finished(device.matches.open(id).sync());
    const versions = versionsOf(await device.match(id));
    if (versions.length < 2) return;
    const index = pick % versions.length;
    givenUp.push(...without(versions.flatMap(ballsOf), ballsOf(versions[index])));
    device.matches.open(id).choose(versions[0], index);
  },
  async handOver({ devices, device, id }, pick) {
    const match = await device.match(id);
    if (match && !match.device.handedOver) await devices[pick % 3].takeOver(await device.offer(id));
  },
  carryOn: ({ device, id }) => device.matches.open(id).apply(carriedOn),
  saveFile: async ({ device, files }) => files.push(await device.save()),
  openFile: ({ device, files }, pick) => device.open(files[pick % files.length]),
  sendFile: async ({ devices, device }, pick) => devices[pick % 3].open(await device.save()),
  backUpPhone: ({ device, phoneBackups }) => phoneBackups.push(new Map(device.disk.texts)),
  restorePhone: (world, pick) =>
    loseData(world, world.phoneBackups[pick % world.phoneBackups.length]),
  clonePhone: (world, pick) => loseData(world, world.devices[pick % 3].disk.texts),
  restart: (world) => loseData(world, undefined),
  loseSignal: ({ device }) => (device.signal.lost = true),
  findSignal: ({ device }) => (device.signal.lost = false),
  loseReplies: ({ server }) => (server.faults.loseReplies = !server.faults.loseReplies),
  backUpServer: (world) => (world.serverBackup = new Map(world.server.records)),
  restoreServer(world) {
    world.server.records.clear();
    world.serverBackup.forEach((record, code) => world.server.records.set(code, record));
    world.published.clear();
  },
  pause: () => wait(20_000),
};

const KINDS = [...Object.keys(EVENTS), ...Array(7).fill("ball"), "sendFile", "handOver", "choose"];
const event = fc.tuple(fc.constantFrom(...KINDS), fc.nat(2), fc.nat(11));
const DAYS = fc.sample(fc.array(event, { minLength: 20, maxLength: 50, size: "max" }), {
  seed: Number(process.env.SEED ?? 1),
  numRuns: Number(process.env.RUNS ?? 60),
  unbiased: true,
});

/** No device, and no record on the server, has dropped a ball that no user gave up. */
async function expectNothingDropped({ devices, server, id, held, published, givenUp }) {
  for (const [at, device] of devices.entries()) {
    const now = await heldOn(device, id);
    expect(without(held[at], now, givenUp)).toEqual([]);
    expect((await device.matches.allIds()).length).toBeLessThan(2);
    held[at] = now;
  }
  for (const [code, { log, deleted }] of server.records) {
    const now = deleted ? published.get(code) : ballsOf(readMatch(log).match);
    expect(without(published.get(code) ?? [], now, givenUp)).toEqual([]);
    published.set(code, now);
  }
}

test.each(DAYS.map((events) => [events.map((each) => each.join(" ")).join(", "), events]))(
  "no ball is lost and no match counts twice, after: %s",
  async (_name, events) => {
    const server = createStandIn();
    const devices = await Promise.all(CLOCK_ERRORS.map(() => newDevice({ server })));
    const id = await devices[0].begin();
    await finished(devices[0].publisher.share(id));
    const world = {
      ...{ server, devices, id, scored: [], givenUp: [], lostWithData: [] },
      ...{ held: [[], [], []], published: new Map(), serverBackup: new Map() },
      files: [await devices[0].save()],
      phoneBackups: [new Map(devices[0].disk.texts), new Map()],
    };
    for (const [kind, at, pick] of events) {
      await EVENTS[kind](Object.assign(world, { at, device: devices[at] }), pick);
      await wait();
      await expectNothingDropped(world);
    }

    await devices[0].open(world.files[0]);
    for (const [from, to] of [
      [1, 0],
      [2, 0],
      [0, 1],
      [0, 2],
    ])
      await devices[to].open(await devices[from].save());
    await expectNothingDropped(world);
    for (const [at, device] of devices.entries()) {
      expect(without(world.scored, world.held[at], world.givenUp, world.lostWithData)).toEqual([]);
      const { digests } = await finished(device.digests.load());
      expect(digests.map((digest) => digest.id)).toEqual([id]);
    }
  }
);
