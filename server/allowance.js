import { LRUCache } from "lru-cache";

export const MINUTE = 60_000;
const TRACKED_KEYS = 10_000;

export const tooMany = (what, retryAfterMs) => ({
  status: 429,
  retryAfterMs,
  body: { error: `Too many ${what}. Try again later.` },
});

/** How much of `what` each key may spend in a window, which opens when it first spends. */
export function createAllowance({ what, limit, windowMs }) {
  const spent = new LRUCache({ max: TRACKED_KEYS, ttl: windowMs, noUpdateTTL: true });
  return {
    spend: (key, amount = 1) => spent.set(key, (spent.get(key) ?? 0) + amount),

    /** The 429 for a key that has spent it all, else null. */
    refusal: (key) =>
      spent.get(key) >= limit ? tooMany(what, Math.max(spent.getRemainingTTL(key), 1)) : null,
  };
}

/** How many things each key may have open at once. */
export function createOpenLimit(limit) {
  const counts = new Map();
  const holder = Symbol("holder");

  // One listener for all, with the stream as `this`: a closure each would cost memory in a crowd.
  function release() {
    const left = counts.get(this[holder]) - 1;
    if (left > 0) counts.set(this[holder], left);
    else counts.delete(this[holder]);
  }

  return {
    /** Counts the stream until it closes, or returns false if the key has no room for it. */
    admit(key, stream) {
      const count = counts.get(key) ?? 0;
      if (count >= limit || stream.destroyed) return false;
      counts.set(key, count + 1);
      stream[holder] = key;
      stream.on("close", release);
      return true;
    },
  };
}
