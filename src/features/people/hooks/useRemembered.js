import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { rememberedFrom } from "../../../../core/people/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { useDigests } from "../../../hooks/useDigests.js";
import { useRoster } from "../../../hooks/useRoster.js";

/**
 * The `teams`, `people` and `lastRules` of this device's matches, leaving out the one `exceptId`,
 * with the `status` and `retry` of their digests.
 */
export function useRemembered(exceptId) {
  const forgotten = useStore(useServices().people.view, (state) => state.forgotten);
  const { digests: all, status, retry } = useDigests();
  const others = useShallow((digests) => digests.filter(({ id }) => id !== exceptId));
  const digests = others(all);
  const roster = useRoster(digests);
  const known = useMemo(
    () => rememberedFrom(digests, roster, forgotten),
    [digests, roster, forgotten]
  );
  return { ...known, status, retry };
}
