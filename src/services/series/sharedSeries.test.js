import { finished, newDevice } from "../../../testing/app/devices.js";
import { wait } from "../../../testing/app/phone.js";
import {
  A_WINS,
  B_WINS,
  CUP,
  accessOn,
  pointsIn,
  rowOn,
  scorersLinkOf,
  sharedCup,
  standingsFrom,
  standingsOn,
  startFixture,
} from "../../../testing/app/sharedCup.js";
import { createFollower } from "../live/follower.js";

const CHECK_MS = 15_000;
const NO_POINTS = "Bears 0, Lions 0, Tigers 0, Wolves 0";

const settle = () => wait(3 * CHECK_MS);
const channelOn = async (device, id) => (await device.match(id)).device.channel;
const totalIn = ({ tables: [{ rows }] }) => rows.reduce((sum, { points }) => sum + points, 0);
const liveRecords = ({ records }) => [...records.values()].filter(({ deleted }) => !deleted).length;

test("results reach a viewer at once with the organiser's phone off, which then collects them", async () => {
  const { server, organiser, scorers, code } = await sharedCup();
  organiser.quit();
  const viewer = createFollower({ api: server.api, code });
  viewer.start();
  const ids = [await startFixture(scorers[0], 0, "6"), await startFixture(scorers[1], 1, "2")];
  const seen = () => standingsFrom(viewer.view.getState().series);
  expect(seen().matches.map(({ digest }) => digest.innings[0].runs)).toEqual([6, 2]);
  await scorers[0].play(ids[0], ...A_WINS);
  await scorers[1].play(ids[1], ...A_WINS);
  expect(totalIn(seen())).toBe(4);

  const back = await organiser.restarted();
  await settle();
  for (const [at, id] of ids.entries())
    expect((await back.match(id)).entries).toEqual((await scorers[at].match(id)).entries);
  for (const device of [back, ...scorers])
    expect(pointsIn(await standingsOn(device))).toBe(pointsIn(seen()));
  expect(server.snapshotAt((await channelOn(scorers[0], ids[0])).code).seriesCode).toBe(code);
});

test("nothing leaves the device before the series is shared, and then all its matches go", async () => {
  async function before(device) {
    for (let count = 0; count < 60; count++) await startFixture(device, count % 6, ...A_WINS);
    await device.begin("4");
  }
  const { server, published } = await sharedCup({ scorers: 0, before });
  await wait(1000);
  expect([(await published()).matches.length, server.records.size]).toEqual([60, 61]);
});

test("a scorer plays a whole fixture offline, through a restart", async () => {
  const { scorers, published } = await sharedCup({ scorers: 1 });
  scorers[0].signal.lost = true;
  const offline = await scorers[0].restarted();
  await startFixture(offline, 0, ...A_WINS);
  expect([totalIn(await standingsOn(offline)), totalIn(await published())]).toEqual([2, 0]);
  offline.signal.lost = false;
  await settle();
  expect(totalIn(await published())).toBe(2);
});

test("the organiser corrects a collected match, and its scorer is told", async () => {
  const { organiser, scorers, published } = await sharedCup({ scorers: 1 });
  const id = await startFixture(scorers[0], 0, ...A_WINS);
  await settle();
  await organiser.play(id, "reopen", "edit 1 6", "finish");
  await settle();
  expect((await published()).matches[0].digest.innings[0].runs).toBe(6);
  expect((await scorers[0].match(id)).device.handedOver).not.toBeNull();
  expect((await standingsOn(scorers[0])).matches[0].digest.innings[0].runs).toBe(6);
});

test("a scorer takes over a match in play, and not one that has ended", async () => {
  const { scorers, published } = await sharedCup();
  const [ended, inPlay] = [
    await startFixture(scorers[0], 0, ...A_WINS),
    await startFixture(scorers[0], 1, "6"),
  ];
  scorers[0].quit();
  await settle();
  const take = (id) => finished(scorers[1].sharedSeries.takeOver(CUP, rowOn(scorers[1], id)));
  expect([await take(ended), await take(inPlay)]).toEqual([{ problem: "ended" }, { id: inPlay }]);
  await scorers[1].play(inPlay, ...A_WINS);
  expect((await published()).matches.map(({ digest }) => digest.innings[0].runs)).toEqual([4, 10]);
});

