import { useEffect, useState } from "react";

const TICK_MS = 10_000;

/** The time, near enough for ages in minutes. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(tick);
  }, []);
  return now;
}
