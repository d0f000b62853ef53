import { digestOf } from "../../core/digest/digest.js";
import { filingIn } from "../../core/series/filing.js";
import { isInTable } from "../../core/series/fixtures.js";
import { blankPlan } from "../../core/series/membership.js";
import { GROUP_LETTERS } from "../../core/series/plan.js";
import { replanAll } from "../../core/series/planning.js";
import { openFixturesFor, standingsOf } from "../../core/series/standings.js";
import { filingFor } from "../../core/series/starting.js";
import { teamsIn } from "../../core/series/teams.js";
import { playedWithPeople, playersAnswer } from "./players.js";

function changed(plan, digests, changes) {
  const done = replanAll(plan, digests, changes);
  if (done.error) throw new Error(`the plan is refused: ${done.error}`);
  return done.plan;
}

/** Makes the plan as an organiser would: the teams, the draw, and then each team's group. */
function planOf({ groups = {}, seeds, meetings = 1, qualifiers = 0, ...given }) {
  const blank = blankPlan("series", "Series");
  const { points, tieBreak = blank.tieBreak, sidesChange = false } = given;
  const lists = Object.values(groups);
  const plan = changed(
    blank,
    [],
    [
      { type: "set", points: { ...blank.points, ...points }, tieBreak, sidesChange },
      { type: "addTeams", teams: (seeds ?? lists.flat()).map((name) => ({ name })) },
      { type: "draw", groups: lists.length, meetings, qualifiers: seeds?.length ?? qualifiers },
    ]
  );
  const { named } = teamsIn(plan, []);
  const moves = lists.flatMap((names, index) =>
    names.map((name) => ({ type: "team", team: named(name).id, group: GROUP_LETTERS[index] }))
  );
  return changed(plan, [], moves);
}

/** Files a match under its teams' open fixture, or their last one if none is open. */
function filingOf(plan, earlier, { teams, knockout = false }) {
  const standings = standingsOf(plan, earlier);
  const pair = [teams.A, teams.B].map(teamsIn(plan, earlier).named);
  const isOfItsKind = (fixture) => isInTable(fixture) !== knockout;
  const fixture =
    openFixturesFor(standings, pair).find(isOfItsKind) ??
    standings.fixtures.findLast(
      (each) => isOfItsKind(each) && each.teams.every((team) => pair.includes(team))
    );
  return fixture
    ? filingFor(standings, fixture)
    : filingIn(plan, { label: knockout ? "Knockout" : null });
}

export function seriesAnswer({ plan: given = {}, series }) {
  const plan = planOf(given);
  const digests = [];
  for (const [index, script] of series.entries()) {
    const filing = filingOf(plan, digests, script);
    digests.push(digestOf({ ...playedWithPeople(script, index), filing }));
  }
  const { named } = teamsIn(plan, digests);
  const adjustments = Object.entries(given.adjust ?? {}).map(([name, points]) => ({
    type: "adjust",
    team: named(name).id,
    points,
    reason: "Adjusted",
  }));
  const standings = standingsOf(changed(plan, digests, adjustments), digests);

  const nameOf = (team) => team?.name ?? null;
  const groupNames = Object.keys(given.groups ?? {});
  return {
    table: standings.tables.flatMap(({ group, rows }) =>
      rows.map(({ team, adjustments: _given, rate, ...row }) => ({
        group: groupNames[GROUP_LETTERS.indexOf(group)] ?? null,
        team: team.name,
        ...row,
      }))
    ),
    knockouts: standings.fixtures
      .filter((fixture) => !isInTable(fixture))
      .map(({ teams, winner }) => ({ teams: teams.map(nameOf), winner: nameOf(winner) })),
    champions: standings.champions.map(nameOf),
    ...playersAnswer(standings.digests, given),
  };
}
