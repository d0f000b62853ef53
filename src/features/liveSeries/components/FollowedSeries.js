import { useEffect, useState } from "react";
import { isErased } from "../../../../core/live/snapshot.js";
import { IconButton, Label, Notice, Screen } from "../../../components/index.js";
import { UNREADABLE, UPDATE, useTabTitle } from "../../following/index.js";
import { matchesText } from "../../matches/index.js";
import { WatchedCode } from "../../players/index.js";
import { SeriesTabs } from "../../series/index.js";
import { useFollowedSeries } from "../hooks/useFollowedSeries.js";
import FollowingLine from "./FollowingLine.js";
import NoSeries from "./NoSeries.js";
import SeriesInviteSheet from "./SeriesInviteSheet.js";
import WithFigures from "./WithFigures.js";

const showsFigures = (part) => ["Players", "Awards"].includes(part);

/**
 * The organiser's own tabs, live and read-only.
 * - code: the series to follow, and `part`, the tab in front
 * - onMatch(code): one of its matches was tapped
 * - onIsMatch: the code turned out to be a match's
 */
export default function FollowedSeries({ code, part, onMatch, onIsMatch }) {
  const following = useFollowedSeries(code, { wantsFigures: showsFigures(part) });
  const { view, standings, snapshot, deleted, unreadable, figuresState } = following;
  const [sharing, setSharing] = useState(null);
  const isShown = Boolean(standings) && !deleted;
  useTabTitle(isShown ? view.plan.name : null);
  const isMatch = Boolean(snapshot) && !isErased(snapshot);
  useEffect(() => void (isMatch && onIsMatch()), [isMatch, onIsMatch]);
  if (!isShown) {
    return (
      <Screen title="Live View" subtitle={`Code ${code}`}>
        {!isMatch && <NoSeries following={following} />}
      </Screen>
    );
  }

  const actions = {
    open: (id) => onMatch(view.rows.find((row) => row.id === id).code),
    share: () => setSharing({ postsAtOnce: true }),
  };
  const sheet = sharing && (
    <SeriesInviteSheet
      code={code}
      standings={standings}
      part={showsFigures(part) && figuresState !== "ready" ? null : part}
      onClose={() => setSharing(null)}
      {...sharing}
    />
  );
  const layout = ({ route, children }) =>
    showsFigures(route.name) ? (
      <WithFigures state={figuresState}>{children}</WithFigures>
    ) : (
      children
    );
  return (
    <Screen
      title={view.plan.name}
      subtitle={<FollowingLine code={code} following={following} />}
      actions={<IconButton icon="share-social" label="Share" onPress={() => setSharing({})} />}
      sheet={sheet}
    >
      {unreadable && (
        <Notice tint="caution" text={`${UNREADABLE} ${UPDATE}`} className="mx-4 mb-2" />
      )}
      {view.unreadable > 0 && (
        <Label variant="caption" tone="soft" className="px-4 pb-2">
          {`This leaves out ${matchesText(view.unreadable)} that cannot be read.`}
        </Label>
      )}
      <WatchedCode value={code}>
        <SeriesTabs standings={standings} actions={actions} layout={layout} />
      </WatchedCode>
    </Screen>
  );
}
