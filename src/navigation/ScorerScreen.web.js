import { createStore, useStore } from "zustand";
import { Loadable, Screen } from "../components/index.js";

// Not React.lazy, which never tries again and holds its fallback for 300 ms.
const download = createStore(() => ({ screens: null, failed: false }));

/** One download for them all: Metro puts what two of them would share into every first visit. */
export const loadScorerScreens = () =>
  import("./scorerScreens.js").then(
    (screens) => download.setState({ screens, failed: false }),
    () => download.setState({ failed: true })
  );

async function retry() {
  await loadScorerScreens();
  // The server may have a newer release by now, and with it files of other names.
  if (download.getState().failed && navigator.onLine) location.reload();
}

/** Shows its route's screen once it is downloaded. Props: those that the navigator gives. */
export default function ScorerScreen(props) {
  const { screens, failed } = useStore(download);
  const Shown = screens?.[props.route.name];
  if (Shown) return <Shown {...props} />;
  const error = {
    title: "Could not load this screen",
    hint: "Check your internet.",
    onRetry: retry,
  };
  return (
    <Screen title="Live Cricket Scoring">
      <Loadable error={failed && error} loading />
    </Screen>
  );
}
