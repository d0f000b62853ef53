import { useEffect } from "react";
import { useStore } from "zustand";
import { useServices } from "../../../context/ServicesContext.js";

/**
 * How a shared series of `useSeries` is reaching the server: the last outcome of its job, whose
 * `state` is "active" or why it is not. `hasLinks` says that the server goes by this device's links.
 */
export function useSending({ plan: { id }, access, unsaved, rivals }) {
  const { api, publisher, sharedSeries } = useServices();
  const job = sharedSeries.jobOf(id);
  const lastTry = useStore(publisher.view, (tries) => tries[job]);
  // While the match in play cannot get through, the series is not even tried.
  const isOffline = useStore(publisher.view, (tries) =>
    Object.values(tries).some(({ state }) => state === "offline")
  );
  useEffect(() => void publisher.check(job), [publisher, job]);

  const isOrganiser = access.role === "organiser";
  const obstacle =
    (!api && "noServer") ||
    (access.isOld && (isOrganiser ? "refused" : "oldLink")) ||
    (isOrganiser && rivals.length > 0 && lastTry?.state === "contested" && "contested") ||
    (unsaved && "unsaved") ||
    (isOffline && "offline");
  const state = obstacle || (lastTry?.state ?? "connecting");
  return { ...lastTry, state, hasLinks: !access.isOld && lastTry?.link === access.number };
}
