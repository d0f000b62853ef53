import assert from "node:assert/strict";
import { test } from "node:test";
import {
  bothBoards,
  bySuperOver,
  defended,
  inPairs,
  playedMatch,
  walkover,
  withPenalties,
} from "../../testing/cardMatches.js";
import { filingIn } from "../series/filing.js";
import { act } from "./act.js";
import {
  extrasText,
  fallTexts,
  notBattedOf,
  partnershipsOf,
  resultMessage,
  tossText,
} from "./report.js";

/** Checks what `read(board)` gives the scorer and a viewer. */
const bothRead = (match, read, expected) =>
  assert.deepEqual(
    bothBoards(match).map((board) => read(board)),
    [expected, expected]
  );

const ofFirstInnings = (read) => (board) => read(board.innings[0], board);

test("those yet to bat did not bat, once the innings is over", () => {
  const names = ["Asha", "Kiran", "Zoya"];
  const titles = { 1: "Yet to bat", end: "Did not bat", abandon: "Did not bat" };
  for (const [last, title] of Object.entries(titles)) {
    bothRead(playedMatch(`start A1 A3 B1, 4, ${last}`), ofFirstInnings(notBattedOf), {
      title,
      names,
    });
  }
  bothRead(bySuperOver(), (board) => notBattedOf(board.superOvers[0], board).names, []);
});

test("a partnership goes by its batters, or else by its number", () => {
  const read = (board) =>
    partnershipsOf(board.innings[0], board).map(
      ({ name, runs, balls }) => `${name} ${runs} (${balls})`
    );
  bothRead(defended(), read, ["Ravi & Asha 12 (4)", "Ravi & Dev 13 (5)", "Ravi & Kiran 6 (3)"]);
  bothRead(inPairs(), read, ["Ravi & Asha -7 (4)", "Dev & Kiran -2 (4)"]);
  bothRead(withPenalties(), read, ["1st 4 (2)", "2nd 6 (1)"]);
  bothRead(playedMatch("start A1 - B1, 4", { oneBatter: true }), read, []);
});

test("extras of zero are left out, and a later release's kind is kept", () => {
  assert.equal(extrasText({ wides: 0, byes: 0 }), "");
  assert.equal(
    extrasText({ wides: 3, noBalls: 0, penalty: -5, bonus: 2 }).replaceAll("\u00a0", " "),
    "Wides 3 · Penalty -5 · bonus 2"
  );
});

test("a fall of wicket names the batter where there is one", () => {
  bothRead(defended(), ofFirstInnings(fallTexts), ["12/1 (Asha, 0.4)", "25/2 (Dev, 1.3)"]);
  bothRead(withPenalties(), ofFirstInnings(fallTexts), ["4/1 (0.2)"]);
});

test("the toss is told", () => {
  bothRead(
    playedMatch("start A1 A2 B1, 4, toss B bowl"),
    tossText,
    "Tigers won the toss and chose to bowl"
  );
});

const MESSAGES = {
  "a Detailed match": [
    defended(),
    "Lions won by 15 runs",
    "Lions 31/2 (2.0)\nTigers 16/2 (2.0)",
    "Player of the match: Ravi, 16* (5), 1/8 (1.0), 1 catch",
    "Best for Lions: Ravi 16* (5), Asha 6 (2), Zoya 1/7 (1.0), Ravi 1/8 (1.0)",
    "Best for Tigers: Meena 10 (5), Sam 4* (3), Amit 1/14 (1.0), Meena 0/17 (1.0)",
  ],
  "a Quick match": [withPenalties(), "Lions won by 7 runs", "Lions 15/1 (0.3)\nTigers 8/1 (0.3)"],
  "a Super Over": [
    bySuperOver(),
    "Match tied (Tigers won the Super Over)",
    "Lions 4/0 (0.1)\nTigers 4/0 (0.1)\nSuper Over: Tigers 12/0 (0.2), Lions 1/0 (0.1)",
    "Player of the match: Amit, 4* (1), 0/4 (0.1)",
    "Best for Lions: Ravi 4* (1), Ravi 0/4 (0.1)",
    "Best for Tigers: Amit 4* (1), Amit 0/4 (0.1)",
  ],
  "a walkover": [walkover(), "Match awarded to Tigers", "Lions v Tigers"],
  "an abandoned match": [
    playedMatch("start, 4, abandon", { mode: "quick" }),
    "Match abandoned",
    "Lions 4/0 (0.1)\nTigers did not bat",
  ],
};

for (const [name, [match, ...paragraphs]] of Object.entries(MESSAGES)) {
  test(`the result's message for ${name}`, () =>
    bothRead(match, resultMessage, paragraphs.join("\n\n")));
}

test("a result on a revised target says so", () => {
  const match = playedMatch("start, 6, 6, end, target 4, start, 4", { mode: "quick" });
  const totals = (board) => resultMessage(board).split("\n\n")[1];
  bothRead(match, totals, "Target revised to 4: Lions 12/0 (0.2), Tigers 4/0 (0.1)");
});

test("the message names the series, the round and the day", () => {
  const filing = filingIn({ id: "cup", name: "Diwali Cup" }, { label: "Final" });
  const heading = (board) => resultMessage(board, "8 Nov").split("\n\n")[0];
  bothRead({ ...defended(), filing }, heading, "Lions won by 15 runs\nDiwali Cup · Final · 8 Nov");
});

test("the scorer names another player of the match with no Reopen, and can go back", () => {
  const naming = (match, player) => act(match, { type: "playerOfTheMatch", player });
  const nameOf = ({ state, playerOfTheMatch }) => `${state} ${playerOfTheMatch.name}`;
  const { match } = naming(defended(), "B1");
  bothRead(match, nameOf, "completed Amit");
  bothRead(naming(match, null).match, nameOf, "completed Ravi");
  assert.equal(naming(match, "B9").refusal.code, "not-in-side");
});
