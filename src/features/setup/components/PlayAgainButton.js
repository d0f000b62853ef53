import { lineupsAgain } from "../../../../core/people/index.js";
import { filingAgain } from "../../../../core/series/filing.js";
import { Button } from "../../../components/index.js";
import { useEditsIn } from "../../../hooks/useRoster.js";
import { useOpenNewMatch } from "../hooks/useOpenNewMatch.js";

/**
 * Opens the Toss of a new match like this one, or with `picksSides` its Players.
 * Props: match, the `plan` of its series if it has one, and those of Button.
 */
export default function PlayAgainButton({ match, plan, picksSides = false, ...props }) {
  const editsIn = useEditsIn();
  const openNewMatch = useOpenNewMatch();
  function playAgain() {
    const { teams, mode, overs, rules } = match.setup;
    const lineups = lineupsAgain(match, editsIn(plan));
    const filing = filingAgain(match.filing);
    openNewMatch({ teams, mode, overs, rules, lineups, filing }, { follows: match.id, picksSides });
  }
  return <Button label="Play again" onPress={playAgain} {...props} />;
}
