// Whether an entry may follow a position. Each rule returns a refusal's code, or nothing.
import { availableBatters, battersIn, eligibleBowlers, sidesOf, yetToBat } from "./crease.js";
import { BOWLERS_WICKETS, ENDS } from "./outcome.js";
import { refusal } from "./refusals.js";
import { advance, awaited, comingInnings, openingPosition } from "./replay.js";
import { BALLS_PER_OVER, LIMITS, isWithin } from "./setup.js";

const WICKETS_OFF_A_WIDE = ["stumped", "hitwicket"];

const hasPlayers = (innings) => innings.batters.length > 0;
const isBatting = (innings, id) => (hasPlayers(innings) ? battersIn(innings).includes(id) : !id);

function dismissalRule(freeHit, { dismissal, call, runs }) {
  if (!BOWLERS_WICKETS.includes(dismissal)) return;
  if (call === "noball") return "off-no-ball";
  if (freeHit) return "free-hit";
  if (call === "wide" && !WICKETS_OFF_A_WIDE.includes(dismissal)) return "off-wide";
  if (runs > 0) return "runs-with-wicket";
}

function runsRule({ runs, call, byes }) {
  if (!isWithin(runs, LIMITS.runs)) return "runs-range";
  if (byes && call === "wide") return "byes-off-wide";
  if (byes && runs === 0) return "byes-without-runs";
}

function ballRule(innings, ball) {
  const samePair =
    (ball.striker === innings.striker && ball.nonStriker === innings.nonStriker) ||
    (ball.striker === innings.nonStriker && ball.nonStriker === innings.striker && ball.striker);
  if (!samePair || ball.bowler !== innings.bowler) return "other-players";
  const badRuns = runsRule(ball);
  if (badRuns) return badRuns;
  if (ball.dismissal !== "runout") return dismissalRule(innings.freeHit, ball);
  if (!isBatting(innings, ball.out)) return "not-batting";
  if (ball.nonStriker && !ENDS.includes(ball.end)) return "run-out-end";
}

function bowlerRule(innings, { player }) {
  if (!innings.bowlers.includes(player)) return "not-in-side";
  if (player === innings.bowler) return "already-bowling";
  if (!eligibleBowlers(innings).includes(player)) return "bowled-last-over";
}

function startRule(position, { striker, nonStriker, bowler }) {
  const sides = sidesOf(position.setup, comingInnings(position).team);
  if (!hasPlayers(sides)) return striker || nonStriker || bowler ? "no-players" : undefined;
  const openersInSide = sides.batters.includes(striker) && sides.batters.includes(nonStriker);
  if (!openersInSide || !sides.bowlers.includes(bowler)) return "not-in-side";
  if (striker === nonStriker) return "same-openers";
}

const IN_PLAY = ["ball", "bowler", "batter"];
const BOTH_IN = ["ball", "bowler"];

/** `when` lists what may be awaited; `named` entries exist in Detailed mode only. */
const RULES = {
  ball: { when: ["ball"], check: ballRule },
  batter: {
    when: IN_PLAY,
    named: true,
    check(innings, { player }, step) {
      if (step !== "batter") return "no-batter-needed";
      if (!innings.batters.includes(player)) return "not-in-side";
      if (!availableBatters(innings).includes(player)) return "batter-unavailable";
    },
  },
  bowler: {
    when: BOTH_IN,
    named: true,
    check: (innings, entry) =>
      innings.thisOver.length > 0 ? "over-under-way" : bowlerRule(innings, entry),
  },
  bowlerChange: { when: ["ball"], named: true, check: bowlerRule },
  alone: {
    when: IN_PLAY,
    named: true,
    check(innings, _entry, step) {
      const allowed = innings.wicketLimit === innings.batters.length;
      const lastFit = battersIn(innings).length === 1 && yetToBat(innings).length === 0;
      if (step !== "batter" || !allowed || !lastFit) return "cannot-bat-alone";
    },
  },
  swap: {
    when: BOTH_IN,
    named: true,
    check(innings, { player }) {
      if (innings.alone) return "no-partner";
      if (!isBatting(innings, player)) return "not-batting";
    },
  },
  retire: {
    when: IN_PLAY,
    check: (innings, { player }) => (isBatting(innings, player) ? undefined : "not-batting"),
  },
  earlyRunOut: {
    when: ["ball"],
    check(innings, { player }, _step, setup) {
      if (innings.alone || innings.wickets === setup.playersPerSide - 1) return "no-partner";
      if (!isBatting(innings, player)) return "not-batting";
    },
  },
  penalty: {
    when: IN_PLAY,
    check: (_innings, { runs }) => (isWithin(runs, LIMITS.penalty) ? undefined : "penalty-range"),
  },
  revise: {
    when: IN_PLAY,
    check(innings, { overs, target }) {
      if (overs === null && target === null) return "nothing-revised";
      if (overs !== null && !isWithin(overs, LIMITS.overs)) return "overs-range";
      if (overs !== null && overs * BALLS_PER_OVER < innings.legalBalls) return "overs-bowled";
      if (target !== null && innings.target === null) return "target-too-early";
      if (target !== null && !isWithin(target, LIMITS.target)) return "target-range";
    },
  },
  end: { when: IN_PLAY, check: () => undefined },
};

function brokenRule(position, entry) {
  const step = awaited(position);
  if (entry.type === "start") {
    if (step === "start") return startRule(position, entry);
    return step === "finish" ? "awaits-finish" : "innings-under-way";
  }
  const { when, named, check } = RULES[entry.type];
  if (named && position.setup.mode === "quick") return "no-players";
  if (!when.includes(step)) return `awaits-${step}`;
  return check(position.current, entry, step, position.setup);
}

const asRefusal = (code) => (code ? refusal(code) : null);

/** Why the entry may not come next, or null if it may. */
export const entryRefusal = (position, entry) => asRefusal(brokenRule(position, entry));

/** Why this dismissal cannot come from such a delivery, or null if it can. */
export const dismissalRefusal = (freeHit, outcome) => asRefusal(dismissalRule(freeHit, outcome));

/** The runs that such a delivery can bring. */
export const runChoices = (outcome) =>
  [...Array(LIMITS.runs.max + 1).keys()].filter((runs) => !runsRule({ ...outcome, runs }));

/** Why this player may not take the ball, or null if they may. */
export const bowlerRefusal = (innings, player) => asRefusal(bowlerRule(innings, { player }));

/** Whether a whole log, such as one read from storage, keeps the rules. */
export function isPlayable(setup, entries) {
  const position = openingPosition(setup);
  return entries.every((entry) => {
    if (brokenRule(position, entry)) return false;
    advance(position, entry);
    return true;
  });
}
