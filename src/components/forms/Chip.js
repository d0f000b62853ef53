import { ScrollView, View } from "react-native";
import Label from "../Label.js";
import Tappable from "../Tappable.js";

/**
 * A small choice. Other props go to Tappable.
 * - label, detail: its name, and a line below that tells it from others of that name
 * - chosen: draws it as the one in force
 */
export default function Chip({ label, detail, chosen = false, className = "", ...props }) {
  return (
    <Tappable
      label={label}
      hint={detail}
      className={`min-h-11 min-w-12 items-center justify-center rounded-xl border px-3 py-0.5 ${chosen ? "border-primary bg-primary" : "border-key-line bg-tint"} ${className}`}
      {...props}
    >
      <Label variant="label" tone={chosen ? "onPrimary" : "primary"}>
        {label}
      </Label>
      {detail && (
        <Label variant="caption" tone={chosen ? "onPrimary" : "soft"}>
          {detail}
        </Label>
      )}
    </Tappable>
  );
}

/** One line of chips that scrolls sideways, out to the screen's edges. Props: label. */
export function ChipRow({ label, children }) {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}

/**
 * One choice of many, as chips that wrap. Props: label, options (a list of `[value, text]`), value,
 * onChange, className (the gap) and chipClassName.
 */
export function RadioChips({
  label,
  options,
  value,
  onChange,
  className = "gap-2",
  chipClassName,
}) {
  return (
    <View role="radiogroup" aria-label={label} className={`flex-row flex-wrap ${className}`}>
      {options.map(([option, text = String(option)]) => (
        <Chip
          key={option}
          role="radio"
          label={text}
          chosen={option === value}
          aria-checked={option === value}
          className={chipClassName}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
