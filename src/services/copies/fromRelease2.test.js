import { finished, newDevice } from "../../../testing/app/devices.js";
import { wait } from "../../../testing/app/phone.js";
import { createStandIn } from "../../../testing/standIn.js";
// What release 2.0.0 left on two phones, in two files and on its server. It is never rewritten.
import OLD from "./fixtures/release-2.json";

const { ids, link } = OLD;

async function upgraded() {
  jest.setSystemTime(Date.UTC(2027, 0, 3, 12));
  const server = createStandIn();
  for (const [code, { offeredMatch, ...record }] of Object.entries(OLD.records))
    server.records.set(code, { ...record, log: offeredMatch });
  const [first, second] = await Promise.all(
    [OLD.first, OLD.second].map((texts) => newDevice({ server, texts: Object.entries(texts) }))
  );
  await wait(1000);
  return { server, first, second };
}

const countOf = (texts) => Object.keys(texts).filter((key) => key.startsWith("match:")).length;

test("a pair that was kept as separate matches becomes two versions of one", async () => {
  const { first, second } = await upgraded();
  expect([countOf(OLD.first), countOf(OLD.second)]).toEqual([6, 4]);
  expect(await first.scores()).toEqual([
    ...Array(3).fill("4/0 (0.1)"),
    "5/0 (0.2) or 6/0 (0.2)",
    "6/0 (0.1)",
  ]);
  expect(await second.scores()).toEqual(["10/0 (0.2)", "6/0 (0.2)", "7/0 (0.2) or 4/0 (0.1)"]);
  expect(first.disk.texts.has("lineages")).toBe(false);
});

test("an old file replaces a match only where its versions prove it", async () => {
  const { first, second } = await upgraded();
  expect(await second.open(OLD.oldFile)).toBe("older");
  expect(await first.open(OLD.secondsFile)).toBe("newer,rival,rival");
  expect(await first.scores()).toHaveLength(5);
  expect(await first.scores()).toEqual(
    expect.arrayContaining(["10/0 (0.2)", "4/0 (0.1) or 7/0 (0.2)"])
  );
  await first.keep(ids.taken, "7/0 (0.2)");
  expect((await first.match(ids.taken)).filing.name).toBe("Cup");
  expect(await first.open(await second.save())).toBe("older,rival,same");
});

test("a device that had none of them gets each match of an old file once", async () => {
  const device = await newDevice();
  expect(await device.open(OLD.secondsFile)).toBe("new,new,rival");
});

test("a scorer's link that is out still works, with the Undo history, and viewers stay", async () => {
  const { server, first, second } = await upgraded();
  const { publisherId } = JSON.parse(OLD.records[link.code].json);
  expect(await second.takeOver(link)).toEqual({ id: ids.offered });
  await second.play(ids.offered, "undo", "1");
  expect(server.snapshotAt(link.code)).toMatchObject({ publisherId, innings: [{ runs: 5 }] });
  await wait(60_000);
  expect((await first.match(ids.offered)).device.handedOver.unsent).toEqual({
    balls: 0,
    undone: 0,
    others: false,
  });
  expect(await first.open(await finished(second.backup.textOfMatch(ids.offered)))).toBe("newer");
});

test("a phone that is behind a record with no log publishes nothing over it", async () => {
  const { server, first } = await upgraded();
  const { code } = (await first.match(ids.behind)).device.channel;
  await first.play(ids.behind, "1", "1", "1");
  await wait(60_000);
  expect(server.snapshotAt(code).innings[0].runs).toBe(10);
  expect((await first.match(ids.behind)).device.channel.refused).toBe(true);
});
