import assert from "node:assert/strict";
import { test } from "node:test";
import { DOTS, play, testCases } from "../../testing/cases.js";

const START = "start A1 A2 B1";
const QUICK = { mode: "quick" };

// prettier-ignore
testCases([
  ["Undo takes the answers with the ball", `${START}, 0, 0, 0, 0, 0, 0 caught, batter A3, bowler B2, undo`,
    { "first.overs": "0.5", striker: "A1", bowler: "B1", "first.batting.A3": undefined }],
  ["a bowler changed before the first delivery is an answer", `${START}, ${DOTS}, bowler B2, bowler B3, undo`, { "first.overs": "0.5" }],
  ["a bowler changed after a wide is not", `${START}, wd, bowler B2, undo`, { bowler: "B1", "first.runs": 1 }],
  ["Undo crosses the innings", `${START}, 4, end, start B1 B2 A1, undo`, { state: "live", target: null, "first.runs": 4 }],
  ["Undo takes back a revision", "start, overs 9, undo, end, start", { ballsLeft: 12 }, QUICK],
  ["Undo takes back corrections in turn", `${START}, 1, 2, edit 1 4, 6, remove 2, undo, undo, undo`, { "first.runs": 3, striker: "A2" }],
  ["Undo of an edit restores the picks that it dropped", `${START}, 0 caught, batter A5, edit 1 1, undo`, { striker: "A5", next: "ball" }],
  ["Undo of an edit drops the picks that it asked for", `${START}, 1, edit 1 0 bowled, batter A3, undo`, { striker: "A2", "first.batting.A3": undefined }],
  ["later balls keep their batters", `${START}, 0, 4, edit 1 1`, { "first.batting.A1.runs": 5, striker: "A1" }],
  ["a swap still says who is on strike", `${START}, 2, swap, edit 1 1`, { striker: "A2" }],
  ["the new batter stays when the wicket changes", `${START}, 0 caught, batter A3, edit 1 1 runout A2 keepers-end`, { striker: "A3", nonStriker: "A1" }],
  ["an edit can complete the over", `${START}, wd, 0, 0, 0, 0, 0, bowler B2, edit 1 0`, { next: "bowler", "first.overs": "1.0" }],
  ["an edit can reopen the 1st innings", `${START}, ${DOTS}, start B1 B2 A1, edit 6 wd`, { state: "live", target: null, bowler: "B1" }, { overs: 1 }],
  ["but not under a chase", `start, ${DOTS}, start, penalty 1, reopen, edit 6 wd !in-the-way`, { "first.runs": 0 }, { ...QUICK, overs: 1 }],
  ["End Innings gives way to a missed last ball", "start, 1, 1, 1, 1, 1, end, start, 2, insert 5 4", { target: 10, "chase.runs": 2 }, { ...QUICK, overs: 1 }],
  ["a target set by hand outlasts an edit", "start, 6, end, start, target 5, edit 1 2", { target: 5 }, QUICK],
  ["an edit can decide the match", "start, 4, end, start, 1, edit 2 6", { state: "completed" }, QUICK],
  ["a wicket counts again once its ball no longer wins", "start, 0, end, start, 1 runout, reopen, edit 1 4", { "chase.wickets": 1, next: "ball" }, QUICK],
  ["an undecided match completes as usual", "start, 4, end, start, 6, reopen, edit 2 1, 4", { state: "completed" }, QUICK],
  ["an edit obeys the rules of its own ball", `${START}, nb, 0, edit 2 0 bowled !free-hit, edit 3 1 !no-such-ball`, { "first.wickets": 0 }],
  ["an inserted no-ball makes a free hit of the next", `${START}, wd, insert 1 nb`, { freeHit: true, "first.runs": 2 }],
  ["removing the latest wicket brings the batter back", `${START}, 4, 0 lbw, batter A3, remove 2`, { striker: "A1", "first.wickets": 0 }],
  ["swapping reaches back to the partnership's start", `${START}, 0 bowled, batter A3, 4, 1, swap-from 1 !earlier-partnership, swap-from 2`,
    { "first.batting.A2.runs": 5, striker: "A3" }],
  ["a replacement takes over a broken innings whole", `${START}, 4, retire A1 hurt, batter A3, 0 lbw, batter A1, 2, replace A1 A3 !has-batted, replace A3 A4 !not-on-field, replace A1 A5`,
    { "first.batting.A5.runs": 6, "first.batting.A1": undefined }],
  ["a replaced bowler keeps earlier overs", `${START}, ${DOTS}, bowler B2, ${DOTS}, bowler B1, 4, replace B1 B2 !bowled-last-over, replace B1 B3`,
    { "first.bowling.B1.overs": "1.0", "first.bowling.B3.runs": 4 }, { overs: 3 }],
  ["a change of bowler that never happened", `${START}, 0, bowler B2, 0, replace B2 B1, 0, 0, 0, 0`, { "first.bowling.B1.maidens": 1 }],
]);

// prettier-ignore
const IN_THE_WAY = [
  [`${START}, ${DOTS}, bowler B2, 4, remove 1`, "Ball 1.1 of the 1st innings (Four) is in the way: it would move into another over."],
  [`${START}, 0 bowled, batter A3, 2, edit 1 0`, "Ball 0.2 of the 1st innings (2 runs) is in the way: it was recorded with other players on the field."],
  [`${START}, 0, 1, edit 1 0 lbw`, "Ball 0.2 of the 1st innings (1 run) is in the way: a new batter would be needed before it."],
  [`${START}, 0, 0 caught, edit 1 nb`, "Ball 0.2 of the 1st innings (Caught) is in the way: it would be a free hit, when only a run out counts."],
  [`${START}, 6, end, start B1 B2 A1, 2, wd, edit 1 1`, "Ball 0.2 of the 2nd innings (Wide) is in the way: the innings would end before it."],
  [`${START}, 0 bowled, batter A3, retire A3 out, edit 1 0`, "“Retired out” in the 1st innings is in the way: it was recorded with other players on the field."],
];
for (const [script, message] of IN_THE_WAY) {
  test(message, () => {
    const [refusal] = play(`${script} !in-the-way`).refused.values();
    assert.equal(refusal.message, `${message} Undo back to the mistake instead.`);
  });
}
