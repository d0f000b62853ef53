import { useSyncExternalStore } from "react";

function subscribe(onChange) {
  window.addEventListener("hashchange", onChange);
  return () => window.removeEventListener("hashchange", onChange);
}

export const useFragment = () => useSyncExternalStore(subscribe, () => window.location.hash);
