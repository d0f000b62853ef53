// What a match's link shows before any script has loaded.
import {
  cardsOf,
  doubleText,
  fixtureText,
  headlineOf,
  latestCard,
  needText,
  occasionText,
  oversBowled,
  playerOfTheMatchText,
  revisionText,
  scoreLine,
  scoreText,
  targetInForce,
} from "../core/cricket/index.js";
import { watchPath } from "../core/live/code.js";
import { readSnapshot } from "../core/live/snapshotSchema.js";
import { sideText, totalsText } from "../core/live/totals.js";
import { panel, row, text } from "./markup.js";

const MAX_SNAPSHOT_LENGTH = 64 * 1024;
const MAX_TOTALS_LENGTH = 8 * 1024;
const MAX_CARDS = 20;

const isFewCards = (cards) =>
  Array.isArray(cards) && cards.length <= MAX_CARDS && cards.every((card) => card?.team);

const withoutLists = (card) =>
  Object.fromEntries(
    Object.entries(card).map(([name, value]) => [name, Array.isArray(value) ? [] : value])
  );

/**
 * The board with its totals alone, or nothing if there is no score to show. Anyone can store any
 * snapshot, and checking the long lists of a hostile one would hold up the server.
 */
function totalsIn(json) {
  if (json.length > MAX_SNAPSHOT_LENGTH) return null;
  const { balls, sides, innings, superOvers = [], ...rest } = JSON.parse(json);
  if (![innings, superOvers].every(isFewCards)) return null;
  const totals = {
    ...rest,
    players: {},
    innings: innings.map(withoutLists),
    superOvers: superOvers.map(withoutLists),
  };
  const checked = [totals.innings, totals.superOvers, totals.rules];
  if (JSON.stringify(checked).length > MAX_TOTALS_LENGTH) return null;
  const board = readSnapshot(totals);
  return board?.state === "abandoned" ? null : board;
}

const bonusRow = ({ bonus }) =>
  bonus > 0 ? row(text("caption", "Double runs"), text("caption", String(bonus))) : "";

function scoreMarkup(board) {
  const card = latestCard(board);
  if (board.result) {
    const totals = cardsOf(board).map(
      (each) =>
        row(text("side", sideText(board, each)), text("title total", scoreLine(each))) +
        bonusRow(each)
    );
    const revision = revisionText(board);
    return [
      text("title result", board.result),
      ...totals,
      // The app adds the day, since only the reader's phone knows its time zone.
      ...[revision, occasionText(board), playerOfTheMatchText(board)]
        .filter(Boolean)
        .map((note) => text("caption", note)),
    ];
  }
  if (!card) return [text("side", "At the toss")];
  const target = targetInForce(board);
  const overs = `${oversBowled(card)} / ${card.overs} ov`;
  return [
    text("side", sideText(board, card)),
    row(text("score", scoreText(card)), text("overs", overs)),
    target === null ? "" : text("chase", needText(board) ?? `Target ${target}`),
    bonusRow(card),
    board.double ? text("chase", doubleText(board)) : "",
  ];
}

/** Takes what a read of a match returned, and gives the parts of watchPage.js. */
export function matchCover({ json }) {
  const board = totalsIn(json);
  if (!board) return null;
  const next = board.nextCode && `<a href="${watchPath(board.nextCode)}">Watch the next match</a>`;
  return {
    code: board.code,
    kind: "match",
    heading: "Live View",
    title: headlineOf(board),
    about: board.result ? totalsText(board) : `Follow ${fixtureText(board.teams)} ball by ball.`,
    markup: (next ?? "") + panel(scoreMarkup(board)),
    json,
  };
}
