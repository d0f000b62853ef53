import { playersOf } from "../../../../core/people/figures.js";
import { useRoster } from "../../../hooks/useRoster.js";
import { keepingLatest } from "../../../utils/keepingLatest.js";

const playersFor = keepingLatest((roster) => ({
  players: playersOf(roster),
  doubles: roster.doubles,
}));

/** The `players` of these digests with their figures, and the `doubles` among them. */
export const usePlayers = (digests, plan) => playersFor(useRoster(digests, plan));
