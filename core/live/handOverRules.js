// The server's rules for moving a match's scoring to another phone.
// See docs/developers/server-api.md.
import { failure, isStrongSecret, weakSecret } from "./replies.js";

const REMEMBERED = 20;
const LOGS_KEPT = 3;

// The same for an unknown code, so that it tells nothing of which codes exist.
const NO_OFFER = failure(404, "This link is wrong, or was withdrawn.");
const USED = failure(410, "This link has been used.");

/** Newest first, each `{ keyHash, tokenHash, seq, log }`: the key, the old token and what was taken. */
const handOversOf = (record) => JSON.parse(record?.handOvers ?? "[]");

const keepingLogs = (count, handOvers) =>
  JSON.stringify(handOvers.map((each, at) => (at < count ? each : { ...each, log: undefined })));

/** A record's `handOvers`, with no name or score left in them. */
export const withoutLogs = (record) => record.handOvers && keepingLogs(0, handOversOf(record));

/**
 * The registry's calls for hand-over. An offer is a key's hash and the match as its phone stores it,
 * which is relayed unread. It arrives with a snapshot and goes with it, so whoever takes over always
 * starts from what viewers see, and a plain PUT withdraws it.
 */
export function createHandOver({ records, hash, ageOf }) {
  const offered = (record) => ({
    status: 200,
    body: { match: record.log },
    ageMs: ageOf(record),
  });

  function readOffer(code, key = "") {
    const record = records.get(code);
    const keyHash = hash(key);
    if (handOversOf(record).some((past) => past.keyHash === keyHash)) return USED;
    return record?.offerKeyHash === keyHash ? offered(record) : NO_OFFER;
  }

  function transfer(code, record, publishToken, keyHash) {
    const latest = { keyHash, tokenHash: record.tokenHash, seq: record.seq, log: record.log };
    const handOvers = keepingLogs(LOGS_KEPT, [latest, ...handOversOf(record)].slice(0, REMEMBERED));
    records.set(code, { ...record, tokenHash: hash(publishToken), handOvers });
  }

  return {
    readOffer,
    transfer,

    /** `{ offer }`, with the hash of a body's key and its match, or `{ refusal }`. */
    offerIn(body, token) {
      const { key, match } = body ?? {};
      if (!isStrongSecret(key)) return { refusal: weakSecret("key") };
      if (key === token) return { refusal: failure(400, "key: must not be the publish token") };
      if (typeof match !== "string") return { refusal: failure(400, "match: must be text") };
      return { offer: { offerKeyHash: hash(key), match } };
    },

    takeOver(code, body, key = "") {
      if (!isStrongSecret(body?.publishToken)) return weakSecret("publishToken");
      const record = records.get(code);
      const [keyHash, tokenHash] = [hash(key), hash(body.publishToken)];
      // The reply may have been lost, so the same phone can ask again until it has published.
      if (record?.offerKeyHash === keyHash && record.tokenHash === tokenHash)
        return offered(record);
      const reply = readOffer(code, key);
      if (reply.status !== 200) return reply;
      transfer(code, record, body.publishToken, keyHash);
      return reply;
    },

    /** The refusal for a replaced token, with the last log that it wrote, or undefined for any other. */
    movedFrom(record, token) {
      const past = token && handOversOf(record).find(({ tokenHash }) => tokenHash === hash(token));
      if (past)
        return failure(403, "Scoring has moved to another phone.", {
          movedAtSeq: past.seq,
          match: past.log,
        });
    },
  };
}
