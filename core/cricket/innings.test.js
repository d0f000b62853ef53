import { DOTS, testCases } from "../../testing/cases.js";

const START = "start A1 A2 B1";
const QUICK = { mode: "quick" };
const ALONE = { players: 3, lastBatterAlone: true };

// delivery: team runs, batter's runs, balls faced, runs charged, overs, who is then on strike
const DELIVERIES = {
  0: [0, 0, 1, 0, "0.1", "A1"],
  3: [3, 3, 1, 3, "0.1", "A2"],
  9: [9, 9, 1, 9, "0.1", "A2"],
  "2b": [2, 0, 1, 0, "0.1", "A1"],
  "3lb": [3, 0, 1, 0, "0.1", "A2"],
  wd: [1, 0, 0, 1, "0.0", "A1"],
  "wd+3": [4, 0, 0, 4, "0.0", "A2"],
  nb: [1, 0, 1, 1, "0.0", "A1"],
  "nb+4": [5, 4, 1, 5, "0.0", "A1"],
  "nb+1lb": [2, 0, 1, 1, "0.0", "A2"],
  "penalty 5": [5, 0, 0, 0, "0.0", "A1"],
};

testCases(
  Object.entries(DELIVERIES).map(([text, [runs, batRuns, faced, charged, overs, striker]]) => [
    `the figures for ${text}`,
    `${START}, ${text}`,
    {
      "first.runs": runs,
      "first.batting.A1.runs": batRuns,
      "first.batting.A1.balls": faced,
      "first.bowling.B1.runs": charged,
      "first.overs": overs,
      striker,
    },
  ])
);

// prettier-ignore
testCases([
  ["each extra has its own column", `${START}, wd+2, nb+2b, 4lb, penalty 3`,
    { "first.extras": { wides: 3, noBalls: 1, byes: 2, legByes: 4, penalty: 3 } }],
  ["only hits to the boundary are 4s and 6s", `${START}, 4, 4r, nb+6, 6r, 4b, 4 runout A2 bowlers-end`,
    { "first.batting.A1.fours": 1, "first.batting.A1.sixes": 1, "first.batting.A1.runs": 24 }],
  ["a single off the last ball keeps the strike", `${START}, 0, 0, 0, 0, 0, 1, bowler B2`, { striker: "A1" }],
  ["leg-byes leave a maiden", `${START}, 4lb, 0, 0, 0, 0, 0`, { "first.bowling.B1.maidens": 1 }],
  ["a no-ball spoils a maiden", `${START}, nb, ${DOTS}`, { "first.bowling.B1.maidens": 0 }],
  ["a shared over is nobody's maiden", `${START}, 0, bowler B2, 0, 0, 0, 0, 0`,
    { "first.bowling.B1.maidens": 0, "first.bowling.B2.maidens": 0 }],
  ["the new batter faces after a catch", `${START}, 1, 0 caught, batter A4`,
    { striker: "A4", nonStriker: "A1", "first.bowling.B1.wickets": 1, "first.fall": [1] }],
  ["the survivor faces after a last-ball wicket", `${START}, 0, 0, 0, 0, 0, 0 lbw, batter A3, bowler B2`,
    { striker: "A2", nonStriker: "A3" }],
  ["a run out at the keeper's end", `${START}, 1 runout A1 keepers-end, batter A3`,
    { striker: "A3", nonStriker: "A2", "first.bowling.B1.wickets": 0, "first.runs": 1 }],
  ["a run out at the bowler's end", `${START}, 1 runout A2 bowlers-end, batter A3`, { striker: "A1", nonStriker: "A3" }],
  ["a run out before the ball keeps the free hit", `${START}, nb, early-runout, batter A3`,
    { freeHit: true, nonStriker: "A3", "first.wickets": 1, "first.overs": "0.0" }],
  ["a free hit outlasts a wide and a penalty", `${START}, nb, wd, penalty 5`, { freeHit: true }],
  ["a bye uses up a free hit", `${START}, nb, 1b`, { freeHit: false }],
  ["no free hit with the switch off", `${START}, nb`, { freeHit: false }, { freeHit: false }],
  ["a hurt batter resumes the same innings", `${START}, 6, retire A1 hurt, batter A3, 0 bowled, batter A1, 4`,
    { "first.batting.A1": { runs: 10, balls: 2, fours: 1, sixes: 1, out: null }, "first.wickets": 1 }],
  ["both batters can retire", `${START}, retire A1 out, retire A2 hurt, batter A3, batter A4`,
    { striker: "A3", nonStriker: "A4", next: "ball", "first.wickets": 1 }],
  ["the last batter keeps the strike", `${START}, 0 bowled, batter A3, 0 bowled, 1, 1, 1, 1, bowler B2`,
    { striker: "A2", nonStriker: null, "first.batting.A2.runs": 4 }, ALONE],
  ["two hurt batters come back one by one", `${START}, retire A1 hurt, batter A3, retire A2 hurt, alone, 0 bowled, batter A2`,
    { next: "batter", striker: "A2" }, ALONE],
  ["all out one short of the side", "start, 0 bowled, 0 caught", { state: "break", target: 1 }, { ...QUICK, players: 3 }],
  ["all out with the last batter alone", "start, 0 bowled, 0 caught", { state: "live" }, { ...QUICK, ...ALONE }],
  ["the chase's figures", "start, 6, 6, end, start, 1, wd",
    { target: 13, ballsLeft: 11, requiredRate: "6.00", runRate: "12.00" }, QUICK],
  ["every run of the winning ball counts", "start, end, start, nb+6",
    { result: "B won by 4 wickets", "chase.runs": 7 }, QUICK],
  ["a run out after the winning run does not", "start, end, start, 1 runout",
    { result: "B won by 1 wicket", "chase.wickets": 0 }, { ...QUICK, players: 2 }],
  ["all out level is a tie", "start, 1, end, start, 1 runout", { result: "Match tied" }, { ...QUICK, players: 2 }],
  ["won by one run", "start, 1, end, start, end", { result: "B won by 1 run" }, { ...QUICK, batFirst: "B" }],
  ["a penalty can win", "start, 4, end, start, penalty 5", { result: "B won by 4 wickets" }, QUICK],
  ["first-innings overs hold for the chase", "start, 4, overs 7, end, start", { ballsLeft: 42 }, QUICK],
  ["a cut chase is judged on its new target", `start, 6, 6, end, start, 4, 0, 0, 0, 0, 0, overs 1 target 7`,
    { result: "A won by 2 runs" }, QUICK],
]);
