import { cardsOf } from "../../../../core/cricket/index.js";
import { ScrollBody, Panel } from "../../../components/index.js";
import InningsBand from "./InningsBand.js";

/** A card for each innings. Props: board, titleOf(innings), bodyOf(innings), and children above. */
export default function InningsPanels({ board, titleOf, bodyOf, children }) {
  // While a chase is on, it comes first.
  const shown = board.state === "live" ? cardsOf(board).reverse() : cardsOf(board);
  return (
    <ScrollBody>
      {children}
      {shown.map((innings) => (
        <Panel key={innings.number} className="overflow-hidden">
          <InningsBand title={titleOf?.(innings) ?? board.teams[innings.team]} innings={innings} />
          {bodyOf(innings)}
        </Panel>
      ))}
    </ScrollBody>
  );
}
