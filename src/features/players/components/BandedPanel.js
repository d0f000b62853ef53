import { View } from "react-native";
import { Label, Panel } from "../../../components/index.js";

/** A card under a coloured heading. Props: title. */
export default function BandedPanel({ title, children }) {
  return (
    <Panel role="group" aria-label={title} className="overflow-hidden">
      <View className="bg-band px-3 py-2">
        <Label role="heading" aria-level={2} variant="label" tone="onFill">
          {title}
        </Label>
      </View>
      {children}
    </Panel>
  );
}
