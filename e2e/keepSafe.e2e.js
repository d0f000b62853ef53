import assert from "node:assert/strict";
import { generatedSeries } from "../testing/generatedSeries.js";
import { openFile, savedFile } from "./support/backup.js";
import { storageOf, storeTexts, storedTexts } from "./support/browser.js";
import { cutWords } from "./support/cutWords.js";
import { sees, shown } from "./support/scorer.js";
import { scenario } from "./support/suite.js";

const WARNING = "This browser may delete your matches.";
const MATCHES = storageOf(generatedSeries({ count: 12, overs: 1, series: null }));
const notice = (page) => page.getByRole("button", { name: /Keep them safe|Bring them here/ });
const picture = (page, name) => page.screenshot({ path: `e2e/screenshots/keep-safe-${name}.png` });

/** Opens the app in a browser that `change` has altered. Chromium itself refuses to persist. */
async function openWith(open, change, options) {
  const phone = await open({ ...options, path: "/health" });
  await phone.context.addInitScript(change);
  await phone.page.goto("/");
  return phone;
}

/** Settings draws its row from what decides Home's notice, so by then Home has decided too. */
async function assertNoWarning({ page, tap }) {
  await tap("Settings");
  await sees(page, "Backup");
  await storedTexts(page);
  await tap("Back");
  await sees(page, "New Match");
  assert.equal(await shown(page, WARNING).count(), 0);
}

scenario("Home warns once there is a match to lose, and again ten matches later", async (open) => {
  const phone = await open();
  const { page, tap } = phone;
  await assertNoWarning(phone);
  await phone.begin();
  await phone.enter("4");
  await tap("Back");
  await sees(page, WARNING);
  await picture(page, "home");
  await tap("Not now");
  await storeTexts(page, MATCHES.slice(0, 9));
  await page.reload();
  await assertNoWarning(phone);
  await tap("Settings", "Keep matches safe");
  await sees(page, "2. Install the app");

  await storeTexts(page, MATCHES.slice(0, 10));
  await page.goto("/");
  await sees(page, WARNING);
});

scenario("a browser that agrees to keep the matches gets no warning", async (open) => {
  const agree = () => (navigator.storage.persist = async () => true);
  await assertNoWarning(await openWith(open, agree, { stored: MATCHES }));
});

scenario("the steps bring the matches into an installed app's empty storage", async (open) => {
  const tab = await open({ stored: MATCHES.slice(0, 2), colorScheme: "dark" });
  await tab.tap(notice(tab.page));
  await sees(tab.page, "3. Open the new app");
  await picture(tab.page, "steps");
  const { buffer } = await savedFile(tab);
  await sees(tab.page, /^The backup holds 2 matches/);
  await picture(tab.page, "saved");
  await tab.tap("Back");
  await assertNoWarning(tab);

  const installed = await openWith(open, () => {
    const { matchMedia } = window;
    window.matchMedia = (query) => matchMedia(query.replace("standalone", "browser"));
    navigator.storage.persist = async () => true;
  });
  await sees(installed.page, "Bring them here");
  await picture(installed.page, "installed");
  await installed.tap(notice(installed.page));
  await openFile(installed, buffer);
  await sees(installed.page, /^Added 2 matches/);
  await picture(installed.page, "brought");
  await installed.tap("Back");
  await installed.page.getByTestId("match-row").nth(1).waitFor();
  assert.equal(await notice(installed.page).count(), 0);
});

scenario("plain http, which can neither ask nor install, leads to a backup", async (open) => {
  function plainHttp() {
    delete Navigator.prototype.storage;
    Object.defineProperty(window, "isSecureContext", { value: false });
  }
  const viewport = { width: 320, height: 568 };
  const { page, tap } = await openWith(open, plainHttp, { stored: MATCHES, viewport });
  await page.addStyleTag({ content: "html { font-size: 200% }" });
  await sees(page, WARNING);
  assert.deepEqual(await cutWords(notice(page)), []);
  await tap(notice(page));
  await sees(page, "Save a backup after you play");
  assert.equal(await shown(page, /Install/).count(), 0);
  assert.deepEqual(await cutWords(page.getByRole("main")), []);
  await picture(page, "large");
});

scenario("a share sheet that is cancelled saves no backup, and the warning stays", async (open) => {
  function withShareSheet() {
    navigator.share = () => new Promise((send, cancel) => (window.sheet = { send, cancel }));
  }
  const { page, tap } = await openWith(open, withShareSheet, { stored: MATCHES });
  async function save(choose) {
    await tap("Save a backup");
    await page.waitForFunction(() => window.sheet);
    assert.equal(await shown(page, /The backup holds/).count(), 0);
    await page.evaluate(choose);
    await page.evaluate(() => delete window.sheet);
  }
  await tap(notice(page));
  await save(() => window.sheet.cancel(new DOMException("", "AbortError")));
  await sees(page, "No backup was saved.");
  await tap("Back", notice(page));
  await save(() => window.sheet.send());
  await sees(page, "The backup holds 12 matches.");
});
