import { useNavigation } from "@react-navigation/native";
import { isPlayedOut, nextFixture } from "../../../../core/series/standings.js";
import { pairText } from "../../../../core/series/wording.js";
import { Button, Label } from "../../../components/index.js";
import { useSeries } from "../hooks/useSeries.js";
import { useStarting } from "../hooks/useStarting.js";

/**
 * Leads on from a series' match that is over: to the next fixture, the awards or the series.
 * Props: match, openNewMatch, those of Button, and `again(plan)`, for a series with no fixtures.
 */
export default function NextInSeries({ match, openNewMatch, again, ...button }) {
  const navigation = useNavigation();
  const series = useSeries(match.filing.series);
  const start = useStarting(series, openNewMatch);
  const { standings, plan, status } = series;
  if (["loading", "checking"].includes(status))
    return <Button label="Next match" disabled {...button} />;
  if (!standings) return again(null);

  const toSeries = (screen) => navigation.popTo("Series", { id: plan.id, screen });
  const { final, champions } = standings;
  const isFinal = final?.games.some(({ digest }) => digest.id === match.id);
  const next = nextFixture(standings);
  const isLast = plan.fixtures.length > 0 && isPlayedOut(standings);
  if ((champions.length > 0 && isFinal) || isLast)
    return <Button label="Awards" icon="trophy" onPress={() => toSeries("Awards")} {...button} />;
  if (plan.fixtures.length === 0) return again(plan);
  if (!next)
    return <Button label="Go to the series" onPress={() => toSeries("Matches")} {...button} />;
  return (
    <>
      <Label variant="small" tone="soft" className="text-center">
        {`${next.name}: ${pairText(next)}`}
      </Label>
      <Button label="Next match" onPress={() => start(next, match.id)} {...button} />
    </>
  );
}
