// What it takes to show a Scoreboard, without the rules that make one. Code that a viewer downloads
// imports this in place of index.js.
export * from "./charts.js";
export { commentaryOf } from "./commentary.js";
export * from "./dismissals.js";
export * from "./figures.js";
export { LIMITS, limitText } from "./limits.js";
export { BYE_NAMES, CALL_NAMES, boundaryOf, callRuns, outcomeOf } from "./outcome.js";
export * from "./performers.js";
export * from "./report.js";
export {
  DEFAULT_RULES,
  FIXED_RULES,
  PRESETS,
  RULES,
  differingRules,
  isSuperOver,
  presetOf,
  ruleTexts,
} from "./rules.js";
export { TEAMS, byTeam, isNamed, isSamePerson, otherTeam, serialOf, teamOf } from "./sides.js";
export * from "./wording.js";
