import PressTarget from "./PressTarget";
import { useShieldedPress } from "./TapShield.js";

/**
 * Whatever can be tapped. Other props go to PressTarget.
 * - label, hint: its name and what it does, for screen readers
 * - onPress: called with nothing, and never for the stray half of a double tap
 * - dims: false when it shows being `disabled` in its own way
 * - instant: for scoring keys, which must work while another finger is down. In a long list it
 *   would also take the touch that stops a scroll.
 */
export default function Tappable({ label, hint, onPress, dims = true, className = "", ...props }) {
  const press = useShieldedPress(label, onPress);
  const look = props.disabled ? (dims ? "opacity-40" : "") : "active:opacity-60";
  return (
    <PressTarget
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      className={`select-none ${look} ${className}`}
      onPress={press}
      {...props}
    />
  );
}
