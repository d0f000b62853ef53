// A scorer who notices nothing lets the app end the overs, and is a ball out from the slip on.
// Moving the later balls along must give the match that the right taps would have.
import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { cardOf } from "../../testing/cases.js";
import {
  BALLS,
  forRandomSlips,
  meansTheSame,
  setups,
  withBatter,
} from "../../testing/randomMatches.js";
import { readAction, scriptedMatch } from "../../tools/script.js";
import {
  act,
  awaited,
  battersIn,
  isPairs,
  openersOf,
  positionOf,
  withPick,
  yetToBat,
} from "./index.js";

const TAPS = [...BALLS, ...BALLS, ..."swap,penalty 2,retire BATTER out,early-runout".split(",")];
TAPS.push("double-next", "bowler RELIEF");

const attempt = (match, action) => act(match, action, { pickSoleBowler: false });
const perform = (match, action) => match && attempt(match, action).match;
const inningsOf = (match) => positionOf(match).current;
const overOf = (innings) => innings.overByOver.filter(({ finished }) => finished).length + 1;

// Who really took each over. The scorer picks them whenever the app asks.
const bowlerFor = ({ bowlers }, over) => bowlers[(over - 1) % 3];
const pairFor = ({ batters }, over, hasPartner) => batters[(over * 2 + Number(hasPartner)) % 8];

function answerFor(match) {
  const innings = inningsOf(match);
  const over = overOf(innings);
  if (awaited(match) === "bowler") return { type: "bowler", player: bowlerFor(innings, over) };
  const isNewPair =
    isPairs(innings) && (innings.over?.marks ?? []).every(({ type }) => type === "penalty");
  const player = isNewPair
    ? pairFor(innings, over, battersIn(innings).length > 0)
    : yetToBat(innings).at(-1);
  return { type: "batter", player };
}

function answered(match) {
  if (!match || !["batter", "bowler"].includes(awaited(match))) return match;
  return answered(perform(match, answerFor(match)));
}

/** Every third over is a power over, which the scorer turns on before its first ball. */
function tap(match, action) {
  const innings = match && inningsOf(match);
  const isDue =
    action.type === "ball" && innings && overOf(innings) % 3 === 0 && !innings.doubleOver;
  return answered(perform(isDue ? perform(match, { type: "doubleOver" }) : match, action));
}

function cleanTaps(setup, rolls) {
  let before = scriptedMatch(setup);
  return rolls.flatMap((dice) => {
    const pick = (list, salt = 1) => list[Math.floor(dice / salt) % list.length];
    const innings = inningsOf(before);
    const action =
      awaited(before) === "start"
        ? { type: "start", ...openersOf(before) }
        : readAction(
            withBatter(pick(TAPS), pick(battersIn(innings), 97)).replace(
              "RELIEF",
              pick(innings.bowlers.slice(3), 97)
            )
          );
    const done = { before, action, after: tap(before, action) };
    if (!done.after || (action.type === "bowler" && !innings.over?.deliveries)) return [];
    before = done.after;
    return [done];
  });
}

/** Each gives what is `entered` for a ball, and the `mend`, where the slip can happen there. */
const SLIPS = {
  "a missed ball": (ball, next) =>
    !ball.dismissal && next?.type === "ball" && { entered: [], mend: "insert" },
  "a missed ball that took a wicket": (ball, next) =>
    ball.dismissal && next?.type === "ball" && { entered: [], mend: "insert" },
  "a ball entered twice": (ball) => !ball.dismissal && { entered: [ball, ball], mend: "remove" },
  "a fair ball taken for a wide": (ball) =>
    !ball.call && { entered: [readAction("wd")], mend: "edit" },
  "a wide or no-ball taken for a single": (ball) =>
    ball.call && { entered: [readAction("1")], mend: "edit" },
};

/** The scorer's version of a real tap, or nothing once the two can no longer mean the same. */
function tapped(slipped, real) {
  const { type } = real.action;
  const [shown, truth] = [slipped, real.before].map(inningsOf);
  if (type === "start")
    return tap(shown.closed ? slipped : perform(slipped, { type: "end" }), real.action);
  if (shown.closed || !meansTheSame(real, slipped)) return null;
  if (type === "bowler" && !shown.over?.deliveries) return null;
  // What follows an over's last ball cannot be told from what begins the next.
  const isAtPairsChange = isPairs(shown) && overOf(shown) !== overOf(truth);
  if (isAtPairsChange && ["retire", "earlyRunOut"].includes(type)) return null;
  return tap(slipped, real.action);
}

function plant(slipAt, taps, dice, delay) {
  const slips = taps.map(
    ({ action, before }, at) =>
      action.type === "ball" &&
      !inningsOf(before).doubleBall &&
      slipAt(action, taps[at + 1]?.action)
  );
  const places = [...slips.keys()].filter((at) => slips[at]);
  if (places.length === 0) return null;
  const at = places[dice % places.length];
  const { entered, mend: type } = slips[at];
  const { before, action: outcome, after } = taps[at];
  // A wicket that ended the innings cannot have gone unnoticed.
  if (outcome.dismissal && inningsOf(after).closed) return null;
  const number = positionOf(before).deliveries.length + 1;
  const mend = { type, number, outcome, incoming: yetToBat(inningsOf(before)).at(-1) };
  let clean = after;
  let slipped = entered.reduce(tap, before);
  for (const real of slipped ? taps.slice(at + 1, at + 1 + delay) : []) {
    const next = tapped(slipped, real);
    if (!next) break;
    [clean, slipped] = [real.after, next];
  }
  if (!slipped || number > positionOf(slipped).deliveries.length) return null;
  return { clean, slipped: perform(slipped, { type: "reopen" }) ?? slipped, mend };
}

/** Makes the correction, answering its questions truly. */
function mended(match, action) {
  const { match: after, refusal } = attempt(match, action);
  if (!refusal?.ask) {
    assert.equal(refusal, undefined);
    return answered(perform(after, { type: "finish" }) ?? after);
  }
  const { ask } = refusal;
  const innings = positionOf(match).innings[ask.innings - 1];
  const batter = ask.instead ? ask.ids.at(-1) : pairFor(innings, ask.over, Boolean(ask.partner));
  const player = ask.list === "bowlers" ? bowlerFor(innings, ask.over) : batter;
  return mended(match, withPick(action, ask, player));
}

/** A ball that moves into an over which the scorer never reached is in no power over yet. */
const hasItsPowerOvers = (match) =>
  positionOf(match).deliveries.every(({ over, doubled }) => doubled || over % 3 !== 2);

for (const [name, slipAt] of Object.entries(SLIPS)) {
  test(`${name} goes unnoticed, and moving the balls along gives the clean match's card`, () =>
    forRandomSlips(setups(12, 16), (setup, rolls, place, delay) => {
      const planted = plant(slipAt, cleanTaps(setup, rolls), place, delay);
      fc.pre(planted !== null);
      const match = mended(planted.slipped, { ...planted.mend, along: true });
      fc.pre(hasItsPowerOvers(match));
      assert.deepEqual(cardOf(match), cardOf(planted.clean));
    }));
}
