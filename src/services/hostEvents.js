// Each of these that takes a callback returns a function that stops it.
import { AppState } from "react-native";

function onAppState(wanted, callback) {
  const watch = AppState.addEventListener("change", (state) => state === wanted && callback());
  return () => watch.remove();
}

/** Calls back when the network may have come or gone. */
export const onWake = (callback) => onAppState("active", callback);

/** Calls back as the app leaves the screen, after which Android fires none of its timers. */
export const onBackground = (callback) => onAppState("background", callback);

/** Asks before the app closes while `shouldAsk()`. Only browsers allow it. */
export const confirmClosing = (_shouldAsk) => () => {};

/** Resolves once what has changed is on screen. A phone draws on a thread of its own. */
export const afterPaint = async () => {};
