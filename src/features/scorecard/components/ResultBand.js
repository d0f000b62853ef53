import { View } from "react-native";
import { headlineOf } from "../../../../core/cricket/reading.js";
import { Icon, Label, useTextScale } from "../../../components/index.js";
import { LARGE_TEXT, TINTS } from "../../../theme/text.js";

/** How a completed or abandoned match ended. Props: board, variant (its text's), className. */
export default function ResultBand({ board, variant = "heading", className = "rounded-2xl" }) {
  const { box, tone } = board.result ? TINTS.good : TINTS.plain;
  // A long name then needs the whole width.
  const isLarge = useTextScale() >= LARGE_TEXT;
  return (
    <View className={`flex-row items-center gap-3 p-3 ${box} ${className}`}>
      {!isLarge && (
        <Icon name={board.result ? "trophy" : "close-circle-outline"} size={24} tone={tone} />
      )}
      <Label variant={isLarge ? "heading" : variant} tone={tone} className="min-w-0 flex-1">
        {headlineOf(board)}
      </Label>
    </View>
  );
}
