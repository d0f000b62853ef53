import { Form, Panel } from "../../../components/index.js";
import InningsBand from "./InningsBand.js";

/** A card for each innings. Props: board, titleOf(innings), bodyOf(innings), and children above. */
export default function InningsPanels({ board, titleOf, bodyOf, children }) {
  return (
    <Form>
      {children}
      {board.innings.map((innings, index) => (
        <Panel key={index} className="overflow-hidden">
          <InningsBand title={titleOf?.(innings) ?? board.teams[innings.team]} innings={innings} />
          {bodyOf(innings)}
        </Panel>
      ))}
    </Form>
  );
}
