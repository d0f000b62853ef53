// Players' figures and awards, and who is who.
import assert from "node:assert/strict";
import { v7 } from "uuid";
import { filingIn } from "../core/series/filing.js";
import { matchWithPeople } from "../testing/digests.js";
import { asStored } from "../tools/asStored.js";
import { openFile, savedFile } from "./support/backup.js";
import { storageOf, storedTexts } from "./support/browser.js";
import { cutWords } from "./support/cutWords.js";
import { scorerOn, sees } from "./support/scorer.js";
import { openTab, scenario } from "./support/suite.js";

const SIDES = { Lions: ["Ravi", "Asha"], Tigers: ["Rahul", "عمران"], Bears: ["Rahul", "=Dev"] };

const visible = (page, id) => page.getByTestId(id).filter({ visible: true });
const field = (scope, name) => scope.getByRole("textbox", { name, exact: true });
const radio = (page, name) => page.getByRole("radio", { name, exact: true });
const plain = (text) => text.replace(/[\u200e\u2068\u2069]/g, "");

/** Each row's name, team and count. */
async function listOn(page) {
  await visible(page, "player-row").first().waitFor();
  const rows = (await visible(page, "player-row").allInnerTexts()).map(plain);
  return rows
    .map((row) => row.split("\n"))
    .map((lines) => [...lines.slice(1, 3), lines.at(-2)].join(" "));
}

/** Types the names in, and plays an over each. It ends on Result. */
async function score({ page }, teams, script, spell = (name) => name) {
  const { create, tap, enter } = scorerOn(page);
  await create({ mode: "Detailed", overs: 1, players: 2, teams: teams.map(spell) });
  for (const team of teams) {
    const side = page.getByRole("group", { name: spell(team), exact: true });
    for (const [at, name] of SIDES[team].entries())
      await field(side, `Player ${at + 1}`).fill(spell(name));
  }
  await tap("Continue", "Start");
  await enter(...script.split(", "));
  await visible(page, "player-of-the-match").waitFor();
}

scenario("two phones that never met make one record of each person", async (open) => {
  const [mine, theirs] = [await open(), await open()];
  await score(mine, ["Lions", "Tigers"], "6, 4, 1, 2, 0 bowled, start, 4, 0 bowled");
  await score(theirs, ["Lions", "Bears"], "4, 0 lbw, start, 2, 1, 0 bowled", (name) =>
    name.toUpperCase()
  );
  await theirs.tap("Menu", "More", "Send as a file");
  const { buffer } = await savedFile(theirs, "Send the file");

  const { page, tap } = mine;
  await tap("Back", "Settings");
  await openFile(mine, buffer);
  await sees(page, /^Added 1 match/);
  await tap("Back", "Series and players", "Players");
  const EVERYONE = [
    "RAVI LIONS 15",
    "Rahul Tigers 4",
    "RAHUL BEARS 3",
    "ASHA LIONS 2",
    "عمران Tigers 0",
    "=DEV BEARS 0",
  ];
  assert.deepEqual(await listOn(page), EVERYONE);
  const csv = (await savedFile(mine, "Save as a spreadsheet")).buffer.toString();
  assert.match(csv, /^\ufeffName,.*\r\nRAVI,LIONS,2,2,2,2,15,5,1,2,1,/);
  assert.match(csv, /\r\nعمران,Tigers,.*\r\n"'=DEV",BEARS,/s);

  await tap(visible(page, "player-row").first());
  assert.equal(await visible(page, "player-match").count(), 2);
  assert.doesNotMatch(page.url(), /ravi/i);
  await storedTexts(page);
  await page.reload();
  assert.equal(await visible(page, "figure-wickets").innerText(), "2\nWickets");
  const image = await savedFile(mine, "Share as an image");
  assert.deepEqual([image.name, image.buffer.toString("latin1", 1, 4)], ["RAVI.png", "PNG"]);
});

const LONG = "Venkatanarasimharajuvaripeta";
const SUNDAYS = filingIn({ id: "sundays", name: "Sunday games" });
function stored(script, people, fields) {
  const match = matchWithPeople(script, { people });
  const createdAt = Date.UTC(2026, 10, 8, 12) + match.createdAt;
  return asStored(match, { id: v7({ msecs: createdAt }), createdAt, code: null, ...fields });
}
const scoring = (runs) => `start A1 A2 B1, ${runs}, 0 caught B2, end, start B1 B2 A1, 1, end`;

