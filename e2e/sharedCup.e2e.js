// A cup on several phones, against the real server.
import assert from "node:assert/strict";
import { readFileSync, readdirSync } from "node:fs";
import { join as pathOf } from "node:path";
import { startServer } from "../testing/serverProcess.js";
import { button, sees, seesScore, shown } from "./support/scorer.js";
import {
  SOON,
  card,
  playOut,
  seesPoints,
  sentLink,
  sharedCup,
  startFixture,
  switchOff,
  toShare,
} from "./support/sharedCup.js";
import { join as typeIn, longPress, openTab, scenario } from "./support/suite.js";

const homeRows = (page) => page.getByTestId("match-row").filter({ visible: true });
const takeOver = ({ tap }, name) => tap(`More for ${name}`, "Take over", "Take over scoring");
const isSent = ({ page }) => sees(page, "Sharing active", SOON);

scenario("the address of a series that is not on the phone says so", async (open) => {
  const { page } = await open();
  for (const path of ["", "/share", "/edit"]) {
    await page.goto(`/series/gone${path}`);
    await sees(page, "This series is not on this device");
  }
});

scenario(
  "a volunteer reaches the first ball in five taps, and the key stays nowhere",
  async (open, t) => {
    const { links } = await sharedCup(open, { mode: "detailed" });
    const key = links.scorers.split("#")[1];
    const volunteer = await open({ path: "/health" });
    const { page, tap, context } = volunteer;
    const sent = [];
    context.on("request", (request) =>
      sent.push(request.url().split("#")[0], request.headers().referer)
    );
    await page.goto(links.scorers);
    await sees(page, /400 days/);
    await tap("Join as a scorer");
    await sees(page, "Ready offline");
    assert.equal(await button(page, "Edit series").count(), 0);
    await startFixture(volunteer, "Match 3");
    await sees(page, /^Ravi /);
    t.diagnostic(`taps: ${volunteer.taps}`);
    assert.ok(volunteer.taps <= 5);

    await volunteer.enter("4");
    await tap("Share");
    await sees(page, "Live publishing is active");
    assert.equal(await shown(page, /Stop sharing|Hand over/).count(), 0);
    const { entries } = await (await context.newCDPSession(page)).send("Page.getNavigationHistory");
    assert.ok(!JSON.stringify([sent, entries.map(({ url }) => url)]).includes(key));
  }
);

