import { View } from "react-native";
import { LIMITS, teamOf } from "../../../../core/cricket/index.js";
import { IconButton, Label } from "../../../components/index.js";
import { Field } from "../../../components/forms/index.js";

/**
 * One place in a side's list: its number and its name. The one in use can be moved up or dropped.
 * - editor: from `useLineupEditor`
 * - place, index, note: `{ id, name, person }`, how far down its side it is, and a line below it
 * - ref, onType, onNext: its text input, a call with its text, and one to move on if it is not last
 */
export default function PlaceField({ editor, place, index, note, ref, onType, onNext }) {
  const { id, name } = place;
  const { text = name, error } = editor.names.typingAt(id) ?? {};
  return (
    <View className="gap-1">
      <View className="flex-row items-start">
        <Label aria-hidden variant="key" tone="soft" className="w-7 pt-[15px]">
          {String(index + 1)}
        </Label>
        <Field
          ref={ref}
          label={`Player ${index + 1}`}
          hidesLabel
          className="flex-1"
          value={text}
          error={error}
          // A one-line field would turn a pasted list's line ends into spaces.
          multiline
          rows={1}
          // Phones take the first of these, and browsers the second, to mean that Enter submits.
          submitBehavior={onNext ? "submit" : "blurAndSubmit"}
          blurOnSubmit
          returnKeyType={onNext ? "next" : "done"}
          onFocus={() => editor.names.focus(id)}
          onChangeText={(typed) => onType(typed, text)}
          onSubmitEditing={() => onNext?.()}
        />
        {editor.names.active === id && (
          <View className="-mr-3 flex-row">
            <IconButton
              icon="arrow-up"
              tone="soft"
              label={`Move ${name} up`}
              disabled={index === 0}
              onPress={() => editor.moveUp(place)}
            />
            <IconButton
              icon="close"
              tone="soft"
              label={`Drop ${name}`}
              disabled={editor.lineups[teamOf(id)].length <= LIMITS.side.min}
              onPress={() => editor.drop(place)}
            />
          </View>
        )}
      </View>
      {note && !error && (
        <Label variant="caption" tone="soft" className="pl-7">
          {note}
        </Label>
      )}
    </View>
  );
}
