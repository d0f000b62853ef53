import { useMemo } from "react";
import { FlatList, View } from "react-native";
import { PLAYER_OF_THE_MATCH } from "../../../../core/cricket/index.js";
import { figuresOf, matchesOf } from "../../../../core/people/figures.js";
import { Icon, Label, PANEL, Panel, Tag, Tappable } from "../../../components/index.js";
import { Chip, ChipRow } from "../../../components/forms/index.js";
import { SendImageButton } from "../../files/index.js";
import { FiguresTable } from "../../scorecard/index.js";
import { outcomeText, partText, sidesText, whenText } from "../appearanceText.js";
import { clubOf } from "../text.js";
import PlayerCard from "./PlayerCard.js";

const isDetailed = ({ digest }) => digest.mode === "detailed";

/** `{ id, name, appearances }` for each series that the person has played in, the latest first. */
function seriesOf({ appearances }) {
  const all = new Map();
  for (const appearance of appearances.filter(isDetailed)) {
    const { series: id, name } = appearance.digest.filing ?? {};
    if (!id) continue;
    if (!all.has(id)) all.set(id, { id, name, appearances: [] });
    all.get(id).appearances.push(appearance);
  }
  return [...all.values()].reverse();
}

function EachSeries({ all, onChoose }) {
  const lines = all.map((series) => {
    const { matches, runs, wickets, dismissals } = figuresOf(series.appearances);
    const press = { label: `Show only ${series.name}`, onPress: () => onChoose(series) };
    return {
      id: series.id,
      name: series.name,
      figures: [matches, runs, wickets, dismissals],
      press,
    };
  });
  return (
    <Panel className="overflow-hidden">
      <FiguresTable heading="Series" columns={["M", "R", "W", "Field"]} lead="R" lines={lines} />
    </Panel>
  );
}

function MatchLine({ match, onPress }) {
  const { digest, appearances } = match;
  const part = partText(match);
  return (
    <Tappable
      testID="player-match"
      hint="Opens the scorecard"
      onPress={onPress}
      className={`flex-row items-center gap-2 py-2 pr-2 pl-3 ${PANEL}`}
    >
      <View className="min-w-0 flex-1 items-start gap-0.5">
        <Label variant="caption" tone="soft" className="max-w-full">
          {whenText(match)}
        </Label>
        <Label className="max-w-full">{sidesText(match)}</Label>
        {part !== "" && <Label variant="heading">{part}</Label>}
        <Label variant="caption" tone="soft" className="max-w-full">
          {outcomeText(match)}
        </Label>
        {appearances.some(({ place }) => place.id === digest.playerOfTheMatch) && (
          <Tag label={PLAYER_OF_THE_MATCH} tint="good" />
        )}
      </View>
      <Icon name="chevron-forward" size={18} tone="soft" />
    </Tappable>
  );
}

/**
 * One person's figures and matches.
 * - person: as the whole device knows them
 * - shown: the same, or as the series with the id `seriesId` knows them
 * - onSeries({ id, appearances } or null), unless only that series is known; onMatch(digest), and a `header`
 */
export default function PlayerPage({ person, shown, seriesId, header, onSeries, onMatch }) {
  const allSeries = useMemo(() => seriesOf(person), [person]);
  const figures = useMemo(() => figuresOf(shown.appearances), [shown]);
  const matches = useMemo(() => matchesOf(shown.appearances.filter(isDetailed)).reverse(), [shown]);
  const series = allSeries.find(({ id }) => id === seriesId);
  const about = [clubOf(shown), series?.name].filter(Boolean).join(" · ");
  const card = <PlayerCard name={shown.name} about={about} figures={figures} />;
  const top = (
    <View className="gap-3">
      {header}
      {series && onSeries && (
        <ChipRow label="Which matches">
          <Chip label="All matches" onPress={() => onSeries(null)} />
          <Chip label={series.name} chosen aria-current onPress={() => onSeries(series)} />
        </ChipRow>
      )}
      {card}
      {!series && allSeries.length > 0 && <EachSeries all={allSeries} onChoose={onSeries} />}
      {matches.length > 0 && (
        <Label role="heading" aria-level={2} variant="heading">
          Matches
        </Label>
      )}
    </View>
  );
  return (
    <>
      <FlatList
        key={seriesId}
        data={matches}
        keyExtractor={({ digest }) => digest.id}
        renderItem={({ item }) => <MatchLine match={item} onPress={() => onMatch(item.digest)} />}
        initialNumToRender={3}
        maxToRenderPerBatch={5}
        windowSize={5}
        ListHeaderComponent={top}
        contentContainerClassName="gap-2 px-4 pt-2 pb-4"
      />
      <View className="gap-2 border-t border-line px-4 py-3">
        <SendImageButton label="Share as an image" name={shown.name}>
          <View className="gap-3 p-4">
            {card}
            <Label variant="small" tone="soft" className="text-center">
              Live Cricket Scoring
            </Label>
          </View>
        </SendImageButton>
      </View>
    </>
  );
}
