import { View } from "react-native";
import { scheduleOf } from "../../../../core/series/schedule.js";
import { needsFixtures } from "../../../../core/series/standings.js";
import { Button, Placeholder } from "../../../components/index.js";
import Champions from "./Champions.js";
import { ScheduleList } from "./Schedule.js";

/** What is in play, what is next and the results. Props: those of SeriesTabs. */
export default function MatchesTab({ standings, actions, notices }) {
  const { plan, champions } = standings;
  const startsFreely = actions.startNew && !needsFixtures(plan);
  const header = (
    <View className="gap-3">
      {notices}
      <Champions standings={standings} />
      {startsFreely && (
        <Button
          label={plan.sidesChange ? "Next match" : "New match"}
          icon="play"
          variant={champions.length > 0 || plan.fixtures.length > 0 ? "outline" : "primary"}
          onPress={actions.startNew}
        />
      )}
    </View>
  );
  const footer =
    actions.startExtra && !startsFreely ? (
      <Button label="Extra match" icon="add" variant="outline" onPress={actions.startExtra} />
    ) : null;
  return (
    <ScheduleList
      sections={scheduleOf(standings)}
      actions={actions}
      header={header}
      footer={footer}
      empty={<Placeholder title="No matches yet" />}
    />
  );
}
