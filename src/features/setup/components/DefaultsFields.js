import { useState } from "react";
import { LIMITS, readNumber } from "../../../../core/cricket/index.js";
import { SideBySide } from "../../../components/index.js";
import { Field } from "../../../components/forms/index.js";
import { useSettings } from "../../../hooks/useSettings.js";
import { useMatchDraft } from "../hooks/useMatchDraft.js";
import { afterEdit } from "../typing.js";

/** Saves as it is typed. `field` is the one that it fills on New Match. */
function SettingField({ name, field, label, limit }) {
  const settings = useSettings();
  const { followDefault } = useMatchDraft();
  const [typing, setTyping] = useState(null);
  const shown = typing?.text ?? String(settings[name]);
  function type(text) {
    const edit = afterEdit(typing, { shown, text, saved: settings[name] });
    const { value = edit.fallback, error } = readNumber(text, limit);
    setTyping({ ...edit, text, error });
    settings.change({ [name]: value });
    followDefault(field, value);
  }
  return (
    <Field
      label={label}
      value={shown}
      error={typing?.error}
      inputMode="numeric"
      onChangeText={type}
      onBlur={() => !typing?.error && setTyping(null)}
    />
  );
}

/** The overs and players that New Match starts with. */
export default function DefaultsFields() {
  return (
    <SideBySide className="gap-3">
      <SettingField name="defaultOvers" field="overs" label="Default overs" limit={LIMITS.overs} />
      <SettingField
        name="defaultPlayers"
        field="players"
        label="Default players"
        limit={LIMITS.players}
      />
    </SideBySide>
  );
}
