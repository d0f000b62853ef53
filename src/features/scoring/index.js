export { default as InningsBreak } from "./components/InningsBreak.js";
export { default as InningsStart } from "./components/InningsStart.js";
export { default as InPlay } from "./components/InPlay.js";
export { default as KeepAwake } from "./components/KeepAwake.js";
export { default as LatestScore } from "./components/LatestScore.js";
export { default as MatchOver } from "./components/MatchOver.js";
export { useScoringFlow } from "./hooks/useScoringFlow.js";
