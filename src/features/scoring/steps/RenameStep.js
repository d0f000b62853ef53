import { useState } from "react";
import { readName } from "../../../../core/cricket/index.js";
import { Button, Field, SheetPage } from "../../../components/index.js";

/** Returns to the list that it came from, unless it `closes` the sheet. */
export default function RenameStep({ page, match, flow, id, closes = false }) {
  const [text, setText] = useState(match.names[id]);
  const { value, error } = readName(text);
  function save() {
    if (error) return;
    flow.rename(id, value);
    if (closes) flow.close();
    else flow.back();
  }
  return (
    <SheetPage {...page} title="Rename">
      <Field
        label="Name"
        value={text}
        error={error}
        autoFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={save}
      />
      <Button label="Save" disabled={Boolean(error)} onPress={save} />
    </SheetPage>
  );
}
