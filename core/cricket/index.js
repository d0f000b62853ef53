export * from "./reading.js";
export { act, isAddition, refusalOf } from "./act.js";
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
export { comingInnings } from "./effects.js";
export { fieldersFor } from "./fielders.js";
export { nameKey, readName, readNumber, readTeamNames } from "./fields.js";
export { dismissalRefusal, endMatters, runChoices } from "./legality.js";
export { obstacleTo, questionFor, withPick } from "./questions.js";
export { awaited, positionAt, positionOf, stateOf } from "./replay.js";
export { resultOf } from "./result.js";
export { scoreboardOf } from "./scoreboard.js";
export { DEFAULT_SETUP, blankMatch, firstToBat } from "./setup.js";
export { undoTarget } from "./undo.js";
