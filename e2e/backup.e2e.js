import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { generatedSeries } from "../testing/generatedSeries.js";
import { openFile, savedFile } from "./support/backup.js";
import { storageOf, storedTexts } from "./support/browser.js";
import { cutWords } from "./support/cutWords.js";
import { button, sees, seesScore } from "./support/scorer.js";
import { scenario } from "./support/suite.js";

const picture = (page, name) => page.screenshot({ path: `e2e/screenshots/backup-${name}.png` });

scenario("a backup brings matches, series and teams to another device, once", async (open) => {
  const stored = storageOf(generatedSeries({ count: 3, overs: 2 }));
  const old = await open({ path: "/settings", stored });
  await old.tap("Teams and people", "Forget Lions", "Forget", "Back");
  const { name, buffer } = await savedFile(old);
  assert.match(name, /^Cricket-backup-\d{4}-\d\d-\d\d-\d{4}\.json$/);
  await sees(old.page, "The backup holds 3 matches.");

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
  "one match goes as a file with no network, and both sides' changes are kept",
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
    await sees(receiver.page, /^Kept both copies of 1 match .+: Lions v Tigers\.$/);
    await picture(receiver.page, "both");
    await receiver.tap("Back");
    await sees(receiver.page, "11/0 (0.3)");
    await sees(receiver.page, "12/0 (0.3)");
  }
);

scenario("a bad file is named as such and changes nothing", async (open) => {
  const good = await readFile("core/record/fixtures/backup-1.json", "utf8");
  const phone = await open({ path: "/settings", viewport: { width: 320, height: 568 } });
  const { page } = phone;
  await page.addStyleTag({ content: "html { font-size: 200% }" });
  await sees(page, "Backup");
  const before = await storedTexts(page);
  for (const [content, message] of [
    [good.slice(0, 900), /^This file is damaged/],
    [await readFile("docs/images/scoring.png"), /^This file is not a backup/],
    [good.replace('"format":1', '"format":2'), /^This file is from a newer version/],
    ["", /^This file is empty/],
  ]) {
    await openFile(phone, content);
    await sees(page, message);
    assert.deepEqual(await cutWords(page.getByRole("main")), []);
  }
  await picture(page, "refused");
  assert.deepEqual(await storedTexts(page), before);
});
