// What comes before a match's id in each of its storage keys. See docs/developers/storage.md.
export const MATCH = "match:";
export const UNSENT = "unsent:";
export const CHANNELS = "channels:";
