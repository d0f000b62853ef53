import assert from "node:assert/strict";
import { test } from "node:test";
import { positionOf } from "../core/cricket/index.js";
import { writeMark } from "../core/cricket/notation.js";
import { answerOf } from "../tools/answer.js";
import { playScript } from "../tools/script.js";

export const DOTS = "0, 0, 0, 0, 0, 0";

/** Plays a comma-separated script. An entry marked `!code` must be refused with that code. */
export function play(script, setup) {
  const entries = script.split(", ").map((entry) => entry.split(" !"));
  const played = playScript(
    { overs: 2, players: 5, ...setup },
    entries.map(([text]) => text)
  );
  assert.deepEqual(
    entries.map(([text], index) => [text, played.refused.get(index)?.code]),
    entries.map(([text, code]) => [text, code])
  );
  return played;
}

/** A match's figures, with the balls of each over. */
export const cardOf = (match) => ({
  ...answerOf({ match, refused: new Map() }),
  balls: positionOf(match).deliveries.map((ball) => `${ball.over} ${writeMark(ball)}`),
});

const valueAt = (answer, path) => path.split(".").reduce((value, key) => value?.[key], answer);

/** Each case is `[name, script, { "path.in.answer": value }, setup]`. */
export function testCases(cases) {
  for (const [name, script, expected, setup] of cases) {
    test(name, () => {
      const answer = answerOf(play(script, setup));
      const [first, chase] = answer.innings;
      const found = Object.keys(expected).map((path) => [
        path,
        valueAt({ ...answer, first, chase }, path),
      ]);
      assert.deepEqual(Object.fromEntries(found), expected);
    });
  }
}
