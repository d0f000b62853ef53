import { View } from "react-native";
import { Label } from "../../../components/index.js";

/** A line in an innings' card. Props: name, value, note, and children below them. */
export default function Fact({ name, value, note, children }) {
  return (
    <View className="border-t border-line px-3 py-2">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Label variant="label" className="shrink">
          {name}
        </Label>
        <Label variant="label">{value}</Label>
      </View>
      {Boolean(note) && (
        <Label variant="caption" tone="soft">
          {note}
        </Label>
      )}
      {children}
    </View>
  );
}
