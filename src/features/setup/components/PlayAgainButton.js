import { useNavigation } from "@react-navigation/native";
import { following } from "../../../../core/live/sharing.js";
import { freshLineupsOf } from "../../../../core/people/index.js";
import { filingAgain } from "../../../../core/series/filing.js";
import { Button, raiseTapShield } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";

const MATCH_LISTS = ["Home", "Series"];

/** Opens the Toss of a new match like this one. Props: match, and those of Button. */
export default function PlayAgainButton({ match, ...props }) {
  const { matches } = useServices();
  const navigation = useNavigation();
  function playAgain() {
    raiseTapShield();
    const { teams, mode, overs, rules } = match.setup;
    const lineups = freshLineupsOf(match);
    const id = matches.create({
      teams,
      mode,
      overs,
      rules,
      lineups,
      filing: filingAgain(match.filing),
    });
    matches.open(id).apply((next) => following({ ...next, lineupSet: true }, match.id, true));
    // On the Scorecard, the nearest navigator is that of its tabs.
    const stack = navigation.getParent() ?? navigation;
    // Back leads to wherever the old match was opened from.
    const below = stack.getState().routes.filter(({ name }) => MATCH_LISTS.includes(name));
    stack.reset({ routes: [...below, { name: "Match", params: { id } }] });
  }
  return <Button label="Play again" onPress={playAgain} {...props} />;
}
