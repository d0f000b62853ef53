import { useId, useImperativeHandle, useLayoutEffect, useRef } from "react";
import { Platform, TextInput, View } from "react-native";
import Label from "../Label.js";
import { useTypingNoted } from "../typedFields.js";
import { useAnnouncement } from "../useAnnouncement.js";

/**
 * A text field. Other props, and `ref`, go to TextInput.
 * - label: shown above it, and its name for screen readers
 * - hidesLabel: for a field in a list, whose row shows what it is
 * - error: shown below it, and read out
 */
export default function Field({
  label,
  hidesLabel,
  error,
  autoFocus,
  ref,
  className = "",
  ...props
}) {
  const errorId = useId();
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current);
  useAnnouncement(error);
  const onChangeText = useTypingNoted(errorId, props.onChangeText);
  useLayoutEffect(() => {
    // On iOS, autoFocus skips selectTextOnFocus, whereas focus() honours it.
    if (autoFocus && Platform.OS === "ios") input.current.focus();
  }, [autoFocus]);
  return (
    <View className={`gap-1 ${className}`}>
      {!hidesLabel && (
        <Label variant="label" tone="soft">
          {label}
        </Label>
      )}
      <TextInput
        ref={input}
        autoFocus={autoFocus}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error ? errorId : undefined}
        accessibilityHint={error}
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
        className={`min-h-12 rounded-xl border bg-card px-3 font-body text-base text-ink ${props.multiline ? "py-3 web:field-sizing-content web:resize-none" : "py-2"} ${error ? "border-danger" : "border-edge"}`}
        {...props}
        onChangeText={onChangeText}
      />
      {error && (
        <Label id={errorId} role="alert" variant="small" tone="danger">
          {error}
        </Label>
      )}
    </View>
  );
}
