import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { snapshotOf } from "../core/live/snapshotOf.js";
import { createLiveApi } from "../src/api/liveApi.js";
import { IN_MANY_SCRIPTS, defended, neverShared } from "../testing/cardMatches.js";
import { generatedMatch } from "../testing/generatedMatch.js";
import { TOKEN } from "../testing/liveServer.js";
import { startServer } from "../testing/serverProcess.js";
import { storageOf } from "./support/browser.js";
import { cutWords } from "./support/cutWords.js";
import { sees } from "./support/scorer.js";
import { openTab, scenario, tableRows } from "./support/suite.js";

const TABS = ["Bowling", "Summary", "Balls", "Batting"];
const CLIPBOARD = { permissions: ["clipboard-read", "clipboard-write"] };
const LONG_NAMED = defended({
  ...IN_MANY_SCRIPTS,
  teams: { A: "Koramangala Kings", B: "Shivaji Park Strikers" },
});

const pictureFile = (name) => join(import.meta.dirname, `screenshots/card-${name}.png`);

const asScorer = (open, _t, match, options) =>
  open({ path: `/match/${match.id}`, stored: storageOf([neverShared(match)]), ...options });

async function asViewer(open, t, match, options) {
  const server = await startServer();
  t.after(() => server.stop());
  await createLiveApi(server.url).create(snapshotOf(match), TOKEN);
  return open({ server, path: `/watch/${match.device.channel.code}`, ...options });
}

const enlargeText = (page, scale) =>
  page.addStyleTag({ content: `html { font-size: ${16 * scale}px }` });

async function sharedImage({ page, tap }, name) {
  const [download] = await Promise.all([page.waitForEvent("download"), tap("Share result")]);
  await download.saveAs(pictureFile(name));
  const png = await readFile(pictureFile(name));
  const [width, height] = [16, 20].map((offset) => png.readUInt32BE(offset));
  return { fileName: download.suggestedFilename(), png, width, height };
}

/** Runs in the page. An image's share of white, the space round its bands' text, and its worm. */
async function inspectImage(bytes) {
  const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
  const { width, height } = image;
  const canvas = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  canvas.drawImage(image, 0, 0);
  const [WHITE, BAND, SECOND_SIDE] = [0xffffffff, 0xff375c0a, 0xffe5464f];
  const rows = Array.from({ length: height }, (_, y) => {
    // Clear of the first column's round corners.
    const pixels = new Uint32Array(canvas.getImageData(70, y, width / 2 - 140, 1).data.buffer);
    const shareOf = (colour) => pixels.filter((pixel) => pixel === colour).length / pixels.length;
    return { white: shareOf(WHITE), band: shareOf(BAND) };
  });
  const hasText = rows.filter(({ band }) => band > 0.2).map(({ white }) => white > 0);
  return {
    white: rows.reduce((sum, { white }) => sum + white, 0) / height,
    hasWorm: new Uint32Array(canvas.getImageData(0, 0, width, 500).data.buffer).includes(
      SECOND_SIDE
    ),
    above: hasText.indexOf(true),
    below: hasText.reverse().indexOf(true),
  };
}

