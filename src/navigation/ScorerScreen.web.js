import { createStore, useStore } from "zustand";
import { Loadable, Screen } from "../components/index.js";
import { ServicesContext, useServices } from "../context/ServicesContext.js";

// Not React.lazy, which never tries again and holds its fallback for 300 ms.
const download = createStore(() => ({ screens: null, services: null, failed: false }));

const fetchScorer = () => import("./scorerDownload.js").catch(() => null);

// Any other visit needs it at once, so it comes while the fonts and settings do.
if (!location.pathname.startsWith("/watch/")) fetchScorer();

/** Downloads the rest of the app, and starts its services on top of the viewer's. */
export async function loadScorer(viewer) {
  const loaded = await fetchScorer();
  if (download.getState().screens) return;
  if (!loaded) return download.setState({ failed: true });
  const services = loaded.withScorerServices(viewer);
  download.setState({ screens: loaded.screens, services, failed: false });
}

/** Shows its route's screen once it is downloaded. Props: those that the navigator gives. */
export default function ScorerScreen(props) {
  const viewer = useServices();
  const { screens, services, failed } = useStore(download);
  const Shown = screens?.[props.route.name];
  if (Shown) {
    return (
      <ServicesContext value={services}>
        <Shown {...props} />
      </ServicesContext>
    );
  }
  if (!failed) return <Loadable loading />;
  async function retry() {
    await loadScorer(viewer);
    // The server may have a newer release by now, and with it files of other names.
    if (download.getState().failed && navigator.onLine) location.reload();
  }
  const error = {
    title: "Could not load this screen",
    hint: "Check your internet.",
    onRetry: retry,
  };
  return (
    <Screen title="Live Cricket Scoring" isHome={props.route.name === "Home"}>
      <Loadable error={error} />
    </Screen>
  );
}
