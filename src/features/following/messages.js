export const UNKNOWN_CODE = "No live match with this code.";
export const NO_SERVER =
  "This build of the app has no server address, so it cannot follow matches.";
