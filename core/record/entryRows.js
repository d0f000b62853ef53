// Entries as short rows of numbers. Stored matches depend on every order in this file: only append.
import { ALL_PLAYER_IDS } from "../cricket/setup.js";

const PLAYER = [null, ...ALL_PLAYER_IDS];
const FLAG = [false, true];
const COUNT = "count";
const OPTIONAL_COUNT = "optional count";

const LAYOUTS = Object.entries({
  ball: {
    at: COUNT,
    striker: PLAYER,
    nonStriker: PLAYER,
    bowler: PLAYER,
    runs: COUNT,
    call: [null, "wide", "noball"],
    byes: [null, "bye", "legbye"],
    dismissal: [null, "bowled", "caught", "lbw", "stumped", "hitwicket", "runout"],
    out: PLAYER,
    end: [null, "keepers-end", "bowlers-end"],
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
  penalty: { runs: COUNT },
  revise: { overs: OPTIONAL_COUNT, target: OPTIONAL_COUNT },
  end: {},
}).map(([type, fields]) => ({ type, fields: Object.entries(fields) }));

function rowOf(entry) {
  const layout = LAYOUTS.findIndex(({ type }) => type === entry.type);
  const cells = LAYOUTS[layout].fields.map(([name, kind]) =>
    Array.isArray(kind) ? kind.indexOf(entry[name]) : (entry[name] ?? 0)
  );
  while (cells.at(-1) === 0) cells.pop();
  return [layout, ...cells];
}

// Every tap saves the whole log, so each entry is packed only once.
const rows = new WeakMap();

export function packEntry(entry) {
  if (!rows.has(entry)) rows.set(entry, rowOf(entry));
  return rows.get(entry);
}

function cellValue(kind, cell) {
  if (kind === COUNT) return cell;
  if (kind === OPTIONAL_COUNT) return cell || null;
  if (cell >= kind.length) throw new RangeError(`${cell} is not a known choice`);
  return kind[cell];
}

/** Throws on a row that `packEntry` could not have made. */
export function unpackEntry([layout, ...cells]) {
  const { type, fields } = LAYOUTS[layout];
  const entry = { type };
  fields.forEach(([name, kind], index) => (entry[name] = cellValue(kind, cells[index] ?? 0)));
  return entry;
}
