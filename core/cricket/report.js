// What a scorecard says beyond its tables, from a Scoreboard.
import { cardsOf, oversText } from "./figures.js";
import { PLAYER_OF_THE_MATCH, performersOf } from "./performers.js";
import { isSuperOver } from "./rules.js";
import { otherTeam } from "./sides.js";
import { fixtureText, headlineOf, inningsName, scoreLine } from "./wording.js";

/** A Super Over is never in pairs. */
export const isInPairs = (card, board) => board.rules.pairOvers > 0 && !isSuperOver(card);

const isOver = (card, board) => card.closed || board.state === "abandoned";

/** `{ title, names }` of those with no line on the card. A Super Over lists nobody. */
export function notBattedOf(card, board) {
  const side = isSuperOver(card) ? [] : board.sides[card.team];
  return {
    title: isOver(card, board) ? "Did not bat" : "Yet to bat",
    names: side
      .filter((id) => !card.batting.some((line) => line.id === id))
      .map((id) => board.players[id]),
  };
}

export const ordinal = (number) =>
  number + ((Math.floor(number / 10) !== 1 && ["th", "st", "nd", "rd"][number % 10]) || "th");

/** The card's partnerships, each with its `name`. With one batter at a time there are none. */
export function partnershipsOf(card, board) {
  if (board.rules.oneBatter && !isInPairs(card, board)) return [];
  const namesOf = ({ batters }) =>
    card.batting.filter(({ id }) => batters.includes(id)).map(({ id }) => board.players[id]);
  return card.partnerships.map((partnership, index) => ({
    ...partnership,
    name: namesOf(partnership).join(" & ") || ordinal(index + 1),
  }));
}

const EXTRA_NAMES = new Map([
  ["wides", "Wides"],
  ["noBalls", "No-balls"],
  ["byes", "Byes"],
  ["legByes", "Leg-byes"],
  ["penalty", "Penalty"],
]);

/** "Wides 3 · Byes 1". A kind from a later release goes by its own key. */
export const extrasText = (extras) =>
  Object.entries(extras)
    .filter(([, runs]) => runs !== 0)
    .map(([kind, runs]) => `${EXTRA_NAMES.get(kind) ?? kind}\u00a0${runs}`)
    .join(" · ");

/** "16/1 (Ravi, 0.4)" for each wicket. */
export const fallTexts = ({ fall, ballsPerOver }, { players }) =>
  fall.map(({ id, runs, legalBalls }, index) => {
    const when = [players[id], oversText(legalBalls, ballsPerOver)].filter(Boolean);
    return `${runs}/${index + 1} (${when.join(", ")})`;
  });

export const tossText = ({ teams, tossWinner, tossChoice }) =>
  `${teams[tossWinner]} won the toss and chose to ${tossChoice}`;

/** Why the totals alone do not give the result, or null when they do. */
export const revisionText = ({ target, innings: [first] }) =>
  first && target !== null && target !== first.runs + 1 ? `Target revised to ${target}` : null;

/**
 * The totals of the match, then of each Super Over, as `{ title, sides }`. The match has a title
 * only if its target was revised. A side is `{ team, card }`, with no card if it never batted.
 */
export function totalsOf(board) {
  const cards = cardsOf(board);
  return cards
    .filter(({ number }) => number % 2 === 1)
    .map((card) => ({
      title: isSuperOver(card) ? inningsName(card.number) : revisionText(board),
      sides: [
        { team: card.team, card },
        { team: otherTeam(card.team), card: cards[card.number] },
      ],
    }));
}

/** "Diwali Cup · Final · 8 Nov 2026". The `day` comes in the reader's own words and time zone. */
export const occasionText = ({ series, round }, day) =>
  [series, round, day].filter(Boolean).join(" · ");

export const playerOfTheMatchText = ({ playerOfTheMatch: player }) =>
  player && `${PLAYER_OF_THE_MATCH}: ${[player.name, player.figures].filter(Boolean).join(", ")}`;

/** The result, the totals and the best performers, for a chat. */
export function resultMessage(board, day) {
  const { teams } = board;
  const totals = totalsOf(board).flatMap(({ title, sides }) => {
    const lines = sides.map(
      ({ team, card }) => `${teams[team]} ${card ? scoreLine(card) : "did not bat"}`
    );
    return title ? `${title}: ${lines.join(", ")}` : lines;
  });
  const best = performersOf(board).map(({ team, batters, bowlers }) => {
    const lines = [...batters, ...bowlers].map(({ name, figures }) => `${name} ${figures}`);
    return `Best for ${teams[team]}: ${lines.join(", ")}`;
  });
  const heading = [headlineOf(board), occasionText(board, day)].filter(Boolean).join("\n");
  return [heading, totals.join("\n") || fixtureText(teams), playerOfTheMatchText(board), ...best]
    .filter(Boolean)
    .join("\n\n");
}
