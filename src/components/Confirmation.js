import { View } from "react-native";
import Button from "./Button.js";
import Label from "./Label.js";
import SheetPage from "./SheetPage.js";

/** A sheet's page that asks first. Props: text, label, onConfirm, and those of SheetPage. */
export default function Confirmation({ text, label, onConfirm, ...page }) {
  return (
    <SheetPage {...page}>
      <Label className="pb-2">{text}</Label>
      <View className="flex-row gap-2">
        <Button label="Cancel" variant="outline" className="flex-1" onPress={page.onClose} />
        <Button label={label} variant="danger" className="flex-1" onPress={onConfirm} />
      </View>
    </SheetPage>
  );
}
