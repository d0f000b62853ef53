import assert from "node:assert/strict";
import { join } from "node:path";
import { scoreText } from "../core/cricket/index.js";
import { digestOf } from "../core/digest/digest.js";
import { createLiveApi } from "../src/api/liveApi.js";
import { generatedCup } from "../testing/generatedSeries.js";
import { SERIES_CODE, matchCode, publishCup } from "../testing/publishedCup.js";
import { startServer } from "../testing/serverProcess.js";
import { sees, seesScore } from "./support/scorer.js";
import { publishedCode, scenario } from "./support/suite.js";

const MINUTE_MS = 60_000;
const TV = { width: 1920, height: 1080 };
const SCREENS = {
  tv: TV,
  sideways: { width: 640, height: 360 },
  tablet: { width: 1024, height: 768 },
  upright: { width: 360, height: 640 },
};
const TEAMS = [
  ...["Lane Lions", "Shivaji Park Residency Wing A", "Gully Tigers", "Park Rangers"],
  ...["Night Owls", "Sector 17 Kings", "لاہور شاہین", "Old Boys"],
];
const PLAYED = 4;
const CUP = generatedCup({
  ...{ teams: TEAMS, overs: 20, played: PLAYED, inPlay: 4 },
  draw: { groups: 2, qualifiers: 4 },
});

const scoreOf = (match) => scoreText(digestOf(match).innings.at(-1));
const tiles = (page) => page.getByTestId("match-tile");
const picture = (page, name, options) =>
  page.screenshot({ path: join(import.meta.dirname, `screenshots/big-${name}.png`), ...options });

async function seesTiles(page, count) {
  await tiles(page).nth(count).waitFor({ state: "detached" });
  await (
    count > 0
      ? tiles(page)
          .getByTestId("score")
          .nth(count - 1)
      : page.getByTestId("between-matches")
  ).waitFor();
}

/** The cup with its first results, and none of the matches in play yet. */
async function ground(t) {
  let server = await startServer();
  t.after(() => server.stop());
  const api = createLiveApi(server.url);
  const published = await publishCup(api, { plan: CUP.planned });
  const longAgo = { ageMs: 10 * MINUTE_MS };
  for (let index = 0; index < PLAYED; index++)
    await published.publish(index, CUP.matches[index], longAgo);
  return {
    ...{ ...published, server },
    begin: (index, more) => published.publish(index, CUP.matches[index], more),
    finish: (index, more) => published.publish(index, CUP.playedTo(index), more),
    finishLongAgo: (index) =>
      published.publish(index, CUP.playedTo(index), { ageMs: 2 * MINUTE_MS }),
    async outage(meanwhile) {
      await server.stop();
      await meanwhile();
      server = await startServer({ port: server.port, dataDir: server.dataDir });
    },
  };
}

/** Runs in the page: the words that reach past their card or the screen. */
const spilledWords = () =>
  [...document.querySelectorAll("[role=main] [dir=auto]")].flatMap((node) => {
    const frame = node.closest("[data-testid=match-tile], [data-testid=strip], [role=main]");
    const [own, outer] = [node, frame].map((each) => each.getBoundingClientRect());
    const isOut = own.width > 0 && (own.right > outer.right + 1 || own.bottom > outer.bottom + 1);
    return isOut ? [node.textContent] : [];
  });

