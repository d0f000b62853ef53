import { lineupsAgain } from "../../../../core/people/index.js";
import { filingAgain } from "../../../../core/series/filing.js";
import { Button } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { useOpenNewMatch } from "../hooks/useOpenNewMatch.js";

/**
 * Opens the Toss of a new match like this one, or with `picksSides` its Players.
 * Props: match, and those of Button.
 */
export default function PlayAgainButton({ match, picksSides = false, ...props }) {
  const { people } = useServices();
  const openNewMatch = useOpenNewMatch();
  function playAgain() {
    const { teams, mode, overs, rules } = match.setup;
    const lineups = lineupsAgain(match, people.edits());
    const filing = filingAgain(match.filing);
    openNewMatch({ teams, mode, overs, rules, lineups, filing }, { follows: match.id, picksSides });
  }
  return <Button label="Play again" onPress={playAgain} {...props} />;
}
