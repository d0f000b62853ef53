import { View } from "react-native";
import { Icon, Label } from "../../../components/index.js";

/** Props: small, to fit in a line of text. */
export default function FreeHitBanner({ small = false }) {
  return (
    <View
      className={`flex-row items-center justify-center gap-1 rounded-xl bg-noball px-2 ${small ? "" : "min-h-8"}`}
    >
      <Icon name="flash" size={small ? 12 : 18} tone="onFill" />
      <Label variant={small ? "key" : "heading"} tone="onFill">
        FREE HIT
      </Label>
    </View>
  );
}
