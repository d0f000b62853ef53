// Several devices in one test, each with a disk, a connection and a clock of its own.
import { scoreLine, scoreboardOf } from "../../core/cricket/index.js";
import { rivalsOf } from "../../core/record/copies.js";
import { createServices } from "../../src/services/createServices.js";
import { readAction } from "../../tools/script.js";
import { wait } from "./phone.js";

/** Lets timers run until the work is done, and for a moment after. */
export async function finished(work) {
  let isDone = false;
  const result = Promise.resolve(work).finally(() => (isDone = true));
  result.catch(() => {});
  do await wait(100);
  while (!isDone);
  return result;
}

/** The disk takes `disk.writes` more writes. */
function storageOn(disk) {
  const { texts } = disk;
  async function updateMany(keys, textFor) {
    keys.forEach((key, index) => {
      const text = textFor(texts.get(key) ?? null, index);
      if (text === (texts.get(key) ?? null)) return;
      if (text === null) texts.delete(key);
      else if (disk.writes-- > 0) texts.set(key, text);
      else throw new Error("database or disk is full");
    });
  }
  const update = (key, textFor) => updateMany([key], textFor);
  return {
    update,
    updateMany,
    read: async (key) => texts.get(key) ?? null,
    readMany: async (keys) => keys.map((key) => texts.get(key) ?? null),
    write: (key, text) => update(key, () => text),
    remove: (key) => update(key, () => null),
    namesUnder: async (prefix) =>
      [...texts.keys()]
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    onOtherTabWrite: () => () => {},
    askToKeep: async () => true,
  };
}

/** The server's calls, which fail while `signal.lost`. */
const through = (signal, api) =>
  new Proxy(api, {
    get: (calls, name) =>
      signal.lost && !/link|socket/i.test(name)
        ? () => Promise.reject(new Error("Offline"))
        : calls[name],
  });

export const scoreOf = (match) => scoreLine(scoreboardOf(match).innings.at(-1));

/** Launches a device on a copy of `texts`. Without a `server`, it has no address for one. */
export async function newDevice({ server, texts = [], signal = { lost: false } } = {}) {
  const disk = { texts: new Map(texts), writes: Infinity };
  const api = server ? through(signal, server.api) : null;
  const services = createServices({ storage: storageOn(disk), api });
  const { matches, backup, handOver, publisher } = services;
  const quit = services.run();
  await wait();
  const device = {
    ...services,
    disk,
    signal,
    quit,
    match: async (id) => (await matches.read(id)).match,

    /** Quits, and launches again on the same disk, or on an earlier state of it. */
    restarted(earlier = disk.texts) {
      quit();
      return newDevice({ server, texts: earlier, signal });
    },

    async play(id, ...actions) {
      await finished(matches.open(id).sync());
      for (const action of actions) {
        const { refusal } = matches.open(id).dispatch(action.type ? action : readAction(action));
        expect(refusal).toBeUndefined();
      }
      return finished(id);
    },
    begin: (...actions) =>
      device.play(matches.create({ overs: 5, playersPerSide: 5 }), "start", ...actions),

    /** Keeps the version of the match that has this score. */
    async keep(id, score) {
      await finished(matches.open(id).sync());
      const match = await device.match(id);
      matches.open(id).choose(match, [match, ...rivalsOf(match)].map(scoreOf).indexOf(score));
      await wait();
    },

    save: () => finished(backup.textOfAll()),

    /** Resolves to each match's verdict, and then any problem. */
    async open(text, size = text.length) {
      await finished(backup.open({ size, text: async () => text }));
      const { merged = [], problem = [] } = backup.view.getState().report;
      return [...merged.map(({ verdict }) => verdict).sort(), problem].flat().join();
    },

    /** Shares the match, and resolves to its scorer's link. */
    async offer(id) {
      await matches.open(id).sync();
      publisher.share(id);
      handOver.offer(id);
      const { code, handOverKey: key } =
        matches.open(id).view.getState().match.device.channel ?? {};
      await wait();
      return { code, key };
    },
    takeOver: (link) => finished(handOver.takeOver(link)),

    /** A line for each match: its score, and after "or" those of its other versions. */
    async scores() {
      const read = await Promise.all((await matches.allIds()).map(matches.read));
      const versionsOf = (match) => [match, ...rivalsOf(match)].map(scoreOf).join(" or ");
      return read.map(({ match, problem }) => problem ?? versionsOf(match)).sort();
    },
  };
  return device;
}
