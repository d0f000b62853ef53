import assert from "node:assert/strict";
import { test } from "node:test";
import { DOTS, play, testCases } from "../../testing/cases.js";
import { readAction, scriptedMatch } from "../../tools/script.js";
import { act, consequencesText, positionOf } from "./index.js";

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
  ["later balls follow the strike", `${START}, 1, 4, 1, 0, 6, edit 1 2`, { "first.batting.A1.runs": 7, "first.batting.A2.runs": 6, striker: "A2" }],
  ["a swap still says who is on strike", `${START}, 2, swap, edit 1 1`, { striker: "A2" }],
  ["the new batter stays when the wicket changes", `${START}, 0 caught, batter A3, edit 1 1 runout A2 keepers-end`, { striker: "A3", nonStriker: "A1" }],
  ["an edit can complete the over", `${START}, wd, 0, 0, 0, 0, 0, bowler B2, edit 1 0`, { next: "bowler", "first.overs": "1.0" }],
  ["an edit can reopen the 1st innings", `${START}, ${DOTS}, start B1 B2 A1, edit 6 wd`, { state: "live", target: null, bowler: "B1" }, { overs: 1 }],
  ["but not once the chase has a ball", `start, 6, 0, 0, 0, 0, 0, start, 1, edit 6 wd`, { "first.overs": "1.0", target: 8 }, { ...QUICK, overs: 1 }],
  ["a penalty waits for a chase that is put back", "start, 6, 0, 0, 0, 0, 0, target 5, start, penalty 2, one-more, 0, start", { "chase.runs": 2, target: 5 }, { ...QUICK, overs: 1 }],
  ["End Innings gives way to a missed last ball", "start, 1, 1, 1, 1, 1, end, start, 2, insert 5 4", { target: 10, "chase.runs": 2 }, { ...QUICK, overs: 1 }],
  ["a target set by hand outlasts an edit", "start, 6, end, start, target 5, edit 1 2", { target: 5 }, QUICK],
  ["an edit can decide the match", "start, 4, end, start, 1, edit 2 6", { state: "completed" }, QUICK],
  ["a wicket counts again once its ball no longer wins", "start, 0, end, start, 1 runout, reopen, edit 1 4", { "chase.wickets": 1, next: "ball" }, QUICK],
  ["an undecided match completes as usual", "start, 4, end, start, 6, reopen, edit 2 1, 4", { state: "completed" }, QUICK],
  ["an edit obeys the rules of its own ball", `${START}, nb, 0, edit 2 0 bowled !free-hit, edit 3 1 !no-such-ball`, { "first.wickets": 0 }],
  ["an inserted no-ball makes a free hit of the next", `${START}, wd, insert 1 nb`, { freeHit: true, "first.runs": 2 }],
  ["removing the latest wicket brings the batter back", `${START}, 4, 0 lbw, batter A3, remove 2`, { striker: "A1", "first.wickets": 0 }],
  ["a swap reaches back past a wicket", `${START}, 0 bowled, batter A3, 4, retire A2 hurt, swap-from 1`,
    { "first.batting.A2.out": "bowled", "first.batting.A1.out": "retired hurt" }],
  ["a hurt batter picked by mistake keeps the earlier runs", `${START}, 4, 6, retire A1 hurt, batter A3, 0 lbw, batter A1, 2, replace A1 A4`,
    { "first.batting.A1.runs": 10, "first.batting.A1.out": "retired hurt", "first.batting.A4.runs": 2 }],
  ["a batter entered too late changes places", `${START}, 0 lbw, batter A3, 4, 0 lbw, batter A4, 6, replace A3 A4`,
    { "first.batting.A4.runs": 4, "first.batting.A3.runs": 6, striker: "A3" }],
  ["a batter is replaced in an earlier innings", `${START}, 4, end, start B1 B2 A1, 0, replace A1 A3 innings 1`, { "first.batting.A3.runs": 4, bowler: "A1" }],
  ["a late arrival can take over earlier balls", `${START}, 4, players A 6, players B 6, replace A1 A6, bowler-of 1 B6`,
    { "first.batting.A6.runs": 4, "first.bowling.B6.runs": 4 }],
  ["a replaced bowler keeps earlier overs, and no bowling rule binds", `${START}, ${DOTS}, bowler B2, ${DOTS}, bowler B1, 4, replace B1 B2`,
    { "first.bowling.B1.overs": "1.0", "first.bowling.B2.runs": 4 }, { overs: 3 }],
  ["an over's missed last ball goes in after its wicket", `${START}, 0, 0, 0, 0, 0 lbw, batter A3, end-over, bowler B2, 4, insert-after 5 1`,
    { "first.batting.A3.runs": 5, "first.bowling.B1.runs": 1 }],
  ["a finished over keeps its only ball", `${START}, 1, end-over, bowler B2, 0, remove 1 !only-ball`, { "first.overs": "1.1" }],
  ["taking a ball back takes back One more ball", `${START}, ${DOTS}, one-more, edit 1 2, remove 2, 0`, { next: "bowler", "first.batting.A1.balls": 6 }],
  ["One more ball keeps a swap made since", `${START}, ${DOTS}, swap, swap, one-more`, { striker: "A2", bowler: "B1" }],
  ["One more ball is not for a side that is all out", "start, 0, 0, 0, 0, 0, 0 lbw, one-more !innings-ended", { state: "break" }, { ...QUICK, players: 2 }],
  ["One more ball can change the result", `start, 2, end, start, ${DOTS}, reopen, one-more, 4`, { result: "B won by 4 wickets" }, { ...QUICK, overs: 1 }],
  ["a wicket that stands on a free hit can get its fielder", `${START}, 0, 0 caught, edit 1 nb, fielder 2 B3`, { "first.batting.A1.fielder": "B3" }],
  ["a fielder named at once goes with its ball", `${START}, 0 caught, fielder 1 B3, batter A3, undo`, { "first.wickets": 0 }],
  ["a batter who was alone stays alone", `${START}, 0 lbw, batter A3, 0 lbw, 1, 1, edit 1 0`,
    { "first.batting.A2.runs": 2, nonStriker: null, next: "ball" }, { players: 3, lastBatterAlone: true }],
  ["an innings stays ended without its last wicket", "start, 4, 0 lbw, start, 1, edit 2 0", { "first.wickets": 0, "chase.runs": 1 }, { ...QUICK, players: 2 }],
  ["balls after a missed last wicket fall away", "start, 4, 0, 6, end, start, 1, edit 2 0 lbw", { target: 5, "chase.runs": 1 }, { ...QUICK, players: 2 }],
  ["a Super Over falls away with its tie", "start, 1, end, start, 1, end, super-over, start, 6, edit 1 2", { result: "A won by 1 run", superOvers: [] }, QUICK],
  ["so does a tie-break", "start, 1, end, start, 1, end, award B, reopen, edit 1 2, finish", { result: "A won by 1 run" }, QUICK],
  ["a retirement that was none", `${START}, 4, retire A1 hurt, batter A3, 2, remove-event 1`, { "first.batting.A1.runs": 6, "first.batting.A3": undefined }],
  ["the one who stays takes over from their own successor", `${START}, retire A2 out, retire A1 out, batter A3, batter A4, 1, 6, remove-event 2`,
    { "first.batting.A1.runs": 1, "first.batting.A4.runs": 6, "first.batting.A3": undefined }],
  ["the wrong batter retired", `${START}, retire A1 hurt, batter A3, 0 lbw, batter A1, 4, edit-event 1 retire A2 hurt`,
    { "first.batting.A1.out": "lbw", "first.batting.A2.runs": 4 }],
  ["the wrong batter timed out", `${START}, 0 lbw, timed-out A3, batter A4, 4, edit-event 1 timed-out A4`, { "first.batting.A3.runs": 4 }],
  ["a toss that put the wrong side in", `${START}, 4, penalty 2, 0 caught B3, batter A5, toss B bat`,
    { "first.team": "B", "first.runs": 6, "first.batting.B1.fielder": "A3", striker: "B3", bowler: "A1" }, { players: [5, 4] }],
  ["revised overs hold for the chase when the innings now ends before them", "start, 6, 0 bowled, 0, overs 1, end, start, 1, edit 3 0 bowled",
    { "first.wickets": 2, ballsLeft: 5 }, { ...QUICK, overs: 5, players: 3 }],
  ["a late arrival comes in after a missed last wicket", `${START}, 0 bowled, batter A3, 4, 6, players A 4, 2, edit 2 0 bowled in A4`,
    { "first.wickets": 2, "first.batting.A4.runs": 8 }, { players: 3 }],
  ["and so in Quick mode", "start, 4, 2, players A 3, 1, edit 1 0 bowled", { "first.runs": 3, "first.overs": "0.3" }, { ...QUICK, players: 2 }],
  ["the one more ball is still owed if it was a wide", `${START}, ${DOTS}, one-more, 0, edit 7 wd`, { next: "ball", "first.overs": "0.5" }],
  ["the next pair stays as picked", `${START}, 4, retire A1 hurt, batter A3, 2, 2, batter A3, batter A4, bowler B2, 6, remove-event 1`,
    { "first.batting.A1.runs": 8, "first.batting.A3.runs": 6 }, { pairOvers: 1, ballsPerOver: 3 }],
  ["a chase stays ended once its Super Over has fallen away", "start, 4, 0, 0, start, 0, 0, 4, super-over, start, 1, remove 6, reopen, edit 1 6",
    { next: "finish", "chase.overs": "1.0" }, { ...QUICK, overs: 1, ballsPerOver: 3 }],
  ["a chase now won off a no-ball does not finish its over", "start, 4, end, start, 0, 0, 0, 0, 0, 4, 0, edit 7 nb+4",
    { state: "completed", "chase.overs": "0.5" }, QUICK],
  ["a change of bowler that never happened", `${START}, 0, bowler B2, 0, replace B2 B1, 0, 0, 0, 0`, { "first.bowling.B1.maidens": 1 }],
]);

