import Leaders from "./components/Leaders.js";
import PointsTable from "./components/PointsTable.js";
import { LatestResults, ResultList } from "./components/Results.js";
import { leadersText, resultsText, tableText } from "./text.js";

/**
 * The parts of a series, each a tab that can be shared.
 * - Content: draws it, on screen and in an image. A part that can be long has a `List` for the screen
 * - text(summaries): it in words, or "" when there is nothing to show but `empty`
 */
export const PARTS = {
  Table: {
    icon: "podium-outline",
    Content: PointsTable,
    text: tableText,
    empty: { title: "No table yet", hint: "Knockout matches do not count for the table." },
  },
  Results: {
    icon: "list",
    Content: LatestResults,
    List: ResultList,
    text: resultsText,
    empty: { title: "No results yet" },
  },
  Leaders: {
    icon: "medal-outline",
    Content: Leaders,
    text: leadersText,
    empty: {
      title: "No leaders yet",
      hint: "They come from finished matches in Detailed mode, with the players' names typed in.",
    },
  },
};
