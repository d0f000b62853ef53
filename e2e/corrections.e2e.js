// Each kind of slip is made and corrected through the screens, and the rest of the Laws are played.
import assert from "node:assert/strict";
import { asStored } from "../tools/asStored.js";
import { playScript } from "../tools/script.js";
import { storageOf, storedTexts } from "./support/browser.js";
import { button, scorerOn, sees, seesScore, shown } from "./support/scorer.js";
import { openTab, publishedCode, scenario, tableRows } from "./support/suite.js";

const list = (script) => script.split(", ");
const START = "start A1 A2 B1";
const LATER = "bowler B2, 4, 1, 0 lbw, batter A5, 6, end, start B1 B2 A1, 1";

/** A scorer part of the way through a match whose players are named A1, A2 and so on. */
async function resume(open, script, setup) {
  const played = playScript({ overs: 4, players: 6, ...setup }, list(script));
  assert.deepEqual([...played.refused], []);
  const match = asStored(played.match, { code: null, publishToken: null });
  const { page } = await open({ stored: storageOf([match]), path: `/match/${match.id}` });
  return Object.assign(
    scorerOn(page, (id) => id),
    { page }
  );
}

/** Reloads once all that was tapped is on disk. */
async function reload(page) {
  await storedTexts(page);
  await page.reload();
}

async function cardOn(page) {
  const tables = [];
  for (const tab of ["Bowling", "Batting"]) {
    await openTab(page, tab);
    await page.getByRole("tabpanel", { name: tab }).getByRole("row").first().waitFor();
    tables.push(await tableRows(page));
  }
  return tables;
}

const inBalls = (correct) => async (scorer) => {
  await openTab(scorer.page, "Balls");
  await scorer.page.getByRole("tabpanel").hover();
  await scorer.page.mouse.wheel(0, 2000);
  await correct(scorer);
};
const entering = (text) => inBalls(({ enter }) => enter(text));
const tapping = (...names) => inBalls(({ tap }) => tap(...names));

