import { useEffect, useState } from "react";
import { View } from "react-native";
import { LIMITS, TEAMS, countText, limitText, teamOf } from "../../../../core/cricket/index.js";
import {
  Button,
  Chip,
  Label,
  Notice,
  Row,
  Screen,
  ScrollBody,
  useTextScale,
} from "../../../components/index.js";
import { LARGE_TEXT } from "../../../theme/text.js";
import { PersonChoices } from "../../people/index.js";
import { useLineupEditor } from "../hooks/useLineupEditor.js";
import PasteSheet from "./PasteSheet.js";
import PlaceField from "./PlaceField.js";

const FULL = { message: limitText(LIMITS.side) };

/**
 * The whole screen of both sides' names. Other props go to Screen, and children above the form.
 * Props: match, saved, onContinue.
 */
export default function LineupForm({ match, saved, onContinue, children, ...screen }) {
  const editor = useLineupEditor(saved, match);
  const [inputs] = useState(() => new Map());
  const { lineups, teams, typing, done } = editor;
  const places = TEAMS.flatMap((team) => lineups[team]);
  const wrong = places.find(({ id }) => typing[id]?.error);
  const active = places.find(({ id }) => id === editor.active);
  const placeText = (place) =>
    `Player ${lineups[teamOf(place.id)].indexOf(place) + 1} of ${teams[teamOf(place.id)]}`;

  // A browser lets a growing footer, or a new line above, push the field out of sight.
  useEffect(() => {
    inputs.get(editor.active)?.parentElement?.scrollIntoView?.({ block: "nearest" });
  }, [inputs, editor.active, typing, match]);

  function moveOnFrom(place) {
    const next = places[places.indexOf(place) + 1];
    return next && (() => inputs.get(next.id).focus());
  }

  /** They go in the footer, since below the field they would be under the keyboard. */
  function suggestionsFor(place) {
    const { id } = place;
    const { text = place.name, error, held } = typing[id] ?? {};
    function choose(player) {
      editor.choose(id, player);
      moveOnFrom(place)?.();
    }
    return (
      <PersonChoices
        key={id}
        text={text}
        company={editor.companyOf(teamOf(id), id)}
        meant={error ? null : place}
        held={held}
        onChoose={choose}
      />
    );
  }

  function placeField(place, index) {
    return (
      <PlaceField
        key={place.id}
        ref={(input) => void inputs.set(place.id, input)}
        editor={editor}
        place={place}
        index={index}
        onNext={moveOnFrom(place)}
      />
    );
  }

  // Under large text, suggestions and a notice together would hide the field.
  const isLarge = useTextScale() >= LARGE_TEXT;
  const suggests = active && !(isLarge && wrong && wrong !== active);
  const notifies = !(isLarge && suggests);
  const footer = (
    <>
      {suggests && suggestionsFor(active)}
      {notifies && wrong && <Notice text={`Correct the name of ${placeText(wrong)}.`} />}
      {notifies && done && !wrong && (
        <View className={isLarge ? "gap-2" : "flex-row items-center gap-2"}>
          <Notice tint="good" text={done.text} className={isLarge ? "" : "flex-1"} />
          <Button label="Undo" variant="outline" onPress={editor.undo} />
        </View>
      )}
      <Button label="Continue" disabled={Boolean(wrong)} onPress={onContinue} />
    </>
  );
  return (
    <Screen {...screen} sheet={editor.pasting && <PasteSheet editor={editor} />}>
      {children}
      <ScrollBody footer={footer}>
        <Label variant="caption" tone="soft" className="-my-2">
          You can also name them as they play.
        </Label>
        {TEAMS.map((team) => (
          <View key={team} role="group" aria-label={teams[team]} className="pb-2">
            <View className="flex-row flex-wrap items-center justify-between gap-2">
              <View className="max-w-full">
                <Label role="heading" aria-level={2} variant="heading">
                  {teams[team]}
                </Label>
                <Label variant="caption" tone="soft">
                  {countText(lineups[team].length, "player")}
                </Label>
              </View>
              <Chip
                label="Paste a list"
                onPress={() => editor.setPasting({ team, from: 0, text: "" })}
              />
            </View>
            {lineups[team].map(placeField)}
            <Row
              label="Add a player"
              icon="person-add-outline"
              className="mt-4"
              refusal={lineups[team].length < LIMITS.side.max ? null : FULL}
              onPress={() => editor.add(team)}
            />
          </View>
        ))}
      </ScrollBody>
    </Screen>
  );
}
