export const matchesText = (count) => `${count} ${count === 1 ? "match" : "matches"}`;
