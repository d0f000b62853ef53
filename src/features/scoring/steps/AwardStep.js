import { TEAMS } from "../../../../core/cricket/index.js";
import { SheetPage } from "../../../components/index.js";
import ActionRow from "../components/ActionRow.js";

export default function AwardStep({ page, match, flow }) {
  return (
    <SheetPage
      {...page}
      title="Who wins?"
      subtitle="You choose. For a walkover, rain or a bowl-out"
    >
      {TEAMS.map((team) => (
        <ActionRow
          key={team}
          match={match}
          flow={flow}
          action={{ type: "award", team }}
          label={match.setup.teams[team]}
          className="min-h-14"
        />
      ))}
    </SheetPage>
  );
}
