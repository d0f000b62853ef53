// AppState, and Android's timers, none of which fires while the app is paused (JavaTimerManager.kt).
import { AppState, Platform } from "react-native";

const listeners = new Set();
const overdue = new Map();

AppState.addEventListener = (type, listener) => {
  if (type === "change") listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

for (const kind of ["Timeout", "Interval"]) {
  const { [`set${kind}`]: set, [`clear${kind}`]: clear } = globalThis;
  globalThis[`set${kind}`] = Object.assign((callback, ms, ...args) => {
    const fire = () => callback(...args);
    const isPaused = () => Platform.OS === "android" && AppState.currentState === "background";
    const timer = set(() => (isPaused() ? overdue.set(timer, fire) : fire()), ms);
    return timer;
  }, set);
  globalThis[`clear${kind}`] = Object.assign((timer) => {
    overdue.delete(timer);
    clear(timer);
  }, clear);
}

/** "background" locks the phone, and "active" brings the app back. */
export function setAppState(state) {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
  if (state !== "active") return;
  for (const [timer, fire] of overdue) {
    overdue.delete(timer);
    fire();
  }
}

export function resetAppState() {
  AppState.currentState = "active";
  listeners.clear();
  overdue.clear();
}
