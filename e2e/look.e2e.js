// Visits every screen and sheet, and leaves a picture of each in e2e/screenshots/.
import assert from "node:assert/strict";
import { join as joinPath } from "node:path";
import axe from "axe-core";
import { asStored } from "../tools/asStored.js";
import { playScript } from "../tools/script.js";
import { storageOf, storedTexts } from "./support/browser.js";
import { button, sees, shown } from "./support/scorer.js";
import { join, longPress, openTab, scenario } from "./support/suite.js";

async function photograph(page, name) {
  await page.getByTestId("tap-shield").waitFor({ state: "detached" });
  // A tapped control stays dimmed for a moment.
  await page.locator(":active").first().waitFor({ state: "detached" });
  await page.screenshot({ path: joinPath(import.meta.dirname, "screenshots", `${name}.png`) });
}

async function seriousFindings(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

for (const colorScheme of ["light", "dark"]) {
  scenario(`no screen has a serious axe-core finding in the ${colorScheme} theme`, async (open) => {
    const scorer = await open({ colorScheme });
    const { page, tap, enter } = scorer;
    const findings = [];
    let count = 0;
    async function look(name, on = page) {
      await photograph(on, `${colorScheme}-${String((count += 1)).padStart(2, "0")}-${name}`);
      findings.push(...(await seriousFindings(on)).map((finding) => `${name}: ${finding}`));
    }
    /** Taps each in turn, and looks at what it opens. */
    async function walk(...names) {
      for (const name of names) {
        await tap(name);
        await look(name.toLowerCase().replace(/\W+/g, "-"));
      }
    }

    await sees(page, /No matches yet/);
    await look("home-empty");
    await walk("Settings");
    await tap("Back", "Join by Code");
    await join(scorer, "ABC");
    await look("join");
    await tap("Back", "New Match");
    await page.getByRole("textbox", { name: "Overs" }).fill("0");
    await look("new-match");
    await tap("Back");
    await scorer.create({
      overs: 2,
      players: 8,
      mode: "Detailed",
      teams: ["Lane Lions", "Park Rangers"],
    });
    await look("players");
    await walk("Continue", "Striker: Player 1");
    await tap(page.getByTestId("rename-A1"));
    await look("rename");
    await tap("Close", "Start");
    await enter("1", "4", "wd+2", "nb+2lb");
    await look("free-hit");
    await walk("Wicket", "Retired");
    await tap("Back");
    await walk("Run out", "1", "Player 1", "Keeper's end", "Close");
    await tap("Choose the new batter", "Player 3");
    await walk("No-ball", "+6", "More", "Penalty runs");
    await tap("Close", page.getByTestId("Bowler"));
    await look("player");
    await walk("Wrong player");
    await tap("Close");
    await enter("6", "2b", "0");
    await look("next-bowler");
    await tap("Player 2", "Menu");
    await walk("End Innings", "End Innings");
    await enter("start", "4", "0 caught", "batter B3", "wd");
    await look("chase");
    await walk("Wicket", "Other");
    await tap("Close");
    await walk("Ball 10: 4", "Edit");
    await tap("Close");
    await walk("Menu", "Revise overs and target");
    await tap("Back");
    await walk("Players");
    await tap("Back");
    await walk("More");
    for (const row of ["Team names", "Toss", "Rules", "Series", "Award the match"]) {
      await walk(row);
      await tap("Back");
    }
    await tap("Close");
    await walk("Share");
    const path = `/watch/${await page.getByTestId("code").innerText()}`;
    await tap("Back", "Scorecard");
    for (const tab of ["Batting", "Bowling", "Summary", "Balls"]) {
      await openTab(page, tab);
      await look(tab.toLowerCase());
    }

    const viewer = await open({ colorScheme, path });
    const laptop = await open({ colorScheme, path, viewport: { width: 1280, height: 800 } });
    await sees(laptop.page, "Need 23 off 10");
    await look("live-view", viewer.page);
    await look("live-view-laptop", laptop.page);
    await tap("Back");
    await enter("6", "6", "6", "6");
    await look("result");
    await viewer.context.setOffline(true);
    await sees(viewer.page, "Reconnecting…");
    await look("live-view-finished-offline", viewer.page);
    await walk("Reopen", "Finish", "Scorecard");
    await tap("Back", "Back");
    await scorer.begin();
    await enter("1", "4", "0", "0 lbw", "2", "6", "1lb");
    await look("quick");
    await walk("Back");
    await longPress(page.getByTestId("match-row").last());
    await walk("Delete", "Delete");
    await sees(laptop.page, "Match no longer available.");
    await laptop.page.setViewportSize({ width: 360, height: 640 });
    await look("live-view-deleted", laptop.page);
    await laptop.page.goto("/watch/ZZZZZZ");
    await sees(laptop.page, "No live match with this code.");
    await look("live-view-unknown", laptop.page);
    await page.goto("/match/gone");
    await sees(page, "This match is not on this device");
    await look("match-missing");
    assert.deepEqual(findings, []);
  });
}

function withNames(match, names) {
  const renamed = Object.entries(names).map(([id, name]) => [id, { name, person: id }]);
  return asStored(match, { players: { ...match.players, ...Object.fromEntries(renamed) } });
}

/** A chase with the longest names, a 14-ball over and a free hit. */
function crowdedMatch() {
  const name = (letter) => `Mohammed Azharuddin Siddiqui ${letter}`;
  const script =
    "start A1 A2 B1, penalty 99, 6, end, start B1 B2 A1, wd, 4, nb+2lb, wd+4, 6, 1b, wd, nb+6, 2, wd, wd+1, 0, wd, nb";
  const { match } = playScript(
    { overs: 50, players: 11, teams: { A: name("A"), B: name("B") } },
    script.split(", ")
  );
  return withNames(
    match,
    Object.fromEntries(Object.keys(match.players).map((id) => [id, name(id[0])]))
  );
}

const SIZES = [
  { name: "small", viewport: { width: 360, height: 640 }, fits: true },
  { name: "tiny", viewport: { width: 320, height: 568 } },
  { name: "tablet", viewport: { width: 820, height: 1180 }, fits: true },
  { name: "large-text", viewport: { width: 360, height: 640 }, textSize: "24px" },
];

for (const { name, viewport, fits, textSize } of SIZES) {
  scenario(`a crowded over keeps the score and the whole pad in sight: ${name}`, async (open) => {
    const match = crowdedMatch();
    for (const colorScheme of ["light", "dark"]) {
      const { page, tap } = await open({
        viewport,
        colorScheme,
        stored: storageOf([match]),
        path: `/match/${match.id}`,
      });
      await sees(page, "FREE HIT");
      if (textSize) await page.addStyleTag({ content: `html { font-size: ${textSize} }` });
      await photograph(page, `${name}-${colorScheme}-scoring`);

      const keys = await page.getByTestId("pad").getByRole("button").all();
      assert.equal(keys.length, 14);
      for (const each of [...keys, page.getByTestId("score")]) {
        const { x, y, width, height } = await each.boundingBox();
        assert.ok(x >= 0 && y >= 0 && x + width <= viewport.width && y + height <= viewport.height);
        assert.ok(width >= 48 && height >= 48);
      }
      const hidden = await page
        .getByTestId("names-area")
        .evaluate((area) => area.scrollHeight - area.clientHeight);
      if (fits) assert.equal(hidden, 0);

      await tap("Wicket");
      await photograph(page, `${name}-${colorScheme}-wicket`);
      await tap("Close", "Scorecard");
      await photograph(page, `${name}-${colorScheme}-scorecard`);
      const total = await shown(page, "35/0 (0.5)").boundingBox();
      assert.ok(total.x + total.width <= viewport.width - 16);
      await tap("Back", "Back");
      await button(page, "New Match").waitFor();
      await photograph(page, `${name}-${colorScheme}-home`);
    }
  });
}

scenario(
  "full names can be told apart, and an Urdu one keeps the English in order",
  async (open) => {
    const { match } = playScript(
      { overs: 5, players: 3, teams: { A: "لاہور قلندرز", B: "Kids" } },
      "start A1 A2 B1, 6, end, start B1 B2 A1, 1, 0, 0, 0, 0, 0, bowler A2, 1".split(", ")
    );
    const names = { B1: "Mohammed Irfan", B2: "Mohammed Imran", A2: "عمر خان" };
    const stored = withNames(match, names);
    const { page, enter } = await open({
      stored: storageOf([stored]),
      path: `/match/${stored.id}`,
    });
    for (const name of [names.B1, names.B2]) {
      const cut = await shown(page, name).evaluate(
        (text) => text.scrollHeight > text.clientHeight || text.scrollWidth > text.clientWidth
      );
      assert.equal(cut, false);
    }
    await photograph(page, "names-scoring");

    await enter("end");
    await photograph(page, "names-result");
    const [name, won] = await shown(page, /^[^.]+ won by 4 runs$/).evaluate(
      ({ firstChild: text }) =>
        ["ق", "w"].map((letter) => {
          const range = new Range();
          range.setStart(text, text.data.indexOf(letter));
          range.setEnd(text, range.startOffset + 1);
          return range.getBoundingClientRect().x;
        })
    );
    assert.ok(name < won);
  }
);

scenario("a dark start is dark before the app's script has run", async (open) => {
  for (const colorScheme of ["dark", "light"]) {
    const { page, tap } = await open({ colorScheme });
    if (colorScheme === "light") {
      await tap("Settings", page.getByRole("radio", { name: "Dark" }));
      await storedTexts(page);
    }
    await page.route("**/*.js", (route) => route.abort());
    await page.reload();
    const ground = await page.evaluate(
      () => getComputedStyle(document.documentElement).backgroundColor
    );
    assert.equal(ground, "rgb(11, 18, 32)");
  }
});
