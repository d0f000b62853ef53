import { readFiling } from "../../../../core/series/filing.js";
import { Button, SheetPage } from "../../../components/index.js";
import { SeriesField } from "../../series/index.js";

/** Puts the match in a series or, with the name left blank, takes it out. */
export default function SeriesStep({ page, match, flow, typed, onType }) {
  const { filing } = { filing: match.filing, ...typed };
  const { value, error } = readFiling(filing);
  const save = () => flow.choose({ type: "series", filing: value });
  return (
    <SheetPage
      {...page}
      title="Series"
      subtitle="Matches in a series share one table."
      footer={<Button label="Save" disabled={Boolean(error)} onPress={save} />}
    >
      <SeriesField
        filing={filing}
        teams={match.setup.teams}
        matchId={match.id}
        onChange={(changed) => onType({ filing: changed })}
      />
    </SheetPage>
  );
}
