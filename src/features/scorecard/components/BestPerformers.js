import { View } from "react-native";
import { performersOf } from "../../../../core/cricket/reading.js";
import { Label, Panel, useTextScale } from "../../../components/index.js";

const COLUMN_WIDTH = 140;
const LETTER_WIDTH = 9;

function Performances({ title, lines }) {
  // A word too long for half the card gives its column the whole width.
  const letters = lines.flatMap(({ name = "" }) => name.split(" ").map(({ length }) => length));
  const flexBasis = Math.max(COLUMN_WIDTH, Math.max(...letters) * LETTER_WIDTH) * useTextScale();
  if (lines.length === 0) return null;
  return (
    <View className="min-w-0 shrink grow gap-0.5" style={{ flexBasis }}>
      <Label variant="small" tone="soft">
        {title}
      </Label>
      {lines.map(({ id, name, figures }) => (
        <View key={id} accessible className="flex-row flex-wrap justify-between gap-x-2">
          <Label className="max-w-full shrink">{name}</Label>
          <Label variant="label" className="ml-auto">
            {figures}
          </Label>
        </View>
      ))}
    </View>
  );
}

/** Each side's best batters and bowlers. Quick mode has none. Props: board. */
export default function BestPerformers({ board }) {
  const sides = performersOf(board);
  if (sides.length === 0) return null;
  return (
    <Panel testID="best-performers">
      {sides.map(({ team, batters, bowlers }, index) => (
        <View key={team} className={`gap-1 px-3 py-2 ${index > 0 ? "border-t border-line" : ""}`}>
          <Label variant="label" tone="primary">
            {`Best for ${board.teams[team]}`}
          </Label>
          <View className="flex-row flex-wrap gap-x-4 gap-y-1">
            <Performances title="With the bat" lines={batters} />
            <Performances title="With the ball" lines={bowlers} />
          </View>
        </View>
      ))}
    </Panel>
  );
}
