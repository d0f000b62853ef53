export { default as DefaultsFields } from "./components/DefaultsFields.js";
export { default as LineupForm } from "./components/LineupForm.js";
export { default as MatchForm } from "./components/MatchForm.js";
export { default as PlayAgainButton } from "./components/PlayAgainButton.js";
export { default as SetupRow } from "./components/SetupRow.js";
export { default as TossFields } from "./components/TossFields.js";
export { baseOf, blankBase, readDraft } from "./draft.js";
export { useSharingAgain } from "./hooks/useSharingAgain.js";
export { useOpenNewMatch } from "./hooks/useOpenNewMatch.js";
