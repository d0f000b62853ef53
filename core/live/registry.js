// Who may change a live record, and how. The server and the tests' stand-in both run this.
import { CODE_PATTERN } from "./code.js";
import { MAX_SNAPSHOT_BYTES, envelopeFault } from "./envelope.js";
import { NOT_OFFERED, createHandOver } from "./handOver.js";
import { failure, isStrongSecret, weakSecret } from "./replies.js";
import { erased } from "./snapshot.js";

const NO_TOKEN = failure(401, "Send the publish token as a Bearer token.");
const NOT_YOURS = failure(403, "This match is published by someone else.");
const UNKNOWN = failure(404, "No live match with this code.");
const UNKNOWN_AND_DELETED = failure(404, UNKNOWN.body.error, { deleted: true });
const TAKEN = failure(409, "This code is taken.");
const DELETED = failure(410, "This match was deleted.");
const TOO_LARGE = failure(413, "The snapshot is too large.");

function refusalOf(snapshot) {
  const fault = envelopeFault(snapshot);
  if (fault) return failure(400, fault);
  // A body within the limit can grow when written out again, as 1e20 does.
  return JSON.stringify(snapshot).length > MAX_SNAPSHOT_BYTES ? TOO_LARGE : null;
}

/**
 * - records: `get(code)` and `set(code, record)`, where a record is
 *   `{ tokenHash, publisherId, seq, deleted, changedAt, json }` and the fields of handOver.js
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
  const { offerIn, readOffer, takeOver, movedFrom } = createHandOver({ records, hash, ageOf });

  function store(snapshot, fields, ageMs = 0) {
    const { code, publisherId, seq } = snapshot;
    const json = JSON.stringify(snapshot);
    const record = { ...fields, publisherId, seq, changedAt: now() - ageMs, json };
    records.set(code, record);
    onChange(code, found(record));
  }

  function revise(record, snapshot, { ageMs, body, offer }) {
    if (record.deleted) return DELETED;
    if (snapshot.publisherId !== record.publisherId) return NOT_YOURS;
    const isNewer = snapshot.seq > record.seq;
    if (isNewer) store(snapshot, { ...record, ...NOT_OFFERED, ...offer }, ageMs);
    const seq = Math.max(snapshot.seq, record.seq);
    const stored = isNewer || JSON.stringify(snapshot) === record.json;
    if (offer && stored && !isNewer) records.set(snapshot.code, { ...record, ...offer });
    return { status: 200, body: body ?? { seq }, seq, stored };
  }

  function asPublisher(code, token, change) {
    if (!token) return NO_TOKEN;
    const record = records.get(code);
    if (!record) return UNKNOWN;
    return holds(record, token) ? change(record) : (movedFrom(record, token) ?? NOT_YOURS);
  }

  const update = (code, snapshot, token, options) =>
    asPublisher(code, token, (record) => {
      const refusal = refusalOf(snapshot);
      if (refusal) return refusal;
      if (snapshot.code !== code) return failure(400, "code: differs from the code in the URL");
      return revise(record, snapshot, options);
    });

  /** The record may have been lost, or its first POST may still be on the way. */
  function removeUnknown(code, token) {
    const couldExist = CODE_PATTERN.test(code) && isStrongSecret(token);
    if (!couldExist || deletions.has(code, hash(token))) return;
    deletions.add(code, hash(token));
    onChange(code, UNKNOWN_AND_DELETED);
  }

  return {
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
      asPublisher(code, token, ({ deleted, seq }) =>
        deleted ? DELETED : { status: 200, body: { seq } }
      ),

    create(snapshot, token, { ageMs } = {}) {
      const refusal = refusalOf(snapshot);
      if (refusal) return refusal;
      // Before the look-up, or a 400 would tell that the code is free.
      if (token && !isStrongSecret(token)) return weakSecret("token");
      const { code, seq } = snapshot;
      if (token && deletions.has(code, hash(token))) return DELETED;
      const record = records.get(code);
      if (record && !holds(record, token)) return movedFrom(record, token) ?? TAKEN;
      const body = { code, publishToken: token ?? makeToken() };
      if (record) return revise(record, snapshot, { ageMs, body });
      store(snapshot, { tokenHash: hash(body.publishToken), deleted: false }, ageMs);
      return { status: 201, body, seq, stored: true };
    },

    update: (code, snapshot, token, { ageMs } = {}) => update(code, snapshot, token, { ageMs }),

    offer(code, body, token, { ageMs } = {}) {
      const { offer, refusal } = offerIn(body, token);
      return refusal ?? update(code, body.snapshot, token, { ageMs, offer });
    },
    readOffer,
    takeOver,

    remove(code, token) {
      const reply = asPublisher(code, token, ({ deleted, json, tokenHash, handOvers }) => {
        if (!deleted) store(erased(JSON.parse(json)), { tokenHash, handOvers, deleted: true });
        return { status: 204 };
      });
      if (reply === UNKNOWN) removeUnknown(code, token);
      return reply;
    },
  };
}
