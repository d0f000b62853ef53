import { View } from "react-native";
import {
  countText,
  needText,
  resultText,
  scoreboardOf,
  scoresOf,
} from "../../../../core/cricket/index.js";
import { roundOf } from "../../../../core/series/filing.js";
import { isHandedOver } from "../../../../core/live/sharing.js";
import { hasRivals } from "../../../../core/record/copies.js";
import { Label, Tag } from "../../../components/index.js";
import { dayAndTime } from "../../../utils/dates.js";
import TeamScores from "./TeamScores.js";

const STATE_TAGS = {
  setup: { label: "Setup", tint: "plain" },
  live: { label: "Live", tint: "danger" },
  break: { label: "Innings break", tint: "caution" },
  completed: { label: "Completed", tint: "good" },
  abandoned: { label: "Abandoned", tint: "plain" },
  moved: { label: "Handed over", tint: "plain" },
};

/**
 * A match's teams, score and state. Props: match, unsaved, and `latest`, the digest that its shared
 * series has, where this device's copy is behind.
 */
export default function MatchSummary({ match, latest, unsaved }) {
  const board = latest
    ? { ...latest, result: latest.result && resultText(latest.result, latest.teams) }
    : scoreboardOf(match);
  const outcome = board.result ?? (board.state === "live" && !latest ? needText(board) : null);
  const hasMoved = isHandedOver(match) && !latest?.result;
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Label variant="caption" tone="soft" className="max-w-full grow">
          {`${dayAndTime(match.createdAt)} · ${roundOf(match.filing) ?? countText(match.setup.overs, "over")}`}
        </Label>
        {unsaved && <Tag label="Not saved" tint="danger" />}
        <Tag {...STATE_TAGS[hasMoved ? "moved" : board.state]} />
      </View>
      <TeamScores scores={scoresOf(board)} />
      {outcome && (
        <Label variant="label" tone={board.result ? "primary" : "chase"}>
          {outcome}
        </Label>
      )}
      {hasRivals(match) && (
        <Label variant="label" tone="caution">
          Two versions. Open it to choose.
        </Label>
      )}
    </>
  );
}
