import { readFileSync } from "node:fs";
import { following } from "../../../core/live/sharing.js";
import { filingIn } from "../../../core/series/filing.js";
import { finished, newDevice } from "../../../testing/app/devices.js";
import { createStandIn } from "../../../testing/standIn.js";

const FIXTURE = readFileSync("core/record/fixtures/backup-1.json", "utf8");
const FILING = { type: "series", filing: filingIn({ id: "cup", name: "Cup" }) };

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
  const relaunched = await device.restarted();
  expect(await relaunched.scores()).toEqual(["12/0 (0.2)", "2/0 (0.1)"]);
  const { match } = await relaunched.matches.read(relaunched.matches.view.getState().ids[1]);
  expect(match).toMatchObject({
    filing: { name: "Diwali Cup" },
    players: { A1: { name: "रवि", person: "ravi" } },
  });
  expect(relaunched.people.forgotten()).toEqual({ "team:bears": 1798761600000 });
});

test("a file of format 2 opens whole: both versions, the plan and who is who", async () => {
  const device = await newDevice();
  await device.open(readFileSync("core/record/fixtures/backup-2.json", "utf8"));
  const relaunched = await device.restarted();
  expect(await relaunched.scores()).toEqual(["17/0 (0.3) or 16/1 (0.3)"]);
  expect(relaunched.plans.view.getState().plans).toMatchObject([
    { name: "Holi Cup", teams: [{ name: "Ants" }, { name: "Bats" }] },
  ]);
  expect(relaunched.people.edits()).toMatchObject([{ kind: "rename", names: ["Ravi", "रवि"] }]);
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
  ["newer", JSON.stringify({ ...JSON.parse(FIXTURE), format: 3 })],
  ["newer", withLastMatch({ format: 4 })],
  ["oversized", FIXTURE, 50_000_001],
])("a file that is %s changes nothing (%#)", async (problem, ...file) => {
  const device = await newDevice();
  const before = new Map(device.disk.texts);
  expect(await device.open(...file)).toBe(problem);
  expect(device.disk.texts).toEqual(before);
});

test("a file with any one digit changed is refused", async () => {
  const [one, other] = [await newDevice(), await newDevice()];
  await one.begin("4", "6", "0 bowled");
  const file = await one.save();
  const places = [...file.matchAll(/\d/g)].map(({ index }) => index);
  expect(places.length).toBeGreaterThan(100);
  for (const at of places) {
    const changed = file.slice(0, at) + ((Number(file[at]) + 1) % 10) + file.slice(at + 1);
    expect(await other.open(changed)).toMatch(/^(damaged|newer)$/);
  }
  expect(await other.open(JSON.stringify(JSON.parse(file), null, 2))).toBe("new");
});

