import { FlatList } from "react-native";
import { Label, PANEL, Panel, Tappable } from "../../../components/index.js";
import { dayAndTime } from "../../../utils/dates.js";
import { TeamScores } from "../../matches/index.js";

// Phones and browsers cannot make an image of any height.
const MOST_IN_AN_IMAGE = 20;
const ROW = "gap-1 px-4 py-3";

function Result({ number, summary: { knockout, createdAt, scores, outcome, state } }) {
  return (
    <>
      <Label variant="caption" tone="soft">
        {`${knockout ?? `Match ${number}`} · ${dayAndTime(createdAt)}`}
      </Label>
      <TeamScores scores={scores} variant="label" />
      <Label variant="small" tone={state === "completed" ? "primary" : "soft"}>
        {outcome}
      </Label>
    </>
  );
}

/** A series' matches in the order played. Props: summaries, header, onOpen(summary). */
export function ResultList({ summaries, header, onOpen }) {
  return (
    <FlatList
      data={summaries}
      renderItem={({ item, index }) => (
        <Tappable testID="result-row" onPress={() => onOpen(item)} className={`${ROW} ${PANEL}`}>
          <Result number={index + 1} summary={item} />
        </Tappable>
      )}
      initialNumToRender={5}
      maxToRenderPerBatch={5}
      windowSize={5}
      ListHeaderComponent={header}
      contentContainerClassName="gap-3 px-4 pt-2 pb-4"
    />
  );
}

/** The same for an image. Props: summaries. */
export function LatestResults({ summaries }) {
  const leftOut = Math.max(summaries.length - MOST_IN_AN_IMAGE, 0);
  return (
    <>
      {leftOut > 0 && (
        <Label tone="soft">{`The latest ${MOST_IN_AN_IMAGE} of ${summaries.length} matches`}</Label>
      )}
      {summaries.slice(leftOut).map((summary, index) => (
        <Panel key={summary.id} className={ROW}>
          <Result number={leftOut + index + 1} summary={summary} />
        </Panel>
      ))}
    </>
  );
}
