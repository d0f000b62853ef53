import { useState } from "react";
import { LIMITS, readNumber } from "../../../../core/cricket/index.js";
import { useSettings } from "../../../hooks/useSettings.js";

function useNumberField(initial, limit, onValid) {
  const [text, setText] = useState(String(initial));
  const { value, error } = readNumber(text, limit);
  function onChangeText(typed) {
    setText(typed);
    const read = readNumber(typed, limit);
    if (!read.error) onValid(read.value);
  }
  return {
    value,
    field: { value: text, error, onChangeText, inputMode: "numeric", className: "flex-1" },
  };
}

/** The overs and players fields, filled from Settings. onValid gets each good value as a setting. */
export function useMatchSize(onValid = () => {}) {
  const { defaultOvers, defaultPlayers } = useSettings();
  return {
    overs: useNumberField(defaultOvers, LIMITS.overs, (value) => onValid({ defaultOvers: value })),
    players: useNumberField(defaultPlayers, LIMITS.players, (value) =>
      onValid({ defaultPlayers: value })
    ),
  };
}
