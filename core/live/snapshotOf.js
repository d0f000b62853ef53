import { batRuns } from "../cricket/outcome.js";
import { positionOf } from "../cricket/replay.js";
import { scoreboardOf } from "../cricket/scoreboard.js";
import { writeFeed } from "./feed.js";
import { SNAPSHOT_FORMAT } from "./snapshot.js";

const RECENT_BALLS = 12;

/** A delivery in full, from its mark. */
function ballOf(ball, matchCreatedAt) {
  const { number: seq, innings, over, ballInOver, freeHit } = ball;
  return {
    id: `b${seq}`,
    inningsId: `i${innings}`,
    seq,
    over,
    ballInOver,
    batterId: ball.striker,
    nonStrikerId: ball.nonStriker,
    bowlerId: ball.bowler,
    batRuns: batRuns(ball),
    extraType: ball.call ?? ball.byes ?? "none",
    extraRuns: ball.runs - batRuns(ball),
    byes: ball.byes,
    allRun: ball.allRun,
    legal: ball.legal,
    wicket: ball.dismissal !== null,
    dismissal: ball.dismissal,
    outPlayerId: ball.out,
    end: ball.end,
    ...(ball.fielder && { fielderId: ball.fielder }),
    ...(ball.declared && { declared: true }),
    ...(ball.doubled && { doubled: true }),
    freeHit,
    createdAt: new Date(matchCreatedAt + ball.at * 1000).toISOString(),
  };
}

const withFeed = ({ overByOver, ...card }) => ({ ...card, ...writeFeed(overByOver) });

/** The LiveSnapshot of a stored match: its scoreboard, its last balls and what identifies it. */
export function snapshotOf(match) {
  const { channel, seq, publisher, nextCode } = match.device;
  const board = scoreboardOf(match);
  return {
    format: SNAPSHOT_FORMAT,
    matchId: match.id,
    code: channel.code,
    seq,
    publisherId: publisher.id,
    updatedAt: new Date(match.updatedAt).toISOString(),
    ...(nextCode && { nextCode }),
    ...board,
    innings: board.innings.map(withFeed),
    superOvers: board.superOvers.map(withFeed),
    balls: positionOf(match)
      .deliveries.slice(-RECENT_BALLS)
      .map((mark) => ballOf(mark, match.createdAt)),
  };
}