// The first over as entered, the same as it was played, and the correction, made during the chase.
// prettier-ignore
const SLIPS = {
  "wrong runs": ["1, 4, 1, 0, 6, 0", "2, 4, 1, 0, 6, 0", entering("edit 1 2")],
  "a missed ball": ["4, 2, 0, 6, 0, end-over", "4, 1, 2, 0, 6, 0", entering("insert 2 1")],
  "a missed last ball": ["4, 2, 0, 6, 0, end-over", "4, 2, 0, 6, 0, 3", tapping("Ball 5: 0", "Insert a missed ball after", "3")],
  "a ball entered twice": ["1, 1, 4, 0, 0, 2, one-more, 0", "1, 4, 0, 0, 2, 0", entering("remove 2")],
  "the wrong striker": ["0, 4, 1, 0, 6, 0", "0, swap, 4, 1, 0, 6, 0", entering("swap-from 2")],
  "a wicket that was none": ["2, 0 caught, batter A3, 4, 1, 0, 0", "2, 0, 4, 1, 0, 0", entering("edit 2 0")],
  "a missed wicket": ["2, 0, 4, 1, 0, 0", "2, 0 bowled, batter A3, 4, 1, 0, 0", entering("edit 2 0 bowled in A3")],
  "the wrong batter run out": ["0 runout A1 keepers-end, batter A3, 1, 4, 0, 0, 0", "0 runout A2 keepers-end, batter A3, 1, 4, 0, 0, 0", entering("edit 1 0 runout A2 keepers-end")],
  "the wrong fielder": ["0 caught B2, batter A3, 1, 4, 0, 0, 0", "0 caught B1, batter A3, 1, 4, 0, 0, 0", tapping("Ball 1: W", "Fielder", "B1")],
  "a run out's wrong runs, its fielder named": ["1 runout A1 keepers-end B3, batter A3, 4, 0, 0, 0, 1", "2 runout A1 keepers-end B3, batter A3, 4, 0, 0, 0, 1", entering("edit 1 2 runout A1 keepers-end")],
  "a missed wicket that brought back a retired batter": ["retire A1 hurt, batter A3, 2, 4, 0, 0, 0, 1", "retire A1 hurt, batter A3, 0 bowled, batter A1, 4, 0, 0, 0, 1", entering("edit 1 0 bowled in A1")],
  "the wrong batter picked": ["0 bowled, batter A3, 1, 4, 0, 0, 0", "0 bowled, batter A4, 1, 4, 0, 0, 0",
    ({ page, tap }) => tap(page.getByTestId("line-1-A3"), "Wrong player", "A4")],
  "an over's wrong bowler": ["4, 0, 0, 0, 0, 1", "bowler B4, 4, 0, 0, 0, 0, 1", tapping("Over 1 bowler: B1", "B4")],
  "a wrong name in the Bowling tab": ["4, 0, 0, 0, 0, 1", "bowler B4, 4, 0, 0, 0, 0, 1",
    ({ page, tap }) => tap(page.getByRole("tab", { name: "Bowling" }), page.getByTestId("line-1-B1"), "Wrong bowler in over 1", "B4")],
  "a missed wicket, whose new batter was entered later": ["2, 0, 4, 0 lbw, batter A3, 1, 0", "2, 0 bowled, batter A3, 4, 0 lbw, batter A4, 1, 0",
    inBalls(async ({ enter, tap }) => { await enter("edit 2 0 bowled in A3"); await tap("A4"); })],
  "a missed penalty": ["4, 0, 0, 0, 0, 1", "4, penalty 5, 0, 0, 0, 0, 1", tapping("Ball 2: 0", "More", "Penalty runs", "+5")],
  "a missed retirement": ["4, 2, 0, 0, 0, 1", "4, retire A1 hurt, batter A3, 2, 0, 0, 0, 1",
    inBalls(({ page, tap }) => tap("Ball 2: 2", "Insert a missed ball before", "Wicket", "Retired", button(page.getByRole("group", { name: "A1" }), "Retired hurt"), "A3"))],
  "a missed run out before the ball": ["4, 2, 1, 0, 0, 1", "4, early-runout, batter A3, 2, 1, 0, 0, 1", tapping("Ball 2: 2", "More", "Run out before the ball", "A3")],
  "a missed double over": ["4, 2, wd, 0, 0, 0, 1", "double-over, 4, 2, wd, 0, 0, 0, 1", tapping("Ball 2: 2", "More", "Double runs for over 1")],
  "a ball that was not double": ["4, double-next, 2, 0, 0, 0, 1", "4, 2, 0, 0, 0, 1", tapping("Ball 2: 2 ×2", "More", "No double runs for this ball")],
  "a wrong penalty": ["penalty 5, 4, 0, 0, 0, 0, 1", "penalty 2, 4, 0, 0, 0, 0, 1", tapping("5 penalty runs", "Edit", "+2")],
  "a retirement that was none": ["4, retire A1 hurt, batter A3, 2, 0, 0, 0, 1", "4, 2, 0, 0, 0, 1", tapping("Retired hurt", "Remove")],
  "the wrong batter timed out": ["0 lbw, timed-out A3, batter A6, 2, 0, 0, 0, 1", "0 lbw, timed-out A4, batter A6, 2, 0, 0, 0, 1", tapping("Timed out", "Edit", "A4")],
};

for (const [slip, [entered, played, correct]] of Object.entries(SLIPS)) {
  scenario(`${slip}, corrected an innings later, gives the clean card`, async (open) => {
    const [slipped, clean] = await Promise.all(
      [entered, played].map((over) => resume(open, `${START}, ${over}, ${LATER}`))
    );
    await Promise.all([slipped.tap("Scorecard"), clean.tap("Scorecard")]);
    await correct(slipped);
    await slipped.page.getByTestId("correction").waitFor();
    assert.deepEqual(await cardOn(slipped.page), await cardOn(clean.page));
    const [mended, expected] = await Promise.all(
      [slipped, clean].map(({ page }) => page.getByRole("tabpanel").innerText())
    );
    assert.equal(mended, expected);
  });
}

const ALONG = "6 balls: Move the later balls along";
const leaving = (balls) => `${balls} balls: Leave the overs as they are`;

scenario("a single tapped twice in a chase of 18 is removed in either way", async (open) => {
  const { page, tap, enter } = await resume(open, "start, 9, 8, end, start", {
    overs: 3,
    mode: "quick",
  });
  const removeTheSecond = async (answer) => {
    await tap("Scorecard");
    await inBalls(() => enter("remove 4"))({ page });
    await sees(page, "How many balls did over 1 really have?");
    assert.match(
      await button(page, ALONG).innerText(),
      /2\.2 overs bowled[^]*Over 1(\s+1){6}\s+Over 2/
    );
    assert.match(
      await button(page, leaving(5)).innerText(),
      /2\.3 overs bowled[^]*Over 1(\s+1){5}\s+Over 2/
    );
    await tap(answer, "Back");
  };
  await enter(...Array(15).fill("1"));
  await removeTheSecond(leaving(5));
  await seesScore(page, "14/0", "2.3");
  await tap("Undo");
  await removeTheSecond(ALONG);
  await seesScore(page, "14/0", "2.2");
  await enter("1", "1", "1");
  await sees(page, "Need 1 off 1");
  await enter("1");
  await sees(page, "B won by 5 wickets");
});

