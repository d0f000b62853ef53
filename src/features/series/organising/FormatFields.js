import { LIMITS, readNumber } from "../../../../core/cricket/index.js";
import { SideBySide } from "../../../components/index.js";
import { Field } from "../../../components/forms/index.js";
import { ModeField, RulesRow, readRules } from "../../rules/index.js";

/** Reads what was `typed` over a format. Gives each field, and the `format` if all are right. */
export function readFormat(base, typed = {}) {
  function number(name) {
    const text = typed[name] ?? String(base[name]);
    return { text, ...readNumber(text, LIMITS[name]) };
  }
  const [overs, players] = [number("overs"), number("players")];
  const rules = readRules(base.rules, typed.rules);
  const mode = typed.mode ?? base.mode;
  const problem = overs.error ?? players.error ?? rules.problem;
  const format = { mode, overs: overs.value, players: players.value, rules: rules.rules };
  return { mode, overs, players, rules, problem, format: problem ? null : format };
}

/**
 * What every match of a series starts with.
 * - form, onType: from `readFormat`, and a call with changed fields
 * - rulesProps, onOpenRules: for RulesRow
 */
export default function FormatFields({ form, onType, rulesProps, onOpenRules }) {
  const numberProps = (name) => ({
    value: form[name].text,
    error: form[name].error,
    inputMode: "numeric",
    onChangeText: (text) => onType({ [name]: text }),
  });
  return (
    <>
      <SideBySide className="gap-3">
        <Field label="Overs" {...numberProps("overs")} />
        <Field label="Players per side" {...numberProps("players")} />
      </SideBySide>
      <ModeField value={form.mode} onChange={(mode) => onType({ mode })} />
      <RulesRow {...rulesProps} onOpen={onOpenRules} />
    </>
  );
}
