import { useWindowDimensions, View } from "react-native";
import { LARGE_TEXT } from "../theme/text.js";
import IconButton from "./IconButton.js";
import Label from "./Label.js";
import { useTextScale } from "./useTextScale";

const USUAL_WIDTH = 360;

/**
 * A screen's header. Its words wrap and are never cut.
 * - title: keeps its size under large text, as in a phone's own bars
 * - subtitle: text or an element under the title; large text gives it the whole width
 * - onBack: shows the back arrow
 * - actions: icon buttons on the right
 */
export default function TopBar({ title, subtitle, onBack, actions }) {
  const narrow = useWindowDimensions().width < USUAL_WIDTH;
  const large = useTextScale() >= LARGE_TEXT;
  const caption =
    typeof subtitle === "string" ? (
      <Label variant="caption" tone="soft">
        {subtitle}
      </Label>
    ) : (
      subtitle
    );
  return (
    <View>
      <View className={`min-h-13 flex-row items-center pr-1 ${onBack ? "pl-1" : "pl-4"}`}>
        {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
        <View className="flex-1 py-1">
          <Label role="heading" variant={narrow && !large ? "narrowBar" : "bar"}>
            {title}
          </Label>
          {!large && caption}
        </View>
        {actions}
      </View>
      {large && <View className="px-4">{caption}</View>}
    </View>
  );
}
