import { Text } from "react-native";
import { MOST_TEXT_GROWTH, TEXT_GROWTH, TEXT_STYLES, TEXT_TONES } from "../theme/text.js";
import { isolateRtl } from "../../core/text/bidi.js";

// Arabic and the Indic scripts. A phone clips their letters to a line height set for Latin ones.
const TALL_LETTERS = /[\u0600-\u0dff]/;
const NATURAL_LINE = { lineHeight: undefined };

/**
 * All text. Other props go to Text.
 * - variant: its font and size, a key of TEXT_STYLES
 * - tone: its colour, a key of TEXT_TONES
 */
export default function Label({
  variant = "body",
  tone = "ink",
  className = "",
  style,
  children,
  ...props
}) {
  const isText = typeof children === "string";
  return (
    <Text
      className={`${TEXT_STYLES[variant]} ${TEXT_TONES[tone]} ${className}`}
      maxFontSizeMultiplier={TEXT_GROWTH[variant] ?? MOST_TEXT_GROWTH}
      style={isText && TALL_LETTERS.test(children) ? [style, NATURAL_LINE] : style}
      {...props}
    >
      {isText ? isolateRtl(children) : children}
    </Text>
  );
}
