export const matchesText = (count) => `${count} ${count === 1 ? "match" : "matches"}`;

/** "8 teams · 3 of 15 matches", for a series' `{ plan, digests }`. */
export function seriesSizeText({ plan: { teams, fixtures, groups, qualifiers }, digests }) {
  if (groups + qualifiers === 0) return matchesText(digests.length);
  const played = digests.filter(({ state }) => state !== "setup").length;
  const all = matchesText(Math.max(fixtures.length, played));
  return `${teams.length} teams · ${played > 0 ? `${played} of ${all}` : all}`;
}
