import Ionicons from "@expo/vector-icons/Ionicons";
import { Text, View } from "react-native";
import { TEXT_TONES } from "../theme/text.js";

// Not a class, whose `rotate` property the oldest browsers lack.
const SEAM = { transform: [{ rotate: "-45deg" }] };

function Glyph({ name, size, tone }) {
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

/**
 * An Ionicon drawn as text, so that it takes its colour from the palette.
 * - name: written whole somewhere in the source, since the web build keeps only the icons it finds.
 *   Or "cricket-ball", which the font lacks
 * - size: in pixels
 * - tone: a key of TEXT_TONES
 */
export default function Icon({ name, size = 22, tone = "ink" }) {
  if (name !== "cricket-ball") return <Glyph name={name} size={size} tone={tone} />;
  return (
    <View>
      <Glyph name="ellipse-outline" size={size} tone={tone} />
      <View className="absolute inset-0 items-center justify-center" style={SEAM}>
        <Glyph name="reorder-two-outline" size={size} tone={tone} />
      </View>
    </View>
  );
}
