import assert from "node:assert/strict";
import { test } from "node:test";
import { A_WINS, cupOf } from "../../testing/cups.js";
import { digestWithPeople } from "../../testing/digests.js";
import { seriesAmong } from "../series/membership.js";
import { countedAmong } from "./counted.js";

const counted = (plans, digests, deleted) =>
  countedAmong(digests, seriesAmong(plans, digests, deleted));
const idsOf = (digests) => digests.map(({ id }) => id);

test("a fixture that was scored twice counts once, in its series and on the device", () => {
  const cup = cupOf("Lions Tigers", {});
  const first = cup.playFixture("Match 1", A_WINS);
  cup.playFixture("Match 1", A_WINS);
  const friendly = digestWithPeople("");
  const { all, bySeries } = counted([cup.plan], [...cup.digests, friendly], []);
  assert.deepEqual(idsOf(all).sort(), [first, friendly.id].sort());
  assert.deepEqual(idsOf(bySeries.get("cup").digests), [first]);
});

test("a match goes by its series' present name, and outlasts a deleted series", () => {
  const cup = cupOf("Lions Tigers");
  cup.play(A_WINS);
  cup.change({ type: "rename", name: "Diwali Cup" });
  assert.equal(counted([cup.plan], cup.digests, []).all[0].filing.name, "Diwali Cup");
  assert.equal(counted([], cup.digests, ["cup"]).all[0].filing, null);
});
