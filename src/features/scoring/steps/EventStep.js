import { describe, inningsName, positionOf } from "../../../../core/cricket/index.js";
import { Row } from "../../../components/index.js";
import ActionRow from "../components/ActionRow.js";
import CorrectionPage from "../components/CorrectionPage.js";

/** What can be done about a retirement, a penalty, a timed out or a run out before the ball. */
export default function EventStep({ page, match, names, flow, number }) {
  const mark = positionOf(match).events[number - 1];
  const { type, out } = mark;
  const correction = { type: "editEvent", number };
  const editAs = (name) => flow.push({ name, mark, correction });
  const shared = { match, flow };
  // Quick mode's timed out names nobody, so it has nothing to edit.
  const hasDetails = type === "retire" || type === "penalty" || (type === "timedOut" && out);
  return (
    <CorrectionPage
      {...page}
      {...shared}
      title={describe(mark)}
      subtitle={names[out] ?? inningsName(mark.innings)}
    >
      <ActionRow
        {...shared}
        action={{ type: "removeEvent", number }}
        label="Remove"
        icon="trash-outline"
        tone="danger"
      />
      {type === "earlyRunOut" && (
        <Row label="It was a retirement" icon="pencil" onPress={() => editAs("retire")} />
      )}
      {type === "retire" && (
        <ActionRow
          {...shared}
          rare
          action={{ ...correction, event: { type: "earlyRunOut" } }}
          label="It was a run out before the ball"
          icon="walk-outline"
        />
      )}
      {hasDetails && (
        <Row label="Edit" icon="pencil" className="min-h-16" onPress={() => editAs(type)} />
      )}
    </CorrectionPage>
  );
}
