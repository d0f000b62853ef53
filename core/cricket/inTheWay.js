import { refusal } from "./refusals.js";
import { ballNumber, describe, inningsName } from "./wording.js";

const CLASHES = {
  "innings-reopened": "the innings before it would not have ended",
  "awaits-batter": "a new batter would be needed before it",
  "awaits-bowler": "a bowler would be needed before it",
  "batter-unavailable": "that batter would be out or batting already",
  "not-batting": "that batter would not be at the crease",
  "no-batter-needed": "no batter would be due",
  "no-partner": "there would be no non-striker",
  "overs-bowled": "more overs would have been bowled than it allows",
  "has-played": "that player would have taken part",
  "wickets-lost": "the side would have lost too many wickets",
};

/** The refusal of a correction after which this item of the draft would not fit, for this code. */
export function inTheWay({ entry, mark, innings }, code) {
  const where = inningsName(Math.max(innings, 1));
  const what =
    entry.type === "ball"
      ? `Ball ${ballNumber(mark)} of the ${where} (${describe(entry)})`
      : `“${describe(entry)}” in the ${where}`;
  const why = CLASHES[code] ?? "it would no longer be possible";
  return refusal("in-the-way", `${what} is in the way: ${why}.`);
}
