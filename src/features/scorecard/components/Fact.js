import { View } from "react-native";
import { Label } from "../../../components/index.js";

/** A line in an innings' card. Props: name, value, note. */
export default function Fact({ name, value, note }) {
  return (
    <View className="border-t border-line px-3 py-2">
      <View className="flex-row justify-between gap-3">
        <Label variant="label">{name}</Label>
        <Label variant="label">{value}</Label>
      </View>
      {note && (
        <Label variant="caption" tone="soft">
          {note}
        </Label>
      )}
    </View>
  );
}
