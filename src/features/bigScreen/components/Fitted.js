import { View } from "react-native";

/**
 * Draws a design of at `least` some size, scaled to fill a box of any shape.
 * - box, least: each `{ width, height }`
 * - children(size): gets the design's own size, which is at least that
 */
export default function Fitted({ box, least, className = "", children }) {
  const scale = Math.min(box.width / least.width, box.height / least.height);
  if (!(scale > 0)) return null;
  const size = { width: box.width / scale, height: box.height / scale };
  return (
    <View className="overflow-hidden" style={box}>
      <View
        className={`absolute ${className}`}
        style={{ ...size, transformOrigin: "0 0", transform: [{ scale }] }}
      >
        {children(size)}
      </View>
    </View>
  );
}
