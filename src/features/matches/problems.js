/** What to say of a match that is not ready, by its status. */
export const PROBLEMS = {
  failed: { title: "Could not read this match", hint: "It is still on this device. Try again." },
  damaged: {
    title: "This match cannot be read",
    hint: "Its data is damaged, and has been left as it is.",
  },
  newer: {
    title: "This match needs a newer app",
    hint: "Update the app to open it. It has been left as it is.",
  },
  missing: {
    title: "This match is not on this device",
    hint: "It may have been deleted. Go back to see your matches.",
  },
};
