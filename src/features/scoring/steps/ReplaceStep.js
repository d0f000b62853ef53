import { bowlerRefusal, positionOf, yetToBat } from "../../../../core/cricket/index.js";
import { Label, SheetPage } from "../../../components/index.js";
import PlayerChoices from "../components/PlayerChoices.js";

/** Mends a wrong pick. */
export default function ReplaceStep({ page, match, flow, id }) {
  const innings = positionOf(match).current;
  const isBowler = innings.bowler === id;
  const ids = isBowler ? innings.bowlers.filter((other) => other !== id) : yetToBat(innings);
  return (
    <SheetPage {...page} title="Who is it really?" subtitle={`In place of ${match.names[id]}`}>
      <PlayerChoices
        match={match}
        flow={flow}
        ids={ids}
        refusalOf={(other) => (isBowler ? bowlerRefusal(innings, other) : null)}
        onChoose={(by) => flow.choose({ type: "replace", player: id, by })}
      />
      {ids.length === 0 && (
        <Label tone="soft">Everyone has batted. Go back to rename instead.</Label>
      )}
    </SheetPage>
  );
}
