import { View } from "react-native";
import {
  hasMarkedRows,
  pointsText,
  rowNote,
  tableName,
  tieBreakText,
} from "../../../../core/series/wording.js";
import { Label, Panel, TEAM_BADGE_SIZE, TeamBadge } from "../../../components/index.js";
import { FiguresTable, orDash } from "../../scorecard/index.js";

const COLUMNS = ["P", "W", "L", "Pts", "NRR"];
const BADGE_GAP = 8;

const lineOf = (row) => ({
  id: row.team.id,
  name: row.team.name,
  badge: <TeamBadge team={row.team} />,
  mark: row.goesThrough ? "Goes through" : null,
  note: rowNote(row) || null,
  figures: [row.played, row.won, row.lost, row.points, orDash(row.netRunRate)],
});

/** Each group's table. Props: standings, and in an image the `room` that it has, in px. */
export default function PointsTables({ standings: { tables, plan }, room }) {
  return (
    <>
      {tables.map((table) => (
        <Panel key={table.group} className="overflow-hidden">
          <View className="bg-band px-3 py-2.5">
            <Label role="heading" aria-level={2} variant="label" tone="onFill">
              {tableName(table, plan)}
            </Label>
          </View>
          <FiguresTable
            heading="Team"
            columns={COLUMNS}
            lines={table.rows.map(lineOf)}
            lead="Pts"
            room={room}
            badgeWidth={TEAM_BADGE_SIZE + BADGE_GAP}
          />
        </Panel>
      ))}
      <View className="gap-1">
        {hasMarkedRows(tables) && (
          <View className="flex-row items-center gap-2">
            <View className="h-4 w-6 border-l-4 border-primary bg-tint" />
            <Label variant="small" className="flex-1">
              These places go through
            </Label>
          </View>
        )}
        <Label variant="caption" tone="soft">
          {`${pointsText(plan)} ${tieBreakText(plan)}`}
        </Label>
      </View>
    </>
  );
}
