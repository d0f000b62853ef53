// Whether an entry may follow a position. Each check returns a refusal's code, or nothing.
import {
  availableBatters,
  battersIn,
  dueToRetire,
  eligibleBowlers,
  hasPartner,
  isPairs,
  needsBatter,
  yetToBat,
} from "./crease.js";
import {
  BALL_DISMISSALS,
  DISMISSALS,
  ENDS,
  RETIREMENTS,
  SUBSTITUTE,
  isOwnStumping,
} from "./dismissals.js";
import { advance, comingInnings } from "./effects.js";
import { LIMITS, isWithin } from "./limits.js";
import { BYE_NAMES, CALL_NAMES, outcomeOf } from "./outcome.js";
import { refusal } from "./refusals.js";
import { awaitedAt, openingPosition } from "./replay.js";
import { awaitsSuperOver, endedLevel } from "./result.js";
import { PLACE_ID, TEAMS, otherTeam, teamOf } from "./sides.js";

const isKnown = (value, table) => value === null || Object.keys(table).includes(value);
const isBatting = (innings, id) => (innings.named ? battersIn(innings).includes(id) : id === null);

function checkRuns({ runs, call, byes, declared, dismissal }) {
  if (!isKnown(call, CALL_NAMES) || !isKnown(byes, BYE_NAMES)) return "unknown-value";
  if (!isWithin(runs, LIMITS.runs)) return "runs-range";
  if (byes && call === "wide") return "byes-off-wide";
  if (byes && runs === 0) return "byes-without-runs";
  if (declared && (byes || call === "wide" || dismissal)) return "declared-off-the-bat";
  if (declared && !isWithin(runs, LIMITS.declared)) return "declared-range";
}

function checkDismissal({ dismissal, call, runs }) {
  if (dismissal === null) return;
  if (!BALL_DISMISSALS.includes(dismissal)) return "unknown-dismissal";
  const { offAnyBall, offWide, running } = DISMISSALS[dismissal];
  if (offAnyBall) return;
  if (call === "noball") return "off-no-ball";
  if (call === "wide" && !offWide) return "off-wide";
  if (runs > 0 && !running) return "runs-with-wicket";
}

function checkFreeHit(freeHit, { dismissal }) {
  if (freeHit && dismissal && !DISMISSALS[dismissal].offAnyBall) return "free-hit";
}

function checkNames(innings, { dismissal, out, end, fielder }) {
  const { running, fielded } = DISMISSALS[dismissal] ?? {};
  if (!isKnown(end, ENDS) || (!running && (out ?? end) !== null)) return "unknown-value";
  if (running && !isBatting(innings, out)) return "not-batting";
  if (fielder === null) return;
  if (!innings.named) return "no-players";
  if (!fielded) return "no-fielder";
  if (fielder !== SUBSTITUTE && !innings.bowlers.includes(fielder)) return "not-in-side";
}

/** Whether the end of a run out decides who faces next. */
export const endMatters = (innings) => innings.named && hasPartner(innings) && !isPairs(innings);

function checkIncoming(innings, player) {
  if (!innings.batters.includes(player)) return "not-in-side";
  if (!availableBatters(innings).includes(player)) return "batter-unavailable";
}

function checkOpeners(position, { striker, nonStriker, bowler }) {
  const { setup, sides } = position;
  if (setup.mode === "quick")
    return (striker ?? nonStriker ?? bowler) === null ? undefined : "no-players";
  const { team } = comingInnings(position);
  if (!sides[team].includes(striker) || !sides[otherTeam(team)].includes(bowler))
    return "not-in-side";
  if (setup.rules.oneBatter) return nonStriker === null ? undefined : "no-partner";
  if (!sides[team].includes(nonStriker)) return "not-in-side";
  if (striker === nonStriker) return "same-openers";
}

function checkRevision({ current, inningsDue }, { overs, target, chase }) {
  if (!current) return "awaits-start";
  if (inningsDue > 2) return "super-over-fixed";
  if (!chase && (current.closed || current.number > 1)) return "awaits-start";
  if (overs === null && target === null) return "nothing-revised";
  if (overs !== null && !isWithin(overs, LIMITS.overs)) return "overs-range";
  const bowled = chase && current.number === 1 ? 0 : current.legalBalls;
  if (overs !== null && overs * current.rules.ballsPerOver < bowled) return "overs-bowled";
  if (target !== null && !chase) return "target-too-early";
  if (target !== null && !isWithin(target, LIMITS.target)) return "target-range";
}

