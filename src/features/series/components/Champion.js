import { View } from "react-native";
import { Icon, Label, useTextScale } from "../../../components/index.js";
import { LARGE_TEXT } from "../../../theme/text.js";
import { championText } from "../text.js";

/** Heads a series whose Final is won. Props: team. */
export default function Champion({ team }) {
  const hasIcon = useTextScale() < LARGE_TEXT;
  return (
    <View className="flex-row items-center gap-3 rounded-2xl bg-band px-4 py-3">
      {hasIcon && <Icon name="trophy" size={26} tone="onFill" />}
      <Label variant="heading" tone="onFill" className="min-w-0 flex-1">
        {championText(team)}
      </Label>
    </View>
  );
}
