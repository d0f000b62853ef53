// Scoring and its sheets on the smallest phone, at the usual text size and at twice that.
import assert from "node:assert/strict";
import { join } from "node:path";
import { playedMatch } from "../testing/cardMatches.js";
import { storageOf } from "./support/browser.js";
import { cutWords } from "./support/cutWords.js";
import { isInSight } from "./support/sight.js";
import { sees } from "./support/scorer.js";
import { scenario } from "./support/suite.js";

const viewport = { width: 320, height: 568 };

const chase = () =>
  playedMatch(
    "start A1 A2 B1, penalty 99, 6, end, start B1 B2 A1, 1, 4, 0, 2, wd, 6, 1, bowler A2, 6, nb",
    {
      overs: 20,
      teams: { A: "Shivaji Park Residency Wing A", B: "Koramangala Kings" },
      names: {
        A: "Venkataraghavan,Mohammed Azharuddin,Dev,Kiran,Zoya",
        B: "Chandrasekhar,Harmanpreet Kaur,Sam,Tariq,Uma",
      },
    }
  );

for (const [scale, colorScheme] of [
  [1, "light"],
  [2, "dark"],
]) {
  scenario(`no word is cut at 320×568 with text at ${scale}×`, async (open) => {
    const match = chase();
    const { page, tap } = await open({
      viewport,
      colorScheme,
      stored: storageOf([match]),
      path: `/match/${match.id}`,
    });
    await page.addStyleTag({ content: `html { font-size: ${16 * scale}px }` });
    const cut = [];
    let count = 0;
    /** Taps each control in turn, and inspects where that ends. */
    async function inspect(name, ...controls) {
      await tap(...controls);
      await page.getByTestId("tap-shield").waitFor({ state: "detached" });
      const file = `text-${scale}x-${String((count += 1)).padStart(2, "0")}-${name}.png`;
      await page.screenshot({ path: join(import.meta.dirname, "screenshots", file) });
      cut.push(...(await cutWords(page.locator("#root"))).map((word) => `${name}: ${word}`));
    }
    const lastBall = page.getByRole("button", { name: /^Ball \d+:/ }).last();

    await sees(page, "FREE HIT");
    await inspect("scoring");
    for (const part of [page.getByTestId("score"), page.getByText("FREE HIT"), lastBall]) {
      assert.ok(await isInSight(part), String(part));
    }
    await inspect("no-ball", "No-ball");
    await inspect("more", "Close", "More");
    await inspect("penalty", "Penalty runs");
    await inspect("wide", "Close", "2", "Wide");
    await inspect("ball", "Close", lastBall);
    await inspect("edit", "Edit");
    await inspect("corrected", "1");
    await inspect("wicket", "Wicket");
    await inspect("retired", "Retired");
    await inspect("other-ways", "Back", "Other");
    await inspect("run-out", "Back", "Run out");
    await inspect("who-is-out", "0");
    await inspect("new-batter", "Back", "Back", "Caught");
    await inspect("add-a-player", "Add a player");
    await inspect("next-bowler", "Back", "Sam", "0", "0", "0");
    await inspect("player", "Venkataraghavan", page.getByTestId("Bowler"));
    await inspect("menu", "Close", "Menu");
    await inspect("players", "Players");
    await inspect("team-names", "Back", "More", "Team names");
    await inspect("toss", "Back", "Toss");
    await inspect("award", "Back", "Award the match");
    await inspect("revise", "Back", "Back", "Revise overs and target");
    await inspect("end-innings", "Back", "End Innings");
    await inspect("reopened", "End Innings", "Reopen");
    assert.deepEqual(cut, []);
  });

  scenario(`no word of the break is cut at 320×568 with text at ${scale}×`, async (open) => {
    const { page, begin, enter } = await open({ viewport, colorScheme });
    await page.addStyleTag({ content: `html { font-size: ${16 * scale}px }` });
    await begin({ mode: "Detailed", teams: ["Shivaji Park Strikers", "Koramangala Kings"] });
    await enter("4", "end");
    await sees(page, "Innings Break");
    const path = join(import.meta.dirname, "screenshots", `text-${scale}x-break.png`);
    await page.screenshot({ path });
    assert.deepEqual(await cutWords(page.locator("#root")), []);
  });
}
