import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { chromium } from "playwright-core";
import { writeMatch } from "../../core/record/matchText.js";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap((dir) =>
    NAMES.map((name) => join(dir, name))
  );
  const found = process.env.CHROMIUM ?? onPath.find(existsSync);
  if (!found) throw new Error("Install Chromium, or set CHROMIUM to its path.");
  return found;
}

export const launchBrowser = () => chromium.launch({ executablePath: findChromium() });

export const storageOf = (matches) =>
  matches.map((match) => ({ name: `match:${match.id}`, value: writeMatch(match) }));

/** A page that closes too soon loses its last writes, so a second page checks that all arrived. */
async function fillStorage(context, stored) {
  const [writer, reader] = await Promise.all([context.newPage(), context.newPage()]);
  await Promise.all([writer.goto("/health"), reader.goto("/health")]);
  await writer.evaluate(
    (items) => items.forEach(({ name, value }) => localStorage.setItem(name, value)),
    stored
  );
  await reader.waitForFunction((count) => localStorage.length === count, stored.length);
  await Promise.all([writer.close(), reader.close()]);
}

/** A small phone with its own storage. `stored` lists what that storage starts with. */
export async function newPhone(browser, url, { stored = [], ...options } = {}) {
  const context = await browser.newContext({
    baseURL: url,
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    ...options,
  });
  context.setDefaultTimeout(15_000);
  if (stored.length > 0) await fillStorage(context, stored);
  return context;
}
