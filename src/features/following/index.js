export { default as FollowedList } from "./components/FollowedList.js";
export { default as FollowedMatch } from "./components/FollowedMatch.js";
export { default as JoinForm } from "./components/JoinForm.js";
export { NO_SERVER } from "./messages.js";
