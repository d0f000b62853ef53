import { Label, Tappable, TeamBadge } from "../../../components/index.js";

/** A row for each team, in a sheet. Props: teams, onChoose(team). */
export default function TeamChoices({ teams, onChoose }) {
  if (teams.length === 0) return <Label tone="soft">Add some teams first.</Label>;
  return teams.map((team) => (
    <Tappable
      key={team.id}
      label={team.name}
      className="min-h-12 flex-row items-center gap-3 rounded-xl border border-key-line bg-run-key px-3 py-1"
      onPress={() => onChoose(team)}
    >
      <TeamBadge team={team} />
      <Label variant="label" className="flex-1">
        {team.name}
      </Label>
    </Tappable>
  ));
}
