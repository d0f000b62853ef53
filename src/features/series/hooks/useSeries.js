import { useMemo } from "react";
import { replanAll } from "../../../../core/series/planning.js";
import { standingsOf } from "../../../../core/series/standings.js";
import { formatOf } from "../../../../core/series/starting.js";
import { useServices } from "../../../context/ServicesContext.js";
import { useEditsIn } from "../../../hooks/useRoster.js";
import { useSeriesList } from "../../../hooks/useSeriesList.js";
import { useLiveSeries } from "../../seriesSharing/index.js";
import { useUsualFormat } from "./useUsualFormat.js";

/**
 * One of this device's series, beside all that `useSeriesList` gives. Once every match is checked
 * it has `standings` and a `format`, unless it `isMissing`. `change(…changes)` takes those of
 * core/series/planning.js, and returns why they were refused, or nothing. A shared one is
 * kept live, and on a scorer's device it `isScorers`, and its plan cannot be changed.
 */
export function useSeries(id) {
  const { plans } = useServices();
  const all = useSeriesList({ settles: true });
  const usual = useUsualFormat();
  const editsIn = useEditsIn();
  const series = all.byId.get(id);
  const { plan, digests } = series ?? {};
  const state = all.states.get(plan?.id);
  useLiveSeries(series?.view);
  const isReady = all.status === "ready";
  const standings = useMemo(
    () => (isReady && plan ? standingsOf(plan, digests) : null),
    [isReady, plan, digests]
  );

  function change(...changes) {
    let refusal;
    plans.change(plan, (latest) => {
      const done = replanAll(latest, digests, changes);
      refusal = done.error;
      return done.plan;
    });
    return refusal;
  }

  return {
    ...all,
    ...state,
    ...series,
    isScorers: state?.access?.role === "scorer",
    standings,
    edits: editsIn(plan),
    format: (standings && formatOf(standings)) ?? usual,
    isMissing: isReady && !series,
    change,
  };
}
