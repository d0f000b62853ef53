import { View } from "react-native";
import {
  act,
  inningsName,
  isSuperOver,
  latestCard,
  stateOf,
  taskText,
} from "../../../../core/cricket/index.js";
import { Label } from "../../../components/index.js";
import { OverMarks, ScorePanel } from "../../scorecard/index.js";
import AddPlayerRow from "./AddPlayerRow.js";
import CorrectionNotice from "./CorrectionNotice.js";
import FielderChips from "./FielderChips.js";
import InningsStart from "./InningsStart.js";
import UndoKey, { undoTextOf } from "./UndoKey.js";

/** Between two innings. Props: match, board, flow, notice. */
export default function InningsBreak({ match, board, flow, notice }) {
  const { coming, teams } = board;
  const { team, overByOver } = latestCard(board);
  const lastOver = overByOver.at(-1);
  const withLatecomer = act(match, { type: "addPlayer", team }).match;
  const wouldBatOn = Boolean(withLatecomer) && stateOf(withLatecomer) === "live";
  const undo = (
    <View className="w-24 flex-row">
      <UndoKey text={undoTextOf(match)} onUndo={flow.choose} />
    </View>
  );
  const isReply = isSuperOver(coming) && coming.target !== null;
  return (
    <InningsStart
      match={match}
      flow={flow}
      label={`Start ${isReply ? "the reply" : inningsName(coming.number)}`}
      aside={undo}
    >
      <View className="gap-2">
        <ScorePanel board={board} />
        <Label role="heading" aria-level={2} variant="label">
          {taskText(board)}
        </Label>
        <CorrectionNotice text={notice} />
        <FielderChips match={match} flow={flow} />
        {lastOver && <OverMarks over={lastOver} onMarkPress={flow.openMark} />}
      </View>
      {wouldBatOn && (
        <AddPlayerRow
          match={match}
          flow={flow}
          team={team}
          as="batter"
          detail={`${teams[team]} keep batting`}
        />
      )}
    </InningsStart>
  );
}
