export const UNKNOWN_CODE = "No live match with this code.";
export const TOO_MANY_CODES = "Too many wrong codes from this network.";
export const WAIT_FOR_CODES = `${TOO_MANY_CODES} Try again in a few minutes.`;
export const CHECK_INTERNET = "Check your internet.";
export const UNREACHABLE = `Could not connect. ${CHECK_INTERNET} Then try again.`;
export const NO_SERVER = "This copy of the app cannot show live matches. It has no server address.";
export const UNREADABLE = "This app cannot read the latest score.";
export const UPDATE = "Update the app, or reload the page.";
