import { runChoices } from "../../../../core/cricket/index.js";
import { SheetPage } from "../../../components/index.js";
import ActionRow from "../components/ActionRow.js";
import RunGrid from "../components/RunGrid.js";

/** The runs completed. With two named batters in, who and where are asked next. */
export default function RunOutStep({ page, match, flow, delivery, enter, outcome }) {
  function complete(runs) {
    const ball = { ...outcome, runs, dismissal: "runout" };
    if (delivery.nonStriker) flow.push({ name: "whoIsOut", outcome: ball });
    else enter({ ...ball, out: delivery.striker });
  }
  return (
    <SheetPage {...page} title="Run out" subtitle="Runs completed before the wicket fell">
      {delivery.isNext && !outcome.call && !outcome.byes && (
        <ActionRow
          match={match}
          flow={flow}
          action={{ type: "earlyRunOut" }}
          label="Before the ball"
          detail="The non-striker left the crease early"
        />
      )}
      <RunGrid choices={runChoices(outcome)} onChoose={complete} />
    </SheetPage>
  );
}
