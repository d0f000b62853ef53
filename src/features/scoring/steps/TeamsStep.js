import { TEAMS, readTeamNames } from "../../../../core/cricket/index.js";
import { Button, SheetPage } from "../../../components/index.js";
import { Field } from "../../../components/forms/index.js";

/** Both names at once, so that two that were typed the wrong way round can be exchanged. */
export default function TeamsStep({ page, match, flow, typed, onType }) {
  const teams = { ...match.setup.teams, ...typed };
  const read = readTeamNames(teams.A, teams.B);
  return (
    <SheetPage {...page} title="Team names">
      {TEAMS.map((team) => (
        <Field
          key={team}
          label={`Team ${team}`}
          value={teams[team]}
          error={read[team].error}
          onChangeText={(text) => onType({ [team]: text })}
        />
      ))}
      <Button
        label="Save"
        disabled={Boolean(read.A.error ?? read.B.error)}
        onPress={() => flow.choose({ type: "teams", teams })}
      />
    </SheetPage>
  );
}
