import { View } from "react-native";
import { Icon, Label } from "../../../components/index.js";
import { TINTS } from "../../../theme/text.js";

/** How a completed or abandoned match ended. Props: board, and a button as children. */
export default function ResultBand({ board: { result }, children }) {
  const { box, tone } = result ? TINTS.good : TINTS.plain;
  return (
    <View className={`min-h-12 flex-row items-center gap-3 rounded-2xl px-3 py-2 ${box}`}>
      <Icon name={result ? "trophy" : "close-circle-outline"} size={24} tone={tone} />
      <Label variant="heading" tone={tone} className="min-w-0 flex-1">
        {result ?? "Match abandoned"}
      </Label>
      {children}
    </View>
  );
}