describe("a stranger with the scorers' link", () => {
  test.each([
    ["undoes a match", (stranger, id) => stranger.play(id, "undo", "undo", "abandon")],
    [
      "undoes and deletes one",
      (stranger, id) => stranger.play(id, "undo", "undo").then(stranger.matches.remove),
    ],
  ])("%s, and the organiser puts it back", async (_name, spoil) => {
    const { organiser, scorers, published } = await sharedCup();
    const [scorer, stranger] = scorers;
    const id = await startFixture(scorer, 0, "4", "6");
    await settle();
    await finished(stranger.sharedSeries.takeOver(CUP, rowOn(stranger, id)));
    await finished(spoil(stranger, id));
    await settle();
    await finished(organiser.sharedSeries.replaceScorersLink(CUP));
    const [row] = (await organiser.sharedSeries.review(CUP)).rows;
    expect(row).toMatchObject({ id, link: 1, wasTaken: true });
    const [version] = (await organiser.sharedSeries.keptOf(CUP, row)).versions;
    expect(await finished(organiser.sharedSeries.putBack(CUP, row, version))).toEqual({ id });
    expect((await published()).matches[0].digest).toMatchObject({
      state: "live",
      innings: [{ runs: 10 }],
    });
    expect(await organiser.scores()).toEqual(["10/0 (0.2)"]);
    await settle();
    const again = await finished(stranger.sharedSeries.takeOver(CUP, row));
    expect([again, accessOn(stranger).isOld]).toEqual([{ problem: "unknown" }, true]);
  });

  test("adds a match, which is taken out and cannot put itself back", async () => {
    const { server, organiser, scorers, published } = await sharedCup({ scorers: 1 });
    const id = await startFixture(scorers[0], 0, ...A_WINS);
    await settle();
    await finished(organiser.sharedSeries.takeOut(CUP, id));
    await scorers[0].play(id, "reopen", "edit 1 6", "finish");
    await organiser.open(await scorers[0].save());
    const again = await scorers[0].restarted();
    await settle();
    for (const standings of [
      await published(),
      await standingsOn(organiser),
      await standingsOn(again),
    ])
      expect(pointsIn(standings)).toBe(NO_POINTS);
    expect([liveRecords(server), await channelOn(again, id)]).toEqual([1, null]);
  });
});

test("after the link is replaced, a known match goes on and a new one waits for the new link", async () => {
  const { organiser, scorers, published } = await sharedCup({ scorers: 1 });
  const [scorer] = scorers;
  const known = await startFixture(scorer, 0, "1");
  await finished(organiser.sharedSeries.replaceScorersLink(CUP));
  await scorer.play(known, ...A_WINS);
  const waiting = await startFixture(scorer, 1, ...B_WINS);
  await settle();
  expect(totalIn(await published())).toBe(2);
  expect(scorer.publisher.view.getState()[waiting]).toEqual({
    state: "waiting",
    membership: "oldLink",
  });
  await finished(scorer.sharedSeries.join(scorersLinkOf(organiser)));
  await settle();
  expect(totalIn(await published())).toBe(4);
});

test("a scorer's Delete frees a fixture in play, and erases no result", async () => {
  const { scorers, published } = await sharedCup({ scorers: 1 });
  const ids = [
    await startFixture(scorers[0], 0, ...A_WINS),
    await startFixture(scorers[0], 1, "4"),
  ];
  for (const id of ids) await finished(scorers[0].matches.remove(id));
  await wait(3_600_000);
  expect((await published()).fixtures.slice(0, 2).map(({ state }) => state)).toEqual([
    "over",
    "ready",
  ]);
});

test("the organiser's link works on a new phone, and replacing it shuts out the old one", async () => {
  const { organiser, scorers, newScorer, published } = await sharedCup({ scorers: 1 });
  const id = await startFixture(scorers[0], 0, ...A_WINS);
  const { code, key } = accessOn(organiser);
  const fresh = await newScorer({ code, key });
  await settle();
  expect([await fresh.scores(), scorersLinkOf(fresh)]).toEqual([
    ["0/0 (0.0)"],
    scorersLinkOf(organiser),
  ]);
  fresh.signal.lost = true;
  fresh.sharedSeries.replaceOrganisersLink(CUP);
  fresh.plans.change({ id: CUP }, (plan) => ({ ...plan, name: "Renamed" }));
  await wait();
  const again = await fresh.restarted();
  again.signal.lost = false;
  await wait(3_600_000);
  expect([(await published()).plan.name, (await published()).matches[0].digest.id]).toEqual([
    "Renamed",
    id,
  ]);
  expect([organiser, scorers[0], again].map((device) => accessOn(device).isOld)).toEqual([
    true,
    true,
    false,
  ]);
});

test("a backup holds the plan and no link, and no key is stored on the server", async () => {
  const { server, organiser, scorers } = await sharedCup({ scorers: 1 });
  await startFixture(scorers[0], 0, ...A_WINS);
  await settle();
  const files = (await organiser.save()) + (await scorers[0].save());
  const { code, key, scorersKey } = accessOn(organiser);
  for (const secret of [code, key, scorersKey]) expect(files).not.toContain(secret);
  expect(server.allText().replaceAll(/hash of \w+/g, "")).not.toMatch(
    RegExp(`${key}|${scorersKey}`)
  );
  const restored = await newDevice({ server });
  await restored.open(await organiser.save());
  expect([totalIn(await standingsOn(restored)), accessOn(restored)]).toEqual([2, null]);
});

