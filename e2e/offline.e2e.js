import assert from "node:assert/strict";
import { cp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { buildServer } from "../server/buildServer.js";
import { openRecordStore } from "../server/recordStore.js";
import { readSettings } from "../server/settings.js";
import { scratchFolder, startServer } from "../testing/serverProcess.js";
import { writeServiceWorker } from "../tools/serviceWorker.js";
import { sees, seesScore } from "./support/scorer.js";
import { publishedCode, scenario } from "./support/suite.js";

const SCRIPTS = "_expo/static/js/web";

const isKept = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);
const releaseOn = (page) => page.evaluate(() => window.release ?? 1);

/** Serves a copy of the build. `release()` gives every script a new name, as a new build would. */
async function upgradableServer(t) {
  const webRoot = scratchFolder();
  const filter = (file) => !/\.(br|gz)$/.test(file);
  await cp(join(import.meta.dirname, "../dist"), webRoot, { recursive: true, filter });
  const app = buildServer({
    ...readSettings({}),
    webRoot,
    records: openRecordStore(scratchFolder()),
  });
  // Typed as JSON, a script that is gone would add a complaint to the console.
  app.addHook("onSend", async ({ url }, reply) => {
    if (url.endsWith(".js")) reply.type("text/javascript");
  });
  const url = await app.listen({ port: 0, host: "127.0.0.1" });
  t.after(() => {
    const closing = app.close();
    app.server.closeAllConnections();
    return closing;
  });

  const renamed = (text) => text.replace(/-([0-9a-f]{16})([0-9a-f]{16})\.js/g, "-$2$1.js");
  async function rewrite(file, ending = "") {
    const text = await readFile(join(webRoot, file), "utf8");
    await rm(join(webRoot, file));
    await writeFile(join(webRoot, renamed(file)), renamed(text) + ending);
  }
  async function release() {
    for (const script of await readdir(join(webRoot, SCRIPTS)))
      await rewrite(join(SCRIPTS, script), "\nwindow.release = 2;");
    await rewrite("index.html");
    await writeServiceWorker(webRoot);
  }
  return { url, release };
}

async function downloadRelease(page) {
  await page.evaluate(async () => {
    window.registration = await (await navigator.serviceWorker.ready).update();
  });
  await page.waitForFunction(() => window.registration.waiting);
}

scenario(
  "after one visit to Home, a match is scored and reopened with no server",
  async (open, t) => {
    const server = await startServer();
    t.after(() => server.stop());
    const { page, context, begin, tap } = await open({ server });
    await isKept(page);
    await server.stop("SIGKILL");
    await (await context.newCDPSession(page)).send("Network.clearBrowserCache");

    await page.reload();
    await begin();
    await tap("4", "Back", page.getByTestId("match-row"));
    await seesScore(page, "4/0", "0.1");
    await page.reload();
    await seesScore(page, "4/0", "0.1");
    const fonts = await page.evaluate(() =>
      Promise.all([...document.fonts].map(async (font) => (await font.load()).status))
    );
    assert.deepEqual(fonts, Array(4).fill("loaded"));

    await page.goto("/watch/ABC234");
    await tap("Back");
    await sees(page, "New Match");
  }
);

scenario("the browser finds the app fit to install", async (open) => {
  const { page, context } = await open();
  await isKept(page);
  const devTools = await context.newCDPSession(page);
  const { errors, data } = await devTools.send("Page.getAppManifest");
  assert.deepEqual(errors, []);
  for (const { src } of JSON.parse(data).icons) assert.ok((await page.request.get(src)).ok());
  const { installabilityErrors } = await devTools.send("Page.getInstallabilityErrors");
  // Every test's browser profile is a private one.
  assert.deepEqual(
    installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito"),
    []
  );
});

scenario(
  "a new release waits for the match and for other tabs, then starts on Home",
  async (open, t) => {
    const server = await upgradableServer(t);
    const { page, context, begin, tap } = await open({ server });
    await isKept(page);
    await begin();
    await tap("4");
    await server.release();
    await downloadRelease(page);

    const other = await context.newPage();
    await other.goto("/");
    await sees(other, "New Match");
    // The old release's scripts are now only in its worker's keeping.
    await (await context.newCDPSession(page)).send("Network.clearBrowserCache");
    await page.reload();
    await tap("1");
    await seesScore(page, "5/0", "0.2");
    assert.deepEqual([await releaseOn(page), await releaseOn(other)], [1, 1]);

    await other.close();
    const oldScript = await page.evaluate(
      () => performance.getEntries().find(({ name }) => name.includes("scorerDownload")).name
    );
    await tap("Wide", "Close", "Back");
    // Chromium may first let the old worker idle for 30 s.
    await page.waitForFunction(() => window.release === 2, null, { timeout: 90_000 });
    assert.ok(await page.evaluate(async (url) => (await fetch(url)).ok, oldScript));
    await tap(page.getByTestId("match-row"));
    await seesScore(page, "5/0", "0.2");
  }
);

scenario("a viewer downloads neither the scorer's screens nor the offline copy", async (open) => {
  const scorer = await open();
  await scorer.begin();
  const { page, tap } = await open({ path: `/watch/${await publishedCode(scorer)}` });
  await scorer.tap("4");
  await seesScore(page, "4/0");
  const fetched = await page.evaluate(() =>
    performance.getEntriesByType("resource").map(({ name }) => name)
  );
  assert.doesNotMatch(fetched.join(), /scorerDownload|\.ttf/);
  assert.deepEqual(await page.evaluate(() => navigator.serviceWorker.getRegistrations()), []);

  await tap("Back");
  await isKept(page);
});

scenario("a viewer whose release has left the server can still start scoring", async (open, t) => {
  const server = await upgradableServer(t);
  const { page, tap } = await open({ server, path: "/watch/ABC234" });
  await server.release();
  await tap("Back");
  await sees(page, "Could not load this screen");
  await tap("Retry", "New Match", "Create");
  assert.equal(await releaseOn(page), 2);
});
