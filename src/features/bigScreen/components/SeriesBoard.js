import { View } from "react-native";
import { fixtureText } from "../../../../core/cricket/index.js";
import { useFollowedMatch, useNow } from "../../following/index.js";
import { useStandings } from "../../liveSeries/index.js";
import { inPages, useTurns } from "../hooks/useTurns.js";
import { doubtAbout, isInPlay, rowsOnShow } from "../showing.js";
import BetweenMatches from "./BetweenMatches.js";
import BoardFrame from "./BoardFrame.js";
import MatchTile from "./MatchTile.js";

const MOST_TILES = 4;
const GAP = 12;

function RowTile({ row, standings, box }) {
  const following = useFollowedMatch(row.code, { isListed: false });
  const { name, digest } = standings.matches.find((match) => match.digest.id === row.id);
  return (
    <MatchTile box={box} following={following} name={name} teams={fixtureText(digest.teams)} />
  );
}

function Tiles({ rows, standings, box: { width, height } }) {
  const columns = width > height ? Math.min(rows.length, 2) : Math.ceil(rows.length / 3);
  const lines = Math.ceil(rows.length / columns);
  const part = (length, count) => Math.floor((length - GAP * (count - 1)) / count);
  const box = { width: part(width, columns), height: part(height, lines) };
  return (
    <View className="flex-row flex-wrap justify-center gap-3">
      {rows.map((row) => (
        <RowTile key={row.code} row={row} standings={standings} box={box} />
      ))}
    </View>
  );
}

/**
 * A series' matches in play, or else how it stands.
 * - following: what `useFollowedMatch` gives for its code
 * - otherwise: drawn while there is no series to draw
 */
export default function SeriesBoard({ following, otherwise }) {
  const { view, standings, unreadable } = useStandings(following);
  const now = useNow();
  const onShow = view ? rowsOnShow(view, following.changedAt, now) : [];
  // A result keeps its place for a minute, unless a match in play needs it.
  const rows = useTurns(
    inPages(onShow.length > MOST_TILES ? onShow.filter(isInPlay) : onShow, MOST_TILES)
  );
  if (!view || following.deleted) return otherwise({ unreadable });
  const doubt = doubtAbout({ ...following, unreadable });
  return (
    <BoardFrame code={view.code} title={view.plan.name}>
      {(box) =>
        rows ? (
          <Tiles rows={rows} standings={standings} box={box} />
        ) : (
          <BetweenMatches box={box} view={view} standings={standings} doubt={doubt} />
        )
      }
    </BoardFrame>
  );
}
