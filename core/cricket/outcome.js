// What one delivery brought, apart from who was on the field.

export const CALL_NAMES = { wide: "Wide", noball: "No-ball" };
export const BYE_NAMES = { bye: "Bye", legbye: "Leg-bye" };

/**
 * - call: "wide", "noball" or null
 * - runs: all but what the call is worth
 * - byes: "bye" or "legbye" when the runs did not come off the bat
 * - allRun: a 4 or 6 that was run
 * - declared: runs given without running, so the batters keep their ends
 * - doubled: the side gets its runs twice
 * - dismissal, its `fielder`, and for a running one who is `out` and at which `end`
 */
export const outcomeOf = (ball) => ({
  runs: ball.runs ?? 0,
  call: ball.call ?? null,
  byes: ball.byes ?? null,
  allRun: Boolean(ball.allRun),
  declared: Boolean(ball.declared),
  doubled: Boolean(ball.doubled),
  dismissal: ball.dismissal ?? null,
  out: ball.out ?? null,
  end: ball.end ?? null,
  fielder: ball.fielder ?? null,
});

export const isFair = (ball) => ball.call === null;
// Ruling out null first spares each ordinary ball a slow comparison of mixed types.
export const isWide = (ball) => !isFair(ball) && ball.call === "wide";
export const isNoBall = (ball) => !isFair(ball) && ball.call === "noball";
export const batRuns = (ball) => (isWide(ball) || ball.byes ? 0 : ball.runs);

/** What the wide or no-ball itself is worth. */
export function callRuns(rules, ball) {
  if (isFair(ball)) return 0;
  return isWide(ball) ? rules.wideRuns : rules.noBallRuns;
}

/** 4 or 6 for a hit to the boundary, else 0. The ball is dead there, so a run out means they ran. */
export function boundaryOf(ball) {
  const runs = batRuns(ball);
  return (runs === 4 || runs === 6) && !ball.allRun && !ball.dismissal ? runs : 0;
}
