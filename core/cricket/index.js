export { act, isAddition, refusalOf, withSoleBowler } from "./act.js";
export { availableBatters, battersIn, sidesOf, squadOf, yetToBat } from "./crease.js";
export { readName, readNumber, readTeamNames } from "./fields.js";
export * from "./figures.js";
export { bowlerRefusal, dismissalRefusal, runChoices } from "./legality.js";
export { ballsInMarks, readMark, runsInMarks } from "./notation.js";
export { boundaryOf, outcomeOf } from "./outcome.js";
export {
  comingInnings,
  isClosed,
  nextStep,
  positionOf,
  resultOf,
  stateOf,
  targetOf,
} from "./replay.js";
export { scoreboardOf } from "./scoreboard.js";
export {
  DEFAULT_SETUP,
  LIMITS,
  TEAMS,
  blankMatch,
  firstToBat,
  otherTeam,
  placeOf,
  teamOf,
} from "./setup.js";
export { undoTarget } from "./undo.js";
export * from "./wording.js";
