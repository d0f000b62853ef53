import assert from "node:assert/strict";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { snapshotOf } from "../core/live/snapshotOf.js";
import { readMatch } from "../core/record/matchText.js";
import { createLiveApi } from "../src/api/liveApi.js";
import { generatedMatch } from "../testing/generatedMatch.js";
import { scratchFolder, startServer } from "../testing/serverProcess.js";
import { asStored } from "../tools/asStored.js";
import { launchPhone, storageOf, storeTexts, storedTexts } from "./support/browser.js";
import { button, scorerOn, sees, seesScore, shown } from "./support/scorer.js";
import { longPress, scenario } from "./support/suite.js";

scenario("a browser that is killed has lost no ball", async (_open, t) => {
  const server = await startServer();
  t.after(() => server.stop());
  const profile = scratchFolder();
  let context = await launchPhone(profile, server.url);
  t.after(() => context.close());
  await context.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  let page = await context.newPage();
  await page.goto("/");
  await scorerOn(page).begin();
  await scorerOn(page).enter("1", "6", "6", "6", "6");
  await seesScore(page, "25/0");
  await storedTexts(page);
  assert.equal(await page.evaluate(() => window.askedToPersist), true);

  const address = page.url();
  const system = await context.browser().newBrowserCDPSession();
  const { processInfo } = await system.send("SystemInfo.getProcessInfo");
  // Playwright starts the browser as the leader of its own process group.
  process.kill(-processInfo.find(({ type }) => type === "browser").id, "SIGKILL");
  await once(context, "close");

  context = await launchPhone(profile, server.url);
  page = await context.newPage();
  await page.goto(address);
  await seesScore(page, "25/0", "0.5");
});

scenario(
  "what 1.0.0 stored is moved whole, and what it uploaded unasked is erased",
  async (open, t) => {
    const server = await startServer();
    t.after(() => server.stop());
    const text = readFileSync("core/record/fixtures/format-1.json", "utf8");
    const { id, code, publishToken } = JSON.parse(text);
    const snapshot = snapshotOf(asStored(readMatch(text).match, { code }));
    await createLiveApi(server.url).create(snapshot, publishToken);
    const viewer = await open({ server, path: `/watch/${code}` });
    await sees(viewer.page, /Park Rangers/);

    const settings = {
      format: 1,
      theme: "dark",
      defaultOvers: 7,
      defaultPlayers: 5,
      deviceId: "d",
    };
    const { page, tap } = await open({ server, path: "/health" });
    await page.evaluate((texts) => void Object.assign(localStorage, texts), {
      [`match:${id}`]: text,
      settings: JSON.stringify(settings),
    });
    await page.goto("/");
    await sees(page, /Park Rangers/);
    await sees(viewer.page, "Match no longer available.");
    assert.deepEqual(
      readMatch((await storedTexts(page))[`match:${id}`]).match,
      readMatch(text).match
    );
    assert.deepEqual(await page.evaluate(() => Object.keys(localStorage)), ["settings"]);

    await page.reload();
    await sees(page, /Park Rangers/);
    await tap("Settings");
    assert.equal(await page.getByRole("textbox", { name: "Default overs" }).inputValue(), "7");
  }
);

scenario("two tabs on one match lose no ball", async (open) => {
  const first = await open();
  await first.begin();
  await first.enter("1");
  const page = await first.context.newPage();
  await page.goto(first.page.url());
  const second = scorerOn(page);
  await second.enter("2");
  await seesScore(first.page, "3/0");
  await first.enter("4");
  await seesScore(page, "7/0");

  for (const total of [16, 25, 34]) {
    const at = Date.now() + 300;
    const tapAt = (tab, name) =>
      button(tab, name).evaluate((key, time) => {
        while (Date.now() < time);
        key.click();
      }, at);
    await Promise.all([tapAt(first.page, "3"), tapAt(page, "6")]);
    for (const tab of [first.page, page]) await seesScore(tab, `${total}/0`);
  }
});

/** Runs in a page: writes until not a byte fits, and returns how many did. */
async function useUpRoom() {
  const opening = indexedDB.open("filler");
  opening.onupgradeneeded = () => opening.result.createObjectStore("bytes");
  await new Promise((resolve) => (opening.onsuccess = resolve));
  let written = 0;
  for (let size = 2 ** 16; size >= 1;) {
    const store = opening.result.transaction("bytes", "readwrite").objectStore("bytes");
    store.put(crypto.getRandomValues(new Uint8Array(size)), written);
    const { type } = await new Promise((resolve) =>
      Object.assign(store.transaction, { oncomplete: resolve, onabort: resolve })
    );
    if (type === "abort") size /= 2;
    else written += size;
  }
  return written;
}

scenario("full storage is shown, a reload asks first, and room saves the balls", async (open) => {
  const { context, page, begin, enter, tap } = await open({ path: "/health" });
  // The offline copy of the app would share the quota.
  await context.addInitScript(() => delete Navigator.prototype.serviceWorker);
  const browser = await context.newCDPSession(page);
  const { origin } = new URL(page.url());
  // Chromium remembers the room that it found at the first write. So the quota has to be small
  // before that write, and the room has to be used up.
  const quotaSize = 200_000;
  await browser.send("Storage.overrideQuotaForOrigin", { origin, quotaSize });
  await storeTexts(page, storageOf([generatedMatch({ overs: 2, fields: { code: null } })]));
  await page.goto("/");
  await begin();
  assert.ok((await page.evaluate(useUpRoom)) < quotaSize);
  await browser.send("Storage.overrideQuotaForOrigin", { origin, quotaSize: 1 });
  await enter("4", "6");
  await sees(page, /^Not saved/);

  const [question] = await Promise.all([
    page.waitForEvent("dialog"),
    page.evaluate(() => void setTimeout(() => location.reload(), 100)),
  ]);
  assert.equal(question.type(), "beforeunload");
  await question.dismiss();

  await tap("Back");
  await longPress(page.getByTestId("match-row").last());
  await tap("Delete", "Delete");
  await page.getByTestId("match-row").nth(1).waitFor({ state: "detached" });
  await tap(page.getByTestId("match-row"));
  await seesScore(page, "10/0");
  await browser.send("Storage.overrideQuotaForOrigin", { origin });
  await shown(page, /^Not saved/).waitFor({ state: "detached" });
  await page.reload();
  await seesScore(page, "10/0", "0.2");
});
