import { View } from "react-native";
import { Icon, Label, Panel, useTextScale } from "../../../components/index.js";
import { orDash } from "../../scorecard/index.js";
import BandedPanel from "./BandedPanel.js";

const FIGURE_WIDTH = 72;

/** Each is shown once the player `has` done it. */
const SECTIONS = {
  Batting: {
    has: ({ innings }) => innings > 0,
    figures: {
      runs: "Runs",
      innings: "Innings",
      best: "Best",
      average: "Average",
      balls: "Balls",
      fours: "4s",
      sixes: "6s",
      strikeRate: "Strike rate",
    },
  },
  Bowling: {
    has: ({ overs }) => overs !== null,
    figures: {
      wickets: "Wickets",
      overs: "Overs",
      conceded: "Runs",
      bestBowling: "Best",
      economy: "Economy",
    },
  },
  Fielding: {
    has: ({ dismissals }) => dismissals > 0,
    figures: { catches: "Catches", stumpings: "Stumpings", runOuts: "Run outs" },
  },
};
const HEADLINE = { matches: "Matches", wins: "Wins", awards: "Player of the match" };

/** Equal columns, as many as the text's size lets fit. */
function Figures({ names, figures }) {
  const scale = useTextScale();
  const count = Object.keys(names).length;
  const columns = scale >= 1.5 ? 2 : scale > 1.1 || count < 8 ? 3 : 4;
  return (
    <View className="flex-row flex-wrap px-1 py-1">
      {Object.entries(names).map(([field, name]) => (
        <View
          key={field}
          testID={`figure-${field}`}
          accessible
          className="items-center py-1.5"
          style={{ width: `${100 / columns}%`, minWidth: FIGURE_WIDTH }}
        >
          <Label variant="heading">{String(orDash(figures[field]))}</Label>
          <Label variant="caption" tone="soft" className="text-center">
            {name}
          </Label>
        </View>
      ))}
    </View>
  );
}

/** A person's totals, on their page and in its image. Props: name, about (a line below), figures. */
export default function PlayerCard({ name, about, figures }) {
  return (
    <>
      <Panel className="overflow-hidden">
        <View className="items-center gap-1 bg-tint px-3 py-3">
          <View className="size-12 items-center justify-center rounded-full bg-primary">
            <Icon name="person" size={24} tone="onPrimary" />
          </View>
          <Label role="heading" aria-level={2} variant="title" className="max-w-full text-center">
            {name}
          </Label>
          {Boolean(about) && (
            <Label tone="soft" className="max-w-full text-center">
              {about}
            </Label>
          )}
        </View>
        <Figures names={HEADLINE} figures={figures} />
      </Panel>
      {Object.entries(SECTIONS)
        .filter(([, { has }]) => has(figures))
        .map(([title, section]) => (
          <BandedPanel key={title} title={title}>
            <Figures names={section.figures} figures={figures} />
          </BandedPanel>
        ))}
    </>
  );
}
