// A browser's second download. It is one file, because Metro puts whatever two would share into
// every first visit.
export { withScorerServices } from "../context/withScorerServices.js";
export * as screens from "./scorerScreens.js";
