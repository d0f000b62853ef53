import { View } from "react-native";
import IconButton from "./IconButton.js";
import Label from "./Label.js";

/** Props: title, subtitle (text or an element), onBack, actions (icon buttons on the right). */
export default function TopBar({ title, subtitle, onBack, actions }) {
  return (
    <View className={`min-h-13 flex-row items-center pr-1 ${onBack ? "pl-1" : "pl-4"}`}>
      {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
      <View className="flex-1">
        <Label role="heading" variant="title" numberOfLines={1}>
          {title}
        </Label>
        {typeof subtitle === "string" ? (
          <Label variant="caption" tone="soft" numberOfLines={1}>
            {subtitle}
          </Label>
        ) : (
          subtitle
        )}
      </View>
      {actions}
    </View>
  );
}
