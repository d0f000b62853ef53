import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { generatedSeries } from "../testing/generatedSeries.js";
import { openFile, savedFile } from "./support/backup.js";
import { storageOf, storedTexts } from "./support/browser.js";
import { cutWords } from "./support/cutWords.js";
import { button, sees, seesScore } from "./support/scorer.js";
import { longPress, scenario } from "./support/suite.js";

const picture = (page, name) => page.screenshot({ path: `e2e/screenshots/backup-${name}.png` });

scenario("a backup brings matches, series and teams to another device, once", async (open) => {
  const stored = storageOf(generatedSeries({ count: 3, overs: 2 }));
  const old = await open({ path: "/settings", stored });
  await old.tap("Teams and people", "Forget Lions", "Forget", "Back");
  const { name, buffer } = await savedFile(old);
  assert.match(name, /^Cricket-backup-\d{4}-\d\d-\d\d-\d{4}\.txt$/);
  await sees(old.page, /^The backup holds 3 matches/);

  const fresh = await open({ path: "/settings", colorScheme: "dark" });
  await sees(fresh.page, "Backup");
  await picture(fresh.page, "settings");
  const indented = JSON.stringify(JSON.parse(buffer), null, 2).replaceAll("\n", "\r\n");
  await openFile(fresh, Buffer.from(`\ufeff${indented}`, "utf16le"));
  await sees(fresh.page, "Added 3 matches.");
  await openFile(fresh, buffer);
  await sees(fresh.page, "Already here: 3 matches.");
  await fresh.tap("Back");
  await sees(fresh.page, /^3 matches/);
  await fresh.tap("New Match");
  await fresh.tap(button(fresh.page, "गली टाइगर्स").first());
  await sees(fresh.page, /^11 players: Dev, Gurpreet/);
  assert.equal(await button(fresh.page, "Lions").count(), 0);
});

scenario(
  "one match goes as a file with no network, and changes on both sides are two versions",
  async (open) => {
    const [sender, receiver] = [await open(), await open({ path: "/settings" })];
    async function send() {
      await sender.tap("Menu", "More", "Send as a file");
      const { buffer } = await savedFile(sender, "Send the file");
      await picture(sender.page, "send");
      await sender.tap("Close");
      await openFile(receiver, buffer);
    }
    await sender.begin({ teams: ["Lions", "Tigers"] });
    await sees(receiver.page, "Backup");
    await Promise.all([sender, receiver].map(({ context }) => context.setOffline(true)));
    await sender.enter("4");
    await send();
    await sees(receiver.page, "Added 1 match.");
    await sender.enter("6");
    await send();
    await sees(receiver.page, "Brought 1 match up to date.");

    await receiver.tap("Back", receiver.page.getByTestId("match-row"));
    await receiver.enter("1");
    await seesScore(receiver.page, "11/0");
    await receiver.tap("Back", "Settings");
    await sender.enter("2");
    await send();
    const { page, tap } = receiver;
    await sees(page, /They are the same up to Lions 10\/0 \(0\.2\)/);
    const versions = page.getByTestId("version");
    assert.deepEqual(
      (await versions.allInnerTexts()).map((text) => text.replace(/\s+/g, " ")),
      [
        "On this device Lions 11/0 (0.3) Tigers Then: 0.3 · 1 run Keep this one",
        "The other copy Lions 12/0 (0.3) Tigers Then: 0.3 · 2 runs Keep this one",
      ]
    );
    await picture(page, "versions");
    await tap("Back");
    await sees(page, /^Found two versions of 1 match: Lions v Tigers/);
    await tap("Back");
    const row = page.getByTestId("match-row");
    assert.match(await row.innerText(), /11\/0[^]*Two versions/);
    await picture(page, "versions-home");
    await tap(row);
    await sees(page, "This match has two versions.");
    await picture(page, "versions-scoring");
    await tap("Choose", button(versions.last(), "Keep this one"));
    await picture(page, "versions-keep");
    await tap("Keep");
    await seesScore(page, "12/0");

    await tap("Back");
    await longPress(row);
    await tap("Delete", "Delete", "Settings");
    await send();
    await sees(page, "Left out 1 match that you deleted: Lions v Tigers.");
    await picture(page, "deleted");
    await tap("Bring back Lions v Tigers");
    await sees(page, "Added 1 match.");
  }
);

scenario("a bad file is named as such and changes nothing", async (open) => {
  const good = await readFile("core/record/fixtures/backup-1.json", "utf8");
  const phone = await open({ path: "/settings", viewport: { width: 320, height: 568 } });
  const { page } = phone;
  await page.addStyleTag({ content: "html { font-size: 200% }" });
  await sees(page, "Backup");
  while (!(await storedTexts(page))["copies-format"]) await page.waitForTimeout(50);
  const before = await storedTexts(page);
  for (const [content, message] of [
    [good.slice(0, 900), /^This file is damaged/],
    [await readFile("docs/images/scoring.png"), /^This file is not a backup/],
    [good.replace('"format":1', '"format":3'), /^This file is from a newer version/],
    ["", /^This file is empty/],
  ]) {
    await openFile(phone, content);
    await sees(page, message);
    assert.deepEqual(await cutWords(page.getByRole("main")), []);
  }
  await picture(page, "refused");
  assert.deepEqual(await storedTexts(page), before);
});
