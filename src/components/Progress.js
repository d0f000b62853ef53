import { View } from "react-native";
import Label from "./Label.js";

/** A bar for long work. Props: label, and how many of the `total` are `done`. */
export default function Progress({ label, done, total, className = "" }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      className={`gap-2 ${className}`}
    >
      <Label tone="soft">{`${label}: ${done} of ${total}`}</Label>
      <View className="h-2 overflow-hidden rounded-full bg-key-line">
        <View className="h-2 bg-primary" style={{ width: `${(100 * done) / total}%` }} />
      </View>
    </View>
  );
}
