import assert from "node:assert/strict";
import { storedTexts } from "./support/browser.js";
import { button, sees, seesScore, shown } from "./support/scorer.js";
import { join, longPress, marksOn, publishedCode, scenario } from "./support/suite.js";

const CLIPBOARD = { permissions: ["clipboard-read", "clipboard-write"] };
const MOVED = /^Scoring has moved to another phone/;
// An idle phone asks the server every 15 seconds.
const SOON = { timeout: 45_000 };

/** From Scoring, and back to it. */
async function scorerLinkFrom({ page, tap }) {
  await tap("Share", "Hand over scoring", "Make a scorer's link");
  await sees(page, /^Ready\./);
  await page.getByRole("img", { name: "QR code of the scorer's link" }).waitFor();
  await tap("Send link");
  await sees(page, /^Copied/);
  const message = await page.evaluate(() => navigator.clipboard.readText());
  await tap("Close", "Back");
  const [path, code, key] = /\/score\/(\w+)#(\w+)$/.exec(message);
  return { message, path, code, key };
}

/** A match at 5/0 with a link out, and a viewer all of whose snapshots are kept. */
async function offered(open) {
  const first = await open(CLIPBOARD);
  await first.begin();
  await first.enter("4");
  const link = await scorerLinkFrom(first);
  const viewer = await open({ path: "/health" });
  const snapshots = [];
  viewer.page.on("websocket", (socket) =>
    socket.on("framereceived", ({ payload }) => {
      const { data } = JSON.parse(payload);
      if (data) snapshots.push(data);
    })
  );
  await viewer.page.goto(`/watch/${link.code}`);
  while (snapshots.length === 0) await viewer.page.waitForTimeout(50);
  await first.enter("1");
  await seesScore(viewer.page, "5/0");

  /** Each total that the viewer was sent, in order, with nothing in between. */
  async function viewerSaw(...totals) {
    await seesScore(viewer.page, `${totals.at(-1)}/0`);
    const runs = snapshots.map(({ innings }) => innings[0].runs);
    assert.deepEqual(
      runs.filter((total, index) => total !== runs[index - 1]),
      [4, 5, ...totals]
    );
    assert.equal(new Set(snapshots.map(({ publisherId }) => publisherId)).size, 1);
    assert.ok(!JSON.stringify(snapshots).includes(link.key));
  }
  /** Enters a ball, and waits until the viewer has it. */
  async function score(phone, ball, total) {
    await phone.enter(ball);
    await seesScore(viewer.page, total);
  }
  return { first, link, viewer, viewerSaw, score };
}

async function takeOver(phone, total) {
  await phone.tap("Take over scoring");
  await sees(phone.page, "Sharing active");
  await seesScore(phone.page, total);
  return phone;
}

scenario(
  "with the first phone on, its pad goes off, and deleting its copy erases nothing",
  async (open) => {
    const { first, link, viewer, viewerSaw, score } = await offered(open);
    const second = await open({ path: "/health" });
    const addresses = [];
    second.context.on("request", (request) => addresses.push(request.url().split("#")[0]));
    await second.page.goto(link.path);
    await seesScore(second.page, "5/0");
    await second.page.reload();
    await seesScore(second.page, "5/0");
    await score(first, "2", "7/0");
    await takeOver(second, "7/0");
    await score(second, "edit 1 6", "9/0");

    await sees(first.page, MOVED, SOON);
    await sees(first.page, /It got every ball/);
    assert.equal(await button(first.page, "Undo").count(), 0);
    await first.tap("Back");
    await longPress(first.page.getByTestId("match-row"));
    await first.tap("Delete", "Delete");
    await first.page.getByRole("dialog").waitFor({ state: "detached" });
    await second.enter("3");
    await viewerSaw(7, 9, 12);
    assert.deepEqual(await marksOn(viewer.page), ["6", "1", "2", "3"]);
    assert.ok(![...addresses, second.page.url()].join().includes(link.key));
  }
);

scenario("with the first phone off, it is told when it comes back", async (open) => {
  const { first, link, viewerSaw, score } = await offered(open);
  const address = first.page.url();
  await first.page.goto("about:blank");
  const second = await takeOver(await open({ path: link.path }), "5/0");
  await score(second, "6", "11/0");
  await first.page.goto(address);
  await sees(first.page, MOVED);
  await first.tap("Follow live");
  await seesScore(first.page, "11/0");

  await second.page.goto(link.path);
  await second.enter("1");
  await viewerSaw(11, 12);
});

