import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTextScale } from "../../../components/index.js";

// Heights with text at its usual size. They only choose a layout, so they need not be exact.
const HEIGHTS = { topBar: 52, line: 22, over: 60, keyRow: 54, message: 52, smallPhone: 640 };
const LEAST_PAD = 230;
const MOST_PAD = 440;
const LETTERS_IN_A_LINE = 24;

/**
 * For each mode, the pad's height on a small phone, its share of any height beyond that, and the
 * sizes of the score (see ScorePanel) and the names (see Crease), from the largest down.
 */
const MODES = {
  detailed: {
    pad: { small: 236, share: 0.5 },
    layouts: [
      { score: "large", names: "stacked", height: 292 },
      { score: "large", names: "large", height: 228 },
      { score: "usual", names: "medium", height: 200 },
      { score: "usual", names: "usual", height: 186 },
    ],
  },
  quick: {
    pad: { small: 264, share: 0.6 },
    layouts: [
      { score: "vast", height: 272 },
      { score: "giant", height: 226 },
      { score: "huge", height: 176 },
      { score: "large", height: 116 },
      { score: "usual", height: 96 },
    ],
  },
};

/**
 * Shares out the screen. Returns `padHeight`, which depends on the screen alone, `overRows`, and the
 * sizes of the `score` and the `names`. `messages` is how many lines or buttons stand above the pad.
 */
export function useScoringLayout({ mode, rules, teams }, { isChase, messages }) {
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - bottom;
  const scale = useTextScale();
  const { pad, layouts } = MODES[mode];
  // Large text needs the room more than the keys do.
  const wanted = pad.small + (height / scale - HEIGHTS.smallPhone) * pad.share;
  const least = LEAST_PAD + (rules.byes && rules.declaredRuns ? HEIGHTS.keyRow : 0);
  const padHeight = Math.max(Math.min(wanted, MOST_PAD), least);

  const teamsWrap = mode === "quick" && teams.A.length + teams.B.length > LETTERS_IN_A_LINE;
  const lines =
    [isChase, teamsWrap].filter(Boolean).length * HEIGHTS.line + messages * HEIGHTS.message;
  const room = height - HEIGHTS.topBar - padHeight - lines * scale;
  const oversBeside = (layout) => Math.floor((room - layout.height * scale) / HEIGHTS.over);
  // A message takes the place of the over before this one.
  const fitting = layouts.find((layout) => oversBeside(layout) >= (messages > 0 ? 1 : 2));
  const layout = fitting ?? layouts.at(-1);
  return {
    padHeight,
    overRows: Math.max(oversBeside(layout), 1),
    score: !fitting && scale > 1 ? "cramped" : layout.score,
    names: layout.names,
  };
}