function checkDrop({ setup, sides, innings, current, deliveries }, { player }) {
  const team = TEAMS.find((each) => sides[each].includes(player));
  if (!team) return "not-in-side";
  const left = sides[team].length - 1;
  const tookPart = (each) =>
    each.named
      ? each.batting.has(player) || each.bowling.has(player)
      : each.team === team && !isPairs(each) && each.wickets + 1 > left;
  const fielded = deliveries.some(({ fielder }) => fielder === player);
  if (innings.some(tookPart) || fielded || current?.bowler === player) {
    return setup.mode === "quick" ? "wickets-lost" : "has-played";
  }
  if (left < LIMITS.side.min) return "side-range";
}

const IN_PLAY = ["ball", "bowler", "batter"];
const BOTH_IN = ["ball", "bowler"];
const ALWAYS = [...IN_PLAY, "start", "finish"];

/**
 * - when: what may be awaited
 * - named: the entry exists in Detailed mode only
 * - fits: what must hold for the entry to be played at all
 * - allowed: what binds the scorer as it is entered. It stands if a correction breaks this later
 */
const CHECKS = {
  start: { when: ["start"], fits: checkOpeners },
  ball: {
    when: ["ball"],
    fits: ({ current }, ball) =>
      Number.isSafeInteger(ball.at)
        ? (checkRuns(ball) ?? checkDismissal(ball) ?? checkNames(current, ball))
        : "unknown-value",
    allowed({ current }, ball) {
      if (DISMISSALS[ball.dismissal]?.running && !ball.end && endMatters(current))
        return "run-out-end";
      if (isOwnStumping({ ...ball, bowler: current.bowler })) return "bowler-stumps";
      return checkFreeHit(current.freeHit, ball);
    },
  },
  overEnd: {
    when: ALWAYS,
    fits({ current }, { byHand }, awaited) {
      if (byHand && !IN_PLAY.includes(awaited)) return `awaits-${awaited}`;
      if (!current?.over?.deliveries) return "no-over-to-end";
    },
  },
  batter: {
    when: IN_PLAY,
    named: true,
    fits({ current }, { player }) {
      const room = (current.rules.oneBatter ? 1 : 2) - battersIn(current).length;
      return room > 0 ? checkIncoming(current, player) : "no-batter-needed";
    },
  },
  bowler: {
    when: IN_PLAY,
    named: true,
    fits({ current }, { player, why }) {
      if (!current.bowlers.includes(player)) return "not-in-side";
      if (player === current.bowler) return "already-bowling";
      if (why === "change" && !current.bowler) return "awaits-bowler";
      if (why !== "change" && current.over?.deliveries > 0) return "over-under-way";
    },
    allowed({ current }, { player }) {
      if (needsBatter(current)) return "awaits-batter";
      if (!eligibleBowlers(current).includes(player)) return "bowled-last-over";
    },
  },
  alone: {
    when: IN_PLAY,
    named: true,
    fits({ current }) {
      if (!needsBatter(current) || battersIn(current).length !== 1) return "cannot-bat-alone";
    },
    allowed({ current }) {
      const mayBatAlone = current.rules.lastBatterAlone && !isPairs(current);
      if (!mayBatAlone || yetToBat(current).length > 0) return "cannot-bat-alone";
    },
  },
  swap: {
    when: BOTH_IN,
    named: true,
    fits({ current }, { player }) {
      if (!hasPartner(current)) return "no-partner";
      if (!isBatting(current, player)) return "not-batting";
    },
  },
  retire: {
    when: IN_PLAY,
    fits({ current }, { player, dismissal }) {
      if (!RETIREMENTS.includes(dismissal)) return "unknown-dismissal";
      if (!isBatting(current, player)) return "not-batting";
    },
  },
  earlyRunOut: {
    when: BOTH_IN,
    fits({ current }, { player }) {
      if (current.named && !hasPartner(current)) return "no-partner";
      if (player && !isBatting(current, player)) return "not-batting";
    },
    allowed({ current }, _entry, awaited) {
      if (awaited !== "ball") return `awaits-${awaited}`;
      if (!hasPartner(current)) return "no-partner";
    },
  },
  timedOut: {
    when: IN_PLAY,
    fits({ current }, { player }) {
      if (!current.named) return player === null ? undefined : "no-players";
      return needsBatter(current) ? checkIncoming(current, player) : "no-batter-needed";
    },
    allowed({ current }) {
      const someoneLeft = !current.partnership && current.partnerships.length > 0;
      if (!someoneLeft) return "no-batter-needed";
    },
  },
  noFreeHit: {
    when: IN_PLAY,
    fits: ({ current }) => (current.freeHit ? undefined : "no-free-hit-due"),
  },
  doubleBall: {
    when: IN_PLAY,
    fits: ({ current }, { on }) => (on === current.doubleBall ? "double-unchanged" : undefined),
  },
  doubleOver: {
    when: IN_PLAY,
    fits({ current }) {
      if (current.doubleOver) return "double-unchanged";
      if (current.over?.deliveries > 0) return "over-under-way";
    },
  },
  batOn: {
    when: IN_PLAY,
    fits: (position) => (dueToRetire(position) ? undefined : "nobody-to-retire"),
  },
  penalty: {
    when: ALWAYS,
    fits(position, { runs, team }) {
      if (!position.current || awaitsSuperOver(position)) return "awaits-start";
      if (!TEAMS.includes(team)) return "unknown-value";
      if (!Number.isInteger(runs) || !isWithin(Math.abs(runs), LIMITS.penalty))
        return "penalty-range";
    },
  },
  revise: { when: [...IN_PLAY, "start"], fits: checkRevision },
  end: { when: IN_PLAY },
  addPlayer: {
    when: ALWAYS,
    fits({ sides }, { player }) {
      if (!PLACE_ID.test(player) || sides[teamOf(player)].includes(player)) return "unknown-value";
    },
    allowed({ sides }, { player }) {
      if (sides[teamOf(player)].length >= LIMITS.side.max) return "side-range";
    },
  },
  dropPlayer: { when: ALWAYS, fits: checkDrop },
  superOver: {
    when: ALWAYS,
    fits: (position) => (endedLevel(position) && !position.award ? undefined : "not-a-tie"),
  },
  award: {
    when: ALWAYS,
    fits(position, { team, tieBreak }) {
      if (!TEAMS.includes(team)) return "unknown-value";
      if (tieBreak && !endedLevel(position)) return "not-a-tie";
    },
  },
};

