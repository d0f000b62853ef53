export { default as FollowedMatch } from "./components/FollowedMatch.js";
export { default as JoinForm } from "./components/JoinForm.js";
export { default as PublishingLabel } from "./components/PublishingLabel.js";
export { default as SharePanel } from "./components/SharePanel.js";
export { NO_SERVER } from "./messages.js";
