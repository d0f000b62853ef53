// The points table. A game is `{ digest, teams: { A, B } }`, of a match that has ended and counts.
import { TEAMS, otherTeam } from "../cricket/sides.js";
import { netRunRate, ratedInnings } from "./runRate.js";

function columnFor({ result }, side) {
  if (!result) return "noResult";
  if (!result.winner) return "tied";
  return result.winner === side ? "won" : "lost";
}

function addInnings(total, { runs, parts }) {
  total.runs += runs;
  total.parts += parts;
}

const blankTally = () => ({
  won: 0,
  lost: 0,
  tied: 0,
  noResult: 0,
  scored: { runs: 0, parts: 0 },
  conceded: { runs: 0, parts: 0 },
});

function talliesOf(teams, games) {
  const tallies = new Map(teams.map((team) => [team, blankTally()]));
  for (const { digest, teams: playing } of games) {
    const rated = ratedInnings(digest);
    for (const side of TEAMS.filter((each) => tallies.has(playing[each]))) {
      const tally = tallies.get(playing[side]);
      tally[columnFor(digest, side)] += 1;
      if (!rated) continue;
      addInnings(tally.scored, rated[side]);
      addInnings(tally.conceded, rated[otherTeam(side)]);
    }
  }
  return tallies;
}

const pointsFor = ({ won, tied, noResult }, points) =>
  won * points.win + tied * points.tie + noResult * points.noResult;

/** Sorts, and cuts the list wherever two neighbours are not level. */
function inLevelSets(rows, compare) {
  const sets = [];
  for (const row of [...rows].sort(compare)) {
    if (sets.length > 0 && compare(sets.at(-1)[0], row) === 0) sets.at(-1).push(row);
    else sets.push([row]);
  }
  return sets;
}

export const byTeamName = (one, other) => one.team.name.localeCompare(other.team.name, "en");

/** Orders level rows by the matches between them, again among any still level, and then by name. */
function headToHead(rows, games, points) {
  if (rows.length === 1) return rows;
  const level = rows.map(({ team }) => team);
  const between = games.filter(({ teams }) => level.includes(teams.A) && level.includes(teams.B));
  const tallies = talliesOf(level, between);
  const earned = ({ team }) => pointsFor(tallies.get(team), points);
  const sets = inLevelSets(rows, (one, other) => earned(other) - earned(one));
  return sets.length === 1
    ? rows.sort(byTeamName)
    : sets.flatMap((set) => headToHead(set, between, points));
}

/**
 * A row for each team, the leader first: `{ team, played, won, lost, tied, noResult, points,
 * adjustments }`, with `netRunRate` as text or null, and as the number `rate`.
 */
export function tableOf(teams, games, plan) {
  const rows = [...talliesOf(teams, games)].map(([team, { scored, conceded, ...tally }]) => {
    const adjustments = plan.adjustments.filter((each) => each.team === team.id);
    const { value, text } = netRunRate(scored, conceded);
    return {
      team,
      played: tally.won + tally.lost + tally.tied + tally.noResult,
      ...tally,
      points: adjustments.reduce((sum, each) => sum + each.points, pointsFor(tally, plan.points)),
      adjustments,
      netRunRate: text,
      rate: value,
    };
  });
  const byMerit = (one, other) =>
    other.points - one.points ||
    (plan.tieBreak === "wins" && other.won - one.won) ||
    other.rate - one.rate;
  return inLevelSets(rows, byMerit).flatMap((level) => headToHead(level, games, plan.points));
}
