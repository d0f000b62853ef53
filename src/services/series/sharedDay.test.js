// An organiser, three scorers and two viewers through a bad day. SEED and RUNS vary it.
import * as fc from "fast-check";
import { isClosed, positionOf, stateOf } from "../../../core/cricket/index.js";
import { readMatch } from "../../../core/record/matchText.js";
import { finished } from "../../../testing/app/devices.js";
import { wait } from "../../../testing/app/phone.js";
import {
  CUP,
  sharedCup,
  standingsFrom,
  standingsOn,
  startFixture,
} from "../../../testing/app/sharedCup.js";
import { createFollower } from "../live/follower.js";

const LONG_ENOUGH_MS = 10 * 60_000;

/** The match that the device is scoring, which it starts if it has none. */
async function inPlayOn({ device, at, playing, scorerOf }, pick) {
  const match = playing[at] && (await device.match(playing[at]));
  if (!match || isClosed(stateOf(match)) || match.device.handedOver) {
    playing[at] = await startFixture(device, pick % 6);
    scorerOf.set(playing[at], at);
  }
  return playing[at];
}

const EVENTS = {
  ball: async (world, pick) =>
    world.device.play(await inPlayOn(world, pick), `wd+${1 + (pick % 4)}`),
  abandon: async (world, pick) => world.device.play(await inPlayOn(world, pick), "1", "abandon"),
  win: async (world, pick) =>
    world.device.play(await inPlayOn(world, pick), "4", "end", "start", `${pick % 3}`, "end"),

  /** Only from a phone that has sent all that it scored, or else two versions are the right end. */
  async takeOver({ server, devices, device, at, playing, scorerOf }, pick) {
    const id = playing[pick % 4];
    const row = device.sharedSeries.view.getState()[CUP]?.rows.find((each) => each.id === id);
    const log = row && server.records.get(row.code)?.log;
    const { entries } = (log && (await devices[scorerOf.get(id)].match(id))) ?? {};
    if (!log || pick % 4 === at || readMatch(log).match.entries.length !== entries.length) return;
    if (server.faults.loseReplies || devices[scorerOf.get(id)].signal.lost) return;
    if (!(await finished(device.sharedSeries.takeOver(CUP, row))).id) return;
    await wait(120_000);
    [playing[pick % 4], playing[at]] = [null, id];
    scorerOf.set(id, at);
  },
  changePlan: ({ devices: [organiser] }, pick) =>
    organiser.plans.change({ id: CUP }, (plan) => ({
      ...plan,
      points: { ...plan.points, win: 2 + pick },
    })),
  restart: async ({ devices, device, at }) => (devices[at] = await device.restarted()),
  loseSignal: ({ device }) => (device.signal.lost = true),
  findSignal: ({ device }) => (device.signal.lost = false),
  loseReplies: ({ server }) => (server.faults.loseReplies = !server.faults.loseReplies),
  outage({ server }) {
    server.faults.offline = !server.faults.offline;
    server.dropSockets();
  },
  loseData({ server }) {
    server.loseData();
    server.dropSockets();
  },
  pause: (_world, pick) => wait(pick * 5000),
};

const KINDS = [...Object.keys(EVENTS), "ball", "ball", "ball", "win", "win", "pause", "takeOver"];
const event = fc.tuple(fc.constantFrom(...KINDS), fc.nat(3), fc.nat(11));
const DAYS = fc.sample(fc.array(event, { minLength: 15, maxLength: 40, size: "max" }), {
  seed: Number(process.env.SEED ?? 1),
  numRuns: Number(process.env.RUNS ?? 25),
  unbiased: true,
});

const outline = ({ tables, matches }) => ({
  table: tables[0].rows.map(({ team, points, netRunRate }) => [team.name, points, netRunRate]),
  matches: matches.map(({ digest: { id, state, innings } }) => [id, state, innings]),
});

test.each(DAYS.map((events) => [events.map((each) => each.join(" ")).join(", "), events]))(
  "all end with the same table and every ball, after: %s",
  async (_name, events) => {
    const { server, organiser, scorers, code, published } = await sharedCup({ scorers: 3 });
    const devices = [organiser, ...scorers];
    const viewers = [0, 1].map(() => createFollower({ api: server.api, code }));
    const world = { server, devices, playing: [], scorerOf: new Map() };
    viewers[0].start();
    for (const [kind, at, pick] of events) {
      await EVENTS[kind](Object.assign(world, { at, device: devices[at] }), pick);
      await wait();
    }
    viewers[1].start();
    Object.assign(server.faults, { offline: false, loseReplies: false });
    devices.forEach(({ signal }) => (signal.lost = false));
    await wait(LONG_ENOUGH_MS);

    // A ball alone does not make a phone that is not looking read the series again.
    const stops = devices.map(({ sharedSeries }) => sharedSeries.follow(CUP, code));
    await wait(1000);
    stops.forEach((stop) => stop());
    const truth = outline(await published());
    for (const device of devices) expect(outline(await standingsOn(device))).toEqual(truth);
    for (const { view } of viewers)
      expect(outline(standingsFrom(view.getState().series))).toEqual(truth);
    expect(truth.matches).toHaveLength(world.scorerOf.size);

    const { rows } = (await server.api.read(code)).body;
    for (const [id, at] of world.scorerOf) {
      const scored = await devices[at].match(id);
      const { log } = server.records.get(rows.find((row) => row.id === id).code);
      const copies = [readMatch(log).match];
      if (isClosed(stateOf(scored))) copies.push(await devices[0].match(id));
      for (const copy of copies)
        expect(positionOf(copy).deliveries).toEqual(positionOf(scored).deliveries);
    }
  }
);
