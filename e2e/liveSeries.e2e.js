import assert from "node:assert/strict";
import { join } from "node:path";
import { scoreLine } from "../core/cricket/index.js";
import { digestOf } from "../core/digest/digest.js";
import { createLiveApi } from "../src/api/liveApi.js";
import { generatedCup } from "../testing/generatedSeries.js";
import { SERIES_CODE, publishCup } from "../testing/publishedCup.js";
import { startServer } from "../testing/serverProcess.js";
import { sees } from "./support/scorer.js";
import { playOut, seesPoints, sharedCup, startFixture, switchOff } from "./support/sharedCup.js";
import { openTab, scenario } from "./support/suite.js";

const CUP = generatedCup({
  teams: ["Lane Lions", "Shivaji Park Residency Wing A", "Gully Tigers", "Park Rangers"],
  ...{ overs: 5, played: 3, inPlay: 1, draw: { groups: 1, qualifiers: 2 } },
});
const SCORE = scoreLine(digestOf(CUP.matches.at(-1)).innings[1]);

async function serverWithCup(t) {
  const server = await startServer();
  t.after(() => server.stop());
  await publishCup(createLiveApi(server.url), { plan: CUP.planned, matches: CUP.matches });
  return server;
}

/** Runs in the page. Notes for each frame, from the first with the text, whether it is still there. */
function trackText(text) {
  const frames = (window.frames_ = []);
  (function look() {
    const isThere = Boolean(document.body?.innerText.includes(text));
    if (isThere || frames.length > 0) frames.push(isThere);
    requestAnimationFrame(look);
  })();
}

scenario("a series' link shows its scores until the app has taken over", async (open, t) => {
  const server = await serverWithCup(t);
  const { page } = await open({ server, path: "/health" });
  await page.addInitScript(trackText, SCORE);
  await page.route("**/*.js", async (route) => {
    await page.waitForFunction(() => window.frames_.length > 0);
    await route.continue();
  });
  // The page alone must be enough.
  await page.route("**/matches/*", (route) => route.abort());
  await page.routeWebSocket(/live/, (socket) => socket.close());
  await page.goto(`/watch/${SERIES_CODE}`);
  await page.getByTestId("result-row").first().waitFor();
  await page.locator("#served-score").waitFor({ state: "detached" });
  assert.ok((await page.evaluate(() => window.frames_)).every(Boolean));
  assert.equal(await page.title(), "Diwali Cup");
});

for (const colorScheme of ["light", "dark"]) {
  scenario(
    `a viewer goes from a series to a match, a player and back, ${colorScheme}`,
    async (open, t) => {
      const server = await serverWithCup(t);
      const look = ({ page }, name) =>
        page.screenshot({
          path: join(import.meta.dirname, `screenshots/live-series-${name}-${colorScheme}.png`),
        });
      const path = `/watch/${SERIES_CODE}`;
      await look(await open({ server, path, colorScheme, javaScriptEnabled: false }), "served");
      const viewer = await open({ server, path, colorScheme });
      const { page, tap } = viewer;
      await page.getByTestId("result-row").first().waitFor();
      await look(viewer, "matches");
      await tap("Share");
      await page.getByRole("img", { name: "QR code of the viewers' link" }).waitFor();
      await tap("Share the matches");
      await sees(page, "Share as text");
      await tap("Close", page.getByTestId("result-row").first());
      await page.getByTestId("score").waitFor();
      await look(viewer, "match");
      await tap(page.getByTestId("line-1-A1"));
      await page.getByTestId("player-match").first().waitFor();
      await page.reload();
      await page.getByTestId("player-match").first().waitFor();
      await look(viewer, "player");
      await tap(page.getByTestId("player-match").first(), "Open the series");
      await openTab(page, "Players");
      await page.getByTestId("player-row").first().waitFor();
      await page.reload();
      await page.getByTestId("player-row").first().waitFor();
      await look(viewer, "players");
      await tap("Share");
      await page.getByRole("button", { name: "Share link" }).tap({ trial: true });
      await look(viewer, "share");
      await tap("Close", "Back");
      await sees(page, "Series · 1 in play · 3 results");
      await look(viewer, "home");
    }
  );
}

scenario("a result reaches a viewer's table with the organiser's phone off", async (open) => {
  const { organiser, join: joinAsScorer, watch } = await sharedCup(open, { teams: "Ants Bats" });
  const scorer = await joinAsScorer();
  await switchOff(organiser);
  const { page } = await watch();
  await seesPoints(page, "Ants 0, Bats 0");
  await startFixture(scorer, "Match 1");
  await playOut(scorer);
  await seesPoints(page, "Ants 2, Bats 0");
});
