export const BALLS_PER_OVER = 6;
export const TEAMS = ["A", "B"];

export const LIMITS = {
  name: { min: 1, max: 30, unit: "characters" },
  overs: { min: 1, max: 50, unit: "overs" },
  players: { min: 2, max: 11, unit: "players" },
  target: { min: 1, max: 9999, unit: "runs" },
  penalty: { min: 1, max: 99, unit: "runs" },
  runs: { min: 0, max: 9, unit: "runs from one ball" },
};

export const isWithin = (value, { min, max }) =>
  Number.isInteger(value) && value >= min && value <= max;

export const limitText = ({ min, max, unit }) => `${min}–${max} ${unit}.`;

export const otherTeam = (team) => (team === "A" ? "B" : "A");

/** A player's id is the team's letter and the place in its list: A1, A2 … B11. */
export const ALL_PLAYER_IDS = TEAMS.flatMap((team) =>
  Array.from({ length: LIMITS.players.max }, (_, place) => `${team}${place + 1}`)
);

export const teamOf = (id) => id[0];
export const placeOf = (id) => Number(id.slice(1));

export const playerIds = (team, count) =>
  ALL_PLAYER_IDS.filter((id) => teamOf(id) === team).slice(0, count);

export const firstToBat = ({ tossWinner, tossChoice }) =>
  tossChoice === "bat" ? tossWinner : otherTeam(tossWinner);

export const wicketLimit = ({ playersPerSide, lastBatterAlone }) =>
  lastBatterAlone ? playersPerSide : playersPerSide - 1;

export const DEFAULT_SETUP = {
  teams: { A: "Team A", B: "Team B" },
  mode: "quick",
  lastBatterAlone: false,
  freeHit: true,
  tossWinner: "A",
  tossChoice: "bat",
};

/** A match before its first entry. Quick mode keeps no players. */
export function blankMatch(choices) {
  const setup = { ...DEFAULT_SETUP, ...choices };
  const squadSize = setup.mode === "detailed" ? setup.playersPerSide : 0;
  const names = Object.fromEntries(
    TEAMS.flatMap((team) =>
      playerIds(team, squadSize).map((id, place) => [id, `Player ${place + 1}`])
    )
  );
  return { setup, names, entries: [], corrections: [], reopened: false, abandoned: false };
}
