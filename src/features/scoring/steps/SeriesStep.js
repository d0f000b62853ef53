import { readSeries } from "../../../../core/series/names.js";
import { Button, SheetPage } from "../../../components/index.js";
import { SeriesField } from "../../series/index.js";

/** Puts the match in a series or, with the name left blank, takes it out. */
export default function SeriesStep({ page, match, flow, typed, onType }) {
  const fields = { series: match.series, knockout: match.knockout, ...typed };
  const { value } = readSeries(fields);
  const save = () => flow.choose({ type: "series", ...value });
  return (
    <SheetPage
      {...page}
      title="Series"
      subtitle="Matches in a series share a table and leaders."
      footer={<Button label="Save" disabled={!value} onPress={save} />}
    >
      <SeriesField {...fields} onChange={onType} />
    </SheetPage>
  );
}
