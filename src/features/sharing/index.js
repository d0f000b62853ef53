export { default as PublishingLabel } from "./components/PublishingLabel.js";
export { default as SharePanel } from "./components/SharePanel.js";
export { default as StopSharingSheet } from "./components/StopSharingSheet.js";
