// All that the server asks of a snapshot. It relays the rest, so a newer phone works with it.
import * as v from "valibot";
import { checked, integer } from "../schemas.js";
import { CODE_PATTERN } from "./code.js";

export const MAX_SNAPSHOT_BYTES = 256 * 1024;
const MAX_DEPTH = 16;

const id = v.pipe(v.string(), v.minLength(1), v.maxLength(64));

const identity = v.object({
  matchId: id,
  code: v.pipe(
    v.string(),
    v.regex(CODE_PATTERN, "use six characters from A–Z and 2–9, without O and I")
  ),
  // Deleting raises it once more.
  seq: integer({ min: 0, max: Number.MAX_SAFE_INTEGER - 1 }),
  publisherId: id,
});

export function isDeeperThan(levels, value) {
  if (typeof value !== "object" || value === null) return false;
  const items = Array.isArray(value) ? value : Object.values(value);
  return levels === 0 || items.some((item) => isDeeperThan(levels - 1, item));
}

/** Why the body cannot be relayed as a snapshot, or null if it can. */
export function envelopeFault(body) {
  const issue = checked(identity, body).issue;
  if (issue) return `${issue.path ?? "body"}: ${issue.message}`;
  return isDeeperThan(MAX_DEPTH, body) ? `body: nested more than ${MAX_DEPTH} levels deep` : null;
}
