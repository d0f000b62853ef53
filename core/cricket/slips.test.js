// A corrected match is the match that the right tap would have given.
import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { cardOf } from "../../testing/cases.js";
import {
  BALLS,
  forRandomSlips,
  answersTo,
  meansTheSame,
  setups,
  withBatter,
} from "../../testing/randomMatches.js";
import { readAction, scriptedMatch } from "../../tools/script.js";
import { act, awaited, battersIn, isPairs, positionOf, refusalOf } from "./index.js";

const TAPS = [...BALLS, ...BALLS, "swap", "penalty 2", "retire BATTER out", "early-runout"];
const DOT = readAction("0");

const perform = (match, action) => match && act(match, action, { pickSoleBowler: false }).match;
const inningsOf = (match) => positionOf(match).current;
const lastBatter = (match) => inningsOf(match).batters.at(-1);

/** A faultless match, as `{ before, action, after }` for each tap. Batters come in in order. */
function cleanTaps(setup, rolls) {
  let before = scriptedMatch(setup);
  return rolls.flatMap((dice) => {
    const pick = (list, salt = 1) => list[Math.floor(dice / salt) % list.length];
    const next = awaited(before);
    if (!next) return [];
    const answers = answersTo(before).filter((answer) => !refusalOf(before, answer));
    const action =
      next === "ball"
        ? readAction(withBatter(pick(TAPS), pick(battersIn(inningsOf(before)), 97)))
        : pick(next === "bowler" ? answers : answers.slice(0, 1));
    const tap = { before, action, after: perform(before, action) };
    before = tap.after ?? before;
    return tap.after ? [tap] : [];
  });
}

const isPlain = (action) => action.type === "ball" && !action.dismissal;

/**
 * Each gets a tap, its ball's number and the two actions after it. Where the slip can happen there, it
 * gives what is `entered` instead, how many later taps it `skips`, and the `mend`.
 */
const SLIPS = {
  "wrong runs": ({ action }, number) =>
    isPlain(action) && {
      entered: [readAction(action.runs % 2 ? "0" : "1")],
      mend: { type: "edit", number, outcome: action },
    },
  "a missed ball": ({ action, after }, number, next) =>
    isPlain(action) &&
    next?.type === "ball" &&
    inningsOf(after).over && { entered: [], mend: { type: "insert", number, outcome: action } },
  "a ball entered twice": ({ action, after }, number) =>
    isPlain(action) &&
    inningsOf(after).over && { entered: [action, action], mend: { type: "remove", number } },
  "a wicket that was none": ({ action, before }, number) => {
    const picks =
      inningsOf(before).named && !isPairs(inningsOf(before))
        ? [{ type: "batter", player: lastBatter(before) }]
        : [];
    return (
      isPlain(action) && {
        entered: [readAction("0 bowled"), ...picks],
        mend: { type: "edit", number, outcome: action },
      }
    );
  },
  "a missed wicket": ({ action, before }, number, next) =>
    !isPairs(inningsOf(before)) &&
    action.type === "ball" &&
    action.dismissal &&
    next?.type === "batter" && {
      entered: [DOT],
      skips: 1,
      mend: { type: "edit", number, outcome: action, incoming: next.player },
    },
  "a missed penalty": ({ action }, number, next) =>
    action.type === "penalty" &&
    next?.type === "ball" && { entered: [], mend: { type: "insertEvent", number, event: action } },
  "a missed retirement or run out before the ball": ({ action, before }, number, next, then) =>
    ["retire", "earlyRunOut"].includes(action.type) &&
    !isPairs(inningsOf(before)) &&
    next?.type === "batter" &&
    then?.type === "ball" && {
      entered: [],
      skips: 1,
      mend: { type: "insertEvent", number, event: action, incoming: next.player },
    },
  "a missed double": ({ action }, number) =>
    action.doubled && {
      entered: [{ ...action, doubled: false }],
      mend: { type: "double", number },
    },
  "the wrong batter run out": ({ action, before }, number) => {
    const out = action.out && battersIn(inningsOf(before)).find((id) => id !== action.out);
    return (
      out && { entered: [{ ...action, out }], mend: { type: "edit", number, outcome: action } }
    );
  },
  "a missed swap": ({ action }, number, next) =>
    action.type === "swap" &&
    next?.type === "ball" && { entered: [], mend: { type: "swapFrom", number } },
  "the wrong batter picked": ({ action, before }) =>
    action.type === "batter" &&
    action.player !== lastBatter(before) && {
      entered: [{ ...action, player: lastBatter(before) }],
      mend: {
        type: "replace",
        player: lastBatter(before),
        by: action.player,
        innings: inningsOf(before).number,
      },
    },
  "the wrong bowler": ({ action, before }, number, next) =>
    action.type === "bowler" &&
    next?.type === "ball" && {
      entered: answersTo(before)
        .filter((other) => other.player !== action.player && !refusalOf(before, other))
        .slice(-1),
      mend: { type: "bowlerOf", number, by: action.player },
    },
};

/** The scorer ends each over where the umpire does. Gives nothing once the two have parted ways. */
function inStepWith(clean, slipped) {
  const finished = (match) => inningsOf(match).overByOver.filter((over) => over.finished).length;
  if (!slipped) return null;
  const ahead = finished(slipped) - finished(clean);
  const aligned =
    ahead === 0 ? slipped : perform(slipped, { type: ahead > 0 ? "oneMore" : "overEnd" });
  return aligned && awaited(aligned) === awaited(clean) ? aligned : null;
}

/** The slipped and the clean match after up to `delay` more taps, with the mend, or null. */
function plant(slipAt, taps, dice, delay) {
  const slips = taps.map(
    (tap, at) =>
      tap.action.type !== "start" &&
      slipAt(
        tap,
        positionOf(tap.before).deliveries.length + 1,
        taps[at + 1]?.action,
        taps[at + 2]?.action
      )
  );
  const places = [...slips.keys()].filter((at) => slips[at]);
  if (places.length === 0) return null;
  const at = places[dice % places.length];
  const { entered, skips = 0, mend } = slips[at];
  let clean = taps[at + skips].after;
  let slipped = inStepWith(clean, entered.reduce(perform, taps[at].before));
  for (const tap of slipped ? taps.slice(at + skips + 1, at + skips + 1 + delay) : []) {
    const next = meansTheSame(tap, slipped) && inStepWith(tap.after, perform(slipped, tap.action));
    if (!next) break;
    [clean, slipped] = [tap.after, next];
  }
  const canBeMended =
    slipped && awaited(slipped) && !(mend.number > positionOf(slipped).deliveries.length);
  return canBeMended ? { clean, slipped, mend } : null;
}

for (const [name, slipAt] of Object.entries(SLIPS)) {
  test(`${name}, mended later, gives the clean match's card`, () =>
    forRandomSlips(setups(9, 12), (setup, rolls, place, delay) => {
      const planted = plant(slipAt, cleanTaps(setup, rolls), place, delay);
      fc.pre(planted !== null);
      const { match, refusal } = act(planted.slipped, planted.mend, { pickSoleBowler: false });
      assert.equal(refusal, undefined);
      assert.deepEqual(cardOf(match), cardOf(planted.clean));
    }));
}
