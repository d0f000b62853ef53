import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import {
  bothBoards,
  defended,
  inPairs,
  playedMatch,
  withPenalties,
} from "../../testing/cardMatches.js";
import { BALLS, RUNS, answersTo, setups, withBatter } from "../../testing/randomMatches.js";
import { asStored } from "../../tools/asStored.js";
import { readAction, scriptedMatch } from "../../tools/script.js";
import { barsOf, oversSpanned, ticksFor, wormOf } from "./charts.js";
import { act, awaited, battersIn, positionOf, scoreboardOf } from "./index.js";

const wormsIn = (match) =>
  scoreboardOf(match).innings.map((card) =>
    wormOf(card)
      .map(({ overs, runs, wicket }) => `${runs}${wicket ? "W" : ""}@${overs * card.ballsPerOver}`)
      .join(" ")
  );

test("a worm has a point at each wicket and after each over", () => {
  assert.deepEqual(wormsIn(defended()), ["0@0 12W@4 14@6 25W@9 31@12", "0@0 0W@1 8@6 14W@8 16@12"]);
});

test("a worm and its bars fall where wickets cost runs", () => {
  assert.equal(wormsIn(inPairs())[0], "0@0 -5W@1 -9W@3 -7@4 -12W@5 -9@8");
  assert.deepEqual(barsOf(scoreboardOf(inPairs()).innings[0]), [
    { number: 1, runs: -7, wickets: 2 },
    { number: 2, runs: -2, wickets: 1 },
  ]);
});

test("penalty runs given in the other innings lift a worm's end or its start", () => {
  assert.deepEqual(wormsIn(withPenalties()), ["0@0 4W@2 10@3 15@3", "5@0 6W@2 8@3"]);
});

test("a chart spans the overs to come only while they may still be bowled", () => {
  const span = (script) => oversSpanned(scoreboardOf(playedMatch(script, { overs: 8 })));
  assert.deepEqual(["start A1 A2 B1, 4", "start A1 A2 B1, 4, end", "award A"].map(span), [8, 1, 1]);
});

test("ticks are round, whole and take in zero", () => {
  assert.deepEqual([[], [3], [12, 31], [399], [-12, 13]].map(ticksFor), [
    [0, 1],
    [0, 1, 2, 3],
    [0, 10, 20, 30, 40],
    [0, 100, 200, 300, 400],
    [-15, -10, -5, 0, 5, 10, 15],
  ]);
});

const EVENTS =
  "early-runout,penalty -3,penalty 2 fielding,retire BATTER out,retire BATTER hurt,end-over,one-more".split(
    ","
  );

function playOne(match, text) {
  const actions =
    awaited(match) === "ball" || text === "one-more"
      ? [
          readAction(
            withBatter(text, text.includes("BATTER") && battersIn(positionOf(match).current)[0])
          ),
        ]
      : answersTo(match);
  return actions.map((action) => act(match, action).match).find(Boolean) ?? match;
}

test("under any rules, charts end at the total, mark each wicket and are the same for viewers", () => {
  const texts = fc.array(fc.constantFrom(...BALLS, ...EVENTS), { minLength: 20, maxLength: 80 });
  const claim = (setup, script) => {
    const [own, viewed] = bothBoards(asStored(script.reduce(playOne, scriptedMatch(setup))));
    own.innings.forEach((card, index) => {
      const [worm, bars] = [wormOf(card), barsOf(card)];
      assert.equal(worm.at(-1).runs, card.runs);
      assert.equal(worm.filter(({ wicket }) => wicket).length, card.wickets);
      assert.equal(
        bars.reduce((sum, { wickets }) => sum + wickets, 0),
        card.wickets
      );
      assert.ok(worm.slice(1).every(({ overs }, before) => overs >= worm[before].overs));
      assert.deepEqual(
        [wormOf(viewed.innings[index]), barsOf(viewed.innings[index])],
        [worm, bars]
      );
    });
  };
  fc.assert(fc.property(setups(2, 6), texts, claim), RUNS);
});
