import {
  act,
  countText,
  fallenText,
  isAtCrease,
  positionOf,
  resultOf,
  resultText,
  scoreboardOf,
  targetInForce,
  undoTarget,
  wouldOverbowl,
} from "../../../core/cricket/index.js";

const UNASKED = ["ball", "reopen", "finish"];

// Taking back an entry returns to where the scorer just was, so it surprises nobody.
const goesUnasked = (match, { type }) =>
  UNASKED.includes(type) || (type === "undo" && undoTarget(match) !== match.corrections.at(-1));

const isSameResult = (one, other) =>
  ["kind", "winner", "margin"].every((field) => one?.[field] === other?.[field]);

const question = (title, lines, label) => ({
  title,
  text: lines.filter(Boolean).join("\n"),
  label,
});

/** The question to ask before an action, or null. Only a ball may decide a match unasked. */
export function confirmationFor(match, action) {
  const done = !goesUnasked(match, action) && act(match, action);
  if (!done?.match) return null;
  const { teams, rules } = match.setup;
  const result = resultOf(positionOf(done.match));
  const resultLine = result && `Result: ${resultText(result, teams)}`;
  const fallen = fallenText(done);

  if (action.type === "abandon") {
    const text = "The score is kept, with no result. You can reopen the match later.";
    return question("Abandon this match?", [text], "Abandon");
  }
  if (action.type === "end") {
    const targetLine = `The target will be ${targetInForce(scoreboardOf(done.match))}.`;
    return question("End the innings?", [resultLine ?? targetLine], "End Innings");
  }
  if (
    action.type === "bowler" &&
    isAtCrease(positionOf(match).current, match.players, action.player)
  ) {
    const text = `${match.players[action.player].name} is batting now.`;
    return question("Bat and bowl together?", [text], "Bowl anyway");
  }
  if (action.type === "bowler" && wouldOverbowl(positionOf(match).current, action.player)) {
    const text = `${match.players[action.player].name} would bowl more than ${countText(rules.bowlerOvers, "over")}.`;
    return question("Too many overs", [text], "Bowl anyway");
  }
  if (fallen) {
    const text = `${fallen} will be removed. Undo brings it all back.`;
    return question("The innings now ends earlier", [text, resultLine], "Confirm");
  }
  if (!result || isSameResult(result, resultOf(positionOf(match)))) return null;
  const title = resultOf(positionOf(match)) ? "This changes the result" : "This ends the match";
  return question(title, [resultLine], "Confirm");
}
