import assert from "node:assert/strict";
import { latestCard, scoreLine, scoreText, scoreboardOf } from "../core/cricket/index.js";
import { snapshotOf } from "../core/live/snapshotOf.js";
import { createLiveApi } from "../src/api/liveApi.js";
import { generatedMatch } from "../testing/generatedMatch.js";
import { CODE, TOKEN } from "../testing/liveServer.js";
import { startServer } from "../testing/serverProcess.js";
import { sees, seesScore } from "./support/scorer.js";
import { openTab, scenario } from "./support/suite.js";

const PATH = `/watch/${CODE}`;
const FINISHED = generatedMatch({ overs: 20, fields: { nextCode: "NEXT22" } });
const CHASE = generatedMatch({
  overs: 20,
  until: ({ innings, current }) => innings.length === 2 && current.legalBalls === 111,
});
const LONG_NAMED = generatedMatch({
  overs: 20,
  teams: { A: "Shivaji Park Gymkhana Warriors", B: "Royal Challengers of Sector 17" },
});
const lastCardOf = (match) => latestCard(scoreboardOf(match));
const CHASE_SCORE = scoreText(lastCardOf(CHASE));

async function serverWith(t, match, env) {
  const server = await startServer({ env });
  t.after(() => server.stop());
  const api = createLiveApi(server.url);
  await api.create(snapshotOf(match), TOKEN);
  return { server, api };
}

/** Runs in the page. For each frame from the first that has the text, notes where it is on top. */
function trackPlaces(text) {
  const places = (window.places = []);
  (function look() {
    const place = [...document.querySelectorAll("p, div")]
      .filter((node) => node.textContent === text)
      .map((node) => ({ node, ...node.getBoundingClientRect().toJSON() }))
      .find(({ node, x, y }) => document.elementFromPoint(x + 4, y + 4) === node);
    if (place || places.length > 0) {
      places.push(place && { ...place, node: null, inApp: Boolean(place.node.closest("#root")) });
    }
    requestAnimationFrame(look);
  })();
}

for (const [name, match, text] of [
  ["a chase", CHASE, CHASE_SCORE],
  ["sides with long names", LONG_NAMED, scoreLine(lastCardOf(LONG_NAMED))],
  ["a finished match", FINISHED, scoreLine(lastCardOf(FINISHED))],
]) {
  scenario(
    `the score of ${name} neither vanishes nor jumps as the app takes over`,
    async (open, t) => {
      const { server } = await serverWith(t, match);
      for (const { textSize = 16, ...viewport } of [
        { width: 320, height: 568 },
        { width: 360, height: 640 },
        { width: 568, height: 320 },
        { width: 412, height: 1200, textSize: 20 },
        { width: 360, height: 1200, textSize: 32 },
        { width: 1280, height: 720 },
      ]) {
        const { page } = await open({ server, viewport, path: "/health" });
        const devTools = await page.context().newCDPSession(page);
        await devTools.send("Page.setFontSizes", { fontSizes: { standard: textSize } });
        await page.addInitScript(trackPlaces, text);
        await page.route("**/*.js", async (route) => {
          await page.waitForFunction(() => window.places.length > 0);
          await route.continue();
        });
        // The page alone must be enough.
        await page.route("**/matches/*", (route) => route.abort());
        await page.routeWebSocket(/live/, (socket) => socket.close());
        await page.goto(PATH);
        await sees(page, "Reconnecting…");
        await page.waitForFunction(() => window.places.at(-1)?.inApp);
        const [first, ...rest] = await page.evaluate(() => window.places);
        const near = (place, side) => Math.abs(place?.[side] - first[side]) <= 2;
        const isStill = (place) =>
          near(place, "top") && (near(place, "left") || near(place, "right"));
        assert.equal(first.inApp, false);
        assert.deepEqual(
          rest.filter((place) => !isStill(place)).slice(0, 3),
          [],
          JSON.stringify([viewport, first, rest.at(-1)])
        );
      }
    }
  );
}

