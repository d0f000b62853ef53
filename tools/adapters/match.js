import { snapshotOf } from "../../core/live/snapshotOf.js";
import { readMatch } from "../../core/record/matchText.js";
import { answerOf } from "../answer.js";
import { asStored } from "../asStored.js";
import { playOn, scriptedMatch } from "../script.js";

function openStored(text) {
  const { match, problem } = readMatch(text);
  if (problem) throw new Error(`the stored match is ${problem}`);
  return match;
}

const play = ({ setup, stored, entries }) =>
  playOn(stored ? openStored(stored) : scriptedMatch(setup), entries);

export const matchAnswer = (given) => answerOf(play(given));

/** The LiveSnapshot that the app would publish. */
export function snapshotAnswer(given) {
  const { match, refused } = play(given);
  return snapshotOf(asStored(match, { seq: given.entries.length - refused.size + 1 }));
}