scenario("unsent balls stay in the first phone's copy, through a hand back too", async (open) => {
  const { first, link, viewer, viewerSaw, score } = await offered(open);
  await first.context.setOffline(true);
  await first.enter("6", "6");
  const second = await takeOver(await open({ path: link.path, ...CLIPBOARD }), "5/0");
  await score(second, "2", "7/0");
  await first.context.setOffline(false);
  await sees(first.page, /It never got 2 balls from here/, SOON);
  await storedTexts(first.page);
  await first.page.reload();
  await sees(first.page, MOVED);
  await seesScore(first.page, "17/0");

  await first.page.goto((await scorerLinkFrom(second)).path);
  await sees(first.page, /^This device has another version/);
  await first.tap("Take over scoring");
  await sees(first.page, "17/0 (0.4)");
  await first.tap("Back");
  await seesScore(first.page, "7/0");
  await first.enter("3");
  await viewerSaw(7, 10);
  assert.deepEqual(await marksOn(viewer.page), ["4", "1", "2", "3"]);
  await first.tap("Back");
  assert.match(await first.page.getByTestId("match-row").innerText(), /10\/0[^]*Two versions/);
});

scenario("when the other phone dies, the first carries on under a new code", async (open) => {
  const { first, link } = await offered(open);
  const second = await takeOver(await open({ path: link.path }), "5/0");
  await second.page.close();
  await sees(first.page, MOVED, SOON);
  await first.tap("Back");
  await longPress(first.page.getByTestId("match-row"));
  await first.tap("Delete");
  await sees(first.page, /The other phone and its viewers keep the match/);
  await first.tap("Cancel", first.page.getByTestId("match-row"), "Carry on here", "Carry on");
  await first.enter("6");
  await seesScore(first.page, "11/0");
  assert.notEqual(await publishedCode(first), link.code);
});

scenario("a hand back pasted into Join replaces the first phone's copy", async (open) => {
  const { first, link, viewerSaw, score } = await offered(open);
  const second = await takeOver(await open({ path: link.path, ...CLIPBOARD }), "5/0");
  await score(second, "2", "7/0");
  const back = await scorerLinkFrom(second);
  await first.tap("Back", "Join by Code");
  await join(first, back.message);
  await first.page.waitForURL(back.path);
  await takeOver(first, "7/0");
  await score(first, "undo", "5/0");
  await sees(second.page, MOVED, SOON);
  await viewerSaw(7, 5);
  await first.tap("Back");
  await first.page.getByTestId("match-row").filter({ hasText: "5/0" }).waitFor();
  assert.equal(await first.page.getByTestId("match-row").count(), 1);
});

scenario("a wrong, withdrawn or used key, or the code alone, gives nothing", async (open) => {
  const { first, link, viewerSaw, score } = await offered(open);
  const other = await open({ path: `/score/${link.code}` });
  await sees(other.page, "Part of this link is missing");
  await other.page.goto(`/score/${link.code}#${"0".repeat(32)}`);
  await sees(other.page, "This link does not work");

  await other.page.goto(link.path);
  await seesScore(other.page, "5/0");
  await first.tap("Share", "Hand over scoring");
  await Promise.all([
    first.page.waitForResponse(`**/matches/${link.code}`),
    first.tap("Withdraw link"),
  ]);
  await other.tap("Take over scoring");
  await sees(other.page, "This link does not work");
  await first.tap("Close", "Back");
  await score(first, "2", "7/0");

  const next = await scorerLinkFrom(first);
  await takeOver(await open({ path: next.path }), "7/0");
  await other.page.goto(next.path);
  await sees(other.page, "This link has been used");
  await viewerSaw(7);
});

scenario("of two people who take over at once, one scores", async (open) => {
  const { link, viewerSaw } = await offered(open);
  const rivals = await Promise.all([open({ path: link.path }), open({ path: link.path })]);
  const held = [];
  for (const { context } of rivals) {
    await context.route("**/handover", (route) => {
      if (route.request().method() !== "POST") return route.continue();
      if (held.push(route) === 2) held.forEach((each) => each.continue());
    });
  }
  const endings = await Promise.all(
    rivals.map(async ({ page, tap }) => {
      await tap("Take over scoring");
      return shown(page, /^(Sharing active|This link has been used)$/).innerText();
    })
  );
  assert.deepEqual(endings.toSorted(), ["Sharing active", "This link has been used"]);
  await rivals[endings.indexOf("Sharing active")].enter("6");
  await viewerSaw(11);
});

scenario("a phone that is showing the link's QR code sees the scoring move", async (open) => {
  const { first, link } = await offered(open);
  await first.tap("Share", "Hand over scoring");
  await takeOver(await open({ path: link.path }), "5/0");
  await sees(first.page, MOVED);
  await first.page.waitForURL("/match/*");
  await first.tap("Back");
  await first.page.getByTestId("match-row").waitFor();
});