// prettier-ignore
testCases([
  ["a missed penalty goes before the ball", "start, 4, 0 lbw, insert 2 penalty 5", { "first.fall": [9] }, QUICK],
  ["a missed retirement asks who came in", `${START}, 4, 2, insert 2 retire A1 hurt !needs-incoming, insert 2 retire A1 hurt in A4`,
    { "first.batting.A1.out": "retired hurt", "first.batting.A4.runs": 2 }],
  ["a missed run out before the ball", `${START}, 1, 1, 4, insert 2 early-runout in A3`, { "first.batting.A1.out": "runout", "first.batting.A3.runs": 4 }],
  ["who came in was entered later, and so was who came in then",
    `${START}, 0, 1, 0 lbw, batter A3, 2, 0 lbw, batter A4, 4, edit 1 0 bowled in A3 !needs-pick, edit 1 0 bowled in A3 then A4 !needs-pick, edit 1 0 bowled in A3 then A4 A5`,
    { "first.batting.A3.runs": 1, "first.batting.A4.runs": 2, "first.batting.A5.runs": 4, "first.wickets": 3 }],
  ["who came in then cannot be the one who was out", `${START}, 0, 0 lbw, batter A3, 2, edit 1 0 bowled in A3 then A1 !batter-unavailable`, { "first.wickets": 1 }],
  ["but can be the one who retired hurt", `${START}, 4, 0 lbw, batter A3, 2, insert 2 retire A1 hurt in A3 then A1`,
    { "first.batting.A1.runs": 6, "first.batting.A3.out": "lbw" }],
  ["a stumper who turns out to have bowled is no longer named", `${START}, 0 stumped B2, bowler-of 1 B2`, { "first.batting.A1.fielder": null }],
  ["a fielder needs no Reopen", `${START}, 4, end, start B1 B2 A1, 0 caught, fielder 2 A2`,
    { state: "completed", "chase.batting.B1.fielder": "A2" }, { players: 2 }],
  ["a penalty straight after the new last ball stays", "start, 6, end, start, 2, penalty 1, edit 2 7", { "chase.runs": 8 }, QUICK],
  ["a late penalty outlasts balls that fall away", "start, 6, end, start, 2, 6, reopen, penalty 1, edit 2 7", { "chase.runs": 8, "chase.overs": "0.1" }, QUICK],
  ["a Super Over's penalty falls away with it", "start, 1, end, start, 1, end, super-over, start, penalty 5, edit 1 2", { result: "A won by 1 run" }, QUICK],
]);

