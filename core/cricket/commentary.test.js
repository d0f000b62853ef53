import assert from "node:assert/strict";
import { test } from "node:test";
import { bothBoards, playedMatch } from "../../testing/cardMatches.js";
import { commentaryOf } from "./commentary.js";

const LINES = {
  detailed: {
    0: "0.1 Amit to Ravi, dot ball",
    "1, 4": "0.2 Amit to Asha, four",
    "4r": "0.1 Amit to Ravi, 4 runs",
    "1d": "0.1 Amit to Ravi, 1 declared run",
    "2lb": "0.1 Amit to Ravi, 2 leg-byes",
    "0, wd": "0.2 Amit to Ravi, wide",
    "wd, nb+6": "0.1 Amit to Ravi, no-ball + six",
    "nb+1b": "0.1 Amit to Ravi, no-ball + 1 bye",
    "0, 0, 0, 0, 0, 0, bowler B2, 6": "1.1 Meena to Asha, six",
    "0, bowler B2, 2": "0.2 Meena to Ravi, 2 runs",
    "0 caught B3": "0.1 Amit to Ravi, wicket: Ravi c Sam b Amit",
    "0 caught B1": "0.1 Amit to Ravi, wicket: Ravi c & b Amit",
    "0 caught sub": "0.1 Amit to Ravi, wicket: Ravi c sub b Amit",
    "wd stumped B2": "0.1 Amit to Ravi, wide, wicket: Ravi st Meena b Amit",
    "nb+1 runout A2 keepers-end B4":
      "0.1 Amit to Ravi, no-ball + 1 run, wicket: Asha run out (Tariq)",
    "early-runout": "Asha run out before the ball",
    "retire A1 hurt": "Ravi retired hurt",
    "0 bowled, timed-out A3": "Dev timed out",
    "penalty 5 fielding": "5 penalty runs to the fielding side",
    "4, penalty -3": "3 runs taken away",
  },
  quick: { "0, 1": "0.2 · 1 run", "0 lbw": "0.1 · LBW", "penalty 5": "5 penalty runs" },
};

for (const [mode, lines] of Object.entries(LINES)) {
  for (const [script, line] of Object.entries(lines)) {
    test(`scorer and viewer both read "${line}"`, () => {
      const start = mode === "quick" ? "start" : "start A1 A2 B1";
      for (const { innings, players } of bothBoards(playedMatch(`${start}, ${script}`, { mode }))) {
        assert.equal(commentaryOf(innings[0].overByOver.at(-1).marks.at(-1), players), line);
      }
    });
  }
}

test("a mark from a later release reads as it came", () => {
  assert.equal(commentaryOf({ type: "unknown", text: "dead ball" }, {}), "dead ball");
});
