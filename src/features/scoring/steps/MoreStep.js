import { Row, SheetPage } from "../../../components/index.js";
import AllRunKeys from "../components/AllRunKeys.js";
import RunGrid from "../components/RunGrid.js";

const RARE_RUNS = [5, 7, 8, 9];

/** The runs that have no key on the pad. */
export default function MoreStep({ page, flow, delivery, enter }) {
  return (
    <SheetPage {...page} title="More" subtitle="Runs off the bat, with any overthrows">
      {delivery.isNext && (
        <Row
          label="Penalty runs"
          icon="flag-outline"
          onPress={() => flow.push({ name: "penalty" })}
        />
      )}
      <AllRunKeys onChoose={enter} />
      <RunGrid choices={RARE_RUNS} onChoose={(runs) => enter({ runs })} />
    </SheetPage>
  );
}
