import { fixtureText, scoreboardOf } from "../../../../core/cricket/index.js";
import { Label } from "../../../components/index.js";
import { ScoreHeader } from "../../scorecard/index.js";

/** Enough of a match to recognise it, with nothing to tap. Props: match. */
export default function MatchGlance({ match }) {
  const board = scoreboardOf(match);
  return (
    <>
      {board.innings.length > 0 ? (
        <ScoreHeader board={board} />
      ) : (
        <Label tone="soft">The match has not started.</Label>
      )}
      <Label variant="label">{fixtureText(board.teams)}</Label>
    </>
  );
}
