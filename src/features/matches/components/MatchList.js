import { useState } from "react";
import { FlatList } from "react-native";
import { Label, Loadable } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { useSeriesList } from "../../../hooks/useSeriesList.js";
import { useShownStore } from "../../../hooks/useShownStore.js";
import { homeRowsOf } from "../homeRows.js";
import MatchRow from "./MatchRow.js";
import { EarlierMatches, InSeries, SeriesHeading } from "./SeriesRows.js";

const NO_MATCHES = { title: "No matches yet — tap New Match." };
const UNREADABLE = {
  title: "Could not read your matches",
  hint: "They are still on this device. Try again.",
};

/**
 * This device's matches, newest first, with each series' together.
 * Props: header, onOpenSeries(id), and those of MatchRow.
 */
export default function MatchList({ header, onOpenSeries, ...rowProps }) {
  const { matches } = useServices();
  // Home stays mounted under Settings, where a backup can add hundreds of matches.
  const { status, ids } = useShownStore(matches.view);
  const seriesList = useSeriesList({ settles: true });
  const isGrouped = seriesList.status !== "loading";
  const [unfolded, setUnfolded] = useState([]);

  const draw = {
    match: ({ key }) => <MatchRow id={key} {...rowProps} />,
    member: ({ key, series, latest }) => (
      <InSeries series={series}>
        <MatchRow id={key} latest={latest} {...rowProps} />
      </InSeries>
    ),
    heading: ({ series }) => (
      <SeriesHeading series={series} onPress={() => onOpenSeries(series.plan.id)} />
    ),
    more: ({ series, hidden }) => (
      <InSeries series={series}>
        <EarlierMatches count={hidden} onPress={() => setUnfolded([...unfolded, series.plan.id])} />
      </InSeries>
    ),
  };
  const ending = (
    <Loadable
      error={status === "failed" && { ...UNREADABLE, onRetry: seriesList.retry }}
      loading={status === "loading" || !isGrouped}
      empty={ids.length === 0 && NO_MATCHES}
    >
      <Label variant="caption" tone="soft" className="text-center">
        Hold a match to delete it.
      </Label>
    </Loadable>
  );
  return (
    <FlatList
      data={isGrouped ? homeRowsOf(ids, seriesList, unfolded) : []}
      renderItem={({ item }) => draw[item.kind](item)}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={5}
      ListHeaderComponent={header}
      ListFooterComponent={ending}
      contentContainerClassName="gap-3 px-4 pt-2 pb-4"
    />
  );
}
