import { isErased } from "../../../../core/live/snapshot.js";
import { Placeholder } from "../../../components/index.js";
import { TOO_MANY_CODES, UNKNOWN_CODE, UNREADABLE, UPDATE } from "../messages.js";

const BY_CONNECTION = {
  connecting: { icon: "radio-outline", title: "Connecting…" },
  down: {
    icon: "cloud-offline-outline",
    title: "Reconnecting…",
    hint: "The server cannot be reached. Check your connection.",
  },
  unknown: {
    icon: "search-outline",
    title: UNKNOWN_CODE,
    hint: "Check the code. If the scorer is offline, the match shows here once they connect.",
  },
  limited: {
    icon: "time-outline",
    title: TOO_MANY_CODES,
    hint: "Stay here, and the match shows in a few minutes.",
  },
};

/**
 * Says why there is no score to show.
 * - following: what useFollowedMatch returns
 * - children: shown below the reason
 */
export default function NoScore({ following, children }) {
  const { snapshot, unreadable, deleted, connection, reconnect } = following;
  if (unreadable && !deleted) {
    return <Placeholder icon="alert-circle-outline" title={UNREADABLE} hint={UPDATE} />;
  }
  if (!snapshot && !deleted) {
    return (
      <Placeholder
        {...BY_CONNECTION[connection]}
        onRetry={connection !== "connecting" && reconnect}
      />
    );
  }
  const isGone = deleted || isErased(snapshot);
  return (
    <Placeholder
      icon="close-circle-outline"
      title="Match no longer available."
      hint={isGone ? "The scorer deleted it, or stopped sharing it." : "The scorer abandoned it."}
    >
      {children}
    </Placeholder>
  );
}
