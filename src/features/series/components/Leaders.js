import { View } from "react-native";
import { Label, Panel, useTextScale } from "../../../components/index.js";
import { LARGE_TEXT } from "../../../theme/text.js";
import { leaderLists } from "../text.js";

const Rank = ({ rank }) => (
  <View
    className={`size-7 items-center justify-center rounded-full ${rank === 1 ? "bg-primary" : "bg-tint"}`}
  >
    <Label variant="mark" tone={rank === 1 ? "onPrimary" : "primary"}>
      {rank}
    </Label>
  </View>
);

/** When it `isStacked` the rank and the figure go above, so that the name has the whole width. */
function LeaderRow({ rank, isStacked, leader: { name, team, figure, detail } }) {
  const total = (
    <Label variant="heading" tone="primary" className="ml-auto">
      {figure}
    </Label>
  );
  return (
    <View
      role="listitem"
      className="flex-row flex-wrap items-center gap-x-2 border-t border-line px-3 py-2"
    >
      <Rank rank={rank} />
      {isStacked && total}
      <View
        className={`flex-row flex-wrap items-baseline gap-x-2 ${isStacked ? "w-full" : "flex-1"}`}
      >
        <Label variant="label" className="max-w-full">
          {name}
        </Label>
        <Label variant="caption" tone="soft" className="max-w-full">
          {team}
        </Label>
        <Label variant="caption" tone="soft" className="w-full">
          {detail}
        </Label>
      </View>
      {!isStacked && total}
    </View>
  );
}

/** Props: summaries, of the series' matches, and `room`, which only an image gives. */
export default function Leaders({ summaries, room }) {
  // An image widens with the text, and a screen cannot.
  const isStacked = useTextScale() >= LARGE_TEXT && !room;
  return leaderLists(summaries).map(({ title, leaders }) => (
    <Panel key={title} className="overflow-hidden">
      <View className="bg-band px-3 py-2.5">
        <Label role="heading" aria-level={2} variant="label" tone="onFill">
          {title}
        </Label>
      </View>
      <View role="list" aria-label={title}>
        {leaders.map((leader, index) => (
          <LeaderRow key={leader.person} rank={index + 1} leader={leader} isStacked={isStacked} />
        ))}
      </View>
    </Panel>
  ));
}
