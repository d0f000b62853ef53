import { View } from "react-native";

export const PANEL = "rounded-2xl border border-line bg-card shadow-card";

/** A card. Props: those of View. */
export default function Panel({ className = "", ...props }) {
  return <View className={`${PANEL} ${className}`} {...props} />;
}
