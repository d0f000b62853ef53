import { ballNumber, describe, positionOf } from "../../../../core/cricket/index.js";
import { SheetPage } from "../../../components/index.js";
import BallKeys from "../components/BallKeys.js";
import Key from "../components/Key.js";
import KeyRow from "../components/KeyRow.js";

/** The pad again, for a ball that is being edited or inserted. */
export default function OutcomeStep({ page, match, flow, enter, correction }) {
  const recorded = positionOf(match).deliveries[correction.number - 1];
  const heading =
    correction.type === "edit"
      ? { title: `Edit ball ${ballNumber(recorded)}`, subtitle: `Now: ${describe(recorded.entry)}` }
      : { title: "Missed ball", subtitle: `Goes in before ball ${ballNumber(recorded)}` };
  return (
    <SheetPage {...page} {...heading}>
      <KeyRow>
        <Key label="More" kind="tool" onPress={() => flow.push({ name: "more" })} />
        <Key label="Wicket" kind="wicket" onPress={() => flow.push({ name: "wicket" })} />
      </KeyRow>
      <BallKeys onRuns={(runs) => enter({ runs })} onStep={flow.push} />
    </SheetPage>
  );
}
