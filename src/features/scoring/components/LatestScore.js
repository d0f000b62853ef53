import { useStore } from "zustand";
import { scoreboardOf } from "../../../../core/cricket/index.js";
import { ScorePanel } from "../../scorecard/index.js";

/** The score straight from the store: the first thing that a tap paints. Props: saved. */
export default function LatestScore({ saved }) {
  const match = useStore(saved.view, (view) => view.match);
  return match?.entries.length > 0 && <ScorePanel board={scoreboardOf(match)} />;
}
