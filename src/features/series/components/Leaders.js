import { View } from "react-native";
import { Label, Panel } from "../../../components/index.js";
import { leaderLists } from "../text.js";

function LeaderRow({ rank, leader: { name, team, figure, detail } }) {
  return (
    <View role="listitem" className="flex-row items-center gap-2 border-t border-line px-3 py-2">
      <View
        className={`size-7 items-center justify-center rounded-full ${rank === 1 ? "bg-primary" : "bg-tint"}`}
      >
        <Label variant="mark" tone={rank === 1 ? "onPrimary" : "primary"}>
          {rank}
        </Label>
      </View>
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
            <Label variant="label" className="max-w-full">
              {name}
            </Label>
            <Label variant="caption" tone="soft" className="max-w-full">
              {team}
            </Label>
          </View>
          <Label variant="heading" tone="primary" className="shrink-0">
            {figure}
          </Label>
        </View>
        <Label variant="caption" tone="soft">
          {detail}
        </Label>
      </View>
    </View>
  );
}

/** Props: summaries, of the series' matches. */
export default function Leaders({ summaries }) {
  return leaderLists(summaries).map(({ title, leaders }) => (
    <Panel key={title} className="overflow-hidden">
      <View className="bg-band px-3 py-2.5">
        <Label role="heading" aria-level={2} variant="label" tone="onFill">
          {title}
        </Label>
      </View>
      <View role="list" aria-label={title}>
        {leaders.map((leader, index) => (
          <LeaderRow key={leader.person} rank={index + 1} leader={leader} />
        ))}
      </View>
    </Panel>
  ));
}
