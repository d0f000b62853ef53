// Who goes through to the knockouts, and in what order.
import { ordinal } from "../cricket/report.js";
import { groupsOf } from "./draw.js";
import { groupName } from "./filing.js";
import { byTeamName } from "./table.js";

/**
 * Where each seed comes from: `{ rank, group }`, or `{ rank, best }` among the teams of that rank
 * where the places do not go round. Both count from 0.
 */
export function seedPlacesOf(plan) {
  const groups = groupsOf(plan);
  const places = [];
  for (let rank = 0; rank < plan.teams.length; rank += 1) {
    const holders = groups.filter(({ teams }) => teams.length > rank);
    const left = plan.qualifiers - places.length;
    if (left >= holders.length)
      places.push(...holders.map(({ letter }) => ({ rank, group: letter })));
    else places.push(...Array.from({ length: left }, (_, best) => ({ rank, best })));
  }
  return places;
}

const pointsAMatch = ({ points, played }) => points / Math.max(played, 1);

const acrossGroups = (one, other) =>
  pointsAMatch(other) - pointsAMatch(one) || other.rate - one.rate || byTeamName(one, other);

/** The team in a seed's place as the tables, each `{ group, rows }`, now stand. */
export function holderOf({ rank, group, best }, tables) {
  if (group) return tables.find((table) => table.group === group).rows[rank].team;
  const rivals = tables.flatMap(({ rows }) => rows[rank] ?? []);
  return rivals.sort(acrossGroups)[best].team;
}

/** Puts the organiser's teams among the seeds' ids. One that was already there changes places. */
export function withPlaced(seeds, fixtures) {
  const placed = [...seeds];
  for (const { seed, team } of fixtures.flatMap(({ sides }) => sides)) {
    if (!seed || !team || seed > placed.length) continue;
    if (placed.includes(team)) placed[placed.indexOf(team)] = placed[seed - 1];
    placed[seed - 1] = team;
  }
  return placed;
}

/** "Winner of Group A", "2nd in the table" or "Best runner-up". */
export function seedPlaceText({ rank, group, best }, plan) {
  if (plan.groups === 1) return `${ordinal(rank + 1)} in the table`;
  const title = ["Winner", "Runner-up"][rank];
  if (group) return `${title ? `${title} of` : `${ordinal(rank + 1)} in`} ${groupName(group)}`;
  const kind = ["group winner", "runner-up"][rank] ?? `team in ${ordinal(rank + 1)} place`;
  return `${best === 0 ? "Best" : `${ordinal(best + 1)} best`} ${kind}`;
}
