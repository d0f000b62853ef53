import { ScrollBody } from "../../../components/index.js";
import { Bowling } from "./InningsFigures.js";
import InningsPanels from "./InningsPanels.js";

/** Props: those of ScorecardTabs. */
export default function BowlingTab({ board, header, onPlayerPress }) {
  return (
    <ScrollBody>
      {header}
      <InningsPanels
        bowling
        board={board}
        bodyOf={(card) => <Bowling card={card} board={board} onPlayerPress={onPlayerPress} />}
      />
    </ScrollBody>
  );
}
