import { Loadable, Progress } from "../../../components/index.js";

const FAILED = { title: "Could not read your series", hint: "They are still on this device." };
const MISSING = {
  icon: "trophy-outline",
  title: "This series is not on this device",
  hint: "Maybe it was deleted. Go back to see your matches.",
};

/** Shows its children once all is read. Props: series, from `useSeries` or `useSeriesList`. */
export default function SeriesLoadable({
  series: { status, progress, isMissing, retry },
  children,
}) {
  return (
    <Loadable
      error={status === "failed" && { ...FAILED, onRetry: retry }}
      loading={status === "loading"}
      empty={isMissing && MISSING}
    >
      {status === "checking" ? (
        <Progress label="Adding up matches" {...progress} className="p-4" />
      ) : (
        children
      )}
    </Loadable>
  );
}
