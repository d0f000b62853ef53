// How two versions of a match differ, for the person who must choose or enter what is missing.
import { commentaryOf } from "../cricket/commentary.js";
import { latestCard } from "../cricket/figures.js";
import { positionOf } from "../cricket/replay.js";
import { tossText } from "../cricket/report.js";
import { RULES } from "../cricket/rules.js";
import { scoreboardOf } from "../cricket/scoreboard.js";
import { beforeCorrection, undoIndex } from "../cricket/undo.js";
import { describe, fixtureText, scoreLine } from "../cricket/wording.js";
import { hasSameDetails, isSameEntry } from "./copies.js";

/** How many items the lists share from their start. */
function sharedLength([first, ...others], isSame) {
  const at = first.findIndex((item, index) =>
    others.some((list) => index >= list.length || !isSame(item, list[index]))
  );
  return at < 0 ? first.length : at;
}

const logsOf = (versions) => versions.map(({ entries }) => entries);

const PICKS = {
  start: ({ striker, nonStriker, bowler }, names) =>
    striker
      ? `${[names[striker], names[nonStriker]].filter(Boolean).join(" and ")} in, ${names[bowler]} bowls`
      : "The innings starts",
  batter: ({ player }, names) => `${names[player]} comes in`,
  bowler: ({ player }, names) => `${names[player]} bowls`,
  alone: () => "The last batter bats alone",
};

function entryText(match, index) {
  const entry = match.entries[index];
  if (!entry) return match.abandoned ? "Abandoned" : "Nothing more";
  const { deliveries, events } = positionOf(match);
  const { players: names } = scoreboardOf(match);
  const mark = [...deliveries, ...events].find((each) => each.index === index);
  return mark ? commentaryOf(mark, names) : (PICKS[entry.type]?.(entry, names) ?? describe(entry));
}

const factsOf = ({ setup, players, abandoned, playerOfTheMatch }) => [
  abandoned ? "Abandoned" : "Not abandoned",
  fixtureText(setup.teams),
  tossText(setup),
  `${setup.overs} overs, ${setup.mode === "quick" ? "Quick" : "Detailed"}`,
  ...Object.entries(RULES).map(([name, { text }]) => text(setup.rules[name])),
  `Player of the match: ${players[playerOfTheMatch]?.name ?? "not chosen"}`,
  `${setup.sides.A.length} v ${setup.sides.B.length} players`,
  ...[...setup.sides.A, ...setup.sides.B].map((place) => players[place].name),
  ...Object.values(players).map(({ name }) => name),
];

/**
 * The first thing on which the versions disagree: a text for each in `texts`. If that is in the
 * log, `after` is the score up to which they agree. Null when no such thing is found.
 */
export function firstDifference(versions) {
  const [first] = versions;
  const index = sharedLength(logsOf(versions), isSameEntry);
  if (versions.some(({ entries }) => entries.length > index)) {
    const board = scoreboardOf({ ...first, entries: first.entries.slice(0, index) });
    const card = latestCard(board);
    return {
      after: card ? `${board.teams[card.team]} ${scoreLine(card)}` : null,
      texts: versions.map((version) => entryText(version, index)),
    };
  }
  const facts = versions.map(factsOf);
  const at = sharedLength(facts, Object.is);
  return at < facts[0].length ? { after: null, texts: facts.map((each) => each[at]) } : null;
}

/** What the scorer entered from `index` on, less the answers to prompts. */
function enteredFrom({ entries }, index) {
  const isTap = (entry) => undoIndex({ entries: [entry], corrections: [] }) === 0;
  return entries.slice(index).filter(isTap);
}

/** The match before all but its first `kept` corrections, and what was entered between them. */
function unwound(match, kept) {
  if (match.corrections.length <= kept) return { match, entered: [] };
  const earlier = unwound(beforeCorrection(match), kept);
  const entered = enteredFrom(match, match.corrections.at(-1).length);
  return { ...earlier, entered: [...earlier.entered, ...entered] };
}

/**
 * What was done to `own` after it was `sent`: the `balls` entered, the balls `undone`, and whether
 * there were any `others`, such as a correction.
 */
export function unsentSince(sent, own) {
  const both = [sent, own];
  const isSameNote = (one, other) => one.type === other.type && one.length === other.length;
  const kept = sharedLength([sent.corrections, own.corrections], isSameNote);
  const bases = both.map((match) => unwound(match, kept));
  const shared = sharedLength(logsOf(bases.map(({ match }) => match)), isSameEntry);
  const [undone, added] = bases.map(({ match, entered }) => [
    ...enteredFrom(match, shared),
    ...entered,
  ]);
  const isBall = ({ type }) => type === "ball";
  return {
    balls: added.filter(isBall).length,
    undone: undone.filter(isBall).length,
    others:
      both.some(({ corrections }) => corrections.length > kept) ||
      ![...undone, ...added].every(isBall) ||
      !hasSameDetails(sent, own),
  };
}
