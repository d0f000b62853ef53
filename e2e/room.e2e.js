// How Scoring, the break and the toss share out the screen.
import assert from "node:assert/strict";
import { join } from "node:path";
import { neverShared, playedMatch } from "../testing/cardMatches.js";
import { storageOf } from "./support/browser.js";
import { button } from "./support/scorer.js";
import { isInSight } from "./support/sight.js";
import { scenario } from "./support/suite.js";

const ORDINARY = ["360x640", "360x740", "390x844", "412x915"];
const LONG_NAMES = {
  teams: { A: "Shivaji Park Residency Wing A", B: "Koramangala Kings" },
  names: {
    A: "Venkataraghavan,Mohammed Azharuddin,Dev,Kiran,Zoya",
    B: "Chandrasekhar,Harmanpreet Kaur,Sam,Tariq,Uma",
  },
};
const OVER = "1, 4, 0, 2, wd, 6, 1";

async function resume(open, script, { size, scale = 1, ...setup }) {
  const match = neverShared(playedMatch(script, { overs: 10, ...setup }));
  // Or Play again would first ask who they are.
  for (const [id, player] of Object.entries(match.players)) player.person = id;
  const [width, height] = size.split("x").map(Number);
  const phone = await open({
    viewport: { width, height },
    stored: storageOf([match]),
    path: `/match/${match.id}`,
  });
  await phone.page.addStyleTag({ content: `html { font-size: ${16 * scale}px }` });
  await button(phone.page, "Menu").waitFor();
  return phone;
}

async function settle(page, name) {
  await page.getByTestId("tap-shield").waitFor({ state: "detached" });
  await page.screenshot({ path: join(import.meta.dirname, "screenshots", `room-${name}.png`) });
}

const sizeOf = (text) => text.evaluate((node) => parseFloat(getComputedStyle(node).fontSize));
const lastBall = (page) => page.getByRole("button", { name: /^Ball \d+:/ }).last();

/** The share of the score panel's height that lies above its first word or below its last. */
const blankShare = (page) =>
  page
    .getByTestId("score")
    .locator("../..")
    .evaluate((panel) => {
      const words = [...panel.querySelectorAll("[dir]")].map((each) =>
        each.getBoundingClientRect()
      );
      const used = Math.max(...words.map((w) => w.bottom)) - Math.min(...words.map((w) => w.top));
      return 1 - used / panel.offsetHeight;
    });

for (const size of ORDINARY) {
  scenario(`at ${size} the names get the room, and no score panel is half blank`, async (open) => {
    const { page } = await resume(open, `start A1 A2 B1, ${OVER}, bowler B2, 6`, { size });
    await settle(page, `${size}-detailed`);
    assert.ok((await blankShare(page)) < 0.2);
    for (const name of ["Ravi", "Asha", "Meena"]) {
      assert.ok((await sizeOf(page.getByText(name))) >= 20, name);
      assert.ok(await isInSight(page.getByText(name)), name);
    }
    const quick = await resume(open, "start, 4", { size, mode: "quick" });
    await settle(quick.page, `${size}-quick`);
    assert.ok((await blankShare(quick.page)) < 0.35);
  });

  scenario(`at ${size} a long chase keeps its last ball in sight`, async (open) => {
    const runs = `penalty 99, penalty 99, ${OVER}`;
    const script = `start, ${runs}, penalty 99, end, start, ${runs}, nb`;
    const { page } = await resume(open, script, { size, mode: "quick", ...LONG_NAMES });
    await settle(page, `${size}-chase`);
    assert.ok(await isInSight(lastBall(page)));
    const { x, width } = await page.getByTestId("score").boundingBox();
    assert.ok(x >= 28 && x + width <= page.viewportSize().width - 28);
  });
}

for (const [size, scale] of [
  ["360x640", 1],
  ["360x640", 1.5],
  ["320x568", 1],
  ["320x568", 2],
]) {
  const phone = { size, scale, ...LONG_NAMES };
  const name = `${size}-${scale}x`;

  scenario(`a correction's notice leaves the whole score in sight at ${name}`, async (open) => {
    const chase = `start A1 A2 B1, penalty 99, end, start B1 B2 A1, 0, 4, 2, 0 bowled, batter B3, 4`;
    const stages = { notice: chase, reopened: `${chase}, end, reopen` };
    for (const [stage, script] of Object.entries(stages)) {
      const { page, tap, enter } = await resume(open, script, phone);
      await enter("edit 1 1");
      if (stage === "reopened") await tap("Confirm");
      await page.getByTestId("correction").waitFor({ state: "attached" });
      await settle(page, `${name}-${stage}`);
      for (const part of [
        page.getByTestId("score"),
        page.getByText(/^Target/),
        button(page, "Undo"),
      ])
        assert.ok(await isInSight(part), `${stage}: ${part}`);
    }
  });

  scenario(`Start is never in sight without the openers at ${name}`, async (open) => {
    const allOut = "0 lbw, batter A3, 0 lbw, batter A4, 0 lbw, batter A5, 0 caught";
    const { page, tap, enter } = await resume(open, `start A1 A2 B1, ${allOut}`, phone);
    async function check(label, stage) {
      const start = button(page, label);
      await start.scrollIntoViewIfNeeded();
      await settle(page, `${name}-${stage}`);
      for (const part of ["Non-striker", "Opening bowler", ...(scale < 2 ? ["Striker"] : [])]) {
        const row = page.getByRole("button", { name: new RegExp(`^${part}: `) });
        assert.ok(await isInSight(row), `${stage}: ${part}`);
      }
    }
    await check("Start 2nd innings", "break");
    await enter("start", "1");
    await tap("Play again");
    await check("Start", "toss");
  });
}
