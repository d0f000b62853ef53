import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { A_WINS, B_WINS, RAIN, TIE, cupOf } from "../../testing/cups.js";
import { RUNS } from "../../testing/randomMatches.js";
import { isInTable } from "./fixtures.js";
import { nextFixture } from "./standings.js";

// One run can be a thousand matches.
const OPTIONS = { ...RUNS, numRuns: Math.ceil(RUNS.numRuns / 6) };

function cupFor({ teams, ...draw }) {
  return cupOf(Array.from({ length: teams }, (_, index) => `T${index}`).join(" "), draw);
}

test("for every number of teams and groups, everyone meets as often as planned", () => {
  for (let teams = 2; teams <= 32; teams += 1)
    for (let groups = 1; groups <= Math.min(teams, 8); groups += 1)
      for (const meetings of [1, 2]) {
        const { plan } = cupFor({ teams, groups, meetings });
        const met = plan.fixtures.map(({ sides }) =>
          sides
            .map(({ team }) => team)
            .sort()
            .join()
        );
        const due = plan.teams.flatMap((one) =>
          plan.teams
            .filter((other) => one.id < other.id && one.group === other.group)
            .flatMap((other) => Array(meetings).fill(`${one.id},${other.id}`))
        );
        assert.deepEqual(met.sort(), due.sort());
        assert.equal(new Set(plan.teams.map(({ group }) => group)).size, groups);
        assert.equal(new Set(plan.fixtures.map(({ id }) => id)).size, due.length);
      }
});

const draws = fc.integer({ min: 2, max: 32 }).chain((teams) =>
  fc.record({
    teams: fc.constant(teams),
    groups: fc.integer({ min: 0, max: Math.min(teams, 8) }),
    meetings: fc.constantFrom(1, 2),
    qualifiers: fc.integer({ min: 2, max: teams }),
  })
);

test("whatever the draw and the results, one champion comes out", () => {
  const outcomes = fc.infiniteStream(fc.constantFrom(A_WINS, B_WINS, TIE, RAIN));
  const playedOut = (draw, scripts) => {
    const cup = cupFor(draw);
    const league = cup.standings().fixtures.filter(isInTable);
    for (const { id, teams } of league) {
      const [A, B] = teams.map(({ name }) => name);
      cup.play(scripts.next().value, { A, B, filing: { fixture: id } });
    }
    const { seeds, tables } = cup.standings();
    assert.equal(new Set(seeds.filter(Boolean)).size, draw.groups ? draw.qualifiers : draw.teams);
    for (const { rows } of tables) {
      assert.ok(rows.every(({ played }) => played === (rows.length - 1) * draw.meetings));
      // Nobody goes through from below a team that does not.
      assert.match(rows.map(({ goesThrough }) => Number(goesThrough)).join(""), /^1*0*$/);
    }

    const losers = [];
    for (let next; (next = nextFixture(cup.standings()));) {
      assert.deepEqual(cup.standings().champions, []);
      const script = scripts.next().value;
      const decided = { [TIE]: `${TIE}, award A`, [RAIN]: `${RAIN}, reopen, award B` };
      cup.playFixture(next.name, decided[script] ?? script);
      losers.push(cup.fixture(next.name).loser.id);
    }
    const champions = cup.standings().champions.map(({ id }) => id);
    assert.equal(champions.length, 1);
    assert.deepEqual([...losers, ...champions].sort(), [...seeds].sort());
  };
  fc.assert(fc.property(draws, outcomes, playedOut), OPTIONS);
});
