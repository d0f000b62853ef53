import { useEffect } from "react";

// A browser lets go of the lock when the page hides, and Safari grants one only after a tap.
// Not "pointerdown": a finger counts as a tap only once it lifts.
const CHANCES = ["visibilitychange", "pointerup"];

function holdWakeLock() {
  let request = null;
  function ask() {
    if (request || document.hidden) return;
    const forget = () => void (request = null);
    request = navigator.wakeLock.request("screen");
    request.then((lock) => lock.addEventListener("release", forget), forget);
  }
  ask();
  CHANCES.forEach((event) => document.addEventListener(event, ask, true));
  return () => {
    CHANCES.forEach((event) => document.removeEventListener(event, ask, true));
    request?.then((lock) => lock.release()).catch(() => {});
  };
}

/** Keeps the screen on for as long as it is mounted. Plain http and older browsers have no lock. */
export default function KeepAwake() {
  useEffect(() => navigator.wakeLock && holdWakeLock(), []);
  return null;
}
