import { refusalOf } from "../../../../core/cricket/index.js";
import { Button, SideBySide } from "../../../components/index.js";

const SUPER_OVER = { type: "superOver" };

/** The ways to break a tie, when there is one. Props: match, flow, onSuperOver. */
export default function TieOffer({ match, flow, onSuperOver }) {
  if (refusalOf(match, SUPER_OVER)) return null;
  return (
    <SideBySide>
      <Button
        label="Tie-break"
        hint="Names the winner"
        variant="outline"
        onPress={() => flow.open({ name: "award" })}
      />
      <Button label="Super Over" onPress={() => flow.apply(SUPER_OVER, onSuperOver)} />
    </SideBySide>
  );
}
