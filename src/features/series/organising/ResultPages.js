// The pages of usePlanSheet that settle what a result counts for, and who gets an award.
import { useState } from "react";
import { TEAMS, fixtureText } from "../../../../core/cricket/index.js";
import { hasEnded } from "../../../../core/digest/digest.js";
import { matchEntry } from "../../../../core/series/schedule.js";
import { rowElsewhere } from "../../../../core/series/sharedView.js";
import { openFixturesFor } from "../../../../core/series/standings.js";
import { Label, Row, SheetPage, raiseTapShield } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { dayAndTime } from "../../../utils/dates.js";
import { AwardSheet, usePlayers } from "../../players/index.js";
import { problemText } from "../../seriesSharing/index.js";
import FixtureCard from "../components/FixtureCard.js";
import TeamChoices from "./TeamChoices.js";

export function ChoosePage({ series: { standings }, fixture, page, apply }) {
  const matches = standings.matches.filter(
    (match) => match.fixture === fixture && hasEnded(match.digest)
  );
  const choose = (match) => apply({ type: "choose", match }) && page.onClose();
  return (
    <SheetPage {...page} title="Which match counts?" subtitle={`Tap one for ${fixture.name}.`}>
      {matches.map((match) => (
        <FixtureCard
          key={match.digest.id}
          entry={{
            ...matchEntry(match, standings),
            title: dayAndTime(match.digest.createdAt),
            remark: match.amiss ? null : "This one counts now.",
          }}
          actions={{ open: choose }}
        />
      ))}
    </SheetPage>
  );
}

export function StrayPage({ series: { standings }, match, page, save }) {
  const fixtures = openFixturesFor(standings, Object.values(match.teams));
  return (
    <SheetPage
      {...page}
      title="This match has no fixture"
      subtitle={fixtureText(match.digest.teams)}
    >
      <Label className="pb-2">
        {fixtures.length > 0
          ? "Give it one, and it will count."
          : "These teams have no fixture left. To make it count, add one in Edit series."}
      </Label>
      {fixtures.map(({ id, name }) => (
        <Row
          key={id}
          label={`Count it as ${name}`}
          icon="checkmark"
          onPress={() => save({ type: "join", match: match.digest.id, fixture: id })}
        />
      ))}
    </SheetPage>
  );
}

export function AwardMatchPage({ series, fixture, page }) {
  const { seriesMatches, sharedSeries } = useServices();
  const [error, setError] = useState(null);
  async function award(team) {
    raiseTapShield();
    const { digest, teams } = fixture.counted;
    const side = TEAMS.find((each) => teams[each] === team);
    const row = rowElsewhere(series, digest.id);
    const { problem } = row ? await sharedSeries.takeOver(series.plan.id, row) : {};
    const refusal = problemText(problem) ?? (await seriesMatches.award(digest.id, side));
    if (refusal) setError(refusal);
    else page.onClose();
  }
  return (
    <SheetPage {...page} error={error} title="Who gets the match?" subtitle={fixture.name}>
      <TeamChoices teams={fixture.teams} onChoose={award} />
    </SheetPage>
  );
}

export function PlayerAwardSheet({ series: { standings, plan }, award, page, apply }) {
  const { players } = usePlayers(standings.digests, plan);
  return (
    <AwardSheet
      {...{ players, plan, award }}
      onChange={(fields) => apply({ type: "set", ...fields })}
      onClose={page.onClose}
    />
  );
}
