export const KEPT_FOR = "The server keeps them for 400 days after the last change.";

const PROBLEMS = {
  unknown: "Your link was replaced, or the match has left the series.",
  ended: "This match has ended. Only the organiser can take it over.",
  takenTooOften: "This match has changed phones too often. Ask the organiser.",
  limited: "Too many tries from this network. Try again in a few minutes.",
  storage: "This device cannot save the match. Free some space and try again.",
  newer: "This match needs a newer app. Update the app and try again.",
  damaged: "This match cannot be read.",
};

/** Why a call about one of the series' matches failed. */
export const problemText = (problem) =>
  problem &&
  (PROBLEMS[problem] ?? "Could not reach the server. Check your internet and try again.");
