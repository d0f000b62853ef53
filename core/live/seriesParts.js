// All that the server reads of a series' write, and of a write by one of its matches.
import { z } from "zod";
import { historySchema } from "../record/history.js";
import { CODE_PATTERN } from "./code.js";
import { envelopeFault, isDeeperThan } from "./envelope.js";
import { isStrongSecret, malformed } from "./replies.js";

export const MOST_MATCHES = 300;
const DIGEST_LENGTH = 4096;
const FIGURES_LENGTH = 16_384;
const MAX_DEPTH = 6;

const key = z.string().refine(isStrongSecret, "use 22 to 256 characters that hold 128 random bits");

/** It is relayed unread, so its size and depth are all that could harm another row. */
const relayed = (schema, length) =>
  schema
    .refine((value) => !isDeeperThan(MAX_DEPTH, value), `nested more than ${MAX_DEPTH} levels deep`)
    .refine((value) => JSON.stringify(value).length <= length, `over ${length} characters`);

const parts = z
  .object({
    history: historySchema.max(1000),
    series: z.object({ key, link: z.int().min(1), takenOut: z.array(z.string().max(64)) }),
    member: z.object({
      series: z.string().regex(CODE_PATTERN),
      key,
      digest: relayed(z.record(z.string(), z.unknown()), DIGEST_LENGTH),
      figures: relayed(z.array(z.unknown()), FIGURES_LENGTH).optional(),
      ended: z.boolean(),
      hasBall: z.boolean(),
      isSpare: z.boolean(),
    }),
  })
  .partial()
  .refine(({ member, history }) => !member || history, { path: ["history"], error: "missing" });

/** `{ scorer }` or `{ refusal }`. Neither for a body that the registry refuses anyway. */
export function readSeriesParts(body) {
  if (envelopeFault(body)) return {};
  const { data: scorer, error } = parts.safeParse(body.scorer === undefined ? {} : body.scorer);
  return error ? { refusal: malformed("scorer", error) } : { scorer };
}
