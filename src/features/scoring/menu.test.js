import { playedMatch } from "../../../testing/cardMatches.js";
import { playScript } from "../../../tools/script.js";
import { menuOf } from "./menu.js";

const labelsOf = (rows) => rows.map(({ label }) => label);
const OVER = "start, 1, 0, 0, 0, 0, 0";
const quick = (script) => playedMatch(script, { mode: "quick", overs: 1 });

const STAGES = {
  "the toss": playScript({ overs: 1, players: 5 }, []).match,
  "the first ball": quick("start"),
  "the 1st innings": quick("start, 4"),
  "the end of an over": playedMatch("start A1 A2 B1, 0, 0, 0, 0, 0, 0"),
  "the break": quick(OVER),
  "the chase": quick(`${OVER}, start, 0`),
  "a tie": quick(`${OVER}, ${OVER}`),
  "the wait for a Super Over": quick(`${OVER}, ${OVER}, super-over`),
  "a reopened result": quick(`${OVER}, ${OVER}, reopen`),
  "an abandoned match": quick("start, abandon"),
  "a reopened walkover": quick("award A, reopen"),
};

test.each(Object.entries(STAGES))("at %s no page has more than six rows", (_stage, match) => {
  const { first, more } = menuOf(match);
  expect(first.length + Math.min(more.length, 1)).toBeLessThanOrEqual(6);
  expect(more.length).toBeLessThanOrEqual(6);
  expect(labelsOf([...first, ...more])).toEqual(
    expect.arrayContaining(["Team names", "Series", "Send as a file"])
  );
});

test.each([
  ["the first ball", "End Innings, Abandon, Revise overs, Players, Back to the toss"],
  ["the 1st innings", "End Innings, Abandon, Revise overs, Players"],
  ["the chase", "End Innings, Abandon, Revise overs and target, Players"],
  ["a tie", "Reopen, Players"],
])("at %s it leads with %s", (stage, labels) => {
  expect(labelsOf(menuOf(STAGES[stage]).first).join(", ")).toBe(labels);
});

test("the break keeps One more ball in sight", () => {
  expect(labelsOf(menuOf(STAGES["the break"]).first)).toContain("One more ball");
});

test.each(["the break", "a reopened result"])("%s offers Penalty runs at first", (stage) => {
  expect(labelsOf(menuOf(STAGES[stage]).first)).toContain("Penalty runs");
});
