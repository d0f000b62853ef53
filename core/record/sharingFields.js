// The part of a stored match that says where it is published.
import { z } from "zod";

export const sharingFields = {
  code: z.string(),
  sharedCode: z.string().nullable(),
  publisherId: z.string(),
  publishToken: z.string(),
  publishedSeq: z.int().min(0),
  publishRefused: z.boolean(),
};

/** Those fields, from the parsed text of a format-1 match. */
export const sharingFromFormat1 = (stored) =>
  Object.fromEntries(Object.keys(sharingFields).map((field) => [field, stored[field]]));
