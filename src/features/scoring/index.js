export { default as InningsBreak } from "./components/InningsBreak.js";
export { default as InningsStart } from "./components/InningsStart.js";
export { default as InPlay } from "./components/InPlay.js";
export { default as KeepAwake } from "./components/KeepAwake.js";
export { default as MatchOver } from "./components/MatchOver.js";
export { useScoringFlow } from "./hooks/useScoringFlow.js";
export { default as CorrectionNotice } from "./components/CorrectionNotice.js";
export { default as MenuButton } from "./components/MenuButton.js";
export { default as TieOffer } from "./components/TieOffer.js";
