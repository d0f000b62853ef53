import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useServices } from "../../../context/ServicesContext.js";
import { servedScore } from "../browserPage";

/** Follows a code while mounted. Returns the follower's `view`, `reconnecting` and `reconnect`. */
export function useFollowedMatch(code) {
  const { follow } = useServices();
  const follower = useMemo(() => follow(code, servedScore()), [follow, code]);
  useEffect(() => follower.run(), [follower]);
  const view = useStore(follower.view);
  const reconnecting = !["connecting", "live"].includes(view.connection);
  return { ...view, reconnecting, reconnect: follower.reconnect };
}
