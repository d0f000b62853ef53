import { View } from "react-native";
import { Icon, Label } from "../../../components/index.js";

/** How a completed or abandoned match ended. Props: board, and a button as children. */
export default function ResultBand({ board: { result }, children }) {
  return (
    <View className="flex-row items-center min-h-12 gap-3 rounded-2xl bg-tint px-3 py-2">
      <Icon name={result ? "trophy" : "close-circle-outline"} size={24} tone="primary" />
      <Label variant="heading" tone="primary" className="min-w-0 flex-1">
        {result ?? "Match abandoned"}
      </Label>
      {children}
    </View>
  );
}
