// Who may change a live record, and how. The server and the tests' stand-in both run this.
import * as v from "valibot";
import { hasPassed, historySchema, latestState } from "../record/history.js";
import { checked } from "../schemas.js";
import { CODE_PATTERN } from "./code.js";
import { MAX_SNAPSHOT_BYTES, envelopeFault } from "./envelope.js";
import { createHandOver, withoutLogs } from "./handOverRules.js";
import { needsSecret, publisherIdOf } from "./publisherId.js";
import { failure, isStrongSecret, malformed, weakSecret } from "./replies.js";
import { erased } from "./snapshot.js";

const NO_TOKEN = failure(401, "Send the publish token as a Bearer token.");
const NOT_YOURS = failure(403, "This match is published by someone else.");
const UNKNOWN = failure(404, "No live match with this code.");
const UNKNOWN_AND_DELETED = failure(404, UNKNOWN.body.error, { deleted: true });
const TAKEN = failure(409, "This code is taken.");
const DELETED = failure(410, "This match was deleted.");
const TOO_LARGE = failure(413, "The snapshot is too large.");

// What a write can bring beside its snapshot. No viewer ever gets it.
const scorerPart = v.partial(
  v.object({
    history: historySchema,
    match: v.string(),
    secret: v.pipe(v.string(), v.maxLength(256)),
  })
);

/** Splits a body into `{ snapshot, scorer }`, or gives `{ refusal }`. */
function readBody(body) {
  const fault = envelopeFault(body);
  if (fault) return { refusal: failure(400, fault) };
  const { scorer: given = {}, ...snapshot } = body;
  const { value: scorer, issue } = checked(scorerPart, given);
  if (issue) return { refusal: malformed("scorer", issue) };
  // A body within the limit can grow when written out again, as 1e20 does.
  const isTooLarge = JSON.stringify(snapshot).length > MAX_SNAPSHOT_BYTES;
  return isTooLarge ? { refusal: TOO_LARGE } : { snapshot, scorer };
}

/** `{ state }`, that of the match which the record holds. Only a write with a history leaves one. */
const heldState = (record) => (record.state ? { state: JSON.parse(record.state) } : {});

/** Whether a write that tells its history would undo something that its phone has never seen. */
function isBehind(record, { snapshot, scorer: { history } }) {
  if (!history) return false;
  const { state } = heldState(record);
  return state ? !hasPassed(history, state) : snapshot.seq < record.seq;
}

/** The refusal of such a write, with the log that its phone must meet first. */
export const behind = (record, now) => ({
  ...failure(412, "The server holds changes that this copy lacks.", {
    match: record.log ?? undefined,
    ...heldState(record),
  }),
  ageMs: Math.max(now - record.changedAt, 0),
});

const scorerFields = ({ history, match = null }, offerKeyHash = null) => ({
  state: history ? JSON.stringify(latestState(history)) : null,
  log: match,
  offerKeyHash,
});

/**
 * - records: `get(code)` and `set(code, record)`, where a record is
 *   `{ tokenHash, publisherId, seq, deleted, changedAt, json, state, log }` and the fields of
 *   handOverRules.js
 * - deletions: the DELETEs that found no record, by `add(code, tokenHash)` and
 *   `has(code, tokenHash)`. Without a hash, `has` asks after any
 * - hash(token), makeToken(), now()
 * - onChange(code, reply): called after each change is stored, with what `read` now returns
 *
 * Each call returns `{ status, body }`, or `json` in place of `body` for stored text. A read adds
 * `ageMs`, the time since the score changed. A write takes that as the scorer's phone measured it,
 * and adds the record's `seq` and whether this very snapshot is the one `stored`.
 */
