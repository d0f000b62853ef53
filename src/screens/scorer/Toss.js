import { IconButton, Screen } from "../../components/index.js";
import { SaveNotices } from "../../features/matches/index.js";
import { fixtureText } from "../../features/scorecard/index.js";
import { InningsStart, MenuButton, useScoringFlow } from "../../features/scoring/index.js";
import { TossFields } from "../../features/setup/index.js";

/** Props: match, saved. */
export default function Toss({ match, saved }) {
  const { flow, sheet } = useScoringFlow(saved, match);
  const toPlayers = match.setup.mode === "detailed" && (
    <IconButton
      icon="people-outline"
      label="Players"
      onPress={() => saved.update(() => ({ lineupSet: false }))}
    />
  );
  return (
    <Screen
      title="Toss"
      subtitle={fixtureText(match.setup.teams)}
      actions={
        <>
          {toPlayers}
          <MenuButton flow={flow} />
        </>
      }
      sheet={sheet}
    >
      <SaveNotices saved={saved} />
      <InningsStart match={match} flow={flow} label="Start">
        <TossFields
          setup={match.setup}
          onChange={(toss) => saved.dispatch({ type: "setup", ...toss })}
        />
      </InningsStart>
    </Screen>
  );
}
