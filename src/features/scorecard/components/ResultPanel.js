import { View } from "react-native";
import { latestCard, oversBowled, scoreText, totalsOf } from "../../../../core/cricket/reading.js";
import { Label, Panel } from "../../../components/index.js";
import ResultBand from "./ResultBand.js";

function Total({ team, card, board }) {
  const tone = board.winner && board.winner !== team ? "soft" : "ink";
  const isLatest = card === latestCard(board);
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-3">
      <Label variant={team === board.winner ? "heading" : "label"} tone={tone} className="shrink">
        {board.teams[team]}
      </Label>
      {card ? (
        <View className="ml-auto shrink flex-row flex-wrap items-baseline justify-end gap-x-2">
          <Label variant="small" tone="soft">
            <Label testID={isLatest ? "overs" : undefined} variant="small" tone="soft">
              {oversBowled(card)}
            </Label>
            {" ov"}
          </Label>
          <Label testID={isLatest ? "score" : undefined} variant="title" tone={tone}>
            {scoreText(card)}
          </Label>
        </View>
      ) : (
        <Label tone="soft" className="ml-auto">
          Did not bat
        </Label>
      )}
    </View>
  );
}

/** The result, then both totals at one size, and those of any Super Over. Props: board. */
export default function ResultPanel({ board }) {
  return (
    <Panel testID="result" className="overflow-hidden">
      <ResultBand board={board} variant="title" className="" />
      {totalsOf(board).map(({ title, sides }) => (
        <View key={title} className="gap-1 border-t border-line px-3 py-2">
          {title && (
            <Label variant="small" tone="soft">
              {title}
            </Label>
          )}
          {sides.map((side) => (
            <Total key={side.team} {...side} board={board} />
          ))}
        </View>
      ))}
    </Panel>
  );
}
