import { View } from "react-native";
import { battersIn, positionOf } from "../../../../core/cricket/index.js";
import { Label, SheetPage } from "../../../components/index.js";
import ActionRow from "../components/ActionRow.js";

const WAYS = [
  { hurt: true, label: "Retired hurt", detail: "No wicket; may return" },
  { hurt: false, label: "Retired out", detail: "Counts as a wicket" },
];

export default function RetireStep({ page, match, flow }) {
  const batters = battersIn(positionOf(match).current);
  return (
    <SheetPage {...page} title="Retired">
      {(batters.length > 0 ? batters : [null]).map((player) => (
        <View key={player} role="group" aria-label={match.names[player]} className="gap-1">
          {player && <Label variant="heading">{match.names[player]}</Label>}
          <View className="flex-row gap-2">
            {WAYS.map(({ hurt, ...row }) => (
              <ActionRow
                key={row.label}
                match={match}
                flow={flow}
                action={{ type: "retire", player, hurt }}
                className="flex-1"
                {...row}
              />
            ))}
          </View>
        </View>
      ))}
    </SheetPage>
  );
}
