import { fixtureText } from "../../../core/cricket/index.js";
import { IconButton, Label, Screen } from "../../components/index.js";
import { Toggle } from "../../components/forms/index.js";
import { SaveNotices } from "../../features/matches/index.js";
import { InningsStart, MenuButton, useScoringFlow } from "../../features/scoring/index.js";
import { FixtureTakenNotice } from "../../features/series/index.js";
import { SetupRow, TossFields, useSharingAgain } from "../../features/setup/index.js";

// More letters would wrap beside the three icons, and the toss names both teams anyway.
const LONGEST_SUBTITLE = 22;

/** Props: match, saved, navigation. */
export default function Toss({ match, saved, navigation }) {
  const { flow, sheet } = useScoringFlow(saved, match);
  const sharing = useSharingAgain(saved, match);
  const toPlayers = () =>
    match.setup.mode === "quick"
      ? flow.open({ name: "squads" })
      : saved.update(() => ({ lineupSet: false }));

  const actions = (
    <>
      <IconButton icon="people-outline" label="Players" onPress={toPlayers} />
      <IconButton
        icon="share-social-outline"
        label="Share"
        onPress={() => navigation.navigate("Share", { id: match.id })}
      />
      <MenuButton flow={flow} />
    </>
  );
  const sharingSwitch = sharing && (
    <>
      <Toggle label="Share this match too" value={sharing.isOn} onChange={sharing.turn} />
      <Label variant="caption" tone="soft" className="-mt-2">
        {sharing.isOn
          ? "Friends who watched the last match can watch this one."
          : "It stays on this device."}
      </Label>
    </>
  );
  const teams = fixtureText(match.setup.teams);
  const subtitle = teams.length <= LONGEST_SUBTITLE ? teams : null;
  return (
    <Screen title="Toss" subtitle={subtitle} actions={actions} sheet={sheet}>
      <SaveNotices saved={saved} />
      <FixtureTakenNotice match={match} />
      <InningsStart
        match={match}
        flow={{ ...flow, choose: (start) => flow.apply(start, sharing?.start) }}
        label="Start"
        footer={sharingSwitch}
      >
        <SetupRow
          match={match}
          onPress={() => navigation.navigate("MatchSetup", { id: match.id })}
        />
        <TossFields
          setup={match.setup}
          onChange={(toss) => saved.dispatch({ type: "setup", ...toss })}
        />
      </InningsStart>
    </Screen>
  );
}
