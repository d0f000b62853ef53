import { View } from "react-native";
import { isClosed, awaited, scoreboardOf } from "../../../core/cricket/index.js";
import { Announcement, Button, IconButton, Screen } from "../../components/index.js";
import { SaveNotices } from "../../features/matches/index.js";
import { ResultBand, ScorecardTabs, fixtureText } from "../../features/scorecard/index.js";
import {
  CorrectionNotice,
  MenuButton,
  TieOffer,
  useScoringFlow,
} from "../../features/scoring/index.js";
import { PlayAgainButton } from "../../features/setup/index.js";

/** Props: match, saved, navigation. */
export default function Scorecard({ match, saved, navigation }) {
  const { id } = match;
  const { flow, sheet, notice } = useScoringFlow(saved, match);
  const board = scoreboardOf(match);
  const closed = isClosed(board.state);

  const toScoring = () => navigation.popTo("Match", { id });
  const reopen = () => flow.apply({ type: "reopen" }, toScoring);

  const actions = (
    <>
      {awaited(match) === "finish" && (
        <Button label="Finish" onPress={() => flow.choose({ type: "finish" })} />
      )}
      <IconButton
        icon="share-social-outline"
        label="Share"
        onPress={() => navigation.navigate("Share", { id })}
      />
      {closed && <MenuButton flow={flow} />}
    </>
  );
  return (
    <Screen title="Scorecard" subtitle={fixtureText(board.teams)} actions={actions} sheet={sheet}>
      <SaveNotices saved={saved} />
      {closed && (
        <View className="gap-2 px-4 py-1">
          <ResultBand board={board}>
            <Button label="Reopen" variant="outline" onPress={reopen} />
          </ResultBand>
          <PlayAgainButton match={match} />
          <TieOffer match={match} flow={flow} onSuperOver={toScoring} />
        </View>
      )}
      <CorrectionNotice text={notice} onUndo={flow.undoCorrection} className="mx-4 my-1" />
      <ScorecardTabs
        board={board}
        onMarkPress={flow.openMark}
        onBowlerPress={flow.openBowlerOf}
        onPlayerPress={flow.openPlayer}
      />
      <Announcement text={notice} />
    </Screen>
  );
}
