import { oversText, runsPerOver, totalExtras } from "../../../../core/cricket/index.js";
import { Label } from "../../../components/index.js";
import { extrasText, orDash } from "../text.js";
import Fact from "./Fact.js";
import InningsPanels from "./InningsPanels.js";

function fallText({ id, runs, legalBalls }, index, { players, rules }) {
  const when = [players[id], oversText(legalBalls, rules.ballsPerOver)].filter(Boolean).join(", ");
  return `${runs}/${index + 1} (${when})`;
}

/** Props: board. */
export default function SummaryTab({ board, header }) {
  const bodyOf = ({ runs, legalBalls, extras, fall }) => (
    <>
      <Fact
        name="Run rate"
        value={orDash(runsPerOver(runs, legalBalls, board.rules.ballsPerOver))}
      />
      <Fact name="Extras" value={totalExtras(extras)} note={extrasText(extras)} />
      {fall.length > 0 && (
        <Fact
          name="Fall of wickets"
          note={fall.map((wicket, index) => fallText(wicket, index, board)).join("\n")}
        />
      )}
    </>
  );
  const story = [
    `${board.teams[board.tossWinner]} won the toss and chose to ${board.tossChoice}`,
    board.target !== null && `Target ${board.target}`,
    board.result,
  ];
  return (
    <InningsPanels board={board} bodyOf={bodyOf}>
      {header}
      <Label tone="soft">{`${story.filter(Boolean).join(". ")}.`}</Label>
    </InningsPanels>
  );
}
