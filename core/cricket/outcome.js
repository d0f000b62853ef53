// What one delivery brought, apart from who was on the field.

export const BOWLERS_WICKETS = ["bowled", "caught", "lbw", "stumped", "hitwicket"];
export const DISMISSALS = [...BOWLERS_WICKETS, "runout"];
export const ENDS = ["keepers-end", "bowlers-end"];

/**
 * - call: "wide", "noball" or null
 * - runs: all but the one run for the call
 * - byes: "bye" or "legbye" when the runs did not come off the bat
 * - allRun: a 4 or 6 that was run
 * - dismissal, and for a run out in Detailed mode who is `out` and at which `end`
 */
export const outcomeOf = (ball) => ({
  call: ball.call ?? null,
  runs: ball.runs ?? 0,
  byes: ball.byes ?? null,
  allRun: ball.allRun ?? false,
  dismissal: ball.dismissal ?? null,
  out: ball.out ?? null,
  end: ball.end ?? null,
});

/** A ball's entry in the log. `at` is in seconds since the match was created. */
export const ballEntry = (outcome, { striker, nonStriker, bowler }, at = 0) => ({
  type: "ball",
  at,
  striker,
  nonStriker,
  bowler,
  ...outcomeOf(outcome),
});

export const isLegal = (ball) => ball.call === null;
// Ruling out null first spares each ordinary ball a slow comparison of mixed types.
export const isWide = (ball) => !isLegal(ball) && ball.call === "wide";
export const isNoBall = (ball) => !isLegal(ball) && ball.call === "noball";
export const teamRuns = (ball) => ball.runs + (isLegal(ball) ? 0 : 1);
export const batRuns = (ball) => (isWide(ball) || ball.byes ? 0 : ball.runs);
export const bowlerRuns = (ball) => teamRuns(ball) - (ball.byes ? ball.runs : 0);

/** 4 or 6 for a hit to the boundary, else 0. The ball is dead there, so a run out means they ran. */
export function boundaryOf(ball) {
  const runs = batRuns(ball);
  return (runs === 4 || runs === 6) && !ball.allRun && !ball.dismissal ? runs : 0;
}
