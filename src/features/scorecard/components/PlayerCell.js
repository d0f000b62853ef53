import { memo } from "react";
import { View } from "react-native";
import { Label, Tappable } from "../../../components/index.js";

// A longer name takes two smaller lines, so that two Mohammeds can be told apart.
const SHORT_NAME = 9;

/** A player on the field. Props: part (such as "Striker"), id, name, figures, onStrike, onPress(id). */
function PlayerCell({ part, id, name, figures, onStrike = false, onPress }) {
  const box = `flex-1 rounded-xl border px-2 py-1 ${onStrike ? "border-primary bg-tint" : "border-line bg-card"}`;
  const content = (
    <>
      <Label variant="small" tone={onStrike ? "primary" : "soft"} numberOfLines={1}>
        {part}
      </Label>
      <Label
        variant={name?.length > SHORT_NAME ? "small" : "label"}
        numberOfLines={2}
        className="grow"
      >
        {name ?? "–"}
      </Label>
      <Label variant="label" numberOfLines={1}>
        {figures}
      </Label>
    </>
  );
  return id && onPress ? (
    <Tappable
      testID={part}
      hint="Rename or change this player"
      onPress={() => onPress(id)}
      className={box}
    >
      {content}
    </Tappable>
  ) : (
    <View testID={part} className={box}>
      {content}
    </View>
  );
}

export default memo(PlayerCell);
