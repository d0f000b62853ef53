import {
  availableBatters,
  doubleText,
  refusalOf,
  scoreboardOf,
} from "../../../../core/cricket/index.js";
import { Row, SheetPage } from "../../../components/index.js";
import ActionRow from "../components/ActionRow.js";
import OtherRunKeys from "../components/OtherRunKeys.js";

function OtherEntries({ match, flow, innings }) {
  const shared = { match, flow, rare: true };
  const [partner] = availableBatters(innings);
  return (
    <>
      <Row
        label="Penalty runs"
        icon="flag-outline"
        refusal={refusalOf(match, { type: "penalty", runs: 1 })}
        onPress={() => flow.push({ name: "penalty" })}
      />
      {!innings.closed && (
        <Row
          label="Double runs"
          icon="sparkles-outline"
          detail={doubleText(scoreboardOf(match))}
          onPress={() => flow.push({ name: "double" })}
        />
      )}
      <ActionRow
        {...shared}
        action={{ type: "overEnd" }}
        label="End over"
        icon="play-skip-forward-outline"
      />
      <ActionRow
        {...shared}
        action={{ type: "oneMore" }}
        label="One more ball"
        icon="play-back-outline"
      />
      <ActionRow
        {...shared}
        action={{ type: "noFreeHit" }}
        label="Not a free hit"
        icon="flash-off-outline"
      />
      {innings.choseAlone && partner && (
        <Row
          label="Send in a partner"
          icon="people-outline"
          onPress={() => flow.push({ name: "batter" })}
        />
      )}
    </>
  );
}

/** The runs, and the other entries, that have no key on the pad. */
export default function MoreStep({ page, match, flow, moment, enter }) {
  const subtitle = moment.refusal?.message ?? "D means declared: batters do not change ends";
  return (
    <SheetPage {...page} title="More" subtitle={subtitle} opensAtEnd>
      {moment.isNow && <OtherEntries match={match} flow={flow} innings={moment.innings} />}
      {!moment.isNow && moment.takesEvents && (
        <Row
          label="Penalty runs"
          icon="flag-outline"
          onPress={() => flow.push({ name: "penalty" })}
        />
      )}
      {!moment.refusal && <OtherRunKeys onChoose={enter} />}
    </SheetPage>
  );
}
