// Taps here go to a point on the glass. A locator's own tap would wait for the shield to go.
import assert from "node:assert/strict";
import { button, sees, seesScore } from "./support/scorer.js";
import { centreOf, doubleTap, doubleTapAt, longPress, scenario } from "./support/suite.js";

const touch = (page, { x, y }) => page.touchscreen.tap(x, y);
const sheetCloses = (page) => page.getByRole("dialog").waitFor({ state: "detached" });

scenario("a double tap never presses a control of the next screen", async (open) => {
  const { page, begin, tap } = await open();
  for (let count = 0; count < 4; count += 1) {
    await begin();
    await tap("2", "Back");
  }
  // The lower rows lie where the pad will be.
  for (const row of [1, 2, 3]) {
    await doubleTap(page.getByTestId("match-row").nth(row));
    await tap("1");
    await seesScore(page, "3/0", "0.2");
    await tap("Scorecard");
    await page.getByRole("tablist").waitFor();
    await doubleTap(button(page, "Back"));
    await tap("1");
    await seesScore(page, "4/0", "0.3");
    await tap("Back");
  }
});

scenario("a double tap neither answers the sheet it opens nor passes its scrim", async (open) => {
  const { page, begin, tap } = await open();
  await begin();
  const back = await centreOf(button(page, "Back"));
  await doubleTap(button(page, "Wide"));
  await page.getByRole("dialog").waitFor();
  await doubleTapAt(page, back);
  await tap("1");
  await seesScore(page, "1/0", "0.1");
});

scenario("quick taps from a sheet to the pad all count", async (open) => {
  const { page, begin, tap } = await open();
  await begin();
  await button(page, "2").tap({ trial: true });
  const [two, three] = await Promise.all(["2", "3"].map((name) => centreOf(button(page, name))));
  await tap("Wide");
  await button(page, "+1").tap({ trial: true });
  // No timer as long as a double tap ends from here on, however slow the machine.
  await page.evaluate(() => {
    const start = window.setTimeout;
    window.setTimeout = (run, ms) => start(run, ms >= 300 ? 60_000 : ms);
  });
  const answer = await centreOf(button(page, "+1"));
  const [key, runs] = answer.x < 180 ? [two, 2] : [three, 3];
  for (const point of [answer, key, key, key]) await touch(page, point);
  await seesScore(page, `${2 + 3 * runs}/0`, "0.3");
});

scenario("a key counts while a thumb rests on the screen", async (open) => {
  const { page, context, begin } = await open();
  await begin();
  await button(page, "4").tap({ trial: true });
  const thumb = { id: 0, x: 4, y: 300 };
  const finger = { id: 1, ...(await centreOf(button(page, "4"))) };
  const input = await context.newCDPSession(page);
  const send = (type, ...touchPoints) =>
    input.send("Input.dispatchTouchEvent", { type, touchPoints });
  await send("touchStart", thumb);
  await send("touchStart", thumb, finger);
  await send("touchEnd", finger);
  await seesScore(page, "4/0", "0.1");
});

async function backClosesSheet(page) {
  const address = page.url();
  await page.getByRole("dialog").tap({ trial: true });
  await page.evaluate(() => window.history.back());
  await sheetCloses(page);
  await page.waitForFunction((href) => window.location.href === href, address);
}

const ARRIVALS = {
  "from Home": () => {},
  "by a reload": (page) => page.reload(),
  "by its address": async (page) => {
    const address = page.url();
    await page.goto("/health");
    await page.goto(address);
  },
};

for (const [way, arrive] of Object.entries(ARRIVALS)) {
  scenario(`Back closes a sheet, then leaves a match reached ${way}`, async (open) => {
    const { page, begin, tap } = await open();
    await begin();
    await tap("4", "Wide", "Close");
    await arrive(page);
    for (const key of ["Wide", "Wicket"]) {
      await tap(key);
      await backClosesSheet(page);
      await seesScore(page, "4/0", "0.1");
    }
    await page.goBack();
    await sees(page, "New Match");
    assert.equal(new URL(page.url()).pathname, "/");

    await longPress(page.getByTestId("match-row"));
    await backClosesSheet(page);
    await tap(page.getByTestId("match-row"));
    await seesScore(page, "4/0", "0.1");
  });
}

scenario("a row takes a tap on the last line of its note", async (open) => {
  const { page, begin, tap } = await open();
  await begin();
  await tap("Menu");
  const note = page.getByText(/Send as a file$/);
  await button(page.getByRole("dialog"), "More").tap({ trial: true });
  const { x, y, height } = await note.boundingBox();
  assert.ok(height > 30, "the note wraps");
  await touch(page, { x: x + 20, y: y + height - 4 });
  await button(page, "Team names").waitFor();
});
