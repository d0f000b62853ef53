import { View } from "react-native";
import { countText, otherTeam, scoreboardOf } from "../../../../core/cricket/index.js";
import { Label, Tag } from "../../../components/index.js";
import { needText, scoreLine } from "../../scorecard/index.js";

const STATE_TAGS = {
  setup: { label: "Setup", tint: "plain" },
  live: { label: "Live", tint: "danger" },
  break: { label: "Innings break", tint: "caution" },
  completed: { label: "Completed", tint: "good" },
  abandoned: { label: "Abandoned", tint: "plain" },
};

const DAY = new Intl.DateTimeFormat(undefined, { day: "numeric", month: "short", year: "numeric" });

/** A match's teams, score and state. Props: match, unsaved. */
export default function MatchSummary({ match, unsaved }) {
  const board = scoreboardOf(match);
  const first = board.innings[0]?.team ?? "A";
  const outcome = board.result ?? (board.state === "live" ? needText(board) : null);
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Label variant="caption" tone="soft" className="max-w-full grow">
          {`${DAY.format(match.createdAt)} · ${countText(match.setup.overs, "over")}`}
        </Label>
        {unsaved && <Tag label="Not saved" tint="danger" />}
        <Tag {...STATE_TAGS[board.state]} />
      </View>
      {[first, otherTeam(first)].map((team, index) => (
        <View key={team} className="flex-row flex-wrap justify-between gap-x-3">
          <Label variant="heading" className="max-w-full">
            {board.teams[team]}
          </Label>
          {board.innings[index] && (
            <Label variant="heading">{scoreLine(board.innings[index])}</Label>
          )}
        </View>
      ))}
      {outcome && (
        <Label variant="label" tone={board.result ? "primary" : "chase"}>
          {outcome}
        </Label>
      )}
    </>
  );
}
