import { View } from "react-native";
import { teamsIn } from "../../../../core/series/teams.js";
import {
  Button,
  Icon,
  Label,
  Tappable,
  raiseTapShield,
  useTextScale,
} from "../../../components/index.js";
import { LARGE_TEXT } from "../../../theme/text.js";
import { seriesSizeText } from "../text.js";
import { SeriesTeams } from "./TeamScores.js";

/** Heads a series' matches. Props: series, `{ plan, digests }`, and onPress. */
export function SeriesHeading({ series, onPress }) {
  const hasIcons = useTextScale() < LARGE_TEXT;
  return (
    <Tappable
      testID="series-row"
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-2xl bg-band px-4 py-2.5"
    >
      {hasIcons && <Icon name="trophy-outline" tone="onFill" />}
      <View className="flex-1">
        <Label variant="heading" tone="onFill">
          {series.plan.name}
        </Label>
        <Label variant="caption" tone="onFill">
          {seriesSizeText(series)}
        </Label>
      </View>
      {hasIcons && <Icon name="chevron-forward" tone="onFill" />}
    </Tappable>
  );
}

/** Ties its children to the heading above, by a line that runs on across the list's gap. */
export const InSeries = ({ series: { plan, digests }, children }) => (
  <View className="-mt-3 ml-2 border-l-2 border-primary pt-3 pl-2">
    <SeriesTeams value={teamsIn(plan, digests).named}>{children}</SeriesTeams>
  </View>
);

/** Props: count, of the matches not yet shown, and onPress. */
export function EarlierMatches({ count, onPress }) {
  function show() {
    // A match takes this button's place.
    raiseTapShield();
    onPress();
  }
  return <Button label={`Show ${count} more`} variant="outline" onPress={show} />;
}
