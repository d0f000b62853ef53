import { View } from "react-native";
import { PRESETS, RULES, differingRules, presetOf } from "../../../../core/cricket/index.js";
import { Button, Label, Notice, Row, SheetPage } from "../../../components/index.js";
import { RadioChips } from "../../../components/forms/index.js";
import { fieldsOf } from "../ruleFields.js";
import { differencesText } from "../text.js";
import RuleField from "./RuleField.js";

const GROUPS = {
  Bowling: ["bowlerOvers", "ballsPerOver", "consecutiveOvers"],
  Extras: ["wideRuns", "noBallRuns", "rebowl", "freeHit", "byes"],
};
const isGrouped = (name) => Object.values(GROUPS).flat().includes(name);
const SECTIONS = { Batting: Object.keys(RULES).filter((name) => !isGrouped(name)), ...GROUPS };
const FIXED = { message: "Cannot change after the match starts." };

/**
 * A sheet's page with the presets and every rule. Other props go to SheetPage.
 * - form, onType: from `readRules`, and a call with changed fields
 * - lastRules: offered after the presets
 * - fixed: the names of the rules that cannot change. A preset that would change one is left out
 * - label, onDone: the button at the bottom
 */
export default function RulesPage({ form, onType, lastRules, fixed = [], label, onDone, ...page }) {
  const { rules, problem } = form;
  const presets = new Map(
    Object.entries({
      ...PRESETS,
      ...(lastRules && { "Last rules": lastRules }),
    }).filter(([, preset]) => !differingRules(preset, rules).some((name) => fixed.includes(name)))
  );
  const isLast = lastRules && differingRules(rules, lastRules).length === 0;
  const chosen = presetOf(rules) ?? (isLast && "Last rules");
  const footer = (
    <>
      {problem && <Notice text={problem} />}
      <Button label={label} disabled={Boolean(problem)} onPress={onDone} />
    </>
  );
  return (
    <SheetPage {...page} title="Rules" footer={footer}>
      <RadioChips
        label="Presets"
        options={[...presets.keys()].map((name) => [name])}
        value={chosen}
        onChange={(name) => onType(fieldsOf(presets.get(name)))}
        chipClassName="grow"
      />
      <Label variant="caption" tone="soft">
        {differencesText(rules) || "The normal rules of cricket."}
      </Label>
      {Object.entries(SECTIONS).map(([title, names]) => (
        <View key={title} className="gap-2 pt-2">
          <Label role="heading" aria-level={2} variant="heading">
            {title}
          </Label>
          {names.map((name) =>
            fixed.includes(name) ? (
              <Row key={name} label={RULES[name].text(rules[name])} refusal={FIXED} />
            ) : (
              <RuleField key={name} name={name} form={form} onType={onType} />
            )
          )}
        </View>
      ))}
    </SheetPage>
  );
}
