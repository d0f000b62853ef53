import * as fc from "fast-check";
import { snapshotOf } from "../../../core/live/snapshotOf.js";
import { readMatch } from "../../../core/record/matchText.js";
import { setAppState } from "../../../testing/app/appState.js";
import { disk } from "../../../testing/app/asyncStorage.js";
import { kill, launch, wait } from "../../../testing/app/phone.js";
import { scoring } from "../../../testing/app/sharing.js";

const NO_FAULTS = { offline: false, loseReplies: false, delayMs: 0, refuseWith: null };
const withFaults =
  (faults) =>
  ({ server }) =>
    Object.assign(server.faults, NO_FAULTS, faults);

const EVENTS = {
  ball: ({ phone, id }) => phone.enter(id, "wd"),
  undo: ({ phone, id }) => phone.enter(id, "undo"),
  share: ({ phone, id }) => phone.publisher.share(id),
  stop: ({ phone, id }) => phone.publisher.stopSharing(id),
  newCode: ({ phone, id }) => phone.publisher.changeCode(id),
  offer: ({ phone, id }) => phone.handOver.offer(id),
  withdraw: ({ phone, id }) => phone.handOver.withdraw(id),
  offline: withFaults({ offline: true }),
  lostReplies: withFaults({ loseReplies: true }),
  slow: withFaults({ delayMs: 7000 }),
  busy: withFaults({ refuseWith: 500 }),
  online: withFaults({}),
  recordsLost: ({ server }) => server.records.clear(),
  diskFills: () => (disk.room = 1),
  room: () => (disk.room = Infinity),
  lock: () => setAppState("background"),
  unlock: () => setAppState("active"),
  moment: () => wait(),
  pause: () => wait(4000),
  async restart(world) {
    await wait(0);
    world.phone.quit();
    kill();
    world.phone = await launch(world.server.api);
    await world.phone.open(world.id);
  },
};

const DAYS = fc.sample(
  fc.array(fc.constantFrom(...Object.keys(EVENTS)), { minLength: 10, maxLength: 40, size: "max" }),
  { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? 100) }
);

test.each(DAYS.map((events) => events.join(" ")))(
  "the server ends with what the phone shares and nothing else, after: %s",
  async (events) => {
    const world = await scoring();
    for (const event of `${events} online room unlock`.split(" ")) await EVENTS[event](world);
    await wait(120_000);
    const { match } = world.phone.viewOf(world.id);
    const held = [...world.server.records.values()].filter(({ deleted }) => !deleted);
    const { channel } = match.device;
    // Stop sharing on a full disk is forgotten by a restart, and the server then refuses the code.
    const wasErased = channel?.refused && events.match(/diskFills.*(stop|newCode).*restart/);
    const isPublic = channel && !wasErased;
    expect(
      held.map(({ json, log, offerKeyHash }) => [
        JSON.parse(json),
        readMatch(log).match.entries,
        Boolean(offerKeyHash),
      ])
    ).toEqual(isPublic ? [[snapshotOf(match), match.entries, Boolean(channel.handOverKey)]] : []);
  }
);
