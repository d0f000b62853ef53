import { View } from "react-native";
import { awaited, fixtureText, isClosed, scoreboardOf } from "../../../core/cricket/index.js";
import { isHandedOver } from "../../../core/live/sharing.js";
import { Announcement, Button, IconButton, Label, Screen } from "../../components/index.js";
import { SaveNotices } from "../../features/matches/index.js";
import { PlayerOfTheMatch, ResultBand, ScorecardTabs } from "../../features/scorecard/index.js";
import {
  CorrectionNotice,
  MenuButton,
  NextMatchButton,
  TieOffer,
  isTied,
  useScoringFlow,
} from "../../features/scoring/index.js";
import { PublishingLabel } from "../../features/sharing/index.js";

/** Props: match, saved, navigation. */
export default function Scorecard({ match, saved, navigation }) {
  const { id } = match;
  const { flow, sheet, notice } = useScoringFlow(saved, match);
  const board = scoreboardOf(match);
  const closed = isClosed(board.state);
  const canScore = !isHandedOver(match);

  const toScoring = () => navigation.popTo("Match", { id });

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
      {canScore && closed && <MenuButton flow={flow} onResume={toScoring} />}
    </>
  );
  const header = closed && (
    <View className="gap-2">
      <ResultBand board={board} />
      <PlayerOfTheMatch
        board={board}
        onChange={canScore && (() => flow.open({ name: "playerOfTheMatch" }))}
      />
      {canScore && isTied(match) ? (
        <TieOffer match={match} flow={flow} onSuperOver={toScoring} />
      ) : (
        <NextMatchButton match={match} />
      )}
    </View>
  );
  const subtitle = (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Label variant="caption" tone="soft" className="shrink">
        {fixtureText(board.teams)}
      </Label>
      <PublishingLabel id={id} />
    </View>
  );
  function openPlayer(place, innings) {
    if (closed && match.players[place].person) navigation.push("Player", { match: id, place });
    else flow.openPlayer(place, innings);
  }
  const corrections = canScore && {
    onMarkPress: flow.openMark,
    onBowlerPress: flow.openBowlerOf,
    onPlayerPress: openPlayer,
  };
  return (
    <Screen title="Scorecard" subtitle={subtitle} actions={actions} sheet={sheet}>
      <SaveNotices saved={saved} />
      <CorrectionNotice text={notice} onUndo={flow.undoCorrection} className="mx-4 my-1" />
      <ScorecardTabs board={board} header={header} {...corrections} />
      <Announcement text={notice} />
    </Screen>
  );
}
