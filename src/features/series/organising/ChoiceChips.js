import { View } from "react-native";
import { Label } from "../../../components/index.js";
import { RadioChips } from "../../../components/forms/index.js";

/** One choice of many. Props: label, options (a list of `[value, text]`), value, onChange. */
export default function ChoiceChips({ label, options, value, onChange }) {
  return (
    <View className="gap-1">
      <Label variant="label" tone="soft">
        {label}
      </Label>
      <RadioChips
        label={label}
        options={options}
        value={value}
        onChange={onChange}
        chipClassName="max-w-full"
      />
    </View>
  );
}
