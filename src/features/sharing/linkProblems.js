/** Why a scorer's link did not work, by the `problem` that hand-over names. */
export const LINK_PROBLEMS = {
  unknown: {
    title: "This link does not work",
    hint: "It is wrong or was cancelled, or its sender has no internet yet.",
    canRetry: true,
  },
  used: { title: "This link has been used", hint: "Ask the scorer for a new one." },
  own: { title: "This device is scoring the match", hint: "Open the link on the other phone." },
  limited: {
    title: "Too many wrong codes from this network",
    hint: "Try again in a few minutes.",
    canRetry: true,
  },
  unreachable: {
    title: "Could not reach the server",
    hint: "Check your internet and try again.",
    canRetry: true,
  },
  storage: {
    title: "This device cannot save the match",
    hint: "Free some space and try again. The link still works.",
    canRetry: true,
  },
  newer: {
    title: "This match needs a newer app",
    hint: "Update the app, and open the link again.",
  },
  damaged: { title: "This match cannot be read", hint: "Ask the scorer for a new link." },
};
