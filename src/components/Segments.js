import { View } from "react-native";
import Label from "./Label.js";
import SideBySide from "./SideBySide.js";
import Tappable from "./Tappable.js";

/**
 * One choice of a few.
 * - label, hint: shown above and below
 * - options: each value's text
 * - value, onChange: the chosen value, and a call with the new one
 */
export default function Segments({ label, options, value, onChange, hint }) {
  return (
    <View className="gap-1">
      <Label variant="label" tone="soft">
        {label}
      </Label>
      <SideBySide role="radiogroup" aria-label={label}>
        {Object.entries(options).map(([option, text]) => {
          const chosen = option === value;
          return (
            <Tappable
              key={option}
              role="radio"
              label={text}
              aria-checked={chosen}
              onPress={() => onChange(option)}
              className={`min-h-12 grow justify-center rounded-xl px-2 py-1 ${chosen ? "border-2 border-primary bg-tint" : "border border-edge bg-card"}`}
            >
              <Label variant="label" tone={chosen ? "primary" : "ink"} className="text-center">
                {text}
              </Label>
            </Tappable>
          );
        })}
      </SideBySide>
      {hint && (
        <Label variant="caption" tone="soft">
          {hint}
        </Label>
      )}
    </View>
  );
}