test("no file holds a code, token, key, secret or device id", async () => {
  const device = await newDevice({ server: createStandIn() });
  const id = await device.begin("4");
  const { code, key } = await device.offer(id);
  const { channel, publisher } = (await device.match(id)).device;
  const files = (await device.save()) + (await finished(device.backup.textOfMatch(id)));
  expect(files).toContain(id);
  const { deviceId } = device.settings.view.getState();
  for (const secret of [code, key, channel.publishToken, publisher.secret, deviceId]) {
    expect(secret).toEqual(expect.any(String));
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
  const relaunched = await one.restarted();
  expect(await relaunched.open(first)).toBe("older");
  expect([await relaunched.scores(), await other.scores()]).toEqual([[score], [score]]);
});

test("an untouched backup from a phone whose clock is fast does not reverse an Undo", async () => {
  const [fast, other] = [await newDevice(), await newDevice()];
  jest.setSystemTime(Date.now() + 300_000);
  const id = await fast.begin("4", "6");
  await other.open(await fast.save());
  jest.setSystemTime(Date.now() - 300_000);
  await other.play(id, "undo");
  expect([await other.open(await fast.save()), await other.scores()]).toEqual([
    "older",
    ["4/0 (0.1)"],
  ]);
});

test("changes on both sides are two versions of one match, however the files go round", async () => {
  const { one, other, id, first } = await twoWithOneMatch();
  await one.play(id, "undo");
  await other.play(id, "6");
  expect([await one.open(await other.save()), await one.open(first)]).toEqual(["rival", "older"]);
  await other.play(id, "1");
  const again = await one.restarted();
  expect(await again.open(await other.save())).toBe("rival");
  const third = await newDevice();
  for (const device of [third, other]) expect(await device.open(await again.save())).toBe("rival");
  expect([await again.scores(), await third.scores(), await other.scores()]).toEqual([
    ["0/0 (0.0) or 11/0 (0.3)"],
    ["0/0 (0.0) or 11/0 (0.3)"],
    ["11/0 (0.3) or 0/0 (0.0)"],
  ]);
});

test.each(["0/0 (0.0)", "10/0 (0.2)"])("choosing %s settles it on every device", async (score) => {
  const { one, other, id } = await twoWithOneMatch();
  await one.play(id, "undo");
  await other.play(id, "6");
  const files = [await one.save(), await other.save()];
  await one.open(files[1]);
  await other.open(files[0]);
  await one.keep(id, score);
  for (const file of files) expect(await one.open(file)).toMatch(/^(same|older)$/);
  await other.open(await one.save());
  expect([await one.scores(), await other.scores()]).toEqual([[score], [score]]);
});

test.each([
  ["a Reopen that is finished", ["reopen", "finish"]],
  ["filing", [FILING]],
  ["saying who is who", [{ type: "rename", player: "A1", name: "Player 1", person: "someone" }]],
])("%s is no change, so a later correction still replaces the match", async (_name, actions) => {
  const { one, other, id } = await twoWithOneMatch();
  await one.play(id, "end", "start", "end");
  await other.open(await one.save());
  await one.play(id, ...actions);
  const { filing } = await one.match(id);
  expect(await other.open(await one.save())).toBe("same");
  await other.play(id, "reopen", "edit 1 6", "finish");
  expect(await one.open(await other.save())).toBe("newer");
  expect(await one.match(id)).toMatchObject({ filing, entries: (await other.match(id)).entries });
});

test("a later copy stays filed where the old one was", async () => {
  const { one, other, id } = await twoWithOneMatch();
  await one.play(id, FILING);
  await other.play(id, "6", { ...FILING, filing: filingIn({ id: "other", name: "Other" }) });
  expect(await one.open(await other.save())).toBe("newer");
  expect((await one.match(id)).filing).toEqual(FILING.filing);
});

test("a device's own backup changes nothing after Play again has shared the next match", async () => {
  const device = await newDevice({ server: createStandIn() });
  const id = await device.begin("4");
  device.publisher.share(id);
  const file = await device.save();
  const next = await device.begin();
  device.publisher.share(next);
  device.matches.open(next).apply(following, id, null);
  expect([await device.open(file), (await device.scores()).length]).toEqual(["same", 2]);
});

test("a team that another device has forgotten is not taken from this one", async () => {
  const [mine, theirs] = [await newDevice(), await newDevice()];
  await mine.begin({ type: "teams", teams: { A: "Lions", B: "Tigers" } });
  await theirs.begin({ type: "teams", teams: { A: "Lions", B: "Bears" } });
  for (const key of ["team:lions", "team:bears"]) theirs.people.forget({ key, at: 0 });
  expect(await mine.open(await theirs.save())).toBe("new");
  expect(Object.keys(mine.people.forgotten())).toEqual(["team:bears"]);
});

test("a deleted match is named, and comes back only when the user says so", async () => {
  const { one, id, first } = await twoWithOneMatch();
  await finished(one.matches.remove(id));
  const device = await one.restarted();
  expect([await device.open(first), await device.scores()]).toEqual(["deleted", []]);
  expect(device.backup.view.getState().report.merged[0].teams).toEqual({
    A: "Team A",
    B: "Team B",
  });
  await finished(device.backup.bringBack([id]));
  expect([await device.scores(), await device.open(first)]).toEqual([["4/0 (0.1)"], "same"]);
});

test("balls scored after going back to an old file never pass for the ones that came before", async () => {
  const { one, id, first } = await twoWithOneMatch();
  await one.play(id, "6");
  const second = await one.save();
  await finished(one.matches.remove(id));
  await one.open(first);
  await finished(one.backup.bringBack([id]));
  await one.play(id, "1", "1");
  expect([await one.open(second), await one.scores()]).toEqual([
    "rival",
    ["6/0 (0.3) or 10/0 (0.2)"],
  ]);
});

test.each([
  ["damaged", "{", ["new", "same"], ["4/0 (0.1)", "damaged"]],
  ["newer", '{"format":9}', ["unreadable", "unreadable"], ["newer"]],
])("a %s match is counted out of a backup, and its text is kept", async (_, text, said, scores) => {
  const { one, id, first } = await twoWithOneMatch();
  one.disk.texts.set(`match:${id}`, text);
  const device = await one.restarted();
  expect([await device.open(first), await device.open(first)]).toEqual(said);
  expect(await device.scores()).toEqual(scores);
  expect([...device.disk.texts.values()]).toContain(text);
  await device.save();
  expect(device.backup.view.getState().report).toEqual({
    packed: scores.length - 1,
    unreadable: 1,
  });
});

test("storage that fills halfway is reported, and the file then adds the rest", async () => {
  const [one, other] = [await newDevice(), await newDevice()];
  for (const ball of ["1", "2", "3"]) await one.begin(ball);
  one.disk.writes = 0;
  const file = await one.save();
  other.disk.writes = 1;
  expect(await other.open(file)).toBe("storage");
  other.disk.writes = Infinity;
  expect(await other.open(file)).toBe("new,new,same");
});
