import {
  availableBatters,
  positionOf,
  refusalOf,
  yetToBat,
} from "../../../../core/cricket/index.js";
import { SheetPage } from "../../../components/index.js";
import { scoreLine } from "../../scorecard/index.js";
import ActionRow from "../components/ActionRow.js";
import PlayerChoices from "../components/PlayerChoices.js";
import UndoRow from "../components/UndoRow.js";

const ALONE = { type: "alone" };

/** The prompt for a new batter. */
export default function BatterStep({ page, match, flow }) {
  const innings = positionOf(match).current;
  const fresh = yetToBat(innings);
  const hurt = availableBatters(innings).filter((id) => !fresh.includes(id));
  const shared = { match, flow };
  return (
    <SheetPage
      {...page}
      title="New batter"
      subtitle={scoreLine(innings)}
      footer={<UndoRow {...shared} />}
    >
      <PlayerChoices
        {...shared}
        ids={[...fresh, ...hurt]}
        detailOf={(id) => hurt.includes(id) && "Returns after retiring hurt"}
        onChoose={(player) => flow.choose({ type: "batter", player })}
      />
      {!refusalOf(match, ALONE) && (
        <ActionRow {...shared} action={ALONE} label="Bat alone" icon="person-outline" />
      )}
      {fresh.length === 0 && (
        <ActionRow
          {...shared}
          action={{ type: "end" }}
          label="End Innings"
          icon="stop-circle-outline"
        />
      )}
    </SheetPage>
  );
}
