import { View } from "react-native";
import { TINTS } from "../theme/text.js";
import Label from "./Label.js";

/**
 * A chip.
 * - label: its text
 * - tint: a key of TINTS
 */
export default function Tag({ label, tint = "plain" }) {
  const { box, tone } = TINTS[tint];
  return (
    <View className={`max-w-full rounded-lg px-2 py-1 ${box}`}>
      <Label variant="small" tone={tone}>
        {label}
      </Label>
    </View>
  );
}
