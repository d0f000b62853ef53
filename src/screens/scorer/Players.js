import { IconButton } from "../../components/index.js";
import { SaveNotices } from "../../features/matches/index.js";
import { FixtureTakenNotice } from "../../features/series/index.js";
import { PlayersForm } from "../../features/setup/index.js";

/** Props: match, saved, navigation. */
export default function Players({ match, saved, navigation }) {
  const toSetup = () => navigation.navigate("MatchSetup", { id: match.id });
  return (
    <PlayersForm
      title="Players"
      actions={<IconButton icon="options-outline" label="Match setup" onPress={toSetup} />}
      match={match}
      saved={saved}
      onContinue={() => saved.update(() => ({ lineupSet: true }))}
    >
      <SaveNotices saved={saved} />
      <FixtureTakenNotice match={match} />
    </PlayersForm>
  );
}
