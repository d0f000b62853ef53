// A series in words, for the screen and for a chat.
import { countText, fixtureText } from "../../../core/cricket/index.js";
import { leadersOf } from "../../../core/series/leaders.js";
import { tableOf } from "../../../core/series/table.js";
import { orDash } from "../scorecard/index.js";

const MOST_LEADERS = 10;

export const championText = (team) => `${team} won the Final`;

const joined = (parts, between) => parts.filter(Boolean).join(between);

/** The matches of a table's row that were neither won nor lost. */
export const sharedPointsText = ({ tied, noResult }) =>
  joined([tied && `${tied} tied`, noResult && `${noResult} abandoned`], ", ");

export const tableText = (summaries) =>
  tableOf(summaries)
    .map((row, index) => {
      const tally = joined([`${row.won} won`, `${row.lost} lost`, sharedPointsText(row)], ", ");
      const points = countText(row.points, "pt");
      return `${index + 1}. ${row.team}: ${points}, NRR ${orDash(row.netRunRate)} (${tally})`;
    })
    .join("\n");

export const resultsText = (summaries) =>
  summaries
    .map(({ knockout, scores, outcome }, index) => {
      const [A, B] = scores.map(({ name, score }) => joined([name, score], " "));
      return `${index + 1}. ${joined([knockout, fixtureText({ A, B })], ": ")}\n${outcome}`;
    })
    .join("\n\n");

const LEADER_LISTS = {
  batting: {
    title: "Most runs",
    figure: "runs",
    detail: ({ innings, best, average, strikeRate }) =>
      `${innings} inn, best ${best}, avg ${orDash(average)}, SR ${orDash(strikeRate)}`,
  },
  bowling: {
    title: "Most wickets",
    figure: "wickets",
    detail: ({ best, economy }) => `best ${best}, economy ${orDash(economy)}`,
  },
  fielding: {
    title: "Most catches, stumpings and run outs",
    figure: "dismissals",
    detail: ({ catches, stumpings, runOuts }) =>
      joined(
        [
          catches && `${catches} caught`,
          stumpings && `${stumpings} stumped`,
          runOuts && `${runOuts} run out`,
        ],
        ", "
      ),
  },
};

/** Each list that has anyone in it: `{ title, leaders: [{ person, name, team, figure, detail }] }`. */
export const leaderLists = (summaries) =>
  Object.entries(leadersOf(summaries))
    .filter(([, ranked]) => ranked.length > 0)
    .map(([list, ranked]) => {
      const { title, figure, detail } = LEADER_LISTS[list];
      const leaders = ranked
        .slice(0, MOST_LEADERS)
        .map((leader) => ({ ...leader, figure: leader[figure], detail: detail(leader) }));
      return { title, leaders };
    });

const leaderLine = ({ name, team, figure, detail }, index) =>
  `${index + 1}. ${name}, ${team}: ${figure} (${detail})`;

export const leadersText = (summaries) =>
  leaderLists(summaries)
    .map(({ title, leaders }) => [title, ...leaders.map(leaderLine)].join("\n"))
    .join("\n\n");
