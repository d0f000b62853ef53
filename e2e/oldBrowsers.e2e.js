import assert from "node:assert/strict";
import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { parse } from "acorn";
import { OLDEST, tooNewIn, tooNewInStyles } from "./support/oldestBrowsers.js";
import { sees, shown } from "./support/scorer.js";
import { publishedCode, scenario } from "./support/suite.js";

const DIST = join(import.meta.dirname, "../dist");
const built = (ending) =>
  readdirSync(DIST, { recursive: true })
    .filter((file) => file.endsWith(ending))
    .map((file) => readFileSync(join(DIST, file), "utf8"));

/** Each of these is in the build, and was read there. */
const HARMLESS = new Set([
  // Used only after a check that the browser has it, or in a part of valibot that is not called.
  ...["Error.captureStackTrace", ".captureStackTrace()", "Intl.Segmenter", ".Segmenter()"],
  ...["Uint8Array.fromHex", ".fromHex()", ".toHex()", "URL.canParse"],
  ...["Navigator.connection", "Navigator.vibrate", "Navigator.wakeLock"],
  ...["Window.requestIdleCallback", "Window.cancelIdleCallback"],
  // In parts of expo-clipboard that the app does not call, or only once a paste has failed.
  ...["ClipboardItem", "Navigator.permissions"],
  // Methods of the app's or a library's own, which share a name with a new one of the language's.
  ...[".adopt()", ".dispose()", ".drop()", ".toArray()", ".union()", ".use()"],
  // Styles that have a prefixed twin, or that the app looks right without.
  ...["accent-color", "field-sizing", "outline", "resize", "user-select"],
]);

test("the built scripts and styles need nothing that the oldest browsers lack", () => {
  const [scripts, styles] = [built(".js"), built(".css")];
  assert.ok(scripts.length > 0 && styles.length > 0);
  const uses = [
    ...scripts.flatMap((script) => [...tooNewIn(script)]),
    ...styles.flatMap(tooNewInStyles).map((name) => [name]),
  ];
  assert.deepEqual(
    uses.filter(([name]) => !HARMLESS.has(name)),
    []
  );
});

test("that check knows what is too new, and what is not", () => {
  const cases = {
    "/(?<=a)b/": ["lookbehind"],
    'new RegExp("(?<!a)b")': ["lookbehind"],
    "RegExp(`(?i:${word})`)": ["regex modifiers"],
    "class A { static {} }": ["static blocks"],
    "list.toSorted()": [".toSorted()"],
    "AbortSignal.timeout(5)": ["AbortSignal.timeout"],
    "new CompressionStream()": ["CompressionStream"],
    "Object.groupBy(list, key)": ["Object.groupBy", ".groupBy()"],
    "/(?<name>a)/; list.findLast(f)?.at(-1); Object.hasOwn(a, b); a ||= structuredClone(b)": [],
  };
  for (const [script, names] of Object.entries(cases))
    assert.deepEqual([...tooNewIn(script).keys()], names, script);
  assert.throws(() => tooNewIn("/[a--b]/v"), SyntaxError);
  assert.deepEqual(tooNewInStyles("a{color:red;rotate:1deg}"), ["rotate"]);
});

test("any browser can run the script that finds it too old, and reads the true versions", () => {
  const [page] = built("index.html");
  const scripts = [...page.matchAll(/<script>(.*?)<\/script>/gs)].map(([, script]) => script);
  parse(
    scripts.find((script) => script.includes("too-old")),
    { ecmaVersion: 3 }
  );
  const { chrome_android: chrome, firefox_android: firefox, safari_ios: ios } = OLDEST;
  assert.ok(page.includes(`Chrome ${chrome}, Firefox ${firefox}, iOS ${ios} or newer`));
});

scenario("an older browser is told so, and still shows a link's score", async (open) => {
  const scorer = await open();
  await scorer.begin();
  const code = await publishedCode(scorer);
  assert.equal(await shown(scorer.page, "This browser is too old").count(), 0);

  const { page, context } = await open({ path: "/health", colorScheme: "dark" });
  // Without @layer, a browser can use neither the app's script nor its styles.
  await context.addInitScript(() => delete window.CSSLayerBlockRule);
  await context.route("**/_expo/**", (route) => route.fulfill({ body: "" }));
  await page.goto("/");
  await sees(page, "This browser is too old");

  await page.goto(`/watch/${code}`);
  await sees(page, "0/0");
  await sees(page, "This browser is too old");
  assert.equal(await shown(page, "Connecting…").count(), 0);
  await page.screenshot({ path: join(import.meta.dirname, "screenshots/too-old.png") });

  await Promise.all([scorer.page.waitForResponse(/\/matches\/\w+$/), scorer.tap("4")]);
  await page.getByRole("link", { name: "Get the latest score" }).tap();
  await sees(page, "4/0");
});
