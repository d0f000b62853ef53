// The ways in to a live match. They are apart from `following`, which a link's visitor downloads.
export { default as FollowedList } from "./components/FollowedList.js";
export { default as JoinForm } from "./components/JoinForm.js";
export { screenFor } from "./screenFor.js";
