import {
  act,
  inningsName,
  isSuperOver,
  latestCard,
  stateOf,
  taskText,
} from "../../../../core/cricket/index.js";
import { Label } from "../../../components/index.js";
import { ScoreHeader } from "../../scorecard/index.js";
import AddPlayerRow from "./AddPlayerRow.js";
import CorrectionNotice from "./CorrectionNotice.js";
import FielderChips from "./FielderChips.js";
import InningsStart from "./InningsStart.js";
import UndoRow from "./UndoRow.js";

/** Between two innings. Props: match, board, flow, notice. */
export default function InningsBreak({ match, board, flow, notice }) {
  const { coming, teams } = board;
  const { team } = latestCard(board);
  const withLatecomer = act(match, { type: "addPlayer", team }).match;
  const wouldBatOn = Boolean(withLatecomer) && stateOf(withLatecomer) === "live";
  const footer = (
    <>
      <CorrectionNotice text={notice} />
      <UndoRow match={match} flow={flow} />
    </>
  );
  const isReply = isSuperOver(coming) && coming.target !== null;
  return (
    <InningsStart
      match={match}
      flow={flow}
      label={`Start ${isReply ? "the reply" : inningsName(coming.number)}`}
      footer={footer}
    >
      <ScoreHeader board={board} onMarkPress={flow.openMark} />
      <FielderChips match={match} flow={flow} />
      {wouldBatOn && (
        <AddPlayerRow
          match={match}
          flow={flow}
          team={team}
          as="batter"
          detail={`${teams[team]} bat on`}
        />
      )}
      <Label role="heading" aria-level={2} variant="label">
        {taskText(board)}
      </Label>
    </InningsStart>
  );
}
