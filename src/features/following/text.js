import {
  cardsOf,
  dismissalText,
  fixtureText,
  inningsName,
  latestCard,
  oversText,
  scoreLine,
} from "../../../core/cricket/reading.js";

/** The totals so far or, in the 1st innings, who is playing. */
export function contextTexts(board) {
  const earlier = cardsOf(board).slice(0, -1);
  if (earlier.length === 0) return [fixtureText(board.teams)];
  return earlier.map(
    (card) => `${inningsName(card.number)}: ${board.teams[card.team]} ${scoreLine(card)}`
  );
}

export function lastWicketText(board) {
  const { fall, batting, ballsPerOver } = latestCard(board);
  const wicket = fall.at(-1);
  if (!wicket) return null;
  const line = batting.find(({ id }) => id === wicket.id);
  // In pairs cricket the batter plays on, so their figures are not those of the wicket.
  const figures =
    line?.out && `for ${line.runs} (${line.balls}), ${dismissalText(line, board.players)},`;
  const when = `at ${wicket.runs}/${fall.length} (${oversText(wicket.legalBalls, ballsPerOver)})`;
  return ["Last wicket:", board.players[wicket.id], figures, when].filter(Boolean).join(" ");
}
