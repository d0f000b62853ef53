import Button from "../Button.js";
import Label from "../Label.js";
import SheetPage from "../SheetPage.js";
import SideBySide from "../SideBySide.js";

/**
 * A sheet's page that asks first. Other props go to SheetPage, whose onClose also cancels.
 * - text: what will happen
 * - label, onConfirm: the button that goes ahead
 */
export default function Confirmation({ text, label, onConfirm, ...page }) {
  const footer = (
    <SideBySide>
      <Button label="Cancel" variant="outline" className="grow" onPress={page.onClose} />
      <Button label={label} variant="danger" className="grow" onPress={onConfirm} />
    </SideBySide>
  );
  return (
    <SheetPage {...page} isText footer={footer}>
      <Label>{text}</Label>
    </SheetPage>
  );
}
