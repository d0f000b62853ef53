/** The screen that shows a code of this kind. A match has none. */
export const screenFor = (kind) => (kind === "series" ? "LiveSeries" : "LiveView");
