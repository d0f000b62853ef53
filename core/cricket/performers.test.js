import assert from "node:assert/strict";
import { test } from "node:test";
import {
  bothBoards,
  bySuperOver,
  defended,
  playedMatch,
  walkover,
  withPenalties,
} from "../../testing/cardMatches.js";
import { performersOf } from "./performers.js";

const from = (script, setup) => playedMatch(`start A1 A2 B1, ${script}`, setup);

// Each side reads "team: batters | bowlers".
const CASES = {
  "each side has its two best batters and bowlers": [
    defended(),
    "A: Ravi 16* (5), Asha 6 (2) | Zoya 1/7 (1.0), Ravi 1/8 (1.0)",
    "B: Meena 10 (5), Sam 4* (3) | Amit 1/14 (1.0), Meena 0/17 (1.0)",
  ],
  "the side that batted first leads": [
    playedMatch("start B1 B2 A1, 4", { batFirst: "B" }),
    "B: Amit 4* (1) | ",
    "A:  | Ravi 0/4 (0.1)",
  ],
  "level batters go by fewer balls": [
    from("0, 1, 1"),
    "A: Asha 1* (1), Ravi 1* (2) | ",
    "B:  | Amit 0/2 (0.3)",
  ],
  "wickets come first, and bowlers without one go by economy": [
    from("2, bowler B2, 4, 0, 0, bowler B3, 6, 0 bowled"),
    "A: Ravi 12 (6) | ",
    "B:  | Sam 1/6 (0.2), Meena 0/4 (0.3)",
  ],
  "retired hurt is not out, and retired out is out": [
    from("3, 2, retire A1 hurt, batter A3, retire A2 out"),
    "A: Ravi 3* (1), Asha 2 (1) | ",
    "B:  | Amit 0/5 (0.2)",
  ],
  "in pairs, a batter who was out and played on has no star": [
    from("4, 0 bowled, 2", { players: 4, pairOvers: 1 }),
    "A: Ravi 4 (2), Asha 2* (1) | ",
    "B:  | Amit 1/6 (0.3)",
  ],
  "a Super Over counts for nobody": [
    bySuperOver(),
    "A: Ravi 4* (1) | Ravi 0/4 (0.1)",
    "B: Amit 4* (1) | Amit 0/4 (0.1)",
  ],
  "Quick mode has no best performers": [withPenalties()],
  "a walkover has no best performers": [walkover()],
};

const listed = (lines) => lines.map(({ name, figures }) => `${name} ${figures}`).join(", ");

for (const [name, [match, ...sides]] of Object.entries(CASES)) {
  test(name, () => {
    for (const board of bothBoards(match)) {
      assert.deepEqual(
        performersOf(board).map(
          ({ team, batters, bowlers }) => `${team}: ${listed(batters)} | ${listed(bowlers)}`
        ),
        sides
      );
    }
  });
}
