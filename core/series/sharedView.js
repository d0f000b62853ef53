// A shared series as it comes from the server. Anyone with the scorers' link can write a row, so
// each is checked by itself, and one that makes no sense is left out.
import { z } from "zod";
import { areRules } from "../cricket/rules.js";
import { MODES } from "../cricket/setup.js";
import { PLACE_ID, TEAMS, byTeam } from "../cricket/sides.js";
import { digestOf, hasEnded } from "../digest/digest.js";
import { CODE_PATTERN } from "../live/code.js";
import { hasPassed, historySchema, isSameState, latestState } from "../record/history.js";
import { filingSchema } from "./filing.js";
import { copySchema } from "./planCopies.js";

const MOST = 1_000_000;

const count = z.int().min(0).max(MOST);
const runs = z.int().min(-MOST).max(MOST);
const name = z.string().min(1).max(400);
const team = z.enum(TEAMS);
const place = z.string().regex(PLACE_ID);
const lineOf = (...fields) =>
  z.object(Object.fromEntries(fields.map((field) => [field, count]))).nullable();

const innings = z.object({
  team,
  runs,
  wickets: count,
  legalBalls: count,
  ballsPerOver: z.int().min(3).max(10),
  overs: z.int().min(1).max(50),
  target: runs.nullable(),
  closed: z.boolean(),
  allOut: z.boolean(),
  endedByHand: z.boolean(),
});

const result = z.union([
  z.object({ kind: z.enum(["runs", "wickets"]), winner: team, margin: count }),
  z.object({ kind: z.enum(["superOver", "tieBreak", "awarded"]), winner: team, margin: z.null() }),
  z.object({ kind: z.literal("tie"), winner: z.null(), margin: z.null() }),
]);

const digest = z
  .object({
    createdAt: z
      .int()
      .min(0)
      .max(2 ** 48),
    filing: filingSchema,
    teams: z.object(byTeam(() => name)),
    mode: z.enum(MODES),
    overs: z.int().min(1).max(50),
    // A rule from a later release is no reason to lose a result.
    rules: z.record(z.string(), z.unknown()).refine(areRules).catch({}),
    state: z.enum(["setup", "live", "break", "completed", "abandoned"]),
    result: result.nullable(),
    hasBall: z.boolean(),
    innings: z.array(innings).max(2),
    playerOfTheMatch: place.nullable(),
  })
  .refine(
    ({ innings: [first, chase] }) => !chase || (chase.team !== first.team && chase.target !== null)
  );

const row = z.object({
  code: z.string().regex(CODE_PATTERN),
  id: z.guid(),
  rev: z.int(),
  changedAt: z.number(),
  state: historySchema.element,
  digest,
});

const places = z
  .array(
    z.object({
      id: place,
      name,
      person: z.string().max(1000).nullable(),
      points: z.number().min(-MOST).max(MOST),
      batting: lineOf("runs", "balls", "fours", "sixes", "outs"),
      bowling: lineOf("legalBalls", "runs", "wickets"),
      fielding: lineOf("catches", "stumpings", "runOuts"),
    })
  )
  .max(64);

/** What a match sends its series. Players' lines go only once it has ended, as only then they count. */
export function rowPartOf(match) {
  const { id, places: figures, ...short } = digestOf(match);
  const ended = hasEnded(short);
  return { digest: short, figures: ended ? figures : undefined, ended, hasBall: short.hasBall };
}

/** Keeps what `read` gave for each object, so that a ball costs only the reading of its own row. */
function once(read) {
  const known = new WeakMap();
  return (value) => {
    if (typeof value !== "object" || value === null) return null;
    if (!known.has(value)) known.set(value, read(value) ?? null);
    return known.get(value);
  };
}

/** `{ code, id, rev, changedAt, state, digest }`, or null. */
export const readRow = once((given) => row.safeParse(given).data);
const readCopy = once((given) => copySchema.safeParse(given).data);
const readPlaces = once((given) => places.safeParse(given).data);

const byAge = (one, other) => one.createdAt - other.createdAt || (one.id < other.id ? -1 : 1);

/**
 * Null if the plan cannot be read. Else `{ code, seq, plan, history, rows }`, with the count of the
 * `unreadable` rows. Each row's `digest` is whole, with the `places` in `figures`, by code, or none.
 */
export function readSeriesView({ code, seq, series, rows: given }, figures = {}) {
  const copy = readCopy(series);
  if (!copy || !Array.isArray(given)) return null;
  const { id: seriesId, name: seriesName, takenOut } = copy.plan;
  const read = given.map(readRow).filter(Boolean);
  const whole = (each) => ({
    ...each.digest,
    id: each.id,
    filing: { ...each.digest.filing, series: seriesId, name: seriesName },
    places: (hasEnded(each.digest) && readPlaces(figures[each.code]?.places)) || [],
  });
  const rows = read
    .filter(({ id }) => !takenOut.includes(id))
    .map((each) => ({ ...each, digest: whole(each) }))
    .sort((one, other) => byAge(one.digest, other.digest));
  return { ...copy, code, seq, rows, unreadable: given.length - read.length };
}

/** The revision after which figures must be asked for, or null when none is missing or stale. */
export function figuresDueSince({ rows }, figures) {
  const due = rows.filter((each) => hasEnded(each.digest) && figures[each.code]?.rev !== each.rev);
  return due.length > 0 ? Math.min(...due.map(({ rev }) => rev)) - 1 : null;
}

/** Whether the device's copy, of which this is the kept digest, has gone on from the row's state. */
export const hasOutgrown = ({ copy: { history } }, { state }) =>
  hasPassed(history, state) && !isSameState(latestState(history), state);

/**
 * The digests that a scorer's or the organiser's device counts, oldest first. The server's version
 * of a match stands, unless this device writes it. A match that it has yet to send counts too.
 */
export function digestsWithOwn(view, own, plan) {
  const kept = own.filter(({ id }) => !plan.takenOut.includes(id));
  const ownFor = ({ id, code }) => kept.find((each) => each.id === id || each.copy.code === code);
  const rows = view.rows.filter(({ id }) => !plan.takenOut.includes(id));
  const listed = rows.map((each) => {
    const mine = ownFor(each);
    if (mine?.copy.code === each.code) return mine;
    const isSame = mine && isSameState(latestState(mine.copy.history), each.state);
    return isSame ? { ...each.digest, places: mine.places } : each.digest;
  });
  const sent = new Set(rows.map(ownFor));
  const unsent = kept.filter((each) => !sent.has(each) && !each.copy.isHandedOver);
  return [...listed, ...unsent].sort(byAge);
}

/**
 * What `seriesAmong` gives, where each shared series also has its `view` and counts the server's
 * matches. `own` keeps the digests of those on this device. A scorer goes by the organiser's plan.
 */
export function withSharedMatches({ list, byId, byMatch }, views, states) {
  function merged({ plan: held, digests: own }) {
    const access = states.get(held.id)?.access;
    const view = access && views[held.id]?.code === access.code ? views[held.id] : null;
    const plan = view && access.role === "scorer" ? view.plan : held;
    return { plan, own, view, digests: view ? digestsWithOwn(view, own, plan) : own };
  }
  const all = new Map(list.map((series) => [series, merged(series)]));
  const pointing = (map) => new Map([...map].map(([key, series]) => [key, all.get(series)]));
  return { list: [...all.values()], byId: pointing(byId), byMatch: pointing(byMatch) };
}
