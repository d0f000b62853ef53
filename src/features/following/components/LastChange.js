import { useEffect, useState } from "react";
import { Label } from "../../../components/index.js";

const TICK_MS = 10_000;
const UNITS = { d: 86_400_000, h: 3_600_000, min: 60_000 };

function agoText(elapsed) {
  const unit = Object.keys(UNITS).find((name) => elapsed >= UNITS[name]);
  return unit ? `${Math.floor(elapsed / UNITS[unit])} ${unit} ago` : "just now";
}

/**
 * How old the score is, since a healthy socket hides a scorer who is offline.
 * - at: when it changed, by this device's clock
 */
export default function LastChange({ at }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(tick);
  }, []);
  return (
    <Label variant="caption" tone="soft">
      {`Updated ${agoText(now - at)}`}
    </Label>
  );
}
