// A browser's second download. It is one file, because Metro puts whatever two would share into
// every first visit.
export { createScorerServices } from "../services/scorerServices.js";
export * as screens from "./scorerScreens.js";
