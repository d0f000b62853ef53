import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useServices } from "../../../context/ServicesContext.js";

/** Follows a code while mounted. Returns the follower's `view`, and `reconnect`. */
export function useFollowedMatch(code) {
  const { follow } = useServices();
  const follower = useMemo(() => follow(code), [follow, code]);
  useEffect(() => follower.run(), [follower]);
  return { ...useStore(follower.view), reconnect: follower.reconnect };
}
