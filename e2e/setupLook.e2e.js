// Setting up, series and settings, with long names, from a usual phone to the smallest at 2× text.
import assert from "node:assert/strict";
import { PRESETS } from "../core/cricket/index.js";
import { generatedSeries } from "../testing/generatedSeries.js";
import { storageOf } from "./support/browser.js";
import { cutWords } from "./support/cutWords.js";
import { button, sees } from "./support/scorer.js";
import { longPress, scenario } from "./support/suite.js";

const SERIES = "Koramangala Diwali Box League";
const WINGS = ["Shivaji Park Residency Wing A", "Shivaji Park Residency Wing B"];
const SMALLEST = { width: 320, height: 568 };

function weekend() {
  const matches = generatedSeries({
    count: 7,
    overs: 6,
    wickets: [3, 4],
    series: SERIES,
    endsInFinal: true,
  });
  for (const { players } of matches) {
    Object.values(players).forEach((player) => (player.name += " Venkataraman"));
  }
  const teams = { A: "Visakhapatnam Warriors", B: WINGS[0] };
  const setup = { ...matches[6].setup, teams, rules: { ...PRESETS.Standard, bowlerOvers: 2 } };
  return matches.with(6, { ...matches[6], setup });
}

/** Runs in the page: rows of chips scroll sideways, so they are stacked to bring each into view. */
function stackChips(stacked) {
  for (const row of document.querySelectorAll("[role=group]")) {
    if (getComputedStyle(row).overflowX !== "auto") continue;
    row.firstChild.style.flexDirection = stacked ? "column" : "";
  }
}

const twoFrames = () =>
  new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)));

for (const [name, textSize, options] of [
  ["light", "100%", { colorScheme: "light" }],
  ["small", "100%", { colorScheme: "dark", viewport: SMALLEST }],
  ["large", "200%", { viewport: SMALLEST }],
]) {
  scenario(`no word is cut, and every page has room to scroll: ${name}`, async (open) => {
    const { page, tap } = await open({ stored: storageOf(weekend()), ...options });
    await page.addStyleTag({ content: `html { font-size: ${textSize} }` });
    const field = (label) => page.getByRole("textbox", { name: label, exact: true }).first();
    const faults = [];
    async function inspect(screen, focus) {
      await page.getByTestId("tap-shield").waitFor({ state: "detached" });
      await focus?.scrollIntoViewIfNeeded();
      await page.evaluate(twoFrames);
      await page.screenshot({ path: `e2e/screenshots/setup-${name}-${screen}.png` });
      const scope = page.getByRole("main").or(page.getByRole("dialog"));
      await scope.evaluate((root) =>
        root.querySelectorAll("div").forEach((box) => (box.scrollTop = 0))
      );
      await page.evaluate(stackChips, true);
      faults.push(...[...new Set(await cutWords(scope))].map((word) => `${screen}: ${word}`));
      await page.evaluate(stackChips, false);
      const isCrowded = await scope.evaluate((root) =>
        [...root.querySelectorAll("div")]
          .filter((box) => getComputedStyle(box).overflowY === "auto")
          .some((box) => box.clientHeight < Math.min(box.scrollHeight, innerHeight / 3))
      );
      if (isCrowded) faults.push(`${screen}: under a third of the screen scrolls`);
    }

    await sees(page, /^7 matches/);
    const final = page.getByTestId("match-row").first();
    await inspect("home", final);
    await longPress(final);
    await tap("Delete");
    await inspect("delete");
    await tap("Cancel", "Settings");
    await inspect("settings", button(page, "Open a backup or match"));
    await tap("Teams and people");
    await inspect("people", button(page, `Forget ${WINGS[0]}`));
    await tap(`Forget ${WINGS[0]}`);
    await inspect("forget");

    await tap("Cancel", "Back", "Back", "New Match");
    await inspect("offers", button(page, WINGS[0]).first());
    await tap(button(page, WINGS[0]).first(), WINGS[1]);
    await inspect("teams", field("Team A"));
    await inspect("series", button(page, SERIES));
    await tap(SERIES, "Semi-final", page.getByRole("button", { name: /^Rules: / }));
    await tap(page.getByRole("radio", { name: "Pairs" }));
    await inspect("rules");
    await tap("Done", "Create");
    await inspect("picking");
    await tap("New name");
    await inspect("new-name");
    await tap("Close", "Edit names");
    await inspect("players");
    await field("Player 2").fill("");
    await inspect("typing");
    await tap(button(page, "Paste a list").first());
    await field("List").fill(
      "*Sunday*\n1. Balakrishnan\n2. Gurpreet\n3. Gurpreet\n4. Balakrishnan"
    );
    await inspect("paste");
    await tap("Use 4 names");
    await inspect("pasted");
    await tap("Continue");
    await inspect("doubts");
    await tap("All are new");
    await inspect("toss");
    await tap("Menu", "Series");
    await inspect("knockout");
    assert.deepEqual(faults, []);
  });
}
