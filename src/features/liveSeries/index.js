export { default as FollowedPlayer } from "./components/FollowedPlayer.js";
export { default as FollowedSeries } from "./components/FollowedSeries.js";
export { useStandings } from "./hooks/useStandings.js";
