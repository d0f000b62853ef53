import { View } from "react-native";
import Label from "../Label.js";
import Tappable from "../Tappable.js";

/**
 * A switch whose whole row is the target.
 * - label: its text
 * - value, onChange: whether it is on, and a call with the opposite
 */
export default function Toggle({ label, value, onChange }) {
  return (
    <Tappable
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center gap-3"
    >
      <Label variant="label" className="flex-1">
        {label}
      </Label>
      <View
        className={`w-12 rounded-full p-1 ${value ? "items-end bg-primary" : "items-start bg-edge"}`}
      >
        <View className="size-5 rounded-full bg-card" />
      </View>
    </Tappable>
  );
}
