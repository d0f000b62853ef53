import { View } from "react-native";
import { awaited, fixtureText, isClosed, scoreboardOf } from "../../../core/cricket/index.js";
import { Announcement, Button, IconButton, Screen } from "../../components/index.js";
import { SaveNotices } from "../../features/matches/index.js";
import { ResultBand, ScorecardTabs, ShareResult } from "../../features/scorecard/index.js";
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
  const canScore = !match.moved;

  const toScoring = () => navigation.popTo("Match", { id });
  const reopen = () => flow.apply({ type: "reopen" }, toScoring);

  const actions = (
    <>
      {canScore && awaited(match) === "finish" && (
        <Button label="Finish" onPress={() => flow.choose({ type: "finish" })} />
      )}
      <IconButton
        icon="share-social-outline"
        label="Share"
        onPress={() => navigation.navigate("Share", { id })}
      />
      {canScore && closed && <MenuButton flow={flow} />}
    </>
  );
  const header = closed && (
    <View className="gap-2">
      <ResultBand board={board} />
      {canScore && <TieOffer match={match} flow={flow} onSuperOver={toScoring} />}
      <ShareResult board={board} />
      <View className="flex-row flex-wrap gap-2">
        {canScore && <Button label="Reopen" variant="outline" className="grow" onPress={reopen} />}
        <PlayAgainButton match={match} className="grow" />
      </View>
    </View>
  );
  const corrections = canScore && {
    onMarkPress: flow.openMark,
    onBowlerPress: flow.openBowlerOf,
    onPlayerPress: flow.openPlayer,
  };
  return (
    <Screen title="Scorecard" subtitle={fixtureText(board.teams)} actions={actions} sheet={sheet}>
      <SaveNotices saved={saved} />
      <CorrectionNotice text={notice} onUndo={flow.undoCorrection} className="mx-4 my-1" />
      <ScorecardTabs board={board} header={header} {...corrections} />
      <Announcement text={notice} />
    </Screen>
  );
}
