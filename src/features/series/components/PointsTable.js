import { tableOf } from "../../../../core/series/table.js";
import { Label, Panel } from "../../../components/index.js";
import { FiguresTable, orDash } from "../../scorecard/index.js";
import { sharedPointsText } from "../text.js";

const COLUMNS = ["P", "W", "L", "Pts", "NRR"];

/** Props: summaries, of the series' matches, and in an image the `room` that it has, in px. */
export default function PointsTable({ summaries, room }) {
  const lines = tableOf(summaries).map((row) => ({
    id: row.team,
    name: row.team,
    note: sharedPointsText(row) || null,
    figures: [row.played, row.won, row.lost, row.points, orDash(row.netRunRate)],
  }));
  return (
    <>
      <Panel>
        <FiguresTable heading="Team" columns={COLUMNS} lines={lines} lead="Pts" room={room} />
      </Panel>
      <Label variant="caption" tone="soft">
        A win is 2 points, and a tie or an abandoned match 1. Teams level on points go by wins, then
        net run rate (NRR).
      </Label>
    </>
  );
}
