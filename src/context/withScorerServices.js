import { createScorerServices } from "../services/scorerServices.js";

/** Starts the scorer's services in a browser that began with a viewer's, and returns them all. */
export function withScorerServices(viewer) {
  const scorer = createScorerServices(viewer);
  scorer.run();
  return { ...viewer, ...scorer };
}
