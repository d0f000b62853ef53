import { View } from "react-native";
import { DEFAULT_SETUP } from "../../../../core/cricket/index.js";
import { nameMatches } from "../../../../core/people/keys.js";
import { IconButton, Label } from "../../../components/index.js";
import { Chip, ChipRow, Field } from "../../../components/forms/index.js";
import { lineupText } from "../../people/index.js";

const MOST_OFFERED = 12;

/**
 * A team's name, over the remembered teams that it could be or the players that it has.
 * - team, text, error, onType, onBlur: its letter, and its field
 * - offered, onPick: remembered teams, and a call with one of them
 * - onUnpick: takes that back, when one was picked
 * - lineup: its players, when they are more than the plain number
 */
export default function TeamField({
  team,
  text,
  error,
  onType,
  onBlur,
  offered,
  onPick,
  onUnpick,
  lineup,
}) {
  const typed = text === DEFAULT_SETUP.teams[team] ? "" : text;
  const matching = offered.filter(({ name }) => nameMatches(name, typed));
  return (
    <View className="gap-2">
      <Field
        label={`Team ${team}`}
        value={text}
        error={error}
        onChangeText={onType}
        onBlur={onBlur}
      />
      {matching.length > 0 && (
        <ChipRow label={`Remembered teams for side ${team}`}>
          {matching.slice(0, MOST_OFFERED).map((each) => (
            <Chip
              key={each.key}
              label={each.name}
              className="max-w-68"
              onPress={() => onPick(each)}
            />
          ))}
        </ChipRow>
      )}
      {lineup && (
        <View className="-my-0.5 flex-row items-center">
          <Label variant="caption" tone="soft" className="flex-1">
            {lineupText(lineup)}
          </Label>
          {onUnpick && (
            <IconButton
              icon="close-circle-outline"
              tone="soft"
              label={`Clear side ${team}`}
              onPress={onUnpick}
            />
          )}
        </View>
      )}
    </View>
  );
}
