import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import { isClosed } from "../../../core/cricket/index.js";
import { mixedStartOf } from "../../../core/series/starting.js";
import { IconButton, Screen } from "../../components/index.js";
import {
  SeriesLoadable,
  SeriesNotices,
  SeriesTabs,
  usePlanSheet,
  useSeries,
  useStarting,
} from "../../features/series/index.js";
import { useOpenNewMatch } from "../../features/setup/index.js";

export default function Series({ route, navigation }) {
  const series = useSeries(route.params.id);
  const { plan, digests, standings, format } = series;
  const openNewMatch = useOpenNewMatch();
  const start = useStarting(series, openNewMatch);
  const setUp = () => navigation.navigate("NewMatch", { series: route.params.id });
  const { sheet, ask } = usePlanSheet(series, { start, setUp });

  function startNew() {
    if (!plan.sidesChange) return standings.teams.length > 1 ? ask({ name: "pair" }) : setUp();
    const { choices, picksSides } = mixedStartOf(standings, format);
    openNewMatch(choices, { picksSides });
  }
  const actions = {
    start,
    startNew,
    open(id) {
      const { state } = digests.find((digest) => digest.id === id);
      navigation.navigate(isClosed(state) ? "Scorecard" : "Match", { id });
    },
    manage: ({ fixture, match }) =>
      ask(
        fixture
          ? { name: "fixture", fixture: fixture.id }
          : { name: "stray", match: match.digest.id }
      ),
    share: (part) => ask({ name: "share", part }),
    chooseAward: (award) => ask({ name: "award", award }),
  };
  const buttons = standings && (
    <>
      <IconButton
        icon="share-social-outline"
        label="Share"
        onPress={() => actions.share(getFocusedRouteNameFromRoute(route) ?? "Matches")}
      />
      <IconButton
        icon="create-outline"
        label="Edit series"
        onPress={() => navigation.navigate("EditSeries", { id: plan.id })}
      />
    </>
  );
  return (
    <Screen title={plan?.name ?? "Series"} actions={buttons} sheet={sheet}>
      <SeriesLoadable series={series}>
        {standings && (
          <SeriesTabs
            standings={standings}
            actions={actions}
            notices={<SeriesNotices series={series} onAsk={ask} />}
          />
        )}
      </SeriesLoadable>
    </Screen>
  );
}
