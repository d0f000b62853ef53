import { useState } from "react";
import { readScorerLink, scorerPath } from "../../../core/live/scorerLink.js";
import { Loadable, Screen, ScrollBody } from "../../components/index.js";
import { JoinSeriesPanel } from "../../features/seriesSharing/index.js";
import { TakeOverPanel, useFragment } from "../../features/sharing/index.js";

const INCOMPLETE = {
  title: "Part of this link is missing",
  hint: "You cannot score with only a match code. Ask the scorer for the full scorer's link.",
};

/** Where a match's or a series' private link leads. Its route has the `code`, and the `key` if the link was pasted. */
export default function TakeOver({ route, navigation }) {
  const { code, key } = route.params;
  const fragment = useFragment();
  const link =
    readScorerLink(`/score/${code}${fragment}`) ?? readScorerLink(scorerPath({ code, key }));
  const [seriesKey, setSeriesKey] = useState(null);
  if (link?.key === seriesKey)
    return (
      <Screen title="Join a series">
        <JoinSeriesPanel
          code={link.code}
          linkKey={link.key}
          onJoined={(id) => navigation.replace("Series", { id })}
        />
      </Screen>
    );
  return (
    <Screen title="Take Over">
      {link ? (
        <TakeOverPanel
          key={link.key}
          code={link.code}
          linkKey={link.key}
          onScoring={(id) => navigation.replace("Match", { id })}
          onSeries={() => setSeriesKey(link.key)}
        />
      ) : (
        <ScrollBody>
          <Loadable error={INCOMPLETE} />
        </ScrollBody>
      )}
    </Screen>
  );
}
