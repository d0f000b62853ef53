import { comingInnings, countText, positionOf } from "../../../../core/cricket/index.js";
import { Label } from "../../../components/index.js";
import InningsStart from "./InningsStart.js";
import UndoRow from "./UndoRow.js";

/** Props: match, board, flow, and the score header as children. */
export default function InningsBreak({ match, board, flow, children }) {
  const { team, target, overs } = comingInnings(positionOf(match));
  return (
    <InningsStart
      match={match}
      flow={flow}
      label="Start 2nd innings"
      footer={<UndoRow match={match} flow={flow} />}
    >
      {children}
      <Label
        role="heading"
        aria-level={2}
        variant="label"
      >{`${board.teams[team]} need ${countText(target, "run")} from ${countText(overs, "over")}`}</Label>
    </InningsStart>
  );
}
