import { memo } from "react";
import { Platform, Text } from "react-native";
import {
  LONG_WORD,
  LONG_WORD_GROWTH,
  LONG_WORD_SIZES,
  MOST_TEXT_GROWTH,
  TEXT_GROWTH,
  TEXT_STYLES,
  TEXT_TONES,
} from "../theme/text.js";
import { isolateRtl } from "../../core/text/bidi.js";

// Arabic and the Indic scripts. A phone clips their letters to a line height set for Latin ones.
const TALL_LETTERS = /[\u0600-\u0dff]/;
const NATURAL_LINE = { lineHeight: undefined };
const GROWS_LESS = Platform.select({ web: LONG_WORD_SIZES });

/**
 * All text. Other props go to Text.
 * - variant: its font and size, a key of TEXT_STYLES
 * - tone: its colour, a key of TEXT_TONES
 */
function Label({ variant = "body", tone = "ink", className = "", style, children, ...props }) {
  const isText = typeof children === "string";
  const hasLongWord = isText && LONG_WORD.test(children);
  const fitted = hasLongWord ? [style, GROWS_LESS] : style;
  return (
    <Text
      className={`${TEXT_STYLES[variant]} ${TEXT_TONES[tone]} ${className}`}
      maxFontSizeMultiplier={
        TEXT_GROWTH[variant] ?? (hasLongWord ? LONG_WORD_GROWTH : MOST_TEXT_GROWTH)
      }
      style={isText && TALL_LETTERS.test(children) ? [fitted, NATURAL_LINE] : fitted}
      {...props}
    >
      {isText ? isolateRtl(children) : children}
    </Text>
  );
}

export default memo(Label);