/** Why the entry cannot be played at this position, if it cannot. */
export function whyUnplayable(position, entry) {
  const { when, named, fits } = CHECKS[entry.type];
  const awaited = awaitedAt(position);
  if (named && position.setup.mode === "quick") return "no-players";
  if (when.includes(awaited)) return fits?.(position, entry, awaited);
  return entry.type === "start" && awaited !== "finish" ? "innings-under-way" : `awaits-${awaited}`;
}

/** Why the scorer may not make this entry at this position, if they may not. */
export const whyRefused = (position, entry) =>
  whyUnplayable(position, entry) ??
  CHECKS[entry.type].allowed?.(position, entry, awaitedAt(position));

/** Why this dismissal cannot come from such a delivery, or null if it can. */
export function dismissalRefusal(freeHit, outcome) {
  const code = checkDismissal(outcome) ?? checkFreeHit(freeHit, outcome);
  return code ? refusal(code) : null;
}

/** The runs that such a delivery can bring. */
export const runChoices = (outcome) =>
  [...Array(LIMITS.runs.max + 1).keys()].filter(
    (runs) => !checkRuns(outcomeOf({ ...outcome, runs }))
  );

/** Whether a whole log, such as one read from storage, can be played. */
export function isPlayable(setup, entries) {
  const position = openingPosition(setup);
  return entries.every((entry, index) => {
    if (whyUnplayable(position, entry)) return false;
    advance(position, entry, index);
    return true;
  });
}
