import { View } from "react-native";
import { LIMITS, otherTeam, teamOf } from "../../../../core/cricket/index.js";
import { identityText } from "../../../../core/people/index.js";
import { Field, IconButton, Label, useTextScale } from "../../../components/index.js";

const BUTTON_HEIGHT = 48;
const LABEL_HEIGHT = 20;

/**
 * One place on the Players screen: its name, with buttons to move or drop it.
 * - editor: from `useLineupEditor`
 * - place, index: `{ id, name, person }`, and how far down its side it is
 * - ref, onNext: its text input, and a call to move on. The last name has none
 */
export default function PlaceField({ editor, place, index, ref, onNext }) {
  const { id, name } = place;
  const team = teamOf(id);
  const { text = name, error } = editor.typing[id] ?? {};
  const note = !error && identityText(place, editor.companyOf(team, id));
  const mayLeave = editor.lineups[team].length > LIMITS.side.min;
  const hasRoomAcross = editor.lineups[otherTeam(team)].length < LIMITS.side.max;
  // The buttons share the label's line, so that the name has the whole width.
  const paddingTop = BUTTON_HEIGHT - 4 - LABEL_HEIGHT * useTextScale();

  return (
    <View className="gap-1" style={{ paddingTop }}>
      <Field
        ref={ref}
        label={`Player ${index + 1}`}
        value={text}
        error={error}
        // A one-line field would turn a pasted list's line ends into spaces.
        multiline
        rows={1}
        // Phones take the first of these, and browsers the second, to mean that Enter submits.
        submitBehavior={onNext ? "submit" : "blurAndSubmit"}
        blurOnSubmit
        returnKeyType={onNext ? "next" : "done"}
        onFocus={() => editor.focus(id)}
        onChangeText={(typed) => editor.type(id, typed)}
        onSubmitEditing={() => editor.submit(id) || onNext?.()}
      />
      <View className="absolute top-0 right-0 flex-row">
        <IconButton
          icon="arrow-up"
          tone="soft"
          label={`Move ${name} up`}
          disabled={index === 0}
          onPress={() => editor.moveUp(place)}
        />
        <IconButton
          icon="swap-horizontal"
          tone="soft"
          label={`Move ${name} to ${editor.teams[otherTeam(team)]}`}
          disabled={!mayLeave || !hasRoomAcross}
          onPress={() => editor.moveAcross(place)}
        />
        <IconButton
          icon="close"
          tone="soft"
          label={`Drop ${name}`}
          disabled={!mayLeave}
          onPress={() => editor.drop(place)}
        />
      </View>
      {note && (
        <Label variant="caption" tone="soft">
          {editor.active === id ? note : `${note}. Tap the name to change that.`}
        </Label>
      )}
    </View>
  );
}
