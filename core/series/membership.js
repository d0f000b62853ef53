// Which series each match is in. Home needs only this, so it stays clear of tables and draws.
import { nameKey } from "../cricket/fields.js";
import { isFromRelease2 } from "./filing.js";

/** The plan of a series that has only a name. One of release 2.0.0 puts wins before run rate. */
export const blankPlan = (id, name) => ({
  id,
  seq: 0,
  name,
  format: null,
  sidesChange: false,
  teams: [],
  groups: 0,
  meetings: 1,
  qualifiers: 0,
  fixtures: [],
  final: null,
  joined: [],
  chosen: [],
  takenOut: [],
  points: { win: 2, tie: 1, noResult: 1 },
  tieBreak: isFromRelease2(id) ? "wins" : "runRate",
  adjustments: [],
  edits: [],
  awards: {},
});

export const isSameName = (one, other) => nameKey(one.name) === nameKey(other.name);

/**
 * Every series as `{ plan, digests }`, in a `list` and `byMatch` id. A match finds its series by id,
 * else by name, and else makes a blank one. Digests come oldest first. Matches of the `deleted`
 * series, which are ids, are in none.
 */
export function seriesAmong(plans, digests, deleted = []) {
  const list = plans.map((plan) => ({ plan, digests: [] }));
  const byId = new Map(list.map((series) => [series.plan.id, series]));
  const byMatch = new Map();

  function seriesOf(filing) {
    if (!byId.has(filing.series)) {
      const namesake = list.findLast(({ plan }) => isSameName(plan, filing));
      if (!namesake) list.push({ plan: blankPlan(filing.series, filing.name), digests: [] });
      byId.set(filing.series, namesake ?? list.at(-1));
    }
    return byId.get(filing.series);
  }

  for (const digest of digests) {
    if (!digest.filing || deleted.includes(digest.filing.series)) continue;
    const series = seriesOf(digest.filing);
    series.digests.push(digest);
    byMatch.set(digest.id, series);
  }
  return { list, byId, byMatch };
}
