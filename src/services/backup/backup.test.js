import { readFileSync } from "node:fs";
import { filingIn } from "../../../core/series/filing.js";
import { scoreLine, scoreboardOf } from "../../../core/cricket/index.js";
import { wait } from "../../../testing/app/phone.js";
import { readAction } from "../../../tools/script.js";
import { createServices } from "../createServices.js";

const FIXTURE = readFileSync("core/record/fixtures/backup-1.json", "utf8");

async function finished(work) {
  await wait(100);
  return work;
}

/** A device with a storage of its own, which takes `disk.writes` more writes. */
async function newDevice(disk = { texts: new Map(), writes: Infinity }) {
  const { texts } = disk;
  async function update(key, textFor) {
    const text = textFor(texts.get(key) ?? null);
    if (text === null) texts.delete(key);
    else if (disk.writes-- > 0) texts.set(key, text);
    else throw new Error("database or disk is full");
  }
  const storage = {
    update,
    read: async (key) => texts.get(key) ?? null,
    readMany: async (keys) => keys.map((key) => texts.get(key) ?? null),
    write: (key, text) => update(key, () => text),
    remove: (key) => update(key, () => null),
    namesUnder: async (prefix) =>
      [...texts.keys()]
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    onOtherTabWrite: () => () => {},
  };
  const services = createServices({ storage, api: null });
  const { matches, backup } = services;
  services.run();
  await wait();
  const device = {
    ...services,
    disk,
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
    save: () => finished(backup.textOfAll()),
    /** Resolves to each match's verdict, and then any problem. */
    async open(text, size = text.length) {
      await finished(backup.open({ size, text: async () => text }));
      const { merged = [], problem = [] } = backup.view.getState().report;
      return merged
        .map(({ verdict }) => verdict)
        .sort()
        .concat(problem)
        .join();
    },
    async scores() {
      const scores = [];
      await matches.readEach(({ match, problem }) =>
        scores.push(problem ?? scoreLine(scoreboardOf(match).innings[0]))
      );
      return scores.sort();
    },
  };
  return device;
}

async function twoWithOneMatch() {
  const [one, other] = [await newDevice(), await newDevice()];
  const id = await one.begin("4");
  const first = await one.save();
  expect(await other.open(first)).toBe("new");
  return { one, other, id, first };
}

test("a file of format 1 opens whole, and twice adds nothing", async () => {
  const device = await newDevice();
  expect(await device.open(FIXTURE)).toBe("new,new");
  expect(await device.open(FIXTURE)).toBe("same,same");
  const relaunched = await newDevice(device.disk);
  expect(await relaunched.scores()).toEqual(["11/1 (0.3)", "2/0 (0.1)"]);
  const { match } = await relaunched.matches.read(relaunched.matches.view.getState().ids[1]);
  expect(match).toMatchObject({
    filing: { name: "Diwali Cup" },
    players: { A1: { name: "रवि", person: "ravi" } },
  });
  expect(relaunched.people.forgotten()).toEqual({ "team:bears": 1798761600000 });
});

test.each([
  ["a byte-order mark", `\ufeff${FIXTURE}`],
  [
    "tabs and Windows line ends",
    JSON.stringify(JSON.parse(FIXTURE), null, "\t").replaceAll("\n", "\r\n"),
  ],
])("a file with %s opens the same", async (_name, text) => {
  const device = await newDevice();
  expect(await device.open(text)).toBe("new,new");
  expect(await device.open(FIXTURE)).toBe("same,same");
});

function withLastMatch(fields) {
  const file = JSON.parse(FIXTURE);
  file.copies[1].text = JSON.stringify({ ...JSON.parse(file.copies[1].text), ...fields });
  return JSON.stringify(file);
}

test.each([
  ["empty", " \n"],
  ["foreign", "null"],
  ["foreign", '{"format":9,"copies":[]}'],
  ["foreign", "%PDF-1.7"],
  ["damaged", FIXTURE.slice(0, -40)],
  ["damaged", withLastMatch({ entries: [[99]] })],
  ["damaged", withLastMatch({ id: "../settings" })],
  ["damaged", withLastMatch({ createdAt: 9e15 })],
  ["newer", JSON.stringify({ ...JSON.parse(FIXTURE), format: 2 })],
  ["newer", withLastMatch({ format: 4 })],
  ["oversized", FIXTURE, 50_000_001],
])("a file that is %s changes nothing (%#)", async (problem, ...file) => {
  const device = await newDevice();
  const before = new Map(device.disk.texts);
  expect(await device.open(...file)).toBe(problem);
  expect(device.disk.texts).toEqual(before);
});

test("no file holds a code, token, key or device id", async () => {
  const device = await newDevice();
  const id = await device.begin("4");
  const secrets = { code: "QWERTY", nextCode: "ZXCVBN", publishToken: "t0ken", handOverKey: "k3y" };
  device.matches.open(id).update(() => secrets);
  const files = (await device.save()) + (await finished(device.backup.textOfMatch(id)));
  expect(files).toContain(id);
  for (const secret of [...Object.values(secrets), device.settings.view.getState().deviceId]) {
    expect(files).not.toContain(secret);
  }
});

