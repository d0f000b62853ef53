import assert from "node:assert/strict";
import { test } from "node:test";
import { playedMatch } from "../../testing/cardMatches.js";
import { generatedMatch } from "../../testing/generatedMatch.js";
import { ticksFor, wormOf } from "../cricket/index.js";
import { isDrawable } from "./drawable.js";
import { snapshotOf } from "./snapshotOf.js";
import { readSnapshot } from "./snapshotSchema.js";

const snapshot = snapshotOf(generatedMatch({ overs: 2 }));
const [card] = snapshot.innings;
const withCard = (fields) => ({ ...snapshot, innings: [{ ...card, ...fields }] });
const cardRead = (fields) => readSnapshot(withCard(fields)).innings[0];
const many = (length, item) => Array(length).fill(item);
const keyed = (length, keyOf, value) =>
  Object.fromEntries(many(length).map((_, index) => [keyOf(index + 1), value]));

test("a list that no match could fill is not read", () => {
  const tooLong = [
    { ...snapshot, superOvers: many(100, { ...card, feed: [], feedDetail: [] }) },
    { ...snapshot, players: keyed(9000, (serial) => `A${serial}`, "Ravi") },
    { ...snapshot, rules: keyed(9000, (serial) => `rule${serial}`, 1) },
    { ...snapshot, sides: { A: many(9000, "A1"), B: [] } },
    ...["batting", "bowling", "fall", "partnerships"].map((list) =>
      withCard({ [list]: many(3000, snapshot.innings.flatMap((each) => each[list])[0]) })
    ),
    withCard({ batting: many(2, card.batting[0]) }),
    withCard({ partnerships: [{ ...card.partnerships[0], batters: many(9000, "A1") }] }),
    withCard({ extras: { ...card.extras, ...keyed(9000, (serial) => `kind${serial}`, 1) } }),
    withCard({ feed: many(9000, []), feedDetail: undefined }),
    withCard({ feed: [many(1000, "1")], feedDetail: undefined }),
    withCard({ feed: many(100, many(100, "1")), feedDetail: undefined }),
  ];
  assert.deepEqual(
    tooLong.map((data) => Boolean(readSnapshot(data))),
    many(tooLong.length, false)
  );
});

test("the longest matches are read", () => {
  const wides = playedMatch(`start, ${many(200, "wd").join(", ")}`, { mode: "quick" });
  for (const match of [generatedMatch({ overs: 50 }), wides]) {
    assert.ok(isDrawable(snapshotOf(match)));
  }
});

test("a text too long to lay out is cut, but no name that people write", () => {
  const [long, real] = ["ش1 ".repeat(300), "श्री ".repeat(15)];
  const board = readSnapshot({
    ...withCard({ feed: [[long]], feedDetail: undefined }),
    players: { A1: long, A2: real },
    teams: { A: long, B: real },
    rules: { [long]: long },
  });
  const [mark] = board.innings[0].overByOver[0].marks;
  const texts = [board.players.A1, board.teams.A, board.unknownRules[0], mark.text];
  assert.deepEqual(texts, many(4, `${long.slice(0, 120)}…`));
  assert.deepEqual([board.players.A2, board.teams.B], [real, real]);
});

test("a ball names players and nothing else", () => {
  const { overByOver } = cardRead({
    feed: [["0 caught"]],
    feedDetail: [[0, 0, 1, "x __proto__ constructor A1 sub"]],
  });
  const { ballInOver, bowler, striker, out, fielder } = overByOver[0].marks[0];
  assert.deepEqual([ballInOver, bowler, striker, out, fielder], [0, null, null, "A1", "sub"]);
});

test("runs too many to count leave the charts a scale", () => {
  const read = cardRead({ feed: [["9".repeat(400), "4"]], feedDetail: undefined, runs: 4 });
  assert.deepEqual(ticksFor(wormOf(read).map(({ runs }) => runs)), [0, 1, 2, 3, 4]);
});

test("the worm marks a wicket once, whatever the overs claim", () => {
  const read = cardRead({
    fall: many(3, { id: null, runs: 0, legalBalls: 1 }),
    feed: many(6, []),
    feedDetail: [1e6, 0, 1e6, 0, 1e6, 0].map((wickets) => [0, 0, wickets, ""]),
  });
  assert.equal(wormOf(read).filter(({ wicket }) => wicket).length, 3);
});
