import { RULES } from "../../../../core/cricket/index.js";
import { Segments } from "../../../components/index.js";
import { Field, Toggle } from "../../../components/forms/index.js";
import { mayBeBlank } from "../ruleFields.js";

const RETIRE_AFTER = { runs: "Runs", balls: "Balls" };

/** The control for one rule. Props: its name, form (from `readRules`) and onType(fields). */
export default function RuleField({ name, form: { fields, errors }, onType }) {
  const rule = RULES[name];
  const shared = { label: rule.label, value: fields[name] };
  const change = (value) => onType({ [name]: value });
  if (rule.choices) return <Segments {...shared} options={rule.choices} onChange={change} />;
  if (!rule.limit) return <Toggle {...shared} onChange={change} />;
  return (
    <>
      <Field
        {...shared}
        error={errors[name]}
        inputMode="numeric"
        placeholder={mayBeBlank(rule) ? "Off" : undefined}
        placeholderTextColorClassName="accent-soft"
        onChangeText={change}
      />
      {name === "retireAt" && fields.retireAt !== "" && (
        <Segments
          label="Counted in"
          options={RETIRE_AFTER}
          value={fields.retireAfter}
          onChange={(retireAfter) => onType({ retireAfter })}
        />
      )}
    </>
  );
}
