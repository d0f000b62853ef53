import {
  awaited,
  chaseOf,
  fielderName,
  latestCard,
  oversText,
  runRateOf,
  scoreboardOf,
  targetInForce,
} from "../core/cricket/index.js";

function inningsAnswer(card, names) {
  const { team, runs, wickets, legalBalls, ballsPerOver, extras, deducted, bonus, fall } = card;
  const byName = (lines, figures) =>
    Object.fromEntries(lines.map(({ id, ...line }) => [names[id], figures(line)]));
  return {
    team,
    runs,
    wickets,
    overs: oversText(legalBalls, ballsPerOver),
    extras,
    deducted,
    bonus,
    fall: fall.map((wicket) => wicket.runs),
    batting: byName(card.batting, ({ by, retired, fielder, ...figures }) => ({
      ...figures,
      fielder: fielder && fielderName(fielder, names),
    })),
    bowling: byName(card.bowling, ({ legalBalls: balls, ...figures }) => ({
      overs: oversText(balls, ballsPerOver),
      ...figures,
    })),
  };
}

/** A played script's scoreboard, in the form that the replay tool prints. */
export function answerOf({ match, refused }) {
  const board = scoreboardOf(match);
  const nameOf = (id) => id && board.players[id];
  const latest = latestCard(board);
  const chase = chaseOf(board);
  return {
    refused: [...refused.keys()],
    state: board.state,
    next: awaited(match),
    result: board.result,
    striker: nameOf(board.striker),
    nonStriker: nameOf(board.nonStriker),
    bowler: nameOf(board.bowler),
    freeHit: board.freeHit,
    runRate: latest ? runRateOf(latest) : null,
    requiredRate: chase?.requiredRate ?? null,
    target: targetInForce(board),
    ballsLeft: chase?.ballsLeft ?? null,
    innings: board.innings.map((card) => inningsAnswer(card, board.players)),
    superOvers: board.superOvers.map((card) => inningsAnswer(card, board.players)),
    playerOfTheMatch: board.playerOfTheMatch?.name ?? null,
  };
}
