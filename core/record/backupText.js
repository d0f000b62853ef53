// Matches as a file that any device can open. See docs/backup.md.
import { z } from "zod";
import { forgottenSchema } from "../people/remembered.js";
import { readMatch, writeMatch } from "./matchText.js";
import { UNSHARED } from "./sharingFields.js";

const APP = "live-cricket-scoring";
const FORMAT = 1;

export const MOST_BACKUP_BYTES = 50_000_000;

const storedBackup = z.object({
  format: z.literal(FORMAT),
  forgotten: forgottenSchema,
  copies: z.array(z.object({ origin: z.guid(), versions: z.array(z.int()), text: z.string() })),
});

// An id becomes part of a storage key and an address, and a time is drawn as a date.
const time = z.int().max(2 ** 48 - 1);
const identity = z.object({ id: z.guid(), createdAt: time, updatedAt: time });

/** A match and its lineage (backupMerge.js) as a file holds them, with nothing that publishes it. */
export const packCopy = ({ match, origin, versions }) => ({
  origin,
  versions,
  text: writeMatch({ ...match, ...UNSHARED, publisherId: "", seq: 0 }),
});

/** Returns `{ match, origin, versions }`, or `{ problem }`: "damaged" or "newer". */
export function unpackCopy({ text, ...lineage }) {
  const { match, problem = "damaged" } = readMatch(text);
  return identity.safeParse(match).success ? { match, ...lineage } : { problem };
}

const escaped = (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`;

/** Takes packed `copies`. The text is ASCII, so saving it in another encoding harms no name. */
export const writeBackup = ({ copies, forgotten = {} }) =>
  JSON.stringify({ app: APP, format: FORMAT, forgotten, copies }).replace(/[^ -~]/g, escaped);

/**
 * Returns `{ copies, forgotten }`, or `{ problem }`: "empty", "foreign", "newer" or "damaged".
 * The copies are still packed, since checking hundreds of them takes seconds.
 */
export function readBackup(fileText) {
  // This drops a byte-order mark too.
  const text = fileText.trim();
  if (!text) return { problem: "empty" };
  try {
    const parsed = JSON.parse(text);
    if (parsed?.app !== APP) return { problem: "foreign" };
    if (parsed.format > FORMAT) return { problem: "newer" };
    const { copies, forgotten } = storedBackup.parse(parsed);
    return { copies, forgotten };
  } catch {
    return { problem: text.includes(`"${APP}"`) ? "damaged" : "foreign" };
  }
}
