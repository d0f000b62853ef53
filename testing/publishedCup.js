// A shared series put straight on a server or the stand-in, as its phones would write it.
import assert from "node:assert/strict";
import { codeFromBytes } from "../core/live/code.js";
import { logFor } from "../core/live/sharing.js";
import { snapshotOf } from "../core/live/snapshotOf.js";
import { rowPartOf } from "../core/series/sharedView.js";
import { asStored } from "../tools/asStored.js";

export const SERIES_CODE = "SERES2";
export const [ORGANISER_TOKEN, SCORERS_KEY, SCORER_TOKEN] = [..."abc"].map((one) => one.repeat(32));

/** The code of the match at this index. */
export const matchCode = (index) =>
  codeFromBytes([12, 31, index >> 15, index >> 10, index >> 5, index]);

export const planWrite = (plan, { code = SERIES_CODE, seq = 1 } = {}) => ({
  ...{ matchId: plan.id, code, seq, publisherId: "organiser", plan, history: [["o", seq]] },
  scorer: { history: [["o", seq]], series: { key: SCORERS_KEY, link: 1, takenOut: plan.takenOut } },
});

/** `fields` are those of `asStored`. */
export function matchWrite(played, { series = SERIES_CODE, ...fields }) {
  const history = [["s", fields.seq]];
  const match = asStored(played, { ...fields, history });
  const member = { series, key: SCORERS_KEY, isSpare: false, ...rowPartOf(match) };
  return {
    ...snapshotOf(match),
    seriesCode: series,
    scorer: { history, match: logFor(match, { isInSeries: true }), member },
  };
}

/**
 * Publishes the plan and the matches. `publish(index, match, { ageMs, nextCode, change })` sends a
 * match's next state, through `change(write)` if that is given.
 */
export async function publishCup(api, { plan, matches = [], code = SERIES_CODE }) {
  let seq = 0;
  async function publish(index, match, { ageMs, change = (write) => write, ...fields } = {}) {
    const write = matchWrite(match, {
      series: code,
      code: matchCode(index),
      seq: ++seq,
      ...fields,
    });
    const { body } = await api.create(change(write), SCORER_TOKEN, { ageMs });
    assert.equal(body.membership, "joined");
  }
  const replan = (next) => api.create(planWrite(next, { code, seq: ++seq }), ORGANISER_TOKEN);
  assert.equal((await replan(plan)).status, 201);
  for (const [index, match] of matches.entries()) await publish(index, match);
  return { code, publish, replan, stop: () => api.remove(code, ORGANISER_TOKEN) };
}
