import { positionOf, refusalOf } from "../../../../core/cricket/index.js";
import { Row, SheetPage } from "../../../components/index.js";
import ActionRow from "../components/ActionRow.js";

const RETOSS = { type: "retoss" };

export default function MenuStep({ page, match, flow }) {
  const { overs, target } = positionOf(match).current;
  const shared = { match, flow };
  return (
    <SheetPage {...page} title="Match menu">
      {!refusalOf(match, RETOSS) && (
        <ActionRow {...shared} action={RETOSS} label="Back to the toss" icon="arrow-undo" />
      )}
      {match.setup.mode === "detailed" && (
        <Row label="Rename a player" icon="pencil" onPress={() => flow.push({ name: "squads" })} />
      )}
      <Row
        label={target === null ? "Revise overs" : "Revise overs and target"}
        icon="rainy-outline"
        refusal={refusalOf(match, { type: "revise", overs })}
        onPress={() => flow.push({ name: "revise" })}
      />
      <ActionRow
        {...shared}
        action={{ type: "end" }}
        label="End Innings"
        icon="stop-circle-outline"
      />
      <ActionRow
        {...shared}
        action={{ type: "abandon" }}
        label="Abandon"
        icon="close-circle-outline"
        tone="danger"
      />
    </SheetPage>
  );
}
