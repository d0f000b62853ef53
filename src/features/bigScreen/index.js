export { default as OverlayView } from "./components/OverlayView.js";
export { default as ScoreboardView } from "./components/ScoreboardView.js";
export { default as ViewLinks } from "./components/ViewLinks.js";
