import { chaseOf, nextStep, oversText, runsPerOver, scoreboardOf } from "../core/cricket/index.js";

const byId = (lines, figures) => Object.fromEntries(lines.map((line) => [line.id, figures(line)]));

const inningsAnswer = ({ team, runs, wickets, legalBalls, extras, fall, batting, bowling }) => ({
  team,
  runs,
  wickets,
  overs: oversText(legalBalls),
  extras,
  fall: fall.map((wicket) => wicket.runs),
  batting: byId(batting, ({ id, by, ...figures }) => figures),
  bowling: byId(bowling, ({ id, legalBalls: balls, ...rest }) => ({
    overs: oversText(balls),
    ...rest,
  })),
});

/** A played script's scoreboard, in the form that the replay tool prints. */
export function answerOf({ match, refused }) {
  const board = scoreboardOf(match);
  const { state, result, striker, nonStriker, bowler, freeHit, target } = board;
  const latest = board.innings.at(-1);
  const chase = chaseOf(board);
  return {
    refused: [...refused.keys()],
    state,
    next: nextStep(match),
    result,
    striker,
    nonStriker,
    bowler,
    freeHit,
    runRate: latest ? runsPerOver(latest.runs, latest.legalBalls) : null,
    requiredRate: chase?.requiredRate ?? null,
    target,
    ballsLeft: chase?.ballsLeft ?? null,
    innings: board.innings.map(inningsAnswer),
  };
}
