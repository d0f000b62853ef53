// Who may change a live record, and how. The server and the tests' stand-in both run this.
import { erased } from "./snapshot.js";
import { publishedSnapshot } from "./snapshotSchema.js";

const TOKEN_PATTERN = /^[\w.~+/=-]{22,256}$/;

const failure = (status, error) => ({ status, body: { error } });

const NO_TOKEN = failure(401, "Send the publish token as a Bearer token.");
const NOT_YOURS = failure(403, "This match is published by someone else.");
const UNKNOWN = failure(404, "No live match with this code.");
const TAKEN = failure(409, "This code is taken.");
const DELETED = failure(410, "This match was deleted.");

function readSnapshot(body) {
  const { data, error } = publishedSnapshot.safeParse(body);
  if (!error) return { snapshot: data };
  const [{ path, message }] = error.issues;
  return { refused: failure(400, `${path.join(".") || "body"}: ${message}`.slice(0, 200)) };
}

/**
 * - records: `get(code)` and `set(code, record)`, where a record is
 *   `{ tokenHash, publisherId, seq, deleted, json }`
 * - hash(token), makeToken()
 * - onChange(code, json): called after each accepted change is stored
 *
 * Each call returns `{ status, body }`, or `json` in place of `body` for stored text.
 */
export function createRegistry({ records, hash, makeToken, onChange }) {
  const holds = (record, token) => Boolean(token) && record.tokenHash === hash(token);

  function store(snapshot, tokenHash, deleted = false) {
    const { code, publisherId, seq } = snapshot;
    const json = JSON.stringify(snapshot);
    records.set(code, { tokenHash, publisherId, seq, deleted, json });
    onChange(code, json);
  }

  function revise(record, snapshot, reply) {
    if (record.deleted) return DELETED;
    if (snapshot.publisherId !== record.publisherId) return NOT_YOURS;
    if (snapshot.seq > record.seq) store(snapshot, record.tokenHash);
    return { status: 200, body: reply };
  }

  function asPublisher(code, token, change) {
    if (!token) return NO_TOKEN;
    const record = records.get(code);
    if (!record) return UNKNOWN;
    return holds(record, token) ? change(record) : NOT_YOURS;
  }

  return {
    isPublisher(code, token) {
      const record = token && records.get(code);
      return Boolean(record) && holds(record, token);
    },

    read(code) {
      const record = records.get(code);
      return record ? { status: 200, json: record.json } : UNKNOWN;
    },

    create(body, token) {
      const { snapshot, refused } = readSnapshot(body);
      if (refused) return refused;
      const { code } = snapshot;
      const record = records.get(code);
      if (record) {
        return holds(record, token)
          ? revise(record, snapshot, { code, publishToken: token })
          : TAKEN;
      }
      if (token && !TOKEN_PATTERN.test(token)) {
        return failure(400, "token: use 22 to 256 characters that hold 128 random bits");
      }
      const publishToken = token ?? makeToken();
      store(snapshot, hash(publishToken));
      return { status: 201, body: { code, publishToken } };
    },

    update: (code, body, token) =>
      asPublisher(code, token, (record) => {
        const { snapshot, refused } = readSnapshot(body);
        if (refused) return refused;
        if (snapshot.code !== code) return failure(400, "code: differs from the code in the URL");
        return revise(record, snapshot, { seq: Math.max(snapshot.seq, record.seq) });
      }),

    remove: (code, token) =>
      asPublisher(code, token, (record) => {
        if (!record.deleted) store(erased(JSON.parse(record.json)), record.tokenHash, true);
        return { status: 204 };
      }),
  };
}
