import { useState } from "react";
import { FlatList } from "react-native";
import { Label, Loadable } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { useDigests } from "../../../hooks/useDigests.js";
import { useSeriesList } from "../../../hooks/useSeriesList.js";
import { useShownStore } from "../../../hooks/useShownStore.js";
import MatchRow from "./MatchRow.js";
import { EarlierMatches, InSeries, SeriesHeading } from "./SeriesRows.js";

// A weekend shows whole, and a season does not bury the matches below it.
const SHOWN_AT_FIRST = 10;

const NO_MATCHES = { icon: "tennisball-outline", title: "No matches yet — tap New Match." };
const UNREADABLE = {
  title: "Could not read your matches",
  hint: "They are still on this device. Try again.",
};

/** A series stands where its newest match would. `unfolded` has the keys of those shown whole. */
function rowsOf(ids, seriesList, unfolded) {
  const seriesOf = new Map(seriesList.flatMap((series) => series.ids.map((id) => [id, series])));
  return ids.flatMap((id) => {
    const series = seriesOf.get(id);
    if (!series) return { kind: "match", key: id };
    if (id !== series.ids[0]) return [];
    const shown = unfolded.includes(series.key) ? series.ids : series.ids.slice(0, SHOWN_AT_FIRST);
    const hidden = series.ids.length - shown.length;
    return [
      { kind: "heading", key: `heading ${series.key}`, series },
      ...shown.map((key) => ({ kind: "member", key })),
      ...(hidden > 0 ? [{ kind: "more", key: `more ${series.key}`, series, hidden }] : []),
    ];
  });
}

/**
 * This device's matches, newest first, with each series' together.
 * Props: header, onOpenSeries(id of its first match), and those of MatchRow.
 */
export default function MatchList({ header, onOpenSeries, ...rowProps }) {
  const { matches } = useServices();
  // Home stays mounted under Settings, where a backup can add hundreds of matches.
  const { status, ids } = useShownStore(matches.view);
  const { status: digestStatus, retry } = useDigests();
  const isGrouped = digestStatus !== "loading";
  const seriesList = useSeriesList();
  const [unfolded, setUnfolded] = useState([]);

  const draw = {
    match: ({ key }) => <MatchRow id={key} {...rowProps} />,
    member: ({ key }) => (
      <InSeries>
        <MatchRow id={key} {...rowProps} />
      </InSeries>
    ),
    heading: ({ series }) => (
      <SeriesHeading
        name={series.name}
        count={series.ids.length}
        onPress={() => onOpenSeries(series.ids.at(-1))}
      />
    ),
    more: ({ series, hidden }) => (
      <InSeries>
        <EarlierMatches count={hidden} onPress={() => setUnfolded([...unfolded, series.key])} />
      </InSeries>
    ),
  };
  const ending = (
    <Loadable
      error={status === "failed" && { ...UNREADABLE, onRetry: retry }}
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
      data={isGrouped ? rowsOf(ids, seriesList, unfolded) : []}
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
