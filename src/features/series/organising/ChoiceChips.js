import { View } from "react-native";
import { Chip, Label } from "../../../components/index.js";

/** One choice of many. Props: label, options (a list of `[value, text]`), value, onChange. */
export default function ChoiceChips({ label, options, value, onChange }) {
  return (
    <View className="gap-1">
      <Label variant="label" tone="soft">
        {label}
      </Label>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map(([option, text = String(option)]) => (
          <Chip
            key={option}
            role="radio"
            label={text}
            chosen={option === value}
            aria-checked={option === value}
            className="max-w-full"
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}
