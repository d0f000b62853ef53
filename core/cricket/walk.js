// The state of one rework (rework.js): the log so far, and who each entered name now stands for.
import { advance } from "./effects.js";
import { PLACE_FIELDS } from "./entries.js";

export const nameNow = (walk, id) => walk.names.get(id) ?? id;

/** From here on, each of the two stands wherever the log would have named the other. */
export function exchange(walk, one, other) {
  const enteredAs = (id) => [...walk.names].find(([, now]) => now === id)?.[0] ?? id;
  const [first, second] = [enteredAs(one), enteredAs(other)];
  walk.names.set(first, other).set(second, one);
}

export function renamed(walk, entry) {
  if (walk.names.size === 0 || ["addPlayer", "dropPlayer"].includes(entry.type)) return entry;
  return PLACE_FIELDS.filter((field) => walk.names.has(entry[field])).reduce(
    (changed, field) => ({ ...changed, [field]: nameNow(walk, entry[field]) }),
    entry
  );
}

export function play(walk, entry) {
  return advance(walk.position, entry, walk.entries.push(entry) - 1);
}

/** A player who was added later, and now takes part here, had in truth arrived already. */
export function admitLatecomers(walk, entry) {
  if (walk.latecomers.size === 0) return;
  for (const field of PLACE_FIELDS) {
    if (walk.latecomers.delete(entry[field]))
      play(walk, { type: "addPlayer", player: entry[field] });
  }
}
