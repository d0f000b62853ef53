import { useMemo, useState } from "react";
import { readSeriesView } from "../../../../core/series/sharedView.js";
import { standingsOf } from "../../../../core/series/standings.js";

/**
 * Reads a follower's `series`, with any players' `figures`. Gives its `view` and `standings`, which
 * are null until it has come. If the latest is `unreadable`, they are of the last that was not.
 */
export function useStandings({ series, unreadable }, figures) {
  const latest = useMemo(() => series && readSeriesView(series, figures), [series, figures]);
  const [held, hold] = useState(latest);
  if (latest && latest !== held) hold(latest);
  const view = series && (latest ?? held);
  const standings = useMemo(
    () =>
      view &&
      standingsOf(
        view.plan,
        view.rows.map(({ digest }) => digest)
      ),
    [view]
  );
  return { view, standings, unreadable: unreadable || (Boolean(series) && !latest) };
}
