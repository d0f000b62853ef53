// Opens a match of format 2, whose rows are still today's.
import { filingFromFormat2 } from "../series/filing.js";

/** The parsed text of format 2 as that of format 3, unchecked. */
export function fromFormat2({ series, knockout, ...stored }) {
  return { ...stored, format: 3, ...filingFromFormat2({ series, knockout }) };
}
