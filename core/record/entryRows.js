// The rows of formats 2 and 3. Stored matches depend on every order in this file: only append.
import { serialOf, teamOf } from "../cricket/sides.js";
import { FLAG, NUMBER, NUMBER_OR_NULL, oneOf, rowFormat } from "./rows.js";

const TEAM = oneOf("A", "B");

/** Nobody is 0, a substitute 1, and then A1, B1, A2, B2 and so on, without end. */
const NO_PLACE = [null, "sub"];
const PLAYER = {
  pack: (id) =>
    NO_PLACE.includes(id) ? NO_PLACE.indexOf(id) : serialOf(id) * 2 + TEAM.pack(teamOf(id)),
  unpack: (cell) =>
    cell in NO_PLACE ? NO_PLACE[cell] : TEAM.unpack(cell % 2) + Math.floor(cell / 2),
};

const { pack, unpack } = rowFormat({
  ball: {
    at: NUMBER,
    runs: NUMBER,
    call: oneOf(null, "wide", "noball"),
    byes: oneOf(null, "bye", "legbye"),
    allRun: FLAG,
    declared: FLAG,
    dismissal: oneOf(
      null,
      "bowled",
      "caught",
      "lbw",
      "stumped",
      "hitwicket",
      "runout",
      "hitout",
      "obstructing",
      "hittwice"
    ),
    out: PLAYER,
    end: oneOf(null, "keepers-end", "bowlers-end"),
    fielder: PLAYER,
    joined: FLAG,
    doubled: FLAG,
  },
  overEnd: { byHand: FLAG },
  bowler: { player: PLAYER, why: oneOf("asked", "change", "sole") },
  batter: { player: PLAYER },
  swap: { player: PLAYER },
  start: { striker: PLAYER, nonStriker: PLAYER, bowler: PLAYER },
  alone: {},
  retire: {
    player: PLAYER,
    dismissal: oneOf("retired out", "retired hurt", "retired not out"),
    joined: FLAG,
  },
  earlyRunOut: { player: PLAYER },
  timedOut: { player: PLAYER },
  noFreeHit: {},
  penalty: { runs: NUMBER, team: TEAM },
  revise: { overs: NUMBER_OR_NULL, target: NUMBER_OR_NULL, chase: FLAG },
  end: {},
  addPlayer: { player: PLAYER },
  dropPlayer: { player: PLAYER },
  superOver: {},
  award: { team: TEAM, tieBreak: FLAG },
  doubleBall: { on: FLAG },
  doubleOver: {},
  batOn: {},
});

// Every tap saves the whole log, so each entry is packed only once.
const rows = new WeakMap();

export function packEntry(entry) {
  if (!rows.has(entry)) rows.set(entry, pack(entry));
  return rows.get(entry);
}

export const unpackEntry = unpack;
