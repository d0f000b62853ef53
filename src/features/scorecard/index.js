export { default as BestPerformers } from "./components/BestPerformers.js";
export { default as FreeHitBanner } from "./components/FreeHitBanner.js";
export { default as InningsBand } from "./components/InningsBand.js";
export { default as ResultBand } from "./components/ResultBand.js";
export { default as ScorecardTabs } from "./components/ScorecardTabs.js";
export { default as ScoreHeader } from "./components/ScoreHeader.js";
export { default as ScorePanel } from "./components/ScorePanel.js";
export { fixtureText, needText, scoreLine } from "../../../core/cricket/index.js";
export { bowlingText, spokenScore } from "./text.js";
