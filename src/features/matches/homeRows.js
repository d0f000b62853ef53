import { isClosed } from "../../../core/cricket/index.js";
import { rowElsewhere } from "../../../core/series/sharedView.js";

// So that a season does not bury the matches below it.
const LATEST_SHOWN = 3;

function seriesRows(series, isUnfolded) {
  const { id } = series.plan;
  const all = [...series.own].reverse();
  const latestOf = (digest) => rowElsewhere(series, digest.id)?.digest;
  const isOver = (digest) => isClosed((latestOf(digest) ?? digest).state);
  const ended = all.filter(isOver);
  const inPlay = all.filter((digest) => !isOver(digest));
  const shown = [...inPlay, ...(isUnfolded ? ended : ended.slice(0, LATEST_SHOWN))];
  const hidden = all.length - shown.length;
  return [
    { kind: "heading", key: `heading ${id}`, series },
    ...shown.map((digest) => ({
      kind: "member",
      key: digest.id,
      series,
      latest: latestOf(digest),
    })),
    ...(hidden > 0 ? [{ kind: "more", key: `more ${id}`, series, hidden }] : []),
  ];
}

/**
 * The rows of Home for these match `ids`, newest first. A series stands where its newest match
 * would, and one that is planned but has none comes first. `unfolded` are those shown whole.
 */
export function homeRowsOf(ids, { list, byMatch }, unfolded) {
  const rowsOf = (series) => seriesRows(series, unfolded.includes(series.plan.id));
  const waiting = list.filter(({ plan, own, view }) => own.length === 0 && (plan.seq > 0 || view));
  return [
    ...waiting.flatMap(rowsOf),
    ...ids.flatMap((id) => {
      const series = byMatch.get(id);
      if (!series) return { kind: "match", key: id };
      return id === series.own.at(-1)?.id ? rowsOf(series) : [];
    }),
  ];
}