test("after a loss the organiser puts the series back, and scorers' matches join it again", async () => {
  const { server, organiser, scorers, published } = await sharedCup();
  const ids = [];
  for (const at of [0, 1]) ids.push(await startFixture(scorers[at], at, ...A_WINS));
  const inPlay = await startFixture(scorers[1], 2, "4");
  await settle();
  const { code } = await channelOn(scorers[0], ids[0]);
  [organiser, scorers[0]].forEach((device) => (device.signal.lost = true));
  server.loseData();
  await settle();
  expect(server.snapshotAt((await channelOn(scorers[1], inPlay)).code).innings[0].runs).toBe(4);
  organiser.signal.lost = false;
  await wait(120_000);
  expect([totalIn(await published()), (await published()).matches.length]).toEqual([4, 3]);
  scorers[0].signal.lost = false;
  await wait(120_000);
  await scorers[0].play(ids[0], "reopen", "edit 1 6", "finish");
  expect((await published()).matches.map(({ digest }) => digest.innings[0].runs)).toEqual([
    6, 4, 4,
  ]);
  expect([(await channelOn(scorers[0], ids[0])).code, liveRecords(server)]).toEqual([code, 4]);
});

test("Stop sharing collects every match, and then no name is left on the server", async () => {
  const { server, organiser, scorers } = await sharedCup();
  organiser.signal.lost = true;
  await startFixture(scorers[0], 0, ...A_WINS);
  const inPlay = await startFixture(scorers[0], 1, "6");
  scorers[1].signal.lost = true;
  await startFixture(scorers[1], 2, "1");
  organiser.sharedSeries.stop(CUP);
  organiser.signal.lost = false;
  await settle();
  expect(await organiser.scores()).toEqual(["0/0 (0.0)", "6/0 (0.1)"]);
  scorers[1].signal.lost = false;
  await scorers[0].play(inPlay, "1");
  await wait(120_000);
  expect(server.allText()).not.toMatch(/Lions|Tigers|Bears|Wolves/);
  expect([organiser, ...scorers].map(accessOn)).toEqual([null, null, null]);
  expect([await scorers[0].scores(), await channelOn(scorers[0], inPlay)]).toEqual([
    ["0/0 (0.0)", "7/0 (0.2)"],
    null,
  ]);
});

test("a match that leaves the series before the server saw it is never published", async () => {
  const { server, organiser } = await sharedCup({ scorers: 0 });
  organiser.signal.lost = true;
  const id = await startFixture(organiser, 0, "6");
  await finished(organiser.sharedSeries.takeOut(CUP, id));
  organiser.signal.lost = false;
  await wait(120_000);
  expect([liveRecords(server), await channelOn(organiser, id)]).toEqual([1, null]);
});

test("an old phone takes the organiser's new link before it has heard of the change", async () => {
  const { organiser, newScorer } = await sharedCup({ scorers: 0 });
  const fresh = await newScorer(accessOn(organiser));
  await finished(fresh.sharedSeries.replaceOrganisersLink(CUP));
  await finished(organiser.sharedSeries.join(accessOn(fresh)));
  await settle();
  expect(accessOn(organiser)).toMatchObject({ key: accessOn(fresh).key, isOld: false });
});

test("a series that carries on from a backup gets its scorers' matches under its new code", async () => {
  const { server, organiser, scorers } = await sharedCup({ scorers: 1 });
  const backup = await organiser.save();
  organiser.quit();
  await startFixture(scorers[0], 0, ...A_WINS);
  const inPlay = await startFixture(scorers[0], 1, "6");
  const restored = await newDevice({ server });
  await restored.open(backup);
  await finished(restored.sharedSeries.share(restored.plans.sharingOf(CUP).plan));
  await finished(scorers[0].sharedSeries.join(scorersLinkOf(restored)));
  await scorers[0].play(inPlay, ...A_WINS);
  await settle();
  expect(totalIn(await standingsOn(restored))).toBe(4);
});

test("the organiser gives another phone's match a label", async () => {
  const { organiser, scorers, published } = await sharedCup({ scorers: 1 });
  const id = await startFixture(scorers[0], 0, ...A_WINS);
  await settle();
  const asFriendly = (filing) => ({ ...filing, fixture: null, label: "Friendly" });
  await finished(organiser.seriesMatches.refile(id, asFriendly));
  await settle();
  expect([pointsIn(await published()), (await published()).matches[0].name]).toEqual([
    NO_POINTS,
    "Friendly",
  ]);
});
