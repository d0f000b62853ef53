import { batRuns, isLegal } from "../cricket/outcome.js";
import { positionOf } from "../cricket/replay.js";
import { scoreboardOf } from "../cricket/scoreboard.js";

export const RECENT_BALLS = 12;

function ballRecord({ counted: ball, innings, over, ballInOver, freeHit }, seq, matchCreatedAt) {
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
    legal: isLegal(ball),
    wicket: ball.dismissal !== null,
    dismissal: ball.dismissal,
    outPlayerId: ball.dismissal && (ball.out ?? ball.striker),
    end: ball.end,
    freeHit,
    createdAt: new Date(matchCreatedAt + ball.at * 1000).toISOString(),
  };
}

/** The LiveSnapshot of a stored match: its scoreboard, its last balls and what identifies it. */
export function snapshotOf(match) {
  const { deliveries } = positionOf(match);
  const skipped = Math.max(deliveries.length - RECENT_BALLS, 0);
  return {
    matchId: match.id,
    code: match.code,
    seq: match.seq,
    publisherId: match.publisherId,
    updatedAt: new Date(match.updatedAt).toISOString(),
    ...scoreboardOf(match),
    balls: deliveries
      .slice(skipped)
      .map((delivery, index) => ballRecord(delivery, skipped + index + 1, match.createdAt)),
  };
}

/** What is left of a match that its scorer deleted. */
export const erased = ({ matchId, code, seq, publisherId }) => ({
  matchId,
  code,
  seq: seq + 1,
  publisherId,
  state: "abandoned",
});

export const isErased = (snapshot) => !snapshot.innings;

/** A viewer stays with the first publisher that it saw, and only ever moves forward. */
export const supersedes = (snapshot, shown) =>
  !shown || (snapshot.publisherId === shown.publisherId && snapshot.seq > shown.seq);
