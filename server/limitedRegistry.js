import { CODE_PATTERN } from "../core/live/code.js";
import { envelopeFault } from "../core/live/envelope.js";
import { MINUTE, createAllowance } from "./allowance.js";
import { createCodeBudget } from "./codeBudget.js";
import { MEGABYTE, ORDINARY_BYTES } from "./recordStore.js";

const BYTES_A_WRITE = 16 * 1024;
// So that one runaway match leaves room for the others at its ground.
const MATCH_SHARE = 1 / 5;

// A ground of 200 viewers who poll a series of 300 matches reads about 400.
const SERIES_MB_A_MINUTE = 600;

const FULL = {
  status: 507,
  retryAfterMs: 10 * MINUTE,
  body: { error: "The server has no room for more matches." },
};

const couldExist = (code) => typeof code === "string" && CODE_PATTERN.test(code);
const bytesIn = (text) => (typeof text === "string" ? Buffer.byteLength(text) : 0);
const isLarge = (snapshot, log) =>
  !envelopeFault(snapshot) && bytesIn(JSON.stringify(snapshot)) + bytesIn(log) > ORDINARY_BYTES;

/**
 * The registry behind the limits. Each call takes the caller's address first, and a write takes its
 * body's `bytes` among its options.
 */
export function limitRegistry(registry, { records, isFull, ...limits }) {
  const guesses = createCodeBudget({
    what: "unknown codes from this address",
    limit: limits.guessLimit,
    windowMs: 10 * MINUTE,
  });
  const creations = createCodeBudget({
    what: "new matches from this address",
    limit: limits.createLimit,
    windowMs: 60 * MINUTE,
  });
  const addressWrites = createAllowance({
    what: "writes from this address",
    limit: limits.writeLimit,
    windowMs: MINUTE,
  });
  const matchWrites = createAllowance({
    what: "writes to this match",
    limit: limits.writeLimit * MATCH_SHARE,
    windowMs: MINUTE,
  });
  const uploads = createAllowance({
    what: "bytes stored from this address",
    limit: limits.uploadMb * MEGABYTE,
    windowMs: 24 * 60 * MINUTE,
  });

  const seriesReads = createAllowance({
    what: "reads of series from this address",
    limit: SERIES_MB_A_MINUTE * MEGABYTE,
    windowMs: MINUTE,
  });

  const noRoomFor = (address) => (isFull() ? FULL : uploads.refusal(address));

  function chargingGrowth(address, call) {
    const before = records.bytes();
    const reply = call();
    if (records.bytes() > before) uploads.spend(address, records.bytes() - before);
    return reply;
  }

  /** Any call that names a code tells whether it exists, so all but its publisher's are guesses. */
  function guess(address, code, call) {
    if (!couldExist(code)) return call();
    const reply = guesses.refusal(address, code) ?? call();
    // A request refused before its code was looked up must not buy a free look at it later.
    if ([200, 403, 404].includes(reply.status)) {
      guesses.note(address, code, { charged: reply.status !== 200 });
    }
    return reply;
  }

  /** A match of ordinary size has its room already, so it plays on when there is no more. */
  function revise(address, code, body, { bytes, match }, call) {
    const refusal =
      matchWrites.refusal(code) ??
      addressWrites.refusal(address) ??
      (noRoomFor(address) && isLarge(body, match) && noRoomFor(address));
    if (refusal) return refusal;
    const writes = Math.ceil(bytes / BYTES_A_WRITE);
    matchWrites.spend(code, writes);
    addressWrites.spend(address, writes);
    return chargingGrowth(address, call);
  }

  /** A series has room for only so many matches, so those that it admits are not counted again. */
  function claim(address, code, call, { isAdmitted }) {
    const refusal = (!isAdmitted && creations.refusal(address, code)) || noRoomFor(address);
    const reply = refusal ?? chargingGrowth(address, call);
    const isCounted =
      reply.status === 201 ? reply.body.membership !== "joined" : reply.status === 409;
    if (isCounted) creations.note(address, code, { charged: true });
    if (reply.status !== 409) return reply;
    const outOfGuesses = guesses.refusal(address, code);
    if (!outOfGuesses) guesses.note(address, code, { charged: true });
    return outOfGuesses ?? reply;
  }

  const seriesNamedIn = (snapshot) => snapshot?.scorer?.member ?? {};

  function hasSeriesKey(snapshot) {
    const { series, key } = seriesNamedIn(snapshot);
    return couldExist(series) && registry.roleIn(series, key) !== null;
  }

  /** A write that asks to join a series with a wrong key learns whether that series exists. */
  function joining(address, snapshot, call) {
    const { series } = seriesNamedIn(snapshot);
    const asks =
      couldExist(series) && couldExist(snapshot.code) && !registry.isMember(snapshot.code);
    if (!asks || hasSeriesKey(snapshot)) return call;
    return () => {
      const refusal = guesses.refusal(address, series);
      if (!refusal) guesses.note(address, series, { charged: true });
      return refusal ?? call();
    };
  }

  /** A series can be long, and is put together for each reply. */
  function reading(address, code, call) {
    const reply = guess(address, code, call);
    if (!reply.isSeries) return reply;
    const refusal = seriesReads.refusal(address);
    if (refusal) return refusal;
    const whole = { ...reply };
    seriesReads.spend(address, whole.json.length);
    return whole;
  }

  return {
    read: (address, code) => reading(address, code, () => registry.read(code)),
    figures: (address, code, since) => reading(address, code, () => registry.figures(code, since)),
    members: (address, code, token) => reading(address, code, () => registry.members(code, token)),

    check(address, code, token) {
      const call = () => registry.check(code, token);
      return registry.isPublisher(code, token) ? call() : guess(address, code, call);
    },

    create(address, body, token, options) {
      const call = joining(address, body, () => registry.create(body, token, options));
      if (!couldExist(body?.code)) return call();
      return registry.isPublisher(body.code, token)
        ? revise(address, body.code, body, options, call)
        : claim(address, body.code, call, { isAdmitted: hasSeriesKey(body) });
    },

    update(address, code, body, token, options) {
      const call = joining(address, body, () => registry.update(code, body, token, options));
      return registry.isPublisher(code, token)
        ? revise(address, code, body, options, call)
        : guess(address, code, call);
    },

    offer(address, code, body, token, options) {
      const call = joining(address, body?.snapshot, () =>
        registry.offer(code, body, token, options)
      );
      return registry.isPublisher(code, token)
        ? revise(address, code, body?.snapshot, { ...options, match: body?.match }, call)
        : guess(address, code, call);
    },

    readOffer: (address, code, key) => guess(address, code, () => registry.readOffer(code, key)),

    takeOver: (address, code, body, key) =>
      guess(address, code, () => chargingGrowth(address, () => registry.takeOver(code, body, key))),

    remove(address, code, token) {
      const call = () => registry.remove(code, token);
      if (registry.isPublisher(code, token)) return call();
      // The DELETE of an unknown code is kept, so it takes room.
      return noRoomFor(address) ?? guess(address, code, () => chargingGrowth(address, call));
    },
  };
}
