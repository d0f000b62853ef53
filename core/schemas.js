// What the schemas of stored and received data share.
import * as v from "valibot";

export const integer = ({ min = Number.MIN_SAFE_INTEGER, max = Number.MAX_SAFE_INTEGER } = {}) =>
  v.pipe(v.number(), v.safeInteger(), v.minValue(min), v.maxValue(max));

export const count = integer({ min: 0 });

/** `{ value }` as the schema gives it, or the first `issue`, with its `path` and `message`. */
export function checked(schema, input) {
  const { success, output, issues } = v.safeParse(schema, input, { abortEarly: true });
  if (success) return { value: output };
  return { issue: { path: v.getDotPath(issues[0]), message: issues[0].message } };
}
