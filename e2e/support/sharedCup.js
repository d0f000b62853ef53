// A cup that is shared through the real server, and the phones at its ground.
import assert from "node:assert/strict";
import { firstKept, writeKept } from "../../core/series/planCopies.js";
import { cupOf } from "../../testing/cups.js";
import { storedTexts } from "./browser.js";
import { scorerOn, sees, seesScore } from "./scorer.js";
import { openTab, tableRows } from "./suite.js";

const CLIPBOARD = { permissions: ["clipboard-read", "clipboard-write"] };
// An idle phone asks the server every 15 seconds.
export const SOON = { timeout: 45_000 };

function storedPlan({ name = "Diwali Cup", teams = "Ants Bats Cats Dogs", draw, mode = "quick" }) {
  const cup = cupOf(teams, { groups: 1, qualifiers: 2, ...draw });
  const withSquad = (team) => ({
    ...team,
    squad: ["Ravi", "Amit"].map((each) => ({
      name: `${each} ${team.name}`,
      person: `${each}/${team.id}`,
    })),
  });
  const format = { mode, overs: 1, players: 2, rules: {} };
  const plan = { ...cup.plan, name, format, teams: cup.plan.teams.map(withSquad) };
  return { name: `plan:${plan.id}`, value: writeKept(firstKept(plan)) };
}

/** Taps a button that sends a link, and gives the link's path. */
export async function sentLink({ page, tap }, label) {
  await tap(label);
  await sees(page, /^Copied/);
  const { pathname, hash } = new URL(
    (await page.evaluate(() => navigator.clipboard.readText())).split("\n").at(-1)
  );
  return pathname + hash;
}

export const toShare = ({ tap }) => tap("Share", "Live link");

/** An `organiser` on the series' screen, with its `code` and the `links` that Share gave. */
export async function sharedCup(open, { server, phone, ...plan } = {}) {
  const stored = [storedPlan(plan)];
  const organiser = await open({ ...CLIPBOARD, ...phone, server, stored, path: "/series/cup" });
  const { page, tap } = organiser;
  await toShare(organiser);
  await sees(page, /^All its matches and names go online/);
  await tap("Share the series");
  await sees(page, "The series is live");
  const code = await page.getByTestId("code").innerText();
  await tap("Scorers' link");
  const scorers = await sentLink(organiser, "Send link");
  await tap("Close", "Organiser's link");
  const own = await sentLink(organiser, "Send to myself");
  await tap("Close", "Back");

  /** A new phone that has joined by a link, on the series' screen. */
  async function join(path = scorers, label = "Join as a scorer") {
    const joiner = await open({ ...CLIPBOARD, ...phone, server, path });
    await joiner.tap(label);
    await sees(joiner.page, label === "Join as a scorer" ? "Ready offline" : "Sharing active");
    return joiner;
  }
  const watch = () => open({ server, path: `/watch/${code}` });
  return { organiser, code, links: { scorers, organiser: own }, join, watch };
}

/** Returns a function that switches the phone on again, at a path. */
export async function switchOff(phone) {
  await storedTexts(phone.page);
  await phone.page.close();
  return async (path = "/series/cup") => {
    const page = await phone.context.newPage();
    await page.goto(path);
    return Object.assign(phone, scorerOn(page), { page });
  };
}

export const card = (page, kind, text) =>
  page.getByRole("tabpanel").getByTestId(`${kind}-row`).filter({ hasText: text });

/** From the series' screen to the first ball of the fixture with this name, such as "Match 2". */
export async function startFixture({ page, tap }, name) {
  await tap(card(page, "fixture", new RegExp(`^${name}(?!\\d)`)));
  await tap(page.getByRole("dialog").getByRole("button", { name: "Start match" }), "Start");
  await seesScore(page, "0/0", "0.0");
}

/** From any ball of the first innings to Result: the side that bats first makes 4 more, and wins. */
export async function playOut({ page, enter }) {
  await enter("4", "0 bowled", "start", "0 bowled");
  await sees(page, /won by/);
}

/** Waits for the table to give these points, as in "Ants 2, Bats 0". */
export async function seesPoints(page, expected, { timeout } = SOON) {
  await openTab(page, "Table");
  const deadline = Date.now() + timeout;
  let points;
  do {
    const rows = (await tableRows(page)).filter((row) => !row.startsWith("Team"));
    const cells = rows.map((row) => row.split(" ")).map((row) => `${row[1]} ${row[5]}`);
    points = cells.sort().join(", ");
    if (points !== expected) await page.waitForTimeout(100);
  } while (points !== expected && Date.now() < deadline);
  assert.equal(points, expected);
}
