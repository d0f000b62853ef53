import { dequal } from "dequal";
import { useEffect } from "react";
import { filingFor } from "../../../../core/series/starting.js";
import { pairText } from "../../../../core/series/wording.js";
import { Notice } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { useMembership } from "../../../hooks/useMembership.js";
import { useSeries } from "../hooks/useSeries.js";

/** A knockout records the seeds as it starts, and a correction may change them until then. */
function useLatestSeeds({ id, filing }, seeds) {
  const { seriesMatches } = useServices();
  useEffect(() => {
    if (seeds && !dequal(seeds, filing.seeds))
      seriesMatches.refile(id, (old) => ({ ...old, seeds }));
  }, [seriesMatches, id, filing.seeds, seeds]);
}

function FixtureNews({ match }) {
  const { standings, access } = useSeries(match.filing.series);
  const fixture = standings?.fixtures.find(({ id }) => id === match.filing.fixture);
  const isThis = ({ digest }) => digest.id === match.id;
  const isDue = fixture?.games.some(isThis);
  useLatestSeeds(match, isDue ? filingFor(standings, fixture).seeds : null);
  if (!fixture) return null;

  const isOther = (game) => !isThis(game) && !["setup", "abandoned"].includes(game.digest.state);
  const what = fixture.state === "over" ? "already scored" : "started";
  const text =
    (access && fixture.games.some(isOther) && `Another phone has ${what} this fixture.`) ||
    (!isDue &&
      standings.matches.some(isThis) &&
      `${fixture.name} is now ${pairText(fixture)}. Go back to the series.`);
  return text ? <Notice tint="caution" text={text} className="mx-4 mb-2" /> : null;
}

/**
 * Tells a match that is about to start that another phone has its fixture, or that other teams are
 * now due in it. Props: match.
 */
export default function FixtureTakenNotice({ match }) {
  const canChange = useMembership(match) || match.filing?.seeds;
  return canChange && match.filing.fixture ? <FixtureNews match={match} /> : null;
}
