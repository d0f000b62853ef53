// What the charts plot, from an innings' card. Overs are plain numbers here: 2.5 is two and a half.

/**
 * The total as the innings went, as `{ overs, runs, wicket }`: at the start, at each wicket and
 * after each over. Penalty runs given outside the innings lift its start or its end.
 */
export function wormOf({ overByOver, fall, legalBalls, ballsPerOver, runs }) {
  const point = (balls, total, wicket = false) => ({
    overs: Math.min(balls, legalBalls) / ballsPerOver,
    runs: total,
    wicket,
  });
  const [first] = overByOver;
  const bars = barsOf({ overByOver });
  const toCome = [...fall];
  const points = [
    point(0, first ? first.total - first.runs : runs),
    ...overByOver.flatMap((over, index) => [
      ...toCome
        .splice(0, bars[index].wickets)
        .map((wicket) => point(wicket.legalBalls, wicket.runs, true)),
      point(over.number * ballsPerOver, over.total),
    ]),
  ];
  return points.at(-1).runs === runs ? points : [...points, point(legalBalls, runs)];
}

/** `{ number, runs, wickets }` for each over, the wickets being those that fell in it. */
export const barsOf = ({ overByOver }) =>
  overByOver.map(({ number, runs, wickets }, index) => ({
    number,
    runs,
    wickets: wickets - (overByOver[index - 1]?.wickets ?? 0),
  }));

/** The overs that a chart spans: those bowled, and all that still may be. */
export const oversSpanned = ({ innings, state }) =>
  Math.max(
    1,
    ...innings.map((card) =>
      state === "live" && !card.closed ? card.overs : card.overByOver.length
    )
  );

const MOST_INTERVALS = 5;

/** Round whole numbers, evenly spaced, that span zero and all the values. */
export function ticksFor(values) {
  const [low, high] = [Math.min(0, ...values), Math.max(1, ...values)];
  const rough = Math.max((high - low) / MOST_INTERVALS, 1);
  const power = 10 ** Math.floor(Math.log10(rough));
  const gap = power * [1, 2, 5, 10].find((times) => times * power >= rough);
  const first = Math.floor(low / gap);
  return Array.from({ length: Math.ceil(high / gap) - first + 1 }, (_, at) => (first + at) * gap);
}
