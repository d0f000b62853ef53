import { ScrollView, View } from "react-native";
import IconButton from "./IconButton.js";
import Label from "./Label.js";
import Notice from "./Notice.js";
import { useShieldOnChange } from "./TapShield.js";

/** What a sheet shows. Props: title, subtitle, error, footer, onBack, onClose. */
export default function SheetPage({ title, subtitle, error, footer, onBack, onClose, children }) {
  useShieldOnChange(title);
  return (
    <>
      <View className={`flex-row items-center pr-1 pb-2 ${onBack ? "pl-1" : "pl-4"}`}>
        {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
        <View className="flex-1">
          <Label id="sheet-title" role="heading" variant="title" numberOfLines={2}>
            {title}
          </Label>
          {subtitle && (
            <Label variant="caption" tone="soft">
              {subtitle}
            </Label>
          )}
        </View>
        <IconButton icon="close" label="Close" tone="soft" onPress={onClose} />
      </View>
      {error && <Notice text={error} className="mx-4 mb-2" />}
      <ScrollView
        style={{ flexGrow: 0 }}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pb-4"
      >
        {children}
      </ScrollView>
      {footer && <View className="gap-2 border-t border-line px-4 py-3">{footer}</View>}
    </>
  );
}
