export const UNKNOWN_CODE = "No live match with this code.";
export const TOO_MANY_CODES = "Too many wrong codes from this network.";
export const NO_SERVER =
  "This build of the app has no server address, so it cannot follow matches.";
export const UNREADABLE = "This version of the app cannot read the latest score.";
export const UPDATE = "Update the app, or reload the page.";
