import { View } from "react-native";
import { headlineOf, isClosed, scoreboardOf, scoresOf } from "../../../../core/cricket/index.js";
import { Button, Label, Panel } from "../../../components/index.js";
import { TeamScores } from "../../matches/index.js";

/** One version of a match. Props: version, title, difference (its side of the first), onKeep. */
export default function VersionCard({ version, title, difference, onKeep }) {
  const board = scoreboardOf(version);
  return (
    <Panel testID="version" className="gap-1 px-4 py-3">
      <Label role="heading" aria-level={2} variant="label" tone="soft">
        {title}
      </Label>
      <TeamScores scores={scoresOf(board)} />
      {isClosed(board.state) && (
        <Label variant="label" tone="primary">
          {headlineOf(board)}
        </Label>
      )}
      {difference && (
        <View className="rounded-xl bg-tint px-3 py-1.5">
          <Label variant="label">{difference}</Label>
        </View>
      )}
      <Button label="Keep this one" variant="outline" className="mt-1" onPress={onKeep} />
    </Panel>
  );
}
