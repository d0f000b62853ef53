// New Match's form. A draft holds only what the scorer has changed, as typed. The rest comes from a
// base: the defaults, or a match that has not started.
import {
  DEFAULT_SETUP,
  LIMITS,
  TEAMS,
  byTeam,
  isNamed,
  lineupsOf,
  readNumber,
  readTeamNames,
} from "../../../core/cricket/index.js";
import { placesIn, resized } from "../../../core/people/index.js";
import { readFiling } from "../../../core/series/filing.js";
import { fieldsOf, readRules } from "../rules/index.js";

export const blankBase = ({ defaultOvers, defaultPlayers }) => ({
  ...DEFAULT_SETUP,
  overs: defaultOvers,
  players: defaultPlayers,
  lineups: {},
  leftOut: {},
  filing: null,
});

/** `leftOut` has, by team, the names that a smaller Quick side had no room for. */
export function baseOf(match, leftOut = {}) {
  const lineups = lineupsOf(match);
  const playing = placesIn(lineups);
  const isPlaying = (one) =>
    playing.some(({ name, person }) => name === one.name && person === one.person);
  // Quick mode's Toss drops places by number, without showing whose they are.
  const dropped = (team) =>
    match.setup.mode === "quick"
      ? match.setup.sides[team].map((id) => match.players[id]).filter(isNamed)
      : [];
  return {
    ...match.setup,
    players: lineups.A.length,
    lineups,
    leftOut: byTeam((team) =>
      [...dropped(team), ...(leftOut[team] ?? [])].filter((one) => !isPlaying(one))
    ),
    filing: match.filing,
  };
}

/** `changes` holds some of a draft's fields, and some of those within its teams, picks and rules. */
export function withChanges(draft, changes) {
  const changed = { ...draft, ...changes };
  for (const group of ["teams", "picked", "rules"])
    if (changes[group]) changed[group] = { ...draft[group], ...changes[group] };
  return changed;
}

/** The changes that a chosen series or fixture makes. */
export function changesFrom({ mode, overs, players, rules, teams, lineups }) {
  const format = { mode, overs: String(overs), rules: fieldsOf(rules), players: String(players) };
  if (!lineups) return format;
  const picked = byTeam((team) => ({ lineup: lineups[team], mode, overs }));
  return { ...format, teams, picked, players: undefined };
}

const within = (count, { min, max }) => Math.min(Math.max(count, min), max);

function numberField(text, untyped, limit) {
  const { value = untyped, error } = readNumber(text ?? String(untyped), limit);
  return { text: text ?? String(untyped), value, error };
}

/** Each side's `squad`, which is everyone that it could have, and its `size` if it has its own. */
function sidesOf(picked, base, mode) {
  return byTeam((team) => {
    const { lineup, players, mode: usual } = picked[team] ?? {};
    if (lineup)
      return {
        squad: lineup,
        size: (mode === "quick" && usual === mode && players) || lineup.length,
      };
    const own = base.lineups[team];
    return { squad: [...(own ?? []), ...(base.leftOut[team] ?? [])], size: own?.length };
  });
}

/**
 * Returns each field's `text` and `error`, the first `problem` in words, the `choices` for a match,
 * and who is `leftOut` of them. A refused field counts there as never typed.
 */
export function readDraft(draft, base) {
  const { picked = {} } = draft;
  const usual = picked.A ?? picked.B ?? base;
  const mode = draft.mode ?? usual.mode;
  const sides = sidesOf(picked, base, mode);
  const largest = Math.max(...TEAMS.map((team) => sides[team].size ?? 0)) || base.players;

  const texts = { ...base.teams, ...draft.teams };
  const names = readTeamNames(texts.A, texts.B);
  const overs = numberField(draft.overs, usual.overs, LIMITS.overs);
  const players = numberField(draft.players, within(largest, LIMITS.players), LIMITS.players);
  const rules = readRules(base.rules, draft.rules);
  const { filing } = { ...base, ...draft };
  const filed = readFiling(filing);

  // Sides keep their own sizes, even or not, until a number is typed for both.
  const isSizeTyped = draft.players !== undefined && !players.error;
  const lineups = byTeam((team) => {
    const { squad, size } = sides[team];
    const wanted = size && !isSizeTyped ? within(size, LIMITS.side) : players.value;
    return resized(squad, wanted, { mayGo: mode === "quick" }).slice(0, LIMITS.side.max);
  });
  const leftOut = byTeam((team) =>
    sides[team].squad
      .filter((place) => isNamed(place) && !lineups[team].includes(place))
      .map(({ name, person }) => ({ name, person }))
  );

  const [label, error] =
    Object.entries({
      "Team A": names.A.error,
      "Team B": names.B.error,
      Overs: overs.error,
      "Players per side": players.error,
      Series: filed.error,
    }).find(([, refusal]) => refusal) ?? [];
  const goodNames = byTeam((team) => names[team].value ?? base.teams[team]);
  return {
    teams: byTeam((team) => ({ text: texts[team], error: names[team].error })),
    overs,
    players,
    rules,
    filing,
    problem: error ? `${label}: ${error}` : rules.problem,
    leftOut,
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
