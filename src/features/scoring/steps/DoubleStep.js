import { countText } from "../../../../core/cricket/index.js";
import { SheetPage } from "../../../components/index.js";
import ActionRow from "../components/ActionRow.js";

/** Double runs for the next ball or for this over. A ball's own page changes earlier ones. */
export default function DoubleStep({ page, match, flow, moment }) {
  const { doubleBall, doubleOver, over } = moment.innings;
  const bowled =
    over?.deliveries > 0 && `Also the ${countText(over.deliveries, "ball")} already bowled`;
  const shared = { match, flow, className: "min-h-14" };
  return (
    <SheetPage {...page} title="Double runs" subtitle="The team gets the runs two times">
      <ActionRow
        {...shared}
        action={{ type: "double", over: true, on: !doubleOver }}
        label={doubleOver ? "Turn off for this over" : "This whole over"}
        detail={bowled || null}
      />
      {(doubleBall || !doubleOver) && (
        <ActionRow
          {...shared}
          action={{ type: "doubleBall", on: !doubleBall }}
          label={doubleBall ? "Turn off for the next ball" : "The next ball"}
        />
      )}
    </SheetPage>
  );
}
