import { bowlerRefusal, positionOf } from "../../../../core/cricket/index.js";
import { SheetPage } from "../../../components/index.js";
import { bowlingText, scoreLine } from "../../scorecard/index.js";
import PlayerChoices from "../components/PlayerChoices.js";
import UndoRow from "../components/UndoRow.js";

/** The prompt for the next over's bowler, and a change during the over. */
export default function BowlerStep({ page, match, flow }) {
  const innings = positionOf(match).current;
  const isPrompt = !innings.bowler;
  return (
    <SheetPage
      {...page}
      title={isPrompt ? "Next bowler" : "Change bowler"}
      subtitle={isPrompt ? scoreLine(innings) : "Balls already bowled stay with their bowler"}
      footer={isPrompt && <UndoRow match={match} flow={flow} />}
    >
      <PlayerChoices
        match={match}
        flow={flow}
        ids={innings.bowlers}
        detailOf={(id) => innings.bowling.has(id) && bowlingText(innings.bowling.get(id))}
        refusalOf={(id) => bowlerRefusal(innings, id)}
        onChoose={(player) => flow.choose({ type: "bowler", player })}
      />
    </SheetPage>
  );
}
