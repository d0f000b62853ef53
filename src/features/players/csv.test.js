import Papa from "papaparse";
import { playersOf } from "../../../core/people/figures.js";
import { rosterOf } from "../../../core/people/roster.js";
import { digestWithPeople } from "../../../testing/digests.js";
import { playersCsv } from "./csv.js";

const SCRIPT = "start A1 A2 B1, 6, 1, 0 caught B2, end, start B1 B2 A1, 0, end";
const csvOf = (choices) => playersCsv(playersOf(rosterOf([digestWithPeople(SCRIPT, choices)])));
const rowsOf = (choices) => Papa.parse(csvOf(choices), { header: true }).data;

test("each figure is a plain number or empty, so that none turns into a date", () => {
  const [batter, bowler] = rowsOf({ people: { A1: "Ravi", B1: "Amit" } });
  expect(batter).toMatchObject({ Name: "Ravi", Team: "Lions", Runs: "7", Average: "" });
  expect(batter).toMatchObject({ "Best score": "7", "Best score not out": "Yes", Wins: "1" });
  expect(bowler).toMatchObject({ Overs: "0.3", Economy: "14" });
  expect(bowler).toMatchObject({ "Best bowling wickets": "1", "Best bowling runs": "7" });
});

test("any script, commas and quotes come through, in a file marked as UTF-8", () => {
  const people = { A1: "علی", A2: 'Ravi "Chotu", Jr', B1: "முருகன்" };
  expect(csvOf({ people }).startsWith("\ufeffName,Team,")).toBe(true);
  const names = rowsOf({ people }).map(({ Name }) => Name);
  expect(names.sort()).toEqual(Object.values(people).sort());
});

test.each(["=Ravi", "+Ravi", "-1", "@Ravi", "007", "1/2"])("%s stays text", (name) => {
  const [{ Name, Team }] = rowsOf({ A: name, people: { A1: name } });
  expect([Name, Team]).toEqual([`'${name}`, `'${name}`]);
});
