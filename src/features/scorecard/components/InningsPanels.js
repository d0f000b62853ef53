import { cardsOf, isClosed } from "../../../../core/cricket/reading.js";
import { Panel, Placeholder } from "../../../components/index.js";
import InningsBand from "./InningsBand.js";

/** In place of a card that has nothing on it. Props: board. */
export function NoPlay({ board: { state } }) {
  return isClosed(state) ? (
    <Placeholder title="No play" hint="The match ended before the first ball." />
  ) : (
    <Placeholder title="No balls yet" hint="Each ball will show here." />
  );
}

/** A panel for each innings. Props: board, bodyOf(card), and InningsBand's `bowling`. */
export default function InningsPanels({ board, bowling, bodyOf }) {
  // While an innings is on, it comes first.
  const cards = board.state === "live" ? cardsOf(board).reverse() : cardsOf(board);
  if (cards.length === 0) return <NoPlay board={board} />;
  return cards.map((card) => (
    <Panel key={card.number} className="overflow-hidden">
      <InningsBand card={card} board={board} bowling={bowling} />
      {bodyOf(card)}
    </Panel>
  ));
}
