import {
  FIXED_RULES,
  differingRules,
  isClosed,
  positionOf,
  ruleTexts,
  stateOf,
} from "../../../../core/cricket/index.js";
import { Label, SheetPage } from "../../../components/index.js";
import { useRemembered } from "../../people/index.js";
import { RulesPage, readRules, rulesName } from "../../rules/index.js";

/** The rules in force, which can be changed while the match is open. */
export default function RulesStep({ page, match, flow, typed, onType }) {
  const { lastRules } = useRemembered(match.id);
  const inForce = match.setup.rules;
  if (isClosed(stateOf(match)))
    return (
      <SheetPage {...page} title="Rules" subtitle={rulesName(inForce)}>
        {ruleTexts(inForce).map((text) => (
          <Label key={text}>{text}</Label>
        ))}
        <Label tone="soft">Reopen the match to change the rules.</Label>
      </SheetPage>
    );

  const form = readRules(inForce, typed);
  const isChanged = differingRules(form.rules, inForce).length > 0;
  return (
    <RulesPage
      {...page}
      subtitle="New rules count from the first ball"
      form={form}
      onType={onType}
      lastRules={lastRules}
      fixed={positionOf(match).current ? FIXED_RULES : []}
      label="Save"
      onDone={() => (isChanged ? flow.choose({ type: "rules", rules: form.rules }) : flow.close())}
    />
  );
}
