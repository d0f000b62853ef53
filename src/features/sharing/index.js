export { default as HandOverSheet } from "./components/HandOverSheet.js";
export { default as MatchGlance } from "./components/MatchGlance.js";
export { default as PublishingLabel } from "./components/PublishingLabel.js";
export { default as SharePanel } from "./components/SharePanel.js";
export { default as StoppedNotice } from "./components/StoppedNotice.js";
export { default as StopSharingSheet } from "./components/StopSharingSheet.js";
export { default as TakeOverPanel } from "./components/TakeOverPanel.js";
export { useFragment } from "./hooks/useFragment";
