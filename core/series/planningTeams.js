// Changes to a plan's teams. Each takes the standings and the change, as planning.js says.
import { nameKey, readName } from "../cricket/fields.js";
import { groupsOf } from "./draw.js";
import { PLAN_LIMITS } from "./plan.js";
import { redrawn } from "./redraw.js";
import { newTeam } from "./teams.js";

const TOO_MANY = { error: `A series can have ${PLAN_LIMITS.teams.max} teams at most.` };

const isCalled = (name) => (other) => nameKey(other) === nameKey(name);

/** `{ teams }`, the plan's with these ones, which may so far only have played; or `{ error }`. */
export function listing({ plan, teams: all }, ids) {
  const teams = all.filter((team) => plan.teams.includes(team) || ids.includes(team.id));
  return teams.length > PLAN_LIMITS.teams.max ? TOO_MANY : { teams };
}

/** `{ name, teams }`: the name tidied, and the teams with it free to take; or `{ error }`. */
function freeing(typed, teams, { playedNames }, taker) {
  const { value: name, error } = readName(typed);
  if (error) return { error };
  const others = teams.filter(({ id }) => id !== taker);
  if (others.some((team) => isCalled(name)(team.name)))
    return { error: `There is already a team called ${name}.` };
  const former = others.find(({ formerNames }) => formerNames.some(isCalled(name)));
  if (former && playedNames.some(isCalled(name)))
    return { error: `${former.name} played as ${name}. Use another name.` };
  const formerNames = former?.formerNames.filter((each) => !isCalled(name)(each));
  return { name, teams: teams.map((team) => (team === former ? { ...team, formerNames } : team)) };
}

const smallestGroup = (plan) =>
  groupsOf(plan).sort((one, other) => one.teams.length - other.teams.length)[0]?.letter ?? null;

/** `teams` are `{ name, squad }`. One that has already played keeps its results. */
function addTeams(standings, change) {
  const { plan } = standings;
  let { teams } = plan;
  for (const { name: typed, squad = [] } of change.teams) {
    const freed = freeing(typed, teams, standings);
    if (freed.error) return freed;
    const unlisted = standings.teams.slice(plan.teams.length);
    const known = unlisted.find(({ name }) => isCalled(freed.name)(name));
    const team = known ?? newTeam(freed.name, [...teams, ...unlisted]);
    teams = [...freed.teams, { ...team, squad, group: smallestGroup({ ...plan, teams }) }];
  }
  return teams.length > PLAN_LIMITS.teams.max ? TOO_MANY : redrawn(standings, { teams });
}

/** Any of a team's `name`, `group` and `squad`, and its `seed`, which counts from 1. */
function team(standings, { type, team: id, name, seed, ...fields }) {
  const listed = listing(standings, [id]);
  if (listed.error) return listed;
  const old = listed.teams.find((each) => each.id === id);
  const freed = freeing(name ?? old.name, listed.teams, standings, id);
  if (freed.error) return freed;
  const formerNames = [...old.formerNames, old.name].filter((each) => !isCalled(freed.name)(each));
  const teams = freed.teams.filter((each) => each.id !== id);
  const index = seed ? seed - 1 : listed.teams.indexOf(old);
  teams.splice(index, 0, { ...old, ...fields, name: freed.name, formerNames });
  return redrawn(standings, { teams });
}

/** Its fixtures go too, so its matches earn nobody points. */
const removeTeam = (standings, change) =>
  redrawn(standings, {
    teams: standings.plan.teams.filter(({ id }) => id !== change.team),
    adjustments: standings.plan.adjustments.filter((each) => each.team !== change.team),
  });

function adjust(standings, { team: id, points, reason: typed }) {
  const { value: reason, error } = readName(typed);
  if (error) return { error: `Say why, in ${error}` };
  const { teams, ...refused } = listing(standings, [id]);
  const adjustments = [...standings.plan.adjustments, { team: id, points, reason }];
  return teams ? { plan: { ...standings.plan, teams, adjustments } } : refused;
}

const removeAdjustment = ({ plan }, { index }) => ({
  plan: { ...plan, adjustments: plan.adjustments.filter((_each, at) => at !== index) },
});

export const TEAM_CHANGES = { addTeams, team, removeTeam, adjust, removeAdjustment };