scenario("joins and splits travel with a backup, and so does taking one back", async (open) => {
  const matches = [
    stored(scoring(6), { A1: "Imran" }),
    stored(scoring(4), { A1: "Imran" }),
    stored(scoring(2), { A1: "Chotu" }),
  ];
  const first = await open({ path: "/players", stored: storageOf(matches) });
  const { page, tap } = first;
  await tap(visible(page, "player-row").first(), "Rename, join or split", "Split");
  await tap(page.getByRole("checkbox").first(), "Next");
  await field(page, "Name").fill("Irfan");
  await tap("Someone new", "Rename, join or split", "Join", "Chotu", "Yes, join", "Back");
  assert.deepEqual(await listOn(page), ["Chotu Lions 8", "Irfan Lions 4"]);
  await tap("Back", "Settings");
  const { buffer } = await savedFile(first);

  const second = await open({ path: "/settings" });
  async function afterOpening(said) {
    await openFile(second, buffer);
    await sees(second.page, said);
    await second.tap("Back", "Series and players", "Players");
    return listOn(second.page);
  }
  assert.deepEqual(await afterOpening(/^Added 3/), ["Chotu Lions 8", "Irfan Lions 4"]);
  await second.tap("Your changes", second.page.getByRole("button", { name: "Take back" }).first());
  await second.tap("Back", "Back", "Back", "Settings");
  assert.deepEqual(await afterOpening(/^Already/), [
    "Imran Lions 6",
    "Irfan Lions 4",
    "Chotu Lions 2",
  ]);
});

scenario("viewers see the series and the player of the match, also once changed", async (open) => {
  const people = { A1: LONG, A2: "Asha", B1: "Amit" };
  const match = stored(scoring(6), people, { filing: { ...SUNDAYS, label: "Final" } });
  const scorer = await open({ path: `/match/${match.id}`, stored: storageOf([match]) });
  const best = visible(scorer.page, "best-performers");
  await best.waitFor();
  assert.deepEqual(await cutWords(best), []);
  await scorer.tap("Share", "Make a link");
  const code = await scorer.page.getByTestId("code").innerText();
  const { page } = await open({ path: `/watch/${code}` });
  await sees(page, /^Sunday games · Final · .*2026$/);
  const named = (name) => visible(page, "player-of-the-match").getByText(name).waitFor();
  await named(LONG);

  await scorer.tap("Back", visible(scorer.page, "player-of-the-match"), radio(scorer.page, "Asha"));
  await named("Asha");
  assert.match(await (await page.reload()).text(), />Player of the match: Asha, 0\* \(0\)</);
});

scenario("a series' list and awards lead to a page that starts at that series", async (open) => {
  const matches = [
    stored(scoring(6), { A1: "Ravi", B1: "Amit" }, { filing: SUNDAYS }),
    stored(scoring(4), { A1: "Ravi" }),
  ];
  const { page, tap } = await open({ path: "/series/sundays", stored: storageOf(matches) });
  const runs = (count) => visible(page, "figure-runs").getByText(count).waitFor();
  await openTab(page, "Players");
  assert.deepEqual(await listOn(page), ["Ravi Lions 6", "Amit Tigers 1"]);
  await tap(visible(page, "player-row").first());
  await runs("6");
  await tap("All matches");
  await runs("10");
  await tap("Back");
  await openTab(page, "Awards");
  await tap("Change player of the series", "Amit");
  await tap(visible(page, "award-player").getByText("Amit"));
  await runs("1");
});

for (const [colorScheme, fontSize] of [
  ["light", "200%"],
  ["dark", "100%"],
]) {
  scenario(`no word of the players' screens is cut: ${colorScheme}, ${fontSize}`, async (open) => {
    const people = { A1: "Gurpreet Singh Randhawa", A2: "Ravi#1", B1: "Ravi#2", B2: "Ravi#2" };
    const matches = [
      stored(scoring(6), people, { filing: SUNDAYS }),
      stored(scoring(4), { ...people, A3: "Ravi#3" }),
    ];
    const { page, tap } = await open({ path: "/players", stored: storageOf(matches), colorScheme });
    await page.addStyleTag({ content: `html { font-size: ${fontSize} }` });
    await page.setViewportSize({ width: 360, height: 641 });
    async function inspect(name, ...taps) {
      await tap(...taps);
      await page.getByTestId("tap-shield").waitFor({ state: "detached" });
      await page.screenshot({ path: `e2e/screenshots/players-${name}-${colorScheme}.png` });
      assert.deepEqual([name, ...(await cutWords(page.locator("#root")))], [name]);
    }
    await inspect("list", radio(page, "Batting"));
    await inspect("doubles", "Same player twice?");
    await inspect("page", "Back", visible(page, "player-row").first());
    await inspect("edit", "Rename, join or split");
    await inspect("split", "Split");
  });
}
