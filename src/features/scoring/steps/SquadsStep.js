import { View } from "react-native";
import { TEAMS, countText, positionOf, refusalOf } from "../../../../core/cricket/index.js";
import { IconButton, Label, Row, SheetPage } from "../../../components/index.js";
import AddPlayerRow from "../components/AddPlayerRow.js";

const dropping = (player) => ({ type: "dropPlayer", player });

/** Both sides, to rename, add or drop a player. Quick mode only counts them. */
export default function SquadsStep({ page, match, names, flow }) {
  const { teams, mode } = match.setup;
  const { sides } = positionOf(match);
  const playerRow = (id) => (
    <View key={id} className="flex-row items-center">
      <Row
        label={names[id]}
        icon="pencil"
        className="flex-1"
        onPress={() => flow.push({ name: "rename", id })}
      />
      {!refusalOf(match, dropping(id)) && (
        <IconButton
          icon="person-remove-outline"
          tone="danger"
          label={`Drop ${names[id]}`}
          onPress={() => flow.apply(dropping(id))}
        />
      )}
    </View>
  );
  const dropRow = (id) => (
    <Row
      label="Drop a player"
      icon="person-remove-outline"
      refusal={refusalOf(match, dropping(id))}
      onPress={() => flow.apply(dropping(id))}
    />
  );
  return (
    <SheetPage {...page} title="Players">
      {TEAMS.map((team) => (
        <View key={team} role="group" aria-label={teams[team]} className="gap-2 pb-2">
          <Label variant="heading">{`${teams[team]} · ${countText(sides[team].length, "player")}`}</Label>
          <AddPlayerRow match={match} flow={flow} team={team} />
          {mode === "quick" ? dropRow(sides[team].at(-1)) : sides[team].map(playerRow)}
        </View>
      ))}
    </SheetPage>
  );
}
