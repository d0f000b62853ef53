import { View } from "react-native";
import { TEAMS, squadOf } from "../../../../core/cricket/index.js";
import { Label, Row, SheetPage } from "../../../components/index.js";

/** Both sides, so that a player who is not on the field can be renamed too. */
export default function SquadsStep({ page, match, flow }) {
  const { setup, names } = match;
  return (
    <SheetPage {...page} title="Rename a player">
      {TEAMS.map((team) => (
        <View key={team} role="group" aria-label={setup.teams[team]} className="gap-2">
          <Label variant="heading">{setup.teams[team]}</Label>
          {squadOf(setup, team).map((id) => (
            <Row
              key={id}
              label={names[id]}
              icon="pencil"
              onPress={() => flow.push({ name: "rename", id })}
            />
          ))}
        </View>
      ))}
    </SheetPage>
  );
}
