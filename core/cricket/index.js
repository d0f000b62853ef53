export { act, isAddition, refusalOf } from "./act.js";
export * from "./charts.js";
export { commentaryOf } from "./commentary.js";
export { consequencesText, fallenText } from "./consequences.js";
export { contributionsOf, suggestedPlayer } from "./contributions.js";
export { positionFor } from "./corrections.js";
export {
  availableBatters,
  ballsLeftFor,
  battersIn,
  bowlingWarning,
  dueToRetire,
  isAtCrease,
  isPairs,
  nonStrikerOf,
  strikerOf,
  wouldOverbowl,
  yetToBat,
} from "./crease.js";
export { lineupsOf, openersOf } from "./details.js";
export * from "./dismissals.js";
export { comingInnings } from "./effects.js";
export { fieldersFor } from "./fielders.js";
export { nameKey, readName, readNumber, readTeamNames } from "./fields.js";
export * from "./figures.js";
export { dismissalRefusal, endMatters, runChoices } from "./legality.js";
export { LIMITS, limitText } from "./limits.js";
export { BYE_NAMES, CALL_NAMES, boundaryOf, callRuns, outcomeOf } from "./outcome.js";
export * from "./performers.js";
export { obstacleTo, questionFor, withPick } from "./questions.js";
export { awaited, isClosed, positionAt, positionOf, stateOf } from "./replay.js";
export * from "./report.js";
export { resultOf } from "./result.js";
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
export { scoreboardOf } from "./scoreboard.js";
export { DEFAULT_SETUP, blankMatch, firstToBat } from "./setup.js";
export { TEAMS, byTeam, isNamed, isSamePerson, otherTeam, serialOf, teamOf } from "./sides.js";
export { undoTarget } from "./undo.js";
export * from "./wording.js";
