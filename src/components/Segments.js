import { View } from "react-native";
import Label from "./Label.js";
import Tappable from "./Tappable.js";

/** One choice of a few. Props: label, options (value to text), value, onChange, hint. */
export default function Segments({ label, options, value, onChange, hint }) {
  return (
    <View className="gap-1">
      <Label variant="label" tone="soft">
        {label}
      </Label>
      <View role="radiogroup" aria-label={label} className="flex-row gap-2">
        {Object.entries(options).map(([option, text]) => {
          const chosen = option === value;
          return (
            <Tappable
              key={option}
              role="radio"
              label={text}
              aria-checked={chosen}
              onPress={() => onChange(option)}
              className={`min-h-12 flex-1 justify-center rounded-xl px-2 py-1 ${chosen ? "border-2 border-primary bg-tint" : "border border-edge bg-card"}`}
            >
              <Label variant="label" tone={chosen ? "primary" : "ink"} className="text-center">
                {text}
              </Label>
            </Tappable>
          );
        })}
      </View>
      {hint && (
        <Label variant="caption" tone="soft">
          {hint}
        </Label>
      )}
    </View>
  );
}
