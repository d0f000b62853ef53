import { View } from "react-native";
import { differingRules } from "../../../../core/cricket/index.js";
import { Label, Row } from "../../../components/index.js";
import { Chip } from "../../../components/forms/index.js";
import { fieldsOf } from "../ruleFields.js";
import { differencesText, rulesName } from "../text.js";

/**
 * New Match's row for the rules.
 * - form: from `readRules`
 * - lastRules: offered beside it until other rules are chosen
 * - onType, onOpen: called with changed fields, and to show them all
 */
export default function RulesRow({ form: { rules, problem }, lastRules, onType, onOpen }) {
  const isStandard = differingRules(rules).length === 0;
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-2">
        <Row label="Rules" value={rulesName(rules)} className="max-w-full grow" onPress={onOpen} />
        {lastRules && isStandard && (
          <Chip
            label="Last rules"
            detail={rulesName(lastRules)}
            onPress={() => onType(fieldsOf(lastRules))}
          />
        )}
      </View>
      {!isStandard && (
        <Label variant="caption" tone="soft">
          {differencesText(rules)}
        </Label>
      )}
      {problem && (
        <Label role="alert" variant="small" tone="danger">
          {problem}
        </Label>
      )}
    </View>
  );
}
