import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { startServer } from "../../testing/serverProcess.js";
import { launchBrowser, newPhone } from "./browser.js";
import { ageBrowser } from "./oldestBrowsers.js";
import { scorerOn } from "./scorer.js";

// The browser's own reports of a request that failed, which tests of being offline cause on purpose.
const NETWORK_NOISE =
  /^(Failed to load resource|WebSocket connection to|An unknown error occurred when fetching the script)/;

let browser;

before(async () => {
  browser = await launchBrowser();
});
after(() => browser?.close());

/**
 * A test that gets `open({ path, server, …context options })`, which opens the app on a new phone.
 * Any warning or error in a console fails it. Pages have only the JavaScript of the oldest browsers.
 */
export function scenario(name, run) {
  test(name, { timeout: 300_000 }, async (t) => {
    const complaints = [];
    // Tests store matches with one code, and a phone would take up what an earlier test had scored.
    let ownServer;
    t.after(async () => (await ownServer)?.stop());
    async function open({ path = "/", server, ...options } = {}) {
      const { url } = server ?? (await (ownServer ??= startServer()));
      const context = await newPhone(browser, url, options);
      t.after(() => context.close());
      await ageBrowser(context);
      context.on("weberror", (error) => complaints.push(error.error().stack));
      context.on("console", (message) => {
        const loud = ["warning", "error"].includes(message.type());
        if (loud && !NETWORK_NOISE.test(message.text())) complaints.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return Object.assign(scorerOn(page), { context, page });
    }
    await run(open, t);
    assert.deepEqual(complaints, []);
  });
}

/** From Scoring: reads the code once it is published, and returns to Scoring. */
export async function publishedCode({ page, tap }) {
  await tap("Share");
  await page.getByText("Live publishing is active").waitFor();
  const code = await page.getByTestId("code").innerText();
  await tap("Back");
  return code;
}

/** From the Join screen. */
export async function join({ page, tap }, code) {
  await page.getByRole("textbox", { name: "Match code" }).fill(code);
  await tap("Join");
}

export const centreOf = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

/** Two taps that the app takes as a double tap, however slow the machine: its timers wait for both. */
export async function doubleTapAt(page, { x, y }, drift = 0) {
  const release = await page.evaluateHandle(() => {
    const start = window.setTimeout;
    window.setTimeout = (run, ms) => {
      if (!(ms >= 300)) return start(run, ms);
      // clearTimeout ends an interval too.
      const timer = setInterval(() => {
        if (window.setTimeout !== start) return;
        clearInterval(timer);
        run();
      }, ms);
      return timer;
    };
    return () => void (window.setTimeout = start);
  });
  await page.touchscreen.tap(x, y);
  await page.waitForTimeout(150);
  await page.touchscreen.tap(x + drift, y - drift);
  await release.evaluate((call) => call());
}

export async function doubleTap(locator) {
  await locator.tap({ trial: true });
  await doubleTapAt(locator.page(), await centreOf(locator), 6);
}

/** Holds a finger down, through the browser's real touch input. */
export async function longPress(locator, ms = 700) {
  const page = locator.page();
  await locator.tap({ trial: true });
  const input = await page.context().newCDPSession(page);
  await input.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: [await centreOf(locator)],
  });
  await page.waitForTimeout(ms);
  await input.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

/** The text of each ball on screen. */
export const marksOn = (scope) =>
  scope
    .getByRole("img")
    .and(scope.locator(":not(svg, [data-testid=chart])"))
    .or(scope.getByRole("button", { name: /^Ball \d+:/ }))
    .evaluateAll((marks) => marks.map((mark) => mark.innerText.replace("\n", "")));

export const openTab = (page, name) => page.getByRole("tab", { name }).tap();

export const tableRows = (page) =>
  page
    .getByRole("row")
    .evaluateAll((rows) =>
      rows
        .map((row) => row.innerText.replace(/\s+/g, " "))
        .filter((text) => !/^B(att|owl)er /.test(text))
    );
