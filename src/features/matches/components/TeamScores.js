import { createContext, use } from "react";
import { View } from "react-native";
import { Label, TeamBadge, useTextScale } from "../../../components/index.js";
import { LARGE_TEXT } from "../../../theme/text.js";

// Under large text such a word has no room beside a score.
const LONG_WORD = /\S{9}/;

/** Among a series' matches, a function from a team's name in a match to that series' team. */
export const SeriesTeams = createContext(null);

/**
 * A team with its total. A name wraps and is never cut, since two can differ only at the end.
 * Props: name, score, Label's variant and tone, and `badge`, TeamBadge's team, if it shows one.
 */
export function TeamLine({ name, score, badge, variant = "heading", tone }) {
  const takesTheLine = useTextScale() >= LARGE_TEXT && LONG_WORD.test(name);
  return (
    <View className="flex-row items-center gap-2">
      {badge !== undefined && <TeamBadge team={badge} />}
      <View className="flex-1 flex-row flex-wrap justify-end gap-x-3">
        <Label
          variant={variant}
          tone={tone}
          className={takesTheLine ? "w-full" : "min-w-[55%] flex-1"}
        >
          {name}
        </Label>
        {score && (
          <Label variant={variant} tone={tone}>
            {score}
          </Label>
        )}
      </View>
    </View>
  );
}

/** Both teams with their totals. Props: scores (from `scoresOf`), and the text's variant. */
export default function TeamScores({ scores, variant }) {
  const teamNamed = use(SeriesTeams);
  return scores.map(({ team, name, score }) => {
    const own = teamNamed?.(name);
    return (
      <TeamLine
        key={team}
        name={own?.name ?? name}
        badge={own}
        score={score}
        variant={own ? "label" : variant}
      />
    );
  });
}
