import { createScorerServices } from "./scorerServices.js";
import { createViewerServices } from "./viewerServices.js";

/** All of the app that runs outside React. It takes the options of `createViewerServices`. */
export function createServices(options) {
  const viewer = createViewerServices(options);
  const scorer = createScorerServices(viewer);
  function run() {
    const stops = [viewer.run(), scorer.run()];
    return () => stops.forEach((each) => each());
  }
  return { ...viewer, ...scorer, run };
}
