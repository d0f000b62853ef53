// Players' figures in words, for the screen and for a chat.
import { countText, fieldingText } from "../../../core/cricket/index.js";
import { RANKINGS, awardsOf, ranked } from "../../../core/people/figures.js";
import { teamKey } from "../../../core/people/keys.js";
import { orDash } from "../scorecard/index.js";

const MOST_LEADERS = 10;

const joined = (parts, between) => parts.filter(Boolean).join(between);
export const matchCount = (count) => `${count} ${count === 1 ? "match" : "matches"}`;

/** "Team A" is no team, so it tells nobody apart. */
export const clubOf = ({ team }) => (teamKey(team) ? team : null);

/** Enough to tell two people of one name apart. */
export const whoText = (person) =>
  joined(
    [clubOf(person), matchCount(new Set(person.appearances.map(({ digest }) => digest)).size)],
    " · "
  );

/** The ways to sort players: each one's `label`, `title`, the `unit` it counts and a `detail` line. */
export const LISTS = {
  batting: {
    label: "Batting",
    title: "Most runs",
    unit: "run",
    detail: ({ innings, best, average, strikeRate }) =>
      innings === 0
        ? "Has not batted"
        : `${innings} inn · best ${best} · avg ${orDash(average)} · SR ${orDash(strikeRate)}`,
  },
  bowling: {
    label: "Bowling",
    title: "Most wickets",
    unit: "wicket",
    detail: ({ overs, bestBowling, economy }) =>
      overs ? `${overs} ov · best ${bestBowling} · econ ${orDash(economy)}` : "Has not bowled",
  },
  fielding: {
    label: "Fielding",
    title: "Most catches, stumpings and run outs",
    unit: "out",
    detail: (figures) => fieldingText(figures) || "No catches yet",
  },
  wins: {
    label: "Wins",
    title: "Most wins",
    unit: "win",
    detail: ({ matches }) => matchCount(matches),
  },
};

export const countIn = (list, { figures }) => figures[RANKINGS[list].counts];

/** `{ player, rank }` for everyone, the best first. Those who are level share a rank. */
export function rowsIn(players, list) {
  let rank = 0;
  return ranked(players, list).map((player, at, all) => {
    if (at === 0 || countIn(list, player) !== countIn(list, all[at - 1])) rank = at + 1;
    return { player, rank: countIn(list, player) > 0 ? rank : null };
  });
}

/** `{ list, rows }` of the first few in each list that anyone leads. */
export const leadersIn = (players, lists = ["batting", "bowling", "fielding"]) =>
  lists
    .map((list) => ({
      list,
      rows: rowsIn(players, list)
        .slice(0, MOST_LEADERS)
        .filter(({ rank }) => rank),
    }))
    .filter(({ rows }) => rows.length > 0);

const nameAndClub = (player) => joined([player.name, clubOf(player)], ", ");

/** "" while nobody leads. `lists` are keys of LISTS. */
export const leadersText = (players, lists) =>
  leadersIn(players, lists)
    .map(({ list, rows }) => {
      const line = ({ player, rank }) =>
        `${rank}. ${nameAndClub(player)}: ${countIn(list, player)} (${LISTS[list].detail(player.figures)})`;
      return [LISTS[list].title, ...rows.map(line)].join("\n");
    })
    .join("\n\n");

const allRound = (figures) =>
  joined(
    [
      figures.innings > 0 && countText(figures.runs, "run"),
      figures.overs && countText(figures.wickets, "wicket"),
      fieldingText(figures),
    ],
    ", "
  );

/** The figures behind each award. */
export const AWARD_REASONS = {
  player: (figures) => joined([allRound(figures), matchCount(figures.matches)], " in "),
  batter: (figures) => `${countText(figures.runs, "run")} · ${LISTS.batting.detail(figures)}`,
  bowler: (figures) => `${countText(figures.wickets, "wicket")} · ${LISTS.bowling.detail(figures)}`,
  fielder: LISTS.fielding.detail,
};

/** "" while there is no award. `chosen` is the plan's awards. */
export const awardsText = (players, chosen) =>
  awardsOf(players, chosen)
    .filter(({ player }) => player)
    .map(
      ({ award, title, player }) =>
        `${title}: ${nameAndClub(player)}\n${AWARD_REASONS[award](player.figures)}`
    )
    .join("\n\n");

const EDIT_TEXTS = {
  join: ({ names }) => `Joined ${names.join(" and ")}`,
  apart: ({ names }) => `Kept ${names.length} players called ${names[0]} apart`,
  split: ({ names: [from, to], places }) =>
    `Moved ${matchCount(new Set(places.map(([match]) => match)).size)} from ${from} to ${to === from ? "another " : ""}${to}`,
  rename: ({ names: [was, now] }) => `Renamed ${was} to ${now}`,
};

export const editText = (edit) => EDIT_TEXTS[edit.kind](edit);
