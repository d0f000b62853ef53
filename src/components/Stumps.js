import { View } from "react-native";

const STUMP = "h-14 w-1.5 rounded-t-full bg-edge";
const BAIL = "h-1 w-4 rounded-full bg-edge";
const SEAM = { transform: [{ rotate: "45deg" }] };

/** Stumps and a ball, for an empty screen. The icon font has nothing of cricket. */
export default function Stumps() {
  return (
    <View testID="stumps" aria-hidden className="items-center">
      <View className="flex-row gap-0.5 pb-px">
        <View className={BAIL} />
        <View className={BAIL} />
      </View>
      <View className="flex-row gap-2.5">
        <View className={STUMP} />
        <View className={STUMP} />
        <View className={STUMP} />
      </View>
      <View
        className="absolute right-0 bottom-0.5 size-5 flex-row justify-center gap-0.5 overflow-hidden rounded-full bg-wicket"
        style={SEAM}
      >
        <View className="w-px bg-on-fill" />
        <View className="w-px bg-on-fill" />
      </View>
      <View className="h-0.5 w-24 rounded-full bg-edge" />
    </View>
  );
}
