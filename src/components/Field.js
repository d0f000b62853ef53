import { useId } from "react";
import { TextInput, View } from "react-native";
import Label from "./Label.js";

/** A text field with its label above and its error below. Props: label, error, those of TextInput. */
export default function Field({ label, error, className = "", ...props }) {
  const errorId = useId();
  return (
    <View className={`gap-1 ${className}`}>
      <Label variant="label" tone="soft">
        {label}
      </Label>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error ? errorId : undefined}
        accessibilityHint={error}
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
        className={`min-h-12 rounded-xl border bg-card px-3 py-2 font-body text-base text-ink ${error ? "border-danger" : "border-edge"}`}
        {...props}
      />
      {error && (
        <Label id={errorId} role="alert" variant="small" tone="danger">
          {error}
        </Label>
      )}
    </View>
  );
}
