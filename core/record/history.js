// Which states a copy of a match has passed through. A state is `[line, count]`: a line is one
// unbroken run of changes on one device, under a random name, and the count says how far along it.
// A history holds the furthest state of each line, with the copy's own state last.
import * as v from "valibot";
import { integer } from "../schemas.js";

export const stateSchema = v.strictTuple([
  v.pipe(v.string(), v.minLength(1), v.maxLength(32)),
  integer({ min: 1 }),
]);
export const historySchema = v.pipe(v.array(stateSchema), v.minLength(1));

export const latestState = (history) => history.at(-1);

export const isSameState = (one, other) => one[0] === other[0] && one[1] === other[1];

export const hasPassed = (history, [line, count]) =>
  history.some((state) => state[0] === line && state[1] >= count);

/** The history with `state` as its own. */
const leadingTo = (history, state) => [...history.filter(([line]) => line !== state[0]), state];

/** The history, having passed through all of the other's states too. Its own state stays. */
export function joined(history, other) {
  const [ownLine] = latestState(history);
  const news = other.filter((state) => state[0] !== ownLine && !hasPassed(history, state));
  if (news.length === 0) return history;
  return [...news, ...history.filter((state) => !hasPassed(news, state))];
}

/**
 * Returns a function that adds a new state to a history. It carries on its line only from the last
 * state that it made, so no two different states ever share a name, even after a restore.
 */
export function createStepper(newLine) {
  let last = null;
  return (history) => {
    const carriesOn = last && isSameState(last, latestState(history));
    last = carriesOn ? [last[0], last[1] + 1] : [newLine(), 1];
    return leadingTo(history, last);
  };
}
