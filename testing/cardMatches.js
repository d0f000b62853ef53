// Stored matches that between them need every part of the card.
import assert from "node:assert/strict";
import { scoreboardOf } from "../core/cricket/index.js";
import { snapshotOf } from "../core/live/snapshotOf.js";
import { readSnapshot } from "../core/live/snapshotSchema.js";
import { NEW_DEVICE_STATE } from "../core/record/deviceState.js";
import { asStored } from "../tools/asStored.js";
import { playScript } from "../tools/script.js";

const NAMES = { A: "Ravi,Asha,Dev,Kiran,Zoya", B: "Amit,Meena,Sam,Tariq,Uma" };

/** Five a side over two overs, unless `setup` says otherwise. */
export function playedMatch(script, { names = NAMES, ...setup } = {}) {
  const { match, refused } = playScript(
    { overs: 2, players: 5, teams: { A: "Lions", B: "Tigers" }, ...setup },
    script.split(/,\s+/)
  );
  assert.deepEqual([...refused], []);
  const players = Object.keys(match.players).map((id) => [
    id,
    { name: names[id[0]].split(",")[id.slice(1) - 1], person: null },
  ]);
  return asStored(match, { players: Object.fromEntries(players) });
}

/** Lions 31/2 beat Tigers 16/2. */
export const defended = (setup) =>
  playedMatch(
    `start A1 A2 B1, 4, 1, wd, 6, 0 caught B3, batter A3, 2, 0,
     bowler B2, 6, 4, 1 runout A3 keepers-end B4, batter A4, 0, 0, 6,
     start B1 B2 A5, 0 bowled, batter B3, 1, 4, 0, 1b, 2,
     bowler A1, 6, 0 caught A1, batter B4, 0, 1, 1, 0`,
    setup
  );

export const IN_MANY_SCRIPTS = {
  teams: { A: "திருவல்லிக்கேணி கிரிக்கெட் கிளப்", B: "لاہور قلندرز" },
  names: {
    A: "श्रीकृष्ण त्रिपाठी,கார்த்திகேயன்,Mohammed Azharuddin Siddiqui,Venkataraghavan,क्षितिज शर्मा",
    B: "محمد علي,عبدالله,شاہین آفریدی,بلال٢,حسن (c)",
  },
};

/** Lions -9/3 lose to Tigers 13/0, in overs of four balls. */
export const inPairs = () =>
  playedMatch(
    `start A1 A2 B1, 0 bowled, 1, 0 bowled, 2, batter A3, batter A4, bowler B2, 0 caught, 2, 0, 1,
     start B1 B2 A1, 4, 1, 0, 2, batter B3, batter B4, bowler A2, 6, 0, 0, 0`,
    { players: 4, pairOvers: 1, wicketRuns: 5, ballsPerOver: 4 }
  );

export const bySuperOver = () =>
  playedMatch(
    `start A1 A2 B1, 4, end, start B1 B2 A1, 4, end,
     super-over, start B3 B4 A2, 6, 6, end, start A3 A4 B2, 1, end`
  );

/** Each side is given five penalty runs while it fields: Lions 15/1, Tigers 8/1. */
export const withPenalties = () =>
  playedMatch(
    `start, 4, penalty 5 fielding, 0 bowled, 6, end,
     start, 1, penalty 5 fielding, 0 caught, 2, end`,
    { mode: "quick" }
  );

export const walkover = () => playedMatch("award B");

export const neverShared = (match) => ({ ...match, device: NEW_DEVICE_STATE });

/** The match's Scoreboard as its scorer has it, and as a viewer receives it. */
export const bothBoards = (match) => [
  scoreboardOf(match),
  readSnapshot(JSON.parse(JSON.stringify(snapshotOf(match)))),
];