scenario("a four missed in over 1 is put in in either way", async (open) => {
  const script = `${START}, 1, 0, 2, 0, 0, 6, bowler B2, 0, 1, 0, 2, 0, 4, bowler B3, 1, 0`;
  for (const [answer, overs, batters, notice] of [
    [ALONG, "2.3", [13, 8], /Balls moved along: now 2\.3 overs/],
    [leaving(7), "2.2", [3, 18], /Over 1 has 7 balls/],
  ]) {
    const scorer = await resume(open, script);
    const { page, tap } = scorer;
    await tap("Scorecard");
    await entering("insert 3 4")(scorer);
    assert.match(await button(page, answer).innerText(), /Over 1 · B1[^]*Over 2 · B2/);
    await tap(answer);
    assert.match(await page.getByTestId("correction").innerText(), notice);
    const [, batting] = await cardOn(page);
    assert.deepEqual(
      batting.slice(0, 2).map((row) => Number(/^A\d (\d+)/.exec(row)[1])),
      batters
    );
    await tap("Back");
    await seesScore(page, "21/0", overs);
  }
});

scenario("a ball that moves into a new over asks for its pair and its bowler", async (open) => {
  const { page, tap, enter } = await resume(open, `${START}, 1, 0, 2, 0, 0, 6`, { pairOvers: 1 });
  await tap("Close");
  await enter("insert 3 4");
  await tap(ALONG);
  await sees(page, "Who faced first in over 2?");
  await tap("A4", "A3");
  await sees(page, "Who bowled over 2?");
  await tap("B5");
  await seesScore(page, "13/0", "1.1");
  assert.match(await page.getByTestId("Striker").innerText(), /A4\s+6 \(1\)/);
});

scenario("double runs are seen by the scorer and a viewer, and on the card", async (open) => {
  const scorer = await resume(open, START);
  const { page, tap, enter } = scorer;
  const viewer = await open({ path: `/watch/${await publishedCode(scorer)}` });
  await tap("More", "Double runs", "The next ball");
  await enter("wd");
  await sees(page, "×2 BALL");
  await sees(viewer.page, "Double runs: next ball");
  await enter("4", "1");
  await seesScore(page, "11/0");
  assert.equal(await shown(page, "×2 BALL").count(), 0);
  await tap("More", "Double runs", "This whole over");
  await seesScore(viewer.page, "12/0");
  await sees(viewer.page, "Double runs: this over");
  await tap("Scorecard");
  for (const each of [page, viewer.page]) await sees(each, "Double runs");
});

scenario("a bonus after the last ball changes the winner", async (open) => {
  const script = "start, 9, end, start, 1, 1, 0, 0, 0, 6";
  const { page, tap, enter } = await resume(open, script, { overs: 1, mode: "quick" });
  await sees(page, "A won by 1 run");
  await enter("reopen", "penalty 5");
  await tap("Confirm", "Finish");
  await sees(page, "B won by 5 wickets");
});

scenario("the catcher of the last wicket is named, and the match stays finished", async (open) => {
  const script = `${START}, 4, end, start B1 B2 A1, 0 caught`;
  const { page, tap } = await resume(open, script, { players: 2 });
  await tap(page.getByRole("radio", { name: "Fielder: A1" }), "Scorecard");
  await sees(page, "c & b A1");
  await openTab(page, "Balls");
  await tap("Ball 2: W", "Fielder", "A2");
  await openTab(page, "Batting");
  await sees(page, "c A2 b A1");
  await tap("Back");
  await button(page, "Reopen").waitFor();
});

scenario("a change of bowler with one ball left first asks about the over", async (open) => {
  const { page, tap } = await resume(open, `${START}, 0, 0, 0, 0, 0`);
  const change = () => tap(page.getByTestId("Bowler"), "Change bowler");
  await change();
  await tap("No, change the bowler", "B3");
  await seesScore(page, "0/0", "0.5");
  await tap("Undo");
  await change();
  await tap("Yes, end the over", "B3");
  await seesScore(page, "0/0", "1.0");
});

