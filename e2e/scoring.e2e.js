import assert from "node:assert/strict";
import { generatedMatch } from "../testing/generatedMatch.js";
import { storageOf } from "./support/browser.js";
import { button, sees, seesScore, shown } from "./support/scorer.js";
import {
  centreOf,
  doubleTap,
  longPress,
  marksOn,
  openTab,
  scenario,
  tableRows,
} from "./support/suite.js";

const list = (script) => script.split(", ");

scenario(
  "a whole Detailed match, reloaded after every entry, gives its Scorecard",
  async (open) => {
    const { page, begin, enter, tap } = await open();
    await begin({ mode: "Detailed", overs: 2, players: 5, teams: ["Lions", "Rangers"] });
    const script = list(
      "4, wd+1, nb+6, 1, 2b, 0 caught, batter A3, 3, 0, bowler B2, 4r, nb+1lb, 1 runout A3 bowlers-end, batter A4, " +
        "penalty 5, 0, retire A4 hurt, batter A5, 5, wd stumped, batter A4, 1lb, 6, start, " +
        "0, 0, 0, 0, 0, 0 bowled, batter B3, bowler A2, 6, 2, edit 23 4, swap, 6, early-runout, batter B4, 1, 0 lbw, batter B5, 2"
    );
    const screenText = async () => {
      await page.getByTestId("score").waitFor();
      return (
        (await page.innerText("#root [role=main] >> visible=true")).replace(/Corrected\..*\n/, "") +
        (await page.getByRole("dialog").allInnerTexts())
      );
    };
    for (const entry of script) {
      await enter(entry);
      const before = await screenText();
      await page.reload();
      assert.equal(await screenText(), before, entry);
    }
    await sees(page, "Lions won by 29 runs");

    await tap("Scorecard");
    await sees(page, "44/3 (2.0)");
    assert.deepEqual(await tableRows(page), [
      "Player 1 4 3 1 0 133.33 caught, b Player 1",
      "Player 2 19 7 0 2 271.43 not out",
      "Player 3 7 3 0 0 233.33 run out",
      "Player 4 0 1 0 0 0.00 not out",
      "Player 5 0 0 0 0 – stumped, b Player 2",
      "Player 1 0 6 0 0 0.00 b Player 1",
      "Player 2 6 2 1 0 300.00 run out",
      "Player 3 7 2 0 1 350.00 not out",
      "Player 4 0 1 0 0 0.00 lbw b Player 2",
      "Player 5 2 1 0 0 200.00 not out",
    ]);
    await openTab(page, "Bowling");
    await sees(page, "Rangers bowling");
    assert.deepEqual(await tableRows(page), [
      "Player 1 1.0 0 17 1 17.00",
      "Player 2 1.0 0 18 1 18.00",
      "Player 1 1.0 1 0 1 0.00",
      "Player 2 1.0 0 15 1 15.00",
    ]);
    await openTab(page, "Summary");
    await sees(page, "Wides 3 · No-balls 2 · Byes 2 · Leg-byes 2 · Penalty 5");
    await sees(page, "16/1 (Player 1, 0.4) 26/2 (Player 3, 1.2) 37/3 (Player 5, 1.4)");
  }
);

scenario("no entry takes more taps than it should", async (open) => {
  const quick = await open();
  await quick.begin();
  assert.equal(quick.taps, 3);
  const detailed = await open();
  await detailed.begin({ mode: "Detailed", players: 8 });

  const counts = [
    [detailed, "0, 6, swap, undo", 1],
    [detailed, "wd+2, nb+4, 1b, 7", 2],
    [detailed, "0 caught", 2],
    [detailed, "batter A3", 1],
    [detailed, "wd stumped", 3],
    [detailed, "batter A4", 1],
    [detailed, "4r", 2],
    [detailed, "bowler B2", 1],
    [detailed, "nb+2b", 3],
    [detailed, "2 runout A4 keepers-end", 5],
    [detailed, "batter A5", 1],
    [detailed, "nb+1lb runout A5 bowlers-end", 6],
    [quick, "nb+6, 1d, 5", 2],
    [quick, "1 runout", 3],
    [quick, "wd+1 runout, nb+1b runout", 4],
  ];
  for (const [scorer, script, most] of counts) {
    for (const entry of list(script)) {
      const before = scorer.taps;
      await scorer.enter(entry);
      assert.ok(scorer.taps - before <= most, entry);
    }
  }
  await seesScore(detailed.page, "34/4", "1.1");
  await seesScore(quick.page, "18/3", "0.3");
});

scenario("two a side needs no bowler prompt, and the last batter can bat alone", async (open) => {
  const { page, begin, enter } = await open();
  await begin({ mode: "Detailed", players: 2, alone: true });
  await enter(...list("0, 0, 0, 0, 0, 0, retire A2 hurt, alone, 1, 1"));
  assert.match(await page.getByTestId("Bowler").innerText(), /Player 2\s+0\.2-0-2-0/);
  assert.match(await page.getByTestId("Striker").innerText(), /Player 1\s+2 \(8\)/);
});

