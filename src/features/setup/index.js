export { default as LineupForm } from "./components/LineupForm.js";
export { default as MatchForm } from "./components/MatchForm.js";
export { default as TossFields } from "./components/TossFields.js";
export { useMatchSize } from "./hooks/useMatchSize.js";
