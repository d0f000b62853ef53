import { View, useWindowDimensions } from "react-native";
import {
  latestCard,
  needText,
  otherTeam,
  oversBowled,
  runRateOf,
  scoreText,
  targetInForce,
  targetText,
} from "../../../../core/cricket/reading.js";
import { sideText } from "../../../../core/live/totals.js";
import { Label, Panel } from "../../../components/index.js";
import { orDash } from "../text.js";

const ACROSS = {
  besideScore: 112,
  teams: "",
  line: "flex-row flex-wrap items-center justify-between gap-x-2",
  // Where the served page puts it, which cannot know how tall the rest of the line is.
  score: "self-start",
  aside: "grow items-end",
  chase: "justify-between",
};
const CENTRED = {
  besideScore: 0,
  teams: "grow content-end justify-center",
  team: "text-center",
  line: "grow-3 items-center justify-evenly",
  aside: "flex-row flex-wrap items-baseline justify-center gap-x-3",
  chase: "justify-center",
};
const USUAL = {
  team: "label",
  score: "score",
  overs: "title",
  need: "heading",
  rest: "small",
  at: ACROSS,
};
const HUGE = { ...USUAL, team: "heading", score: "hugeScore", at: CENTRED };
const GIANT = { ...HUGE, team: "title", score: "giantScore", need: "title", rest: "label" };
const SIZES = {
  cramped: { ...USUAL, team: "key", overs: "bar", need: "bar", rest: "mark" },
  usual: USUAL,
  large: { ...USUAL, team: "heading", score: "bigScore" },
  huge: HUGE,
  giant: GIANT,
  vast: { ...GIANT, score: "vastScore", overs: "bigKey", rest: "heading" },
};
const SCORE_PIXELS = { vastScore: 132, giantScore: 108, hugeScore: 84, bigScore: 64 };
const DIGIT_WIDTH = 0.62;
const MARGINS = 58;

/** The `largest` variant, or a smaller one where the score has grown too long for its `room`. */
const variantFor = (score, largest, room) =>
  Object.entries(SCORE_PIXELS).find(
    ([, pixels]) => pixels <= SCORE_PIXELS[largest] && pixels * DIGIT_WIDTH * score.length <= room
  )?.[0] ?? "score";

/**
 * The latest innings' score and, in a chase, what is needed.
 * - size: a key of SIZES. "cramped" keeps the small print from growing with the reader's text size
 * - namesRival: also names the side in the field
 * - badge: stands with the overs
 */
export default function ScorePanel({ board, size = "usual", namesRival = false, badge }) {
  const innings = latestCard(board);
  const target = targetInForce(board);
  const need = needText(board);
  const score = scoreText(innings);
  const { at, ...text } = SIZES[size];
  const room = useWindowDimensions().width - MARGINS - at.besideScore;
  return (
    <Panel testID="score-panel" className="grow justify-center px-3 py-2">
      <View className={`flex-row flex-wrap items-baseline gap-x-2 ${at.teams}`}>
        <Label variant={text.team} className={`max-w-full ${at.team ?? ""}`}>
          {sideText(board, innings)}
        </Label>
        {namesRival && (
          <Label variant={text.rest} tone="soft" className={`max-w-full ${at.team ?? ""}`}>
            {`v ${board.teams[otherTeam(innings.team)]}`}
          </Label>
        )}
      </View>
      <View className={at.line}>
        <Label testID="score" variant={variantFor(score, text.score, room)} className={at.score}>
          {score}
        </Label>
        <View className={at.aside}>
          {badge}
          <Label variant={text.rest} tone="soft">
            <Label testID="overs" variant={text.overs}>
              {oversBowled(innings)}
            </Label>
            {` / ${innings.overs} ov`}
          </Label>
          <Label variant={text.rest} tone="soft">
            {`Run rate ${orDash(runRateOf(innings))}`}
          </Label>
        </View>
      </View>
      {target !== null && (
        <View className={`flex-row flex-wrap items-baseline gap-x-2 ${at.chase}`}>
          <Label variant={text.need} tone="chase">
            {need ?? `Target ${target}`}
          </Label>
          {need && (
            <Label variant={text.rest} tone="soft">
              {targetText(board)}
            </Label>
          )}
        </View>
      )}
    </Panel>
  );
}
