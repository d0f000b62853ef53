import { ScrollBody } from "../../../components/index.js";
import { Batting } from "./InningsFigures.js";
import InningsPanels from "./InningsPanels.js";

/** Props: those of ScorecardTabs. */
export default function BattingTab({ board, header, onPlayerPress }) {
  return (
    <ScrollBody>
      {header}
      <InningsPanels
        board={board}
        bodyOf={(card) => <Batting card={card} board={board} onPlayerPress={onPlayerPress} />}
      />
    </ScrollBody>
  );
}
