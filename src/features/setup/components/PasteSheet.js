import { countText } from "../../../../core/cricket/index.js";
import { Button, Field, Label, Sheet, SheetPage } from "../../../components/index.js";

/** Takes a list of names and shows how it was read. Props: editor, from `useLineupEditor`. */
export default function PasteSheet({ editor }) {
  const { pasting } = editor;
  const { names, aside, error } = editor.readList(pasting);
  const close = () => editor.setPasting(null);
  return (
    <Sheet onDismiss={close}>
      <SheetPage
        title="Paste a list"
        subtitle={editor.teams[pasting.team]}
        onClose={close}
        footer={
          <Button
            label="Use these names"
            disabled={Boolean(error)}
            onPress={() => editor.fill(pasting)}
          />
        }
      >
        <Field
          label="Names"
          value={pasting.text}
          error={pasting.text ? error : undefined}
          multiline
          style={{ height: 144 }}
          textAlignVertical="top"
          autoFocus
          selectTextOnFocus={false}
          onChangeText={(text) => editor.setPasting({ ...pasting, text })}
        />
        <Label variant="caption" tone="soft">
          {names
            ? `${countText(names.length, "name")}: ${names.join(", ")}.${aside}`
            : "One a line, or with commas. Numbers and bullets are left out."}
        </Label>
      </SheetPage>
    </Sheet>
  );
}
