import { View } from "react-native";
import { ruleTexts, tossText } from "../../../../core/cricket/reading.js";
import { Label } from "../../../components/index.js";

const sentences = (texts) => `${texts.filter(Boolean).join(". ")}.`;

/** The toss, the target, the result and any house rules. Props: board. */
export default function MatchTerms({ board }) {
  const { target, result, rules, unknownRules = [] } = board;
  const houseRules = [...ruleTexts(rules), ...unknownRules];
  return (
    <View className="gap-2">
      <Label tone="soft">
        {sentences([tossText(board), target !== null && `Target ${target}`, result])}
      </Label>
      {houseRules.length > 0 && (
        <View>
          <Label variant="label">House rules</Label>
          {houseRules.map((rule) => (
            <Label key={rule} tone="soft">
              {rule}
            </Label>
          ))}
        </View>
      )}
    </View>
  );
}
