import * as fc from "fast-check";
import {
  DEFAULT_RULES,
  awaited,
  battersIn,
  openersOf,
  positionOf,
  strikerOf,
} from "../core/cricket/index.js";

export const RUNS = {
  seed: Number(process.env.SEED ?? 2027),
  numRuns: Number(process.env.RUNS ?? 250),
};

const HOUSE_VALUES = {
  lastBatterAlone: [true],
  freeHit: [false],
  bowlerOvers: [1],
  wicketRuns: [2, 5],
  retireAt: [{ runs: 6 }, { balls: 3 }],
  wideRuns: [0, 2],
  noBallRuns: [0, 3],
  pairOvers: [1, 2],
  lbw: [false],
  byes: [false],
  ballsPerOver: [3, 5, 8],
  rebowl: ["never", "last-over"],
  wickets: [1, 3],
  oneBatter: [true],
  consecutiveOvers: [true],
  declaredRuns: [true],
};

const rules = Object.entries(DEFAULT_RULES).map(([name, standard]) => [
  name,
  fc.oneof({ weight: 3, arbitrary: fc.constant(standard) }, fc.constantFrom(...HOUSE_VALUES[name])),
]);

/** A script's setup with random rules, and sides of `fewest` to `most` players. */
export function setups(fewest, most) {
  const side = fc.integer({ min: fewest, max: most });
  return fc.record({
    overs: fc.integer({ min: 1, max: 4 }),
    players: fc.tuple(side, side),
    mode: fc.constantFrom("detailed", "detailed", "detailed", "quick"),
    batFirst: fc.constantFrom("A", "B"),
    ...Object.fromEntries(rules),
  });
}

const dice = fc.noBias(fc.nat());
const rolls = fc.array(dice, { minLength: 70, maxLength: 70 });

/** Runs `claim(setup, rolls, place, delay)`: a roll for each tap, where to slip, and when to mend. */
export const forRandomSlips = (someSetups, claim) =>
  fc.assert(fc.property(someSetups, rolls, dice, fc.nat(50), claim), {
    ...RUNS,
    endOnFailure: true,
  });

/** BATTER stands for a batter who is in. */
export const BALLS = [
  ..."0,0,0,1,1,1,1d,2,3,4,4r,6,7,1b,2lb,wd,wd+1,nb,nb+4,nb+1b".split(","),
  ..."0 bowled,0 caught,0 hittwice,wd stumped,double 3,double wd".split(","),
  "1 runout BATTER keepers-end",
  "nb+2 runout BATTER bowlers-end",
];

export const withBatter = (text, batter) =>
  batter ? text.replace("BATTER", batter) : text.replace(/ BATTER( \S+-end)?/, "");

/** A tap that names a batter means the same only while the same two are in. */
export function meansTheSame({ action, before }, slipped) {
  const [real, shown] = [before, slipped].map((match) => positionOf(match).current);
  const namesABatter = action.out || ["swap", "retire"].includes(action.type);
  const samePair = String(battersIn(real).sort()) === String(battersIn(shown).sort());
  return (
    !namesABatter || (samePair && (action.type !== "swap" || strikerOf(real) === strikerOf(shown)))
  );
}

/** Every action that could answer what the match waits for. */
export function answersTo(match) {
  const { batters, bowlers } = positionOf(match).current ?? {};
  const type = awaited(match) ?? "reopen";
  const players = { batter: batters, bowler: bowlers }[type];
  if (players) return players.map((player) => ({ type, player }));
  return [type === "start" ? { type, ...openersOf(match) } : { type }];
}
