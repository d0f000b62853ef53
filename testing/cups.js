import assert from "node:assert/strict";
import { digestOf } from "../core/digest/digest.js";
import { filingIn } from "../core/series/filing.js";
import { blankPlan } from "../core/series/membership.js";
import { replan } from "../core/series/planning.js";
import { standingsOf } from "../core/series/standings.js";
import { filingFor } from "../core/series/starting.js";
import { matchWithPeople } from "./digests.js";

/** Scripts of a 2-over Quick match in which Team A bats first. */
export const A_WINS = "start, 4, end, start, end";
export const B_WINS = "start, end, start, 4";
export const TIE = "start, 4, end, start, 4, end";
export const RAIN = "start, 1, abandon";
export const IN_PLAY = "start, 1";

/** A series to change and play, with no app around it. `teams` are names between spaces. */
export function cupOf(teams = "", draw = null) {
  const cup = {
    plan: blankPlan("cup", "Cup"),
    digests: [],
    standings: () => standingsOf(cup.plan, cup.digests),
    fixture: (name) => cup.standings().fixtures.find((each) => each.name === name),
    refusalOf: (change) => replan(cup.plan, cup.digests, change).error,

    change(change) {
      const { plan, error } = replan(cup.plan, cup.digests, change);
      assert.equal(error, undefined);
      cup.plan = plan;
    },

    /** A match with no fixture, unless its `filing` has one. Returns its id. */
    play(script, { filing, ...choices } = {}) {
      const match = matchWithPeople(script, { mode: "quick", ...choices });
      cup.digests.push(digestOf({ ...match, filing: filingIn(cup.plan, filing) }));
      return match.id;
    },

    /** The fixture of this name, with its first team as Team A. */
    playFixture(name, script, choices) {
      const fixture = cup.fixture(name);
      const [A, B] = fixture.teams.map((team) => team.name);
      return cup.play(script, { A, B, filing: filingFor(cup.standings(), fixture), ...choices });
    },

    /** Scores a match afresh, as a correction does. */
    correct(id, script) {
      const at = cup.digests.findIndex((digest) => digest.id === id);
      const { teams: names, filing } = cup.digests[at];
      const match = matchWithPeople(script, { mode: "quick", ...names });
      cup.digests[at] = digestOf({ ...match, id, filing });
    },

    /** "Lions 2, Tigers 0" for each table. */
    points: () =>
      cup
        .standings()
        .tables.map(({ rows }) => rows.map((row) => `${row.team.name} ${row.points}`).join(", ")),
  };
  if (teams) cup.change({ type: "addTeams", teams: teams.split(" ").map((name) => ({ name })) });
  if (draw) cup.change({ type: "draw", groups: 1, meetings: 1, qualifiers: 0, ...draw });
  return cup;
}
