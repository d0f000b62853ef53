import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { A_WINS, cupOf } from "../../testing/cups.js";
import { awardsOf, playersOf } from "../people/figures.js";
import { rosterOf } from "../people/roster.js";
import { knockoutsOf, scheduleOf } from "./schedule.js";
import { readSeriesView } from "./sharedView.js";
import { standingsOf } from "./standings.js";

const cup = cupOf("Lions Tigers Bears Wolves", { qualifiers: 2 });
cup.playFixture("Match 1", A_WINS);
cup.playFixture("Match 2", "start A1 A2 B1, 4, 0 caught B2, end, start B1 B2 A1, 6", {
  mode: "detailed",
});

const rows = cup.digests.map(({ id, places, ...digest }, at) => ({
  code: `AAAAA${at + 2}`,
  id: `00000000-0000-4000-8000-00000000000${at}`,
  ...{ rev: 1, changedAt: 1, state: ["line", 1], digest },
}));
const figuresOf = (places) => ({ [rows[1].code]: { rev: 1, places } });
const series = { plan: cup.plan, history: [["line", 1]] };

function everythingFrom(given, figures) {
  const view = readSeriesView({ code: "SERES2", seq: 1, series, rows: given }, figures);
  const digests = view.rows.map(({ digest }) => digest);
  const standings = standingsOf(view.plan, digests);
  const players = playersOf(rosterOf(digests));
  return {
    view,
    standings,
    lists: [scheduleOf(standings), knockoutsOf(standings), awardsOf(players, {})],
  };
}

const pathsIn = (value, path = []) => [
  path,
  ...Object.entries(value && typeof value === "object" ? value : {}).flatMap(([key, inner]) =>
    pathsIn(inner, [...path, key])
  ),
];

function withValueAt(value, [key, ...rest], odd) {
  if (key === undefined) return odd;
  return Object.assign(structuredClone(value), { [key]: withValueAt(value[key], rest, odd) });
}

const odd = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(null, 0, -1, 1e6, 1e300, "", "A", "B", "final", "__proto__", "Lions", true, [])
);
const oddlyChanged = (value) =>
  fc.tuple(fc.constantFrom(...pathsIn(value)), odd).map((change) => withValueAt(value, ...change));

test("the rows give the table that the matches themselves do", () => {
  const { standings, view } = everythingFrom(rows);
  assert.deepEqual([standings.tables, view.unreadable], [cup.standings().tables, 0]);
});

test("a row with anything in any field costs the other match nothing", () => {
  fc.assert(
    fc.property(oddlyChanged(rows[1]), oddlyChanged(cup.digests[1].places), (row, places) => {
      const { standings } = everythingFrom([rows[0], row], figuresOf(places));
      const { counted, winner } = standings.fixtures[0];
      assert.deepEqual(
        [counted.digest.id, winner.name],
        [rows[0].id, cup.fixture("Match 1").winner.name]
      );
      for (const { netRunRate } of standings.tables[0].rows)
        assert.doesNotMatch(`${netRunRate}`, /NaN|Inf/);
    }),
    { seed: 1, numRuns: 5000 }
  );
});
