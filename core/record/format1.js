// Opens a match of format 1. There a ball named its batters, and every sixth legal one ended an over.
import { strikerOf } from "../cricket/crease.js";
import { advance } from "../cricket/effects.js";
import { OVER_END, entryFor } from "../cricket/entries.js";
import { whyUnplayable } from "../cricket/legality.js";
import { openingPosition } from "../cricket/replay.js";
import { blankMatch } from "../cricket/setup.js";
import { teamOf } from "../cricket/sides.js";
import { correctionNote } from "../cricket/undo.js";
import { NEW_DEVICE_STATE, blankChannel } from "./deviceState.js";
import { oldState } from "./format2.js";
import { FLAG, NUMBER, NUMBER_OR_NULL, oneOf, rowFormat } from "./rows.js";

const eleven = (team) => Array.from({ length: 11 }, (_, place) => team + (place + 1));
const PLAYER = oneOf(null, ...eleven("A"), ...eleven("B"));

const { unpack } = rowFormat({
  ball: {
    at: NUMBER,
    striker: PLAYER,
    nonStriker: PLAYER,
    bowler: PLAYER,
    runs: NUMBER,
    call: oneOf(null, "wide", "noball"),
    byes: oneOf(null, "bye", "legbye"),
    dismissal: oneOf(null, "bowled", "caught", "lbw", "stumped", "hitwicket", "runout"),
    out: PLAYER,
    end: oneOf(null, "keepers-end", "bowlers-end"),
    allRun: FLAG,
  },
  start: { striker: PLAYER, nonStriker: PLAYER, bowler: PLAYER },
  batter: { player: PLAYER },
  bowler: { player: PLAYER },
  bowlerChange: { player: PLAYER },
  alone: {},
  swap: { player: PLAYER },
  retire: { player: PLAYER, hurt: FLAG },
  earlyRunOut: { player: PLAYER },
  penalty: { runs: NUMBER },
  revise: { overs: NUMBER_OR_NULL, target: NUMBER_OR_NULL },
  end: {},
});

/** Today's entries for an old one, where it is not simply the action of the same name. */
const CONVERSIONS = {
  // After a correction, a ball kept its striker whatever came before it. A swap keeps that card.
  ball(old, position) {
    const ball = entryFor(old, position);
    if (old.striker === strikerOf(position.current)) return [ball];
    return [
      { type: "swap", player: old.striker },
      { ...ball, joined: true },
    ];
  },
  bowler: ({ player }) => [{ type: "bowler", player, why: "asked" }],
  bowlerChange: ({ player }) => [{ type: "bowler", player, why: "change" }],
  retire: (old, position) => [
    entryFor({ ...old, dismissal: old.hurt ? "retired hurt" : "retired out" }, position),
  ],
  swap: (old) => [old],
  earlyRunOut: (old, { current }) => [
    { ...old, player: old.player === strikerOf(current) ? old.player : null },
  ],
};

function convertLog(setup, rows) {
  const position = openingPosition(setup);
  const entries = [];
  function play(entry) {
    if (whyUnplayable(position, entry)) throw new RangeError("The log cannot be played.");
    advance(position, entry, entries.push(entry) - 1);
  }
  for (const old of rows.map(unpack)) {
    (CONVERSIONS[old.type]?.(old, position) ?? [entryFor(old, position)]).forEach(play);
    if (position.current.over?.legalBalls === 6) play(OVER_END);
  }
  return entries;
}

/** Takes each correction back in turn, to note it again between the two logs as converted. */
function* notesNewestFirst(setup, { entries, corrections }) {
  let rows = entries;
  for (const { type, from, to, length, overwritten } of [...corrections].reverse()) {
    if (!(from >= 0 && from <= to && to <= length && length <= rows.length)) {
      throw new RangeError("A correction lies outside the log.");
    }
    const after = rows.slice(0, length);
    rows = [...after.slice(0, from), ...overwritten, ...after.slice(to)];
    yield correctionNote(type, convertLog(setup, rows), convertLog(setup, after));
  }
}

function convertCorrections(setup, stored) {
  const notes = [];
  try {
    for (const note of notesNewestFirst(setup, stored)) notes.push(note);
  } catch {
    // Undo then stops short of the damaged correction, and no ball is lost.
  }
  return notes.reverse();
}

/** Format 1 gave every match a code. Only one whose Share screen was opened stays shared. */
function deviceStateOf({ seq, publisherId, sharedCode, publishedSeq, publishRefused, ...stored }) {
  if (!sharedCode) return { ...NEW_DEVICE_STATE, seq };
  return {
    ...NEW_DEVICE_STATE,
    seq,
    channel: { ...blankChannel(stored), posted: publishedSeq > 0, refused: publishRefused },
    publisher: { id: publisherId, secret: null },
    shownCode: sharedCode,
  };
}

/** Format 1 knew no people, so the same name in the same team is taken to be one. */
function convertPlayers(unnamed, { names, setup }) {
  const players = {};
  for (const [id, blank] of Object.entries(unnamed)) {
    const name = names[id] ?? blank.name;
    const key = `${setup.teams[teamOf(id)]}/${name}`.toLowerCase();
    const isNamesake = Object.values(players).some(({ person }) => person === key);
    players[id] = name === blank.name ? blank : { name, person: isNamesake ? `${key}/${id}` : key };
  }
  return players;
}

/** The match, unchecked, from its parsed text. Throws where it makes no sense. */
export function fromFormat1(stored) {
  const { id, createdAt, updatedAt, lineupSet, reopened, abandoned } = stored;
  const { lastBatterAlone, freeHit, ...choices } = stored.setup;
  if (!(choices.playersPerSide <= 11)) throw new RangeError("Too many players.");
  const blank = blankMatch({ ...choices, rules: { lastBatterAlone, freeHit } });
  return {
    ...blank,
    ...{ id, createdAt, updatedAt, lineupSet, reopened, abandoned },
    history: [oldState(updatedAt)],
    device: deviceStateOf(stored),
    players: convertPlayers(blank.players, stored),
    entries: convertLog(blank.setup, stored.entries),
    corrections: convertCorrections(blank.setup, stored),
  };
}
