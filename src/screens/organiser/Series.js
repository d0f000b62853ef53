import { useState } from "react";
import { isClosed } from "../../../core/cricket/index.js";
import { IconButton, Loadable, Notice, Progress, Screen } from "../../components/index.js";
import { matchesText } from "../../features/matches/index.js";
import { SeriesTabs, ShareSeriesSheet, useSeries } from "../../features/series/index.js";

const FAILED = {
  title: "Could not read this series",
  hint: "Its matches are still on this device.",
};
const MISSING = {
  icon: "trophy-outline",
  title: "This series is not on this device",
  hint: "A match joins a series in New Match, or from its menu.",
};

/** Its address holds the id of one of its matches, so that no name goes to the server. */
export default function Series({ route, navigation }) {
  const { name, summaries, progress, unreadable, missing, failed, retry } = useSeries(
    route.params.id
  );
  const [part, setPart] = useState("Table");
  const [sharing, setSharing] = useState(false);
  const isShown = summaries && !missing && !failed;
  const open = ({ id, state }) =>
    navigation.navigate(isClosed(state) ? "Scorecard" : "Match", { id });
  return (
    <Screen
      title="Series"
      subtitle={name}
      actions={
        isShown && (
          <IconButton icon="share-social-outline" label="Share" onPress={() => setSharing(true)} />
        )
      }
      sheet={
        isShown &&
        sharing && (
          <ShareSeriesSheet {...{ name, summaries, part }} onClose={() => setSharing(false)} />
        )
      }
    >
      <Loadable
        error={failed && { ...FAILED, onRetry: retry }}
        loading={!progress && !missing}
        empty={missing && MISSING}
      >
        {unreadable > 0 && (
          <Notice
            text={`This leaves out ${matchesText(unreadable)} that cannot be read.`}
            className="mx-4 mb-2"
          />
        )}
        {summaries ? (
          <SeriesTabs summaries={summaries} onOpen={open} onShow={setPart} />
        ) : (
          <Progress label="Adding up matches" {...progress} className="p-4" />
        )}
      </Loadable>
    </Screen>
  );
}
