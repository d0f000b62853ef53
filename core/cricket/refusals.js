import { LIMITS, limitText } from "./setup.js";

const MESSAGES = {
  "match-closed": "Reopen the match first.",
  "match-open": "The match is still open.",
  "match-undecided": "The match is not decided yet.",
  "awaits-start": "The innings has not started.",
  "awaits-batter": "Choose the new batter first.",
  "awaits-bowler": "Choose the next bowler first.",
  "awaits-finish": "The match is decided. Correct it, or tap Finish.",
  "innings-under-way": "The innings is already under way.",
  "no-players": "Quick mode keeps no players.",
  "not-in-side": "That player is not in this side.",
  "same-openers": "Choose two different openers.",
  "no-batter-needed": "No new batter is needed.",
  "batter-unavailable": "That batter is out or already batting.",
  "has-batted": "That player has already batted.",
  "not-batting": "That batter is not at the crease.",
  "not-on-field": "Only a batter at the crease or the current bowler can be replaced.",
  "other-players": "Other players would be on the field.",
  "no-partner": "The last batter has no partner.",
  "cannot-bat-alone": "A batter may only bat alone as the last one fit, if the match allows it.",
  "bowled-last-over": "Bowled the last over.",
  "already-bowling": "Already bowling.",
  "over-under-way": "The over is already under way.",
  "runs-range": limitText(LIMITS.runs),
  "byes-off-wide": "Runs off a wide count as wides.",
  "byes-without-runs": "Byes and leg-byes need at least one run.",
  "free-hit": "Not on a free hit.",
  "off-no-ball": "Not off a no-ball.",
  "off-wide": "Not off a wide.",
  "runs-with-wicket": "Only a run out comes with runs.",
  "run-out-end": "Say at which end the wicket fell.",
  "penalty-range": limitText(LIMITS.penalty),
  "overs-range": limitText(LIMITS.overs),
  "overs-bowled": "More overs than that have been bowled.",
  "target-range": limitText(LIMITS.target),
  "target-too-early": "The target can only be set during the chase.",
  "nothing-revised": "Give new overs or a new target.",
  "nothing-to-undo": "There is nothing to undo.",
  "scoring-begun": "Undo all that was scored first.",
  "no-such-ball": "There is no such ball.",
  "earlier-partnership": "Only within the current partnership.",
};

/** Why something may not be done: a code for programs and a message for the scorer. */
export const refusal = (code, message = MESSAGES[code]) => ({ code, message });

export const refuse = (code, message) => ({ refusal: refusal(code, message) });
