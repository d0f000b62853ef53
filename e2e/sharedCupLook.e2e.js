// The screens of a shared series, with long names, in both themes and at twice the text size.
import assert from "node:assert/strict";
import { inspector } from "./support/inspector.js";
import { sees } from "./support/scorer.js";
import { card, sharedCup, startFixture, toShare } from "./support/sharedCup.js";
import { scenario } from "./support/suite.js";

const CUP = { name: "Shivaji Park Diwali Cup 2027", teams: "Visakhapatnam गली شاہین Owls" };

for (const [name, textSize, phone] of [
  ["light", "100%", { colorScheme: "light" }],
  ["dark", "100%", { colorScheme: "dark" }],
  ["large", "200%", { viewport: { width: 320, height: 568 } }],
]) {
  scenario(`a shared series' screens cut no word and are accessible: ${name}`, async (open) => {
    const { organiser, join, links } = await sharedCup(open, { ...CUP, phone });
    const faults = [];
    const looking = (each) => inspector(each, { prefix: `shared-${name}`, textSize, faults });
    const first = await join();
    await startFixture(first, "Match 1");
    await first.enter("6");

    const second = await open({ ...phone, path: links.scorers });
    await sees(second.page, /400 days/);
    let visit = await looking(second);
    await visit("join");
    await second.tap("Join as a scorer");
    await card(second.page, "result", "6/0").waitFor();
    await visit("scorer");
    await visit("take-over", "More for Match 1", "Take over");
    await second.tap("Take over scoring");
    await second.enter("undo");
    await visit("match-share", "Share");
    await visit("leave", "Share the whole series", "Leave the series");

    const { page, tap } = organiser;
    visit = await looking(organiser);
    await visit("menu", "More for Match 1");
    await visit("part", "Close", "Share");
    await visit("code", "Live link");
    await visit("scorers-link", "Scorers' link");
    await visit("organisers-link", "Close", "Organiser's link");
    await tap("Replace this link", "Replace");
    await sees(page, /with an old link/);
    await visit("review");
    await tap(page.getByRole("button", { name: /Visakhapatnam/ }));
    await sees(page, "Put this back");
    await visit("versions");
    await visit("stop", "Close", "Stop sharing");
    await tap(page.getByRole("dialog").getByRole("button", { name: "Stop sharing" }));
    await sees(page, /has deleted/);
    await visit("stopped");
    await tap("Done");
    await toShare(organiser);
    await visit("offer");
    assert.deepEqual(faults, []);
  });
}
