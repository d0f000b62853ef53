import { createRequire } from "node:module";
import { cutWords } from "./cutWords.js";

const AXE = createRequire(import.meta.url)("axe-core").source;

/**
 * Resolves to `visit(screen, …taps)`, which makes the taps and pictures the screen. Words that are
 * cut, and faults of access, go into `faults`.
 */
export async function inspector({ page, tap }, { prefix, textSize, faults }) {
  await page.addStyleTag({ content: `html { font-size: ${textSize} }` });
  await page.evaluate(AXE);
  return async function visit(screen, ...taps) {
    await tap(...taps);
    await page.getByTestId("tap-shield").waitFor({ state: "detached" });
    await page.screenshot({ path: `e2e/screenshots/${prefix}-${screen}.png` });
    const scope = page.getByRole("main").or(page.getByRole("dialog"));
    // A link is wider than any phone, and has to break.
    const cut = (await cutWords(scope)).filter((word) => !word.startsWith("http"));
    faults.push(...[...new Set(cut)].map((word) => `${screen}: ${word}`));
    const { violations } = await page.evaluate(() =>
      window.axe.run({ runOnly: ["wcag2a", "wcag2aa"] })
    );
    faults.push(...violations.map(({ id, nodes }) => `${screen}: ${id} ${nodes[0].html}`));
  };
}
