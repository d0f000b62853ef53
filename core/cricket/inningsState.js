// What an innings holds. Copies start from the same literals as new ones, because a spread gives an
// object a shape of its own, and with many shapes the engine looks up every field the slow way.

const blankExtras = () => ({ wides: 0, noBalls: 0, byes: 0, legByes: 0, penalty: 0 });

/**
 * `out` is a key of DISMISSALS, and `by` the bowler who is credited. In pairs nobody stays out, so
 * there `retired` tells why a batter is away.
 */
export const battingLine = (id) => ({
  id,
  runs: 0,
  balls: 0,
  fours: 0,
  sixes: 0,
  out: null,
  by: null,
  fielder: null,
  outs: 0,
  retired: null,
});

export const bowlingLine = (id) => ({ id, legalBalls: 0, maidens: 0, runs: 0, wickets: 0 });

/** `runs` is after any that its wickets cost. */
export const blankPartnership = (batters) => ({ batters, runs: 0, balls: 0, wickets: 0 });

export const blankOver = (number) => ({
  number,
  marks: [],
  runs: 0,
  total: 0,
  wickets: 0,
  deliveries: 0,
  // As bowled, however many the over counts as.
  legalBalls: 0,
  charged: 0,
  // In the order of their turns.
  bowlers: [],
  // Takes the balls that make the over a whole one.
  finisher: null,
  doubled: false,
  finished: false,
  byHand: false,
});

export const blankInnings = ({ number, team, overs, target, rules, named }) => ({
  number,
  team,
  overs,
  target,
  rules,
  // False in Quick mode, where nobody is at the crease and nobody is asked for.
  named,
  batters: [],
  bowlers: [],
  wicketLimit: null,
  runs: 0,
  wickets: 0,
  // As counted: every finished over is a whole one.
  legalBalls: 0,
  deducted: 0,
  bonus: 0,
  extras: blankExtras(),
  batting: new Map(),
  bowling: new Map(),
  fall: [],
  partnerships: [],
  overByOver: [],
  // The last of each of those, while it is still going.
  partnership: null,
  over: null,
  // Runs that came while a batter was awaited, for the next partnership.
  runsBetween: 0,
  // A batter keeps one of these two slots until leaving. `onStrike` is the slot that faces.
  crease: [null, null],
  onStrike: 0,
  // The end of the over will not pass the strike on.
  strikeHeld: false,
  choseAlone: false,
  bowler: null,
  // The bowler's line once a ball has looked it up, which spares the others that.
  bowlerLine: null,
  freeHit: false,
  // Runs are doubled up to the next legal ball, and to the end of the over.
  doubleBall: false,
  doubleOver: false,
  // The batter who has just reached the score for retiring was told to stay.
  batsOn: false,
  endedByHand: false,
  closed: false,
});

function copyLines(lines, blankLine) {
  const copy = new Map();
  lines.forEach((line, id) => copy.set(id, Object.assign(blankLine(id), line)));
  return copy;
}

export const copyOver = (over) =>
  Object.assign(blankOver(over.number), over, {
    marks: over.marks.slice(),
    bowlers: over.bowlers.slice(),
  });

export const copyPartnership = (partnership) => Object.assign(blankPartnership([]), partnership);

const withLast = (list, last) => (last ? [...list.slice(0, -1), last] : list.slice());

/** A copy that can be played on. Finished overs stay the same objects, so lists skip their rows. */
export function copyInnings(innings) {
  const over = innings.over && copyOver(innings.over);
  const partnership = innings.partnership && copyPartnership(innings.partnership);
  const bowling = copyLines(innings.bowling, bowlingLine);
  return Object.assign(blankInnings(innings), innings, {
    extras: Object.assign(blankExtras(), innings.extras),
    batting: copyLines(innings.batting, battingLine),
    bowling,
    bowlerLine: innings.bowlerLine && bowling.get(innings.bowler),
    fall: innings.fall.slice(),
    crease: innings.crease.slice(),
    over,
    partnership,
    overByOver: withLast(innings.overByOver, over),
    partnerships: withLast(innings.partnerships, partnership),
  });
}
