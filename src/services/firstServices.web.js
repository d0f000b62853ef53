// A browser gets the scorer's services with his screens: see navigation/ScorerScreen.web.js.
export { createViewerServices as createFirstServices } from "./viewerServices.js";
