// Who is on the field, and who may come on.
import { otherTeam, playerIds } from "./setup.js";

export const RETIRED_HURT = "retired hurt";

/** Quick mode has no players, so nobody is ever waiting and nobody is asked for. */
export const squadOf = (setup, team) =>
  setup.mode === "detailed" ? playerIds(team, setup.playersPerSide) : [];

export const battersIn = ({ striker, nonStriker }) => [striker, nonStriker].filter(Boolean);

export const yetToBat = (innings) => innings.batters.filter((id) => !innings.batting.has(id));

export const availableBatters = (innings) =>
  innings.batters.filter((id) => {
    const line = innings.batting.get(id);
    return !line || line.out === RETIRED_HURT;
  });

export function needsBatter(innings) {
  if (innings.batters.length === 0 || (innings.striker && innings.nonStriker)) return false;
  if (!innings.striker && !innings.nonStriker) return true;
  return !innings.alone;
}

export const needsBowler = (innings) => innings.bowlers.length > 0 && !innings.bowler;

/** Nobody bowls in two overs running, unless the whole side shared the last one (Law 17.6). */
export function eligibleBowlers({ bowlers, lastOver }) {
  const rested = bowlers.filter((id) => !lastOver.includes(id));
  return rested.length > 0 ? rested : bowlers.filter((id) => id !== lastOver.at(-1));
}

export const sidesOf = (setup, team) => ({
  batters: squadOf(setup, team),
  bowlers: squadOf(setup, otherTeam(team)),
});
