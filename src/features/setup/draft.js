// New Match's form. A draft holds only what the scorer has changed, as typed. The rest comes from a
// base: the defaults, or a match that has not started.
import {
  DEFAULT_SETUP,
  LIMITS,
  TEAMS,
  byTeam,
  lineupsOf,
  readNumber,
  readTeamNames,
} from "../../../core/cricket/index.js";
import { resized } from "../../../core/people/index.js";
import { readFiling } from "../../../core/series/filing.js";
import { readRules } from "../rules/index.js";

export const blankBase = ({ defaultOvers, defaultPlayers }) => ({
  ...DEFAULT_SETUP,
  overs: defaultOvers,
  players: defaultPlayers,
  lineups: {},
  filing: null,
});

export function baseOf(match) {
  const lineups = lineupsOf(match);
  return { ...match.setup, players: lineups.A.length, lineups, filing: match.filing };
}

const within = (count, { min, max }) => Math.min(Math.max(count, min), max);

function numberField(text, untyped, limit) {
  const { value = untyped, error } = readNumber(text ?? String(untyped), limit);
  return { text: text ?? String(untyped), value, error };
}

/**
 * Returns each field's `text` and `error`, whether it all `isValid`, and the `choices` for a match.
 * In those, a refused field counts as never typed.
 */
export function readDraft(draft, base) {
  const { picked = {} } = draft;
  const usual = picked.A ?? picked.B ?? base;
  const mode = draft.mode ?? usual.mode;
  const brought = byTeam((team) => picked[team]?.lineup ?? base.lineups[team]);
  const largest = Math.max(...TEAMS.map((team) => brought[team]?.length ?? 0)) || base.players;

  const texts = { ...base.teams, ...draft.teams };
  const names = readTeamNames(texts.A, texts.B);
  const overs = numberField(draft.overs, usual.overs, LIMITS.overs);
  const players = numberField(draft.players, within(largest, LIMITS.players), LIMITS.players);
  const rules = readRules(base.rules, draft.rules);
  const hasNames = !names.A.error && !names.B.error;

  // Sides keep their own sizes, even or not, until a number is typed for both.
  const isSizeTyped = draft.players !== undefined && !players.error;
  const lineups = byTeam((team) => {
    const size =
      brought[team] && !isSizeTyped ? within(brought[team].length, LIMITS.side) : players.value;
    return resized(brought[team] ?? [], size, { mayGo: mode === "quick" });
  });
  const { filing } = { ...base, ...draft };
  const filed = readFiling(filing);
  const goodNames = byTeam((team) => names[team].value ?? base.teams[team]);
  return {
    teams: byTeam((team) => ({ text: texts[team], error: names[team].error })),
    overs,
    players,
    rules,
    filing,
    isValid: hasNames && !overs.error && !players.error && !rules.problem && !filed.error,
    choices: {
      teams: readTeamNames(goodNames.A, goodNames.B).B.error ? base.teams : goodNames,
      mode,
      overs: overs.value,
      rules: rules.rules,
      lineups,
      filing: filed.error ? base.filing : filed.value,
    },
  };
}
