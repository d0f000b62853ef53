// A series in words, for the screen and for a chat.
import { dequal } from "dequal";
import { countText } from "../cricket/figures.js";
import { groupName } from "./filing.js";
import { isPlayedOut } from "./standings.js";

const joined = (parts, between) => parts.filter(Boolean).join(between);
const signed = (number) => (number > 0 ? `+${number}` : String(number));

/** Who won the series, or null. A league with no final is won at the top of its table. */
export function championsText({ champions, final, fixtures, tables }) {
  const [first, second] = champions.map(({ name }) => name);
  if (first) return second ? `${first} and ${second} share the cup` : `${first} are the champions`;
  return !final && tables.length === 1 && isPlayedOut({ fixtures })
    ? `${tables[0].rows[0].team.name} top the table`
    : null;
}

/** "Lions v Winner of Group B", for a fixture of the standings. */
export const pairText = ({ teams, places }) =>
  teams.map((team, side) => team?.name ?? places[side]).join(" v ");

export const tableName = ({ group }, { groups }) =>
  groups > 1 ? groupName(group) : "Points table";

export const adjustmentText = ({ points, reason }) =>
  `${signed(points)} ${Math.abs(points) === 1 ? "point" : "points"}: ${reason}`;

/** What a table's row holds beside its wins and losses. */
export const rowNote = ({ tied, noResult, adjustments }) =>
  joined(
    [
      tied && `${tied} tied`,
      noResult && `${noResult} abandoned`,
      ...adjustments.map(adjustmentText),
    ],
    ", "
  );

export function pointsText({ points: { win, tie, noResult } }) {
  const shared =
    tie === noResult
      ? `a tie or an abandoned match ${tie}`
      : `a tie ${tie} and an abandoned match ${noResult}`;
  return `A win is ${countText(win, "point")}, ${shared}.`;
}

export const tieBreakText = ({ tieBreak }) =>
  `Level teams go by ${tieBreak === "wins" ? "wins, then " : ""}net run rate (NRR), then who beat whom.`;

function rowText(row, index) {
  const tally = joined([`${row.won} won`, `${row.lost} lost`, rowNote(row)], ", ");
  const figures = `${countText(row.points, "pt")}, NRR ${row.netRunRate ?? "–"}`;
  return `${index + 1}. ${row.team.name}: ${figures} (${tally})${row.goesThrough ? " ✓" : ""}`;
}

export const hasMarkedRows = (tables) =>
  tables.some(({ rows }) => rows.some((row) => row.goesThrough));

export function tablesText({ tables, plan }) {
  const blocks = tables.map((table) =>
    [tableName(table, plan), ...table.rows.map(rowText)].join("\n")
  );
  return joined([...blocks, hasMarkedRows(tables) && "✓ = a place that goes through"], "\n\n");
}

function entryText({ title, note, lines, outcome, remark }) {
  const sides = lines.map(({ text, score }) => joined([text, score], " ")).join(" v ");
  return joined([joined([title, note], " · "), sides, outcome, remark], "\n");
}

/** Takes the sections of schedule.js. */
export const scheduleText = (sections) =>
  sections
    .map(({ title, entries }) => [title.toUpperCase(), ...entries.map(entryText)].join("\n\n"))
    .join("\n\n");

const KNOCKOUT_NAMES = [
  [0, "no knockouts"],
  [2, "a final"],
  [3, "a semi-final and a final"],
  [4, "semi-finals and a final"],
  [8, "quarter-finals, semi-finals and a final"],
];

/** "2 groups, then semi-finals and a final". */
export function drawText({ groups, qualifiers }) {
  if (groups + qualifiers === 0) return "No draw";
  if (groups === 0) return `A knockout of ${qualifiers} teams`;
  const league = groups === 1 ? "One table" : `${groups} groups`;
  const knockouts = KNOCKOUT_NAMES.find(([most]) => qualifiers <= most)?.[1];
  return `${league}, ${qualifiers ? "then " : ""}${knockouts ?? `knockouts for ${qualifiers} teams`}`;
}

const MOST_NAMED = 3;

const namesOnlyIn = (plan, other) =>
  plan.teams
    .map(({ name }) => name)
    .filter((name) => !other.teams.some((team) => team.name === name));

/** For the parts in which two plans can differ: their fields, and what one plan has there. */
const PLAN_PARTS = [
  [["name"], ({ name }) => name],
  [
    ["format"],
    ({ format }) => (format ? `${countText(format.overs, "over")} and its own rules` : null),
  ],
  [["sidesChange"], ({ sidesChange }) => (sidesChange ? "Sides change" : "Fixed teams")],
  [
    ["teams"],
    (plan, other) =>
      namesOnlyIn(plan, other).slice(0, MOST_NAMED).join(", ") ||
      `${countText(plan.teams.length, "team")} and their squads`,
  ],
  [["groups", "qualifiers"], drawText],
  [["fixtures", "final"], ({ fixtures }) => countText(fixtures.length, "fixture")],
  [["points", "tieBreak"], ({ points }) => `${countText(points.win, "point")} a win`],
  [["adjustments"], ({ adjustments }) => adjustments.map(adjustmentText).join(", ")],
  [["joined", "chosen"], () => "Its own choice of matches that count"],
  [["edits", "awards"], () => "Its own players and awards"],
];

/** What tells this plan from the other. */
export const planDifferences = (plan, other) =>
  joined(
    PLAN_PARTS.filter(([fields]) => fields.some((field) => !dequal(plan[field], other[field]))).map(
      ([, textOf]) => textOf(plan, other)
    ),
    " · "
  );
