import {
  ballNumber,
  describe,
  inningsName,
  isClosed,
  positionOf,
  stateOf,
} from "../../../../core/cricket/index.js";
import { Button, Label, Row, SheetPage } from "../../../components/index.js";
import ActionRow from "../components/ActionRow.js";

/** What can be done about a recorded ball. */
export default function BallStep({ page, match, flow, number }) {
  const delivery = positionOf(match).deliveries[number - 1];
  const { bowler, striker, out } = delivery.counted;
  const runOut = out ? ` · ${match.names[out]} run out` : "";
  const heading = {
    ...page,
    title: `${ballNumber(delivery)} · ${describe(delivery.counted)}`,
    subtitle: bowler
      ? `${match.names[bowler]} to ${match.names[striker]}${runOut}`
      : inningsName(delivery.innings),
  };
  const enterAgain = (type) => flow.push({ name: "outcome", correction: { type, number } });

  function reopen() {
    flow.choose({ type: "reopen" });
    flow.openBall(number);
  }

  if (isClosed(stateOf(match))) {
    return (
      <SheetPage {...heading}>
        <Label tone="soft">Reopen the match to correct this ball.</Label>
        <Button label="Reopen" onPress={reopen} />
      </SheetPage>
    );
  }
  return (
    <SheetPage {...heading}>
      <Row label="Edit" icon="pencil" onPress={() => enterAgain("edit")} />
      <Row
        label="Insert a missed ball before"
        icon="add-circle-outline"
        onPress={() => enterAgain("insert")}
      />
      {striker && (
        <ActionRow
          match={match}
          flow={flow}
          action={{ type: "swapFrom", number }}
          label="Swap batters from this ball"
          icon="swap-horizontal"
        />
      )}
      <ActionRow
        match={match}
        flow={flow}
        action={{ type: "remove", number }}
        label="Remove"
        icon="trash-outline"
        tone="danger"
      />
    </SheetPage>
  );
}