test.each([
  ["more balls", ["6"], "10/0 (0.2)"],
  ["an Undo", ["undo"], "0/0 (0.0)"],
  ["a correction", ["edit 1 2"], "2/0 (0.1)"],
  ["a new name", [{ type: "teams", teams: { A: "Lions", B: "Tigers" } }], "4/0 (0.1)"],
])("%s on one side only leaves one match, the later", async (_name, actions, score) => {
  const { one, other, id, first } = await twoWithOneMatch();
  // The second device's clock is behind.
  jest.setSystemTime(Date.now() - 3_600_000);
  await other.play(id, ...actions);
  expect(await other.open(first)).toBe("older");
  expect(await one.open(await other.save())).toBe("newer");
  const relaunched = await newDevice(one.disk);
  expect(await relaunched.open(first)).toBe("older");
  expect([await relaunched.scores(), await other.scores()]).toEqual([[score], [score]]);
});

test("changes on both sides are both kept, once, however the files go round", async () => {
  const { one, other, id, first } = await twoWithOneMatch();
  await one.play(id, "undo");
  await other.play(id, "6");
  const theirs = await other.save();
  expect(await one.open(theirs)).toBe("rival");
  const again = await newDevice(one.disk);
  expect([await again.open(theirs), await again.open(first)]).toEqual(["same", "older"]);

  await other.play(id, "1");
  expect(await again.open(await other.save())).toBe("newer");
  expect(await other.open(await again.save())).toBe("rival,same");
  expect(await again.open(await other.save())).toBe("same,same");
  const third = await newDevice();
  expect(await third.open(await again.save())).toBe("new,new");
  expect(await third.open(await other.save())).toBe("same,same");
  for (const device of [again, other, third]) {
    expect(await device.scores()).toEqual(["0/0 (0.0)", "11/0 (0.3)"]);
  }
});

test("a team that another device has forgotten is not taken from this one", async () => {
  const [mine, theirs] = [await newDevice(), await newDevice()];
  await mine.begin({ type: "teams", teams: { A: "Lions", B: "Tigers" } });
  await theirs.begin({ type: "teams", teams: { A: "Lions", B: "Bears" } });
  for (const key of ["team:lions", "team:bears"]) theirs.people.forget({ key, at: 0 });
  expect(await mine.open(await theirs.save())).toBe("new");
  expect(Object.keys(mine.people.forgotten())).toEqual(["team:bears"]);
});

test("a deleted match comes back from an old file, and is brought up to date by a later one", async () => {
  const { one, id, first } = await twoWithOneMatch();
  await one.play(id, "6");
  const second = await one.save();
  await finished(one.matches.remove(id));
  expect([await one.open(first), await one.open(second)]).toEqual(["new", "newer"]);
  expect(await one.scores()).toEqual(["10/0 (0.2)"]);
});

test("a match that was handed over comes home to its series", async () => {
  const [one, other] = [await newDevice(), await newDevice()];
  const id = await one.begin("4", { type: "series", filing: filingIn({ id: "cup", name: "Cup" }) });
  await other.matches.add({ ...(await one.matches.read(id)).match, filing: null });
  one.matches.open(id).update(() => ({ moved: { unsentBalls: 0, unsentChanges: false } }));
  await other.play(id, "edit 1 2", "6");
  const file = await finished(other.backup.textOfMatch(id));
  expect([await one.open(file), await one.open(file)]).toEqual(["newer", "same"]);
  expect(await one.scores()).toEqual(["8/0 (0.2)"]);
  expect((await one.matches.read(id)).match.filing.name).toBe("Cup");
});

test("a correction that never reached the other phone outlasts that phone's file", async () => {
  const [one, other] = [await newDevice(), await newDevice()];
  const id = await one.begin("4");
  await other.matches.add((await one.matches.read(id)).match);
  await one.play(id, "edit 1 2");
  one.matches.open(id).update(() => ({ moved: { unsentBalls: 0, unsentChanges: true } }));
  await other.play(id, "6");
  expect(await one.open(await other.save())).toBe("rival");
  expect(await one.scores()).toEqual(["10/0 (0.2)", "2/0 (0.1)"]);
});

test("a match that was taken over is later than the first phone's file of it", async () => {
  const [one, other] = [await newDevice(), await newDevice()];
  const id = await one.begin("4");
  await other.matches.add((await one.matches.read(id)).match);
  await other.play(id, "6");
  expect(await other.open(await one.save())).toBe("older");
});

test.each([
  ["damaged", "{"],
  ["newer", '{"format":9}'],
])("a %s match is counted out of a backup, and never written over", async (problem, text) => {
  const { one, id, first } = await twoWithOneMatch();
  one.disk.texts.set(`match:${id}`, text);
  const device = await newDevice(one.disk);
  expect([await device.open(first), await device.open(first)]).toEqual(["new", "same"]);
  expect(await device.scores()).toEqual(["4/0 (0.1)", problem]);
  await device.save();
  expect(device.backup.view.getState().report).toEqual({ packed: 1, unreadable: 1 });
});

test("storage that fills halfway is reported, and the file then adds the rest", async () => {
  const [one, other] = [await newDevice(), await newDevice()];
  for (const ball of ["1", "2", "3"]) await one.begin(ball);
  one.disk.writes = 0;
  const file = await one.save();
  other.disk.writes = 1;
  expect(await other.open(file)).toBe("new,storage");
  other.disk.writes = Infinity;
  expect(await other.open(file)).toBe("new,new,same");
});
