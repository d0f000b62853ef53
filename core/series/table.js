// These take a series' summaries (summary.js), oldest first.
import { TEAMS, isClosed, nameKey, otherTeam } from "../cricket/index.js";
import { firstSpellings } from "./names.js";
import { PARTS_PER_OVER } from "./summary.js";

const POINTS = { won: 2, lost: 0, tied: 1, noResult: 1 };

const blankRow = (team) => ({
  team,
  played: 0,
  won: 0,
  lost: 0,
  tied: 0,
  noResult: 0,
  points: 0,
  scored: { runs: 0, parts: 0 },
  conceded: { runs: 0, parts: 0 },
});

function columnFor({ state, winner }, team) {
  if (state === "abandoned") return "noResult";
  if (!winner) return "tied";
  return winner === team ? "won" : "lost";
}

function addInnings(total, { runs, parts }) {
  total.runs += runs;
  total.parts += parts;
}

/** `{ value, text }`. It is rounded in whole numbers, since a float can fall either side of a half. */
function netRunRate(scored, conceded) {
  if (scored.parts === 0 || conceded.parts === 0) return { value: 0, text: null };
  const lead = (scored.runs * conceded.parts - conceded.runs * scored.parts) * PARTS_PER_OVER;
  const divisor = scored.parts * conceded.parts;
  const halves = (BigInt(Math.abs(lead)) * BigInt(2000)) / BigInt(divisor);
  const thousandths = Math.ceil(Number(halves) / 2);
  const sign = thousandths === 0 ? "" : lead > 0 ? "+" : "-";
  return { value: lead / divisor, text: sign + (thousandths / 1000).toFixed(3) };
}

/** Rows of `{ team, played, won, lost, tied, noResult, points, netRunRate }`, the leader first. */
export function tableOf(summaries) {
  const spelling = firstSpellings(summaries);
  const rows = new Map();
  for (const summary of summaries.filter(({ knockout }) => !knockout)) {
    for (const team of TEAMS) {
      const name = spelling(summary.teams[team]);
      if (!rows.has(name)) rows.set(name, blankRow(name));
      if (!isClosed(summary.state)) continue;
      const row = rows.get(name);
      const column = columnFor(summary, team);
      row.played += 1;
      row[column] += 1;
      row.points += POINTS[column];
      if (!summary.rated) continue;
      addInnings(row.scored, summary.rated[team]);
      addInnings(row.conceded, summary.rated[otherTeam(team)]);
    }
  }
  return [...rows.values()]
    .map(({ scored, conceded, ...row }) => ({ ...row, rate: netRunRate(scored, conceded) }))
    .sort(
      (a, b) =>
        b.points - a.points ||
        b.won - a.won ||
        b.rate.value - a.rate.value ||
        a.team.localeCompare(b.team)
    )
    .map(({ rate, ...row }) => ({ ...row, netRunRate: rate.text }));
}

/** The winner of the latest match labelled Final, or null. */
export function championOf(summaries) {
  const final = summaries.findLast(({ knockout }) => knockout && nameKey(knockout) === "final");
  return final?.winner ? firstSpellings(summaries)(final.teams[final.winner]) : null;
}
