import { View } from "react-native";
import { Icon, Label } from "../../../components/index.js";

export default function FreeHitBanner() {
  return (
    <View className="min-h-8 flex-row items-center justify-center gap-2 rounded-xl bg-noball">
      <Icon name="flash" size={18} tone="onFill" />
      <Label variant="heading" tone="onFill">
        FREE HIT
      </Label>
    </View>
  );
}
