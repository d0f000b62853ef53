import { Label } from "../../../components/index.js";
import { useNow } from "../hooks/useNow.js";

const UNITS = { d: 86_400_000, h: 3_600_000, min: 60_000 };

export function agoText(elapsed) {
  const unit = Object.keys(UNITS).find((name) => elapsed >= UNITS[name]);
  return unit ? `${Math.floor(elapsed / UNITS[unit])} ${unit} ago` : "just now";
}

/**
 * How old the score is, since a healthy socket hides a scorer who is offline.
 * - at: when it changed, by this device's clock
 */
export default function LastChange({ at }) {
  const now = useNow();
  return (
    <Label variant="caption" tone="soft">
      {`Updated ${agoText(now - at)}`}
    </Label>
  );
}
