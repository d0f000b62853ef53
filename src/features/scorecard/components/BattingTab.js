import { dismissalText, strikeRate, totalExtras } from "../../../../core/cricket/index.js";
import { extrasText, orDash } from "../text.js";
import Fact from "./Fact.js";
import FiguresTable from "./FiguresTable.js";
import InningsPanels from "./InningsPanels.js";

const COLUMNS = { R: "plain", B: "plain", "4s": "narrow", "6s": "narrow", SR: "wide" };

/** Props: board. */
export default function BattingTab({ board, header, onPlayerPress }) {
  const lineOf = (line) => ({
    id: line.id,
    name: board.players[line.id],
    note: dismissalText(line, board.players),
    figures: [
      line.runs,
      line.balls,
      line.fours,
      line.sixes,
      orDash(strikeRate(line.runs, line.balls)),
    ],
  });
  const bodyOf = ({ number, batting, extras }) => (
    <>
      <FiguresTable
        heading="Batter"
        columns={COLUMNS}
        innings={number}
        onPlayerPress={onPlayerPress}
        lines={batting.map(lineOf)}
      />
      <Fact name="Extras" value={totalExtras(extras)} note={extrasText(extras)} />
    </>
  );
  return (
    <InningsPanels board={board} bodyOf={bodyOf}>
      {header}
    </InningsPanels>
  );
}
