// Every screen and sheet of a series, with long names, in both themes and with large text.
import assert from "node:assert/strict";
import { generatedCup } from "../testing/generatedSeries.js";
import { storageOf } from "./support/browser.js";
import { inspector } from "./support/inspector.js";
import { button, sees } from "./support/scorer.js";
import { openTab, scenario } from "./support/suite.js";

const TEAMS = [
  "Shivaji Park Residency Wing A",
  "Lions",
  "गली टाइगर्स",
  "لاہور شاہین",
  "Visakhapatnam Warriors",
  "Park Rangers",
  "Team 12",
  "Night Owls",
];
const DRAW = { groups: 2, qualifiers: 4 };

for (const [name, textSize, options] of [
  ["light", "100%", { colorScheme: "light" }],
  ["dark", "100%", { colorScheme: "dark" }],
  ["medium", "160%", {}],
  ["large", "200%", { viewport: { width: 320, height: 568 } }],
]) {
  scenario(`a series' screens cut no word and are accessible: ${name}`, async (open) => {
    const { matches, plan } = generatedCup({
      teams: TEAMS,
      draw: DRAW,
      played: 12,
      inPlay: true,
      overs: 6,
    });
    const phone = await open({ stored: [...storageOf(matches), plan], ...options });
    const { page, tap } = phone;
    const faults = [];
    const visit = await inspector(phone, { prefix: `series-${name}`, textSize, faults });

    await sees(page, "8 teams · 13 of 15 matches");
    await visit("home");
    await visit("list", "Series and players");
    await tap(page.getByTestId("series-row").filter({ visible: true }));
    for (const part of ["Table", "Finals", "Players", "Awards", "Matches"]) {
      await openTab(page, part);
      await page.getByRole("tabpanel", { name: part }).waitFor();
      await visit(part);
    }
    await visit("fixture", "More for Semi-final 2");
    await visit("note", "Move it, or add a note");
    await visit("place", "Back", page.getByRole("button", { name: /^Change / }).first());
    await visit("edit", "Close", "Edit series");
    await visit("format", "Every match");
    await visit("points", "Close", "Points");
    await visit("draw", "Close", "Groups and knockouts");
    await visit("add", "Close", "Add a fixture");
    await visit("team", "Close", TEAMS[0]);
    await visit("adjust", "Add or take away points");
    await visit("squad", "Back", "Squad", "Ravi");
    await visit("delete", "Done", "Delete the series");
    await visit("new", "Close", "Back", "Back", "New series");
    await tap("Paste a list");
    await page.getByRole("textbox", { name: "List" }).fill(TEAMS.join("\n"));
    await visit("teams", "Use 8 teams");
    await button(page, "Remove Night Owls").evaluate((node) => node.scrollIntoView());
    await visit("groups");
    assert.deepEqual(faults, []);
  });
}
