import { useServices } from "../context/ServicesContext.js";
import { loadScorer } from "./ScorerScreen.web.js";

// Only tools/buildWeb.js makes a worker, and browsers offer them only on https and localhost.
const WORKER = process.env.EXPO_PUBLIC_SERVICE_WORKER;
const workers = WORKER && navigator.serviceWorker;

/** These are in the second download, but their visitors need nothing offline. */
const WATCHING = ["LiveSeries", "LivePlayer", "Scoreboard", "Overlay"];

let currentScreen;
let replaced = false;

async function keepUpToDate(mayReload) {
  const registration = await workers.register(WORKER);
  if (!mayReload()) return;
  if (replaced) return location.reload();
  if (!registration.waiting || !workers.controller) return registration.update();
  workers.oncontrollerchange = () => {
    replaced = true;
    if (mayReload()) location.reload();
  };
  registration.waiting.postMessage("activate-if-alone");
}

/** Plain http has no worker to keep these, and they must be here before the network goes. */
const loadLibraries = () => Promise.allSettled([import("fflate"), import("html2canvas")]);

/** A scorer who opens a friend's link may have balls that the server still lacks. */
async function sendWhatWaits(services) {
  if (await services.sharesAnything()) loadScorer(services);
}

/**
 * Returns a function to call with each screen's name as it is reached. It fetches the rest of the
 * app for use offline, unless the visitor only watches, and takes up a new release on Home.
 */
export function useOfflineApp() {
  const services = useServices();
  const mayReload = () => currentScreen === "Home" && !services.saver.hasUnsavedChanges();
  return (screen) => {
    currentScreen = screen;
    if (screen === "LiveView") return void sendWhatWaits(services);
    const loaded = loadScorer(services);
    if (WATCHING.includes(screen)) return;
    loaded.then(loadLibraries);
    // It fails with no network, and the next screen tries again.
    if (workers) keepUpToDate(mayReload).catch(() => {});
  };
}
