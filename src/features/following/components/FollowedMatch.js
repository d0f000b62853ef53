import { ScrollView, View } from "react-native";
import { isErased } from "../../../../core/live/snapshot.js";
import { Announcement, Notice, Screen, Tag, Placeholder } from "../../../components/index.js";
import {
  FreeHitBanner,
  ResultBand,
  ScoreHeader,
  ScorecardTabs,
  fixtureText,
  spokenScore,
} from "../../scorecard/index.js";
import { useFollowedMatch } from "../hooks/useFollowedMatch.js";
import { UNKNOWN_CODE } from "../messages.js";
import LastChange from "./LastChange.js";

const BEFORE_A_SCORE = {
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
};

const STATE_TAGS = {
  setup: { label: "At the toss", tint: "plain" },
  live: { label: "Live", tint: "danger" },
  break: { label: "Innings break", tint: "caution" },
  completed: { label: "Match finished", tint: "good" },
};

// Large text must still leave room for the tabs.
const HEADER_AREA = { maxHeight: "55%", flexGrow: 0, flexShrink: 0 };

/** The scorer's header and Scorecard, read-only. Props: code. */
export default function FollowedMatch({ code }) {
  const { snapshot: board, link, reconnect } = useFollowedMatch(code);
  if (!board || board.state === "abandoned") {
    return (
      <Screen title="Live View" subtitle={code}>
        {board ? (
          <Placeholder
            icon="close-circle-outline"
            title="Match no longer available."
            hint={`The scorer ${isErased(board) ? "deleted" : "abandoned"} it.`}
          />
        ) : (
          <Placeholder {...BEFORE_A_SCORE[link]} onRetry={link !== "connecting" && reconnect} />
        )}
      </Screen>
    );
  }
  const tag = (
    <View className="items-end pr-3 pl-2">
      <Tag {...STATE_TAGS[board.state]} />
      <LastChange at={board.updatedAt} />
    </View>
  );
  return (
    <Screen title="Live View" subtitle={fixtureText(board.teams)} actions={tag}>
      {["down", "unknown"].includes(link) && (
        <Notice tint="caution" text="Reconnecting…" className="mx-4 mb-2" />
      )}
      {board.innings.length > 0 && (
        <ScrollView tabIndex={0} style={HEADER_AREA} contentContainerClassName="gap-2 px-4 pb-1">
          {board.result && <ResultBand board={board} />}
          <ScoreHeader board={board} />
          {board.freeHit && <FreeHitBanner />}
        </ScrollView>
      )}
      <ScorecardTabs board={board} />
      <Announcement text={spokenScore(board)} />
    </Screen>
  );
}