scenario("a shorter chase offers the target by run rate, and the old one", async (open) => {
  const { page, tap } = await resume(open, `${START}, 6, 6, 6, 1, end`);
  await tap("Menu", "Revise overs and target");
  await page.getByRole("textbox", { name: "Overs" }).fill("3");
  await button(page, "Keep target 20").waitFor();
  await tap("New target 15");
  await sees(page, "B need 15 runs from 3 overs");
});

scenario(
  "a ball of the last over is corrected in three taps, and one line says what moved",
  async (open) => {
    const scorer = await resume(open, `${START}, 0, 0, 0, 0, 0, 0, bowler B2, 4, 0, 2, 6`);
    await scorer.enter("edit 6 1");
    assert.equal(scorer.taps, 3);
    assert.match(
      await scorer.page.getByTestId("correction").innerText(),
      /4 later balls moved to A1/
    );
    await scorer.tap("Undo");
    await seesScore(scorer.page, "12/0", "1.4");
    assert.equal(await scorer.page.getByTestId("correction").count(), 0);
  }
);

scenario("balls that would fall away are asked about, and Undo brings them back", async (open) => {
  const { page, enter, tap } = await resume(open, `${START}, 6, end, start B1 B2 A1, 1, 1, 0, 2`);
  await enter("edit 2 6");
  await sees(page, /2 later balls will be removed[^]*B won by 5 wickets/);
  await tap("Confirm", "Undo");
  await seesScore(page, "4/0", "0.4");
  await button(page, "0").tap({ trial: true });
});

scenario(
  "a refusal comes before the ball is entered, and names what is in the way",
  async (open) => {
    const { page, tap } = await resume(open, `${START}, 0 bowled, timed-out A3, batter A4, 1`);
    await tap("Ball 1: W", "Edit");
    await sees(page, /“Timed out” in the 1st innings would not fit/);
    assert.deepEqual(
      await Promise.all(["Wide", "Wicket"].map((key) => button(page, key).isEnabled())),
      [false, true]
    );
  }
);

scenario("team names and the toss are corrected during play", async (open) => {
  const { page, tap } = await resume(open, `${START}, 4, 1`);
  await tap("Menu", "More", "Team names");
  await page.getByRole("textbox", { name: "Team B" }).fill(" Tigers ");
  await tap("Save", "Menu", "More", "Toss", page.getByRole("radio", { name: "Bowl" }), "Save");
  assert.match(await page.getByTestId("correction").innerText(), /Tigers batted first/);
  await page.reload();
  assert.match(await page.getByTestId("Non-striker").innerText(), /B1\s+5 \(2\)/);
});

scenario("the rare entries each take their few taps", async (open) => {
  const scorer = await resume(open, START, { players: 9 });
  const { page, tap, enter } = scorer;
  async function takes(most, run) {
    const before = scorer.taps;
    await run();
    assert.ok(scorer.taps - before <= most, String(run));
  }
  const fielder = (name) => tap(page.getByRole("radio", { name: `Fielder: ${name}` }));
  await enter("nb");
  await takes(2, () => enter("no-free-hit"));
  await enter("0 caught");
  await takes(1, () => fielder("B3"));
  await enter("batter A3", "0 caught");
  await fielder("B1");
  await enter("batter A4", "0 runout A4 keepers-end");
  await fielder("B2");
  await enter("timed-out A5", "batter A6");
  await takes(2, () => enter("1d"));
  await takes(2, () => enter("end-over"));
  await enter(
    ...list(
      "bowler B2, 0 hitout, batter A7, 0 hittwice, batter A8, 1 obstructing A8 bowlers-end, batter A9, 0, 0, 0"
    )
  );
  await takes(1, () => enter("one-more"));
  await tap("More", "Penalty runs", page.getByRole("switch", { name: "Take runs away" }), "−1");
  await seesScore(page, "2/7", "1.5");
  await tap("Scorecard");
  const ways = [
    "c B3 b B1",
    "c & b B1",
    "run out (B2)",
    "timed out",
    "hit out b B2",
    "hit the ball twice",
    "obstructing the field",
  ];
  for (const way of ways) await sees(page, way);
});

