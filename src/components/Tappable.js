import { Pressable } from "react-native";

/**
 * Whatever can be tapped. Props: label (its accessible name), hint, disabled, `dims` (false when
 * it shows being disabled in its own way), and those of Pressable.
 */
export default function Tappable({ label, hint, dims = true, className = "", ...props }) {
  const look = props.disabled ? (dims ? "opacity-40" : "") : "active:opacity-60";
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      className={`select-none ${look} ${className}`}
      {...props}
    />
  );
}
