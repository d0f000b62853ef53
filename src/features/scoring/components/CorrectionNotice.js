import { View } from "react-native";
import { Label, Tappable } from "../../../components/index.js";

/**
 * What a correction moved. Props: text (null for nothing), `cramped` (see ScorePanel), and onUndo
 * where no Undo is in sight.
 */
export default function CorrectionNotice({ text, cramped = false, onUndo, className = "" }) {
  if (!text) return null;
  return (
    <View testID="correction" className={`flex-row items-center rounded-xl bg-tint ${className}`}>
      <Label variant={cramped ? "key" : "small"} tone="primary" className="flex-1 px-3 py-1">
        {text}
      </Label>
      {onUndo && (
        <Tappable label="Undo" className="min-h-12 justify-center px-3" onPress={onUndo}>
          <Label variant="heading" tone="primary">
            Undo
          </Label>
        </Tappable>
      )}
    </View>
  );
}
