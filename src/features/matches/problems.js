/** What to say of a match that is not ready, by its status. */
export const PROBLEMS = {
  failed: { title: "Could not read this match", hint: "It is still on this device. Try again." },
  damaged: {
    title: "This match cannot be read",
    hint: "It is damaged. The app has not changed it.",
  },
  newer: {
    title: "This match needs a newer app",
    hint: "Update the app to open it. The match is safe.",
  },
  missing: {
    title: "This match is not on this device",
    hint: "Maybe it was deleted. Go back to see your matches.",
  },
};
