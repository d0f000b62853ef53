import { rate, runsPerOver, strikeRate } from "../cricket/figures.js";
import { firstSpellings } from "./names.js";
import { PARTS_PER_OVER } from "./summary.js";

const sum = (lines, field) => lines.reduce((total, line) => total + line[field], 0);
const firstBy = (order, lines) => [...lines].sort(order)[0];

const mostWickets = (a, b) => b.wickets - a.wickets || a.runs - b.runs;

/** For each list: a person's `figures` from their lines, what it `counts`, and who comes first. */
const LISTS = {
  batting: {
    counts: "runs",
    order: (a, b) => b.runs - a.runs || a.balls - b.balls,
    figures(lines) {
      const [runs, balls, outs] = ["runs", "balls", "outs"].map((field) => sum(lines, field));
      const best = firstBy((a, b) => b.runs - a.runs || a.outs - b.outs, lines);
      return {
        runs,
        balls,
        innings: lines.length,
        best: `${best.runs}${best.outs === 0 ? "*" : ""}`,
        average: rate(runs, outs),
        strikeRate: strikeRate(runs, balls),
      };
    },
  },
  bowling: {
    counts: "wickets",
    order: mostWickets,
    figures(lines) {
      const runs = sum(lines, "runs");
      const best = firstBy(mostWickets, lines);
      return {
        wickets: sum(lines, "wickets"),
        runs,
        best: `${best.wickets}/${best.runs}`,
        economy: runsPerOver(runs, sum(lines, "parts"), PARTS_PER_OVER),
      };
    },
  },
  fielding: {
    counts: "dismissals",
    order: (a, b) => b.dismissals - a.dismissals,
    figures(lines) {
      const count = (kind) => lines.filter(({ dismissal }) => dismissal === kind).length;
      return {
        dismissals: lines.length,
        catches: count("caught"),
        stumpings: count("stumped"),
        runOuts: count("runout"),
      };
    },
  },
};

/**
 * `{ batting, bowling, fielding }` from a series' summaries, oldest first. Each list has the best
 * first, with `person`, and the `name` and `team` from that person's latest match.
 */
export function leadersOf(summaries) {
  const spelling = firstSpellings(summaries);
  const people = new Map(summaries.flatMap((each) => each.people).map((one) => [one.person, one]));

  function rank(list) {
    const { counts, order, figures } = LISTS[list];
    const lines = new Map();
    for (const line of summaries.flatMap((summary) => summary[list])) {
      if (!lines.has(line.person)) lines.set(line.person, []);
      lines.get(line.person).push(line);
    }
    return [...lines]
      .map(([person, own]) => {
        const { name, team } = people.get(person);
        return { person, name, team: spelling(team), ...figures(own) };
      })
      .filter((leader) => leader[counts] > 0)
      .sort((a, b) => order(a, b) || a.name.localeCompare(b.name));
  }
  return { batting: rank("batting"), bowling: rank("bowling"), fielding: rank("fielding") };
}
