// What browsers on phones do and a desktop's does not, acted out from their documented behaviour.
import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { startServer } from "../testing/serverProcess.js";
import { button, sees } from "./support/scorer.js";
import { scenario } from "./support/suite.js";

/** Runs in the page. Safari's wake lock: granted only after a tap, and lost as the page hides. */
function actAsSafarisLock() {
  const locks = (window.locks = new Set());
  let wasTapped = false;
  window.addEventListener("pointerup", () => (wasTapped = true), true);
  navigator.wakeLock.request = async () => {
    if (!wasTapped || document.hidden) throw new DOMException("", "NotAllowedError");
    const lock = new EventTarget();
    lock.release = async () => locks.delete(lock) && lock.dispatchEvent(new Event("release"));
    locks.add(lock);
    return lock;
  };
  window.setHidden = (value) => {
    Object.defineProperty(document, "hidden", { value, configurable: true });
    if (value) locks.forEach((lock) => lock.release());
    document.dispatchEvent(new Event("visibilitychange"));
  };
}

scenario("the screen stays on after a reload and a trip to another app", async (open) => {
  const { page, context, begin, tap } = await open();
  const holds = (count) => page.waitForFunction((n) => window.locks.size === n, count);
  await begin();
  await context.addInitScript(actAsSafarisLock);
  await page.reload();
  await tap("1");
  await holds(1);

  await page.evaluate(() => window.setHidden(true));
  await holds(0);
  await page.evaluate(() => window.setHidden(false));
  await holds(1);
  await tap("2", "4");
  await holds(1);
  await tap("Back");
  await holds(0);
});

/** Runs in the page. Safari's keyboard leaves the page's size alone, and shows a part of it. */
function showOnly(part) {
  for (const [name, value] of Object.entries({ scale: 1, ...part }))
    Object.defineProperty(visualViewport, name, { value, configurable: true });
  visualViewport.dispatchEvent(new Event("resize"));
}

async function assertWithin(top, room, ...locators) {
  for (const locator of locators) {
    const { y, height } = await locator.boundingBox();
    assert.ok(y >= top && y + height <= top + room, `${locator} is at ${y} + ${height}`);
  }
}

scenario("Safari's keyboard covers neither the field nor the footer", async (open) => {
  const { page, tap } = await open();
  const [field, footer] = [page.getByRole("textbox", { name: "Overs" }), button(page, "Create")];
  await tap("New Match", field);
  const atRest = await footer.boundingBox();

  for (const offsetTop of [0, 120]) {
    await page.evaluate(showOnly, { height: 340, offsetTop });
    await assertWithin(offsetTop, 340, field, footer);
  }
  const zoomedIn = { height: 320, offsetTop: 100, scale: 2 };
  for (const noKeyboard of [zoomedIn, { height: 640, offsetTop: 0 }]) {
    await page.evaluate(showOnly, noKeyboard);
    assert.deepEqual(await footer.boundingBox(), atRest);
  }
});

scenario("Safari's keyboard covers no part of a sheet's form", async (open) => {
  const { page, begin, tap } = await open();
  const field = page.getByRole("textbox", { name: "Name" });
  await begin({ mode: "Detailed" });
  await tap(page.getByTestId("Striker"), "Rename", field);
  await page.evaluate(showOnly, { height: 340, offsetTop: 200 });
  await page.screenshot({ path: join(import.meta.dirname, "screenshots/keyboard-sheet.png") });
  await assertWithin(200, 340, field, button(page, "Save"));
});

scenario("on plain http, Home fetches all that a match and its image need", async (open, t) => {
  const server = await startServer();
  t.after(() => server.stop());
  const { page, context, begin, tap } = await open({ server, path: "/health" });
  await context.addInitScript(() => delete Navigator.prototype.serviceWorker);
  await page.goto("/");
  const scripts = readdirSync(join(import.meta.dirname, "../dist/_expo/static/js/web"));
  await page.waitForFunction(
    (files) => files.every((file) => performance.getEntries().some((e) => e.name.endsWith(file))),
    scripts.filter((file) => file.endsWith(".js"))
  );
  await server.stop("SIGKILL");

  await begin({ overs: 1, players: 2 });
  await tap("Wicket", "Bowled", "Start 2nd innings", "4");
  await sees(page, /^Team B won/);
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tap("Share", "Share result"),
  ]);
  assert.equal(download.suggestedFilename(), "Team-A-v-Team-B.png");
});

scenario("a backup is of a kind that Chrome on Android will share", async (open) => {
  const { page, begin, tap } = await open();
  await page.evaluate(() => {
    navigator.share = async ({ files: [{ name, type }] }) => void (window.shared = { name, type });
  });
  await begin();
  await tap("4", "Back", "Settings", "Save a backup");
  const { name, type } = await (await page.waitForFunction(() => window.shared)).jsonValue();
  assert.deepEqual([name.slice(-4), type], [".txt", "text/plain"]);
});
