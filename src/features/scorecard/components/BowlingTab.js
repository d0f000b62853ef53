import { otherTeam, oversText, runsPerOver } from "../../../../core/cricket/index.js";
import { orDash } from "../text.js";
import FiguresTable from "./FiguresTable.js";
import InningsPanels from "./InningsPanels.js";

const COLUMNS = { O: "plain", M: "narrow", R: "plain", W: "narrow", Econ: "wide" };

/** Props: board. */
export default function BowlingTab({ board, header, onPlayerPress }) {
  const lineOf = ({ id, legalBalls, maidens, runs, wickets }, ballsPerOver) => ({
    id,
    name: board.players[id],
    figures: [
      oversText(legalBalls, ballsPerOver),
      maidens,
      runs,
      wickets,
      orDash(runsPerOver(runs, legalBalls, ballsPerOver)),
    ],
  });
  return (
    <InningsPanels
      board={board}
      titleOf={({ team }) => `${board.teams[otherTeam(team)]} bowling`}
      bodyOf={({ number, bowling, ballsPerOver }) => (
        <FiguresTable
          heading="Bowler"
          columns={COLUMNS}
          innings={number}
          onPlayerPress={onPlayerPress}
          lines={bowling.map((line) => lineOf(line, ballsPerOver))}
        />
      )}
    >
      {header}
    </InningsPanels>
  );
}
