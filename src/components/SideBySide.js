import { Children } from "react";
import { View } from "react-native";
import { LARGE_TEXT } from "../theme/text.js";
import { useTextScale } from "./useTextScale";

/**
 * Gives its children equal widths in a row, or stacks them when large text would break their words.
 * A child with `grow` fills the row's height. Props: those of View.
 */
export default function SideBySide({ className = "gap-2", children, ...props }) {
  const stacked = useTextScale() >= LARGE_TEXT;
  return (
    <View className={`${stacked ? "" : "flex-row"} ${className}`} {...props}>
      {Children.map(
        children,
        (child) => child && <View className={stacked ? "" : "flex-1"}>{child}</View>
      )}
    </View>
  );
}
