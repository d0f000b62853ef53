// A person's figures, added up from their appearances (roster.js), and who leads in them.
import { oversText, rate, runsPerOver, strikeRate } from "../cricket/figures.js";
import { teamOf } from "../cricket/sides.js";
import { PARTS_PER_OVER, hasEnded, partsOf } from "../digest/digest.js";

export const countsForFigures = (digest) =>
  digest.mode === "detailed" && digest.hasBall && hasEnded(digest);

/** `{ digest, appearances }` for each match. A common player has two places in one. */
export function matchesOf(appearances) {
  const matches = [];
  for (const appearance of appearances) {
    const last = matches.at(-1);
    if (last?.digest === appearance.digest) last.appearances.push(appearance);
    else matches.push({ digest: appearance.digest, appearances: [appearance] });
  }
  return matches;
}

const hasWon = ({ digest, appearances }) =>
  appearances.every(({ place }) => teamOf(place.id) === digest.result?.winner);

const isBetterInnings = (line, best) =>
  !best || line.runs > best.runs || (line.runs === best.runs && line.outs < best.outs);

const isBetterSpell = (line, best) =>
  !best || line.wickets > best.wickets || (line.wickets === best.wickets && line.runs < best.runs);

const scoreText = ({ runs, outs }) => `${runs}${outs === 0 ? "*" : ""}`;
const spellText = ({ wickets, runs }) => `${wickets}/${runs}`;

function battingOf(appearances) {
  const total = { innings: 0, runs: 0, balls: 0, outs: 0, fours: 0, sixes: 0 };
  let best = null;
  for (const { place } of appearances) {
    const line = place.batting;
    if (!line) continue;
    total.innings += 1;
    total.runs += line.runs;
    total.balls += line.balls;
    total.outs += line.outs;
    total.fours += line.fours;
    total.sixes += line.sixes;
    if (isBetterInnings(line, best)) best = line;
  }
  return {
    ...total,
    best: best && scoreText(best),
    bestInnings: best,
    average: rate(total.runs, total.outs),
    strikeRate: strikeRate(total.runs, total.balls),
  };
}

/** Overs of different lengths add up as overs. What is left over shows as balls of the latest. */
function bowlingOf(appearances) {
  let [parts, conceded, wickets, best, ballsPerOver] = [0, 0, 0, null, null];
  for (const { digest, place } of appearances) {
    const line = place.bowling;
    if (!line) continue;
    ballsPerOver = digest.innings[0].ballsPerOver;
    parts += partsOf(line.legalBalls, ballsPerOver);
    conceded += line.runs;
    wickets += line.wickets;
    if (isBetterSpell(line, best)) best = line;
  }
  return {
    overs: best && oversText(Math.floor((parts * ballsPerOver) / PARTS_PER_OVER), ballsPerOver),
    conceded,
    wickets,
    bestBowling: best && spellText(best),
    bestSpell: best,
    economy: runsPerOver(conceded, parts, PARTS_PER_OVER),
  };
}

function fieldingOf(appearances) {
  const total = { catches: 0, stumpings: 0, runOuts: 0 };
  for (const { place } of appearances) {
    if (!place.fielding) continue;
    total.catches += place.fielding.catches;
    total.stumpings += place.fielding.stumpings;
    total.runOuts += place.fielding.runOuts;
  }
  return { ...total, dismissals: total.catches + total.stumpings + total.runOuts };
}

/**
 * Counts are numbers. Rates, bests and overs are text, or null when there is nothing to show.
 * `bestInnings` and `bestSpell` are the lines behind the bests.
 */
export function figuresOf(allAppearances) {
  const appearances = allAppearances.filter(({ digest }) => countsForFigures(digest));
  const matches = matchesOf(appearances);
  const points = appearances.reduce((total, { place }) => total + place.points, 0);
  return {
    matches: matches.length,
    wins: matches.filter(hasWon).length,
    awards: appearances.filter(({ digest, place }) => digest.playerOfTheMatch === place.id).length,
    points: Math.round(points * 1000) / 1000,
    ...battingOf(appearances),
    ...bowlingOf(appearances),
    ...fieldingOf(appearances),
  };
}

/** Each person with their `figures`. Those whose names are only in Quick matches are left out. */
export const playersOf = ({ people }) =>
  people
    .filter(({ appearances }) => appearances.some(({ digest }) => digest.mode === "detailed"))
    .map((person) => ({ ...person, figures: figuresOf(person.appearances) }));

const didFirst = (field, a, b) => Number(b[field] !== null) - Number(a[field] !== null);

/** For each list, the figure that it `counts`, and how those who are level in it go. */
export const RANKINGS = {
  batting: { counts: "runs", level: (a, b) => didFirst("best", a, b) || a.balls - b.balls },
  bowling: {
    counts: "wickets",
    level: (a, b) => didFirst("overs", a, b) || a.conceded - b.conceded,
  },
  fielding: { counts: "dismissals", level: (a, b) => b.catches - a.catches },
  wins: { counts: "wins", level: (a, b) => (a.wins > 0 ? a.matches - b.matches : 0) },
  points: { counts: "points", level: (a, b) => a.matches - b.matches },
};

/** The best first. */
export function ranked(players, list) {
  const { counts, level } = RANKINGS[list];
  return [...players].sort(
    ({ figures: a, name }, { figures: b, name: other }) =>
      b[counts] - a[counts] || level(a, b) || name.localeCompare(other)
  );
}

/** Each award of a series, and the list that suggests who gets it. */
export const AWARDS = {
  player: { title: "Player of the series", list: "points" },
  batter: { title: "Best batter", list: "batting" },
  bowler: { title: "Best bowler", list: "bowling" },
  fielder: { title: "Best fielder", list: "fielding" },
};

/**
 * `{ award, title, player, suggested }` for each award. `chosen` has the ids that the organiser
 * named, by award. Both players can be null.
 */
export function awardsOf(players, chosen = {}) {
  return Object.entries(AWARDS).map(([award, { title, list }]) => {
    const [first] = ranked(players, list);
    const suggested = first?.figures[RANKINGS[list].counts] > 0 ? first : null;
    const player = players.find(({ ids }) => ids.includes(chosen[award])) ?? suggested;
    return { award, title, player, suggested };
  });
}
