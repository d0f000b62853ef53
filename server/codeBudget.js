import ipaddr from "ipaddr.js";
import { LRUCache } from "lru-cache";

const TRACKED_CODES = 100_000;
const FOLLOWED_MS = 12 * 60 * 60 * 1000;

/** One IPv6 subscriber holds a whole /64. */
function networkOf(address) {
  if (!ipaddr.isValid(address)) return String(address);
  const ip = ipaddr.process(address);
  return ip.kind() === "ipv6" ? ip.parts.slice(0, 4).join(":") : ip.toString();
}

/**
 * Limits how many different codes one address may spend in a window. A code that the address has
 * already used stays open to it, so one guesser cannot cut off the ground that shares its Wi-Fi.
 */
export function createCodeBudget({ limit, windowMs }) {
  const spent = new LRUCache({ max: TRACKED_CODES / 10, ttl: windowMs, noUpdateTTL: true });
  const used = new LRUCache({ max: TRACKED_CODES, ttl: windowMs });
  return {
    windowMs,

    allows(address, code) {
      const network = networkOf(address);
      return used.has(`${network} ${code}`) || (spent.get(network) ?? 0) < limit;
    },

    record(address, code, { charged }) {
      const network = networkOf(address);
      const key = `${network} ${code}`;
      if (charged && !used.has(key)) spent.set(network, (spent.get(network) ?? 0) + 1);
      used.set(key, true, { ttl: charged ? windowMs : FOLLOWED_MS });
    },
  };
}
