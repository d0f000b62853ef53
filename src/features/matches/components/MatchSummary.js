import { View } from "react-native";
import { countText, needText, scoreboardOf, scoresOf } from "../../../../core/cricket/index.js";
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

/** A match's teams, score and state. Props: match, unsaved. */
export default function MatchSummary({ match, unsaved }) {
  const board = scoreboardOf(match);
  const outcome = board.result ?? (board.state === "live" ? needText(board) : null);
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Label variant="caption" tone="soft" className="max-w-full grow">
          {`${dayAndTime(match.createdAt)} · ${roundOf(match.filing) ?? countText(match.setup.overs, "over")}`}
        </Label>
        {unsaved && <Tag label="Not saved" tint="danger" />}
        <Tag {...STATE_TAGS[isHandedOver(match) ? "moved" : board.state]} />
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
