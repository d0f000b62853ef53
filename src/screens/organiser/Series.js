import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import { rowElsewhere } from "../../../core/series/sharedView.js";
import { mixedStartOf } from "../../../core/series/starting.js";
import { IconButton, Screen } from "../../components/index.js";
import { useServices } from "../../context/ServicesContext.js";
import {
  SeriesLoadable,
  SeriesNotices,
  SeriesTabs,
  hasSharedMenu,
  usePlanSheet,
  useSeries,
  useStarting,
} from "../../features/series/index.js";
import { SeriesStatus, SharingNotices } from "../../features/seriesSharing/index.js";
import { useOpenNewMatch } from "../../features/setup/index.js";
import { useOpenMatch } from "../../hooks/useOpenMatch.js";

export default function Series({ route, navigation }) {
  const series = useSeries(route.params.id);
  const { plan, digests, standings, format, access, isScorers, problem } = series;
  const { api } = useServices();
  const openMatch = useOpenMatch();
  const openNewMatch = useOpenNewMatch();
  const start = useStarting(series, openNewMatch);
  const setUp = () => navigation.navigate("NewMatch", { series: route.params.id });
  const toShare = () => navigation.navigate("SeriesShare", { id: route.params.id });
  const shareLive = api && !problem && toShare;
  const { sheet, ask } = usePlanSheet(series, { start, setUp, shareLive });

  function startNew() {
    if (!plan.sidesChange) return standings.teams.length > 1 ? ask({ name: "pair" }) : setUp();
    const { choices, picksSides } = mixedStartOf(standings, format, series.edits);
    openNewMatch(choices, { picksSides });
  }
  function manage({ fixture, match }) {
    if (match && access) return ask({ name: "sharedMatch", match: match.digest.id });
    ask(
      fixture ? { name: "fixture", fixture: fixture.id } : { name: "stray", match: match.digest.id }
    );
  }
  const aboutMatch = (match) => ({
    hasMenu: hasSharedMenu(series, match),
    isElsewhere: Boolean(rowElsewhere(series, match.digest.id)),
  });
  const actions = {
    start,
    startNew,
    open: (id) => openMatch(digests.find((digest) => digest.id === id)),
    manage,
    share: (part) => ask({ name: "share", part }),
    ...(access && { aboutMatch }),
    ...(isScorers
      ? { startExtra: startNew }
      : { chooseAward: (award) => ask({ name: "award", award }) }),
  };
  const buttons = standings && (
    <>
      <IconButton
        icon="share-social-outline"
        label="Share"
        onPress={() => actions.share(getFocusedRouteNameFromRoute(route) ?? "Matches")}
      />
      {!isScorers && (
        <IconButton
          icon="create-outline"
          label="Edit series"
          onPress={() => navigation.navigate("EditSeries", { id: plan.id })}
        />
      )}
    </>
  );
  const notices = (
    <>
      <SharingNotices series={series} onShare={toShare} />
      <SeriesNotices series={series} onAsk={ask} />
    </>
  );
  return (
    <Screen
      title={plan?.name ?? "Series"}
      subtitle={access && <SeriesStatus series={series} />}
      actions={buttons}
      sheet={sheet}
    >
      <SeriesLoadable series={series}>
        {standings && <SeriesTabs standings={standings} actions={actions} notices={notices} />}
      </SeriesLoadable>
    </Screen>
  );
}
