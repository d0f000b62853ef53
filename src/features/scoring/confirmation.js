import { act, positionOf, resultOf, targetOf, undoTarget } from "../../../core/cricket/index.js";

const UNASKED = ["ball", "reopen", "finish"];

// Taking back an entry returns to a match that was still being played, so it decides nothing.
const goesUnasked = (match, { type }) =>
  UNASKED.includes(type) || (type === "undo" && undoTarget(match) !== match.corrections.at(-1));

/** The question to ask before an action, or null. Only a ball may decide a match unasked. */
export function confirmationFor(match, action) {
  const after = !goesUnasked(match, action) && act(match, action).match;
  if (!after) return null;
  if (action.type === "abandon") {
    const text = "All that was scored is kept, with no result. You can reopen the match later.";
    return { title: "Abandon this match?", text, label: "Abandon" };
  }
  const result = resultOf(positionOf(after));
  if (action.type === "end") {
    const text = result
      ? `Result: ${result}`
      : `The target will be ${targetOf(positionOf(after))}.`;
    return { title: "End the innings?", text, label: "End Innings" };
  }
  if (!result || result === resultOf(positionOf(match))) return null;
  return { title: "This decides the match", text: `Result: ${result}`, label: "Confirm" };
}
