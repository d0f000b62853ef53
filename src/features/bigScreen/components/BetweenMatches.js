import { View } from "react-native";
import { matchEntry, scheduleOf } from "../../../../core/series/schedule.js";
import { championsText, pairText, tableName } from "../../../../core/series/wording.js";
import { Icon, TeamBadge } from "../../../components/index.js";
import { orDash } from "../../scorecard/index.js";
import { inPages, useTurns } from "../hooks/useTurns.js";
import BoardText from "./BoardText.js";
import Flag from "./Flag.js";

const GAP = 12;
const TABLE_LINES = 10;
const COLUMNS = { P: 32, W: 32, L: 32, Pts: 42, NRR: 78 };
const FIGURES_WIDTH = 280;

function TitledBox({ title, fills = false, children }) {
  return (
    <View className={`overflow-hidden rounded-2xl bg-card ${fills ? "grow" : ""}`}>
      <View className="bg-line px-4 py-1.5">
        <BoardText role="heading" aria-level={2} size={18} tone="primary">
          {title}
        </BoardText>
      </View>
      <View className="grow justify-evenly gap-1 px-4 py-2">{children}</View>
    </View>
  );
}

function Result({ heading, entry: { title, lines, outcome }, room, fills }) {
  return (
    <TitledBox title={`${heading} · ${title}`} fills={fills}>
      {lines.map(({ team, text, score, hasLost }, side) => (
        <View key={side} className="flex-row items-center gap-2">
          <TeamBadge team={team} />
          <BoardText size={24} room={room - 190} tone={hasLost ? "soft" : "ink"} className="flex-1">
            {text}
          </BoardText>
          <BoardText size={24} tone={hasLost ? "soft" : "ink"}>
            {score ?? ""}
          </BoardText>
        </View>
      ))}
      <BoardText size={22} room={room} tone="chase">
        {outcome ?? ""}
      </BoardText>
    </TitledBox>
  );
}

function Fixtures({ entries, room }) {
  return (
    <TitledBox title="Next" fills>
      {entries.map(({ key, title, note, fixture }) => (
        <View key={key}>
          <BoardText size={15} room={room} tone="soft">
            {[title, note].filter(Boolean).join(" · ")}
          </BoardText>
          <BoardText size={24} room={room}>
            {pairText(fixture)}
          </BoardText>
        </View>
      ))}
    </TitledBox>
  );
}

const cells = (texts, size, toneOf) =>
  Object.entries(COLUMNS).map(([name, width], index) => (
    <View key={name} className="items-end" style={{ width }}>
      <BoardText size={size} room={width} tone={toneOf(name)}>
        {String(texts[index])}
      </BoardText>
    </View>
  ));

function Table({ title, rows, width }) {
  return (
    <View testID="board-table" className="grow overflow-hidden rounded-2xl bg-card">
      <View className="flex-row items-center bg-line px-4 py-1.5">
        <BoardText role="heading" aria-level={2} size={18} tone="primary" className="flex-1">
          {title}
        </BoardText>
        {cells(Object.keys(COLUMNS), 15, () => "soft")}
      </View>
      {rows.map(({ team, played, won, lost, points, netRunRate, goesThrough }) => (
        <View
          key={team.id}
          className={`max-h-20 grow flex-row items-center border-l-4 pr-4 pl-3 ${goesThrough ? "border-primary bg-tint" : "border-card"}`}
        >
          <TeamBadge team={team} />
          <BoardText size={21} room={width - FIGURES_WIDTH - 8} className="ml-2 flex-1">
            {team.name}
          </BoardText>
          {cells([played, won, lost, points, orDash(netRunRate)], 20, (name) =>
            name === "Pts" ? "chase" : "ink"
          )}
        </View>
      ))}
    </View>
  );
}

/** The tables in pages. Short ones share a page, and a long one takes several. */
function tablePages({ tables, plan }) {
  const linesIn = (parts) => parts.reduce((sum, { rows }) => sum + rows.length + 1, 0);
  const pages = [];
  for (const table of tables) {
    for (const rows of inPages(table.rows, TABLE_LINES)) {
      const part = { title: tableName(table, plan), rows };
      if (pages.length > 0 && linesIn([...pages.at(-1), part]) <= TABLE_LINES + 2)
        pages.at(-1).push(part);
      else pages.push([part]);
    }
  }
  return pages;
}

/** The ended matches, the one that changed last first. */
function resultsOf(standings, { rows }) {
  const changedAt = new Map(rows.map((row) => [row.id, row.changedAt]));
  return standings.matches
    .filter(({ digest }) => digest.result || digest.state === "abandoned")
    .reverse()
    .sort((one, other) => changedAt.get(other.digest.id) - changedAt.get(one.digest.id))
    .map((match) => matchEntry(match, standings));
}

/** A series with nothing in play. Props: box, its view and standings, and any `doubt` about them. */
export default function BetweenMatches({ box, view, standings, doubt }) {
  const tables = useTurns(tablePages(standings));
  const champions = championsText(standings);
  const [last, ...earlier] = resultsOf(standings, view);
  const coming = scheduleOf(standings)
    .flatMap(({ entries }) => entries)
    .filter(({ match }) => !match);
  const isSideways = box.width > box.height;
  const hasLeft = Boolean(last) || coming.length > 0;
  const hasRight = Boolean(tables) || earlier.length > 0;
  const shares = isSideways && hasLeft && hasRight;
  const [left, right] = shares
    ? [0.44, 0.56].map((part) => part * (box.width - GAP))
    : [box.width, box.width];
  const mostComing = (isSideways ? 4 : 2) + (last ? 0 : 3) - (doubt || champions ? 1 : 0);
  return (
    <View testID="between-matches" className="flex-1 gap-3">
      {doubt && <Flag label={doubt} kind="doubt" />}
      {champions && (
        <View className="flex-row items-center justify-center gap-3 rounded-2xl bg-chase px-4 py-2">
          <Icon name="trophy" size={40} tone="onPrimary" />
          <BoardText size={40} room={box.width - 90} tone="onPrimary" className="shrink">
            {champions}
          </BoardText>
        </View>
      )}
      <View className={`min-h-0 flex-1 gap-3 ${isSideways ? "flex-row" : ""}`}>
        {hasLeft && (
          <View className="gap-3" style={{ width: left }}>
            {last && (
              <Result
                heading="Last result"
                entry={last}
                room={left - 32}
                fills={coming.length === 0}
              />
            )}
            {coming.length > 0 && (
              <Fixtures entries={coming.slice(0, mostComing)} room={left - 32} />
            )}
          </View>
        )}
        {hasRight && (
          <View className="grow gap-3" style={{ width: right }}>
            {tables?.map((table) => <Table key={table.title} {...table} width={right} />) ??
              earlier
                .slice(0, 2)
                .map((entry) => (
                  <Result key={entry.key} heading="Result" entry={entry} room={right - 32} fills />
                ))}
          </View>
        )}
        {!hasLeft && !hasRight && (
          <BoardText size={48} room={box.width} className="flex-1 self-center text-center">
            No match in play
          </BoardText>
        )}
      </View>
    </View>
  );
}