scenario(
  "the tab has the score, the link can be passed on, and Home keeps the match",
  async (open, t) => {
    const { server, api } = await serverWith(t, CHASE);
    const { page, tap } = await open({
      server,
      path: PATH,
      permissions: ["clipboard-read", "clipboard-write"],
    });
    await seesScore(page, CHASE_SCORE);
    assert.match(await page.title(), /^Park Rangers \d+\/7, need \d+ off 9$/);
    await api.create(snapshotOf(FINISHED), TOKEN);
    await page.waitForFunction(() => document.title.startsWith("Lane Lions won by"));

    await tap("Share", "Share link");
    await sees(page, /^Copied/);
    assert.ok(
      (await page.evaluate(() => navigator.clipboard.readText())).endsWith(server.url + PATH)
    );
    await tap("Close", "Back");
    await page.waitForFunction(() => document.title === "Live Cricket Scoring");
    await page.goto("/");
    await tap(page.getByTestId("followed-row").filter({ hasText: "Lane Lions won by" }));
    await sees(page, "Match finished");
  }
);

scenario(
  "the header scrolls away on a phone, and stands beside the tabs on a wide screen",
  async (open, t) => {
    const { server } = await serverWith(t, CHASE);
    const { page } = await open({ server, path: PATH });
    await seesScore(page, CHASE_SCORE);
    await page.mouse.move(180, 400);
    await page.mouse.wheel(0, 400);
    await page.waitForFunction(
      () => document.querySelector("[data-testid=score]").getBoundingClientRect().bottom < 0
    );

    await openTab(page, "Balls");
    await page.setViewportSize({ width: 568, height: 320 });
    await page.waitForFunction(() => {
      const boxOf = (selector) => document.querySelector(selector).getBoundingClientRect();
      const [score, tab] = ["[data-testid=score]", "[role=tabpanel][aria-label=Balls]"].map(boxOf);
      return score.top > 0 && score.right < tab.left && tab.height > 180;
    });
  }
);

scenario("a new ball leaves no gap in a scrolled feed, under large text", async (open, t) => {
  const after = (balls) =>
    generatedMatch({ overs: 20, until: ({ current }) => current?.legalBalls === balls });
  const { server, api } = await serverWith(t, after(80));
  const { page } = await open({ server, path: PATH, viewport: { width: 320, height: 568 } });
  await page.addStyleTag({ content: "html { font-size: 32px }" });
  await openTab(page, "Balls");
  await page.mouse.move(160, 300);
  async function scroll(...distances) {
    for (const distance of distances) {
      await page.mouse.wheel(0, distance);
      // The list adds and drops its rows in batches.
      await page.waitForTimeout(500);
    }
  }
  const linesInSight = () =>
    page.getByText(/^\d+\.\d Player/).evaluateAll((lines) =>
      lines
        .filter((line) => {
          const { top, bottom } = line.getBoundingClientRect();
          return bottom > 0 && top < innerHeight;
        })
        .map((line) => line.textContent)
    );
  await scroll(400, 400, 400, 400, 400, 400);
  for (const balls of [81, 82, 83]) {
    const before = await linesInSight();
    assert.ok(before.length >= 4, before.join());
    await api.create(snapshotOf(after(balls)), TOKEN);
    await page.waitForFunction((overs) => document.title.endsWith(overs), `(13.${balls % 6})`);
    await scroll(-60, 60);
    // The new line may push the others down, but the top one must still be drawn.
    assert.ok((await linesInSight()).includes(before[0]), before[0]);
  }
});

scenario("/watch alone opens Join, and a link says when it is rate-limited", async (open, t) => {
  const { server, api } = await serverWith(t, CHASE, { GUESS_LIMIT: "1" });
  const { page } = await open({ server, path: "/watch" });
  await page.getByRole("textbox", { name: "Match code" }).waitFor();
  await api.read("ZZZZZZ");
  await page.goto(PATH);
  await sees(page, "Too many wrong codes from this network.");
});
