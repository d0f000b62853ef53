import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useServices } from "../../../context/ServicesContext.js";
import { servedScore } from "../browserPage";

/**
 * Follows a code while mounted. Returns the follower's `view`, `reconnecting` and `reconnect`. One
 * that `isListed` shows on Home afterwards.
 */
export function useFollowedMatch(code, { isListed = true } = {}) {
  const { follow } = useServices();
  const follower = useMemo(
    () => follow(code, servedScore(), { isListed }),
    [follow, code, isListed]
  );
  useEffect(() => follower.run(), [follower]);
  const view = useStore(follower.view);
  const reconnecting = !["connecting", "live"].includes(view.connection);
  return { ...view, reconnecting, reconnect: follower.reconnect };
}
