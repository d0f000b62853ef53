import { useIsFocused } from "@react-navigation/native";
import { useEffect, useReducer, useState } from "react";
import { nameKey } from "../../../../core/cricket/index.js";
import { summaryOf } from "../../../../core/series/summary.js";
import { useServices } from "../../../context/ServicesContext.js";
import { useDigests } from "../../../hooks/useDigests.js";
import { useSeriesList } from "../../../hooks/useSeriesList.js";
import { inSlices } from "../../../utils/inSlices.js";

/** Calls `show` with progress, then with what was read. Returns a function that stops it. */
function readMatches({ matches }, ids, show) {
  let stopped = false;
  const report = (fields) => stopped || show((shown) => ({ ...shown, ...fields }));
  async function summarise(id) {
    if (stopped) return null;
    const { match } = await matches.read(id);
    return match && summaryOf(match);
  }
  inSlices(ids, summarise, (progress) => report({ progress, failed: false })).then(
    (all) =>
      report({ summaries: all.filter(Boolean), unreadable: all.filter((one) => !one).length }),
    () => report({ failed: true })
  );
  return () => void (stopped = true);
}

/**
 * The series that the match `id` is in, read afresh whenever its screen comes into view. Returns
 * its `name`, `progress`, then `summaries` (oldest first) and how many matches were `unreadable`;
 * or `missing`; or `failed`, with `retry`.
 */
export function useSeries(id) {
  const services = useServices();
  const { matches } = services;
  const { status, byId, retry } = useDigests();
  const isListed = status === "ready";

  // Held on to, since that match can leave the series while this screen waits underneath.
  const [name, setName] = useState(null);
  if (!name && byId.get(id)?.filing) setName(byId.get(id).filing.name);
  const series = useSeriesList().find(({ key }) => name && key === nameKey(name));

  const [shown, show] = useState({});
  const [revision, readAgain] = useReducer((count) => count + 1, 0);
  const ids = useIsFocused() && isListed && series?.ids;
  useEffect(() => (ids ? matches.onSaved(readAgain) : undefined), [matches, ids]);
  useEffect(
    () => (ids ? readMatches(services, [...ids].reverse(), show) : undefined),
    [services, ids, revision]
  );

  return {
    ...shown,
    name: series?.name,
    missing: isListed && !series,
    failed: shown.failed || status === "failed",
    retry,
  };
}
