// Picking sides by tapping names. See whoIsWho.js for the `context`.
import { LIMITS } from "../cricket/limits.js";
import { TEAMS, freshPlace, isNamed, teamOf } from "../cricket/sides.js";
import { personKey, teamKey } from "./keys.js";
import { padded } from "./lineups.js";
import { absentFrom } from "./suggestions.js";
import { isCalled, isUnsettled, placesIn, rememberedAs } from "./whoIsWho.js";

/** How many remembered people are offered at first, and then with each ask for more. */
const AT_A_TIME = 24;

const isRegular = ({ teams, mixedSeries }, { teamKeys, seriesIds }) =>
  mixedSeries ? seriesIds.has(mixedSeries) : TEAMS.some((t) => teamKeys.has(teamKey(teams[t])));

/**
 * The `names` to pick from, and whether there are `more`. They are in the order of the alphabet, so
 * that none moves when it is tapped. Each is `{ key, name, person }`, with its place's `id` if it
 * is in a side.
 * - putAway: places that were tapped out of the match, which the device may not remember
 * - asks: how often more names were asked for
 */
export function namesToPick(context, { putAway = [], asks = 0 } = {}) {
  const playing = placesIn(context.lineups).filter(isNamed);
  const regulars = context.known.filter((one) => isRegular(context, one));
  const squads = regulars.filter(({ isInSquad }) => isInSquad);
  const latestFirst = [...new Set([...squads, ...regulars, ...context.known])];
  const atFirst = Math.max(squads.length, Math.min(regulars.length || Infinity, AT_A_TIME));
  const shown = [...playing, ...putAway];
  // A typed name stands for its namesakes until it is settled.
  const isHidden = ({ name }) => shown.filter(isUnsettled).some(isCalled(name));
  const offered = (people) => absentFrom(shown, people).filter((one) => !isHidden(one));
  const cut = atFirst + asks * AT_A_TIME;

  const seen = new Map();
  const names = [...shown, ...offered(latestFirst.slice(0, cut))].map(({ id, name, person }) => {
    const who = rememberedAs(context, person)?.person ?? person ?? personKey(name);
    seen.set(who, (seen.get(who) ?? 0) + 1);
    return { key: `${who} ${seen.get(who)}`, id, name, person };
  });
  names.sort((one, other) => one.name.localeCompare(other.name) || (one.key < other.key ? -1 : 1));
  return { names, more: offered(latestFirst.slice(cut)).length > 0 };
}

/** Until a side has two names, its unnamed places only stand in for those to be picked. */
const withoutStandIns = (lineup) =>
  lineup.filter(isNamed).length < LIMITS.side.min ? lineup.filter(isNamed) : lineup;

const hasRoom = (lineups, team) => withoutStandIns(lineups[team]).length < LIMITS.side.max;

/** Where a tap sends a name: from away to side A, to side B, and away again, which is null. */
export const nextSide = (lineups, { id }) =>
  TEAMS.slice(id ? TEAMS.indexOf(teamOf(id)) + 1 : 0).find((team) => hasRoom(lineups, team)) ??
  null;

/** The side that a newcomer joins, or null if both are full. */
export function shorterSide(lineups) {
  const size = (team) => lineups[team].filter(isNamed).length;
  const open = TEAMS.filter((team) => hasRoom(lineups, team));
  return open.sort((one, other) => size(one) - size(other))[0] ?? null;
}

/** Takes a name out of its place, if it has one, and puts it in `team`, if that is not null. */
export function withPicked(lineups, pick, team) {
  const changed = { ...lineups };
  if (pick.id) {
    const left = lineups[teamOf(pick.id)].filter(({ id }) => id !== pick.id);
    changed[teamOf(pick.id)] = padded(left, LIMITS.side.min);
  }
  if (team)
    changed[team] = padded([...withoutStandIns(changed[team]), freshPlace(pick)], LIMITS.side.min);
  return changed;
}
