// All that the server reads of a series' write, and of a write by one of its matches.
import * as v from "valibot";
import { historySchema } from "../record/history.js";
import { checked, integer } from "../schemas.js";
import { CODE_PATTERN } from "./code.js";
import { envelopeFault, isDeeperThan } from "./envelope.js";
import { isStrongSecret, malformed } from "./replies.js";

export const MOST_MATCHES = 300;
const DIGEST_LENGTH = 4096;
const FIGURES_LENGTH = 16_384;
const MAX_DEPTH = 6;

const key = v.pipe(
  v.string(),
  v.check(isStrongSecret, "use 22 to 256 characters that hold 128 random bits")
);

const isFields = (value) => value?.constructor === Object;

/** It is relayed unread, so its size and depth are all that could harm another row. */
const relayed = (schema, length) =>
  v.pipe(
    schema,
    v.check(
      (value) => !isDeeperThan(MAX_DEPTH, value),
      `nested more than ${MAX_DEPTH} levels deep`
    ),
    v.check((value) => JSON.stringify(value).length <= length, `over ${length} characters`)
  );

const parts = v.pipe(
  v.partial(
    v.object({
      history: v.pipe(historySchema, v.maxLength(1000)),
      series: v.object({
        key,
        link: integer({ min: 1 }),
        takenOut: v.array(v.pipe(v.string(), v.maxLength(64))),
      }),
      member: v.object({
        series: v.pipe(v.string(), v.regex(CODE_PATTERN)),
        key,
        digest: relayed(v.custom(isFields, "must be an object"), DIGEST_LENGTH),
        figures: v.optional(relayed(v.array(v.unknown()), FIGURES_LENGTH)),
        ended: v.boolean(),
        hasBall: v.boolean(),
        isSpare: v.boolean(),
      }),
    })
  ),
  v.check(({ member, history }) => !member || Boolean(history), "a member needs its history")
);

/** `{ scorer }` or `{ refusal }`. Neither for a body that the registry refuses anyway. */
export function readSeriesParts(body) {
  if (envelopeFault(body)) return {};
  const { value: scorer, issue } = checked(parts, body.scorer === undefined ? {} : body.scorer);
  return issue ? { refusal: malformed("scorer", issue) } : { scorer };
}
