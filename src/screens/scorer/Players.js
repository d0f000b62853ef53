import { Screen } from "../../components/index.js";
import { SaveNotices } from "../../features/matches/index.js";
import { LineupForm } from "../../features/setup/index.js";

/** Props: match, saved. */
export default function Players({ match, saved }) {
  const toToss = () => saved.update(() => ({ lineupSet: true }));
  return (
    <Screen title="Players" subtitle="You can also rename them during the match">
      <SaveNotices saved={saved} />
      <LineupForm
        match={match}
        onRename={(player, name) => saved.dispatch({ type: "rename", player, name })}
        onContinue={toToss}
      />
    </Screen>
  );
}
