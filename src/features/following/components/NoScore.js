import { isErased } from "../../../../core/live/snapshot.js";
import { Button, Placeholder } from "../../../components/index.js";
import { CHECK_INTERNET, TOO_MANY_CODES, UNKNOWN_CODE, UNREADABLE, UPDATE } from "../messages.js";

const BY_CONNECTION = {
  connecting: { icon: "radio-outline", title: "Connecting…" },
  down: {
    icon: "cloud-offline-outline",
    title: "Reconnecting…",
    hint: CHECK_INTERNET,
  },
  unknown: {
    icon: "search-outline",
    title: UNKNOWN_CODE,
    hint: "Check the code. If it is right, wait here. The scorer may have no internet.",
  },
  limited: {
    icon: "time-outline",
    title: TOO_MANY_CODES,
    hint: "Wait here. The match will show in a few minutes.",
  },
};

/**
 * Says why there is no score to show.
 * - following: what useFollowedMatch returns
 * - onJoin: the viewer wants to type another code
 * - children: shown below the reason
 */
export default function NoScore({ following, onJoin, children }) {
  const { snapshot, unreadable, deleted, connection, reconnect } = following;
  const join = <Button label="Join by Code" variant="outline" onPress={onJoin} />;
  if (unreadable && !deleted) {
    return <Placeholder icon="alert-circle-outline" title={UNREADABLE} hint={UPDATE} />;
  }
  if (!snapshot && !deleted) {
    return (
      <Placeholder
        {...BY_CONNECTION[connection]}
        onRetry={connection !== "connecting" && reconnect}
      >
        {connection === "unknown" && join}
      </Placeholder>
    );
  }
  const isGone = deleted || isErased(snapshot);
  return (
    <Placeholder
      icon="close-circle-outline"
      title="Match no longer available."
      hint={
        isGone
          ? "The scorer deleted it, or stopped sharing it."
          : "The match was stopped, with no result."
      }
    >
      {children}
      {join}
    </Placeholder>
  );
}
