import assert from "node:assert/strict";
import { test } from "node:test";
import { DOTS, play, testCases } from "../../testing/cases.js";
import {
  BALL_DISMISSALS,
  act,
  awaited,
  dismissalRefusal,
  outcomeOf,
  positionOf,
  refusalOf,
} from "./index.js";

const START = "start A1 A2 B1";
const QUICK = { mode: "quick" };

// prettier-ignore
testCases([
  ["nothing comes before the start", "4 !awaits-start, end !awaits-start, undo !nothing-to-undo", { state: "setup" }],
  ["openers are two of the batting side", "start A1 A1 B1 !same-openers, start B1 B2 A1 !not-in-side, start A1 A6 B1 !not-in-side", { state: "setup" }],
  ["an innings starts once", `${START}, ${START} !innings-under-way`, { state: "live" }],
  ["impossible runs", `${START}, 10 !runs-range, 0b !byes-without-runs, wd+1b !byes-off-wide, 2 caught !runs-with-wicket, penalty 0 !penalty-range`, { "first.runs": 0 }],
  ["a run out needs a batter who is in, and an end", `${START}, 0 runout A3 keepers-end !not-batting, 0 runout A1 !run-out-end`, { "first.wickets": 0 }],
  ["a batter is asked for before a bowler", `${START}, 0, 0, 0, 0, 0, 0 bowled, bowler B2 !awaits-batter, batter A3, 1 !awaits-bowler`, { next: "bowler" }],
  ["who may come in", `${START}, batter A3 !no-batter-needed, 0 lbw, batter A1 !batter-unavailable, batter A2 !batter-unavailable, batter B3 !not-in-side`, { next: "batter" }],
  ["nobody from a shared over bowls the next", `${START}, wd, bowler B2, ${DOTS}, bowler B1 !bowled-last-over, bowler B2 !bowled-last-over, bowler B3, bowler B3 !already-bowling`, { bowler: "B3" }],
  ["unless that leaves nobody", `${START}, wd, bowler B2, ${DOTS}, bowler B2 !bowled-last-over, bowler B1`, { bowler: "B1" }, { players: 2 }],
  ["batting alone needs the switch", `${START}, retire A1 hurt, alone !cannot-bat-alone, end`, { state: "break" }, { players: 2 }],
  ["batting alone needs everyone to have come in", `${START}, 0 bowled, alone !cannot-bat-alone`, { next: "batter" }, { lastBatterAlone: true }],
  ["a lone batter has no partner", `${START}, 0 bowled, swap !no-partner, early-runout !no-partner`, { striker: "A2" }, { players: 2, lastBatterAlone: true }],
  ["nor in Quick mode", "start, 0 bowled, early-runout !no-partner", { "first.wickets": 1 }, { ...QUICK, players: 2, lastBatterAlone: true }],
  ["Quick mode has no players", "start A1 A2 B1 !no-players, start, swap !no-players, bowler B2 !no-players", { state: "live" }, QUICK],
  ["revisions have limits", `start, ${DOTS}, 0, overs 1 !overs-bowled, overs 51 !overs-range, target 9 !target-too-early, end, start, target 0 !target-range`, { target: 1 }, QUICK],
  ["a completed match is closed", "start, end, start, 1, 1 !match-closed, undo !match-closed, edit 1 0 !match-closed, abandon !match-closed", { state: "completed" }, QUICK],
  ["a reopened match waits", "start, finish !match-undecided, reopen !match-open, end, start, 1, reopen, 1 !awaits-finish", { state: "live", next: "finish", result: null }, QUICK],
  ["an abandoned match resumes", `${START}, 0 caught, abandon, batter A3 !match-closed, reopen`, { state: "live", next: "batter" }],
  ["the toss can be taken again until something is scored", `${START}, 1, retoss !scoring-begun, undo, retoss`, { state: "setup" }],
]);

const ALLOWED = [
  ["a fair ball", "0", "0", {}, BALL_DISMISSALS],
  ["a wide", "0", "wd", { call: "wide" }, ["stumped", "hitwicket"]],
  ["a no-ball", "0", "nb", { call: "noball" }, []],
  ["a free hit", "nb", "0", {}, []],
  ["a wide on a free hit", "nb", "wd", { call: "wide" }, []],
];
for (const [name, before, text, outcome, allowed] of ALLOWED) {
  test(`the Wicket sheet offers what the rules take off ${name}`, () => {
    for (const dismissal of BALL_DISMISSALS) {
      const refusal = dismissalRefusal(before === "nb", outcomeOf({ ...outcome, dismissal }));
      assert.equal(!refusal, dismissal === "runout" || allowed.includes(dismissal));
      play(`start, ${before}, ${text} ${dismissal}${refusal ? ` !${refusal.code}` : ""}`, QUICK);
    }
  });
}

test("a sole eligible bowler is picked unasked, and only then", () => {
  const afterAnOver = (players) =>
    act(play(`${START}, 0, 0, 0, 0, 0`, { players }).match, { type: "ball" }).match;
  assert.equal(positionOf(afterAnOver(2)).current.bowler, "B2");
  assert.equal(awaited(afterAnOver(3)), "bowler");
});

test("unknown values are refused, so none can reach a saved match", () => {
  const { match } = play(`${START}, penalty 1, 0`);
  // prettier-ignore
  const actions = [
    [{ type: "constructor" }, "unknown-action"],
    [{ type: "ball", dismissal: "mankad" }, "unknown-dismissal"],
    [{ type: "ball", dismissal: "retired out" }, "unknown-dismissal"],
    [{ type: "ball", call: "dead" }, "unknown-value"],
    [{ type: "ball", runs: 1, byes: "overthrow" }, "unknown-value"],
    [{ type: "ball", runs: "4" }, "runs-range"],
    [{ type: "ball", at: 1.5 }, "unknown-value"],
    [{ type: "ball", dismissal: "bowled", out: "A2" }, "unknown-value"],
    [{ type: "ball", dismissal: "runout", out: "A1", end: "far" }, "unknown-value"],
    [{ type: "ball", dismissal: "bowled", fielder: "B2" }, "no-fielder"],
    [{ type: "ball", dismissal: "caught", fielder: "A3" }, "not-in-side"],
    [{ type: "edit", number: 1, outcome: { dismissal: "toString" } }, "unknown-dismissal"],
    [{ type: "editEvent", number: 1, event: { type: "end" } }, "unknown-value"],
    [{ type: "retire", player: "A1", dismissal: "tired" }, "unknown-dismissal"],
    [{ type: "award", team: "C" }, "unknown-value"],
    [{ type: "addPlayer", team: "C" }, "unknown-value"],
    [{ type: "toss", tossChoice: "field" }, "unknown-value"],
    [{ type: "rules", rules: { wideRuns: 6 } }, "unknown-rule"],
    [{ type: "rules", rules: { powerplay: true } }, "unknown-rule"],
    [{ type: "rename", player: "A1", name: " " }, "bad-name"],
    [{ type: "teams", teams: { A: "Lions", B: "lions" } }, "bad-name"],
    [{ type: "setup", overs: 3 }, "match-started"],
  ];
  assert.deepEqual(
    actions.map(([action]) => [action, refusalOf(match, action)?.code]),
    actions
  );
});