export function createRegistry({ records, deletions, hash, makeToken, now, onChange }) {
  const holds = (record, token) => Boolean(token) && record.tokenHash === hash(token);
  const ageOf = ({ changedAt }) => Math.max(now() - changedAt, 0);
  const found = (record) => ({ status: 200, json: record.json, ageMs: ageOf(record) });
  const { offerIn, readOffer, takeOver, transfer, movedFrom } = createHandOver({
    records,
    hash,
    ageOf,
  });

  function store(snapshot, fields, ageMs = 0) {
    const { code, publisherId, seq } = snapshot;
    const json = JSON.stringify(snapshot);
    const record = { ...fields, publisherId, seq, changedAt: now() - ageMs, json };
    records.set(code, record);
    onChange(code, found(record));
  }

  function revise(record, write, { ageMs, body, offerKeyHash }) {
    const { snapshot, scorer } = write;
    if (record.deleted) return DELETED;
    if (snapshot.publisherId !== record.publisherId) return NOT_YOURS;
    if (isBehind(record, write)) return behind(record, now());
    const isNewer = snapshot.seq > record.seq;
    const fields = { ...record, ...scorerFields(scorer, offerKeyHash) };
    if (isNewer) store(snapshot, fields, ageMs);
    const seq = Math.max(snapshot.seq, record.seq);
    const stored = isNewer || JSON.stringify(snapshot) === record.json;
    if (offerKeyHash && stored && !isNewer) records.set(snapshot.code, fields);
    return { status: 200, body: body ?? { seq }, seq, stored };
  }

  function asPublisher(code, token, change) {
    if (!token) return NO_TOKEN;
    const record = records.get(code);
    if (!record) return UNKNOWN;
    return holds(record, token) ? change(record) : (movedFrom(record, token) ?? NOT_YOURS);
  }

  const update = (code, body, token, { match, ...options }) =>
    asPublisher(code, token, (record) => {
      const { refusal, snapshot, scorer } = readBody(body);
      if (refusal) return refusal;
      if (snapshot.code !== code) return failure(400, "code: differs from the code in the URL");
      return revise(record, { snapshot, scorer: { match, ...scorer } }, options);
    });

  /** The record may have been lost, or its first POST may still be on the way. */
  function removeUnknown(code, token) {
    const couldExist = CODE_PATTERN.test(code) && isStrongSecret(token);
    if (!couldExist || deletions.has(code, hash(token))) return;
    deletions.add(code, hash(token));
    onChange(code, UNKNOWN_AND_DELETED);
  }

  function erase(code) {
    const record = records.get(code);
    const left = { tokenHash: record.tokenHash, handOvers: withoutLogs(record), deleted: true };
    if (!record.deleted) store(erased(JSON.parse(record.json)), left);
    return { status: 204 };
  }

  return {
    // These two ask for no token, and are for seriesRegistry.js alone.
    erase,
    transfer,

    isPublisher(code, token) {
      const record = token && records.get(code);
      return Boolean(record) && holds(record, token);
    },

    read(code) {
      const record = records.get(code);
      if (record) return found(record);
      return deletions.has(code) ? UNKNOWN_AND_DELETED : UNKNOWN;
    },

    check: (code, token) =>
      asPublisher(code, token, (record) =>
        record.deleted ? DELETED : { status: 200, body: { seq: record.seq, ...heldState(record) } }
      ),

    create(sent, token, { ageMs } = {}) {
      const { refusal, snapshot, scorer } = readBody(sent);
      if (refusal) return refusal;
      // These come before the look-up, or they would tell that the code is free.
      if (token && !isStrongSecret(token)) return weakSecret("token");
      const { code, seq, publisherId } = snapshot;
      const isProven = needsSecret(publisherId);
      if (isProven && publisherIdOf(scorer.secret ?? "") !== publisherId) return NOT_YOURS;
      if (token && deletions.has(code, hash(token))) return DELETED;

      const record = records.get(code);
      if (record && !holds(record, token)) {
        const isFellowScorer = isProven && record.publisherId === publisherId;
        return movedFrom(record, token) ?? (isFellowScorer ? NOT_YOURS : TAKEN);
      }
      const body = { code, publishToken: token ?? makeToken() };
      if (record) return revise(record, { snapshot, scorer }, { ageMs, body });
      const fields = {
        tokenHash: hash(body.publishToken),
        deleted: false,
        ...scorerFields(scorer),
      };
      store(snapshot, fields, ageMs);
      return { status: 201, body, seq, stored: true };
    },

    update: (code, body, token, { ageMs } = {}) => update(code, body, token, { ageMs }),

    offer(code, body, token, { ageMs } = {}) {
      const { offer, refusal } = offerIn(body, token);
      return refusal ?? update(code, body.snapshot, token, { ageMs, ...offer });
    },
    readOffer,
    takeOver,

    remove(code, token) {
      const reply = asPublisher(code, token, () => erase(code));
      if (reply === UNKNOWN) removeUnknown(code, token);
      return reply;
    },
  };
}