// prettier-ignore
const IN_THE_WAY = [
  [`${START}, 0 bowled, timed-out A3, edit 1 0`, "“Timed out” in the 1st innings would not fit: no new batter is needed. Change that first."],
  [`${START}, retire A1 hurt, batter A3, 0 lbw, batter A1, 2, edit-event 1 retire A1 out`, "“New batter” in the 1st innings would not fit: that batter is out or already batting. Change that first."],
];
for (const [script, message] of IN_THE_WAY) {
  test(message, () => {
    const [refusal] = play(`${script} !in-the-way`).refused.values();
    assert.equal(refusal.message, message);
  });
}

// prettier-ignore
const CONSEQUENCES = [
  [`${START}, 0, 4, 0, 2, 6`, "edit 1 1", "4 later balls moved to A2. A2 is on strike."],
  [`${START}, 0, 1, 0 lbw, batter A3`, "edit 1 1", "2 later balls moved between A2 and A1. A1 was out, not A2."],
  [`${START}, 0, 4`, "bowler-of 1 B3", "2 balls moved to B3."],
  [`${START}, 6, end, start B1 B2 A1, 2, 0, penalty 1`, "edit 1 0", "1 later ball and 1 other entry removed. The target is 1."],
  [`${START}, ${DOTS}, bowler B2, 0`, "insert 1 4", "Over 1 has 7 balls."],
  [`${START}, ${DOTS}, bowler B2, 0`, "insert 1 4 along", "Balls moved along: now 1.2 overs. 1 later ball moved to A2."],
  [`${START}, 4, 2`, "double-over 1", "6 double runs added."],
  [`${START}, 4, 1`, "edit 1 6", "Nothing else changed."],
];
for (const [script, correction, words] of CONSEQUENCES) {
  test(words, () => {
    const { match } = play(script);
    assert.equal(consequencesText(match, act(match, readAction(correction))), words);
  });
}

test("a bowler whom the app picked is picked again", () => {
  const actions = `${START}, ${DOTS}, 4, bowler-of 1 B2`.split(", ").map(readAction);
  const match = actions.reduce(
    (before, action) => act(before, action).match,
    scriptedMatch({ overs: 2, players: 2 })
  );
  assert.equal(positionOf(match).deliveries.at(-1).bowler, "B1");
});

test("a retirement off a no-ball keeps the no-ball, and one Undo takes back both", () => {
  const { match } = play(START);
  const retirement = { ...readAction("retire A1 hurt"), delivery: { call: "noball" } };
  const after = act(match, retirement).match;
  const { runs, freeHit, batting } = positionOf(after).current;
  assert.deepEqual([runs, freeHit, batting.get("A1").out], [1, true, "retired hurt"]);
  assert.deepEqual(act(after, { type: "undo" }).match, match);
});
