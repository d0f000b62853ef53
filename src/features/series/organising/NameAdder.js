import { View } from "react-native";
import { gainedList } from "../../../../core/people/pastedList.js";
import { Button, SideBySide } from "../../../components/index.js";
import { Chip, ChipRow, Field } from "../../../components/forms/index.js";

const MOST_OFFERED = 12;

/**
 * Adds to a list of names, one at a time or from a paste.
 * - label, text, error, onType: its field
 * - offers: remembered names, each one tap
 * - onAdd(name), onPaste(text): the second opens the preview, with what was pasted if anything
 */
export default function NameAdder({ label, text, error, onType, offers = [], onAdd, onPaste }) {
  // The field has several lines only so that a paste keeps its own.
  function change(changed) {
    if (gainedList(text, changed)) onPaste(changed);
    else if (!changed.includes("\n")) onType(changed);
    else if (changed.trim()) onAdd(changed.replaceAll("\n", ""));
  }
  return (
    <View className="gap-2">
      <Field
        label={label}
        value={text}
        error={error}
        multiline
        numberOfLines={1}
        onChangeText={change}
      />
      {offers.length > 0 && (
        <ChipRow label="Remembered">
          {offers.slice(0, MOST_OFFERED).map((name) => (
            <Chip key={name} label={name} className="max-w-68" onPress={() => onAdd(name)} />
          ))}
        </ChipRow>
      )}
      <SideBySide>
        <Button
          label="Paste a list"
          variant="outline"
          className="grow"
          onPress={() => onPaste("")}
        />
        <Button
          label="Add"
          icon="add"
          variant="outline"
          className="grow"
          disabled={!text.trim()}
          onPress={() => onAdd(text)}
        />
      </SideBySide>
    </View>
  );
}
