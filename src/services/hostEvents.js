import { AppState } from "react-native";

/** Calls back when the network may have come or gone. Returns a function that stops it. */
export function onWake(callback) {
  const watch = AppState.addEventListener("change", (state) => state === "active" && callback());
  return () => watch.remove();
}

/** Only browsers have other tabs that write to the same storage. */
export const onOtherTabWrite = () => () => {};
