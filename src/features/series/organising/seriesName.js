import { readName } from "../../../../core/cricket/index.js";
import { isSameName } from "../../../../core/series/membership.js";

/** `{ value }` or `{ error }`. A match finds its series by name, so no two of the `list` share one. */
export function readSeriesName(text, list, ownId) {
  if (!text.trim()) return { error: "Give the series a name." };
  const { value: name, error } = readName(text);
  if (error) return { error };
  const isTaken = list.some(({ plan }) => plan.id !== ownId && isSameName(plan, { name }));
  return isTaken ? { error: "You already have a series with this name." } : { value: name };
}
