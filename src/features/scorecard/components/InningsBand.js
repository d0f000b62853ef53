import { View } from "react-native";
import { Label } from "../../../components/index.js";
import { scoreLine } from "../../../../core/cricket/index.js";

/** An innings' heading. Props: title, innings. */
export default function InningsBand({ title, innings, className = "" }) {
  return (
    <View className={`flex-row items-center gap-3 bg-band px-3 py-2.5 ${className}`}>
      <Label role="heading" aria-level={2} variant="label" tone="onFill" className="min-w-0 flex-1">
        {title}
      </Label>
      <Label variant="heading" tone="onFill" className="shrink-0">
        {scoreLine(innings)}
      </Label>
    </View>
  );
}
