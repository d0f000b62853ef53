import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTextScale } from "../../../components/index.js";

// Heights with text at its usual size. They only choose a layout, so they need not be exact.
const HEIGHTS = {
  topBar: 52,
  score: 112,
  crease: 96,
  over: 60,
  keyRow: 54,
  message: 52,
  // What each roomier size adds.
  large: 68,
  huge: 140,
};
const PAD = { share: 0.37, least: 230, most: 380 };

/**
 * Shares out the screen: the pad's height, the rows of overs, and the `size` of the score and the
 * names (see ScorePanel). `messages` is how many lines or buttons stand above the pad.
 */
export function useScoringLayout({ mode, rules }, messages) {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const scale = useTextScale();
  const leastPad = PAD.least + (rules.byes && rules.declaredRuns ? HEIGHTS.keyRow : 0);
  const padHeight = Math.max(Math.min(height * PAD.share, PAD.most), leastPad);
  const text =
    HEIGHTS.score + (mode === "detailed" ? HEIGHTS.crease : 0) + messages * HEIGHTS.message;
  const spare = height - top - bottom - HEIGHTS.topBar - padHeight - text * scale;
  const roomy = mode === "quick" ? "huge" : "large";
  const isRoomy = spare >= 2 * HEIGHTS.over + HEIGHTS[roomy] * scale;
  const forOvers = spare - (isRoomy ? HEIGHTS[roomy] * scale : 0);
  const tight = spare < 2 * HEIGHTS.over && scale > 1 ? "cramped" : "usual";
  return {
    padHeight,
    size: isRoomy ? roomy : tight,
    overRows: Math.max(Math.floor(forOvers / HEIGHTS.over), 1),
  };
}
