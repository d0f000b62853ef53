// A weekend's cup through the screens, from Home to the prizes, with its taps counted.
import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { button, sees, seesScore, shown } from "./support/scorer.js";
import { openTab, scenario, tableRows } from "./support/suite.js";

const TEAMS = ["Ants", "Bats", "Cats", "Dogs", "Eels", "Foxes", "Goats", "Hawks"];
const MESSAGE = `*Diwali Cup teams*\n${TEAMS.map((name, at) => `${at + 1}. ${name}`).join("\n")}\nVenue: Azad Maidan`;

const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const radio = (page, group, name) =>
  page.getByRole("radiogroup", { name: group }).getByRole("radio", { name, exact: true });

async function tapsOf(phone, job) {
  const before = phone.taps;
  await job();
  return phone.taps - before;
}

async function plan({ page, tap }) {
  await tap("Series and players", "New series", field(page, "Name"));
  await field(page, "Name").fill("Diwali Cup");
  await tap("Paste a list");
  await field(page, "List").fill(MESSAGE);
  await tap("Use 8 teams", radio(page, "Groups", "2"), radio(page, "Mode", "Detailed"));
  await sees(page, "2 groups, then semi-finals and a final: 15 fixtures");
  await tap("Create series");
  await sees(page, "Match 1 · Group A");
}

async function addFormatAndSquads({ page, tap }) {
  await tap("Edit series", "Every match");
  await field(page, "Overs").fill("1");
  await field(page, "Players per side").fill("2");
  await tap("Rules: Standard", page.getByRole("switch", { name: "LBW" }), "Done", "Save");
  for (const team of TEAMS) {
    await tap(team, "Squad", "Paste a list");
    await field(page, "List").fill(`Ravi ${team}\nAmit ${team}`);
    await tap("Use 2 names", "Done");
  }
  await tap("Back");
}

/** From the first ball to Result. The team that comes first in the alphabet wins. */
async function playOut({ page, tap, enter }, [A, B]) {
  await enter(...(A < B ? ["6", "0 bowled"] : ["0 bowled"]));
  await tap("Start 2nd innings");
  await enter(A < B ? "0 bowled" : "4");
  await sees(page, new RegExp(`^${A < B ? A : B} won by`));
}

async function teamsAtToss(page) {
  await button(page, "Start").waitFor();
  return (
    await shown(page, /^\w+ v \w+$/)
      .first()
      .innerText()
  ).split(" v ");
}

scenario("a cup of eight teams, from the draw to the prizes", async (open, t) => {
  const phone = await open({ permissions: ["clipboard-read", "clipboard-write"] });
  const { page, tap } = phone;
  const taps = { plan: await tapsOf(phone, () => plan(phone)), first: 0, next: 0 };
  await tap("Share", "Share as text");
  await sees(page, /^Copied/);
  const list = await page.evaluate(() => navigator.clipboard.readText());
  assert.equal(list.match(/ v /g).length, 15);
  assert.match(list, /Semi-final 1\nWinner of Group A v Runner-up of Group B/);
  await tap("Close");
  await addFormatAndSquads(phone);

  const pairs = [];
  for (let number = 1; number <= 15; number += 1) {
    const [job, way] = number === 1 ? ["first", "Start match"] : ["next", "Next match"];
    const count = await tapsOf(phone, async () => {
      await tap(way);
      pairs.push(await teamsAtToss(page));
      await sees(page, /^Detailed · 1 over · 2 v 2 · (?!Standard).+ · Diwali Cup · /);
      await tap("Start");
      await seesScore(page, "0/0", "0.0");
    });
    taps[job] = Math.max(taps[job], count);
    await sees(page, new RegExp(`^Ravi ${pairs.at(-1)[0]}`));
    await playOut(phone, pairs.at(-1));
  }
  assert.deepEqual(pairs.slice(12), [
    ["Ants", "Foxes"],
    ["Eels", "Bats"],
    ["Ants", "Bats"],
  ]);

  let download;
  taps.awards = await tapsOf(phone, async () => {
    await tap("Awards", "Share the awards");
    [download] = await Promise.all([page.waitForEvent("download"), tap("Share as an image")]);
  });
  await download.saveAs("e2e/screenshots/cup-awards.png");
  assert.equal((await readFile("e2e/screenshots/cup-awards.png")).toString("latin1", 1, 4), "PNG");
  await tap("Close");
  await sees(page, "Ants are the champions");
  assert.match(await page.getByTestId("award-player").innerText(), /Ravi Ants/);

  await openTab(page, "Table");
  await page.reload();
  await sees(page, "Group B");
  const rows = (await tableRows(page)).filter((row) => !row.startsWith("Team"));
  assert.deepEqual(
    rows.map((row) => row.split(" ").slice(1, 6).join(" ")),
    TEAMS.map((team, at) => `${team} 3 ${3 - (at % 4)} ${at % 4} ${6 - 2 * (at % 4)}`)
  );
  assert.equal(await page.getByRole("cell", { name: "Goes through" }).count(), 4);

  t.diagnostic(`taps: ${JSON.stringify(taps)}`);
  for (const [job, most] of Object.entries({ plan: 12, first: 3, next: 3, awards: 3 })) {
    assert.ok(taps[job] <= most, `${job} took ${taps[job]} taps`);
  }
});
