// The shared components on the smallest phone, at the usual text size and at twice that.
import assert from "node:assert/strict";
import { join } from "node:path";
import { cutWords } from "./support/cutWords.js";
import { button, sees } from "./support/scorer.js";
import { longPress, scenario } from "./support/suite.js";

for (const [scale, colorScheme] of [
  [1, "light"],
  [2, "dark"],
]) {
  scenario(`no word is cut at 320×568 with text at ${scale}×`, async (open) => {
    const { page, tap, create, enter } = await open({
      viewport: { width: 320, height: 568 },
      colorScheme,
    });
    await page.addStyleTag({ content: `html { font-size: ${16 * scale}px }` });
    const cut = [];
    async function inspect(name, lastControl, scope = page.locator("#root")) {
      await button(page, lastControl).tap({ trial: true });
      await page.getByTestId("tap-shield").waitFor({ state: "detached" });
      await page.screenshot({
        path: join(import.meta.dirname, `screenshots/text-${scale}x-${name}.png`),
      });
      cut.push(...(await cutWords(scope)).map((word) => `${name}: ${word}`));
    }

    await tap("Settings");
    await sees(page, "Theme");
    await inspect("settings", "Back");
    await tap("Back", "New Match");
    await inspect("new-match", "Create");
    await tap("Back");
    await create({ mode: "Detailed", teams: ["Shivaji Park Strikers", "Koramangala Kings"] });
    await tap("Continue");
    await inspect("toss", "Start");
    await tap("Start", "Menu");
    await inspect("menu", "Close");
    await tap("Abandon");
    await inspect("abandon", "Cancel");
    await tap("Cancel");
    await enter("4", "end");
    await inspect(
      "break",
      "Start 2nd innings",
      page.getByRole("heading", { name: "Innings Break" })
    );
    await tap("Back");
    await page.getByTestId("match-row").scrollIntoViewIfNeeded();
    await inspect("home", "Settings");
    await longPress(page.getByTestId("match-row"));
    await inspect("delete", "Delete");
    assert.deepEqual(cut, []);
  });
}