for (const [reader, as] of Object.entries({ scorer: asScorer, viewer: asViewer })) {
  scenario(`the ${reader} posts the result with no network`, async (open, t) => {
    const phone = await as(open, t, defended(), CLIPBOARD);
    const { page, context, tap } = phone;
    await tap("Share");
    await page.waitForFunction(() =>
      performance.getEntriesByType("resource").some(({ name }) => name.includes("html2canvas"))
    );
    await context.setOffline(true);
    const { fileName, png, width } = await sharedImage(phone, `image-${reader}`);
    assert.deepEqual([fileName, width], ["Lions-v-Tigers.png", 1760]);
    const { white, above, below, hasWorm } = await page.evaluate(inspectImage, new Uint8Array(png));
    assert.ok(hasWorm);
    assert.ok(white > 0.6, `The cards are not white: ${white}`);
    assert.ok(above > 0 && Math.abs(above - below) <= 8, `Text is off centre: ${above}, ${below}`);

    await tap("As text");
    await sees(page, /^Copied/);
    assert.match(
      await page.evaluate(() => navigator.clipboard.readText()),
      /^Lions won by 15 runs\n.*202[67]\n\nLions 31\/2 \(2.0\)\nTigers 16\/2 \(2.0\)\n\nPlayer of the match: Ravi.*\n\nBest for Lions: Ravi 16\*/
    );
  });

  for (const [width, height, scale, colorScheme] of [
    [320, 568, 1, "light"],
    [320, 568, 2, "dark"],
    [568, 320, 1, "dark"],
  ]) {
    const size = `${width}x${height}-${scale}x`;
    scenario(
      `each of the ${reader}'s tabs is in sight, with no word cut, at ${size}`,
      async (open, t) => {
        const { page, tap } = await as(open, t, LONG_NAMED, {
          viewport: { width, height },
          colorScheme,
        });
        await enlargeText(page, scale);
        async function inspect(name) {
          await page.screenshot({ path: pictureFile(`${reader}-${size}-${name}`) });
          assert.deepEqual(await cutWords(page.locator("#root")), [], name);
        }
        await page.getByTestId("best-performers").waitFor();
        await inspect("Result");
        if (reader === "scorer") await tap("Scorecard");
        for (const name of TABS) {
          await openTab(page, name);
          const panel = page.getByRole("tabpanel", { name });
          const first = panel
            .getByRole("heading")
            .or(panel.getByText(/won the toss/))
            .first();
          await page.waitForFunction(
            (node) =>
              node.getBoundingClientRect().top <
              node.closest("[role=tabpanel]").getBoundingClientRect().bottom - 20,
            await first.elementHandle()
          );
          await inspect(name);
        }
      }
    );
  }
}

scenario(
  "a viewer's tables are the scorer's, once Make a link has published them",
  async (open, t) => {
    const { page, tap } = await asScorer(open, t, defended());
    const sent = [];
    page.on("request", (request) => request.url().includes("/matches") && sent.push(request.url()));
    await tap("Scorecard");
    await sees(page, "300.00");
    const rows = await tableRows(page);
    assert.equal(rows[1], "Asha 6 2 0 1 300.00 c Sam b Amit");
    await tap("Share");
    await sharedImage({ page, tap }, "image-unshared");
    assert.deepEqual(sent, []);

    await tap("Make a link");
    await sees(page, "Live publishing is active");
    const viewer = await open({ path: `/watch/${await page.getByTestId("code").innerText()}` });
    await sees(viewer.page, "300.00");
    assert.deepEqual(await tableRows(viewer.page), rows);
  }
);

scenario("the image draws each word of a name whole, so that its letters join", async (open, t) => {
  const phone = await asScorer(open, t, defended(IN_MANY_SCRIPTS), { colorScheme: "dark" });
  await phone.page.evaluate(() => {
    const { prototype } = CanvasRenderingContext2D;
    const { fillText } = prototype;
    window.drawn = [];
    prototype.fillText = function (text, ...place) {
      window.drawn.push(...text.split(" "));
      fillText.call(this, text, ...place);
    };
  });
  await phone.tap("Share");
  const { fileName } = await sharedImage(phone, "image-scripts");
  assert.match(fileName, /^திருவல்லிக்கேணி.*\.png$/);
  const drawn = await phone.page.evaluate(() => window.drawn);
  const notLatin = (texts) =>
    new Set(texts.flatMap((text) => text.match(/(?:(?![a-z])[\p{L}\p{M}])+/giu) ?? []));
  const names = Object.values(IN_MANY_SCRIPTS).flatMap(Object.values);
  assert.deepEqual(notLatin(drawn), notLatin(names));
});

scenario(
  "the longest card, with large text on a dense screen, fits a phone's canvas",
  async (open, t) => {
    const phone = await asScorer(open, t, generatedMatch({ overs: 50 }), { deviceScaleFactor: 3 });
    await enlargeText(phone.page, 2);
    await phone.tap("Share");
    const { width, height } = await sharedImage(phone, "image-longest");
    assert.ok(width > 1500 && width * height < 4096 ** 2, `${width}×${height}`);
  }
);
