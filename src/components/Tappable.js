import { Pressable } from "react-native";
import { useTapOnLift } from "./useTapOnLift";

/**
 * Whatever can be tapped. Props: label (its accessible name), hint, disabled, `dims` (false when
 * it shows being disabled in its own way), `instant` (for scoring keys; in a long list it would
 * also take the touch that stops a scroll), and those of Pressable.
 */
export default function Tappable({
  label,
  hint,
  dims = true,
  instant = false,
  className = "",
  ...props
}) {
  const onLift = useTapOnLift(instant && !props.disabled && props.onPress);
  const look = props.disabled ? (dims ? "opacity-40" : "") : "active:opacity-60";
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      className={`select-none ${look} ${className}`}
      {...onLift}
      {...props}
    />
  );
}
