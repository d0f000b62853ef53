import { View } from "react-native";
import { championsText } from "../../../../core/series/wording.js";
import { Icon, Label, useTextScale } from "../../../components/index.js";
import { LARGE_TEXT } from "../../../theme/text.js";

/** Heads a series that has been won. Props: standings. */
export default function Champions({ standings }) {
  const hasIcon = useTextScale() < LARGE_TEXT;
  const text = championsText(standings);
  if (!text) return null;
  return (
    <View className="flex-row items-center gap-3 rounded-2xl bg-band px-4 py-3">
      {hasIcon && (
        <View className="size-11 items-center justify-center rounded-full bg-wide">
          <Icon name="trophy" size={24} tone="onWide" />
        </View>
      )}
      <Label variant="heading" tone="onFill" className="min-w-0 flex-1">
        {text}
      </Label>
    </View>
  );
}
