import { useMemo } from "react";
import { playersOf } from "../../../../core/people/figures.js";
import { useRoster } from "../../../hooks/useRoster.js";

/** The `players` of these digests with their figures, and the `doubles` among them. */
export function usePlayers(digests) {
  const roster = useRoster(digests);
  return useMemo(() => ({ players: playersOf(roster), doubles: roster.doubles }), [roster]);
}
