import { View } from "react-native";
import {
  chaseOf,
  inningsName,
  latestCard,
  needText,
  oversText,
  runRateOf,
  scoreText,
  targetInForce,
} from "../../../../core/cricket/index.js";
import { Label, Panel } from "../../../components/index.js";
import { orDash } from "../text.js";

/**
 * The latest innings' score and, in a chase, what is needed. Props: board, badge, large, and
 * `cramped`, which keeps the small print from growing with the reader's text size.
 */
export default function ScorePanel({ board, large = false, cramped = false, badge }) {
  const innings = latestCard(board);
  const target = targetInForce(board);
  const need = needText(board);
  const smallPrint = cramped ? "mark" : "small";
  return (
    <Panel className={`justify-center px-3 py-2 ${large ? "grow" : ""}`}>
      <Label variant={large ? "heading" : cramped ? "key" : "label"}>
        {`${innings.number > 2 ? `${inningsName(innings.number)} · ` : ""}${board.teams[innings.team]}`}
      </Label>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Label testID="score" variant={large ? "bigScore" : "score"} className="self-start">
          {scoreText(innings)}
        </Label>
        <View className="grow items-end">
          {badge}
          <Label variant={smallPrint} tone="soft">
            <Label testID="overs" variant={cramped ? "bigKey" : "title"}>
              {oversText(innings.legalBalls, innings.ballsPerOver)}
            </Label>
            {` / ${innings.overs} ov`}
          </Label>
          <Label variant={smallPrint} tone="soft">
            {`Run rate ${orDash(runRateOf(innings))}`}
          </Label>
        </View>
      </View>
      {target !== null && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Label variant="heading" tone="chase">
            {need ?? `Target ${target}`}
          </Label>
          {need && (
            <Label variant={smallPrint} tone="soft">
              {`Target ${target} · Req. ${chaseOf(board).requiredRate}`}
            </Label>
          )}
        </View>
      )}
    </Panel>
  );
}
