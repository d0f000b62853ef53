import { DEFAULT_RULES } from "./rules.js";
import { byTeam, otherTeam, placesFrom } from "./sides.js";

export const MODES = ["quick", "detailed"];
export const TOSS_CHOICES = ["bat", "bowl"];

export const firstToBat = ({ tossWinner, tossChoice }) =>
  tossChoice === "bat" ? tossWinner : otherTeam(tossWinner);

export const DEFAULT_SETUP = {
  teams: { A: "Team A", B: "Team B" },
  mode: "quick",
  tossWinner: "A",
  tossChoice: "bat",
  rules: DEFAULT_RULES,
};

/** `changes` holds some of a setup's fields, and some of its rules. */
export const changedSetup = (setup, changes) => ({
  ...setup,
  ...changes,
  rules: { ...setup.rules, ...changes.rules },
});

/**
 * A match before its first entry, from a setup's fields and either `playersPerSide` or `lineups`
 * (see sides.js). Quick mode has places too, but only counts them.
 */
export function blankMatch({ playersPerSide, lineups, filing = null, ...choices }) {
  const { sides, players } = placesFrom(lineups ?? byTeam(() => Array(playersPerSide).fill({})));
  return {
    setup: changedSetup(DEFAULT_SETUP, { ...choices, sides }),
    players,
    openers: {},
    filing,
    playerOfTheMatch: null,
    entries: [],
    corrections: [],
    reopened: false,
    abandoned: false,
  };
}
