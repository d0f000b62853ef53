import { Batting } from "./InningsFigures.js";
import InningsPanels from "./InningsPanels.js";
import TabBody from "./TabBody.js";

/** Props: those that ScorecardTabs gives each tab. */
export default function BattingTab({ board, header, scrollRef, room, onPlayerPress }) {
  return (
    <TabBody header={header} scrollRef={scrollRef}>
      <InningsPanels
        board={board}
        bodyOf={(card) => (
          <Batting card={card} board={board} room={room} onPlayerPress={onPlayerPress} />
        )}
      />
    </TabBody>
  );
}
