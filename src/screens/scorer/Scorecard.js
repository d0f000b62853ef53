import { View } from "react-native";
import { isClosed, nextStep, scoreboardOf } from "../../../core/cricket/index.js";
import { Button, IconButton, Screen } from "../../components/index.js";
import { SaveNotices } from "../../features/matches/index.js";
import { ResultBand, ScorecardTabs, fixtureText } from "../../features/scorecard/index.js";
import { useScoringFlow } from "../../features/scoring/index.js";

/** Props: match, saved, navigation. */
export default function Scorecard({ match, saved, navigation }) {
  const { id } = match;
  const { flow, sheet } = useScoringFlow(saved, match);
  const board = scoreboardOf(match);
  const closed = isClosed(board.state);

  function reopen() {
    flow.choose({ type: "reopen" });
    navigation.popTo("Match", { id });
  }

  const actions = (
    <>
      {nextStep(match) === "finish" && (
        <Button label="Finish" onPress={() => flow.choose({ type: "finish" })} />
      )}
      <IconButton
        icon="share-social-outline"
        label="Share"
        onPress={() => navigation.navigate("Share", { id })}
      />
    </>
  );
  return (
    <Screen title="Scorecard" subtitle={fixtureText(board.teams)} actions={actions} sheet={sheet}>
      <SaveNotices saved={saved} />
      {closed && (
        <View className="px-4 py-1">
          <ResultBand board={board}>
            <Button label="Reopen" variant="outline" onPress={reopen} />
          </ResultBand>
        </View>
      )}
      <ScorecardTabs board={board} onBallPress={flow.openBall} />
    </Screen>
  );
}
