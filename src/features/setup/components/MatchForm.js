import { View } from "react-native";
import { useStore } from "zustand";
import { DEFAULT_SETUP, TEAMS, readTeamNames } from "../../../../core/cricket/index.js";
import { Button, Field, ScrollBody, Segments, Toggle } from "../../../components/index.js";
import { useServices } from "../../../context/ServicesContext.js";
import { useMatchSize } from "../hooks/useMatchSize.js";

const MODES = { quick: "Quick", detailed: "Detailed" };
const MODE_HINTS = {
  quick: "Team totals and every ball, with no player names.",
  detailed: "A full scorecard, with every batter and bowler.",
};

/** Props: onCreate(setup). */
export default function MatchForm({ onCreate }) {
  const { setupDraft } = useServices();
  const draft = useStore(setupDraft);
  const { overs, players } = useMatchSize();
  const teams = readTeamNames(draft.teams.A, draft.teams.B);
  const valid = [teams.A, teams.B, overs, players].every(({ value }) => value !== undefined);
  const bind = (name) => ({
    value: draft[name],
    onChange: (value) => setupDraft.setState({ [name]: value }),
  });
  const bindRule = (name) => ({
    value: draft.rules[name],
    onChange: (value) => setupDraft.setState({ rules: { ...draft.rules, [name]: value } }),
  });
  function create() {
    onCreate({
      ...draft,
      teams: { A: teams.A.value, B: teams.B.value },
      overs: overs.value,
      playersPerSide: players.value,
    });
    setupDraft.setState(DEFAULT_SETUP);
  }

  return (
    <ScrollBody footer={<Button label="Create" disabled={!valid} onPress={create} />}>
      {TEAMS.map((team) => (
        <Field
          key={team}
          label={`Team ${team}`}
          value={draft.teams[team]}
          error={teams[team].error}
          onChangeText={(text) => setupDraft.setState({ teams: { ...draft.teams, [team]: text } })}
        />
      ))}
      <View className="flex-row gap-3">
        <Field label="Overs" {...overs.field} />
        <Field label="Players per side" {...players.field} />
      </View>
      <Segments label="Mode" options={MODES} hint={MODE_HINTS[draft.mode]} {...bind("mode")} />
      <View className="-mt-2">
        <Toggle label="Last batter may bat alone" {...bindRule("lastBatterAlone")} />
        <Toggle label="Free hit after a no-ball" {...bindRule("freeHit")} />
      </View>
    </ScrollBody>
  );
}