scenario("the Scoreboard fills any screen with none, one, two or four matches", async (open, t) => {
  const { server, begin, finish } = await ground(t);
  const { page } = await open({ server, viewport: TV, path: `/watch/${SERIES_CODE}/scoreboard` });
  async function look(name) {
    for (const [screen, viewport] of Object.entries(SCREENS)) {
      await page.setViewportSize(viewport);
      await page.waitForFunction(
        (width) =>
          Math.abs(document.querySelector("[data-testid=scoreboard] > div").clientWidth - width) <
          2,
        viewport.width
      );
      await picture(page, `${name}-${screen}`);
      assert.deepEqual(await page.evaluate(spilledWords), [], `${name}, ${screen}`);
      if (name !== "1" || screen === "upright") continue;
      const { height } = await page.getByTestId("score").boundingBox();
      assert.ok(height >= viewport.height / 4, screen);
    }
  }
  await seesTiles(page, 0);
  await page.getByRole("img", { name: "QR code of the viewers' link" }).waitFor();
  await look("0");
  for (const count of [1, 2, 3, 4]) {
    await begin(PLAYED + count - 1);
    await seesTiles(page, count);
    await look(String(count));
  }
  await finish(PLAYED);
  await sees(page, /won by/);
  await look("result");
});

scenario("the TV, all day: no touch", async (open, t) => {
  const { server, begin, finish, finishLongAgo, outage, stop } = await ground(t);
  const { page } = await open({ server, viewport: TV, path: "/health" });
  await page.addInitScript(() => {
    const request = async () => {
      window.isAwake = true;
      return { addEventListener() {}, release() {} };
    };
    Object.defineProperty(navigator, "wakeLock", { value: { request } });
  });
  await page.goto(`/watch/${SERIES_CODE}/scoreboard`);
  await sees(page, "Last result · Match 4 · Group B");
  assert.equal(await page.evaluate(() => window.isAwake), true);

  await begin(4);
  await seesScore(page, scoreOf(CUP.matches[4]));
  await begin(5);
  await seesTiles(page, 2);
  await begin(5, { ageMs: 6 * MINUTE_MS });
  await sees(page, "Not live · 6 min ago");
  await begin(5, { ageMs: 31 * MINUTE_MS });
  await seesTiles(page, 1);

  await outage(() => sees(page, "Not live · Reconnecting…"));
  await sees(page, "Live");
  await finish(4);
  await tiles(page)
    .getByText(/won by/)
    .waitFor();
  await finishLongAgo(4);
  await sees(page, /^Last result · Match 5/);
  await begin(6);
  await seesScore(page, scoreOf(CUP.matches[6]));

  await stop();
  await sees(page, "Not live · No longer shared");
  assert.doesNotMatch(await page.locator("body").innerText(), /Diwali|Lions/);
});

scenario(
  "a match's Scoreboard gives way to its series, and takes up its scorer's next",
  async (open, t) => {
    const { server, begin, finishLongAgo, finish } = await ground(t);
    await begin(4);
    await begin(5);
    const { page } = await open({
      server,
      viewport: TV,
      path: `/watch/${matchCode(4)}/scoreboard`,
    });
    await seesScore(page, scoreOf(CUP.matches[4]));
    await seesTiles(page, 1);
    await finishLongAgo(4);
    await seesScore(page, scoreOf(CUP.matches[5]));
    await begin(6);
    await seesTiles(page, 2);
    await finish(4, { nextCode: matchCode(6) });
    await seesTiles(page, 1);
    await seesScore(page, scoreOf(CUP.matches[6]));
  }
);

scenario("both views are offered in Share and Live View, and follow Play again", async (open) => {
  const scorer = await open();
  await scorer.begin({ overs: 1, players: 2 });
  const code = await publishedCode(scorer);
  await scorer.tap("Share", "Scoreboard and Overlay");
  const link = await scorer.page.getByTestId("Overlay-link").innerText();
  await picture(scorer.page, "links");
  await scorer.tap("Back", "Back");
  const stream = await open({ viewport: TV, path: link });
  const tv = await open({ viewport: SCREENS.sideways, path: `/watch/${code}` });
  await tv.tap("Share", "Scoreboard and Overlay", "Show it here");
  const both = (check) => Promise.all([tv.page, stream.page].map(check));

  await scorer.enter("4");
  await both((page) => seesScore(page, "4/0"));
  await picture(tv.page, "quick-sideways");
  await scorer.enter("0 bowled", "start", "0 bowled");
  await both((page) => sees(page, /won by 4 runs/));
  await picture(tv.page, "result-alone");
  await scorer.tap("Play again", "Start");
  await scorer.enter("6");
  await both((page) => seesScore(page, "6/0"));
  await stream.page.reload();
  await seesScore(stream.page, "6/0");

  await scorer.tap("Share", "Stop sharing");
  await scorer.tap(scorer.page.getByRole("dialog").getByRole("button", { name: "Stop sharing" }));
  await both((page) => sees(page, /won by 4 runs/));
});

