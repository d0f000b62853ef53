import { View } from "react-native";
import { CALL_NAMES, DISMISSALS, RETIREMENTS, battersIn } from "../../../../core/cricket/index.js";
import { Label, SheetPage } from "../../../components/index.js";
import ActionRow from "../components/ActionRow.js";

/** Who retires, and how. `delivery` is the wide or no-ball whose sheet led here. */
export default function RetireStep({ page, match, names, flow, moment, delivery }) {
  const { innings } = moment;
  const subtitle = delivery
    ? `The ${CALL_NAMES[delivery.call].toLowerCase()} counts too`
    : "This is not a ball";
  return (
    <SheetPage {...page} title="Retired" subtitle={subtitle}>
      {(innings.named ? battersIn(innings) : [null]).map((player) => (
        <View key={player} role="group" aria-label={names[player]} className="gap-1">
          {player && <Label variant="heading">{names[player]}</Label>}
          {RETIREMENTS.map((dismissal) => (
            <ActionRow
              key={dismissal}
              match={match}
              flow={flow}
              action={moment.eventAction({ type: "retire", player, dismissal, delivery })}
              label={DISMISSALS[dismissal].name}
              detail={
                DISMISSALS[dismissal].wicket ? "Counts as a wicket" : "Not a wicket. Can bat again"
              }
            />
          ))}
        </View>
      ))}
      {innings.named && battersIn(innings).length === 0 && (
        <Label tone="soft">Nobody is batting.</Label>
      )}
    </SheetPage>
  );
}