scenario("balls are inserted, removed and swapped from this over", async (open) => {
  const { page, begin, enter } = await open();
  await begin({ mode: "Detailed" });
  await enter(...list("4, 4, 6, remove 2, insert 2 wd, swap-from 3"));
  assert.deepEqual(await marksOn(page), ["4", "Wd", "6"]);
  assert.match(await page.getByTestId("Striker").innerText(), /Player 2\s+6 \(1\)/);
});

scenario(
  "overlapping taps both count, and a touch that slides off a key does not",
  async (open) => {
    const { page, context, begin } = await open();
    await begin();
    await button(page, "1").tap({ trial: true });
    const input = await context.newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      input.send("Input.dispatchTouchEvent", { type, touchPoints });
    const [one, four, six] = await Promise.all(
      ["1", "4", "6"].map(async (key, id) => ({ id, ...(await centreOf(button(page, key))) }))
    );
    await touch("touchStart", six);
    for (const distance of [30, 90, 150]) await touch("touchMove", { ...six, y: six.y - distance });
    await touch("touchEnd");

    await touch("touchStart", one);
    await touch("touchStart", one, four);
    await touch("touchEnd", one);
    await touch("touchEnd", four);
    await seesScore(page, "5/0", "0.2");
    await sees(page, "Over 1 · 5 runs");
    assert.deepEqual(await marksOn(page), ["1", "4"]);
  }
);

scenario("twenty fast taps record twenty balls in order", async (open) => {
  // Tall enough for the Balls tab to draw them all.
  const { page, begin, tap } = await open({ viewport: { width: 360, height: 1400 } });
  await begin();
  await button(page, "1").tap({ trial: true });
  const runs = [..."11122033446611023400"];
  const spots = await Promise.all(runs.map((key) => centreOf(button(page, key))));
  for (const { x, y } of spots) await page.touchscreen.tap(x, y);
  await seesScore(page, "44/0", "3.2");
  await tap("Scorecard");
  await openTab(page, "Balls");
  await button(page, "Ball 1: 1").waitFor();
  const balls = await page
    .getByRole("button", { name: /^Ball \d/ })
    .evaluateAll((all) => all.map((ball) => [parseInt(ball.ariaLabel.slice(5)), ball.innerText]));
  assert.deepEqual(
    balls.sort(([a], [b]) => a - b).map(([, text]) => text),
    runs
  );
});

scenario("a double tap in a sheet records one, and never falls through", async (open) => {
  const { page, begin, tap } = await open();
  await begin({ mode: "Detailed" });
  await tap("Wide");
  await doubleTap(button(page, "+1"));
  await tap("Wicket");
  await doubleTap(button(page, "LBW"));
  await doubleTap(button(page, "Player 10"));
  await button(page, "1").tap({ trial: true });
  assert.deepEqual(await marksOn(page), ["Wd+1", "W"]);
  assert.match(await page.getByTestId("Striker").innerText(), /Player 10/);
});

scenario("a sheet closes by its scrim, Escape or a swipe, and records nothing", async (open) => {
  const { page, begin, tap } = await open();
  await begin();
  const ways = [
    () => page.getByTestId("scrim").tap({ position: { x: 100, y: 100 } }),
    () => page.locator("[role=dialog]:focus").press("Escape"),
    async () => {
      const handle = page.getByTestId("sheet-handle");
      await handle.tap({ trial: true });
      const { x, y } = await centreOf(handle);
      const input = await page.context().newCDPSession(page);
      const send = (type, ...touchPoints) =>
        input.send("Input.dispatchTouchEvent", { type, touchPoints });
      await send("touchStart", { x, y });
      for (const down of [20, 40, 60]) await send("touchMove", { x, y: y + down });
      await send("touchEnd");
    },
  ];
  for (const dismiss of ways) {
    await tap("Wide");
    await dismiss();
    await page.getByRole("dialog").waitFor({ state: "detached" });
  }
  await seesScore(page, "0/0", "0.0");
});

scenario(
  "letting go of a long-press neither opens the match nor answers the sheet",
  async (open) => {
    const stored = storageOf(
      [1, 2, 3].map((id) => generatedMatch({ overs: 1, fields: { id: String(id) } }))
    );
    const { page, tap } = await open({ stored });
    const row = page.getByTestId("match-row").last();
    for (const hold of [
      () => longPress(row, 600),
      () => longPress(row, 1500),
      () => row.click({ delay: 1500 }),
    ]) {
      await hold();
      await button(page, "Delete").tap({ trial: true });
      assert.equal(await shown(page, "Delete this match?").count(), 0);
      await tap("Close");
    }
    await tap(row);
    await sees(page, "Scorecard");
  }
);
