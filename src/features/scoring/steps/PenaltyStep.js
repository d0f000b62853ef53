import { SheetPage } from "../../../components/index.js";
import RunGrid from "../components/RunGrid.js";

const CHOICES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

export default function PenaltyStep({ page, flow }) {
  return (
    <SheetPage {...page} title="Penalty runs" subtitle="To the batting side, with no ball bowled">
      <RunGrid
        prefix="+"
        choices={CHOICES}
        onChoose={(runs) => flow.choose({ type: "penalty", runs })}
      />
    </SheetPage>
  );
}
