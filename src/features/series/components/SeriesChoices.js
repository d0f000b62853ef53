import { View } from "react-native";
import { Icon, Label, PANEL, Row, Tappable, useTextScale } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { LARGE_TEXT } from "../../../theme/text.js";
import { seriesSizeText } from "../../matches/index.js";
import { latestFirst } from "../order.js";

/** This device's series, and deleted ones that a backup holds. Props: list, states, deleted, onOpen(id). */
export default function SeriesChoices({ list, states, deleted, onOpen }) {
  const { plans } = useServices();
  const hasIcons = useTextScale() < LARGE_TEXT;
  const offered = deleted.flatMap((id) => states.get(id).rivals.slice(-1));
  return (
    <View className="gap-3">
      {latestFirst(list).map((series) => (
        <Tappable
          key={series.plan.id}
          testID="series-row"
          className={`flex-row items-center gap-3 px-4 py-3 ${PANEL}`}
          onPress={() => onOpen(series.plan.id)}
        >
          {hasIcons && (
            <View className="size-11 items-center justify-center rounded-full bg-tint">
              <Icon name="trophy-outline" tone="primary" />
            </View>
          )}
          <View className="flex-1">
            <Label variant="heading">{series.plan.name}</Label>
            <Label variant="caption" tone="soft">
              {seriesSizeText(series)}
            </Label>
          </View>
          {hasIcons && <Icon name="chevron-forward" tone="soft" />}
        </Tappable>
      ))}
      {offered.map((plan) => (
        <View key={plan.id} className={`gap-2 p-3 ${PANEL}`}>
          <Label>{`You deleted ${plan.name}. A backup has it.`}</Label>
          <Row label="Bring it back" onPress={() => plans.choose(plan.id, plan)} />
          <Row label="Leave it deleted" onPress={() => plans.choose(plan.id, null)} />
        </View>
      ))}
    </View>
  );
}
