import { Bowling } from "./InningsFigures.js";
import InningsPanels from "./InningsPanels.js";
import TabBody from "./TabBody.js";

/** Props: those that ScorecardTabs gives each tab. */
export default function BowlingTab({ board, header, scrollRef, room, onPlayerPress }) {
  return (
    <TabBody header={header} scrollRef={scrollRef}>
      <InningsPanels
        bowling
        board={board}
        bodyOf={(card) => (
          <Bowling card={card} board={board} room={room} onPlayerPress={onPlayerPress} />
        )}
      />
    </TabBody>
  );
}
