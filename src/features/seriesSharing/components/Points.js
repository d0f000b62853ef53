import { View } from "react-native";
import { Icon, Label, Panel } from "../../../components/index.js";

/** A few things to know before going on. Props: points, each `[icon, text]` or false. */
export default function Points({ points }) {
  return (
    <Panel className="gap-3 p-4">
      {points.filter(Boolean).map(([icon, text]) => (
        <View key={text} className="flex-row gap-3">
          <Icon name={icon} tone="primary" />
          <Label className="flex-1">{text}</Label>
        </View>
      ))}
    </Panel>
  );
}
