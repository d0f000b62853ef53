import {
  ballsLeftFor,
  battersIn,
  countText,
  oversText,
  positionOf,
  refusalOf,
  otherTeam,
  wouldOverbowl,
} from "../../../../core/cricket/index.js";
import { SheetPage } from "../../../components/index.js";
import { bowlingText } from "../../scorecard/index.js";
import AddPlayerRow from "../components/AddPlayerRow.js";
import PlayerChoices from "../components/PlayerChoices.js";
import PromptPage from "../components/PromptPage.js";

function oversLeftText(balls, ballsPerOver) {
  if (balls === null) return null;
  if (balls === 0) return "No overs left";
  return balls % ballsPerOver
    ? `${oversText(balls, ballsPerOver)} overs left`
    : `${countText(balls / ballsPerOver, "over")} left`;
}

/** The prompt for the next over's bowler, and a change during the over. */
export default function BowlerStep({ page, match, flow, notice }) {
  const innings = positionOf(match).current;
  const { ballsPerOver } = innings.rules;
  const personOf = (id) => match.players[id].person;
  const batting = battersIn(innings).map(personOf).filter(Boolean);
  const detailOf = (id) =>
    [
      batting.includes(personOf(id)) && "Batting now",
      innings.bowling.has(id) && bowlingText(innings.bowling.get(id), ballsPerOver),
      oversLeftText(ballsLeftFor(innings, id), ballsPerOver),
    ]
      .filter(Boolean)
      .join(" · ");
  const spent = innings.bowlers.filter((id) => wouldOverbowl(innings, id));
  const shared = { match, flow };
  const choices = (
    <>
      <PlayerChoices
        {...shared}
        ids={[...innings.bowlers.filter((id) => !spent.includes(id)), ...spent]}
        detailOf={detailOf}
        refusalOf={(player) => refusalOf(match, { type: "bowler", player })}
        onChoose={(player) => flow.choose({ type: "bowler", player })}
      />
      <AddPlayerRow {...shared} team={otherTeam(innings.team)} as="bowler" />
    </>
  );
  return innings.bowler ? (
    <SheetPage
      {...page}
      title="Change bowler"
      subtitle="Balls already bowled stay with their bowler"
    >
      {choices}
    </SheetPage>
  ) : (
    <PromptPage {...page} {...shared} notice={notice} title="Next bowler">
      {choices}
    </PromptPage>
  );
}