scenario(
  "a retirement keeps its no-ball, and no ball can be bowled at an empty end",
  async (open) => {
    const { page, tap } = await resume(open, START);
    await tap(
      "No-ball",
      "Wicket",
      "Retired",
      button(page.getByRole("group", { name: "A1" }), "Retired not out"),
      "Close"
    );
    await seesScore(page, "1/0");
    await sees(page, "FREE HIT");
    await tap("Wicket");
    await sees(page, "Choose the new batter first.");
    assert.equal(await button(page, "Run out").isEnabled(), false);
    await tap("Close", "Undo");
    await seesScore(page, "0/0");
  }
);

scenario("Revise works at the break, and keeps what was typed on coming Back", async (open) => {
  const { page, tap, enter } = await resume(open, `${START}, 6, 6, end`);
  const field = (name) => page.getByRole("textbox", { name });
  await tap("Menu", "Revise overs and target");
  await field("Overs").fill("1");
  await field("Target").fill("8");
  await tap("Apply");
  await sees(page, "B need 8 runs from 1 over");
  await enter("start", "4");
  await tap("Menu", "Revise overs and target");
  await field("Target").fill("3");
  await tap("Apply", "Back");
  assert.equal(await field("Target").inputValue(), "3");
  await tap("Close");
  await sees(page, "Need 4 off 5");
  await enter("abandon");
  await sees(page, "Match abandoned");
  assert.equal(await shown(page, /Need 4/).count(), 0);
});

scenario(
  "a tie goes to a Super Over and then a tie-break, with a viewer following",
  async (open) => {
    const scorer = await resume(open, `${START}, 4, end, start B1 B2 A1, 0, 0, 0, 0, 0`, {
      overs: 1,
      teams: { A: "Lions", B: "Tigers" },
    });
    const { page, tap, enter } = scorer;
    const viewer = await open({ path: `/watch/${await publishedCode(scorer)}` });
    await enter("4");
    await sees(viewer.page, "Match tied");
    await tap("Super Over", "Start Super Over");
    await enter(...list("6, 0 bowled, batter B3, 0 bowled"));
    await seesScore(viewer.page, "6/2");
    await tap("Start the reply");
    await enter("4");
    await sees(viewer.page, "Need 3 off 5");
    await enter("3");
    for (const each of [page, viewer.page])
      await sees(each, "Match tied (Lions won the Super Over)");

    await enter(...list("reopen, undo, 2, end"));
    await tap("Tie-break", "Tigers", "Confirm");
    await sees(viewer.page, "Match tied (Tigers won the tie-break)");
  }
);

scenario("a walkover is awarded from the toss, and can be taken back", async (open) => {
  const { page, create, tap } = await open();
  await create();
  await tap("Menu", "Award the match", "Team B", "Confirm");
  await sees(page, "Match awarded to Team B");
  await tap("Reopen", "Undo", "Start");
  await seesScore(page, "0/0");
});

scenario("in pairs, a retirement taken for a run out asks who came in", async (open) => {
  const { page, tap } = await resume(open, `${START}, early-runout, 1, 4`, { pairOvers: 2 });
  const retirement = button(page.getByRole("group", { name: "A2" }), "Retired hurt");
  await tap(
    page.getByRole("button", { name: /^Run out/ }),
    "It was a retirement",
    retirement,
    "A3"
  );
  assert.match(await page.getByTestId("Striker").innerText(), /A3\s+4 \(1\)/);
});

scenario("house rules shape the pad and the prompts", async (open) => {
  const rules = {
    wideRuns: 2,
    byes: false,
    lbw: false,
    declaredRuns: true,
    bowlerOvers: 1,
    consecutiveOvers: true,
    retireAt: { runs: 10 },
    ballsPerOver: 4,
  };
  const { page, tap } = await resume(open, START, rules);
  await tap("2D", "Wide");
  await sees(page, "Just the wide · 2 runs");
  await tap("+0");
  assert.equal(await button(page, "Bye").count(), 0);
  await tap("Wicket");
  await button(page, "Bowled").waitFor();
  assert.equal(await button(page, "LBW").count(), 0);
  await tap("Close", "4", "6");
  await sees(page, "Retire A1?");
  await reload(page);
  await tap("Bat on");
  await reload(page);
  await tap("4");
  await sees(page, /No overs left/);
  await sees(page, "1 over left");
  await tap("B1", "Bowl anyway", "6", "6", "Retire not out", "A3");
  await seesScore(page, "30/0", "1.2");
});
