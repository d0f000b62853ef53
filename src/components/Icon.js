import Ionicons from "@expo/vector-icons/Ionicons";
import { Text } from "react-native";
import { TEXT_TONES } from "../theme/text.js";

/**
 * An Ionicon drawn as text, so that it takes its colour from the palette.
 * - name: written whole somewhere in the source, since the web build keeps only the icons it finds
 * - size: in pixels
 * - tone: a key of TEXT_TONES
 */
export default function Icon({ name, size = 22, tone = "ink" }) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      className={`font-icons select-none ${TEXT_TONES[tone]}`}
      style={{ fontSize: size }}
    >
      {String.fromCodePoint(Ionicons.glyphMap[name])}
    </Text>
  );
}
