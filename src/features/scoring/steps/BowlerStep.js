import {
  ballsLeftFor,
  countText,
  isAtCrease,
  oversText,
  positionOf,
  refusalOf,
  otherTeam,
  wouldOverbowl,
} from "../../../../core/cricket/index.js";
import { Row, SheetPage } from "../../../components/index.js";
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

/** A new bowler with one ball left most often means that the scorer has missed a ball. */
function OverEndedPage({ page, flow, legalBalls, onNo }) {
  return (
    <SheetPage
      {...page}
      title="Is the over finished?"
      subtitle={`The app has only ${legalBalls} balls in this over`}
    >
      <Row
        label="No, change the bowler"
        detail="1 ball is left"
        className="min-h-14"
        onPress={onNo}
      />
      <Row
        label="Yes, end the over"
        detail="You can add a missed ball later"
        className="min-h-14"
        onPress={() => flow.choose({ type: "overEnd" })}
      />
    </SheetPage>
  );
}

/** The prompt for the next over's bowler, and a change during the over. */
export default function BowlerStep({ page, match, flow, notice, typed, onType }) {
  const innings = positionOf(match).current;
  const { ballsPerOver } = innings.rules;
  const legalBalls = innings.over?.legalBalls;
  if (legalBalls === ballsPerOver - 1 && !typed.goesOn)
    return <OverEndedPage {...{ page, flow, legalBalls }} onNo={() => onType({ goesOn: true })} />;

  const detailOf = (id) =>
    [
      isAtCrease(innings, match.players, id) && "Batting now",
      innings.bowling.has(id) && bowlingText(innings.bowling.get(id), ballsPerOver),
      oversLeftText(ballsLeftFor(innings, id), ballsPerOver),
    ]
      .filter(Boolean)
      .join(" · ");
  const unlikely = innings.bowlers.filter(
    (id) => wouldOverbowl(innings, id) || isAtCrease(innings, match.players, id)
  );
  const shared = { match, flow };
  const choices = (
    <>
      <PlayerChoices
        {...shared}
        ids={[...innings.bowlers.filter((id) => !unlikely.includes(id)), ...unlikely]}
        detailOf={detailOf}
        refusalOf={(player) => refusalOf(match, { type: "bowler", player })}
        onChoose={(player) => flow.choose({ type: "bowler", player })}
      />
      <AddPlayerRow {...shared} team={otherTeam(innings.team)} as="bowler" />
    </>
  );
  return innings.bowler ? (
    <SheetPage {...page} title="Change bowler" subtitle="From the next ball">
      {choices}
    </SheetPage>
  ) : (
    <PromptPage {...page} {...shared} notice={notice} title="Next bowler">
      {choices}
    </PromptPage>
  );
}
