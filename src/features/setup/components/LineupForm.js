import { useState } from "react";
import { View } from "react-native";
import { TEAMS, serialOf, readName, teamOf } from "../../../../core/cricket/index.js";
import { Button, Field, ScrollBody, Label, Notice } from "../../../components/index.js";

const labelOf = (id) => `Player ${serialOf(id)}`;

/** Both sides' names. Props: match, onRename(id, name) as each is typed, onContinue. */
export default function LineupForm({ match, onRename, onContinue }) {
  const [typed, setTyped] = useState({});
  const wrong = Object.keys(typed).find((id) => readName(typed[id]).error);

  function type(id, text) {
    setTyped({ ...typed, [id]: text });
    const { value } = readName(text);
    if (value) onRename(id, value);
  }

  const footer = (
    <>
      {wrong && (
        <Notice
          text={`Mend the name of ${labelOf(wrong)} of ${match.setup.teams[teamOf(wrong)]}.`}
        />
      )}
      <Button label="Continue" disabled={Boolean(wrong)} onPress={onContinue} />
    </>
  );
  return (
    <ScrollBody footer={footer}>
      {TEAMS.map((team) => (
        <View key={team} role="group" aria-label={match.setup.teams[team]} className="gap-2">
          <Label role="heading" aria-level={2} variant="heading">
            {match.setup.teams[team]}
          </Label>
          <View className="flex-row flex-wrap justify-between gap-y-2">
            {match.setup.sides[team].map((id) => (
              <Field
                key={id}
                label={labelOf(id)}
                className="w-[48.5%]"
                value={typed[id] ?? match.players[id].name}
                error={id in typed ? readName(typed[id]).error : undefined}
                onChangeText={(text) => type(id, text)}
              />
            ))}
          </View>
        </View>
      ))}
    </ScrollBody>
  );
}
