import { ScrollView, View } from "react-native";
import { DISMISSALS, fieldersFor, positionOf, undoTarget } from "../../../../core/cricket/index.js";
import { Label, Tappable } from "../../../components/index.js";

const MOST_IN_ONE_ROW = 4;

export const fielderLabel = (match, id) => match.players[id]?.name ?? "Substitute";

/** Offers to name the fielder of the wicket that has just fallen. Props: match, flow. */
export default function FielderChips({ match, flow }) {
  const ball = positionOf(match).deliveries.at(-1);
  const ids = fieldersFor(match, ball);
  if (!ids || undoTarget(match) !== match.entries[ball.index]) return null;
  const rows =
    ids.length > MOST_IN_ONE_ROW
      ? [0, 1].map((row) => ids.filter((_id, at) => at % 2 === row))
      : [ids];

  function chip(id) {
    const chosen = id === ball.fielder;
    return (
      <Tappable
        key={id}
        role="radio"
        label={`Fielder: ${fielderLabel(match, id)}`}
        aria-checked={chosen}
        onPress={() =>
          flow.apply({ type: "fielder", number: ball.number, fielder: chosen ? null : id })
        }
        className={`min-h-11 min-w-12 items-center justify-center rounded-full border px-3 ${chosen ? "border-primary bg-primary" : "border-edge"}`}
      >
        <Label variant="small" tone={chosen ? "onPrimary" : "ink"}>
          {fielderLabel(match, id)}
        </Label>
      </Tappable>
    );
  }
  return (
    <View role="radiogroup" aria-label="Fielder" className="gap-1 pb-1">
      <Label
        variant="small"
        tone="soft"
      >{`${match.players[ball.out].name} ${DISMISSALS[ball.dismissal].name.toLowerCase()} by (you can skip this)`}</Label>
      <ScrollView horizontal className="-mx-4" contentContainerClassName="px-4">
        <View className="gap-1">
          {rows.map((row) => (
            <View key={row[0]} className="flex-row gap-1">
              {row.map(chip)}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
