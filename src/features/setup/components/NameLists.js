import { useEffect, useState } from "react";
import { View } from "react-native";
import {
  LIMITS,
  TEAMS,
  countText,
  isNamed,
  limitText,
  teamOf,
} from "../../../../core/cricket/index.js";
import {
  SOMEONE_NEW,
  gainedList,
  placesIn,
  playsElsewhere,
} from "../../../../core/people/index.js";
import { Button, Label, Notice, Row, ScrollBody, useTextScale } from "../../../components/index.js";
import { Chip } from "../../../components/forms/index.js";
import { LARGE_TEXT } from "../../../theme/text.js";
import { PersonChoices, placeNote } from "../../people/index.js";
import PlaceField from "./PlaceField.js";

const FULL = { message: limitText(LIMITS.side) };

/**
 * Both sides as lists to type in.
 * - context, playerFor, editor: from `useWhoIsWho` and `useLineupEditor`
 * - wrong: the first place whose text is refused
 * - lead, buttons, onPaste: to go above the lists, for the footer, and a call with `{ team, from, text }`
 */
export default function NameLists({ context, playerFor, editor, wrong, lead, buttons, onPaste }) {
  const [inputs] = useState(() => new Map());
  const { lineups, teams } = context;
  const { names, done } = editor;
  const places = placesIn(lineups);
  const active = places.find(({ id }) => id === names.active);
  const indexOf = (place) => lineups[teamOf(place.id)].indexOf(place);

  // A browser lets a growing footer, or a new line above, push the field out of sight.
  useEffect(() => {
    inputs.get(names.active)?.parentElement?.scrollIntoView?.({ block: "nearest" });
  }, [inputs, names]);

  function moveOnFrom(place) {
    const next = places[places.indexOf(place) + 1];
    return next && (() => inputs.get(next.id).focus());
  }

  /** They go in the footer, since below the field they would be under the keyboard. */
  function suggestionsFor(place) {
    const { id, name, person } = place;
    const { text = name, error, held } = names.typingAt(id) ?? {};
    function choose(player) {
      names.choose(id, player);
      moveOnFrom(place)?.();
    }
    const respelt = !error &&
      held &&
      held.person !== person &&
      playsElsewhere(context, { ...held, id }) && {
        label: `Same person as ${held.name}`,
        onPress: () => choose({ name, person: held.person }),
      };
    const another = playsElsewhere(context, place) && {
      label: `Another ${name}`,
      onPress: () => choose(playerFor(id, name, SOMEONE_NEW)),
    };
    return (
      <PersonChoices
        key={id}
        context={context}
        id={id}
        text={text}
        person={error ? null : person}
        more={[respelt, !error && another]}
        onChoose={choose}
      />
    );
  }

  function placeField(place, index) {
    function type(text, shown) {
      if (!gainedList(shown, text)) return names.type(place.id, text);
      // Pasted after "Player 3", and not over it.
      const isAfterNumber = !isNamed(place) && text.startsWith(shown);
      onPaste({
        team: teamOf(place.id),
        from: index,
        text: text.slice(isAfterNumber ? shown.length : 0),
      });
    }
    return (
      <PlaceField
        key={place.id}
        ref={(input) => void inputs.set(place.id, input)}
        editor={editor}
        place={place}
        index={index}
        note={placeNote(context, place)}
        onType={type}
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
      {notifies && wrong && (
        <Notice
          text={`Correct the name of Player ${indexOf(wrong) + 1} of ${teams[teamOf(wrong.id)]}.`}
        />
      )}
      {notifies && done && !wrong && (
        <View className={isLarge ? "gap-2" : "flex-row items-center gap-2"}>
          <Notice tint="good" text={done} className={isLarge ? "" : "flex-1"} />
          <Button label="Undo" variant="outline" onPress={editor.undo} />
        </View>
      )}
      {buttons}
    </>
  );
  return (
    <ScrollBody footer={footer}>
      {lead}
      {TEAMS.map((team) => (
        <View key={team} role="group" aria-label={teams[team]} className="gap-2 pb-2">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <View className="max-w-full">
              <Label role="heading" aria-level={2} variant="heading">
                {teams[team]}
              </Label>
              <Label variant="caption" tone="soft">
                {countText(lineups[team].length, "player")}
              </Label>
            </View>
            <Chip label="Paste a list" onPress={() => onPaste({ team, from: 0, text: "" })} />
          </View>
          {lineups[team].map(placeField)}
          <Row
            label="Add a player"
            icon="person-add-outline"
            refusal={lineups[team].length < LIMITS.side.max ? null : FULL}
            onPress={() => editor.add(team)}
          />
        </View>
      ))}
    </ScrollBody>
  );
}