/** The share of the page's pixels, in each of ten bands from the top, that are not clear. */
async function inkIn(page, helper) {
  const png = (await page.screenshot({ omitBackground: true })).toString("base64");
  return helper.evaluate(async (data) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${data}` });
    await image.decode();
    const { width, height } = image;
    const canvas = Object.assign(document.createElement("canvas"), { width, height });
    const context = canvas.getContext("2d", { willReadFrequently: true });
    context.drawImage(image, 0, 0);
    return Array.from({ length: 10 }, (_, band) => {
      const { data: pixels } = context.getImageData(0, (band * height) / 10, width, height / 10);
      return pixels.filter((value, at) => at % 4 === 3 && value > 0).length / (pixels.length / 4);
    });
  }, png);
}

const FIELD =
  "linear-gradient(#7ec8f5, #e8f4fb 35%, #1f6b2c 36%, #67b347 60%, #d9c58f 80%, #4c9a3a)";

scenario("the Overlay is one strip on a clear page, from its first paint", async (open, t) => {
  const { server, begin, finish } = await ground(t);
  await begin(4);
  const { page: helper } = await open({ path: "about:blank" });
  for (const [viewport, colorScheme] of [
    [{ width: 1280, height: 720 }, "light"],
    [TV, "dark"],
  ]) {
    const { page } = await open({ server, viewport, colorScheme, path: "/health" });
    const path = `/watch/${matchCode(4)}/overlay`;
    for (const withheld of ["**/*.js", "**/scorer*.js"]) {
      await page.route(withheld, (route) => route.abort());
      await page.goto(path, { waitUntil: "networkidle" });
      assert.deepEqual(await inkIn(page, helper), Array(10).fill(0), withheld);
      await page.unroute(withheld);
    }
    await page.goto(path);
    await seesScore(page, scoreOf(CUP.matches[4]));
    const ink = await inkIn(page, helper);
    assert.deepEqual(ink.slice(0, 8), Array(8).fill(0));
    assert.ok(ink[8] > 0.5);
    assert.deepEqual(await page.evaluate(spilledWords), []);
    await page.addStyleTag({ content: `html.overlay { background: ${FIELD} !important }` });
    await picture(page, `overlay-${viewport.height}`);
    if (viewport !== TV) continue;
    await finish(4);
    await sees(page, /won by/);
    await picture(page, "overlay-result");
  }
});

scenario(
  "a series' Overlay stays with one scorer, and says when it is not live",
  async (open, t) => {
    const { server, begin, finish, finishLongAgo, outage } = await ground(t);
    const { page } = await open({ server, viewport: TV, path: `/watch/${SERIES_CODE}/overlay` });
    await sees(page, "Not live · No match in play");
    await begin(4);
    await seesScore(page, scoreOf(CUP.matches[4]));
    await finishLongAgo(4);
    await begin(5);
    await seesScore(page, scoreOf(CUP.matches[5]));

    await begin(6);
    await outage(() => sees(page, "Not live · Reconnecting…"));
    await sees(page, "Live");
    await finishLongAgo(5);
    await sees(page, /won by/);
    await begin(7);
    await finish(5, { nextCode: matchCode(7) });
    await seesScore(page, scoreOf(CUP.matches[7]));
    await begin(7, { ageMs: 31 * MINUTE_MS });
    await seesScore(page, scoreOf(CUP.matches[6]));
  }
);
