import { View } from "react-native";
import { chaseOf, oversText, runsPerOver } from "../../../../core/cricket/index.js";
import { Label, Panel } from "../../../components/index.js";
import { needText, orDash, scoreText } from "../text.js";

/** The latest innings' score and, in a chase, what is needed. Props: board. */
export default function ScorePanel({ board }) {
  const innings = board.innings.at(-1);
  const need = needText(board);
  return (
    <Panel className="px-3 py-2">
      <Label variant="label" numberOfLines={1}>
        {board.teams[innings.team]}
      </Label>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Label testID="score" variant="score">
          {scoreText(innings)}
        </Label>
        <View className="grow items-end">
          <Label variant="small" tone="soft">
            <Label testID="overs" variant="title">
              {oversText(innings.legalBalls)}
            </Label>
            {` / ${innings.overs} ov`}
          </Label>
          <Label variant="small" tone="soft">
            {`Run rate ${orDash(runsPerOver(innings.runs, innings.legalBalls))}`}
          </Label>
        </View>
      </View>
      {board.target !== null && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Label variant="heading" tone="chase">
            {need ?? `Target ${board.target}`}
          </Label>
          {need && (
            <Label variant="small" tone="soft">
              {`Target ${board.target} · Req. ${chaseOf(board).requiredRate}`}
            </Label>
          )}
        </View>
      )}
    </Panel>
  );
}
