// What an innings holds. Copies start from the same literals as new ones, because a spread gives an
// object a shape of its own, and with many shapes the engine looks up every field the slow way.

const blankExtras = () => ({ wides: 0, noBalls: 0, byes: 0, legByes: 0, penalty: 0 });
export const battingLine = (id) => ({
  id,
  runs: 0,
  balls: 0,
  fours: 0,
  sixes: 0,
  out: null,
  by: null,
});
export const bowlingLine = (id) => ({ id, legalBalls: 0, maidens: 0, runs: 0, wickets: 0 });

export const blankInnings = ({
  team,
  overs,
  target,
  batters,
  bowlers,
  wicketLimit,
  freeHitRule,
}) => ({
  team,
  overs,
  target,
  batters,
  bowlers,
  wicketLimit,
  freeHitRule,
  runs: 0,
  wickets: 0,
  legalBalls: 0,
  extras: blankExtras(),
  batting: new Map(),
  bowling: new Map(),
  fall: [],
  feed: [],
  striker: null,
  nonStriker: null,
  bowler: null,
  alone: false,
  freeHit: false,
  closed: false,
  ballsInPartnership: 0,
  // The bowler of each delivery, and the runs charged, in this over and the one before.
  thisOver: [],
  chargedThisOver: 0,
  lastOver: [],
});

function copyLines(lines, blankLine) {
  const copy = new Map();
  lines.forEach((line, id) => copy.set(id, Object.assign(blankLine(id), line)));
  return copy;
}

/** A copy that can be played on without changing the original. */
export const copyInnings = (innings) =>
  Object.assign(blankInnings(innings), innings, {
    extras: Object.assign(blankExtras(), innings.extras),
    batting: copyLines(innings.batting, battingLine),
    bowling: copyLines(innings.bowling, bowlingLine),
    fall: innings.fall.slice(),
    // Only the last over can still change. The rest stay the same arrays, so lists skip their rows.
    feed: innings.feed.map((over) => (over === innings.feed.at(-1) ? over.slice() : over)),
    thisOver: innings.thisOver.slice(),
  });
