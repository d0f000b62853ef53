// The rules that a match can change. With every default, it is the book's game.
import { countText } from "./figures.js";
import { isWithin } from "./limits.js";

const flag = (standard, label, on, off) => ({
  standard,
  label,
  takes: (value) => typeof value === "boolean",
  text: (value) => (value ? on : off),
});

/** A standard value of null stands for "none". */
const count = (standard, label, limit, text) => ({
  standard,
  label,
  limit,
  takes: (value) => value === standard || isWithin(value, limit),
  text,
});

const worth = (name) =>
  count(
    1,
    `Runs for a ${name}`,
    { min: 0, max: 5, unit: "runs" },
    (runs) => `A ${name} is worth ${runs}`
  );

const REBOWL_TEXTS = {
  always: "Wides and no-balls are bowled again",
  "last-over": "Wides and no-balls are bowled again in the last over only",
  never: "Wides and no-balls are not bowled again",
};
const RETIRE_AT = { min: 1, max: 300, unit: "runs or balls" };

/** Each rule's `standard` value, `label`, the values it `takes`, and `text(value)`. */
export const RULES = {
  lastBatterAlone: flag(
    false,
    "Last batter may bat alone",
    "Last batter may bat alone",
    "Nobody bats alone"
  ),
  freeHit: flag(true, "Free hit after a no-ball", "Free hit after a no-ball", "No free hit"),
  bowlerOvers: count(
    null,
    "Most overs for a bowler",
    { min: 1, max: 50, unit: "overs" },
    (overs) => (overs ? `${countText(overs, "over")} a bowler` : "No limit on a bowler's overs")
  ),
  wicketRuns: count(
    0,
    "Runs lost with a wicket",
    { min: 0, max: 10, unit: "runs" },
    (runs) => `A wicket costs ${runs || "nothing"}`
  ),
  // `{ runs }` or `{ balls }`.
  retireAt: {
    standard: null,
    label: "Retire a batter at",
    limit: RETIRE_AT,
    takes: (value) =>
      value === null ||
      (isWithin(value?.runs ?? value?.balls, RETIRE_AT) && Object.keys(value).length === 1),
    text: (value) =>
      value
        ? `Batters retire at ${value.runs ? countText(value.runs, "run") : countText(value.balls, "ball")}`
        : "Batters do not have to retire",
  },
  wideRuns: worth("wide"),
  noBallRuns: worth("no-ball"),
  pairOvers: count(0, "Overs for a pair", { min: 1, max: 10, unit: "overs" }, (overs) =>
    overs ? `${countText(overs, "over")} a pair` : "No pairs"
  ),
  lbw: flag(true, "LBW", "LBW is out", "No LBW"),
  byes: flag(true, "Byes and leg-byes", "Byes and leg-byes count", "No byes"),
  ballsPerOver: count(
    6,
    "Balls in an over",
    { min: 3, max: 10, unit: "balls" },
    (balls) => `${balls}-ball overs`
  ),
  rebowl: {
    standard: "always",
    label: "Bowl wides and no-balls again",
    choices: { always: "Always", "last-over": "Last over", never: "Never" },
    takes: (value) => Object.keys(REBOWL_TEXTS).includes(value),
    text: (value) => REBOWL_TEXTS[value],
  },
  wickets: count(null, "Wickets in an innings", { min: 1, max: 15, unit: "wickets" }, (wickets) =>
    wickets ? `${countText(wickets, "wicket")} an innings` : "The whole side bats"
  ),
  oneBatter: flag(false, "One batter at a time", "One batter at a time", "Two batters at a time"),
  consecutiveOvers: flag(
    false,
    "A bowler may bowl two overs in a row",
    "A bowler may bowl two overs in a row",
    "Nobody bowls two overs in a row"
  ),
  declaredRuns: flag(
    false,
    "1D and 2D on the pad",
    "Declared runs",
    "Declared runs are under More"
  ),
};

/** These shape the log, so they cannot change once an innings has started. */
export const FIXED_RULES = ["ballsPerOver", "pairOvers", "oneBatter"];

export const DEFAULT_RULES = Object.fromEntries(
  Object.entries(RULES).map(([name, { standard }]) => [name, standard])
);

const preset = (changes) => ({ ...DEFAULT_RULES, ...changes });

export const PRESETS = {
  Standard: DEFAULT_RULES,
  Street: preset({
    lastBatterAlone: true,
    freeHit: false,
    lbw: false,
    byes: false,
    declaredRuns: true,
    consecutiveOvers: true,
  }),
  Box: preset({ lbw: false, bowlerOvers: 2 }),
  Pairs: preset({
    pairOvers: 2,
    wicketRuns: 5,
    wideRuns: 2,
    noBallRuns: 2,
    rebowl: "last-over",
    freeHit: false,
  }),
};

export const takesRule = (name, value) => Object.hasOwn(RULES, name) && RULES[name].takes(value);

/** Whether each of these, some rules or all, is a known rule with a value that it takes. */
export const areRules = (rules) =>
  Object.entries(rules).every(([name, value]) => takesRule(name, value));

/** The names of the rules in which the two differ. */
export const differingRules = (rules, others = DEFAULT_RULES) =>
  Object.keys(RULES).filter((name) => JSON.stringify(rules[name]) !== JSON.stringify(others[name]));

export const presetOf = (rules) =>
  Object.keys(PRESETS).find((name) => differingRules(rules, PRESETS[name]).length === 0) ?? null;

/** What differs from the book's game, in words. */
export const ruleTexts = (rules) =>
  differingRules(rules).map((name) => RULES[name].text(rules[name]));

/** Runs can still be lost, or every pair must bat, so reaching the target ends nothing. */
export const chaseGoesFullLength = (rules) => rules.pairOvers > 0 || rules.wicketRuns > 0;

/** Null in pairs, where a side is never all out. */
export function wicketLimitOf(rules, players) {
  if (rules.pairOvers > 0) return null;
  const whole = rules.lastBatterAlone || rules.oneBatter ? players : players - 1;
  return Math.min(whole, rules.wickets ?? whole);
}

export const isSuperOver = (innings) => innings.number > 2;

export const superOverRules = (rules) => ({
  ...rules,
  pairOvers: 0,
  wickets: Math.min(rules.wickets ?? 2, 2),
});
