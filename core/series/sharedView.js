// A shared series as it comes from the server. Anyone with the scorers' link can write a row, so
// each is checked by itself, and one that makes no sense is left out.
import * as v from "valibot";
import { areRules } from "../cricket/rules.js";
import { MODES } from "../cricket/setup.js";
import { PLACE_ID, TEAMS, byTeam } from "../cricket/sides.js";
import { digestOf, hasEnded } from "../digest/digest.js";
import { CODE_PATTERN } from "../live/code.js";
import { hasPassed, isSameState, latestState, stateSchema } from "../record/history.js";
import { checked, integer } from "../schemas.js";
import { filingSchema } from "./filing.js";
import { copySchema } from "./planCopies.js";

const MOST = 1_000_000;

const count = integer({ min: 0, max: MOST });
const runs = integer({ min: -MOST, max: MOST });
const name = v.pipe(v.string(), v.minLength(1), v.maxLength(400));
const team = v.picklist(TEAMS);
const place = v.pipe(v.string(), v.regex(PLACE_ID));
const lineOf = (...fields) =>
  v.nullable(v.object(Object.fromEntries(fields.map((field) => [field, count]))));

const innings = v.object({
  team,
  runs,
  wickets: count,
  legalBalls: count,
  ballsPerOver: integer({ min: 3, max: 10 }),
  overs: integer({ min: 1, max: 50 }),
  target: v.nullable(runs),
  closed: v.boolean(),
  allOut: v.boolean(),
  endedByHand: v.boolean(),
});

const result = v.union([
  v.object({ kind: v.picklist(["runs", "wickets"]), winner: team, margin: count }),
  v.object({
    kind: v.picklist(["superOver", "tieBreak", "awarded"]),
    winner: team,
    margin: v.null(),
  }),
  v.object({ kind: v.literal("tie"), winner: v.null(), margin: v.null() }),
]);

const digest = v.pipe(
  v.object({
    createdAt: integer({ min: 0, max: 2 ** 48 }),
    filing: filingSchema,
    teams: v.object(byTeam(() => name)),
    mode: v.picklist(MODES),
    overs: integer({ min: 1, max: 50 }),
    // A rule from a later release is no reason to lose a result.
    rules: v.fallback(v.pipe(v.record(v.string(), v.unknown()), v.check(areRules)), {}),
    state: v.picklist(["setup", "live", "break", "completed", "abandoned"]),
    result: v.nullable(result),
    hasBall: v.boolean(),
    innings: v.pipe(v.array(innings), v.maxLength(2)),
    playerOfTheMatch: v.nullable(place),
  }),
  v.check(
    ({ innings: [first, chase] }) => !chase || (chase.team !== first.team && chase.target !== null)
  )
);

const row = v.object({
  code: v.pipe(v.string(), v.regex(CODE_PATTERN)),
  id: v.pipe(v.string(), v.uuid()),
  rev: integer(),
  changedAt: integer(),
  state: stateSchema,
  digest,
});

const places = v.pipe(
  v.array(
    v.object({
      id: place,
      name,
      person: v.nullable(v.pipe(v.string(), v.maxLength(1000))),
      points: v.pipe(v.number(), v.minValue(-MOST), v.maxValue(MOST)),
      batting: lineOf("runs", "balls", "fours", "sixes", "outs"),
      bowling: lineOf("legalBalls", "runs", "wickets"),
      fielding: lineOf("catches", "stumpings", "runOuts"),
    })
  ),
  v.maxLength(64)
);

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
export const readRow = once((given) => checked(row, given).value);
const readCopy = once((given) => checked(copySchema, given).value);
const readPlaces = once((given) => checked(places, given).value);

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
 * The row of a match that this device cannot show as it now stands, or null. It takes a series of
 * `withSharedMatches`.
 */
export function rowElsewhere({ view, own }, id) {
  const listed = view?.rows.find((each) => each.id === id);
  const { copy } = own.find((each) => each.id === id) ?? {};
  if (!listed || copy?.code === listed.code) return null;
  const isWhole = copy && !copy.isHandedOver && hasPassed(copy.history, listed.state);
  return isWhole && hasEnded(listed.digest) ? null : listed;
}

export const mayTakeOver = (role, { digest: theirs }) => role === "organiser" || !hasEnded(theirs);

/** The device's matches with something in them that the series has yet to get. */
export const unsentIn = ({ view, own, plan }) =>
  own.filter((each) => {
    const listed = view?.rows.find(({ id }) => id === each.id);
    const isDue = each.state !== "setup" && !each.copy.isHandedOver;
    return isDue && !plan.takenOut.includes(each.id) && (!listed || hasOutgrown(each, listed));
  });

/** Set up here and never started, while another phone has played its fixture or is playing it. */
const isOvertaken = ({ state, filing: { fixture } }, { rows }) =>
  state === "setup" &&
  fixture !== null &&
  rows.some(
    ({ digest: other }) =>
      other.filing.fixture === fixture && !["setup", "abandoned"].includes(other.state)
  );

/**
 * The digests that a scorer's or the organiser's device counts, oldest first. The server's version
 * of a match stands, unless this device writes it. A match that it has yet to send counts too.
 */
function digestsWithOwn(view, own, plan) {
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
 * matches. `own` keeps the digests of those on this device, less any that are overtaken. A scorer goes
 * by the organiser's plan.
 */
export function withSharedMatches({ list, byId, byMatch }, views, states) {
  function merged({ plan: held, digests: here }) {
    const access = states.get(held.id)?.access;
    const view = access && views[held.id]?.code === access.code ? views[held.id] : null;
    const plan = view && access.role === "scorer" ? view.plan : held;
    const own = view ? here.filter((each) => each.copy.code || !isOvertaken(each, view)) : here;
    return { plan, own, view, digests: view ? digestsWithOwn(view, own, plan) : own };
  }
  const all = new Map(list.map((series) => [series, merged(series)]));
  const pointing = (map) => new Map([...map].map(([key, series]) => [key, all.get(series)]));
  return { list: [...all.values()], byId: pointing(byId), byMatch: pointing(byMatch) };
}
