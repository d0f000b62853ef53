import { refusalOf } from "../../../../core/cricket/index.js";
import { Button, SideBySide } from "../../../components/index.js";

const SUPER_OVER = { type: "superOver" };

export const isTied = (match) => !refusalOf(match, SUPER_OVER);

/** The ways to break a tie, when there is one. Props: match, flow, onSuperOver. */
export default function TieOffer({ match, flow, onSuperOver }) {
  if (!isTied(match)) return null;
  return (
    <SideBySide>
      <Button
        label="Tie-break"
        hint="You name the winner"
        variant="outline"
        onPress={() => flow.open({ name: "award" })}
      />
      <Button label="Super Over" onPress={() => flow.apply(SUPER_OVER, onSuperOver)} />
    </SideBySide>
  );
}
