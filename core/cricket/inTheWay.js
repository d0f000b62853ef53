import { refusal } from "./refusals.js";
import { ballNumber, describe, inningsName } from "./wording.js";

const CLASHES = {
  "innings-reopened": "the innings before it has not ended",
  "awaits-batter": "a batter is missing",
  "awaits-bowler": "the bowler is missing",
  "batter-unavailable": "that batter is out or already batting",
  "not-batting": "that batter is not batting",
  "no-batter-needed": "no new batter is needed",
  "no-partner": "the batter is alone",
  "overs-bowled": "more overs are already bowled",
  "has-played": "that player has played",
  "wickets-lost": "the team has lost too many wickets",
};

/** The refusal of a correction after which this item of the draft would not fit, for this code. */
export function inTheWay({ entry, mark, innings }, code) {
  const where = inningsName(Math.max(innings, 1));
  const what =
    entry.type === "ball"
      ? `Ball ${ballNumber(mark)} of the ${where} (${describe(entry)})`
      : `“${describe(entry)}” in the ${where}`;
  const why = CLASHES[code] ?? "it cannot happen";
  return refusal("in-the-way", `${what} would not fit: ${why}. Change that first.`);
}
