import { FlatList, View } from "react-native";
import { Label } from "../../../components/index.js";
import FixtureCard from "./FixtureCard.js";
import SectionTitle from "./SectionTitle.js";

// Phones and browsers cannot make an image of any height.
const MOST_IN_AN_IMAGE = 20;

const rowsOf = (sections) =>
  sections.flatMap(({ title, entries }) => [{ key: `title ${title}`, heading: title }, ...entries]);

const drawRow = (row, actions) =>
  row.heading ? (
    <SectionTitle key={row.key}>{row.heading}</SectionTitle>
  ) : (
    <FixtureCard key={row.key} entry={row} actions={actions} />
  );

/** Fixtures and matches. Props: sections (schedule.js), actions (FixtureCard's), header, footer, empty. */
export function ScheduleList({ sections, actions, header, footer, empty }) {
  return (
    <FlatList
      data={rowsOf(sections)}
      renderItem={({ item }) => drawRow(item, actions)}
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      windowSize={5}
      tabIndex={0}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      contentContainerClassName="grow gap-3 px-4 pb-4"
    />
  );
}

/** The same for an image. Where there are too many, each section gives up its last ones in turn. */
export function SchedulePicture({ sections }) {
  const countUpTo = (most) =>
    sections.reduce((sum, { entries }) => sum + Math.min(entries.length, most), 0);
  let most = MOST_IN_AN_IMAGE;
  while (most > 1 && countUpTo(most) > MOST_IN_AN_IMAGE) most -= 1;
  const shown = sections.map(({ title, entries }) => ({ title, entries: entries.slice(0, most) }));
  const leftOut = countUpTo(Infinity) - countUpTo(most);
  return (
    <View className="gap-3">
      {rowsOf(shown).map((row) => drawRow(row))}
      {leftOut > 0 && <Label tone="soft">{`And ${leftOut} more`}</Label>}
    </View>
  );
}
