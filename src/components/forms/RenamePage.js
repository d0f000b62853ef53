import { useState } from "react";
import Button from "../Button.js";
import Field from "./Field.js";
import SheetPage from "../SheetPage.js";

/**
 * A sheet's page that asks for one new name. Other props go to SheetPage.
 * - name: the present one
 * - read(text): gives `{ value }`, or the `{ error }` to show
 * - onSave(value)
 */
export default function RenamePage({ name, read, onSave, ...page }) {
  const [text, setText] = useState(name);
  const { value, error } = read(text);
  const save = () => !error && onSave(value);
  return (
    <SheetPage {...page} footer={<Button label="Save" disabled={Boolean(error)} onPress={save} />}>
      <Field
        label="Name"
        value={text}
        error={error}
        autoFocus
        onChangeText={setText}
        onSubmitEditing={save}
      />
    </SheetPage>
  );
}
