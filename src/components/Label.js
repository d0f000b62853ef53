import { Text } from "react-native";
import { MOST_TEXT_GROWTH, TEXT_GROWTH, TEXT_STYLES, TEXT_TONES } from "../theme/text.js";
import { isolateRtl } from "../utils/bidi.js";

/** All text. Props: variant and tone, from src/theme/text.js, and those of Text. */
export default function Label({
  variant = "body",
  tone = "ink",
  className = "",
  children,
  ...props
}) {
  return (
    <Text
      className={`${TEXT_STYLES[variant]} ${TEXT_TONES[tone]} ${className}`}
      maxFontSizeMultiplier={TEXT_GROWTH[variant] ?? MOST_TEXT_GROWTH}
      {...props}
    >
      {typeof children === "string" ? isolateRtl(children) : children}
    </Text>
  );
}
