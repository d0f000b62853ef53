import { View } from "react-native";
import {
  chaseOf,
  latestCard,
  needText,
  oversText,
  runRateOf,
  scoreText,
  targetInForce,
} from "../../../../core/cricket/index.js";
import { sideText } from "../../../../core/live/totals.js";
import { Label, Panel } from "../../../components/index.js";
import { orDash } from "../text.js";

const ACROSS = {
  line: "flex-row flex-wrap items-center justify-between gap-x-2",
  aside: "grow items-end",
  score: "self-start",
};
const CENTRED = { line: "items-center", aside: "items-center", team: "text-center" };
const USUAL = {
  team: "label",
  score: "score",
  overs: "title",
  need: "heading",
  rest: "small",
  at: ACROSS,
};
const SIZES = {
  cramped: { ...USUAL, team: "key", overs: "bar", rest: "mark" },
  usual: USUAL,
  large: { ...USUAL, team: "heading", score: "bigScore" },
  huge: { ...USUAL, team: "title", score: "hugeScore", need: "title", rest: "label", at: CENTRED },
};

/**
 * The latest innings' score and, in a chase, what is needed. Props: board, badge, and `size`, a key
 * of SIZES. "cramped" keeps the small print from growing with the reader's text size.
 */
export default function ScorePanel({ board, size = "usual", badge }) {
  const innings = latestCard(board);
  const target = targetInForce(board);
  const need = needText(board);
  const { at, ...text } = SIZES[size];
  return (
    <Panel className="grow justify-center px-3 py-2">
      <Label variant={text.team} className={at.team}>
        {sideText(board, innings)}
      </Label>
      <View className={at.line}>
        <Label testID="score" variant={text.score} className={at.score}>
          {scoreText(innings)}
        </Label>
        <View className={at.aside}>
          {badge}
          <Label variant={text.rest} tone="soft">
            <Label testID="overs" variant={text.overs}>
              {oversText(innings.legalBalls, innings.ballsPerOver)}
            </Label>
            {` / ${innings.overs} ov`}
          </Label>
          <Label variant={text.rest} tone="soft">
            {`Run rate ${orDash(runRateOf(innings))}`}
          </Label>
        </View>
      </View>
      {target !== null && (
        <View className={at.line}>
          <Label variant={text.need} tone="chase">
            {need ?? `Target ${target}`}
          </Label>
          {need && (
            <Label variant={text.rest} tone="soft">
              {`Target ${target} · Req. ${chaseOf(board).requiredRate}`}
            </Label>
          )}
        </View>
      )}
    </Panel>
  );
}
