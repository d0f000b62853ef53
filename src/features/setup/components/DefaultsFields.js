import { useState } from "react";
import { LIMITS, readNumber } from "../../../../core/cricket/index.js";
import { Field, SideBySide } from "../../../components/index.js";
import { useSettings } from "../../../hooks/useSettings.js";

/** Saves as it is typed. Refused text brings back the value from before, so "60" never leaves 6. */
function SettingField({ name, label, limit }) {
  const settings = useSettings();
  const [typing, setTyping] = useState(null);
  function type(text) {
    const before = typing?.before ?? settings[name];
    const { value, error } = readNumber(text, limit);
    setTyping({ text, error, before });
    settings.change({ [name]: value ?? before });
  }
  return (
    <Field
      label={label}
      value={typing?.text ?? String(settings[name])}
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
      <SettingField name="defaultOvers" label="Default overs" limit={LIMITS.overs} />
      <SettingField name="defaultPlayers" label="Default players" limit={LIMITS.players} />
    </SideBySide>
  );
}
