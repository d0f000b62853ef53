// Many digests as rows, at a quarter of their size: what they share is written once.

/** Raise it whenever the same match would give another digest, so that kept ones are made again. */
export const DIGEST_VERSION = 1;

const fieldsAsRow = (...fields) => ({
  pack: (line) => (line ? fields.map((field) => line[field]) : 0),
  unpack(row) {
    if (!row) return null;
    const line = {};
    for (let at = 0; at < fields.length; at++) line[fields[at]] = row[at];
    return line;
  },
});

const BATTING = fieldsAsRow("runs", "balls", "fours", "sixes", "outs");
const BOWLING = fieldsAsRow("legalBalls", "runs", "wickets");
const FIELDING = fieldsAsRow("catches", "stumpings", "runOuts");
const INNINGS = fieldsAsRow(
  ...["team", "runs", "wickets", "legalBalls", "ballsPerOver"],
  ...["overs", "target", "closed", "allOut", "endedByHand"]
);

export function packDigests(digests) {
  const shared = [];
  const numbers = new Map();
  function numberOf(value) {
    const key = JSON.stringify(value);
    if (!numbers.has(key)) numbers.set(key, shared.push(value) - 1);
    return numbers.get(key);
  }
  function packPlace({ id, name, person, points, batting, bowling, fielding }) {
    const lines = [BATTING.pack(batting), BOWLING.pack(bowling), FIELDING.pack(fielding)];
    while (lines.at(-1) === 0) lines.pop();
    return [id, numberOf([name, person]), points, ...lines];
  }
  const rows = digests.map(({ id, createdAt, filing, teams, innings, places, ...rest }) => {
    const { result, playerOfTheMatch, copy, ...terms } = rest;
    return [
      [id, createdAt, result, playerOfTheMatch, ...(copy ? [copy] : [])],
      [filing, teams, terms].map(numberOf),
      innings.map(INNINGS.pack),
      places.map(packPlace),
    ];
  });
  return { shared, rows };
}

export function unpackDigests({ shared, rows }) {
  const unpackPlace = (row) => ({
    id: row[0],
    name: shared[row[1]][0],
    person: shared[row[1]][1],
    points: row[2],
    batting: BATTING.unpack(row[3]),
    bowling: BOWLING.unpack(row[4]),
    fielding: FIELDING.unpack(row[5]),
  });
  return rows.map(([[id, createdAt, result, playerOfTheMatch, copy], numbers, innings, places]) => {
    const [filing, teams, terms] = numbers.map((number) => shared[number]);
    return {
      ...terms,
      ...{ id, createdAt, result, playerOfTheMatch, filing, teams },
      ...(copy && { copy }),
      innings: innings.map(INNINGS.unpack),
      places: places.map(unpackPlace),
    };
  });
}
