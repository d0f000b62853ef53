import { Screen } from "../../components/index.js";
import { fixtureText } from "../../features/scorecard/index.js";
import { SharePanel } from "../../features/sharing/index.js";

/** Props: match, saved. */
export default function Share({ match, saved }) {
  return (
    <Screen title="Share" subtitle={fixtureText(match.setup.teams)}>
      <SharePanel match={match} saved={saved} />
    </Screen>
  );
}
