import { scoresOf } from "../../../../core/cricket/index.js";
import { Label, Panel } from "../../../components/index.js";
import { TeamScores } from "../../matches/index.js";

/** A match as it stood at one time. Props: title, and `board`, its scoreboard or its digest. */
export default function ScoresPanel({ title, board, children }) {
  return (
    <Panel className="gap-1.5 px-4 py-3">
      <Label variant="small" tone="soft">
        {title}
      </Label>
      <TeamScores scores={scoresOf(board)} variant="label" />
      {children}
    </Panel>
  );
}
