import { stateOf } from "../../../core/cricket/index.js";
import { Placeholder, Screen } from "../../components/index.js";
import { SaveNotices } from "../../features/matches/index.js";
import { MatchForm, useSetupChanges } from "../../features/setup/index.js";

const TITLE = "Match setup";

/** New Match's form again, for a match that has not started. Props: match, saved, navigation. */
export default function MatchSetup({ match, saved, navigation }) {
  const form = useSetupChanges(saved, match);
  if (stateOf(match) !== "setup")
    return (
      <Screen title={TITLE}>
        <Placeholder
          icon="options-outline"
          title="This match has started"
          hint="Use its menu to change the rules, overs or players."
        />
      </Screen>
    );
  return (
    <MatchForm
      title={TITLE}
      matchId={match.id}
      {...form}
      label="Done"
      onDone={() => navigation.popTo("Match", { id: match.id })}
    >
      <SaveNotices saved={saved} />
    </MatchForm>
  );
}
