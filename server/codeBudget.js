import { LRUCache } from "lru-cache";
import { MINUTE, createAllowance } from "./allowance.js";

const TRACKED_CODES = 100_000;
const FOLLOWED_MS = 12 * 60 * MINUTE;

/**
 * Limits how many different codes one address may spend in a window. A code that the address has
 * already used stays open to it, so one guesser cannot cut off the ground that shares its Wi-Fi.
 */
export function createCodeBudget({ what, limit, windowMs }) {
  const allowance = createAllowance({ what, limit, windowMs });
  const used = new LRUCache({ max: TRACKED_CODES, ttl: windowMs });
  return {
    refusal: (address, code) =>
      used.has(`${address} ${code}`) ? null : allowance.refusal(address),

    note(address, code, { charged }) {
      const key = `${address} ${code}`;
      if (charged && !used.has(key)) allowance.spend(address);
      used.set(key, true, { ttl: charged ? windowMs : FOLLOWED_MS });
    },
  };
}
