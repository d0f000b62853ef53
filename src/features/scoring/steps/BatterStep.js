import {
  availableBatters,
  battersIn,
  isPairs,
  isSamePerson,
  positionOf,
  yetToBat,
} from "../../../../core/cricket/index.js";
import { Row } from "../../../components/index.js";
import ActionRow from "../components/ActionRow.js";
import AddPlayerRow from "../components/AddPlayerRow.js";
import FielderChips from "../components/FielderChips.js";
import PlayerChoices from "../components/PlayerChoices.js";
import PromptPage from "../components/PromptPage.js";

function titleOf(innings) {
  const isNewPair = isPairs(innings) && !innings.over && !innings.rules.oneBatter;
  if (!isNewPair) return "New batter";
  return `Next pair: ${battersIn(innings).length === 0 ? "striker" : "partner"}`;
}

/** The prompt for a new batter. */
export default function BatterStep({ page, match, flow, notice }) {
  const innings = positionOf(match).current;
  const fresh = yetToBat(innings);
  const returning = availableBatters(innings).filter((id) => !fresh.includes(id));
  const shared = { match, flow };
  function detailOf(id) {
    const line = innings.batting.get(id);
    if (isSamePerson(match.players, id, innings.bowler)) return "Bowling now";
    return line && `Has ${line.out ?? line.retired ?? "batted"}: ${line.runs} (${line.balls})`;
  }
  return (
    <PromptPage {...page} {...shared} notice={notice} title={titleOf(innings)}>
      <FielderChips {...shared} />
      <PlayerChoices
        {...shared}
        ids={[...fresh, ...returning]}
        detailOf={detailOf}
        onChoose={(player) => flow.choose({ type: "batter", player })}
      />
      <ActionRow
        {...shared}
        rare
        action={{ type: "alone" }}
        label="Bat alone"
        icon="person-outline"
      />
      <AddPlayerRow {...shared} team={innings.team} as="batter" />
      <Row
        label="Timed out"
        icon="hourglass-outline"
        onPress={() => flow.push({ name: "timedOut" })}
      />
      {fresh.length === 0 && !isPairs(innings) && (
        <ActionRow
          {...shared}
          action={{ type: "end" }}
          label="End Innings"
          icon="stop-circle-outline"
        />
      )}
    </PromptPage>
  );
}
