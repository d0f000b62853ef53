import { chromium } from "playwright-core";
import { writeMatch } from "../../core/record/matchText.js";
import { findProgram } from "./programs.js";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const found = process.env.CHROMIUM ?? findProgram(...NAMES);
  if (!found) throw new Error("Install Chromium, or set CHROMIUM to its path.");
  return found;
}

export const launchBrowser = () => chromium.launch({ executablePath: findChromium() });

export const storageOf = (matches) =>
  matches.map((match) => ({ name: `match:${match.id}`, value: writeMatch(match) }));

/** Runs in a page: stores `items` where the app does, and returns all that is stored there. */
function exchangeTexts(items) {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open("live-cricket-scoring", 1);
    opening.onupgradeneeded = () => opening.result.createObjectStore("texts");
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const store = opening.result.transaction("texts", "readwrite").objectStore("texts");
      items.forEach(({ name, value }) => store.put(value, name));
      const [keys, texts] = [store.getAllKeys(), store.getAll()];
      store.transaction.onabort = () => reject(store.transaction.error);
      store.transaction.oncomplete = () =>
        resolve(Object.fromEntries(keys.result.map((key, index) => [key, texts.result[index]])));
      opening.result.close();
    };
  });
}

/** Every stored text by its key, once the writes that the page has begun are on disk. */
export const storedTexts = (page) => page.evaluate(exchangeTexts, []);

export const storeTexts = (page, items) => page.evaluate(exchangeTexts, items);

async function fillStorage(context, stored) {
  const page = await context.newPage();
  await page.goto("/health");
  await storeTexts(page, stored);
  await page.close();
}

const SMALL_PHONE = { viewport: { width: 360, height: 640 }, hasTouch: true };

/** A small phone in a browser of its own, whose storage is in the folder `profile`. */
export const launchPhone = (profile, url) =>
  chromium.launchPersistentContext(profile, {
    executablePath: findChromium(),
    baseURL: url,
    ...SMALL_PHONE,
  });

/** A small phone with its own storage. `stored` lists what that storage starts with. */
export async function newPhone(browser, url, { stored = [], ...options } = {}) {
  const context = await browser.newContext({ baseURL: url, ...SMALL_PHONE, ...options });
  context.setDefaultTimeout(15_000);
  if (stored.length > 0) await fillStorage(context, stored);
  return context;
}
