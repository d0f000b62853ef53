import { fallTexts, isSuperOver, runRateOf } from "../../../../core/cricket/reading.js";
import OverBars from "../charts/OverBars.js";
import Worm from "../charts/Worm.js";
import { orDash } from "../text.js";
import Fact from "./Fact.js";
import { ExtrasAndLosses, Partnerships } from "./InningsFigures.js";
import InningsPanels from "./InningsPanels.js";
import MatchTerms from "./MatchTerms.js";
import TabBody from "./TabBody.js";

function InningsSummary({ card, board, room }) {
  return (
    <>
      <Fact name="Run rate" value={orDash(runRateOf(card))} />
      <ExtrasAndLosses card={card} />
      {card.fall.length > 0 && (
        <Fact name="Fall of wickets" note={fallTexts(card, board).join("\n")} />
      )}
      {!isSuperOver(card) && card.overByOver.length > 0 && (
        <>
          <Fact name="Runs per over">
            <OverBars card={card} board={board} />
          </Fact>
          <Partnerships card={card} board={board} room={room} />
        </>
      )}
    </>
  );
}

/** Props: those that ScorecardTabs gives each tab. */
export default function SummaryTab({ board, header, scrollRef, room }) {
  return (
    <TabBody header={header} scrollRef={scrollRef}>
      <MatchTerms board={board} />
      <Worm board={board} />
      <InningsPanels
        board={board}
        bodyOf={(card) => <InningsSummary card={card} board={board} room={room} />}
      />
    </TabBody>
  );
}
