import { ScrollView, View } from "react-native";
import { awaited, latestCard } from "../../../../core/cricket/index.js";
import { Button, ScrollBody } from "../../../components/index.js";
import { Crease, NextBallBanners, ScorePanel } from "../../scorecard/index.js";
import { useScoringLayout } from "../hooks/useScoringLayout.js";
import CorrectionNotice from "./CorrectionNotice.js";
import Pad from "./Pad.js";
import RecentOvers from "./RecentOvers.js";
import StandingResult from "./StandingResult.js";
import { undoTextOf } from "./UndoKey.js";
import UndoRow from "./UndoRow.js";

const REMINDERS = { batter: "Choose the new batter", bowler: "Choose the next bowler" };
const MESSAGES = { batter: 1, bowler: 1, finish: 2 };
const FILLS = { flexGrow: 1, flexBasis: 0 };
const GIVES_WAY = { flexGrow: 0 };
const GIVES_WAY_FIRST = { flexGrow: 0, flexShrink: 1000 };

/** The score above the pad. Props: match, board, flow, isPrompting, notice. */
export default function InPlay({ match, board, flow, isPrompting, notice }) {
  // An open prompt covers the pad, and its answer is nearly always next. So nothing moves under it.
  const next = isPrompting ? "ball" : awaited(match);
  const messages = (notice ? 1 : 0) + (MESSAGES[next] ?? 0);
  const layout = useScoringLayout(match.setup, { isChase: board.target !== null, messages });
  const cramped = layout.score === "cramped";
  const standing = <StandingResult match={match} />;
  const finish = (
    <Button label="Finish" className="mt-1" onPress={() => flow.choose({ type: "finish" })} />
  );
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
  const card = latestCard(board);
  const isQuick = board.mode === "quick";
  const hasNames = !isQuick && !card.closed;
  return (
    <>
      {/* Short of room, the names give way first, then the notice. The score and the pad never do. */}
      <View className="flex-1 gap-1 overflow-hidden">
        <View className={`px-4 ${hasNames ? "" : "grow"}`}>
          <ScorePanel
            board={board}
            size={layout.score}
            namesRival={isQuick}
            badge={<NextBallBanners board={board} small />}
          />
        </View>
        {(hasNames || next === "finish") && (
          <ScrollView
            testID="names-area"
            tabIndex={0}
            style={hasNames ? FILLS : GIVES_WAY_FIRST}
            contentContainerClassName="grow gap-1 px-4"
          >
            {next === "finish" && standing}
            <Crease board={board} size={layout.names} onPlayerPress={flow.openPlayer} />
          </ScrollView>
        )}
        <RecentOvers
          overs={card.overByOver}
          rows={layout.overRows}
          cramped={cramped}
          onMarkPress={flow.openMark}
        />
        {notice && (
          <ScrollView tabIndex={0} style={GIVES_WAY} contentContainerClassName="px-4">
            <CorrectionNotice text={notice} cramped={cramped} />
          </ScrollView>
        )}
      </View>
      <View className="px-4">
        {REMINDERS[next] && (
          <Button label={REMINDERS[next]} className="mt-1" onPress={flow.prompt} />
        )}
        {next === "finish" && finish}
      </View>
      <Pad
        flow={flow}
        setup={match.setup}
        height={layout.padHeight}
        undoText={undoTextOf(match)}
        canBowl={next === "ball"}
        canSwap={Boolean(board.striker && board.nonStriker)}
        inPlay={next !== "finish"}
      />
    </>
  );
}
