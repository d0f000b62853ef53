import { error } from "selenium-webdriver";
import { PATIENCE_MS } from "./drivers.js";

/** Each of these means that no click was made. */
const NOT_YET = [
  error.ElementClickInterceptedError,
  error.ElementNotInteractableError,
  error.StaleElementReferenceError,
];

/** Runs in the page. The element in sight, once no tap is being shielded. */
function inReach(selector) {
  if (document.querySelector("[data-testid=tap-shield]")) return null;
  return [...document.querySelectorAll(selector)].find(
    (each) => each.offsetWidth > 0 && !each.closest("[aria-hidden=true], [aria-disabled=true]")
  );
}

/** Uses the app through WebDriver. Each step waits for what it needs, and never for a time. */
export function userOf(driver) {
  const run = (script, ...args) => driver.executeScript(script, ...args);
  async function until(what, condition) {
    try {
      return await driver.wait(condition, PATIENCE_MS, undefined, 50);
    } catch (cause) {
      const shown = await run(() => `${location.href}\n${document.body.innerText}`);
      throw new Error(`Never ${what}. The page is ${shown}`, { cause });
    }
  }
  const find = (selector) => until(`found ${selector}`, () => run(inReach, selector));
  const textOf = (id) =>
    run(
      (selector) =>
        [...document.querySelectorAll(selector)].findLast((e) => e.offsetWidth)?.innerText,
      `[data-testid=${id}]`
    );

  async function click(name) {
    const button = await run(inReach, `[role=button][aria-label="${name}"]`);
    try {
      await button?.click();
      return Boolean(button);
    } catch (failure) {
      if (NOT_YET.some((kind) => failure instanceof kind)) return false;
      throw failure;
    }
  }

  return {
    driver,
    run,
    until,
    find,
    textOf,
    async tap(...names) {
      for (const name of names) await until(`tapped ${name}`, () => click(name));
    },
    async type(label, text) {
      const field = await find(`input[aria-label="${label}"]`);
      await run((input) => (input.focus(), input.select()), field);
      await field.sendKeys(text);
    },
    sees: (text) =>
      until(`saw ${text}`, () => run((words) => document.body.innerText.includes(words), text)),
    seesScore: (score) => until(`saw ${score}`, async () => (await textOf("score")) === score),
  };
}
