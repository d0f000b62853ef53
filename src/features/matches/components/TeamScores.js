import { View } from "react-native";
import { Label } from "../../../components/index.js";

/**
 * Both teams with their totals. A name wraps and is never cut, since two can differ only at the end.
 * Props: scores (from `scoresOf`), and the text's variant.
 */
export default function TeamScores({ scores, variant = "heading" }) {
  return scores.map(({ team, name, score }) => (
    <View key={team} className="flex-row flex-wrap justify-end gap-x-3">
      <Label variant={variant} className="min-w-[55%] flex-1">
        {name}
      </Label>
      {score && <Label variant={variant}>{score}</Label>}
    </View>
  ));
}
