const latestOf = ({ digests }) => digests.at(-1)?.createdAt ?? Number.MAX_SAFE_INTEGER;

/** Series that have yet to begin, then the one with the newest match, and so on. */
export const latestFirst = (list) =>
  [...list].sort((one, other) => latestOf(other) - latestOf(one));