scenario(
  "a browser that keeps no app is never called ready, and a link can be pasted",
  async (open) => {
    const { links } = await sharedCup(open);
    const phone = await open({ path: "/health" });
    await phone.context.addInitScript(() => delete Navigator.prototype.serviceWorker);
    await phone.page.goto("/join");
    await typeIn(phone, `Score matches in Diwali Cup.\nhttps://example.com${links.scorers}`);
    await sees(phone.page, /^This browser may keep nothing/);
    await phone.tap("Join as a scorer");
    await sees(phone.page, "Keep this page open");
    assert.doesNotMatch(phone.page.url(), /#|key/);
    await phone.tap("Start match", "Start");
    await isSent(phone);
  }
);

scenario(
  "fifteen matches on two pitches take two links, with the organiser's phone off",
  async (open, t) => {
    const teams = "Ants Bats Cats Dogs Eels Foxes Goats Hawks";
    const { organiser, join, watch } = await sharedCup(open, {
      teams,
      mode: "detailed",
      draw: { groups: 2, qualifiers: 4 },
    });
    const switchOn = await switchOff(organiser);
    const [pitches, viewer] = [[await join(), await join()], await watch()];
    await openTab(viewer.page, "Table");

    for (const phone of pitches) {
      await phone.tap("Start match", "Start");
      await isSent(phone);
      if (phone === pitches[0]) await sees(pitches[1].page, "Another phone is scoring this.");
    }
    await Promise.all(pitches.map(playOut));
    const endedAt = Date.now();
    await seesPoints(
      viewer.page,
      "Ants 2, Bats 0, Cats 0, Dogs 0, Eels 2, Foxes 0, Goats 0, Hawks 0"
    );
    t.diagnostic(`from a result to a viewer's table: ${Date.now() - endedAt} ms`);

    const names = [
      ...Array.from({ length: 10 }, (_, at) => `Match ${at + 3}`),
      "Semi-final 1",
      "Semi-final 2",
      "Final",
    ];
    for (const [at, name] of names.entries()) {
      const phone = pitches[at % 2];
      await sees(phone.page, new RegExp(`^${name}: `));
      await phone.tap("Next match", "Start");
      await playOut(phone);
    }
    await sees(viewer.page, /are the champions$/);
    await pitches[0].tap("Awards", pitches[0].page.getByTestId("award-player"));
    await sees(pitches[0].page, "Matches");
    assert.equal(await button(pitches[0].page, "Rename, join or split").count(), 0);

    const { page, tap } = await switchOn("/");
    await sees(page, "Show 12 more", SOON);
    await tap(homeRows(page).first(), "Share");
    const code = await page.getByTestId("code").innerText();
    await viewer.page.goto(`/watch/${code}`);
    await sees(viewer.page, /won by/);
  }
);

scenario(
  "a scorer is offline for a whole fixture, which another phone also plays",
  async (open) => {
    const { organiser, join, watch } = await sharedCup(open);
    const [away, other, viewer] = [await join(), await join(), await watch()];
    await away.context.setOffline(true);
    await away.page.reload();
    await sees(away.page, "Ready offline");
    await startFixture(away, "Match 1");
    await playOut(away);

    // The organiser has it set up too, and never starts it.
    await organiser.tap("Start match");
    await other.tap("Start match", other.page.getByRole("radio", { name: "Bowl" }), "Start");
    await sees(organiser.page, "Another phone has started this fixture.");
    await playOut(other);
    await seesPoints(viewer.page, "Ants 0, Bats 2, Cats 0, Dogs 0");

    await away.context.setOffline(false);
    await seesPoints(viewer.page, "Ants 2, Bats 0, Cats 0, Dogs 0");
    const { page, tap } = organiser;
    await page.goto("/series/cup");
    await tap("Match 1 has more than one result");
    await tap(page.getByRole("dialog").getByText(/^Bats won/));
    await seesPoints(viewer.page, "Ants 0, Bats 2, Cats 0, Dogs 0");
    await away.tap("Back");
    await seesPoints(away.page, "Ants 0, Bats 2, Cats 0, Dogs 0");
    await tap("Back");
    await homeRows(page).nth(1).waitFor(SOON);
    assert.deepEqual(
      (await homeRows(page).allInnerTexts()).map((text) => /won by/.test(text)),
      [true, true]
    );
  }
);

scenario("a dead phone's match is taken over, and the phone learns of it", async (open) => {
  const { join, watch } = await sharedCup(open);
  const [first, second, viewer] = [await join(), await join(), await watch()];
  await startFixture(first, "Match 1");
  await first.enter("6", "1");
  await second.tap(card(second.page, "result", "7/0"));
  await sees(second.page, "Live View");
  await seesScore(second.page, "7/0");
  await second.tap("Back");
  const switchOn = await switchOff(first);

  await takeOver(second, "Match 1");
  await seesScore(second.page, "7/0", "0.2");
  await playOut(second);
  await seesPoints(viewer.page, "Ants 2, Bats 0, Cats 0, Dogs 0");
  await second.tap("Back", "Back");
  assert.equal(await shown(second.page, "Following").count(), 0);

  const { page, tap } = await switchOn("/");
  await homeRows(page).filter({ hasText: "Ants won by 11 runs" }).waitFor(SOON);
  assert.equal(await homeRows(page).count(), 1);
  await tap(homeRows(page));
  await sees(page, /^The match has ended/);
  await tap("Back");
  await longPress(homeRows(page));
  await tap("Delete");
  await sees(page, /Only your copy will be gone\. Diwali Cup keeps its result/);
  await tap("Delete");
  await tap(shown(page, "Diwali Cup"));
  await seesPoints(page, "Ants 2, Bats 0, Cats 0, Dogs 0");
});

scenario(
  "a correction after the semi-finals began moves the table, and not the draw",
  async (open) => {
    const { organiser, join, watch } = await sharedCup(open, {
      draw: { groups: 2, qualifiers: 4 },
    });
    const [scorer, viewer] = [await join(), await watch()];
    await scorer.tap("Start match", "Start");
    await scorer.enter("4", "0 bowled", "start", "2", "0 bowled");
    for (const play of [playOut, ({ enter }) => enter("6")]) {
      await scorer.tap("Next match", "Start");
      await play(scorer);
    }
    await seesPoints(viewer.page, "Ants 2, Bats 0, Cats 2, Dogs 0");
    const semiFinals = async () => {
      await openTab(viewer.page, "Finals");
      await card(viewer.page, "result", "6/0").waitFor();
      return card(viewer.page, "fixture", /^Semi-final 2/).innerText();
    };
    const drawn = await semiFinals();

    const { page, tap, enter } = organiser;
    await tap("Back", homeRows(page).filter({ hasText: "won by 2 runs" }));
    await tap("Menu", "Reopen");
    await enter("undo", "4");
    await seesPoints(viewer.page, "Ants 0, Bats 2, Cats 2, Dogs 0");
    assert.equal(await semiFinals(), drawn);
    await playOut(scorer);
    await card(viewer.page, "result", "Ants won by 10 runs").waitFor();
  }
);

scenario("a stranger undoes a match, and the organiser puts it back", async (open) => {
  const { organiser, join, watch, links } = await sharedCup(open);
  const [scorer, stranger, viewer] = [await join(), await join(), await watch()];
  await startFixture(scorer, "Match 1");
  await scorer.enter("6", "4");
  await card(stranger.page, "result", "10/0").waitFor();
  await takeOver(stranger, "Match 1");
  await stranger.enter("undo", "undo");
  await card(viewer.page, "result", /(?<!1)0\/0/).waitFor();
  await stranger.tap("Back");
  await startFixture(stranger, "Match 2");
  await playOut(stranger);
  await seesPoints(viewer.page, "Ants 0, Bats 0, Cats 2, Dogs 0");

  const { page, tap } = organiser;
  await toShare(organiser);
  await tap("Scorers' link", "Replace this link", "Replace");
  await sees(page, /Taken over with an old link/);
  await tap("Cats v Dogs", "Take out of the series", "Take out", "Ants v Bats", "Put this back");
  await sees(page, /^It is put back/);
  await tap("Get the new link");
  const newLink = await sentLink(organiser, "Send link");
  await seesPoints(viewer.page, "Ants 0, Bats 0, Cats 0, Dogs 0");
  await openTab(viewer.page, "Matches");
  await card(viewer.page, "result", "10/0").waitFor();

  await stranger.tap("Back");
  await sees(stranger.page, /^Your scorers' link was replaced/, SOON);
  await takeOver(stranger, "Match 1");
  await sees(stranger.page, /^Your link was replaced/);
  await sees((await open({ path: links.scorers })).page, "This link does not work");

  // The honest scorer had the old link too.
  await scorer.page.goto("/series/cup");
  await startFixture(scorer, "Match 2");
  await playOut(scorer);
  await sees(scorer.page, "Needs the new link", SOON);
  await scorer.page.goto(newLink);
  await sees(scorer.page, "1 match already on this phone will go too.");
  await scorer.tap("Join as a scorer");
  await seesPoints(viewer.page, "Ants 0, Bats 0, Cats 2, Dogs 0");
  await scorer.page.goto("/");
  await scorer.tap(homeRows(scorer.page).filter({ hasText: "Handed over" }), "Take over scoring");
  await seesScore(scorer.page, "10/0", "0.2");
});

scenario(
  "the organiser's link gives a new phone the series, and replacing it shuts out the old",
  async (open) => {
    const { organiser, join, watch, links } = await sharedCup(open);
    const [scorer, viewer] = [await join(), await watch()];
    await startFixture(organiser, "Match 1");
    await playOut(organiser);
    await seesPoints(viewer.page, "Ants 2, Bats 0, Cats 0, Dogs 0");
    const switchOn = await switchOff(organiser);

    const fresh = await join(links.organiser, "Join as the organiser");
    const { page, tap } = fresh;
    await toShare(fresh);
    await tap("Scorers' link");
    assert.equal(await sentLink(fresh, "Send link"), links.scorers);
    await tap("Close", "Organiser's link", "Replace this link");
    await sees(page, /will both stop working/);
    await tap("Replace");
    await sees(page, "There are no matches to check.");
    await tap("Get the new link");
    const newLink = await sentLink(fresh, "Send to myself");
    await tap("Close", "Back", "Edit series", "Name");
    await page.getByRole("textbox", { name: "Name" }).fill("Holi Cup");
    await tap("Save", "Back", "Back");
    await sees(viewer.page, "Holi Cup");
    await homeRows(page).filter({ hasText: "Ants won" }).waitFor(SOON);

    await sees(scorer.page, /^Your scorers' link was replaced/, SOON);
    await switchOn();
    await sees(organiser.page, "Sharing has stopped.", SOON);
    await organiser.page.goto(newLink);
    await organiser.tap("Join as the organiser");
    await sees(organiser.page, "Holi Cup");
    await isSent(organiser);
  }
);

scenario(
  "Stop sharing collects every match, and leaves no name in the server's files",
  async (open, t) => {
    const server = await startServer();
    t.after(() => server.stop());
    const files = () =>
      readdirSync(server.dataDir)
        .map((name) => readFileSync(pathOf(server.dataDir, name), "latin1"))
        .join();
    const NAMES = /Diwali|Ravi|Amit|Ants|Bats|Cats|Dogs/;
    const { organiser, join, watch } = await sharedCup(open, { server, mode: "detailed" });
    const [scorer, viewer] = [await join(), await watch()];
    await toShare(organiser);
    await organiser.context.setOffline(true);
    await startFixture(scorer, "Match 1");
    await playOut(scorer);
    await scorer.tap("Next match", "Start");
    await scorer.enter("6");
    await card(viewer.page, "result", "6/0").waitFor();
    assert.match(files(), NAMES);

    const { page, tap } = organiser;
    await tap(
      "Stop sharing",
      page.getByRole("dialog").getByRole("button", { name: "Stop sharing" })
    );
    await sees(page, /^You are offline, so the series is still shared/, SOON);
    await organiser.context.setOffline(false);
    await sees(page, /The server has deleted the series/, SOON);
    await tap("Done", "Back");
    await homeRows(page).filter({ hasText: "6/0" }).waitFor();
    await homeRows(page).filter({ hasText: "Ants won" }).waitFor();
    await shown(viewer.page, "Ants").first().waitFor({ state: "hidden" });

    await scorer.enter("1");
    await shown(scorer.page, /^Sharing /).waitFor({ state: "hidden", ...SOON });
    await scorer.tap("Back");
    await sees(scorer.page, /^The organiser has stopped sharing/, SOON);
    await card(scorer.page, "result", "7/0").waitFor();
    assert.doesNotMatch(files(), NAMES);
  }
);
