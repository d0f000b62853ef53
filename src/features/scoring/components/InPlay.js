import { ScrollView, View } from "react-native";
import {
  awaited,
  describeBriefly,
  latestCard,
  undoTarget,
} from "../../../../core/cricket/index.js";
import { Button, ScrollBody } from "../../../components/index.js";
import { Crease, NextBallBanners, ScorePanel } from "../../scorecard/index.js";
import { useScoringLayout } from "../hooks/useScoringLayout.js";
import CorrectionNotice from "./CorrectionNotice.js";
import Pad from "./Pad.js";
import RecentOvers from "./RecentOvers.js";
import StandingResult from "./StandingResult.js";
import UndoRow from "./UndoRow.js";

const REMINDERS = { batter: "Choose the new batter", bowler: "Choose the next bowler" };
const MESSAGES = { batter: 1, bowler: 1, finish: 2 };

/** The score above the pad. Props: match, board, flow, notice. */
export default function InPlay({ match, board, flow, notice }) {
  const next = awaited(match);
  const undoable = undoTarget(match);
  const messages = (notice ? 1 : 0) + (MESSAGES[next] ?? 0);
  const { padHeight, size, overRows } = useScoringLayout(match.setup, messages);
  const cramped = size === "cramped";
  const standing = <StandingResult match={match} />;
  const finish = <Button label="Finish" onPress={() => flow.choose({ type: "finish" })} />;
  // A reopened walkover has no score.
  if (board.innings.length === 0) {
    return (
      <ScrollBody
        footer={
          <>
            <UndoRow match={match} flow={flow} />
            {finish}
          </>
        }
      >
        {standing}
      </ScrollBody>
    );
  }
  return (
    <>
      <ScrollView testID="score-area" tabIndex={0} contentContainerClassName="grow gap-1 px-4 pb-1">
        {next === "finish" && standing}
        <ScorePanel board={board} size={size} badge={<NextBallBanners board={board} small />} />
        <Crease board={board} large={size === "large"} onPlayerPress={flow.openPlayer} />
      </ScrollView>
      <RecentOvers
        overs={latestCard(board).overByOver}
        rows={overRows}
        cramped={cramped}
        onMarkPress={flow.openMark}
      />
      <View className="gap-1 px-4">
        <CorrectionNotice text={notice} cramped={cramped} />
        {REMINDERS[next] && <Button label={REMINDERS[next]} onPress={flow.prompt} />}
        {next === "finish" && finish}
      </View>
      <Pad
        flow={flow}
        setup={match.setup}
        height={padHeight}
        undoText={undoable && describeBriefly(undoable)}
        canBowl={next === "ball"}
        canSwap={Boolean(board.striker && board.nonStriker)}
        inPlay={next !== "finish"}
      />
    </>
  );
}
