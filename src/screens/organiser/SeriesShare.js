import { useState } from "react";
import { Screen } from "../../components/index.js";
import { BigScreenRow } from "../../features/following/index.js";
import { SeriesLoadable, usePlanSheet, useSeries } from "../../features/series/index.js";
import {
  LinksSheet,
  SeriesSharePanel,
  ShareOffer,
  Stopping,
} from "../../features/seriesSharing/index.js";

export default function SeriesShare({ route, navigation }) {
  const series = useSeries(route.params.id);
  const { plan, access, standings } = series;
  const [page, setPage] = useState(null);
  const planSheet = usePlanSheet(series);
  // The offer to share must not follow straight on a stop.
  const [hasStopped, setStopped] = useState(false);
  if (access?.isStopping && !hasStopped) setStopped(true);

  const linksSheet = page && access && (
    <LinksSheet
      series={series}
      name={page}
      onOpen={setPage}
      onLeft={() => navigation.popTo("Home")}
    />
  );
  function body() {
    if (hasStopped) return <Stopping series={series} onDone={navigation.goBack} />;
    if (!access) return <ShareOffer series={series} />;
    return (
      <SeriesSharePanel
        series={series}
        hidesQrCode={page === "scorers"}
        onOpen={setPage}
        onRivals={() => planSheet.ask({ name: "rivals" })}
      >
        <BigScreenRow code={access.code} />
      </SeriesSharePanel>
    );
  }
  return (
    <Screen title="Share" subtitle={plan?.name} sheet={linksSheet || planSheet.sheet}>
      <SeriesLoadable series={series}>{standings && body()}</SeriesLoadable>
    </Screen>
  );
}
