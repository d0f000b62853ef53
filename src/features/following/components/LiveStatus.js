import { View } from "react-native";
import { Notice, Tag, useTextScale } from "../../../components/index.js";
import { LARGE_TEXT } from "../../../theme/text.js";
import { UNREADABLE, UPDATE } from "../messages.js";
import LastChange from "./LastChange.js";

const STATE_TAGS = {
  setup: { label: "At the toss", tint: "plain" },
  live: { label: "Live", tint: "danger" },
  break: { label: "Innings break", tint: "caution" },
  completed: { label: "Match finished", tint: "good" },
};

/**
 * The match's state and how far the score can be trusted. It keeps its height when the connection
 * drops, so that the score under it stays still.
 * - following: what useFollowedMatch returns
 */
export default function LiveStatus({ following }) {
  const { snapshot, changedAt, unreadable, reconnecting } = following;
  const stateHolds = !unreadable && !(reconnecting && snapshot.state === "live");
  // Large text may need two lines, so it always has them.
  const lines = useTextScale() >= LARGE_TEXT ? "min-h-[3rem] content-center" : "";
  return (
    <>
      <View className={`flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 ${lines}`}>
        {stateHolds && <Tag {...STATE_TAGS[snapshot.state]} />}
        {reconnecting && (
          <View className="grow">
            <Tag label="Reconnecting…" tint="caution" />
          </View>
        )}
        {!(stateHolds && reconnecting) && <LastChange at={changedAt} />}
      </View>
      {unreadable && <Notice tint="caution" text={`${UNREADABLE} ${UPDATE}`} />}
    </>
  );
}
