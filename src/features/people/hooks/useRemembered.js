import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { rememberedFrom } from "../../../../core/people/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { useDigests } from "../../../hooks/useDigests.js";
import { useRoster } from "../../../hooks/useRoster.js";

function withOthers(own, shared) {
  const held = new Set(own.map(({ id }) => id));
  const elsewhere = shared.filter(({ id }) => !held.has(id));
  return [...own, ...elsewhere].sort((one, other) => one.createdAt - other.createdAt);
}

/**
 * The `teams`, `people` and `lastRules` of this device's matches, leaving out the one `exceptId`,
 * with the `status` and `retry` of their digests. Those that other phones scored in a shared
 * `series` of `useSeriesList` count too.
 */
export function useRemembered(exceptId, series) {
  const forgotten = useStore(useServices().people.view, (state) => state.forgotten);
  const { digests: all, status, retry } = useDigests();
  const others = useShallow((digests) => digests.filter(({ id }) => id !== exceptId));
  const digests = others(series?.view ? withOthers(all, series.digests) : all);
  const roster = useRoster(digests);
  const known = useMemo(
    () => rememberedFrom(digests, roster, forgotten),
    [digests, roster, forgotten]
  );
  return { ...known, status, retry };
}
